import { listUnique, sortBy } from '../../domain/collections.js';
import { splitRowItems } from '../forms/row-amounts.js';
import { findHeadingYear } from '../forms/value-columns.js';
import { buildLayoutPages } from '../layout/index.js';
import { findAbns, scoreBusinessName } from '../text/index.js';
import { INCOME_STATEMENT_LABELS } from './vocabulary.js';

const MIN_EMPLOYER_NAME_SCORE = 0.7;
// Each returns what a text says of its column: an ABN, a year or an employer's name.
const IDENTITY_READERS = [
  text => findAbns(text)[0]?.abn,
  findHeadingYear,
  text => isEmployerName(text) && text,
];

/**
 * Splits a page that prints employers or years side by side into one page for
 * each, the latest year first. Every copy keeps the labels, and has its
 * column's `yearMention`, if any. Any other page is returned as it is.
 */
export function splitEmployerColumns(page) {
  const grossCount = Math.max(0, ...page.rows.map(countGrossAmounts));
  const headings = grossCount > 1 ? findHeadings(page, grossCount) : null;
  if (!headings) {
    return page;
  }
  return sortBy(headings, ({ text }) => -findHeadingYear(text)).map(heading =>
    buildColumnPage(page, heading, headings),
  );
}

// The rows above a heading of years are about every year.
function buildColumnPage(page, heading, headings) {
  const year = findHeadingYear(heading.text);
  const words = page.rows
    .flatMap(row =>
      year && row.index < heading.rowIndex
        ? row.cells
        : selectCells(row, headings.indexOf(heading), headings),
    )
    .flatMap(cell => cell.words);
  const [columnPage] = buildLayoutPages([{ ...page, words }]);
  return { ...columnPage, yearMention: year && { year, span: heading } };
}

// Returns the cells of the first row that gives each column a different identity.
function findHeadings(page, grossCount) {
  return IDENTITY_READERS.flatMap(readIdentity =>
    page.rows
      .map(row => row.cells.filter(({ text }) => readIdentity(text)))
      .filter(
        cells =>
          listUnique(cells.map(({ text }) => readIdentity(text))).length ===
          cells.length,
      ),
  ).find(cells => cells.length > 1 && cells.length <= grossCount);
}

function countGrossAmounts(row) {
  const key = INCOME_STATEMENT_LABELS.matchStart(row.text)?.key;
  const items = splitRowItems(row);
  return key === 'gross' || key === 'totalGross'
    ? items
        .filter(item => item.labelSpan?.text === items[0].labelSpan?.text)
        .flatMap(item => item.amounts).length
    : 0;
}

// Of a row's values, each column has the first under its heading. A later one is a total of all.
function selectCells(row, columnIndex, headings) {
  const findColumnIndex = cell =>
    headings.findLastIndex(({ left }) => left < cell.right);
  const values = row.cells.filter(
    cell => isValue(cell) && findColumnIndex(cell) !== -1,
  );
  const isShared =
    listUnique(values.map(findColumnIndex)).length === 1 &&
    splitRowItems(row).every(item => item.amounts.length === 0);
  const ownValue = values.find(cell => findColumnIndex(cell) === columnIndex);
  // Panels repeat each label.
  const isOwnLabel = cell => {
    const copies = row.cells.filter(({ text }) => text === cell.text);
    return copies.length !== headings.length || copies[columnIndex] === cell;
  };
  return row.cells.filter(cell =>
    values.includes(cell) ? isShared || cell === ownValue : isOwnLabel(cell),
  );
}

function isEmployerName(text) {
  return scoreBusinessName(text) >= MIN_EMPLOYER_NAME_SCORE;
}

function isValue({ text }) {
  return /\d/.test(text) || isEmployerName(text);
}
