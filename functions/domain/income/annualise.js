import { Big } from 'big.js';
import { listUnique, sumBy } from '../collections.js';
import { PERIODS_PER_YEAR } from '../documents/index.js';
import { formatCents, formatDollars } from '../money.js';

// The least common multiple of PERIODS_PER_YEAR, so that every period has an integer weight.
const YEAR_WEIGHT = 312;
const MAX_LISTED_TERMS = 6;

const PERIOD_PHRASES = {
  weekly: 'a week',
  fortnightly: 'a fortnight',
  fourWeekly: 'every four weeks',
  halfMonthly: 'twice a month',
  monthly: 'a month',
  annual: 'a year',
};

/**
 * How one annual amount was reached. `amount` (per `frequency`) and `annual` are exact cents.
 *
 * @typedef {{ amount: Big, frequency: string, annual: Big, summary: string, steps: string[] }} Calculation
 */

function formatTerms(amounts) {
  const formatAmount = amounts.every(cents => cents % 100 === 0)
    ? formatDollars
    : formatCents;
  return amounts.length <= MAX_LISTED_TERMS
    ? amounts.map(cents => formatAmount(cents)).join(' + ')
    : `${formatAmount(sumBy(amounts, cents => cents))} over ${amounts.length} periods`;
}

/** @returns {Calculation} An amount that is already annual. */
export function createAnnualCalculation(cents, summary, steps) {
  return {
    amount: Big(cents),
    frequency: 'annual',
    annual: Big(cents),
    summary,
    steps,
  };
}

export function appendStep(calculation, step) {
  return { ...calculation, steps: [...calculation.steps, step] };
}

/** @returns {Calculation} `calculation` for `count` of every `totalCount` parts of the year, with `reason` as its last step. */
export function scaleCalculation(calculation, { count, totalCount, reason }) {
  const annual = calculation.annual.times(count).div(totalCount);
  const summary = `${calculation.summary} × ${count}/${totalCount}`;
  return appendStep(
    { ...calculation, annual, summary },
    `${reason} = ${formatDollars(annual)}`,
  );
}

/** @returns {Calculation} */
export function annualiseAmount(cents, frequency) {
  const multiplier = PERIODS_PER_YEAR[frequency];
  const annual = Big(cents).times(multiplier);
  const rate = `${formatCents(cents)} ${PERIOD_PHRASES[frequency]}`;
  if (frequency === 'annual')
    return createAnnualCalculation(cents, rate, [rate]);
  return {
    amount: Big(cents),
    frequency,
    annual,
    summary: `${formatCents(cents)} × ${multiplier}`,
    steps: [`${rate} × ${multiplier} = ${formatDollars(annual)}`],
  };
}

/**
 * Annualises the average of `getCents(period)`. Periods are weighted by length,
 * which matters only when the employer changed its pay frequency.
 *
 * @returns {Calculation}
 */
export function annualiseAverage(periods, getCents) {
  const amounts = periods.map(getCents);
  const { frequency } = periods.at(-1);
  const hasOneFrequency = periods.every(
    period => period.frequency === frequency,
  );
  if (hasOneFrequency && listUnique(amounts).length === 1)
    return annualiseAmount(amounts[0], frequency);

  const multiplier = PERIODS_PER_YEAR[frequency];
  const totalWeight = sumBy(
    periods,
    period => YEAR_WEIGHT / PERIODS_PER_YEAR[period.frequency],
  );
  const annual = Big(sumBy(periods, getCents))
    .times(YEAR_WEIGHT)
    .div(totalWeight);
  const amount = annual.div(multiplier);
  const weekCount = Big(totalWeight)
    .times(PERIODS_PER_YEAR.weekly)
    .div(YEAR_WEIGHT)
    .round(2);
  const scaling = hasOneFrequency
    ? `÷ ${periods.length} × ${multiplier}`
    : `÷ ${weekCount} weeks × ${PERIODS_PER_YEAR.weekly}`;
  return {
    amount,
    frequency,
    annual,
    summary: `${formatCents(amount)} average × ${multiplier}`,
    steps: [`(${formatTerms(amounts)}) ${scaling} = ${formatDollars(annual)}`],
  };
}

/** @returns {Calculation} The sum seen on the payslips, as the annual amount. */
export function sumWithoutAnnualising(periods, getCents) {
  const amounts = periods.map(getCents).filter(cents => cents !== 0);
  const totalCents = sumBy(periods, getCents);
  return createAnnualCalculation(
    totalCents,
    `${formatCents(totalCents)} seen, not multiplied`,
    [
      `${formatTerms(amounts)} seen, taken as ${formatDollars(totalCents)} a year`,
    ],
  );
}
