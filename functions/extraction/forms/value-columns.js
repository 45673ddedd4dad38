import { sortBy, sumBy } from '../../domain/collections.js';
import { findColumn, getHorizontalOverlap } from '../layout/index.js';
import {
  compilePhrases,
  findDates,
  findFinancialYears,
} from '../text/index.js';

const MAX_HEADING_WORD_COUNT = 7;
const NOTE_NUMBER = /^\d\d?$/;
const BARE_YEAR = /^(?:[a-z]+ )?(20\d\d)(?: ?\(?\$\)?| [a-z]+)?$/i;

const AMOUNT = /\d,\d{3}|\d\.\d\d(?![.\d])|\$ ?\d|^(?!20\d\d$)\d+$/;

const COLUMN_HEADINGS = compilePhrases({
  current: `this year, current year, current, amended, year to date, ytd, total,
    totals, full year, year total, annual total, annual`,
  value: `amount, income, gross, gross income, gross payment, gross payments,
    actual, actuals, selected period, non primary production, taxpayer, you,
    this period, this pay`,
  ignored: `last year, prior year, previous year, prior, previous, original,
    comparative, budget, variance, change, difference, movement, note, notes,
    tax withheld, total tax withheld, withheld, tax, payg withheld, month, this month,
    current month, this quarter, primary production, of sales, of income,
    last year to date, ytd last year, prior ytd, spouse, your spouse`,
});

/** Words that decide a heading whatever else it says. */
const HEADING_WORDS = compilePhrases({
  value: 'gross, earnings, earned',
  ignored: 'withheld, withholding, payg, paygw, budget, variance',
});

/** Returns the year that the column heading `text` names, or null. */
export function findHeadingYear(text) {
  const year =
    findFinancialYears(text).at(-1)?.year ??
    findDates(text).at(-1)?.year ??
    Number(BARE_YEAR.exec(text)?.[1]);
  return year || null;
}

function readHeading(cell) {
  return cell.words.length > MAX_HEADING_WORD_COUNT
    ? { ...cell, key: null, year: null }
    : {
        ...cell,
        key: findHeadingKey(cell.text),
        year: findHeadingYear(cell.text),
      };
}

function findHeadingKey(text) {
  if (text.includes('%')) {
    return 'ignored';
  }
  const match =
    COLUMN_HEADINGS.matchWhole(text.replace(/\d|AUD|FY/g, '')) ??
    HEADING_WORDS.matchWithin(text);
  return match?.key ?? null;
}

/**
 * Reads `row` as the headings of amount columns, or returns null. Each heading
 * has a `key`: 'current' (this year or the total), 'value', 'ignored' (a
 * comparison, a note, tax withheld) or null. Of several years, the latest is current.
 */
export function readValueColumns(row) {
  if (row.cells.length < 2 || row.cells.some(({ text }) => AMOUNT.test(text))) {
    return null;
  }
  const headings = row.cells.map(readHeading);
  const years = headings.map(({ year }) => year).filter(Boolean);
  const latestYear = Math.max(...years);
  const isComparison = years.some(year => year < latestYear);
  const columns = headings.map(heading => {
    if (!isComparison || !heading.year || heading.key === 'ignored') {
      return heading;
    }
    const key = heading.year === latestYear ? 'current' : 'ignored';
    return { ...heading, key };
  });
  const knownColumns = columns.filter(({ key, year }) => key || year);
  return knownColumns.length >= 2 ? columns : null;
}

/** Gives each "Actual" in `columns` the key of the heading in the row above, such as "Year to date". */
export function applyGroupHeadings(columns, upperColumns) {
  if (upperColumns[0]?.rowIndex !== columns[0].rowIndex - 1) {
    return columns;
  }
  return columns.map(column => {
    const [group] = sortBy(
      upperColumns,
      upper => -getHorizontalOverlap(upper, column),
    );
    return column.key === 'value' && group.key
      ? { ...column, key: group.key }
      : column;
  });
}

/**
 * Returns the one of a row's `amounts` that is this year's value, or null. It
 * has `isGuessed` when neither a heading nor a sum tells it from the others.
 */
export function selectAmount(amounts, columns) {
  const getColumn = amount => findColumn(columns, amount.span);
  const listAmounts = key =>
    amounts.filter(amount => getColumn(amount)?.key === key);
  // Two columns of one year, such as its halves, are told apart no better than two of one heading.
  const getMeaning = amount =>
    findHeadingKey(getColumn(amount).text)
      ? getColumn(amount).text
      : getColumn(amount).year;
  const headed = listAmounts('current').at(-1) ?? listAmounts('value')[0];
  if (!headed) {
    return selectUnheaded(
      amounts.filter(amount => getColumn(amount)?.key !== 'ignored'),
    );
  }
  const isTotal = sumBy(amounts, ({ cents }) => cents) === 2 * headed.cents;
  const isGuessed =
    !isTotal &&
    listAmounts(getColumn(headed).key).some(
      other =>
        other.cents !== headed.cents &&
        getMeaning(other) === getMeaning(headed),
    );
  return { ...headed, isGuessed };
}

// The last amount is the total when the others add up to it. Otherwise reports put this year first.
function selectUnheaded(amounts) {
  const last = amounts.at(-1) ?? null;
  const others = amounts
    .slice(0, -1)
    .filter(({ span }) => !NOTE_NUMBER.test(span.text));
  const isTotal =
    others.length === 0 || sumBy(others, ({ cents }) => cents) === last.cents;
  return isTotal ? last : { ...others[0], isGuessed: true };
}
