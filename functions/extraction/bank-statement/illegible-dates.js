import { addCalendarDays } from '../../domain/dates.js';
import { createSpan } from '../layout/index.js';
import { findMonthRange } from '../text/index.js';

const MAX_DATE_WORD_COUNT = 4;
const MAX_SEARCH_DAYS = 31;
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const DAY_HEADING = /^[a-z]{2,7}day\b|\b\d\d?(?:st|nd|rd|th)\b/i;
const DATE_FRAGMENT =
  /\d|^(?:mon|tue|wed|thu|fri|sat|sun)$|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)$/i;
const RELATIVE_DAY = /^(?:today|yesterday)$/i;

/** Creates a date with no day or month. `span` is what is printed in its position, or null. */
export function createUnknownDate(span) {
  return { date: null, day: null, month: null, span };
}

/**
 * Returns an unknown date for "Today", or for text that OCR garbled where a date
 * belongs, so that its rows do not silently take the date above. Else null.
 */
export function findIllegibleDate({ row, dates, figures }, columns) {
  if (dates.length === 0 && RELATIVE_DAY.test(row.cells[0].text)) {
    return createUnknownDate(row.cells[0]);
  }
  if (!row.isOcr || dates.length > 0) {
    return null;
  }
  const isDayHeading = figures.length === 0 && DAY_HEADING.test(row.text);
  const words =
    columns[0].key === 'date'
      ? row.words.filter(word => word.right <= columns[1].left)
      : [];
  const isInDateColumn =
    words[0]?.left < columns[0].right &&
    words.length < row.words.length &&
    words.some(word => DATE_FRAGMENT.test(word.text));
  if (!isInDateColumn && !isDayHeading) {
    return null;
  }
  const span = isInDateColumn ? createSpan(words, row) : row;
  return span.words.length > MAX_DATE_WORD_COUNT || findMonthRange(span.text)
    ? null
    : createUnknownDate(span);
}

/**
 * Returns the first date from `earliestDate` to `latestDate` whose weekday or
 * day of the month is legible in `text`, or else `earliestDate`.
 */
export function estimateDate(text, earliestDate, latestDate) {
  const weekday = WEEKDAYS.indexOf(text.slice(0, 3).toLowerCase());
  const day = Number(/\d\d?/.exec(text)?.[0]);
  const dates = Array.from({ length: MAX_SEARCH_DAYS }, (_, offset) =>
    addCalendarDays(earliestDate, offset),
  ).filter(date => date <= latestDate);
  return (
    dates.find(date => new Date(date).getUTCDate() === day) ??
    dates.find(date => new Date(date).getUTCDay() === weekday) ??
    earliestDate
  );
}
