import { buildTextField, CONFIDENCE, indexFields } from '../../layout/index.js';
import {
  isSameDateText,
  listLabelledDates,
  listOtherDates,
  rateDate,
} from './date-candidates.js';
import { findFrequency } from './frequency.js';
import { findPayDate } from './pay-date.js';
import { findPeriodDates } from './period-dates.js';
import { inferPeriodEnd, inferPeriodStart, isPayPeriod } from './period.js';

/** Builds the period, pay date, pay frequency and start date fields, keyed by name. */
export function buildDateFields(pages, pairs) {
  const nearDate =
    listLabelledDates(pairs, 'payDate')[0]?.date ??
    listOtherDates(pages)[0]?.date;
  const { start, end } = findPeriodDates(pages, pairs, nearDate);
  const frequency = findFrequency(pages, pairs, { start, end });
  const dates = {
    periodStart: start ?? deriveDate(end, frequency, inferPeriodStart),
    periodEnd: end ?? deriveDate(start, frequency, inferPeriodEnd),
    payDate: findPayDate(pages, pairs, { start, end }),
    startDate: findEmploymentStart(pairs, { start, end }),
  };
  return indexFields([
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
  ]);
}

function deriveDate(known, frequency, inferOtherDate) {
  const date = known && frequency && inferOtherDate(known.date, frequency.key);
  return (
    date && {
      date,
      span: known.span,
      confidence: Math.min(
        known.confidence,
        frequency.confidence,
        CONFIDENCE.likely,
      ),
    }
  );
}

// "Start date" names the period's first day on some payslips and the first day of work on others.
function findEmploymentStart(pairs, { start, end }) {
  const hasEndDate = ({ label }) =>
    pairs.some(
      pair =>
        /^end/i.test(pair.label.text) &&
        pair.key === 'to' &&
        Math.abs(pair.label.rowIndex - label.rowIndex) <= 1,
    );
  const isPeriodStart = value =>
    start ? isSameDateText(value, start) : isPayPeriod({ start: value, end });
  const otherStart = listLabelledDates(pairs, 'from').find(
    value =>
      /start date/i.test(value.label.text) &&
      value.date <= end?.date &&
      !hasEndDate(value) &&
      !isPeriodStart(value),
  );
  return rateDate(listLabelledDates(pairs, 'startDate')[0] ?? otherStart, true);
}
