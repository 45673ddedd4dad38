import { createSpan, findCellBelow } from '../../layout/index.js';
import { DETAIL_LABELS } from '../vocabulary/detail-labels.js';

const MIN_DETAIL_COUNT = 3;
const MAX_OFFSET_POINTS = 2.5;
const AMOUNT = /\d\.\d\d(?![\d.])/;

/**
 * Separates a sidebar of labels stacked over their values from the tables beside it, whose rows it
 * would otherwise join by chance.
 * @returns {object[]} The page alone, or the page without its sidebar and the sidebar as a page.
 */
export function separateSidebar(page) {
  const cells = page.rows.flatMap(row => row.cells);
  const sidebar = cells
    .filter(isDetailLabel)
    .map(cell => listStackedPairs(cell, page))
    .find(pairs => isSidebar(pairs, cells))
    ?.flat();
  return sidebar
    ? [
        filterCells(page, cell => !sidebar.includes(cell)),
        filterCells(page, cell => sidebar.includes(cell)),
      ]
    : [page];
}

function isDetailLabel(cell) {
  return DETAIL_LABELS.matchWhole(cell.text) !== null;
}

// Follows left-aligned pairs of lines down the page while each has the spacing of the first.
function listStackedPairs(firstLabel, page) {
  const findNext = cell => {
    const next = cell && findCellBelow(page, cell);
    return next && Math.abs(next.left - cell.left) <= MAX_OFFSET_POINTS
      ? next
      : null;
  };
  const getPitch = label => findNext(label)?.bottom - label?.bottom;
  const pairs = [];
  let label = firstLabel;
  while (
    Math.abs(getPitch(label) - getPitch(firstLabel)) <= MAX_OFFSET_POINTS
  ) {
    pairs.push([label, findNext(label)]);
    label = findNext(findNext(label));
  }
  return pairs;
}

function isSidebar(pairs, cells) {
  const details = pairs.filter(
    ([label, value]) => isDetailLabel(label) && !isDetailLabel(value),
  );
  if (details.length < MIN_DETAIL_COUNT) {
    return false;
  }
  const [[label, value], [nextLabel]] = pairs;
  const isPaired =
    nextLabel.top - value.bottom > value.top - label.bottom + MAX_OFFSET_POINTS;
  const amountsBeside = cells.filter(
    cell =>
      cell.top > label.top &&
      cell.top < details.at(-1)[1].bottom &&
      AMOUNT.test(cell.text) &&
      !pairs.flat().includes(cell),
  );
  return isPaired && amountsBeside.length > 1;
}

function filterCells(page, isKept) {
  const rows = page.rows
    .map(row => row.cells.filter(isKept))
    .filter(cells => cells.length > 0)
    .map((cells, index) => ({
      ...createSpan(
        cells.flatMap(cell => cell.words),
        cells[0],
      ),
      index,
      cells: cells.map(cell => ({ ...cell, rowIndex: index })),
    }));
  return { ...page, rows };
}
