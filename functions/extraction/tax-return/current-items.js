import { findRowYear } from '../forms/financial-year.js';
import { findFinancialYears } from '../text/index.js';
import { EXCLUDED_FIGURE_WORDS, EXCLUDED_HEADING_WORDS } from './vocabulary.js';

const MAX_HEADING_WORD_COUNT = 10;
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
  let isUnderExcludedHeading = false;
  return items.filter(({ label, row, amounts, sentence }) => {
    if (amounts.length === 0) {
      isUnderExcludedHeading =
        isHeadingRow(row) &&
        (EXCLUDED_HEADING_WORDS.matchWithin(row.text)?.key === 'excluded' ||
          isOtherYear(findOnlyYear(row.text)));
    }
    return !(
      (isUnderExcludedHeading && amounts.length > 0) ||
      EXCLUDED_FIGURE_WORDS.matchWithin(label) ||
      isOtherYear(findRowYear(row)) ||
      (!sentence && isOtherYear(findOnlyYear(label)))
    );
  });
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
