import { buildDate, countDaysInMonth, findDates } from './dates.js';
import { MONTH_SOURCE, parseMonth } from './months.js';

const CONNECTOR = '(?:[-‐-―−~]+|t[o0]|through(?: to)?|thru|until|till|and)';
const WEEKDAY = '(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*';
const RANGE_GAP = new RegExp(
  String.raw`^[\s,]*(?:[[(].{1,12}[\])] )?${CONNECTOR}[\s:]*(?:${WEEKDAY}[\s,]*)?(?:the )?$`,
  'i',
);
const LEADING_DAY = new RegExp(
  String.raw`(?<![\d/.-])(\d\d?)(?:st|nd|rd|th)?\s*${CONNECTOR}\s*$`,
  'i',
);
const ISO_INTERVAL_SLASH = /(?<=\d{4}-\d\d-\d\d ?)\/(?= ?\d{4}-)/;
const TRAILING_DAY = new RegExp(
  String.raw`^ ?${CONNECTOR} ?(?<day>\d\d?),? (?<year>20\d\d)`,
  'i',
);
const MONTH_RANGE = new RegExp(
  String.raw`(?<![a-z\d]|\b\d\d?(?:st|nd|rd|th)?[ -])` +
    String.raw`(?:(?<firstMonth>${MONTH_SOURCE})[.,]? ?(?<firstYear>20\d\d)? ?${CONNECTOR} ?)?` +
    String.raw`(?<lastMonth>${MONTH_SOURCE})[.,]? ?(?<lastYear>20\d\d)(?!\d)`,
  'i',
);

function joinDates(first, last) {
  const startsInPriorYear =
    first.month > last.month ||
    (first.month === last.month && first.day > last.day);
  const startYear = last.year - (startsInPriorYear ? 1 : 0);
  return {
    startDate: first.date ?? buildDate(startYear, first.month, first.day),
    start: first.start,
    isRepaired: first.isRepaired || last.isRepaired,
  };
}

function findRangeStart(text, previous, last) {
  if (previous && RANGE_GAP.test(text.slice(previous.end, last.start))) {
    return joinDates(previous, last);
  }
  const match = LEADING_DAY.exec(text.slice(0, last.start));
  return (
    match && {
      startDate: buildDate(last.year, last.month, Number(match[1])),
      start: match.index,
      isRepaired: last.isRepaired,
    }
  );
}

/**
 * Finds the first range of dates in `text`. The first date may omit its year
 * ("28 Dec – 10 Jan 2027") or its month and year ("1 to 14 November 2026").
 *
 * @returns {{ startDate: string, endDate: string, start: number, end: number,
 *   isRepaired: boolean }|null}
 */
export function findDateRange(printedText) {
  const text = printedText.replace(ISO_INTERVAL_SLASH, '~');
  const dates = findDates(text);
  for (const [index, last] of dates.entries()) {
    const range = last.date && findRangeStart(text, dates[index - 1], last);
    if (range?.startDate && range.startDate <= last.date) {
      return { ...range, endDate: last.date, end: last.end };
    }
  }
  return dates.length > 0 ? findMonthFirstRange(text, dates[0]) : null;
}

// "Nov 1 – 30, 2026"
function findMonthFirstRange(text, { day, month, start, end, isRepaired }) {
  const match = TRAILING_DAY.exec(text.slice(end));
  const year = Number(match?.groups.year);
  const endDate = match && buildDate(year, month, Number(match.groups.day));
  const startDate = endDate && buildDate(year, month, day);
  return startDate && startDate < endDate
    ? { startDate, endDate, start, end: end + match[0].length, isRepaired }
    : null;
}

/**
 * Finds a period printed as whole months ("November 2026", "July 2025 to
 * June 2026"), in the shape that `findDateRange` returns.
 */
export function findMonthRange(text) {
  const match = MONTH_RANGE.exec(text);
  if (!match) {
    return null;
  }
  const { groups } = match;
  const lastMonth = parseMonth(groups.lastMonth);
  const lastYear = Number(groups.lastYear);
  const firstMonth = parseMonth(groups.firstMonth ?? groups.lastMonth);
  const firstYear = Number(
    groups.firstYear ?? lastYear - (firstMonth > lastMonth ? 1 : 0),
  );
  const lastDay = countDaysInMonth(lastYear, lastMonth);
  const startDate = buildDate(firstYear, firstMonth, 1);
  const endDate = buildDate(lastYear, lastMonth, lastDay);
  if (!startDate || !endDate || startDate > endDate) {
    return null;
  }
  const start = match.index;
  const end = start + match[0].length;
  return { startDate, endDate, start, end, isRepaired: false };
}
