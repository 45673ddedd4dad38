// A gap between payslips is a missing payslip, unless year to date shows that nothing was paid in it.
import { sumBy } from '../collections.js';
import { countDaysBetween, getFinancialYear } from '../dates.js';
import { getCents, getText } from '../documents/index.js';
import { applyPercent, isWithinOneDollar, isWithinPercent } from '../money.js';
import { scaleCalculation } from './annualise.js';
import {
  BASE_TOLERANCE_PCT,
  getAnnualBaseCents,
  getDateSpan,
  hasCycleLength,
  hasGaps,
  isNextPeriod,
  isOverlapping,
  isRegularPeriod,
} from './pay-periods.js';
import { getCycleDayCount } from './payslip.js';
import {
  countPaysElapsed,
  findYtdPayslip,
  getYtdCents,
  measureYtdAdvance,
} from './year-to-date.js';

// Unpaid leave or a pay rise can explain a smaller shortfall.
const YTD_SHORTFALL_THRESHOLD_PCT = 80;

/** The result of `measureYtdAdvance` with `unpaidCount`, or null unless unpaid periods separate the two. */
function findUnpaidGap(earlier, later) {
  const advance = measureYtdAdvance(earlier, later);
  if (
    isNextPeriod(earlier, later) ||
    ![earlier, later].every(hasCycleLength) ||
    getFinancialYear(earlier.payDate) !== getFinancialYear(later.payDate) ||
    !advance ||
    !isWithinOneDollar(advance.advanceCents, advance.grossCents)
  )
    return null;

  const cycleCount = Math.round(
    countDaysBetween(earlier.periodEnd, later.periodEnd) /
      getCycleDayCount(later.frequency),
  );
  return { ...advance, unpaidCount: cycleCount - 1 };
}

/** True when `periods` and `otherPeriods` alternate and never coincide. */
function isWorkedInTurn(periods, otherPeriods) {
  const overlapsOtherJob = period =>
    otherPeriods.some(other => isOverlapping(period, other));
  return (
    hasGaps(otherPeriods) &&
    overlapsOtherJob(getDateSpan(periods)) &&
    !periods.some(overlapsOtherJob)
  );
}

/** True when the year to date of `period` is well below its gross on every pay date of the year. */
function hasYtdShortfall(employer, period) {
  const { payCount } = countPaysElapsed(employer, period);
  return applyPercent(
    period.grossCents * payCount,
    YTD_SHORTFALL_THRESHOLD_PCT,
  ).gt(getYtdCents(findYtdPayslip(period)));
}

/** The basis is required because a part-time payslip can print the full-time salary. */
function paysFullTimeSalary(period) {
  const salaryCents = getCents(period.payslip, 'annualSalary');
  return (
    getText(period.payslip, 'employmentBasis') === 'fullTime' &&
    salaryCents !== null &&
    isWithinPercent(getAnnualBaseCents(period), salaryCents, BASE_TOLERANCE_PCT)
  );
}

/** The regular periods of `employer` that have its latest pay frequency. */
function listComparablePeriods(employer) {
  const periods = employer.countedPeriods.filter(isRegularPeriod);
  return periods.filter(
    ({ frequency }) => frequency === periods.at(-1).frequency,
  );
}

function findUnpaidPeriods(employer, otherJobs) {
  const periods = listComparablePeriods(employer);
  const pairs = periods.slice(1).map((later, index) => [periods[index], later]);
  const gaps = pairs.map(pair => findUnpaidGap(...pair)).filter(Boolean);
  if (gaps.length === 0) return null;

  // A single gap can be unpaid leave, which says nothing about the rest of the year.
  const isRecurring =
    gaps.length > 1 ||
    otherJobs.some(job => isWorkedInTurn(periods, listComparablePeriods(job)));
  if (
    !isRecurring ||
    !hasYtdShortfall(employer, periods.filter(findYtdPayslip).at(-1)) ||
    paysFullTimeSalary(periods.at(-1))
  )
    return null;

  // Each pair counts its later period. Counting the first too would make alternate weeks 3 of 5.
  const paidCount =
    gaps.length + pairs.filter(pair => isNextPeriod(...pair)).length;
  return {
    paidCount,
    periodCount: paidCount + sumBy(gaps, gap => gap.unpaidCount),
    latestGap: gaps.at(-1),
  };
}

/**
 * Adds `unpaidPeriods` to each of `employers`: `{ paidCount, periodCount, latestGap }`
 * for a job that regularly pays nothing in some periods, else null.
 */
export function markUnpaidPeriods(employers) {
  return employers.map(employer => ({
    ...employer,
    unpaidPeriods: findUnpaidPeriods(
      employer,
      employers.filter(job => job !== employer && job.isCurrent),
    ),
  }));
}

/** Lowers a `calculation` that multiplied one period's pay by every period of the year. */
export function applyUnpaidPeriods(calculation, { unpaidPeriods }) {
  if (!unpaidPeriods) return calculation;

  const { paidCount, periodCount } = unpaidPeriods;
  return scaleCalculation(calculation, {
    count: paidCount,
    totalCount: periodCount,
    reason: `Paid in ${paidCount} of every ${periodCount} periods`,
  });
}
