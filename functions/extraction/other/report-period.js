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
import {
  findDateRange,
  findMonthRange,
  findPeriodEnded,
  parseDate,
} from '../text/index.js';

const TITLE_ROW_COUNT = 12;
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

// A single month is a column heading or the date of printing, not the period.
function findMonthSpan(text) {
  const range = findMonthRange(text);
  return range?.startDate.slice(0, 7) === range?.endDate.slice(0, 7)
    ? null
    : range;
}

function findYearToDate(text) {
  const match = END_ONLY.exec(text);
  const rest = match ? text.slice(match.index) : '';
  const endDate = parseDate(rest) ?? findMonthRange(rest)?.endDate;
  if (!endDate) {
    return null;
  }
  const { periodStart } = getFinancialYearRange(getFinancialYear(endDate));
  return { startDate: periodStart, endDate, isStartAssumed: true };
}
