import {
  addCalendarDays,
  addCalendarMonths,
  getFinancialYear,
  getFinancialYearRange,
} from '../../domain/dates.js';
import { findFinancialYearField } from '../forms/financial-year.js';
import {
  buildTextField,
  CONFIDENCE,
  getReadingConfidence,
  joinSpans,
} from '../layout/index.js';
import { findDateRange, findMonthRange, parseDate } from '../text/index.js';

const TITLE_ROW_COUNT = 12;
const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const MONTHS_BY_UNIT = { month: 1, quarter: 3, half: 6, year: 12 };
const LENGTH_AND_END = new RegExp(
  String.raw`(?:(?<count>\d+|${NUMBER_WORDS.join('|')})\)?[ -]?)?` +
    String.raw`(?<unit>week|month|quarter|half|year)(?:s|[ -]year)? ?(?:period )?` +
    String.raw`(?:end(?:ed|ing)|to(?![ -]date)\b|of\b)`,
  'i',
);
const END_ONLY = /\b(?:period (?:end(?:ed|ing)|to)|year[ -]to[ -]date|ytd)\b/i;

/**
 * Builds the financialYear, periodStart and periodEnd fields of a report from
 * its title, so that part of a year is not taken for a whole one.
 */
export function findPeriodFields(pages) {
  const spans = pages.flatMap(listTitleSpans);
  const [period] = [findStatedPeriod, findYearToDate].flatMap(findPeriod =>
    spans.flatMap(span => {
      const found = findPeriod(span.text);
      return found ? { ...found, span } : [];
    }),
  );
  if (!period) {
    return [findFinancialYearField(pages)];
  }
  const { startDate, endDate, span, isStartAssumed } = period;
  const confidence = getReadingConfidence(span);
  return [
    buildTextField(
      'financialYear',
      String(getFinancialYear(endDate)),
      confidence,
      span,
    ),
    buildTextField(
      'periodStart',
      startDate,
      isStartAssumed ? CONFIDENCE.uncertain : confidence,
      span,
    ),
    buildTextField('periodEnd', endDate, confidence, span),
  ];
}

// Each cell, and then each pair of rows, since a title can wrap.
function listTitleSpans(page) {
  const rows = page.rows.slice(0, TITLE_ROW_COUNT);
  return [
    ...rows.flatMap(row => row.cells),
    ...rows.slice(1).map((row, index) => joinSpans([rows[index], row])),
  ];
}

function findStatedPeriod(text) {
  return findDateRange(text) ?? findPeriodEnded(text) ?? findMonthSpan(text);
}

function findEndDate(text, match) {
  const rest = text.slice(match.index + match[0].length);
  return parseDate(rest) ?? findMonthRange(rest)?.endDate;
}

function findPeriodEnded(text) {
  const match = LENGTH_AND_END.exec(text);
  const endDate = match && findEndDate(text, match);
  if (!endDate) {
    return null;
  }
  const countText = match.groups.count?.toLowerCase() ?? 'one';
  const count = Number(countText) || NUMBER_WORDS.indexOf(countText) + 1;
  const unit = match.groups.unit.toLowerCase();
  const nextDate = addCalendarDays(endDate, 1);
  const startDate =
    unit === 'week'
      ? addCalendarDays(nextDate, -7 * count)
      : addCalendarMonths(nextDate, -MONTHS_BY_UNIT[unit] * count);
  return { startDate, endDate };
}

// A single month is a column heading or the date of printing, not the period.
function findMonthSpan(text) {
  const range = findMonthRange(text);
  return range?.startDate.slice(0, 7) === range?.endDate.slice(0, 7)
    ? null
    : range;
}

function findYearToDate(text) {
  const match = END_ONLY.exec(text);
  const endDate = match && findEndDate(text, match);
  if (!endDate) {
    return null;
  }
  const { periodStart } = getFinancialYearRange(getFinancialYear(endDate));
  return { startDate: periodStart, endDate, isStartAssumed: true };
}
