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
    if (headers.has(parts)) {
      columns = headers
        .get(parts)
        .filter(({ key }) => BOUNDARY_KEYS.includes(key));
      return parts;
    }
    const { row, texts } = parts;
    if (!texts.some(text => columns.some(column => isUnder(column, text)))) {
      return parts;
    }
    const cells = row.cells.flatMap(cell => splitCell(cell, columns));
    return cells.length === row.cells.length
      ? parts
      : { ...splitRowParts({ cells }), row };
  });
}

function isUnder(column, span) {
  return getHorizontalOverlap(column, span) > 0;
}

function splitCell(cell, columns) {
  for (let index = 1; index < cell.words.length; index++) {
    const head = createSpan(cell.words.slice(0, index), cell);
    const tail = createSpan(cell.words.slice(index), cell);
    const isBoundary = column =>
      column.key === 'date'
        ? startsDate(head, tail, column)
        : endsAmount(head, tail, column);
    if (columns.some(isBoundary)) {
      return [head, ...splitCell(tail, columns)];
    }
  }
  return [cell];
}

function endsAmount(head, tail, column) {
  return (
    isUnder(column, head.words.at(-1)) &&
    tail.left > column.right &&
    AMOUNT_END.test(head.text) &&
    !SIGN_MARKER.test(tail.words[0].text)
  );
}

function startsDate(head, tail, column) {
  const tailOffset = head.text.length + 1;
  return (
    isUnder(column, tail.words[0]) &&
    !WEEKDAY.test(head.text) &&
    findDates(`${head.text} ${tail.text}`).some(
      ({ start }) => start === tailOffset,
    )
  );
}
