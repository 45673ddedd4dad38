// A pay item is an earnings line followed across payslips by its label, such as "Sunday penalty".
import { groupBy, sumBy } from '../collections.js';
import { getFinancialYear } from '../dates.js';
import { getLines } from '../documents/index.js';
import { listWords } from '../names.js';
import { formatCount, formatList } from '../text.js';
import { getEarningLines, getPaidOn } from './payslip.js';

const MAX_NAMED_ITEM_COUNT = 5;

function getItemKey(line) {
  return listWords(line.label).join('');
}

function hasItem(lines, line) {
  return lines.some(other => getItemKey(other) === getItemKey(line));
}

/** A renamed or misread label would otherwise add the same year to date twice. */
function isPossibleContinuation(laterLine, line) {
  return (
    laterLine.category === line.category &&
    laterLine.ytdCents - laterLine.amountCents >= line.ytdCents
  );
}

/** The latest line of each pay item on `payslips`, which are oldest first. */
function listLatestLines(payslips) {
  const latestLines = [];
  for (const payslip of [...payslips].reverse()) {
    const lines = getLines(payslip, 'earning');
    const unmatchedLines = latestLines.filter(line => !hasItem(lines, line));
    latestLines.push(
      ...lines.filter(
        line =>
          !hasItem(latestLines, line) &&
          !unmatchedLines.some(later => isPossibleContinuation(later, line)),
      ),
    );
  }
  return latestLines;
}

/**
 * The year-to-date cents of `category` in the latest period's financial year, or null
 * when an item prints none. Many payrolls print an item only in the periods that pay it.
 */
export function sumPayItemYtd(periods, category) {
  const financialYear = getFinancialYear(periods.at(-1).payDate);
  const payslips = periods
    .flatMap(period => period.payslips)
    .filter(payslip => getFinancialYear(getPaidOn(payslip)) === financialYear);
  const lines = listLatestLines(payslips).filter(
    line => line.category === category,
  );
  return lines.length > 0 && lines.every(line => line.ytdCents !== null)
    ? sumBy(lines, line => line.ytdCents)
    : null;
}

/** A calculation step that names the pay items summed into `category`, or null for a single item. */
export function describePayItems(periods, category) {
  const lines = periods
    .flatMap(period => period.payslips)
    .flatMap(payslip => getEarningLines(payslip, category))
    .filter(line => line.amountCents !== 0);
  const labels = groupBy(lines, getItemKey).map(([line]) => line.label);
  if (labels.length < 2) return null;

  const names = labels.slice(0, MAX_NAMED_ITEM_COUNT);
  if (labels.length > names.length)
    names.push(formatCount(labels.length - names.length, 'other item'));
  return `Made up of ${formatList(names)}`;
}
