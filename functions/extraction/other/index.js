import { groupBy } from '../../domain/collections.js';
import { joinCharacterBoxes } from '../forms/character-boxes.js';
import { buildDocument, splitDocuments } from '../forms/documents.js';
import { listYearMentions } from '../forms/financial-year.js';
import { removeScanNoise } from '../forms/scan-noise.js';
import { findTitleKey } from '../forms/titles.js';
import { CONFIDENCE, markUncertain } from '../layout/index.js';
import { readEmploymentLetter } from './employment-letter.js';
import { readIncomeStatements } from './income-statement.js';
import { readProfitAndLoss } from './profit-and-loss.js';
import { listCueKeys } from './sentences.js';
import { SUBTYPE_CUES, TITLES } from './vocabulary.js';

const MIN_CUE_COUNT = 3;
const MIN_SUPPORTING_CUE_COUNT = 2;
// A longer document would hold every key field by chance.
const MAX_UNTITLED_PAGE_COUNT = 8;
// `keyFields` are those that together show a document to be of the subtype, given its
// `wording`. The first is its main figure.
const SUBTYPES = {
  profitAndLoss: {
    readPages: pages => [{ pages, ...readProfitAndLoss(pages) }],
    keyFields: ['businessNet', 'businessIncome'],
    wording: /profit|\bloss\b|business/i,
  },
  incomeStatement: {
    readPages: readIncomeStatements,
    keyFields: ['grossPay', 'taxWithheld', 'financialYear'],
    wording: /gross|withh|payg|before.tax|tax ready/i,
  },
  employmentLetter: {
    readPages: pages => [{ pages, ...readEmploymentLetter(pages) }],
    keyFields: ['annualSalary', 'employerName', 'employeeName'],
    wording: /employ|salary|\b(?:role|position)\b/i,
  },
};

/**
 * Extracts each income statement, employment letter and profit and loss
 * statement in `pages`. Anything else is 'otherEvidence', with no fields.
 * @returns {{ subtype, firstPage, lastPage, fields, lines, transactions }[]}
 */
export function extractOtherDocuments(pages) {
  return splitDocuments(
    pages.map(removeScanNoise).map(joinCharacterBoxes),
    identifyPage,
  ).flatMap(extractDocuments);
}

// When the title suggests no subtype, or one whose main figure is absent, the figures decide.
function extractDocuments({ identity, pages }) {
  const titled = identity.subtype
    ? readAsSubtype(pages, identity.subtype)
    : null;
  if (titled && getMainField(titled[0])) {
    return titled;
  }
  return (
    readByFigures(pages) ??
    titled ?? [buildDocument(pages, { subtype: 'otherEvidence', fields: [] })]
  );
}

function getMainField({ subtype, fields }) {
  return fields[SUBTYPES[subtype].keyFields[0]];
}

// Returns the documents of the first subtype whose key fields are all found, or null.
function readByFigures(pages) {
  if (pages.length > MAX_UNTITLED_PAGE_COUNT) {
    return null;
  }
  const rows = pages.flatMap(page => page.rows);
  const documents = Object.keys(SUBTYPES)
    .filter(subtype =>
      rows.some(row => SUBTYPES[subtype].wording.test(row.text)),
    )
    .map(subtype => readAsSubtype(pages, subtype))
    .find(([{ subtype, fields }]) =>
      SUBTYPES[subtype].keyFields.every(name => fields[name]),
    );
  return documents?.map(document => markMainFigure(document, pages)) ?? null;
}

// With no title, arithmetic or typical wording must show that the main figure means what its label suggests.
function markMainFigure(document, pages) {
  const cueCount = pages
    .flatMap(listSubtypeCues)
    .filter(key => key === document.subtype).length;
  const field = getMainField(document);
  if (
    !field ||
    field.confidence === CONFIDENCE.verified ||
    cueCount >= MIN_SUPPORTING_CUE_COUNT
  ) {
    return document;
  }

  return {
    ...document,
    fields: { ...document.fields, [field.name]: markUncertain(field) },
  };
}

function readAsSubtype(pages, subtype) {
  return SUBTYPES[subtype]
    .readPages(pages)
    .map(reading => buildDocument(reading.pages, { subtype, ...reading }));
}

function listSubtypeCues(page) {
  return page.rows
    .flatMap(row => listCueKeys(row.text, SUBTYPE_CUES))
    .filter(key => key in SUBTYPES);
}

function findSubtype(page) {
  const [commonest = []] = groupBy(listSubtypeCues(page), key => key).sort(
    (first, second) => second.length - first.length,
  );
  const cuedSubtype = commonest.length >= MIN_CUE_COUNT ? commonest[0] : null;
  return findTitleKey(page, TITLES) ?? cuedSubtype;
}

function identifyPage(page) {
  const subtype = findSubtype(page);
  const yearMention = listYearMentions(page).find(({ isInTitle }) => isInTitle);
  return {
    subtype,
    year: subtype === 'profitAndLoss' ? yearMention?.year : null,
  };
}
