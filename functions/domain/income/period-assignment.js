import { sortBy } from '../collections.js';
import {
  countDaysBetween,
  countPeriodDays,
  countSharedDays,
} from '../dates.js';
import { getText } from '../documents/index.js';
import {
  getCycleDayCount,
  getPaidOn,
  getPrintedPeriod,
  hasBase,
  hasOwnPeriod,
} from './payslip.js';

function getPeriodEnd(payslip) {
  return getText(payslip, 'periodEnd');
}

/** True when each printed period shares over half of its days with the other, as after a reissue or a misread day. */
function hasSamePeriod(leftPayslip, rightPayslip) {
  const [left, right] = [leftPayslip, rightPayslip].map(getPrintedPeriod);
  if (!left || !right) return false;
  if (left.periodEnd < right.periodStart || right.periodEnd < left.periodStart)
    return false;
  return (
    countSharedDays(left, right) * 2 >
    Math.max(countPeriodDays(left), countPeriodDays(right))
  );
}

function isInPeriod(date, payslip) {
  const period = getPrintedPeriod(payslip);
  return (
    period !== null && period.periodStart <= date && date <= period.periodEnd
  );
}

/** The regular payslip that ends nearest to `date`, and less than one pay cycle from it. */
function findAdjacentPayslip(date, regularPayslips) {
  const getDistance = payslip =>
    Math.abs(countDaysBetween(getPeriodEnd(payslip), date));
  return sortBy(regularPayslips, getDistance).find(payslip => {
    const frequency = getText(payslip, 'payFrequency');
    return frequency && getDistance(payslip) < getCycleDayCount(frequency);
  });
}

function findPayslipForOffCyclePay(payslip, regularPayslips) {
  const date = getPeriodEnd(payslip) ?? getPaidOn(payslip);
  const enclosing = regularPayslips.find(other => isInPeriod(date, other));
  if (enclosing) return enclosing;
  return hasOwnPeriod(payslip)
    ? undefined
    : findAdjacentPayslip(date, regularPayslips);
}

function findRegularPayslip(payslip, regularPayslips) {
  const match = regularPayslips.find(other =>
    getPeriodEnd(payslip)
      ? hasSamePeriod(payslip, other)
      : getPaidOn(payslip) === getPaidOn(other),
  );
  if (match || hasBase(payslip)) return match;
  return findPayslipForOffCyclePay(payslip, regularPayslips);
}

/** Returns `{ payslip, periodEnd }` for each of one employer's dated payslips. Equal ends mean one pay period. */
export function assignPeriodEnds(payslips) {
  const regularPayslips = sortBy(
    payslips.filter(payslip => hasBase(payslip) && getPeriodEnd(payslip)),
    getPeriodEnd,
    payslip => getText(payslip, 'periodStart') ?? '',
  );
  const findMatch = payslip =>
    findRegularPayslip(payslip, regularPayslips) ?? payslip;

  return payslips.map(payslip => {
    // The regular payslip of an off-cycle pay can itself repeat an earlier one.
    const earliest = findMatch(findMatch(payslip));
    return {
      payslip,
      periodEnd: getPeriodEnd(earliest) ?? getPaidOn(earliest),
    };
  });
}
