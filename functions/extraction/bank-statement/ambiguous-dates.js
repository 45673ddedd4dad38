import { sliceSpan } from '../layout/index.js';
import { findDateRange, findDates } from '../text/index.js';
import { splitRowAfter } from './row-parts.js';

// Each pattern has the replacement that rewrites it day first, with slashes.
const LEADING_FORMATS = [
  [/^(20\d\d)(0\d|1[0-2])(\d\d)(?!\S)/, '$3/$2/$1'],
  [/^(\d\d) ?(\d\d) ?((?:20)?\d\d)(?!\S)/, '$1/$2/$3'],
  [/^(\d\d)[.-](\d\d)\.?(?!\S)/, '$1/$2'],
  // The day and the month in columns of their own
  [/^(\d\d?) ([a-z]{3,9})(?!\S)/i, '$1/$2'],
  [/^([a-z]{3,9}) (\d\d?)(?!\S)/i, '$2/$1'],
];
const BEFORE_EMBEDDED_DATE =
  /(?:[·•,–-]|^date:?|^posted:?) ?(?:[a-z]{3,9},? )?$/i;
const MAX_NON_TABLE_DATE_COUNT = 2;

/**
 * Dates rows from text that could, alone, be something else: a code or amount
 * ("20261103", "03.11"), or part of a description ("Dining · 3 Nov"). Such text
 * counts only when the page has it for most of its figures.
 */
export function addAmbiguousDates(rowParts) {
  const figureRowCount = rowParts.filter(({ figures }) =>
    figures.some(figure => !figure.isInline),
  ).length;
  const datedRowCount = rowParts.filter(({ dates }) => dates.length > 0).length;
  if (datedRowCount > MAX_NON_TABLE_DATE_COUNT) {
    return rowParts;
  }
  const datedParts = [addLeadingDate, addEmbeddedDate]
    .map(addDate =>
      rowParts.map(parts => (parts.dates.length === 0 ? addDate(parts) : null)),
    )
    .find(
      found =>
        found.filter(Boolean).length >
        Math.max(figureRowCount / 2, datedRowCount, 1),
    );
  return rowParts.map((parts, index) => datedParts?.[index] ?? parts);
}

function addLeadingDate({ row }) {
  const format = LEADING_FORMATS.find(([pattern]) => pattern.test(row.text));
  if (!format) {
    return null;
  }
  const [pattern, replacement] = format;
  const span = sliceSpan(row, 0, pattern.exec(row.text)[0].length);
  const [date] = findDates(span.text.replace(pattern, replacement));
  return date
    ? { ...splitRowAfter(row, span), dates: [{ ...date, span }] }
    : null;
}

function addEmbeddedDate(parts) {
  const dates = parts.texts.flatMap(text =>
    findDates(text.text)
      .filter(({ start }) =>
        BEFORE_EMBEDDED_DATE.test(text.text.slice(0, start)),
      )
      .map(date => ({ ...date, span: sliceSpan(text, date.start, date.end) })),
  );
  return dates.length > 0 && !findDateRange(parts.row.text)
    ? { ...parts, dates }
    : null;
}
