import { getLineGap } from '../layout/index.js';
import { readTableLine } from './table-lines.js';
import { SECTION_HEADINGS } from './vocabulary.js';

const MAX_ROW_GAP_LINES = 3;
const MAX_HEADING_WORD_COUNT = 8;
const MAX_HEADING_INDENT_POINTS = 12;
const MIN_HEADING_GAP_LINES = 0.7;
const MAX_HEADER_DISTANCE_ROWS = 3;
const PENDING_CELL = /^\(?pending\b/i;

/**
 * Reads every row from the first header onwards. Columns stay in force across
 * page breaks until another header replaces them.
 *
 * Each line gets a `standing`: 'regular' inside the table, 'detached' after a
 * gap, heading or page break with no date since, and 'excluded' in a section that does
 * not list posted transactions. The running balance can overrule the last two.
 *
 * @param {object} layout `headers` from `findTableHeaders`, or `columns` for
 *   the whole statement; `isStacked` when balances are printed under amounts.
 * @returns {TableLine[]}
 */
export function readTable(rowParts, layout) {
  const lines = [];
  let columns = layout.columns ?? null;
  let section = null;
  let detachedLines = [];
  let hasTransactions = false;
  let isClosed = false;
  rowParts.forEach((parts, index) => {
    const { row } = parts;
    const gap =
      row.index === 0 ? Infinity : getLineGap(rowParts[index - 1].row, row);
    const header = layout.headers?.get(parts);
    const endsExclusion = header
      ? index - section?.index > MAX_HEADER_DISTANCE_ROWS
      : row.index === 0 || isDateHeading(parts);
    if (section?.key === 'excluded' && endsExclusion) {
      section = null;
    }
    if (header) {
      columns = header;
      detachedLines = null;
      isClosed = false;
      return;
    }
    const isHeading = isHeadingRow(parts, gap, columns);
    const sectionKey = isHeading ? findSectionKey(row) : null;
    if (sectionKey) {
      section = { key: sectionKey, index };
    }
    if (sectionKey || !columns) {
      return;
    }
    const line = readTableLine(
      parts,
      columns,
      layout.isStacked ? lines.at(-1) : null,
    );
    const isInterruption =
      gap > MAX_ROW_GAP_LINES || (isHeading && columns[0].key === 'date');
    if (isInterruption) {
      detachedLines = [];
    }
    if (line.dates.length > 0) {
      reattachLines(detachedLines ?? []);
      detachedLines = null;
    }
    detachedLines?.push(line);
    isClosed &&= !isDateHeading(parts) && line.labelKey !== 'opening';
    line.sectionKey = isClosed ? 'excluded' : (section?.key ?? null);
    line.standing = getStanding(line, detachedLines !== null);
    lines.push(line);
    hasTransactions ||= line.standing === 'regular' && isTransactionLine(line);
    isClosed ||= hasTransactions && line.labelKey === 'closing';
  });
  return lines;
}

// Undated lines that run on into a dated one were inside the table after all.
function reattachLines(lines) {
  for (const line of lines.filter(({ standing }) => standing === 'detached')) {
    line.standing = 'regular';
  }
}

function isTransactionLine(line) {
  return line.amount !== null && line.labelKey === null;
}

function isDateHeading({ dates, figures, texts }) {
  return dates.length > 0 && figures.length === 0 && texts.length === 0;
}

function isHeadingRow({ row, dates, figures }, gap, columns) {
  const leftEdge = columns?.[0].left ?? Infinity;
  return (
    dates.length === 0 &&
    figures.length === 0 &&
    gap >= MIN_HEADING_GAP_LINES &&
    row.cells[0].words.length <= MAX_HEADING_WORD_COUNT &&
    row.left <= leftEdge + MAX_HEADING_INDENT_POINTS
  );
}

function findSectionKey(row) {
  const keys = row.cells.map(
    cell => SECTION_HEADINGS.matchStart(cell.text)?.key,
  );
  // "Money in" beside "Money out" labels a summary, not a section.
  return keys.filter(Boolean).length === 1 ? keys[0] : null;
}

function getStanding(line, isDetached) {
  if (
    line.sectionKey === 'excluded' ||
    line.labelKey === 'total' ||
    line.row.cells.some(cell => PENDING_CELL.test(cell.text))
  ) {
    return 'excluded';
  }
  // A description that ends in a figure can run under a money column.
  const mayBeText =
    line.amount?.isInline && !line.balance && line.dates.length === 0;
  return isDetached || mayBeText ? 'detached' : 'regular';
}
