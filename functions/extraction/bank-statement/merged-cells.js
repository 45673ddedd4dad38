import { createSpan, getHorizontalOverlap } from '../layout/index.js';
import { findDates } from '../text/index.js';
import { MONEY_KEYS } from './columns.js';
import { splitRowParts } from './row-parts.js';

const BOUNDARY_KEYS = ['date', ...MONEY_KEYS];
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)\S*$/i;
const AMOUNT_END = /\d\.\d\d[-)]?(?: ?(?:CR|DR|OD))?$/i;
const SIGN_MARKER = /^(?:CR|DR|OD|AUD|[-+CD])$/i;

/**
 * Narrow gutters can join two columns in one cell. Reads such rows again, with
 * the cell split after an amount under its heading or before a date under its own.
 * @param {Map<object, object[]>} headers The result of `findTableHeaders`.
 */
export function splitMergedCells(rowParts, headers) {
  let columns = [];
  return rowParts.map(parts => {
    columns = headers.get(parts) ?? columns;
    const { row } = parts;
    const isDateOrFigure = cell =>
      [...parts.dates, ...parts.figures].some(({ span }) => span === cell);
    const cells = row.cells.flatMap(cell =>
      isDateOrFigure(cell) ? cell : splitCell(cell, columns),
    );
    return cells.length === row.cells.length || headers.has(parts)
      ? parts
      : { ...splitRowParts({ cells }), row };
  });
}

function splitCell(cell, columns) {
  const spanned = columns.filter(
    column =>
      BOUNDARY_KEYS.includes(column.key) &&
      getHorizontalOverlap(column, cell) > 0,
  );
  if (spanned.length === 0) {
    return [cell];
  }
  for (let index = 1; index < cell.words.length; index++) {
    const head = createSpan(cell.words.slice(0, index), cell);
    const tail = createSpan(cell.words.slice(index), cell);
    if (
      spanned.some(
        column =>
          endsAmount(head, tail, column) || startsDate(head, tail, column),
      )
    ) {
      return [head, ...splitCell(tail, spanned)];
    }
  }
  return [cell];
}

function endsAmount(head, tail, column) {
  return (
    MONEY_KEYS.includes(column.key) &&
    getHorizontalOverlap(column, head.words.at(-1)) > 0 &&
    tail.left > column.right &&
    AMOUNT_END.test(head.text) &&
    !SIGN_MARKER.test(tail.words[0].text)
  );
}

function startsDate(head, tail, column) {
  const isUnderHeading =
    column.key === 'date' && getHorizontalOverlap(column, tail.words[0]) > 0;
  return (
    isUnderHeading &&
    findDates(`${head.text} ${tail.text}`).some(
      ({ start }) => start === head.text.length + 1,
    ) &&
    !WEEKDAY.test(head.text)
  );
}
