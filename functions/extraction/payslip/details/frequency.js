import { sumBy } from '../../../domain/collections.js';
import { PERIODS_PER_YEAR } from '../../../domain/documents/index.js';
import { CONFIDENCE, markUncertain } from '../../layout/index.js';
import { inferFrequency } from './period.js';
import { FREQUENCY_WORDS } from '../vocabulary/detail-labels.js';

const MAX_ANNUAL_HOURS = 60 * 52;
// A lower rate is per kilometre or per piece.
const MIN_HOURLY_RATE_CENTS = 1_000;
const MAX_BASE_TO_SALARY_RATIO = 1.8;
// "Weekly hours 38" and "Super is remitted monthly" say nothing of how often wages are paid.
const OTHER_SUBJECT =
  /hours|hrs|rate|super|fund|contribution|bonus|commission|allowance|fee/i;

/**
 * Finds the pay frequency from its label, else the period's length, else the payslip's wording.
 * It is never guessed from hours or amounts, since it multiplies the whole income.
 * @returns {{ key: string, confidence: number, span: Span }|null}
 */
export function findFrequency(pages, pairs, { start, end }) {
  const periodKey = start && end && inferFrequency(start.date, end.date);
  const [labelled] = listMentions(
    pairs.filter(pair => pair.key === 'frequency').flatMap(pair => pair.values),
  );
  if (labelled && periodKey) {
    return {
      ...labelled,
      confidence:
        labelled.key === periodKey ? CONFIDENCE.verified : CONFIDENCE.uncertain,
    };
  }
  if (labelled) {
    return { ...labelled, confidence: CONFIDENCE.printed };
  }
  if (periodKey) {
    return {
      key: periodKey,
      span: end.span,
      confidence: Math.min(end.confidence, CONFIDENCE.printed),
    };
  }
  const cells = pages.flatMap(page => page.rows.flatMap(row => row.cells));
  // "Fortnight ending" takes precedence over the "W/E" of its timesheet rows.
  const labelMentions = listMentions(
    [start?.label, end?.label].filter(Boolean),
  ).filter(({ key }) => key !== 'weekly');
  const mentions =
    labelMentions.length > 0
      ? labelMentions
      : listMentions(
          cells.filter(
            cell =>
              !OTHER_SUBJECT.test(cell.text) ||
              /end(?:ing|ed)/i.test(cell.text),
          ),
        );
  if (new Set(mentions.map(mention => mention.key)).size !== 1) {
    return null;
  }
  const isStated =
    !(start && end) &&
    mentions.some(({ span }) => /ly\b|end(?:ing|ed)/i.test(span.text));
  return {
    ...mentions[0],
    confidence: isStated ? CONFIDENCE.likely : CONFIDENCE.uncertain,
  };
}

function listMentions(spans) {
  return spans
    .map(span => ({ key: FREQUENCY_WORDS.matchWithin(span.text)?.key, span }))
    .filter(({ key }) => key);
}

/**
 * Marks the `payFrequency` field uncertain when the hours or the annual salary on the payslip are
 * those of a longer period. `field` and `annualSalaryField` may be undefined.
 */
export function checkFrequencyField(field, lines, annualSalaryField) {
  const periodsPerYear = PERIODS_PER_YEAR[field?.valueText];
  const baseLines = lines.filter(
    line => line.type === 'earning' && line.category === 'base',
  );
  const isImplausible =
    baseLines.some(
      line =>
        line.rateCents >= MIN_HOURLY_RATE_CENTS &&
        line.hours * periodsPerYear > MAX_ANNUAL_HOURS,
    ) ||
    sumBy(baseLines, line => line.amountCents) * periodsPerYear >
      MAX_BASE_TO_SALARY_RATIO * annualSalaryField?.valueCents;
  return isImplausible && field.confidence < CONFIDENCE.verified
    ? markUncertain(field)
    : field;
}
