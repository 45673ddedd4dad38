import { groupBy, groupBySharedKeys, sortBy, sumBy } from '../collections.js';
import {
  addCalendarDays,
  countDaysBetween,
  countPeriodDays,
  countSharedDays,
} from '../dates.js';
import {
  PERIODS_PER_YEAR,
  getCents,
  getText,
  isVerified,
} from '../documents/index.js';
import {
  EARNING_CATEGORIES,
  getCycleDayCount,
  getEarningCents,
  getGrossCents,
  getPaidOn,
  getTotalEarningCents,
  hasBase,
} from './payslip.js';
import { assignPeriodEnds } from './period-assignment.js';

/** Two annualised bases this close are the same pay. */
export const BASE_TOLERANCE_PCT = 1;

// Month lengths and moved pay days vary the distance between periods; a skipped period doubles it.
const MAX_CONSECUTIVE_DISTANCE_RATIO = 1.5;

// Months and half-months vary in length by this much.
const PERIOD_TOLERANCE_DAYS = 2;

/** Off-cycle payslips repeat each other when the amount, or the pay date and categories, are equal. */
function groupOffCycleVersions(payslips) {
  return groupBySharedKeys(payslips, payslip => [
    `${getTotalEarningCents(payslip)}`,
    `${getPaidOn(payslip)}/${EARNING_CATEGORIES.filter(category => getEarningCents(payslip, category) !== 0)}`,
  ]).map(group => group.items);
}

/** Lowest gross first. Ties go to the lower annual amount, so that upload order never decides. */
function sortByLowestGross(payslips) {
  return sortBy(
    payslips,
    getTotalEarningCents,
    getGrossCents,
    payslip => PERIODS_PER_YEAR[getText(payslip, 'payFrequency')] ?? Infinity,
    ...EARNING_CATEGORIES.map(
      category => payslip => getEarningCents(payslip, category),
    ),
    payslip => !isVerified(payslip),
    payslip => getText(payslip, 'periodStart') ?? '',
    payslip => getCents(payslip, 'ytdGross') ?? Infinity,
  );
}

/** The first of `versions` counts, so an adjustment to a version with another base does not apply. */
function listAdjustingPayslips(versions, adjustments) {
  return adjustments
    .filter(
      ({ original, effect }) =>
        effect === 'added' &&
        versions.includes(original) &&
        getEarningCents(original, 'base') ===
          getEarningCents(versions[0], 'base'),
    )
    .map(({ payslip }) => payslip);
}

function buildPayPeriod(periodEnd, ordinaryPayslips, adjustments) {
  const sorted = sortByLowestGross(ordinaryPayslips);
  const regularVersions = sorted.filter(hasBase);
  const versionGroups = [
    regularVersions,
    ...groupOffCycleVersions(sorted.filter(payslip => !hasBase(payslip))),
    ...groupOffCycleVersions(
      listAdjustingPayslips(regularVersions, adjustments),
    ),
  ]
    .filter(versions => versions.length > 0)
    .map(sortByLowestGross);
  const payslips = versionGroups.map(versions => versions[0]);
  const [payslip] = payslips;
  const frequency =
    versionGroups
      .flat()
      .map(version => getText(version, 'payFrequency'))
      .find(Boolean) ?? null;
  const impliedStart = frequency
    ? addCalendarDays(periodEnd, 1 - getCycleDayCount(frequency))
    : periodEnd;

  return {
    periodStart: getText(payslip, 'periodStart') ?? impliedStart,
    periodEnd,
    payDate: getPaidOn(payslip),
    frequency,
    amounts: Object.fromEntries(
      EARNING_CATEGORIES.map(category => [
        category,
        sumBy(payslips, counted => getEarningCents(counted, category)),
      ]),
    ),
    grossCents: sumBy(payslips, getTotalEarningCents),
    payslip,
    payslips,
    duplicates: versionGroups.flatMap(([counted, ...others]) =>
      others.map(duplicate => ({ duplicate, counted })),
    ),
  };
}

/**
 * Groups one employer's dated payslips into pay periods, oldest first. In each,
 * `payslip` is the regular payslip, `payslips` adds its off-cycle pays and
 * adjustments, and `duplicates` are the versions that do not count.
 *
 * @param adjustments The output of `listPayAdjustments` for `payslips`.
 */
export function listPayPeriods(payslips, adjustments = []) {
  const excludedPayslips = adjustments.flatMap(
    ({ payslip, original, effect }) =>
      effect === 'reversed' ? [payslip, original] : [payslip],
  );
  const periods = groupBy(
    assignPeriodEnds(
      payslips.filter(payslip => !excludedPayslips.includes(payslip)),
    ),
    entry => entry.periodEnd,
  ).map(entries =>
    buildPayPeriod(
      entries[0].periodEnd,
      entries.map(entry => entry.payslip),
      adjustments,
    ),
  );
  return sortBy(periods, period => period.periodEnd);
}

export function getAnnualBaseCents(period) {
  return period.amounts.base * PERIODS_PER_YEAR[period.frequency];
}

/** False for a lone bonus, commission or termination payslip, which says nothing about the hours worked. */
export function isRegularPeriod({ amounts, grossCents }) {
  return grossCents === 0 || amounts.base !== 0 || amounts.overtime > 0;
}

/** True when `period` is as long as one cycle of its `frequency`. */
export function hasCycleLength(period) {
  return (
    Math.abs(countPeriodDays(period) - getCycleDayCount(period.frequency)) <=
    PERIOD_TOLERANCE_DAYS
  );
}

/** The `{ periodStart, periodEnd }` that `periods`, oldest first, cover. */
export function getDateSpan(periods) {
  return {
    periodStart: periods[0].periodStart,
    periodEnd: periods.at(-1).periodEnd,
  };
}

/** One shared day is no overlap: some payrolls print it as the end of a period and the start of the next. */
export function isOverlapping(left, right) {
  return countSharedDays(left, right) > 1;
}

/** True when no pay period is missing between the two. */
export function isNextPeriod(earlier, later) {
  if (!later.frequency)
    return countDaysBetween(earlier.periodEnd, later.periodStart) === 1;
  return (
    countDaysBetween(earlier.periodEnd, later.periodEnd) <
    getCycleDayCount(later.frequency) * MAX_CONSECUTIVE_DISTANCE_RATIO
  );
}

export function hasGaps(periods) {
  return periods
    .slice(1)
    .some((period, index) => !isNextPeriod(periods[index], period));
}

export function listPayslipIds(periods) {
  return periods.flatMap(period => period.payslips.map(payslip => payslip.id));
}
