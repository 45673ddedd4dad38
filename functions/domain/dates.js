// A calendar date is a 'YYYY-MM-DD' string, so dates compare with < and >.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { acceptValue, rejectInput } from './parse-result.js';

export const DAYS_PER_YEAR = 365;
export const WEEKS_PER_YEAR = 52;

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const FINANCIAL_YEAR_FIRST_MONTH = 7;
const MIN_YEAR = 1950;
const MAX_YEAR = 2099;
const DATE_FORMAT_MESSAGE = 'Enter a date such as 1/7/2026';

/** Returns `{ year, month, day }`, with January as month 1. */
export function splitDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

/** The calendar date of `instant` (a Date or ISO string) in the device's time zone. */
export function getLocalDate(instant = new Date()) {
  return lightFormat(new Date(instant), 'yyyy-MM-dd');
}

export function addCalendarDays(date, dayCount) {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

export function addCalendarMonths(date, monthCount) {
  return getLocalDate(addMonths(parseISO(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** The days in `{ periodStart, periodEnd }`, both included. */
export function countPeriodDays({ periodStart, periodEnd }) {
  return countDaysBetween(periodStart, periodEnd) + 1;
}

/** The days that two `{ periodStart, periodEnd }` ranges share. */
export function countSharedDays(left, right) {
  const [, periodStart] = [left.periodStart, right.periodStart].sort();
  const [periodEnd] = [left.periodEnd, right.periodEnd].sort();
  return Math.max(0, countPeriodDays({ periodStart, periodEnd }));
}

/** The year in which the financial year of `date` ends: 2027 for 1 July 2026. */
export function getFinancialYear(date) {
  const { year, month } = splitDate(date);
  return month >= FINANCIAL_YEAR_FIRST_MONTH ? year + 1 : year;
}

export function getFinancialYearRange(financialYear) {
  return {
    periodStart: `${financialYear - 1}-07-01`,
    periodEnd: `${financialYear}-06-30`,
  };
}

/** "2025–26" for 2026. */
export function formatFinancialYear(financialYear) {
  return `${financialYear - 1}–${String(financialYear).slice(2)}`;
}

/** "8 Dec 2026"; "8 Dec" without `hasYear`; "8 December 2026" with `hasFullMonth`. */
export function formatDate(
  date,
  { hasYear = true, hasFullMonth = false } = {},
) {
  const { year, month, day } = splitDate(date);
  const monthName = MONTH_NAMES[month - 1];
  const dayAndMonth = `${day} ${hasFullMonth ? monthName : monthName.slice(0, 3)}`;
  return hasYear ? `${dayAndMonth} ${year}` : dayAndMonth;
}

/** "16–29 Nov 2026", "19 Oct – 1 Nov 2026" or "21 Dec 2026 – 3 Jan 2027". */
export function formatDateRange(startDate, endDate, { hasYear = true } = {}) {
  const endText = formatDate(endDate, { hasYear });
  if (startDate === endDate) return endText;

  const start = splitDate(startDate);
  const end = splitDate(endDate);
  const isSameYear = start.year === end.year;
  if (isSameYear && start.month === end.month) return `${start.day}–${endText}`;
  return `${formatDate(startDate, { hasYear: hasYear && !isSameYear })} – ${endText}`;
}

function expandYear(yearText) {
  const year = Number(yearText);
  if (yearText.length !== 2) return year;
  return 1900 + year >= MIN_YEAR ? 1900 + year : 2000 + year;
}

function findMonthNumber(token) {
  if (/^\d{1,2}$/.test(token)) return Number(token);
  const index = MONTH_NAMES.findIndex(name =>
    name.toLowerCase().startsWith(token),
  );
  return token.length >= 3 && index >= 0 ? index + 1 : null;
}

/** Returns the tokens of a typed date in day, month, year order. */
function tokenizeDate(text) {
  const unseparated = /^(\d{2})(\d{2})(\d{2}|\d{4})$/.exec(text.trim());
  if (unseparated) return unseparated.slice(1);

  const tokens =
    text
      .toLowerCase()
      .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1')
      .match(/\d+|[a-z]+/g) ?? [];
  if (tokens.length !== 3) return tokens;
  if (/^\d{4}$/.test(tokens[0])) return tokens.reverse();
  return /^[a-z]/.test(tokens[0]) ? [tokens[1], tokens[0], tokens[2]] : tokens;
}

/**
 * Parses a date as Australians type it, day first: "1/7/26", "1 july 2026", "01072026", "2026-07-01".
 *
 * @returns {import('./parse-result.js').ParseResult} `value` is 'YYYY-MM-DD'.
 */
export function parseTypedDate(text) {
  const tokens = tokenizeDate(text);
  if (tokens.length === 2 && /\d/.test(text)) {
    return rejectInput('Include the day, month and year, such as 1/7/2026');
  }
  if (tokens.length !== 3) return rejectInput(DATE_FORMAT_MESSAGE);

  const day = Number(tokens[0]);
  const month = findMonthNumber(tokens[1]);
  const year = expandYear(tokens[2]);
  if (!day || !month || !year) return rejectInput(DATE_FORMAT_MESSAGE);
  if (month > MONTH_NAMES.length) {
    return rejectInput(`There is no month ${month}. Put the day first`);
  }
  if (year < MIN_YEAR || year > MAX_YEAR) {
    return rejectInput(`Enter a year from ${MIN_YEAR} to ${MAX_YEAR}`);
  }
  if (!isExists(year, month - 1, day)) {
    return rejectInput(`${MONTH_NAMES[month - 1]} ${year} has no day ${day}`);
  }
  return acceptValue(getLocalDate(new Date(year, month - 1, day)));
}

/** Parses "2025-26", "2025/2026", "FY26" or "2026" to the year in which it ends. */
export function parseTypedFinancialYear(text) {
  const match = /^(?:fy\s*)?(?:(\d{4}|\d{2})\s*[-–/]\s*)?(\d{4}|\d{2})$/i.exec(
    text.trim(),
  );
  const endYear = match ? expandYear(match[2]) : 0;
  if (endYear < MIN_YEAR || endYear > MAX_YEAR) {
    return rejectInput('Enter a financial year such as 2025–26');
  }
  if (match[1] && expandYear(match[1]) !== endYear - 1) {
    return rejectInput('Use two years in a row, such as 2025–26');
  }
  return acceptValue(endYear);
}
