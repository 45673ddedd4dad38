import { buildTextField, CONFIDENCE } from '../layout/index.js';
import {
  isSameDateText,
  listLabelledDates,
  listOtherDates,
  rateDate,
} from './date-candidates.js';
import { findFrequency } from './frequency.js';
import { findPeriodDates } from './period-dates.js';
import { inferPeriodStart, isNearPeriodEnd, isPayPeriod } from './period.js';

/** Builds the period, pay date, pay frequency and start date fields. */
export function buildDateFields(pages, pairs) {
  const nearDate =
    listLabelledDates(pairs, 'payDate')[0]?.date ??
    listOtherDates(pages)[0]?.date;
  const { start, end } = findPeriodDates(pages, pairs, nearDate);
  const frequency = findFrequency(pages, pairs, { start, end });
  const dates = {
    periodStart: start ?? deriveStart(end, frequency),
    periodEnd: end,
    payDate: findPayDate(pages, pairs, { start, end }),
    startDate: findEmploymentStart(pairs, end),
  };
  return [
    ...Object.entries(dates).map(
      ([name, value]) =>
        value && buildTextField(name, value.date, value.confidence, value.span),
    ),
    frequency &&
      buildTextField(
        'payFrequency',
        frequency.key,
        frequency.confidence,
        frequency.span,
      ),
  ];
}

function deriveStart(end, frequency) {
  const date = end && frequency && inferPeriodStart(end.date, frequency.key);
  return (
    date && {
      date,
      span: end.span,
      confidence: Math.min(
        end.confidence,
        frequency.confidence,
        CONFIDENCE.likely,
      ),
    }
  );
}

function findPayDate(pages, pairs, { start, end }) {
  const isPlausible = ({ date }) => !end || isNearPeriodEnd(date, end.date);
  const labelledDates = listLabelledDates(pairs, 'payDate', end?.date);
  if (labelledDates.length > 0) {
    const value = labelledDates.find(isPlausible) ?? labelledDates[0];
    return rateDate(value, isPlausible(value));
  }
  const claimedDates = [
    start,
    end,
    ...listLabelledDates(pairs, 'otherDate'),
  ].filter(Boolean);
  const isUnclaimed = value =>
    isPlausible(value) &&
    !claimedDates.some(other => isSameDateText(value, other));
  const possibleDates = listLabelledDates(
    pairs,
    'possiblePayDate',
    end?.date,
  ).filter(isUnclaimed);
  const paidDate = possibleDates.find(({ label }) =>
    /paid|credit|deposit|bank|transfer|payment/i.test(label.text),
  );
  const unclaimedDates = listOtherDates(pages).filter(isUnclaimed);
  const isOnlyDate =
    new Set(unclaimedDates.map(value => value.date)).size === 1;
  const value =
    paidDate ??
    possibleDates[0] ??
    (isOnlyDate && end ? unclaimedDates[0] : null);
  return rateDate(
    value,
    Boolean(paidDate) ||
      (isOnlyDate && value && isUnderPaidWord(pages, value.span)),
  );
}

// A phone app prints "You were paid", the amount, and then the date on its own.
function isUnderPaidWord(pages, span) {
  const { rows } = pages.find(page => page.pageNumber === span.pageNumber);
  return rows
    .filter(row => row.top < span.bottom)
    .slice(-3)
    .some(row =>
      /paid|deposited|credited|transferred|take.home/i.test(row.text),
    );
}

// "Start date" names the period's first day on some payslips and the first day of work on others.
function findEmploymentStart(pairs, end) {
  const earlierStarts = listLabelledDates(pairs, 'from').filter(
    start =>
      /start/i.test(start.label.text) &&
      end &&
      start.date < end.date &&
      !isPayPeriod({ start, end }),
  );
  return rateDate(
    listLabelledDates(pairs, 'startDate')[0] ?? earlierStarts[0],
    true,
  );
}
