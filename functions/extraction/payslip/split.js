import { buildLayoutPages } from '../layout/index.js';
import { buildDateFields } from './details/dates.js';
import { readDetailPairs } from './details/pairs.js';
import { readItems } from './items/read-items.js';

const PAGE_MARKER = /\bpage:? ?(\d+)/i;
const MIN_PAYSLIP_ROW_COUNT = 6;
// Bounds the arithmetic search when a long document of another kind is uploaded as a payslip.
const MAX_READ_PAGE_COUNT = 6;

/**
 * A page, or the part of one that holds a payslip, with what was read from it.
 * @typedef {{ page: object, items: Item[], pairs: object[] }} Sheet
 */

/**
 * Groups the pages of a file into payslips.
 * @returns {{ sheets: Sheet[], firstPage: number, lastPage: number }[]}
 */
export function splitPayslips(pages) {
  const payslips = [];
  for (const sheet of pages.flatMap(readSheets)) {
    const current = payslips.at(-1);
    const { pageNumber } = sheet.page;
    if (current && !startsPayslip(sheet, current.sheets)) {
      current.sheets = [...current.sheets, sheet].slice(0, MAX_READ_PAGE_COUNT);
      current.lastPage = pageNumber;
    } else {
      payslips.push({
        sheets: [sheet],
        firstPage: pageNumber,
        lastPage: pageNumber,
      });
    }
  }
  return payslips;
}

function readSheet(page) {
  return { page, items: readItems(page), pairs: readDetailPairs(page) };
}

// Short payslips are printed two or three to a page, each starting with the same heading.
function readSheets(page) {
  const getWording = row => row.text.replace(/[^a-z]/gi, '').toLowerCase();
  for (const heading of page.rows.slice(0, 2)) {
    const starts = page.rows
      .filter(row => getWording(row) === getWording(heading))
      .map(row => row.index);
    const parts = starts.map((start, index) =>
      page.rows.slice(index === 0 ? 0 : start, starts[index + 1]),
    );
    if (
      parts.length > 1 &&
      parts.every(rows => rows.length >= MIN_PAYSLIP_ROW_COUNT)
    ) {
      const partPages = parts.map(rows => ({
        ...page,
        words: rows.flatMap(row => row.words),
      }));
      const sheets = buildLayoutPages(partPages).map(readSheet);
      if (sheets.every(sheet => isComplete([sheet]))) {
        return sheets;
      }
    }
  }
  return [readSheet(page)];
}

function startsPayslip(sheet, current) {
  const currentDates = readDates(current);
  const dates = readDates([sheet]);
  const sharedNames = ['periodEnd', 'payDate'].filter(
    name => dates[name] && currentDates[name],
  );
  const changedNames = sharedNames.filter(
    name => dates[name].valueText !== currentDates[name].valueText,
  );
  if (changedNames.length > 0 && changedNames.length === sharedNames.length) {
    return hasPay([sheet]) && hasPay(current);
  }
  // The same period again is an off-cycle pay or a duplicate, unless the page says that it continues.
  const pageNumber = Number(
    sheet.page.rows.map(row => PAGE_MARKER.exec(row.text)?.[1]).find(Boolean),
  );
  if (pageNumber === 1 && sharedNames.length > 0) {
    return hasPay([sheet]) && hasPay(current);
  }
  const isContinuation =
    changedNames.length === 0 &&
    pageNumber > 1 &&
    getNetText([sheet]) === getNetText(current);
  return isComplete(current) && isComplete([sheet]) && !isContinuation;
}

function getNetText(sheets) {
  return sheets.flatMap(sheet => sheet.items).find(item => item.role === 'net')
    ?.figures[0].text;
}

function readDates(sheets) {
  return buildDateFields(
    sheets.map(sheet => sheet.page),
    sheets.flatMap(sheet => sheet.pairs),
  );
}

function hasItem(sheets, isMatch) {
  return sheets.some(sheet => sheet.items.some(isMatch));
}

function hasPay(sheets) {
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

// A later page can repeat the totals and list leave balances, but it has no earnings of its own.
function isComplete(sheets) {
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
