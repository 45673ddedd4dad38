import { addCalendarDays, addCalendarMonths } from '../../domain/dates.js';
import { findMonthRange } from './date-ranges.js';
import { parseDate } from './dates.js';
import { CARDINAL_SOURCE, parseNumberWords } from './number-words.js';

const DAYS_BY_UNIT = { day: 1, week: 7 };
const MONTHS_BY_UNIT = { month: 1, quarter: 3, half: 6, year: 12 };
const LENGTH_AND_END = new RegExp(
  String.raw`(?:(?<count>\d+|${CARDINAL_SOURCE})\)?[ -]?)?` +
    String.raw`(?<unit>day|week|month|quarter|half|year)(?:s|[ -]year)? ?(?:period )?` +
    String.raw`(?:end(?:ed|ing)|to(?![ -]date)\b|of\b)`,
  'i',
);

/**
 * Finds a period given by its length and end ("five months ended 30 November 2026").
 * @returns {{ startDate: string, endDate: string, start: number, end: number }|null}
 */
export function findPeriodEnded(text) {
  const match = LENGTH_AND_END.exec(text);
  const rest = match ? text.slice(match.index + match[0].length) : '';
  const endDate = parseDate(rest) ?? findMonthRange(rest)?.endDate;
  if (!endDate) {
    return null;
  }
  const countText = match.groups.count ?? '1';
  const count = /\d/.test(countText)
    ? Number(countText)
    : parseNumberWords(countText);
  const unit = match.groups.unit.toLowerCase();
  const nextDate = addCalendarDays(endDate, 1);
  const startDate =
    unit in DAYS_BY_UNIT
      ? addCalendarDays(nextDate, -DAYS_BY_UNIT[unit] * count)
      : addCalendarMonths(nextDate, -MONTHS_BY_UNIT[unit] * count);
  return { startDate, endDate, start: match.index, end: text.length };
}
