import { listUnique } from '../../domain/collections.js';
import { findFinancialYears } from '../text/index.js';

const GROUPED_AMOUNT = /\d,\d{3}/;

/** Returns the year that starts a `row` of amounts, or null. */
export function findRowYear({ cells: [first, ...others] }) {
  if (
    !/^(?:FY|\d)/.test(first.text) ||
    !others.some(({ text }) => GROUPED_AMOUNT.test(text))
  ) {
    return null;
  }
  return /^20\d\d$/.test(first.text)
    ? Number(first.text)
    : (findFinancialYears(first.text).at(-1)?.year ?? null);
}

/** Reports whether `rows` start with consecutive years, and so not with account codes such as 2010 and 2020. */
export function hasRowPerYear(rows) {
  const years = listRowYears(rows);
  return (
    years.length > 1 &&
    Math.max(...years) - Math.min(...years) === years.length - 1
  );
}

/** Lists the rows of `pages`, without the earlier years of a table that has one row for each year. */
export function listLatestRows(pages) {
  const rows = pages.flatMap(page => page.rows);
  if (!hasRowPerYear(rows)) {
    return rows;
  }
  const latestYear = Math.max(...listRowYears(rows));
  return rows.filter(row => (findRowYear(row) ?? latestYear) === latestYear);
}

function listRowYears(rows) {
  return listUnique(rows.map(findRowYear).filter(Boolean));
}
