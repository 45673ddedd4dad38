import {
  addCalendarDays,
  addCalendarMonths,
  getFinancialYear,
  getFinancialYearRange,
} from '../../domain/dates.js';
import { findFinancialYearField } from '../forms/financial-year.js';
import { readValueColumns } from '../forms/value-columns.js';
import {
  buildTextField,
  CONFIDENCE,
  getReadingConfidence,
  joinSpans,
} from '../layout/index.js';
import {
  findDateRange,
  findFinancialYears,
  findMonthRange,
  findPeriodEnded,
  parseDate,
} from '../text/index.js';

const TITLE_ROW_COUNT = 12;
const PART_YEAR = /\b(?:Q[1-4]|H[12])\b/;
const END_ONLY =
  /\b(?:period (?:end(?:ed|ing)|to)|year[ -]to[ -]date|ytd|as (?:at|of))\b/i;

/**
 * Builds the financialYear, periodStart and periodEnd fields of a report from
 * its title, so that part of a year is not taken for a whole one.
 */
export function findPeriodFields(pages) {
  const spans = pages.flatMap(listTitleSpans);
  const listPeriods = findPeriod =>
    spans
      .map(span => ({ ...findPeriod(span.text), span }))
      .filter(({ endDate }) => endDate);
  const yearField = findFinancialYearField(pages);
  // A report on one year can be printed "as at" a date in the next.
  const isInNamedYear = ({ endDate }) =>
    !yearField || yearField.valueText === String(getFinancialYear(endDate));
  const period =
    listPeriods(findStatedPeriod)[0] ??
    listPeriods(findYearToDate).find(isInNamedYear);
  if (!period) {
    return [yearField];
  }
  const { startDate, endDate, span, isStartAssumed } = period;
  const confidence = isInNamedYear(period)
    ? getReadingConfidence(span)
    : CONFIDENCE.uncertain;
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
  // A row with several quarters heads columns.
  const rows = page.rows
    .slice(0, TITLE_ROW_COUNT)
    .filter(row => row.text.split(PART_YEAR).length <= 2)
    .flatMap(removeComparatives);
  return [
    ...rows.flatMap(row => row.cells),
    ...rows.slice(1).map((row, index) => joinSpans([rows[index], row])),
  ];
}

function removeComparatives(row) {
  const cells =
    readValueColumns(row)?.filter(
      ({ key, year }) => !(year && key === 'ignored'),
    ) ?? row.cells;
  return cells.length > 0 ? { ...joinSpans(cells), cells } : [];
}

function findStatedPeriod(text) {
  return (
    findDateRange(text) ??
    findPeriodEnded(text) ??
    findMonthSpan(text) ??
    findPartYear(text)
  );
}

// A single month is a column heading or the date of printing, not the period.
function findMonthSpan(text) {
  const range = findMonthRange(text);
  return range?.startDate.slice(0, 7) === range?.endDate.slice(0, 7)
    ? null
    : range;
}

// "Q4 FY26" and "H1 2025–26" count from July.
function findPartYear(text) {
  const match = PART_YEAR.exec(text);
  const [mention] = findFinancialYears(text);
  if (!match || !mention) {
    return null;
  }
  const monthCount = match[0].startsWith('Q') ? 3 : 6;
  const { periodStart } = getFinancialYearRange(mention.year);
  const startDate = addCalendarMonths(
    periodStart,
    monthCount * (Number(match[0][1]) - 1),
  );
  const endDate = addCalendarDays(addCalendarMonths(startDate, monthCount), -1);
  return { startDate, endDate };
}

function findYearToDate(text) {
  const match = END_ONLY.exec(text);
  if (!match) {
    return null;
  }
  const rest = text.slice(match.index);
  const endDate =
    parseDate(rest) ?? (findMonthRange(rest) ?? findMonthRange(text))?.endDate;
  if (!endDate) {
    return null;
  }
  const { periodStart } = getFinancialYearRange(getFinancialYear(endDate));
  return { startDate: periodStart, endDate, isStartAssumed: true };
}
