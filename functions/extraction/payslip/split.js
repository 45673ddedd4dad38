import { groupBy } from '../../domain/collections.js';
import { listLabelledDates } from './details/date-candidates.js';
import { buildDateFields } from './details/dates.js';
import { hasPay, isComplete, readSheets } from './sheets.js';

const PAGE_MARKER = /\bpage:? ?(\d+)/i;
// Bounds the arithmetic search when a long document of another kind is uploaded as a payslip.
const MAX_SHEET_COUNT = 8;

/**
 * Groups the pages of a file into payslips. Every page is tested for the start of another payslip.
 * @returns {{ sheets: Sheet[], firstPage: number, lastPage: number, isTruncated: boolean }[]}
 *   `isTruncated` is true when a page with amounts is left out of `sheets`.
 */
export function splitPayslips(pages) {
  const payslips = [];
  for (const sheet of pages.flatMap(readSheets)) {
    const { pageNumber } = sheet.page;
    if (payslips.length === 0 || startsPayslip(sheet, payslips.at(-1).sheets)) {
      payslips.push({ sheets: [], firstPage: pageNumber, isTruncated: false });
    }
    const payslip = payslips.at(-1);
    payslip.lastPage = pageNumber;
    if (payslip.sheets.length < MAX_SHEET_COUNT) {
      payslip.sheets.push(sheet);
    } else {
      payslip.isTruncated ||= sheet.items.some(item => item.role);
    }
  }
  return payslips;
}

/** Reports whether `sheets` repeat net pay and a date label with another date, as two pays do. */
export function hasSeveralPays(sheets) {
  const pairs = sheets.flatMap(sheet => sheet.pairs);
  const nets = sheets
    .flatMap(sheet => sheet.items)
    .filter(item => item.role === 'net' && item.amount);
  const dates = ['payDate', 'periodEnd', 'period'].flatMap(key =>
    listLabelledDates(pairs, key),
  );
  return (
    groupBy(nets, item => item.label).some(group => group.length > 1) &&
    groupBy(dates, ({ label }) => label.text).some(group =>
      group.some(({ date }) => date !== group[0].date),
    )
  );
}

function startsPayslip(sheet, current) {
  if (current.length === MAX_SHEET_COUNT && isComplete([sheet])) {
    return true;
  }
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
