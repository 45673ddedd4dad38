// A reversal or adjustment changes a pay that another payslip shows, so it is never a period's own pay.
import { groupBy, sortBy } from '../collections.js';
import { countDaysBetween } from '../dates.js';
import { getCents, getText } from '../documents/index.js';
import { isWithinOneDollar } from '../money.js';
import {
  getCycleDayCount,
  getEarningCents,
  getEarningLines,
  getGrossCents,
  getPaidOn,
  getPrintedPeriod,
  getTotalEarningCents,
  hasOwnPeriod,
} from './payslip.js';

/** A smaller share of the usual base is taken for an adjustment, not for a period's whole pay. */
const MIN_WHOLE_PAY_RATIO = 0.25;
/** A larger share could be the next period's pay under a misread date. */
const MAX_TOP_UP_RATIO = 0.5;
const ADJUSTMENT_LABEL_PATTERN = /\b(adj|correction|underpa|missed)/i;

function getBaseCents(payslip) {
  return getEarningCents(payslip, 'base');
}

function getPeriodKey(payslip) {
  return getText(payslip, 'periodEnd') ?? getPaidOn(payslip);
}

/** The year-to-date gross before `payslip` was paid, or null. */
function getOpeningYtdCents(payslip) {
  const ytdCents = getCents(payslip, 'ytdGross');
  return ytdCents === null ? null : ytdCents - getGrossCents(payslip);
}

function hasOpeningYtd(payslip, ytdCents) {
  const openingCents = getOpeningYtdCents(payslip);
  return (
    openingCents !== null &&
    ytdCents !== null &&
    isWithinOneDollar(openingCents, ytdCents)
  );
}

function isWithinPeriodOf(payslip, original) {
  const [inner, outer] = [payslip, original].map(getPrintedPeriod);
  return (
    getPeriodKey(payslip) === getPeriodKey(original) ||
    (inner !== null &&
      outer !== null &&
      outer.periodStart <= inner.periodStart &&
      inner.periodEnd <= outer.periodEnd)
  );
}

/** True when `payslip` prints no period of its own, and is paid within half a pay cycle of `original`. */
function isPaidOffCycle(payslip, original) {
  const frequency = getText(original, 'payFrequency');
  if (hasOwnPeriod(payslip) || !frequency) return false;

  const dayCount = countDaysBetween(getPaidOn(original), getPaidOn(payslip));
  return Math.abs(dayCount) <= getCycleDayCount(frequency) / 2;
}

/** The latest period's pay that `reversal` negates. Of two in that period, the later is the reissue. */
function findReversedPayslip(reversal, payslips) {
  const candidates = payslips.filter(
    payslip =>
      getTotalEarningCents(payslip) === -getTotalEarningCents(reversal) &&
      getPaidOn(payslip) <= getPaidOn(reversal) &&
      (!hasOwnPeriod(reversal) || isWithinPeriodOf(reversal, payslip)),
  );
  return sortBy(
    candidates,
    getPeriodKey,
    payslip => getBaseCents(payslip) === -getBaseCents(reversal),
    payslip => countDaysBetween(getPaidOn(payslip), getPaidOn(reversal)),
    getBaseCents,
    payslip => getCents(payslip, 'ytdGross') ?? Infinity,
  ).at(-1);
}

/** The largest pay of the period that `payslip` could adjust. */
function findAdjustedPayslip(payslip, payslips) {
  const candidates = payslips.filter(
    other =>
      getBaseCents(other) > 0 &&
      getBaseCents(other) * MAX_TOP_UP_RATIO > getBaseCents(payslip) &&
      (isWithinPeriodOf(payslip, other) || isPaidOffCycle(payslip, other)),
  );
  return sortBy(
    candidates,
    other => hasOpeningYtd(payslip, getCents(other, 'ytdGross')),
    other => getPaidOn(other) <= getPaidOn(payslip),
    getBaseCents,
    getPeriodKey,
  ).at(-1);
}

/** `original` could be misread or altered, so another period must be as far above `payslip`. */
function isTooSmallForWholePay(payslip, original, payslips) {
  const isFarLarger = other =>
    getBaseCents(other) * MIN_WHOLE_PAY_RATIO > getBaseCents(payslip);
  const periodGroups = groupBy(
    payslips.filter(other => getBaseCents(other) > 0),
    getPeriodKey,
  );
  return (
    isFarLarger(original) &&
    periodGroups.some(
      group => !group.includes(original) && group.every(isFarLarger),
    )
  );
}

function hasAdjustmentLabel(payslip) {
  const lines = getEarningLines(payslip, 'base').filter(
    line => line.amountCents !== 0,
  );
  return (
    lines.length > 0 &&
    lines.every(line => ADJUSTMENT_LABEL_PATTERN.test(line.label))
  );
}

/** 'added' or 'ignored' for an adjustment of `original`, which may be undefined. Null for an ordinary payslip. */
function getAdjustmentEffect(payslip, original, payslips) {
  const baseCents = getBaseCents(payslip);
  if (!original) return baseCents < 0 ? 'ignored' : null;
  if (hasOpeningYtd(payslip, getCents(original, 'ytdGross'))) return 'added';

  if (baseCents < 0) {
    // A larger amount reverses a payslip that is not on file, and `original` is the reissue.
    const remainingRatio = 1 + baseCents / getBaseCents(original);
    return remainingRatio >= MIN_WHOLE_PAY_RATIO ? 'added' : 'ignored';
  }
  const isReissue = hasOpeningYtd(payslip, getOpeningYtdCents(original));
  if (isReissue) return null;
  return hasAdjustmentLabel(payslip) ||
    isTooSmallForWholePay(payslip, original, payslips)
    ? 'ignored'
    : null;
}

/**
 * The `{ payslip, original, effect }` of each reversal or adjustment among one
 * employer's dated payslips. `effect` is 'reversed' when neither payslip counts,
 * 'added' when both count as one pay, and 'ignored' when only `original` does.
 */
export function listPayAdjustments(payslips) {
  const reversals = payslips
    .filter(payslip => getTotalEarningCents(payslip) < 0)
    .map(payslip => ({
      payslip,
      original: findReversedPayslip(payslip, payslips),
      effect: 'reversed',
    }))
    .filter(({ original }) => original);
  const cancelledPayslips = reversals.flatMap(({ payslip, original }) => [
    payslip,
    original,
  ]);
  const basePayslips = payslips.filter(
    payslip =>
      getBaseCents(payslip) !== 0 && !cancelledPayslips.includes(payslip),
  );
  const adjustments = basePayslips.map(payslip => {
    const original = findAdjustedPayslip(payslip, basePayslips);
    const effect = getAdjustmentEffect(payslip, original, basePayslips);
    return { payslip, original, effect };
  });
  return [...reversals, ...adjustments.filter(({ effect }) => effect)];
}
