import { countDaysBetween } from '../../domain/dates.js';
import {
  buildTextField,
  CONFIDENCE,
  getReadingConfidence,
  sliceSpan,
} from '../layout/index.js';
import { findDates } from '../text/index.js';
import {
  listLabelledDates,
  listLabelledPeriods,
  listMonthPeriods,
  listUnlabelledPeriods,
} from './date-candidates.js';
import { findFrequency } from './frequency.js';
import { inferFrequency, inferPeriodStart, isPayPeriod } from './period.js';

// Monthly pay can come weeks before the period ends; pay in arrears comes soon after it.
const MAX_DAYS_PAID_IN_ADVANCE = 31;
const MAX_DAYS_PAID_IN_ARREARS = 21;

/** Builds the period, pay date, pay frequency and start date fields. */
export function buildDateFields(pages, pairs) {
  const nearDate =
    listLabelledDates(pairs, 'payDate')[0]?.date ??
    listAllDates(pages)[0]?.date;
  const { start, end } = findPeriod(pages, pairs, nearDate);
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

function findPeriod(pages, pairs, nearDate) {
  const listDates = key => listLabelledDates(pairs, key, nearDate);
  const starts = listDates('periodStart');
  const ends = [...listDates('periodEnd'), ...listDates('period')];
  const labelledPeriods = [
    ...listLabelledPeriods(pairs, nearDate),
    ...combineDates(starts, [...ends, ...listDates('to')]),
  ];
  const otherPeriods = [
    ...combineDates(listDates('from'), [...ends, ...listDates('to')]).filter(
      hasUsualLength,
    ),
    ...listUnlabelledPeriods(pages, nearDate),
    ...listMonthPeriods(pages),
  ].filter(({ end }) => ends.length === 0 || end.date === ends[0].date);
  const period = labelledPeriods[0] ?? otherPeriods[0];
  if (!period) {
    const isNear = ({ date }) => !nearDate || isNearPeriodEnd(nearDate, date);
    return {
      start: rateDate(starts[0], ends.length === 0),
      end: rateDate(ends[0], ends.every(isNear)),
    };
  }
  const isUnrivalled =
    labelledPeriods.length > 0 ||
    otherPeriods.every(({ end }) => end.date <= period.end.date);
  const confidence =
    hasUsualLength(period) && isUnrivalled
      ? CONFIDENCE.verified
      : CONFIDENCE.uncertain;
  return {
    start: { ...period.start, confidence },
    end: { ...period.end, confidence },
  };
}

function combineDates(starts, ends) {
  return starts
    .flatMap(start => ends.map(end => ({ start, end })))
    .filter(
      period => isPayPeriod(period) && period.start.date !== period.end.date,
    );
}

function hasUsualLength({ start, end }) {
  return inferFrequency(start.date, end.date) !== null;
}

function rateDate(value, isPlausible) {
  return (
    value && {
      ...value,
      confidence: isPlausible
        ? getReadingConfidence(value.span)
        : CONFIDENCE.uncertain,
    }
  );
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

function isNearPeriodEnd(payDate, endDate) {
  const dayCount = countDaysBetween(endDate, payDate);
  return (
    dayCount >= -MAX_DAYS_PAID_IN_ADVANCE &&
    dayCount <= MAX_DAYS_PAID_IN_ARREARS
  );
}

function findPayDate(pages, pairs, { start, end }) {
  const isPlausible = ({ date }) => !end || isNearPeriodEnd(date, end.date);
  const labelledDates = listLabelledDates(pairs, 'payDate', end?.date);
  if (labelledDates.length > 0) {
    const value = labelledDates.find(isPlausible) ?? labelledDates[0];
    return rateDate(value, isPlausible(value));
  }
  const otherSpans = [start, end, ...listLabelledDates(pairs, 'otherDate')]
    .filter(Boolean)
    .map(value => value.span);
  const isUnclaimed = value =>
    isPlausible(value) && !otherSpans.some(span => isInside(value.span, span));
  const possibleDates = listLabelledDates(
    pairs,
    'possiblePayDate',
    end?.date,
  ).filter(isUnclaimed);
  const paidDate = possibleDates.find(({ label }) =>
    /paid|credit|deposit|bank|transfer|payment/i.test(label.text),
  );
  const unclaimedDates = listAllDates(pages).filter(isUnclaimed);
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

function isInside(inner, outer) {
  return (
    inner.pageNumber === outer.pageNumber &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom &&
    inner.left < outer.right &&
    inner.right > outer.left
  );
}

function listAllDates(pages) {
  return pages
    .flatMap(page => page.rows)
    .flatMap(row =>
      findDates(row.text)
        .filter(match => match.date)
        .map(({ date, start, end }) => ({
          date,
          span: sliceSpan(row, start, end),
        })),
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
