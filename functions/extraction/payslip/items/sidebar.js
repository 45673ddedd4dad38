import {
  getAlignmentError,
  getHorizontalOverlap,
  getLineGap,
} from '../../layout/index.js';
import { hasLegalSuffix } from '../../text/index.js';
import { hasAmount } from '../amounts.js';
import { getColumnKey } from '../labels.js';
import { DETAIL_LABELS } from '../vocabulary/detail-labels.js';

const MIN_DETAIL_COUNT = 3;
const MIN_ADJACENT_AMOUNT_COUNT = 2;
const MAX_OFFSET_POINTS = 2.5;
const MAX_GAP_LINES = 4;
const FIGURE_COLUMN_KEYS = ['hours', 'rate', 'period', 'amount', 'ytd'];

/**
 * Finds a sidebar of labels stacked over their values, on either side of the tables. Its lines join
 * the tables' rows by chance, so the two must be read apart.
 * @returns {Span[]} The sidebar's cells, or none.
 */
export function findSidebarCells(page) {
  const cells = page.rows.flatMap(row => row.cells);
  const stacks = [];
  for (const label of cells.filter(isDetailLabel)) {
    if (!stacks.some(stack => stack.includes(label))) {
      const upperRows = page.rows.slice(0, label.rowIndex).reverse();
      stacks.push([
        ...followStack(label, upperRows).reverse(),
        label,
        ...followStack(label, page.rows.slice(label.rowIndex + 1)),
      ]);
    }
  }
  return stacks.map(trimStack).find(stack => isSidebar(stack, cells)) ?? [];
}

function isDetailLabel(cell) {
  return DETAIL_LABELS.matchWhole(cell.text) !== null;
}

// Lists the cells of `rows` that are in line with `firstCell`, up to a wide gap or a table at the
// same margin. `rows` run away from `firstCell`, upwards or downwards.
function followStack(firstCell, rows) {
  const stack = [];
  for (const row of rows) {
    const previous = stack.at(-1) ?? firstCell;
    const cell = row.cells.find(
      other => getHorizontalOverlap(other, previous) > 0,
    );
    if (!cell) {
      continue;
    }
    if (!isStacked(previous, cell) || startsTableRow(cell, row)) {
      break;
    }
    stack.push(cell);
  }
  return stack;
}

function isStacked(first, second) {
  return (
    getAlignmentError(first, second) <= MAX_OFFSET_POINTS &&
    Math.max(getLineGap(first, second), getLineGap(second, first)) <=
      MAX_GAP_LINES
  );
}

function startsTableRow(cell, { cells }) {
  const next = cells[cells.indexOf(cell) + 1];
  return (
    next !== undefined &&
    ((hasAmount(next) && !/^[a-z]{2}/i.test(next.text)) ||
      (FIGURE_COLUMN_KEYS.includes(getColumnKey(next.text)) &&
        !cells.some(hasAmount)))
  );
}

// Drops the text after the last value, which may be the title of a table underneath.
function trimStack(stack) {
  const lastValueIndex = stack.findLastIndex(
    (cell, index) =>
      hasAmount(cell) || (index > 0 && isDetailLabel(stack[index - 1])),
  );
  return stack.slice(0, lastValueIndex + 1);
}

function isSidebar(stack, cells) {
  const labels = stack.filter((_, index) => isLabelOverValue(stack, index));
  if (labels.length < MIN_DETAIL_COUNT) {
    return false;
  }
  const adjacentAmounts = cells.filter(
    cell =>
      cell.top > stack[0].top &&
      cell.top < stack.at(-1).bottom &&
      hasAmount(cell) &&
      !stack.includes(cell),
  );
  return adjacentAmounts.length >= MIN_ADJACENT_AMOUNT_COUNT;
}

// In a column of labels, the line under one is another. A value shows by its text, or by being
// closer to its label than the line above is.
function isLabelOverValue(stack, index) {
  const [upper, label, lower] = [
    stack[index - 1],
    stack[index],
    stack[index + 1],
  ];
  if (!lower || !isDetailLabel(label) || isDetailLabel(lower)) {
    return false;
  }
  return (
    !upper ||
    label.top - upper.bottom > lower.top - label.bottom + MAX_OFFSET_POINTS ||
    /\d\d/.test(lower.text) ||
    hasLegalSuffix(lower.text)
  );
}
