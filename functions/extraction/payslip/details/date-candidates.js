import {
  CONFIDENCE,
  findCellBelow,
  getHorizontalOverlap,
  getLineGap,
  getReadingConfidence,
  joinSpans,
  sliceSpan,
} from '../../layout/index.js';
import {
  findDateRange,
  findDates,
  findMonthRange,
  inferDate,
} from '../../text/index.js';
import { inferFrequency, isPayPeriod } from './period.js';

// What may stand between a label and its date: punctuation, a weekday or a period number.
const DATE_PREFIX =
  /^(?:[^a-z]|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|on|the|date|is|was|\b[a-z]\b)*$/i;
const OTHER_RANGE_CONTEXT =
  /leave|year|ytd|quarter|back ?pay|retro|arrears|adj/i;

/**
 * Lists the dates that labels with `key` introduce. A date without a year takes the one that puts
 * it nearest to `nearDate`, and is skipped when there is none.
 * @returns {{ date: string, span: Span, label: Span }[]}
 */
export function listLabelledDates(pairs, key, nearDate) {
  return pairs
    .filter(pair => pair.key === key)
    .flatMap(({ label, values }) => {
      const isFollowedByWords =
        values[0]?.relation === 'inline' && /[a-z]{3}/i.test(values[0].text);
      const dates = (isFollowedByWords ? values.slice(0, 1) : values).map(
        value => readLeadingDate(value, nearDate),
      );
      const date = dates.find(Boolean);
      return date ? { ...date, label } : [];
    });
}

/**
 * Lists the pay periods that a label introduces, as `{ start, end }` pairs of `{ date, span }`.
 */
export function listLabelledPeriods(pairs, nearDate) {
  return pairs
    .filter(pair =>
      ['period', 'periodStart', 'periodEnd', 'frequency'].includes(pair.key),
    )
    .flatMap(pair => pair.values.map(extendValue))
    .map(span => readRange(span) ?? readDatePair(span, nearDate))
    .filter(isPayPeriod);
}

/** Lists the date ranges anywhere on `pages` that have the length of a pay period. */
export function listUnlabelledPeriods(pages, nearDate) {
  return pages
    .flatMap(page => page.rows)
    .filter(row => !OTHER_RANGE_CONTEXT.test(row.text))
    .map(row => readRange(row) ?? readDatePair(row, nearDate))
    .filter(
      period => period && inferFrequency(period.start.date, period.end.date),
    );
}

/** Lists the periods that are printed as a month: "Payslip for November 2026". */
export function listMonthPeriods(pages) {
  return pages
    .flatMap(page => page.rows.flatMap(row => row.cells))
    .filter(cell => !OTHER_RANGE_CONTEXT.test(cell.text))
    .map(cell =>
      buildPeriod(
        cell,
        findMonthRange(cell.text.replace(/(?<=[a-z])-(?=20)/i, ' ')),
      ),
    )
    .filter(isPayPeriod);
}

function readLeadingDate(span, nearDate) {
  const [match] = findDates(span.text);
  return match && DATE_PREFIX.test(span.text.slice(0, match.start))
    ? readDate(span, match, nearDate)
    : null;
}

function readDate(span, match, nearDate) {
  const date =
    match.date ??
    (nearDate && inferDate(match, { startDate: nearDate, endDate: nearDate }));
  return date ? { date, span: sliceSpan(span, match.start, match.end) } : null;
}

// The second date of a range can be in a later cell of the row, or wrapped onto the next line.
function extendValue(value) {
  const { page } = value;
  const laterCells = page.rows[value.rowIndex].cells
    .filter(cell => cell.left >= value.right)
    .slice(0, 2);
  const cellBelow = findCellBelow(page, value);
  const isWrapped =
    cellBelow &&
    (/(?:to|[-–])$/i.test(value.text) ||
      !laterCells.some(cell => findDates(cell.text).length > 0));
  const continuation =
    isWrapped && /\d/.test(value.text) && !findDateRange(cellBelow.text)
      ? [cellBelow]
      : laterCells;
  return joinSpans([value, ...continuation]);
}

function readRange(span) {
  return buildPeriod(span, findDateRange(span.text));
}

function buildPeriod(parent, range) {
  const span = range && sliceSpan(parent, range.start, range.end);
  return (
    range && {
      start: { date: range.startDate, span },
      end: { date: range.endDate, span },
    }
  );
}

// Two adjacent dates with no year or no "to" are a period only when they span a usual one.
function readDatePair(span, nearDate) {
  const [first, second] = findDates(span.text);
  if (
    !second ||
    !/^\W*(?:to)?\W*$/i.test(span.text.slice(first.end, second.start))
  ) {
    return null;
  }
  const end = readDate(span, second, nearDate);
  const start = end && readDate(span, first, end.date);
  return start && inferFrequency(start.date, end.date) ? { start, end } : null;
}

/** Lists every date with a year on `pages`, except those inside `excludedValues`. */
export function listOtherDates(pages, excludedValues = []) {
  return pages
    .flatMap(page => page.rows)
    .flatMap(row => findDates(row.text).map(match => readDate(row, match)))
    .filter(
      value =>
        value && !excludedValues.some(other => isSameDateText(value, other)),
    );
}

/** Reports whether two dates were read from the same position on a page. */
export function isSameDateText({ span: first }, { span: second }) {
  return (
    first.pageNumber === second.pageNumber &&
    Math.max(getLineGap(first, second), getLineGap(second, first)) < -0.5 &&
    getHorizontalOverlap(first, second) > 0
  );
}

/** Adds a confidence to `value`, which may be undefined. */
export function rateDate(value, isPlausible) {
  return (
    value && {
      ...value,
      confidence: isPlausible
        ? getReadingConfidence(value.span)
        : CONFIDENCE.uncertain,
    }
  );
}
