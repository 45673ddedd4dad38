import { listUnique } from '../../domain/collections.js';
import { buildLayoutPages, findCellAbove } from '../layout/index.js';
import { splitRowItems } from './row-amounts.js';

const MIN_PANEL_ITEM_COUNT = 3;
const MAX_INDENT_POINTS = 12;

/**
 * Splits a form that prints two lists of amounts side by side into two pages,
 * so that each list is read in order under its own headings. Any other page is
 * returned alone.
 */
export function splitPanels(page) {
  const panel = findListPanel(page) ?? findCaptionedPanel(page);
  if (!panel) {
    return [page];
  }
  const { gutter, rows } = panel;
  return partitionPage(
    page,
    cell => cell.left > gutter && rows.includes(page.rows[cell.rowIndex]),
  );
}

// Finds a right-hand panel whose labels are beside their amounts.
function findListPanel(page) {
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
      return { gutter, rows };
    }
  }
  return null;
}

// Finds a right-hand panel in which every amount has its own caption above it.
// Text on the left of such an amount is the other panel's value, not a label.
function findCaptionedPanel(page) {
  const amounts = page.rows.flatMap(row =>
    splitRowItems(row).flatMap(item =>
      item.amounts.map(({ span }) => ({
        row,
        span,
        labelSpan: item.labelSpan,
      })),
    ),
  );
  for (const { row, span } of amounts.filter(({ labelSpan }) => labelSpan)) {
    const isAligned = other =>
      Math.abs(other?.left - span.left) < MAX_INDENT_POINTS;
    const captions = amounts
      .filter(other => isAligned(other.span))
      .map(other => findCellAbove(page, other.span));
    const isPanel =
      row.left < span.left &&
      captions.every(cell => isAligned(cell) && /\p{L}{3}/u.test(cell.text)) &&
      listUnique(captions.map(cell => cell.text)).length >=
        MIN_PANEL_ITEM_COUNT;
    if (isPanel) {
      const gutter = span.left - MAX_INDENT_POINTS;
      return { gutter, rows: listDividedRows(page, row, gutter) };
    }
  }
  return null;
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
