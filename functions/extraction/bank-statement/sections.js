import {
  COLUMN_HEADINGS,
  DIRECTION_WORDS,
  SECTION_HEADINGS,
} from './vocabulary.js';

const MAX_HEADING_WORD_COUNT = 8;
const MAX_HEADING_INDENT_POINTS = 12;
const MIN_HEADING_GAP_LINES = 0.7;
const MAX_HEADER_DISTANCE_ROWS = 3;

function isDateHeading({ dates, figures, texts }) {
  return dates.length > 0 && figures.length === 0 && texts.length === 0;
}

/** Reports whether a row is short text at the table's left edge, `gapLines` below the row above. */
export function isHeadingRow({ row, dates, figures }, gapLines, columns) {
  const leftEdge = columns?.[0].left ?? Infinity;
  return (
    dates.length === 0 &&
    figures.length === 0 &&
    gapLines >= MIN_HEADING_GAP_LINES &&
    row.cells[0].words.length <= MAX_HEADING_WORD_COUNT &&
    row.left <= leftEdge + MAX_HEADING_INDENT_POINTS
  );
}

/**
 * Returns the section in force after the row at `index`, as
 * `{ key, index, pageNumber }` or null. Any section ends at a later header on
 * its page; an excluded one, such as "Pending", also at a page break or a date heading.
 */
export function advanceSection(
  section,
  parts,
  { index, isHeading, header, isAboveHeader },
) {
  if (header) {
    const key = findHeaderDirection(header);
    const isOwnHeader = index - section?.index <= MAX_HEADER_DISTANCE_ROWS;
    const isRepeatedHeader =
      section?.key !== 'excluded' &&
      section?.pageNumber !== parts.row.pageNumber;
    if (key) {
      return { key, index, pageNumber: parts.row.pageNumber };
    }
    return isOwnHeader || isRepeatedHeader ? section : null;
  }
  const key = findSectionKey(parts, { isHeading, isAboveHeader });
  if (key) {
    return { key, index, pageNumber: parts.row.pageNumber };
  }
  const endsExclusion = parts.row.index === 0 || isDateHeading(parts);
  return section?.key === 'excluded' && endsExclusion ? null : section;
}

// "Date, Receipts, Amount" heads a table of credits.
function findHeaderDirection(columns) {
  const keys = columns.map(column => column.key);
  const directions = keys.filter(key => key === 'debit' || key === 'credit');
  const isOneWay =
    directions.length === 1 &&
    keys.includes('amount') &&
    !keys.includes('description');
  return isOneWay ? directions[0] : null;
}

function findSectionKey(parts, { isHeading, isAboveHeader }) {
  if (isRateHeader(parts)) {
    return 'excluded';
  }
  if (!isHeading) {
    return null;
  }
  const keys = parts.row.cells.map(
    ({ text }) =>
      SECTION_HEADINGS.matchStart(text)?.key ??
      (isAboveHeader ? DIRECTION_WORDS.matchWithin(text)?.key : null),
  );
  // "Money in" beside "Money out" labels a summary, not a section.
  return keys.filter(Boolean).length === 1 ? keys[0] : null;
}

// A table of interest rates has dates and figures too.
function isRateHeader({ row, figures }) {
  return (
    figures.length === 0 &&
    row.cells.length > 1 &&
    /\brate\b|%/i.test(row.text) &&
    COLUMN_HEADINGS.matchStart(row.text)?.key === 'date'
  );
}
