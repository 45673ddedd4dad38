import { groupBy } from '../../domain/collections.js';
import { joinCharacterBoxes } from '../forms/character-boxes.js';
import { buildDocument, splitDocuments } from '../forms/documents.js';
import { listYearMentions } from '../forms/financial-year.js';
import { listAbns } from '../forms/parties.js';
import { removeSpecks } from '../forms/specks.js';
import { findTitleKey } from '../forms/titles.js';
import { readEmploymentLetter } from './employment-letter.js';
import { readIncomeStatement } from './income-statement.js';
import { readProfitAndLoss } from './profit-and-loss.js';
import { listCueKeys } from './sentences.js';
import { SUBTYPE_CUES, TITLES } from './vocabulary.js';

const MIN_CUE_COUNT = 3;
const READERS = {
  incomeStatement: readIncomeStatement,
  employmentLetter: readEmploymentLetter,
  profitAndLoss: readProfitAndLoss,
  otherEvidence: () => ({ fields: [] }),
};

/**
 * Extracts each income statement, employment letter and profit and loss
 * statement in `pages`. Anything else is 'otherEvidence', with no fields.
 * @returns {{ subtype, firstPage, lastPage, fields, lines, transactions }[]}
 */
export function extractOtherDocuments(pages) {
  return splitDocuments(
    pages.map(removeSpecks).map(joinCharacterBoxes),
    identifyPage,
  ).map(document => {
    const { subtype = 'otherEvidence' } = document.identity;
    const values = READERS[subtype](document.pages);
    return buildDocument(document.pages, { subtype, ...values });
  });
}

function findSubtype(page) {
  const cueKeys = page.rows.flatMap(row => listCueKeys(row.text, SUBTYPE_CUES));
  const [commonest = []] = groupBy(cueKeys, key => key).sort(
    (first, second) => second.length - first.length,
  );
  const cuedSubtype = commonest.length >= MIN_CUE_COUNT ? commonest[0] : null;
  return findTitleKey(page, TITLES) ?? cuedSubtype;
}

// Each employer issues an income statement for each year.
function identifyPage(page) {
  const subtype = findSubtype(page);
  const isAnnual = subtype === 'incomeStatement' || subtype === 'profitAndLoss';
  const yearMention = listYearMentions(page).find(({ isInTitle }) => isInTitle);
  const employer = listAbns([page]).find(
    ({ party, isValid }) => party === 'employer' && isValid,
  );
  return {
    subtype,
    year: isAnnual ? yearMention?.year : null,
    employerAbn: subtype === 'incomeStatement' ? employer?.abn : null,
  };
}
