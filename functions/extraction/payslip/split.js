import { buildLayoutPages, indexFields } from '../layout/index.js';
import { buildDateFields } from './dates.js';
import { readDetailPairs } from './details.js';
import { readItems } from './items.js';

const LATER_PAGE_MARKER = /\bpage:? ?(?:[2-9]|\d\d)\b/i;
const MIN_PAYSLIP_ROW_COUNT = 6;

/**
 * A page, or the part of one that holds a payslip, with what was read from it.
 * @typedef {{ page: object, items: Item[], pairs: object[] }} Sheet
 */

/** Groups the pages of a file into payslips, each a list of Sheets. */
export function splitPayslips(pages) {
  const payslips = [];
  for (const sheet of pages.flatMap(readSheets)) {
    const current = payslips.at(-1);
    if (current && !startsPayslip(sheet, current)) {
      current.push(sheet);
    } else {
      payslips.push([sheet]);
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
    return (
      hasRole([sheet], 'earning', 'gross', 'net') &&
      hasRole(current, 'earning', 'gross', 'net')
    );
  }
  // The same period again is an off-cycle pay or a duplicate, unless the page says that it continues.
  const isContinuation =
    changedNames.length === 0 &&
    getNetCents([sheet]) === getNetCents(current) &&
    sheet.page.rows.some(row => LATER_PAGE_MARKER.test(row.text));
  const isFirstPage = sheet.page.rows.some(row =>
    /\bpage:? ?1 ?(?:of|\/)/i.test(row.text),
  );
  return (
    isComplete(current) &&
    (isComplete([sheet]) || (isFirstPage && hasRole([sheet], 'earning'))) &&
    !isContinuation
  );
}

function readDates(sheets) {
  return indexFields(
    buildDateFields(
      sheets.map(sheet => sheet.page),
      sheets.flatMap(sheet => sheet.pairs),
    ),
  );
}

function findItem(sheets, roles) {
  return sheets
    .flatMap(sheet => sheet.items)
    .find(item => roles.includes(item.role) && item.amount);
}

function hasRole(sheets, ...roles) {
  return findItem(sheets, roles) !== undefined;
}

function getNetCents(sheets) {
  return findItem(sheets, ['net'])?.amount.cents;
}

function isComplete(sheets) {
  return hasRole(sheets, 'net') && hasRole(sheets, 'earning');
}
