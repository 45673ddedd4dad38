import { getLineGap } from '../layout/index.js';
import { advanceSection, isHeadingRow } from './sections.js';
import { readTableLine } from './table-lines.js';

const MAX_ROW_GAP_LINES = 3;
const UNPOSTED_CELL =
  /^[([]?(?:pending\b|(?:declined|failed|cancelled|authori[sz]ed|on hold|processing|scheduled)\W?$)/i;

/**
 * Reads every row from the first header onwards. Columns stay in force across
 * page breaks until another header replaces them.
 *
 * Each line gets a `membership`: 'regular' inside the table, 'detached' when it
 * may be outside it, and 'excluded' in a part that does not list posted
 * transactions. The running balance can override the last two.
 *
 * @param {object} layout `headers` from `findTableHeaders`, or `columns` for
 *   the whole statement; `isStacked` when balances are printed under amounts.
 * @returns {TableLine[]}
 */
export function readTable(rowParts, layout) {
  const runs = readRuns(rowParts, layout);
  runs.forEach(setMemberships);
  const lines = runs.flat();
  excludeAfterClosing(lines);
  return lines;
}

// A run is a series of lines with no page break, wide gap or heading between them.
function readRuns(rowParts, { headers, isStacked, columns: inferredColumns }) {
  const runs = [[]];
  let columns = inferredColumns ?? null;
  let section = null;
  rowParts.forEach((parts, index) => {
    const gapLines =
      parts.row.index === 0
        ? Infinity
        : getLineGap(rowParts[index - 1].row, parts.row);
    const header = headers?.get(parts);
    const nextHeader = headers?.get(rowParts[index + 1]);
    const isHeading = isHeadingRow(parts, gapLines, nextHeader ?? columns);
    section = advanceSection(section, parts, {
      index,
      isHeading,
      header,
      isAboveHeader: Boolean(nextHeader),
    });
    columns = header ?? columns;
    const isInDateColumn = isHeading && columns?.[0].key === 'date';
    if (gapLines > MAX_ROW_GAP_LINES || isInDateColumn) {
      runs.push([]);
    }
    if (columns && !header && section?.index !== index) {
      const run = runs.at(-1);
      const line = readTableLine(parts, columns, isStacked ? run.at(-1) : null);
      line.sectionKey = section?.key ?? null;
      line.isUnderHeader = Boolean(headers?.has(rowParts[index - 1]));
      run.push(line);
    }
  });
  return runs;
}

function setMemberships(run) {
  const isInTable = run.some(
    line => line.dates.length > 0 || line.isUnderHeader,
  );
  for (const line of run) {
    const isExcluded =
      line.sectionKey === 'excluded' ||
      line.labelKey === 'total' ||
      line.row.cells.some(cell => UNPOSTED_CELL.test(cell.text));
    // A description that ends in a figure can run under a money column.
    const mayBeText =
      line.amount?.mayBeText && !line.balance && line.dates.length === 0;
    if (isExcluded) {
      line.membership = 'excluded';
    } else if (!isInTable || mayBeText) {
      line.membership = 'detached';
    }
  }
}

// A closing balance under transactions ends the table, until something opens it again.
function excludeAfterClosing(lines) {
  let hasDate = false;
  let hasTransactions = false;
  let isClosed = false;
  for (const line of lines) {
    const isDayHeading =
      line.dates.length > 0 && !line.text && !line.amount && !line.balance;
    if (line.isUnderHeader || line.labelKey === 'opening' || isDayHeading) {
      isClosed = false;
    }
    if (isClosed) {
      line.membership = 'excluded';
    }
    hasDate ||= line.dates.length > 0;
    hasTransactions ||=
      hasDate &&
      line.membership === 'regular' &&
      line.amount !== null &&
      !line.labelKey;
    isClosed ||= hasTransactions && line.labelKey === 'closing';
  }
}
