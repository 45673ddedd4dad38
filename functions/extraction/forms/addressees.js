import { findCellAbove, getLineGap } from '../layout/index.js';
import { isAddressLine } from '../text/index.js';

const MAX_NAME_LINE_COUNT = 3;
const MAX_LINE_GAP_LINES = 1.5;
const MAX_EDGE_OFFSET_POINTS = 8;
const PREMISES_LINE =
  /^(?:(?:unit|level|suite|shop|lot|apt|flat) ?)?\d|^c\/[o-]/i;

function findLineAbove(page, cell) {
  const above = findCellAbove(page, cell);
  const isInBlock =
    above &&
    getLineGap(above, cell) <= MAX_LINE_GAP_LINES &&
    Math.min(
      Math.abs(above.left - cell.left),
      Math.abs(above.right - cell.right),
    ) <= MAX_EDGE_OFFSET_POINTS;
  return isInBlock ? above : null;
}

function isPartOfAddress({ text }) {
  return isAddressLine(text) || PREMISES_LINE.test(text);
}

/**
 * Finds the postal address blocks of `page` and returns, for each, the lines
 * directly above the address that `isName` accepts, from the top down.
 * @returns {Span[][]}
 */
export function findAddressees(page, isName) {
  const blocks = new Map();
  const cells = page.rows.flatMap(row => row.cells);
  for (const cell of cells.filter(({ text }) => isAddressLine(text))) {
    let line = cell;
    while (line && isPartOfAddress(line)) {
      line = findLineAbove(page, line);
    }
    const lines = [];
    while (line && isName(line.text) && lines.length < MAX_NAME_LINE_COUNT) {
      lines.unshift(line);
      line = findLineAbove(page, line);
    }
    if (lines.length > 0) {
      blocks.set(lines[0], lines);
    }
  }
  return [...blocks.values()];
}
