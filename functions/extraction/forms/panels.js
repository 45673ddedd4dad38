import { buildLayoutPages } from '../layout/index.js';
import { splitRowItems } from './row-amounts.js';

const MIN_PANEL_ITEM_COUNT = 3;
const MAX_INDENT_POINTS = 12;

/**
 * Splits a form that prints two lists of amounts side by side into two pages,
 * so that each list is read in order under its own headings. Any other page is
 * returned alone.
 */
export function splitPanels(page) {
  const items = page.rows.flatMap(row =>
    splitRowItems(row)
      .filter(
        ({ labelSpan, amounts }) => labelSpan?.left < amounts[0]?.span.left,
      )
      .map(({ labelSpan, amounts }) => ({
        row,
        left: labelSpan.left,
        right: amounts.at(-1).span.right,
      })),
  );
  for (const { row, left } of items) {
    const gutter = left - MAX_INDENT_POINTS;
    const rows = listDividedRows(page, row, gutter);
    const dividedItems = items.filter(item => rows.includes(item.row));
    const itemCounts = [
      item => item.right < left,
      item => item.left > gutter,
    ].map(isInPanel => dividedItems.filter(isInPanel).length);
    if (Math.min(...itemCounts) >= MIN_PANEL_ITEM_COUNT) {
      return partitionPage(
        page,
        cell => cell.left > gutter && rows.includes(page.rows[cell.rowIndex]),
      );
    }
  }
  return [page];
}

// Returns the run of rows around `row` in which no cell crosses `gutter`.
function listDividedRows({ rows }, row, gutter) {
  const isCrossed = ({ cells }) =>
    cells.some(
      cell => cell.left < gutter && cell.right > gutter + MAX_INDENT_POINTS,
    );
  const startIndex =
    rows.findLastIndex(other => other.index <= row.index && isCrossed(other)) +
    1;
  const endRow = rows.find(
    other => other.index >= row.index && isCrossed(other),
  );
  return rows.slice(startIndex, endRow?.index);
}

/** Returns two pages: the cells that `isInSecond` rejects, and those that it accepts. */
export function partitionPage(page, isInSecond) {
  const cells = page.rows.flatMap(row => row.cells);
  return buildLayoutPages(
    [false, true].map(isSecond => ({
      ...page,
      words: cells
        .filter(cell => isInSecond(cell) === isSecond)
        .flatMap(cell => cell.words),
    })),
  );
}
