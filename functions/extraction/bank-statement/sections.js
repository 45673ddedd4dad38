import { COLUMN_HEADINGS, SECTION_HEADINGS } from './vocabulary.js';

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
 * Returns the section in force after the row at `index`, as `{ key, index }` or
 * null. An excluded section, such as "Pending", ends at a page break, a date
 * heading, or a header other than its own.
 */
export function advanceSection(section, parts, { index, isHeading, isHeader }) {
  if (!isHeader && isRateHeader(parts)) {
    return { key: 'excluded', index };
  }
  const key = isHeading && !isHeader ? findSectionKey(parts.row) : null;
  if (key) {
    return { key, index };
  }
  const endsExclusion = isHeader
    ? index - section?.index > MAX_HEADER_DISTANCE_ROWS
    : parts.row.index === 0 || isDateHeading(parts);
  return section?.key === 'excluded' && endsExclusion ? null : section;
}

function findSectionKey(row) {
  const keys = row.cells.map(
    cell => SECTION_HEADINGS.matchStart(cell.text)?.key,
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
