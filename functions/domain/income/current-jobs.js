import { sortBy } from '../collections.js';
import {
  addCalendarDays,
  countDaysBetween,
  countSharedDays,
} from '../dates.js';
import { getDateSpan } from './pay-periods.js';
import { DAYS_AFTER_PERIOD_END, getEarningLines } from './payslip.js';

export const MIN_CONCURRENT_DAYS = 14;
const MAX_UNPAID_DAYS = 90;

// A leave payout alone is not listed: leave can be cashed out in a job that continues.
const TERMINATION_PATTERN =
  /\b(termination|redundancy|severance|lieu of notice|etp)\b/i;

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

/** The `{ payslip, line }` of a termination payment that no worked period of `periods` follows, or null. */
export function findTermination(periods) {
  const lastWorkedEnd = listWorkedPeriods({ periods }).at(-1)?.periodEnd ?? '';
  const payments = periods
    .filter(period => period.periodEnd >= lastWorkedEnd)
    .flatMap(period => period.payslips)
    .flatMap(payslip =>
      getEarningLines(payslip, 'other').map(line => ({ payslip, line })),
    );
  return (
    payments.find(
      ({ line }) =>
        line.amountCents > 0 && TERMINATION_PATTERN.test(line.label),
    ) ?? null
  );
}

function hasConcurrentSpans(leftPeriods, rightPeriods) {
  return (
    leftPeriods.length > 0 &&
    rightPeriods.length > 0 &&
    countSharedDays(getDateSpan(leftPeriods), getDateSpan(rightPeriods)) >=
      MIN_CONCURRENT_DAYS
  );
}

/** True when `employer` has no termination, and was still paying for work in the last period of each job that has one. */
function hasOutlastedTerminations(employer, employers) {
  const getLastPeriod = job => listWorkedPeriods(job).at(-1);
  const lastWorkedEnd = getLastPeriod(employer)?.periodEnd ?? '';
  return employers
    .filter(job => job.termination)
    .every(
      job =>
        job !== employer &&
        lastWorkedEnd >= (getLastPeriod(job)?.periodStart ?? ''),
    );
}

/** The primary employer is the recorded one, else the one that last paid for work. A terminated job yields to one that outlasts it. */
export function sortPrimaryFirst(employers) {
  return sortBy(
    employers,
    employer => employer.periods.length > 0,
    employer => hasOutlastedTerminations(employer, employers),
    employer => employer.isRecorded,
    employer => !employer.isUnnamed,
    getLastPayDate,
    employer => employer.periods.at(-1)?.grossCents ?? 0,
    employer => employer.sourceKeys[0],
  ).reverse();
}

/**
 * Adds `isCurrent` to `employers`, whose first is the primary. That job and those
 * held at the same time are current, unless one has a `termination` or stopped paying over
 * MAX_UNPAID_DAYS before another did. The latter has `inactivity`: `{ lastPeriod, latestPeriodOnFile }`.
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
      isCurrent: isConcurrent && !isInactive && !employer.termination,
      inactivity: isInactive ? { lastPeriod, latestPeriodOnFile } : null,
      hasOverlappingPayslips: hasConcurrentSpans(
        employer.periods,
        primary.periods,
      ),
    };
  });
}
