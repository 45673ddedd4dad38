import { groupBy, listUnique } from '../../domain/collections.js';
import {
  findColumn,
  getAlignmentError,
  getHorizontalOverlap,
  getLineGap,
  joinSpans,
} from '../layout/index.js';
import { findRowYear } from './year-rows.js';

const MAX_WRAP_GAP_LINES = 0.6;
const MAX_ALIGNMENT_ERROR_POINTS = 3;

/**
 * In a table with one row for each employer or business, the headings are the
 * labels. Splits each such row of `items` into one item for each amount.
 * @param {(text: string) => string|undefined} findKey Returns the key of a heading.
 */
export function splitTableRows(items, findKey) {
  const countKeys = cells =>
    listUnique(
      cells
        .map(cell => findKey(cell.text))
        .filter(key => key && key !== 'unrelated'),
    ).length;
  let headings = [];
  const rowGroups = groupBy(items, item => item.row);
  return rowGroups
    .flatMap((rowItems, rowIndex) => {
      const [{ row }] = rowItems;
      const amounts = rowItems.flatMap(item => item.amounts);
      if (amounts.length === 0) {
        const cells = joinWrappedHeadings(rowGroups[rowIndex - 1], row);
        const [nextItem] = rowGroups[rowIndex + 1] ?? [];
        if (
          nextItem?.isTile ||
          countKeys(cells) >= getMinKeyCount(nextItem?.row)
        ) {
          headings = cells;
        }
        return rowItems;
      }
      const columns = amounts.map(({ span }) => findColumn(headings, span));
      const hasOwnLabels =
        rowItems.length > 1 &&
        rowItems.every(
          item => item.amounts.length === 1 && item.label && !item.isTile,
        );
      if (
        hasOwnLabels ||
        countKeys(columns.filter(Boolean)) < getMinKeyCount(row)
      ) {
        headings = [];
        return rowItems;
      }
      return amounts.map((amount, index) => ({
        ...rowItems[0],
        label: columns[index] ? buildLabel(row, columns[index]) : '',
        captions: [],
        amount,
        amounts: [amount],
      }));
    })
    .map((item, index) => ({ ...item, index }));
}

// A row that starts with its year is plainly part of a table.
function getMinKeyCount(row) {
  return row && findRowYear(row) ? 1 : 2;
}

// Returns the headings that `row` forms, with the row of `upperItems` when they wrap from it.
function joinWrappedHeadings(upperItems, row) {
  const upperRow = upperItems?.[0].row;
  const isWrapped =
    upperItems?.every(item => item.amounts.length === 0) &&
    upperRow.index === row.index - 1 &&
    getLineGap(upperRow, row) < MAX_WRAP_GAP_LINES;
  const areStacked = (upper, lower) =>
    getAlignmentError(upper, lower) <= MAX_ALIGNMENT_ERROR_POINTS;
  const upperCells = isWrapped ? upperRow.cells : [];
  const singleLineCells = upperCells.filter(
    upper => !row.cells.some(cell => getHorizontalOverlap(upper, cell) > 0),
  );
  return [
    ...singleLineCells,
    ...row.cells.map(cell =>
      joinSpans([...upperCells.filter(upper => areStacked(upper, cell)), cell]),
    ),
  ];
}

function buildLabel(row, heading) {
  const needsPrefix =
    /^(?:\S+ )?total|^(?:full year|year to date|ytd)\b|^\P{L}+$/iu.test(
      row.text,
    ) && !/^total/i.test(heading.text);
  return needsPrefix ? `Total ${heading.text}` : heading.text;
}
