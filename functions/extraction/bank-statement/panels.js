import { partitionPage } from '../forms/panels.js';
import { getHeight } from '../layout/index.js';
import { MONEY_KEYS } from './columns.js';

const MIN_GUTTER_POINTS = 8;
const MIN_TABLE_COLUMN_COUNT = 3;
const MAX_TITLE_DISTANCE_LINES = 3;
const MIN_LABEL_COUNT = 3;
const MAX_SHARED_ROW_SHARE = 0.8;

/**
 * Splits a page that prints two tables side by side, which `columns` shows by
 * starting again, into the left one and the right. Returns null for one table.
 */
export function splitTwinTables(page, columns) {
  const half = columns.length / 2;
  const isRepeated =
    half >= MIN_TABLE_COLUMN_COUNT &&
    columns[0].key === 'date' &&
    columns[half]?.key === 'date' &&
    MONEY_KEYS.includes(columns[half - 1].key);
  if (!isRepeated) {
    return null;
  }
  const { left, top } = columns[half];
  const titleTop = top - MAX_TITLE_DISTANCE_LINES * getHeight(columns[half]);
  return partitionPage(
    page,
    cell => cell.left > left - MIN_GUTTER_POINTS && cell.top > titleTop,
  );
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
