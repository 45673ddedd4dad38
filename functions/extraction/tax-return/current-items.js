import { findRowYear, hasRowPerYear } from '../forms/year-rows.js';
import { findFinancialYears } from '../text/index.js';
import { EXCLUDED_FIGURE_WORDS, EXCLUDED_HEADING_WORDS } from './vocabulary.js';

const MAX_HEADING_WORD_COUNT = 10;
const MAIN_KEYS = ['taxable', 'entityNet', 'totalIncome', 'salary'];
const BARE_YEAR =
  /^20\d\d(?= \p{L})|(?<=^|(?:income|wages|year|for) \(?)20\d\d(?=\)?$)/iu;

/**
 * Removes the items that are someone else's, superseded or of a year other than
 * `financialYear`, by their label, their row or the heading directly over their list.
 * @param {number} financialYear NaN when it is unknown.
 */
export function selectCurrentItems(items, financialYear) {
  const isOtherYear = year =>
    Boolean(year && financialYear) && year !== financialYear;
  const hasYearRows = hasRowPerYear(items.map(item => item.row));
  const isOtherYearRow = row => {
    const [leadingYear] = findFinancialYears(row.cells[0].text);
    return (
      (hasYearRows && isOtherYear(findRowYear(row))) ||
      (leadingYear?.start === 0 && leadingYear.year < financialYear)
    );
  };
  const isExcludedHeading = row =>
    isHeadingRow(row) &&
    (EXCLUDED_HEADING_WORDS.matchWithin(row.text)?.key === 'excluded' ||
      isOtherYear(findOnlyYear(row.text)));
  return removeComparisonLists(items, isExcludedHeading).filter(
    ({ label, row, sentence }) =>
      !EXCLUDED_FIGURE_WORDS.matchWithin(label) &&
      !isOtherYearRow(row) &&
      (sentence || !isOtherYear(findOnlyYear(label))),
  );
}

// A remark can look like a heading, so a list is removed only when the rest of the
// return prints one of its figures again. Otherwise its amounts count as guessed.
function removeComparisonLists(items, isExcludedHeading) {
  const listed = new Set();
  let isExcluded = false;
  for (const item of items) {
    if (item.amounts.length === 0) {
      isExcluded = isExcludedHeading(item.row);
    } else if (isExcluded && item.amount) {
      listed.add(item);
    }
  }
  const otherKeys = items
    .filter(item => item.amount && item.key && !listed.has(item))
    .map(item => item.key);
  if (
    [...listed].some(
      item => MAIN_KEYS.includes(item.key) && otherKeys.includes(item.key),
    )
  ) {
    return items.filter(item => !listed.has(item));
  }
  return items.map(item =>
    listed.has(item) && otherKeys.length > 0
      ? { ...item, amount: { ...item.amount, isGuessed: true } }
      : item,
  );
}

function isHeadingRow({ cells, words, text }) {
  return (
    cells.length === 1 &&
    words.length <= MAX_HEADING_WORD_COUNT &&
    !/\.$|\b(?:with|vs|versus|and|to)\b/i.test(text)
  );
}

// Returns null when `text` names no year, or several.
function findOnlyYear(text) {
  const [first, second] = findFinancialYears(text);
  return second ? null : (first?.year ?? Number(BARE_YEAR.exec(text))) || null;
}
