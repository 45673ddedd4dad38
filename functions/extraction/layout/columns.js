import {
  createSpan,
  getAlignmentError,
  getHeight,
  getHorizontalOverlap,
  getLineGap,
  joinSpans,
} from './spans.js';

// A right-aligned figure under a left-aligned heading can miss it by most of a column's width.
const MAX_COLUMN_OFFSET_POINTS = 45;
const MIN_HEADING_GAP_LINES = 0.45;
const MAX_WRAP_GAP_LINES = 0.7;
const MAX_GROUP_GAP_LINES = 1.6;

/**
 * Reads the text `cells` of one row as column headings. `upperCells` are those above them, and
 * `getKey(text)` recognises a heading.
 * @returns {(Span & { key, groupKey, rowKeys })[]} `key` is null for an unrecognised cell. `groupKey` is that
 *   of a heading over several columns, such as "Year to date". `rowKeys` are the keys of the whole row.
 */
export function readColumns(cells, upperCells, getKey) {
  const columns = cells
    .flatMap(cell => splitHeadings(cell, getKey))
    .map(heading => joinWrappedHeading(heading, upperCells, getKey));
  const groups = upperCells
    .filter(
      cell =>
        cells.length > 0 && getLineGap(cell, cells[0]) < MAX_GROUP_GAP_LINES,
    )
    .map(cell => ({ ...cell, key: getKey(cell.text) }))
    .filter(group => group.key);
  return columns.map(column => ({
    ...column,
    groupKey: findGroup(column, columns, groups)?.key ?? null,
    rowKeys: columns.map(other => other.key),
  }));
}

/** Returns the column that `span` stands under, or null. */
export function findColumn(columns, span) {
  let bestColumn = null;
  let bestCost = Infinity;
  for (const column of columns) {
    const gap = Math.max(0, -getHorizontalOverlap(column, span));
    // Figures are right-aligned, so one between two headings belongs to the heading on its left.
    const weightedGap = column.left > span.left ? 3 * gap : gap;
    const cost = 2 * weightedGap + getAlignmentError(column, span);
    if (weightedGap <= MAX_COLUMN_OFFSET_POINTS && cost < bestCost) {
      bestColumn = column;
      bestCost = cost;
    }
  }
  return bestColumn;
}

// Narrow columns put their headings one space apart: "Units Rate Amount" is one cell.
function splitHeadings(cell, getKey) {
  const headings = [];
  let words = cell.words;
  while (words.length > 0) {
    let length = words.length;
    while (
      length > 0 &&
      !getKey(createSpan(words.slice(0, length), cell).text)
    ) {
      length -= 1;
    }
    if (length === 0) {
      return cell;
    }
    headings.push(createSpan(words.slice(0, length), cell));
    words = words.slice(length);
  }
  // "Base Pay" is two headings only when more than a space parts them.
  const isOnePhrase =
    headings.length === 2 &&
    headings[1].left - headings[0].right <
      MIN_HEADING_GAP_LINES * getHeight(cell);
  return isOnePhrase ? cell : headings;
}

function joinWrappedHeading(heading, upperCells, getKey) {
  const upperCell = upperCells.findLast(
    cell =>
      /\w/.test(cell.text) &&
      getHorizontalOverlap(cell, heading) > 0 &&
      getLineGap(cell, heading) < MAX_WRAP_GAP_LINES,
  );
  const joinedKey = upperCell && getKey(`${upperCell.text} ${heading.text}`);
  return joinedKey
    ? { ...joinSpans([upperCell, heading]), key: joinedKey }
    : { ...heading, key: getKey(heading.text) ?? null };
}

// "Amount" twice under "This pay" and "Year to date" pairs up in order, wherever those are aligned.
function findGroup(column, columns, groups) {
  const sameKeyColumns = columns.filter(
    other => other.key && other.key === column.key,
  );
  if (sameKeyColumns.length > 1 && sameKeyColumns.length <= groups.length) {
    return groups.slice(-sameKeyColumns.length)[sameKeyColumns.indexOf(column)];
  }
  return groups.find(group => getHorizontalOverlap(group, column) > 0);
}
