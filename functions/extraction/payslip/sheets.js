import {
  buildLayoutPages,
  filterCells,
  splitPaddedCells,
} from '../layout/index.js';
import { readDetailPairs } from './details/pairs.js';
import { removeLeadingDetails } from './items/detail-panels.js';
import { readItems } from './items/read-items.js';
import { findSidebarCells } from './items/sidebar.js';

const MIN_PAYSLIP_ROW_COUNT = 6;
const MAX_HEADING_ROW_COUNT = 6;

/**
 * A page, or the part of one that holds a payslip, with what was read from it.
 * @typedef {{ page: object, items: Item[], pairs: object[] }} Sheet
 */

/** Reads a page as one Sheet, or as several when complete payslips are stacked or side by side. */
export function readSheets(page) {
  for (const wordGroups of [
    ...listHorizontalSplits(page),
    ...listVerticalSplits(page),
  ]) {
    const parts = buildLayoutPages(
      wordGroups.map(words => ({ ...page, words })),
    );
    const sheets = parts.map(readSheet);
    if (sheets.every(sheet => isComplete([sheet]))) {
      return sheets;
    }
  }
  return [readSheet(page)];
}

/** Reports whether `sheets` have a wage or a total for one pay. */
export function hasPay(sheets) {
  const isTotal = item =>
    ['gross', 'net'].includes(item.role) ||
    (item.sectionRole === 'earning' && item.isTotal);
  const isWage = item =>
    item.role === 'earning' &&
    (item.isProduct || item.block.key?.role === 'earning');
  return (
    hasItem(sheets, item => item.amount && (isTotal(item) || isWage(item))) ||
    isComplete(sheets)
  );
}

/**
 * Reports whether `sheets` have earnings, tax and net pay. A later page can repeat the totals and
 * list leave balances, but it has no earnings of its own.
 */
export function isComplete(sheets) {
  const isEarning = item =>
    item.role === 'earning' &&
    item.amount &&
    !item.isTotal &&
    !/leave|lve/i.test(item.label);
  const isOutcome = item =>
    item.role === 'net' ||
    (item.role === 'payment' && item.figures.length === 1);
  return (
    hasItem(sheets, item => item.isProduct || isEarning(item)) &&
    hasItem(sheets, isOutcome) &&
    hasItem(sheets, item => item.role === 'tax')
  );
}

function readSheet(layoutPage) {
  const page = splitPaddedCells(layoutPage);
  const sidebarCells = findSidebarCells(page);
  return {
    page,
    items: separateCells(page, sidebarCells)
      .map(removeLeadingDetails)
      .flatMap(readItems),
    pairs: readDetailPairs(page, sidebarCells),
  };
}

// Returns `page` without `cells` and a page of `cells` alone, or only `page` when there are none.
function separateCells(page, cells) {
  return cells.length > 0
    ? [
        filterCells(page, cell => !cells.includes(cell)),
        filterCells(page, cell => cells.includes(cell)),
      ]
    : [page];
}

function hasItem(sheets, isMatch) {
  return sheets.some(sheet => sheet.items.some(isMatch));
}

function hasSameWording(first, second) {
  const getWording = span => span.text.replace(/[^a-z]/gi, '').toLowerCase();
  return getWording(first) !== '' && getWording(first) === getWording(second);
}

// Stacked payslips repeat one of the page's first rows. Each split is a list of word groups.
function listHorizontalSplits({ rows }) {
  return rows
    .slice(0, MAX_HEADING_ROW_COUNT)
    .map(heading => {
      const starts = rows
        .filter(row => hasSameWording(row, heading))
        .map(row => row.index);
      return starts.map((start, index) =>
        rows.slice(index === 0 ? 0 : start, starts[index + 1]),
      );
    })
    .filter(
      parts =>
        parts.length > 1 &&
        parts.every(part => part.length >= MIN_PAYSLIP_ROW_COUNT),
    )
    .slice(0, 2)
    .map(parts => parts.map(part => part.flatMap(row => row.words)));
}

// Two payslips side by side print each heading twice in its row, one payslip's width apart.
function listVerticalSplits({ rows }) {
  const findDuplicateCell = ({ cells: [first, ...others] }) =>
    others.find(cell => hasSameWording(cell, first));
  const row = rows.slice(0, MAX_HEADING_ROW_COUNT).find(findDuplicateCell);
  if (!row) {
    return [];
  }
  const words = rows.flatMap(other => other.words);
  const boundary =
    Math.min(...rows.map(other => other.left)) +
    findDuplicateCell(row).left -
    row.left;
  const isLeft = word => (word.left + word.right) / 2 < boundary;
  return [[words.filter(isLeft), words.filter(word => !isLeft(word))]];
}
