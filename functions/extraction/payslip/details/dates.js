import { buildTextField, CONFIDENCE, indexFields } from '../../layout/index.js';
import {
  listLabelledDates,
  listOtherDates,
  rateDate,
} from './date-candidates.js';
import { findFrequency } from './frequency.js';
import { findPayDate } from './pay-date.js';
import { findPeriodDates } from './period-dates.js';
import { inferPeriodStart, isPayPeriod } from './period.js';

/** Builds the period, pay date, pay frequency and start date fields, keyed by name. */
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
