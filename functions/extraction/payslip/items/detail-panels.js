import { filterCells, getAlignmentError } from '../../layout/index.js';
import { hasAmount } from '../amounts.js';
import { classifyLabel } from '../labels.js';
import { DETAIL_LABELS, SETTING_LABELS } from '../vocabulary/detail-labels.js';

const MAX_OFFSET_POINTS = 2.5;
const MAX_PANEL_DISTANCE_ROWS = 4;
const MIN_PANEL_PAIR_COUNT = 2;
const INLINE_PAIR = /^([^:]+): ?\S/;

/**
 * Removes from `page` the details that stand to the left of an amount's label and would join it, as
 * "Period start | 02/11/2026" does in "Period start | 02/11/2026 | Net pay | $2,725.00".
 */
export function removeLeadingDetails(page) {
  const pairs = page.rows.flatMap(listPossiblePairs);
  const knownPairs = pairs.filter(isKnownDetail);
  const detailCells = new Set(
    pairs
      .filter(precedesLabelledAmount)
      .filter(pair => knownPairs.includes(pair) || isInPanel(pair, knownPairs))
      .flatMap(pair => pair.cells),
  );
  return detailCells.size > 0
    ? filterCells(page, cell => !detailCells.has(cell))
    : page;
}

// A pair is the one cell "Label: value", or any two adjacent cells. It has no amount.
function listPossiblePairs(row) {
  return row.cells.flatMap((cell, index) => {
    const inlineLabel = INLINE_PAIR.exec(cell.text)?.[1];
    const endIndex = index + (inlineLabel ? 1 : 2);
    const cells = row.cells.slice(index, endIndex);
    return endIndex > row.cells.length || cells.some(hasAmount)
      ? []
      : {
          label: inlineLabel ?? cell.text,
          cells,
          laterCells: row.cells.slice(endIndex),
        };
  });
}

function isKnownDetail({ label, cells }) {
  const key = (
    DETAIL_LABELS.matchWhole(label) ?? SETTING_LABELS.matchWhole(label)
  )?.key;
  // "Employee | Salary sacrifice" says who pays a contribution.
  const isContribution =
    ['employer', 'employee'].includes(key) &&
    ['super', 'deduction'].includes(classifyLabel(cells.at(-1).text).role);
  return key !== undefined && !isContribution;
}

function precedesLabelledAmount({ laterCells }) {
  return laterCells.some(hasAmount) && /[a-z]{2}/i.test(laterCells[0].text);
}

// A pair with an unknown label is a detail when it lines up with known pairs near it.
function isInPanel({ cells }, knownPairs) {
  const isAligned = other =>
    other.cells.length === cells.length &&
    Math.abs(other.cells[0].rowIndex - cells[0].rowIndex) <=
      MAX_PANEL_DISTANCE_ROWS &&
    cells.every(
      (cell, index) =>
        getAlignmentError(cell, other.cells[index]) <= MAX_OFFSET_POINTS,
    );
  return knownPairs.filter(isAligned).length >= MIN_PANEL_PAIR_COUNT;
}
