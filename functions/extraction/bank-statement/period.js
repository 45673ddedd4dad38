import { addCalendarDays, addCalendarMonths } from '../../domain/dates.js';
import {
  CONFIDENCE,
  findCellAbove,
  findCellBelow,
  findPairs,
  getReadingConfidence,
  joinSpans,
  sliceSpan,
} from '../layout/index.js';
import {
  findDateRange,
  findDates,
  findMonthRange,
  findPeriodEnded,
} from '../text/index.js';
import { PERIOD_LABELS } from './vocabulary.js';

const MAX_DATE_OFFSET_CHARACTERS = 12;
const MAX_TITLE_WORD_COUNT = 12;
const USUAL_MONTH_COUNTS = [1, 3, 6];

/**
 * A candidate for the statement period.
 * @typedef {object} Period
 * @property {string|null} startDate
 * @property {string} endDate
 * @property {Span|null} startSpan
 * @property {Span} endSpan
 * @property {boolean} isLabelled
 * @property {boolean} [isImplied] True when a month or a length is printed in place of two dates.
 * @property {number} confidence
 */

/**
 * Lists the periods that `page` prints, the most credible first.
 * @returns {Period[]}
 */
export function findPeriods(page) {
  const cells = page.rows.flatMap(row => row.cells);
  const ranges = [
    ...page.rows.map(row => readRange(row, findDateRange, page)),
    ...cells.map(cell => readWrappedRange(cell, page)),
  ].filter(Boolean);
  const impliedRanges = cells
    .filter(cell => cell.words.length <= MAX_TITLE_WORD_COUNT)
    .map(
      cell =>
        readRange(cell, findPeriodEnded, page) ??
        readRange(cell, findMonthRange, page),
    )
    .filter(Boolean);
  return [
    ...ranges.filter(range => range.isLabelled),
    ...findLabelledEnds(page),
    ...ranges.filter(range => !range.isLabelled),
    ...impliedRanges.map(range => ({ ...range, isImplied: true })),
  ];
}

function readRange(span, findRange, page) {
  const range = findRange(span.text);
  if (!range) {
    return null;
  }
  const rangeSpan = sliceSpan(span, range.start, range.end);
  const rowIndex = span.rowIndex ?? span.index;
  const labelKey = [
    page.rows[rowIndex].text,
    findCellAbove(page, { ...rangeSpan, rowIndex })?.text ?? '',
  ]
    .map(text => PERIOD_LABELS.matchWithin(text)?.key)
    .find(key => key && key !== 'end');
  if (labelKey === 'unrelated') {
    return null;
  }
  return {
    startDate: range.startDate,
    endDate: range.endDate,
    startSpan: rangeSpan,
    endSpan: rangeSpan,
    isLabelled: Boolean(labelKey),
    confidence: getPeriodConfidence(range, [rangeSpan]),
  };
}

function hasUsualLength({ startDate, endDate }) {
  return USUAL_MONTH_COUNTS.some(
    monthCount =>
      addCalendarMonths(startDate, monthCount) === addCalendarDays(endDate, 1),
  );
}

// A misread date is unlikely to leave the period a usual number of whole months.
function getPeriodConfidence(period, spans) {
  return hasUsualLength(period)
    ? CONFIDENCE.printed
    : Math.min(...spans.map(getReadingConfidence));
}

function readWrappedRange(cell, page) {
  const mayStartRange =
    /\d$/.test(cell.text) || findDates(cell.text).length > 0;
  const below = mayStartRange && findCellBelow(page, cell);
  if (!below) {
    return null;
  }
  const span = { ...joinSpans([cell, below]), rowIndex: cell.rowIndex };
  return readRange(span, findDateRange, page);
}

function findLabelledDate(pairs, key) {
  for (const pair of pairs.filter(other => other.key === key)) {
    for (const value of pair.values) {
      const [found] = findDates(value.text);
      if (found?.date && found.start <= MAX_DATE_OFFSET_CHARACTERS) {
        const span = sliceSpan(value, found.start, found.end);
        return { date: found.date, span };
      }
    }
  }
  return null;
}

function findLabelledEnds(page) {
  const pairs = findPairs(page, PERIOD_LABELS);
  const start = findLabelledDate(pairs, 'start');
  const end = findLabelledDate(pairs, 'end');
  // A statement can be issued days after its period ends.
  return end
    ? buildPeriods(start, end)
    : buildPeriods(start, findLabelledDate(pairs, 'issued')).map(rateByLength);
}

/**
 * Lists the periods between neighbouring dates under unknown labels. Only a
 * usual length shows that such a pair is the period.
 */
export function findUnlabelledPeriods(page) {
  const dates = page.rows.flatMap(row =>
    findDates(row.text).map(({ date, start, end }) => ({
      date,
      span: sliceSpan(row, start, end),
    })),
  );
  return dates
    .flatMap((start, index) => buildPeriods(start, dates[index + 1]))
    .map(period => ({ ...rateByLength(period), isLabelled: false }));
}

function rateByLength(period) {
  const confidence = hasUsualLength(period)
    ? CONFIDENCE.likely
    : CONFIDENCE.uncertain;
  return { ...period, confidence };
}

/** Returns the period between two `{ date, span }` as a list of one, or of none. */
export function buildPeriods(start, end) {
  if (!start?.date || !end?.date || start.date > end.date) {
    return [];
  }
  return [
    {
      startDate: start.date,
      endDate: end.date,
      startSpan: start.span,
      endSpan: end.span,
      isLabelled: true,
      confidence: getPeriodConfidence(
        { startDate: start.date, endDate: end.date },
        [start.span, end.span],
      ),
    },
  ];
}

/** Returns the latest date or month end on `pages`: a reference for year-less dates. */
export function findLatestDate(pages) {
  const dates = pages
    .flatMap(page => page.rows)
    .flatMap(row => [
      ...findDates(row.text).map(({ date }) => date),
      findMonthRange(row.text)?.endDate,
      /^20\d\d$/.test(row.text) ? `${row.text}-12-31` : null,
    ]);
  return dates.filter(Boolean).sort().at(-1) ?? null;
}
