import { listUnique } from '../../domain/collections.js';
import { splitRowItems } from '../forms/row-amounts.js';
import { buildLayoutPages } from '../layout/index.js';
import { findAbns, scoreBusinessName } from '../text/index.js';
import { INCOME_STATEMENT_LABELS } from './vocabulary.js';

const MIN_EMPLOYER_NAME_SCORE = 0.7;

/**
 * Splits a page that prints employers side by side into one page for each.
 * Every copy keeps the labels. Any other page is returned as it is.
 */
export function splitEmployerColumns(page) {
  const abnCells = page.rows
    .map(row => row.cells.filter(({ text }) => findAbns(text).length > 0))
    .find(cells => listUnique(cells.map(({ text }) => text)).length > 1);
  if (
    !abnCells ||
    !page.rows.some(row => countGrossAmounts(row) >= abnCells.length)
  ) {
    return page;
  }
  return buildLayoutPages(
    abnCells.map((_, columnIndex) => ({
      ...page,
      words: page.rows
        .flatMap(row => selectCells(row, columnIndex, abnCells))
        .flatMap(cell => cell.words),
    })),
  );
}

function countGrossAmounts(row) {
  const key = INCOME_STATEMENT_LABELS.matchStart(row.text)?.key;
  return key === 'gross' || key === 'totalGross'
    ? splitRowItems(row).flatMap(item => item.amounts).length
    : 0;
}

// Of a row's values, each employer has the first in its column. A later one is a total of all.
function selectCells(row, columnIndex, abnCells) {
  const findColumnIndex = cell =>
    abnCells.findLastIndex(({ left }) => left < cell.right);
  const values = row.cells.filter(
    cell => isValue(cell) && findColumnIndex(cell) !== -1,
  );
  const isShared =
    values.length === 1 &&
    splitRowItems(row).every(item => item.amounts.length === 0);
  const ownValue = values.find(cell => findColumnIndex(cell) === columnIndex);
  return row.cells.filter(
    cell => isShared || cell === ownValue || !values.includes(cell),
  );
}

function isValue({ text }) {
  return /\d/.test(text) || scoreBusinessName(text) >= MIN_EMPLOYER_NAME_SCORE;
}
