import { memoiseByText } from './memoise.js';
import { MONTH_SOURCE, parseMonth } from './months.js';
import {
  CARDINAL_SOURCE,
  ORDINAL_SOURCE,
  parseNumberWords,
} from './number-words.js';
import { repairDayNumbers, repairDigits } from './ocr-digits.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2099;
const LEAP_YEAR = 2000;
const LAST_SHORT_YEAR_OF_2000S = 59;

const START = String.raw`(?<![\d$]|\d[.,/])`;
// Digits that continue as an amount or a time are not the end of a date.
const END = String.raw`(?!\d|[.,:]\d)`;
const DAY = String.raw`(?<day>\d{1,2})(?: ?(?:st|nd|rd|th))?`;
const MONTH_NAME = `(?<monthName>${MONTH_SOURCE})(?![a-z])`;
const LONG_YEAR = String.raw`(?:19|20)\d\d`;
const CENTURY_WORDS = '(?:two thousand(?: and)?|twenty)[- ]';
const YEAR_OR_DIGIT = new RegExp(String.raw`\d|${CENTURY_WORDS}`, 'i');

// In order of precedence: a later pattern cannot overlap an earlier match.
const DATE_PATTERNS = [
  // 2026-11-17, unless the year ends a day-first date
  String.raw`${START}(?<!(?<![\d-])\d\d?-\d\d?-)(?<year>${LONG_YEAR})(?<separator>[-/.])(?<month>\d\d?)\k<separator>(?<day>\d\d?)(?![\d/])`,
  // 17/11/2026, 17.11.26, 17 / 11 / 2026
  String.raw`${START}(?<day>\d\d?) ?(?<separator>[-/.]) ?(?<month>\d\d?) ?\k<separator> ?(?<year>${LONG_YEAR}|\d\d${END})`,
  // 17 11 2026
  String.raw`${START}(?<!\d )(?<day>\d\d) (?<month>\d\d) (?<year>20\d\d)(?! ?\d)`,
  // 17 November 2026, 17th day of Nov, 2026, 17-Nov-2026
  String.raw`${START}${DAY}(?: day)?(?: of)?[-/., ]{0,3}${MONTH_NAME}[-/., ]{0,3}(?<year>${LONG_YEAR})${END}`,
  // first day of March 2026, 1 March two thousand and twenty-six
  String.raw`(?:${START}${DAY}|\b(?<dayWords>${ORDINAL_SOURCE}))(?: day)?(?: of)? ${MONTH_NAME},? (?:(?<year>${LONG_YEAR})${END}|${CENTURY_WORDS}(?<yearWords>${CARDINAL_SOURCE}))`,
  // 17-Nov-26, 17NOV26, 17 Nov '26, but not the "3 Nov 17" of "3 Nov 17 Nov"
  String.raw`${START}${DAY}(?<separator>[-/.]?) ?${MONTH_NAME}\k<separator> ?['’]?(?<year>\d\d)${END}(?! ?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\b)`,
  // November 17, 2026
  String.raw`(?<![a-z])${MONTH_NAME}[-/. ]{0,2}${DAY}[-/., ]{1,2}(?<year>${LONG_YEAR})${END}`,
  // 17 Nov
  String.raw`${START}${DAY}(?: of)?[-/. ]{0,2}${MONTH_NAME}`,
  // Nov 17
  String.raw`(?<![a-z])${MONTH_NAME}[. ]{0,2}${DAY}${END}`,
  // 17/11
  String.raw`${START}(?<day>\d\d?)/(?<month>\d\d)(?!/)${END}`,
].map(source => new RegExp(source, 'gi'));

/** Returns 'YYYY-MM-DD', or null when the calendar has no such date. */
export function buildDate(year, month, day) {
  const isValid =
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    day <= countDaysInMonth(year, month);
  const padNumber = number => String(number).padStart(2, '0');
  return isValid ? `${year}-${padNumber(month)}-${padNumber(day)}` : null;
}

/** `month` is 1 to 12. */
export function countDaysInMonth(year, month) {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

function expandYear(digits) {
  const year = Number(digits);
  if (digits.length === 4) {
    return year;
  }
  return year + (year <= LAST_SHORT_YEAR_OF_2000S ? 2000 : 1900);
}

function readDateGroups(groups) {
  const day = groups.dayWords
    ? parseNumberWords(groups.dayWords)
    : Number(groups.day);
  const month = groups.monthName
    ? parseMonth(groups.monthName)
    : Number(groups.month);
  if (!groups.year && !groups.yearWords) {
    const isValid = buildDate(LEAP_YEAR, month, day) !== null;
    return isValid ? { date: null, day, month, year: null } : null;
  }
  const year = groups.yearWords
    ? 2000 + parseNumberWords(groups.yearWords)
    : expandYear(groups.year);
  const date = buildDate(year, month, day);
  return date && { date, day, month, year };
}

/**
 * Finds every date in `text`, read day first, in order of position. A date
 * printed without a year has null `date` and `year`. `start` and `end` are
 * character offsets; `isRepaired` reports a letter that was read as a digit.
 *
 * @returns {{ date: string|null, day: number, month: number, year: number|null,
 *   start: number, end: number, isRepaired: boolean }[]}
 */
export function findDates(text) {
  return YEAR_OR_DIGIT.test(repairDayNumbers(text)) ? matchDatesOnce(text) : [];
}

const matchDatesOnce = memoiseByText(matchDates);

function matchDates(text) {
  const repairedText = repairDayNumbers(repairDigits(text));
  const dates = [];
  for (const pattern of DATE_PATTERNS) {
    pattern.lastIndex = 0;
    let match;
    while ((match = pattern.exec(repairedText))) {
      const start = match.index;
      const end = pattern.lastIndex;
      const isTaken = dates.some(date => date.start < end && start < date.end);
      const parts = isTaken ? null : readDateGroups(match.groups);
      if (parts) {
        const isRepaired = match[0] !== text.slice(start, end);
        dates.push({ ...parts, start, end, isRepaired });
      } else {
        pattern.lastIndex = start + 1;
      }
    }
  }
  return dates.sort((first, second) => first.start - second.start);
}

/** Returns the first date in `text` that has a year, or null. */
export function parseDate(text) {
  return findDates(text).find(({ date }) => date)?.date ?? null;
}

/**
 * Gives a year-less date the year that puts it inside the period from
 * `startDate` to `endDate`, or nearest to it. Of two years inside the period,
 * the earlier is returned.
 */
export function inferDate({ day, month }, { startDate, endDate }) {
  const startTime = Date.parse(startDate);
  const endTime = Date.parse(endDate);
  const lastYear = Number(endDate.slice(0, 4)) + 1;
  let nearest = { date: null, distanceMs: Infinity };
  for (let year = Number(startDate.slice(0, 4)) - 1; year <= lastYear; year++) {
    const date = buildDate(year, month, day);
    const time = Date.UTC(year, month - 1, day);
    const distanceMs = Math.max(startTime - time, time - endTime, 0);
    if (date && distanceMs < nearest.distanceMs) {
      nearest = { date, distanceMs };
    }
  }
  return nearest.date;
}
