import { Big } from 'big.js';
import { PERIODS_PER_YEAR, getText } from '../documents/index.js';
import { formatCents, formatDollars } from '../money.js';
import {
  annualiseAverage,
  appendStep,
  sumWithoutAnnualising,
} from './annualise.js';
import { sumPayItemYtd } from './pay-items.js';
import {
  hasGaps,
  isOverlapping,
  isRegularPeriod,
  listPayPeriods,
} from './pay-periods.js';
import { getEarningCents, hasBase } from './payslip.js';
import { applyUnpaidPeriods } from './unpaid-periods.js';
import { countPaysElapsed } from './year-to-date.js';

export const VARIABLE_CATEGORIES = [
  'overtime',
  'allowance',
  'commission',
  'bonus',
];
export const NON_BASE_CATEGORIES = [...VARIABLE_CATEGORIES, 'other'];
const MIN_YTD_MONTHS = 3;

function annualiseYtd(employer, category) {
  const latest = employer.countedPeriods.at(-1);
  const multiplier = PERIODS_PER_YEAR[latest.frequency];
  const ytdCents = sumPayItemYtd(employer.countedPeriods, category);
  const { payCount } = countPaysElapsed(employer, latest);
  const hasEnoughMonths =
    payCount * PERIODS_PER_YEAR.monthly >= MIN_YTD_MONTHS * multiplier;
  if (ytdCents === null || !hasEnoughMonths) return null;

  const annual = Big(ytdCents).times(multiplier).div(payCount);
  return {
    amount: Big(ytdCents).div(payCount),
    frequency: latest.frequency,
    annual,
    summary: `${formatCents(ytdCents)} YTD ÷ ${payCount} × ${multiplier}`,
    steps: [
      `${formatCents(ytdCents)} year to date ÷ ${payCount} pays × ${multiplier} = ${formatDollars(annual)}`,
    ],
  };
}

function isPaidEveryPeriod(periods, category) {
  return (
    periods.length >= 2 &&
    !hasGaps(periods) &&
    periods.every(period => period.amounts[category] > 0)
  );
}

/** True when `category` is never multiplied: other pay, or a bonus that not every one of `periods` pays. */
export function isOneOffPay(periods, category) {
  return (
    category === 'other' ||
    (category === 'bonus' && !isPaidEveryPeriod(periods, category))
  );
}

/** Commission with its own payslips on a longer cycle than base, such as monthly beside fortnightly, has its own periods. */
function listCommissionPeriods(periods) {
  const basePeriods = periods.filter(period => hasBase(period.payslip));
  const payslips = periods
    .flatMap(period => period.payslips)
    .filter(payslip => getEarningCents(payslip, 'commission') !== 0);
  const hasLongerCycle = payslip =>
    basePeriods.every(
      ({ frequency }) =>
        PERIODS_PER_YEAR[getText(payslip, 'payFrequency')] <
        PERIODS_PER_YEAR[frequency],
    );
  return basePeriods.length > 0 && payslips.every(hasLongerCycle)
    ? listPayPeriods(payslips)
    : periods;
}

/**
 * The periods over which `category` is averaged. A bonus or commission period that
 * runs beside the regular ones would count the same days twice.
 */
export function listAveragedPeriods(allPeriods, category) {
  const periods =
    category === 'commission' ? listCommissionPeriods(allPeriods) : allPeriods;
  const regularPeriods = periods.filter(isRegularPeriod);
  const isInRegularCycle = period =>
    regularPeriods.every(
      regular =>
        regular.frequency === period.frequency &&
        !isOverlapping(period, regular),
    );
  return periods.filter(
    period =>
      isRegularPeriod(period) ||
      period.amounts[category] !== 0 ||
      isInRegularCycle(period),
  );
}

/**
 * Annualises one earnings category other than base.
 *
 * @returns {import('./annualise.js').Calculation}
 */
export function calculateVariablePay(employer, category, policy) {
  const periods = listAveragedPeriods(employer.countedPeriods, category);
  const getCents = period => period.amounts[category];
  if (isOneOffPay(periods, category)) {
    return sumWithoutAnnualising(periods, getCents);
  }

  const fromPayslips =
    category === 'commission' && hasGaps(periods)
      ? appendStep(
          sumWithoutAnnualising(periods, getCents),
          'Not multiplied, as there are gaps between the payslips',
        )
      : applyUnpaidPeriods(annualiseAverage(periods, getCents), employer);
  if (policy.variablePayMethod === 'payslips') return fromPayslips;
  return (
    annualiseYtd(employer, category) ??
    appendStep(
      fromPayslips,
      `Taken from the payslips, as they do not show ${MIN_YTD_MONTHS} months of year to date for it`,
    )
  );
}
