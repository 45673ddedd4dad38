import { sortBy } from '../collections.js';
import {
  addCalendarDays,
  countDaysBetween,
  countSharedDays,
} from '../dates.js';
import { getDateSpan } from './pay-periods.js';
import { DAYS_AFTER_PERIOD_END } from './payslip.js';

export const MIN_CONCURRENT_DAYS = 14;
export const MAX_UNPAID_DAYS = 90;

/**
 * The periods that pay for hours, else those that pay commission or an allowance. A leave
 * payout or bonus can be dated long after the last day worked, or cover time before the first.
 */
function listWorkedPeriods({ periods }) {
  const hourlyPeriods = periods.filter(
    ({ amounts }) => amounts.base > 0 || amounts.overtime > 0,
  );
  return hourlyPeriods.length > 0
    ? hourlyPeriods
    : periods.filter(
        ({ amounts }) => amounts.commission > 0 || amounts.allowance > 0,
      );
}

/** The pay date of the last period worked, or ''. A final pay that waited for a leave payout counts as paid on time. */
function getLastPayDate(employer) {
  const period = listWorkedPeriods(employer).at(-1);
  if (!period) return '';

  const dueDate = addCalendarDays(period.periodEnd, DAYS_AFTER_PERIOD_END);
  const isLatePayout = period.amounts.other > 0 && period.payDate > dueDate;
  return isLatePayout ? dueDate : period.payDate;
}

function hasConcurrentSpans(leftPeriods, rightPeriods) {
  return (
    leftPeriods.length > 0 &&
    rightPeriods.length > 0 &&
    countSharedDays(getDateSpan(leftPeriods), getDateSpan(rightPeriods)) >=
      MIN_CONCURRENT_DAYS
  );
}

/** The primary employer is the recorded one, else the one that last paid for work. */
export function sortPrimaryFirst(employers) {
  return sortBy(
    employers,
    employer => employer.periods.length > 0,
    employer => employer.isRecorded,
    employer => !employer.isUnnamed,
    getLastPayDate,
    employer => employer.periods.at(-1)?.grossCents ?? 0,
    employer => employer.sourceKeys[0],
  ).reverse();
}

/**
 * Adds `isCurrent` to `employers`, whose first is the primary. That job and those
 * held at the same time are current, unless one stopped paying over MAX_UNPAID_DAYS
 * before another did. Such a job has `inactivity`: `{ lastPeriod, latestPeriodOnFile }`.
 */
export function markCurrentJobs(employers) {
  const [primary] = employers;
  const concurrentJobs = employers.filter(
    employer =>
      employer === primary ||
      (!employer.isUnnamed &&
        hasConcurrentSpans(
          listWorkedPeriods(employer),
          listWorkedPeriods(primary),
        )),
  );
  const latestPeriodOnFile = sortBy(
    concurrentJobs.flatMap(listWorkedPeriods),
    period => period.periodEnd,
  ).at(-1);

  return employers.map(employer => {
    const lastPeriod = listWorkedPeriods(employer).at(-1);
    const isConcurrent = concurrentJobs.includes(employer);
    const isInactive =
      isConcurrent &&
      lastPeriod !== undefined &&
      countDaysBetween(lastPeriod.periodEnd, latestPeriodOnFile.periodEnd) >
        MAX_UNPAID_DAYS;
    return {
      ...employer,
      isCurrent: isConcurrent && !isInactive,
      inactivity: isInactive ? { lastPeriod, latestPeriodOnFile } : null,
      hasOverlappingPayslips: hasConcurrentSpans(
        employer.periods,
        primary.periods,
      ),
    };
  });
}
