import { listUnique, sortBy, sumBy } from '../collections.js';
import {
  countDaysBetween,
  getFinancialYear,
  getFinancialYearRange,
  splitDate,
} from '../dates.js';
import { getCents, getText } from '../documents/index.js';
import { getGrossCents, getPaidOn, listPossiblePayDates } from './payslip.js';

const DAYS_BETWEEN_PAYS = { weekly: 7, fortnightly: 14, fourWeekly: 28 };
const LAST_DAY_OF_FIRST_HALF = 15;

/** Counts the dates from `firstDate` to `cycleDate` in the pay cycle that includes `cycleDate`. */
function countCycleDates(firstDate, cycleDate, frequency) {
  if (frequency in DAYS_BETWEEN_PAYS) {
    return (
      Math.floor(
        countDaysBetween(firstDate, cycleDate) / DAYS_BETWEEN_PAYS[frequency],
      ) + 1
    );
  }
  const first = splitDate(firstDate);
  const last = splitDate(cycleDate);
  const monthCount = (last.year - first.year) * 12 + last.month - first.month;
  if (frequency === 'monthly')
    return monthCount + Number(last.day >= first.day);

  const getHalfIndex = ({ day }) => Number(day > LAST_DAY_OF_FIRST_HALF);
  return monthCount * 2 + getHalfIndex(last) - getHalfIndex(first) + 1;
}

function getYearStart(date) {
  return getFinancialYearRange(getFinancialYear(date)).periodStart;
}

function findStartDate(employer, period) {
  return [
    period.payslip,
    ...employer.periods.map(other => other.payslip),
    ...employer.letters,
  ]
    .map(document => getText(document, 'startDate'))
    .find(startDate => startDate && startDate <= period.periodEnd);
}

export function getYtdCents(payslip) {
  return getCents(payslip, 'ytdGross');
}

/** The period's payslip with the highest printed year-to-date gross, or undefined. */
export function findYtdPayslip(period) {
  return sortBy(
    period.payslips.filter(payslip => getYtdCents(payslip) !== null),
    getYtdCents,
  ).at(-1);
}

/** True when the year to date printed on `ytdPayslip` should already include `payslip`. */
export function isIncludedIn(payslip, ytdPayslip) {
  if (getPaidOn(payslip) !== getPaidOn(ytdPayslip))
    return getPaidOn(payslip) < getPaidOn(ytdPayslip);
  return (getYtdCents(payslip) ?? Infinity) <= getYtdCents(ytdPayslip);
}

/**
 * Compares the year to date of two periods, or returns null when either prints none. It rises by
 * `advanceCents` from the payslip `earlier` to `later`, and the periods' payslips explain `grossCents`.
 */
export function measureYtdAdvance(earlierPeriod, laterPeriod) {
  const [earlier, later] = [earlierPeriod, laterPeriod].map(period =>
    period.payslips.find(payslip => getYtdCents(payslip) !== null),
  );
  if (!earlier || !later) return null;

  // An off-cycle pay of either period can fall between the two year-to-date figures.
  const paidBetween = [
    ...earlierPeriod.payslips,
    ...laterPeriod.payslips,
  ].filter(
    payslip =>
      payslip === later ||
      (isIncludedIn(payslip, later) && !isIncludedIn(payslip, earlier)),
  );
  const grossCents = sumBy(paidBetween, getGrossCents);
  const advanceCents = getYtdCents(later) - getYtdCents(earlier);
  return { earlier, later, grossCents, advanceCents };
}

function countPaysTo(payDate, { periodEnd, frequency }, startDate) {
  const yearPayCount = countCycleDates(
    getYearStart(payDate),
    payDate,
    frequency,
  );
  if (!startDate) return [yearPayCount];
  return [periodEnd, payDate].map(date =>
    Math.max(
      1,
      Math.min(yearPayCount, countCycleDates(startDate, date, frequency)),
    ),
  );
}

/**
 * Counts pay dates up to `period` since 1 July, or since a later known start date.
 *
 * Pay in arrears skips the first pay date after a start, so `payCount` is the
 * number of periods worked. `acceptedPayCounts` adds the counts that are right
 * when payroll does not skip it, or when an unprinted pay date is a week later.
 */
export function countPaysElapsed(employer, period) {
  const { payDate, payslip } = period;
  const startDate = findStartDate(employer, period);
  const yearStart = getYearStart(payDate);
  const payCounts = listPossiblePayDates(payslip).flatMap(date =>
    countPaysTo(date, period, startDate),
  );
  return {
    sinceDate: startDate > yearStart ? startDate : yearStart,
    payCount: payCounts[0],
    acceptedPayCounts: listUnique(payCounts),
  };
}
