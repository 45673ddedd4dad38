import { listUnique, sortBy, sumBy } from '../../domain/collections.js';
import { findColumn, getHorizontalOverlap } from '../layout/index.js';
import { findDates, findFinancialYears } from '../text/index.js';
import { MONTH_SOURCE } from '../text/months.js';
import { GIVEN_NAMES } from '../text/name-words.js';
import { findHeadingKey } from './column-headings.js';

const MAX_HEADING_WORD_COUNT = 7;
const NOTE_NUMBER = /^\d\d?$/;
const BARE_YEAR = /^(?:[a-z]+ )?(20\d\d)(?: ?\(?\$\)?| [a-z]+)?$/i;
const MONTH_AND_YEAR = new RegExp(
  String.raw`(?:^|[-–] ?|to )${MONTH_SOURCE}[. '’-]+(?:20)?(\d\d)(?: \(\w+\))?$`,
  'i',
);
const PERSON_HEADING = /^(?:you|taxpayer|(?:your )?(?:spouse|partner))$/i;
const AMOUNT = /\d,\d{3}|\d\.\d\d(?![.\d])|\$ ?\d|^(?!20\d\d$)\d+$/;

/** Returns the year that the column heading `text` names, or null. */
export function findHeadingYear(text) {
  const shortYear = MONTH_AND_YEAR.exec(text)?.[1];
  const year =
    findFinancialYears(text).at(-1)?.year ??
    findDates(text).at(-1)?.year ??
    Number(shortYear ? `20${shortYear}` : BARE_YEAR.exec(text)?.[1]);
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

/**
 * Reads `row` as the headings of amount columns, each with the `key` of
 * `findHeadingKey`, or returns null. Of several years, the latest that is not a forecast is current.
 */
export function readValueColumns(row) {
  if (row.cells.length < 2 || row.cells.some(({ text }) => AMOUNT.test(text))) {
    return null;
  }
  const headings = row.cells.map(readHeading);
  const isYear = ({ key, year }) => year && key !== 'ignored';
  const latestYear = Math.max(
    ...headings.filter(isYear).map(({ year }) => year),
  );
  const isComparison = headings.some(({ year }) => year && year !== latestYear);
  const columns = headings.map(heading =>
    isComparison && isYear(heading)
      ? { ...heading, key: heading.year === latestYear ? 'current' : 'ignored' }
      : heading,
  );
  const knownColumns = columns.filter(({ key, year }) => key || year);
  return knownColumns.length >= 2 || hasColumnPerPerson(columns)
    ? columns
    : null;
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
  const isTotal = amount =>
    amounts.length > 2 &&
    sumBy(amounts, ({ cents }) => cents) === 2 * amount.cents;
  const currentAmounts = listAmounts('current');
  const headed =
    currentAmounts.findLast(isTotal) ??
    currentAmounts.at(-1) ??
    listAmounts('value')[0];
  if (
    hasColumnPerPerson(columns) &&
    amounts.length > 1 &&
    getColumn(headed ?? amounts[0])?.key !== 'value'
  ) {
    return { ...(headed ?? amounts[0]), isGuessed: true };
  }
  if (!headed) {
    return selectUnheaded(
      amounts.filter(amount => getColumn(amount)?.key !== 'ignored'),
    );
  }
  const column = getColumn(headed);
  const hasRepeatedHeading = listAmounts(column.key).some(
    other =>
      other.cents !== headed.cents && getColumn(other).text === column.text,
  );
  return {
    ...headed,
    isGuessed:
      !isTotal(headed) && (hasRepeatedHeading || isPartYear(column, columns)),
  };
}

// The total of such columns is a partnership's figure, but not that of either spouse.
function hasColumnPerPerson(columns) {
  return [
    ({ text }) => PERSON_HEADING.test(text),
    ({ words }) => GIVEN_NAMES.has(words[0].text.toLowerCase()),
  ].some(isPerson => columns.filter(isPerson).length > 1);
}

// Where two dated columns share a year, the columns are months, quarters or halves.
function isPartYear(column, columns) {
  const datedColumns = columns.filter(
    ({ year, text }) => year && !findHeadingKey(text),
  );
  const years = datedColumns.map(({ year }) => year);
  return (
    datedColumns.includes(column) && listUnique(years).length < years.length
  );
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
