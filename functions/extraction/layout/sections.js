import { getHorizontalOverlap, getLineGap } from './spans.js';

const MAX_INDENT_POINTS = 50;
const MAX_BLOCK_GAP_LINES = 3;

/**
 * A block of entries with nothing between them but small gaps.
 * @typedef {object} Section
 * @property {object|null} key The key of its heading, or null under an unrecognised one.
 * @property {object|null} parentKey The key of a heading stacked above its own or an earlier sibling's.
 *   A key with `isTopLevel` ends a run of siblings.
 * @property {number} top Where its heading begins, in points.
 * @property {number} left Where its first entry begins, in points.
 * @property {boolean} isDetached True when a wide gap separates it from that heading.
 */

/**
 * Returns the section of `entry` by searching upwards within its own horizontal extent, so that
 * tables standing side by side each keep their heading.
 * @param {object[]} upperRows The rows above, nearest first, each with `entries`, `freeCells` and `columns`.
 */
export function findSection(entry, upperRows, getSectionKey) {
  const { rows, neighbour } = listHeadingRows(entry, upperRows, getSectionKey);
  if (neighbour && rows.length === 0) {
    return getLineGap(neighbour, entry) > MAX_BLOCK_GAP_LINES
      ? { ...neighbour.section, isDetached: true }
      : neighbour.section;
  }
  const [title, parentTitle] = rows.filter(row => row.key);
  const inheritedKey =
    title && !title.key.isTopLevel ? neighbour?.section.parentKey : null;
  return {
    key: title?.key ?? null,
    parentKey:
      (parentTitle?.isOverLabel ? parentTitle.key : inheritedKey) ?? null,
    top: (rows.at(-1) ?? entry).top,
    left: entry.left,
    isDetached: false,
  };
}

/**
 * Reports whether `entry` and `leftEntry` are in one grid of label and value pairs: their row is
 * directly under a top-level title that stands alone, and `entry` continues no table from above it.
 */
export function isInGrid(entry, leftEntry, [titleRow, higherRow]) {
  if (!leftEntry?.section.key?.isTopLevel) {
    return false;
  }
  const [title, otherCell] = titleRow.freeCells;
  const isContinued = span =>
    Math.abs(span.left - entry.left) < MAX_INDENT_POINTS &&
    getLineGap(span, title) < 1;
  return (
    titleRow.entries.length === 0 &&
    !otherCell &&
    title?.top === leftEntry.section.top &&
    !(
      higherRow &&
      [...higherRow.entries, ...higherRow.freeCells].some(isContinued)
    )
  );
}

/** Returns the one of `spans` that shares the most width with `extent`, or null. */
export function findNeighbour(spans, extent) {
  const getOverlap = span => getHorizontalOverlap(span, extent);
  const [neighbour = null] = spans
    .filter(span => getOverlap(span) > 0)
    .sort((first, second) => getOverlap(second) - getOverlap(first));
  return neighbour;
}

// Returns the nearest run of title and header rows over `entry`, and the entry above those.
function listHeadingRows(entry, upperRows, getSectionKey) {
  const rows = [];
  for (const row of upperRows) {
    const headingRow = readHeadingRow(row, entry, getSectionKey);
    if (headingRow?.key || headingRow?.isHeader) {
      rows.push(headingRow);
    } else if (headingRow && rows.length > 0) {
      break;
    }
    const neighbour = findNeighbour(row.entries, entry);
    if (neighbour) {
      return { rows, neighbour };
    }
  }
  return { rows, neighbour: null };
}

function readHeadingRow(row, entry, getSectionKey) {
  const textCells = row.freeCells.filter(cell =>
    /[a-z]{2}|\$/i.test(cell.text),
  );
  const cells = textCells.filter(
    cell =>
      getHorizontalOverlap(cell, entry) > 0 ||
      (cell.left < entry.left && cell.left > entry.left - MAX_INDENT_POINTS),
  );
  if (cells.length === 0) {
    return null;
  }
  const columns = row.columns.filter(
    column => column.key && findNeighbour(cells, column),
  );
  const isOverLabel = cell => cell.left < (entry.label ?? entry).right;
  // Beyond the labels, the cells of a header row name columns and not the section.
  const title = cells
    .filter(
      (cell, index) =>
        isOverLabel(cell) || (index === 0 && !isColumnOf(entry, cell, cells)),
    )
    .find(cell => getSectionKey(cell.text));
  return {
    key: title && getSectionKey(title.text),
    isOverLabel: title && isOverLabel(title),
    isHeader: columns.length > 0,
    top: cells[0].top,
  };
}

function isColumnOf(entry, cell, rowCells) {
  return rowCells.length > 1 && findNeighbour(entry.figures, cell) !== null;
}
