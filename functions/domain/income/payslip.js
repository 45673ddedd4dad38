import { sumBy } from '../collections.js';
import { DAYS_PER_YEAR, addCalendarDays } from '../dates.js';
import {
  LINE_CATEGORY_LABELS,
  PERIODS_PER_YEAR,
  getCents,
  getLines,
  getText,
  sumAmounts,
} from '../documents/index.js';
import { isWithinOneDollar } from '../money.js';

export const EARNING_CATEGORIES = Object.keys(LINE_CATEGORY_LABELS.earning);

/** The latest that pay is expected when a payslip prints no pay date. */
export const DAYS_AFTER_PERIOD_END = 7;

/** The usual length of one pay period at `frequency`. */
export function getCycleDayCount(frequency) {
  return Math.round(DAYS_PER_YEAR / PERIODS_PER_YEAR[frequency]);
}

/** The printed `{ periodStart, periodEnd }`, or null unless both dates are known. */
export function getPrintedPeriod(payslip) {
  const periodStart = getText(payslip, 'periodStart');
  const periodEnd = getText(payslip, 'periodEnd');
  return periodStart && periodEnd ? { periodStart, periodEnd } : null;
}

/** False for an off-cycle payslip that prints no period, or only its own day. */
export function hasOwnPeriod(payslip) {
  const period = getPrintedPeriod(payslip);
  return period !== null && period.periodStart < period.periodEnd;
}

/** The pay date, else the period end. It decides a payslip's age and financial year. */
export function getPaidOn(payslip) {
  return getText(payslip, 'payDate') ?? getText(payslip, 'periodEnd');
}

/** The pay date, or with none printed, the period end and the latest day on which pay is expected. */
export function listPossiblePayDates(payslip) {
  const paidOn = getPaidOn(payslip);
  return getText(payslip, 'payDate')
    ? [paidOn]
    : [paidOn, addCalendarDays(paidOn, DAYS_AFTER_PERIOD_END)];
}

export function getEarningLines(document, category) {
  return getLines(document, 'earning').filter(
    line => line.category === category,
  );
}

/** The earnings lines of one category, summed. With no lines at all, gross pay is base. */
export function getEarningCents(payslip, category) {
  if (getLines(payslip, 'earning').length > 0) {
    return sumAmounts(getEarningLines(payslip, category));
  }
  return category === 'base' ? (getCents(payslip, 'grossPay') ?? 0) : 0;
}

/** What the payslip counts as income, which on a flagged payslip may differ from its printed gross. */
export function getTotalEarningCents(payslip) {
  return sumBy(EARNING_CATEGORIES, category =>
    getEarningCents(payslip, category),
  );
}

/** The printed gross, else the sum of the earnings lines. */
export function getGrossCents(payslip) {
  return getCents(payslip, 'grossPay') ?? getTotalEarningCents(payslip);
}

export function hasBase(payslip) {
  return getEarningCents(payslip, 'base') !== 0;
}

export function hasEarnings(payslip) {
  return (
    getLines(payslip, 'earning').length > 0 ||
    getCents(payslip, 'grossPay') !== null
  );
}

/** True for a payslip with the date and amount that a pay period needs. */
export function isUsablePayslip(document) {
  return (
    document.kind === 'payslip' &&
    getPaidOn(document) !== null &&
    hasEarnings(document)
  );
}

/** The printed tax total, else the sum of the tax lines, else null. */
export function getTaxCents(payslip) {
  const taxLines = getLines(payslip, 'tax');
  return (
    getCents(payslip, 'taxWithheld') ??
    (taxLines.length > 0 ? sumAmounts(taxLines) : null)
  );
}

export function getPreTaxDeductionCents(payslip) {
  return sumAmounts(
    getLines(payslip, 'deduction').filter(
      line => line.isPreTax || line.category === 'salarySacrifice',
    ),
  );
}

/** True when the lines give the gross within $1. Some payrolls print gross after salary sacrifice, or with reimbursements in it. */
export function isGrossExplainedByLines(payslip) {
  const earningsCents = sumAmounts(getLines(payslip, 'earning'));
  return [
    earningsCents,
    earningsCents - getPreTaxDeductionCents(payslip),
    earningsCents + sumAmounts(getLines(payslip, 'reimbursement')),
  ].some(cents => isWithinOneDollar(cents, getGrossCents(payslip)));
}
