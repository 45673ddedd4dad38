import { partitionPage } from '../forms/panels.js';
import { MONEY_KEYS } from './columns.js';
import { SUMMARY_LABELS } from './vocabulary.js';

const MIN_GUTTER_POINTS = 8;
const MIN_TABLE_COLUMN_COUNT = 3;
const MIN_LABEL_COUNT = 3;
const MAX_SHARED_ROW_SHARE = 0.8;

/**
 * Splits a page that prints two tables side by side, which `columns` shows by
 * starting again, into the left one and the right. Returns null for one table.
 */
export function splitSideBySideTables(page, columns) {
  const half = columns.length / 2;
  const isRepeated =
    half >= MIN_TABLE_COLUMN_COUNT &&
    columns[0].key === 'date' &&
    columns[half]?.key === 'date' &&
    columns.slice(0, half).some(({ key }) => MONEY_KEYS.includes(key));
  if (!isRepeated) {
    return null;
  }
  const { left, top } = columns[half];
  const isOnRight = cell => cell.left > left - MIN_GUTTER_POINTS;
  // One cell over the right table is its title; several belong to the page's summary.
  const rowAbove = page.rows.findLast(row => row.bottom < top);
  const hasTitle = rowAbove?.cells.filter(isOnRight).length === 1;
  const tableTop = hasTitle ? rowAbove.top : top;
  return partitionPage(page, cell => isOnRight(cell) && cell.bottom > tableTop);
}

/**
 * Separates a panel that stands beside the transaction table, whose lines
 * would otherwise join the table's rows.
 * @returns {{ tablePage, sidebarPage }|null} Null when `page` has no such panel.
 */
export function splitSidebar(page, rowParts, columns) {
  const headings = columns.filter(column => column.key);
  const labels = rowParts
    .flatMap(parts => parts.texts)
    .filter(span => span.top > headings[0].top && /\p{L}{4}/u.test(span.text));
  const isLeftOfTable = span =>
    span.right < headings[0].left - MIN_GUTTER_POINTS;
  // Figures can reach past their heading, so the panel's own text marks its edge.
  const rightLabels = labels.filter(
    span => span.left > headings.at(-1).right + MIN_GUTTER_POINTS,
  );
  const rightEdge = Math.min(...rightLabels.map(span => span.left));
  const isRightOfTable = span => span.left > rightEdge - MIN_GUTTER_POINTS;
  const isInSidebar = [isLeftOfTable, isRightOfTable].find(
    isOutside =>
      labels.filter(isOutside).length >= MIN_LABEL_COUNT &&
      !isTableColumn(rowParts, isOutside),
  );
  if (!isInSidebar) {
    return null;
  }
  const [tablePage, sidebarPage] = partitionPage(page, isInSidebar);
  return { tablePage, sidebarPage };
}

/**
 * Separates a summary that stands left of a table with no known header, whose
 * left edge is where most of its rows start.
 * @returns {{ tablePage, sidebarPage }|null}
 */
export function splitSummarySidebar(page, rowParts) {
  const getMedianLeft = isSelected => {
    const lefts = rowParts
      .filter(isSelected)
      .map(({ row }) => row.left)
      .sort((first, second) => first - second);
    return lefts[Math.floor(lefts.length / 2)];
  };
  const tableLeft = Math.min(
    getMedianLeft(({ dates }) => dates.length > 0),
    getMedianLeft(({ figures }) => figures.length > 0),
  );
  const isInSidebar = cell => cell.right < tableLeft - MIN_GUTTER_POINTS;
  const hasSummary = page.rows.some(
    ({ cells }) =>
      isInSidebar(cells[0]) && SUMMARY_LABELS.matchWhole(cells[0].text),
  );
  if (!hasSummary) {
    return null;
  }
  const [tablePage, sidebarPage] = partitionPage(page, isInSidebar);
  return { tablePage, sidebarPage };
}

// A column under an unknown heading has a cell in nearly every transaction's row, and few others.
function isTableColumn(rowParts, isOutside) {
  const hasOutsideCell = ({ row }) => row.cells.some(isOutside);
  const figureRows = rowParts.filter(({ figures }) =>
    figures.some(figure => !figure.isPlain && !isOutside(figure.span)),
  );
  const sharedCount = figureRows.filter(hasOutsideCell).length;
  return (
    sharedCount > MAX_SHARED_ROW_SHARE * figureRows.length &&
    sharedCount * 2 > rowParts.filter(hasOutsideCell).length
  );
}
