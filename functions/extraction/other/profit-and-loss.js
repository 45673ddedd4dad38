import { findBusinessFigures } from '../forms/business-figures.js';
import { BUSINESS_LABELS } from '../forms/business-vocabulary.js';
import { buildFigureFields, findLabelKey } from '../forms/figures.js';
import { readItems } from '../forms/items.js';
import { chooseNameField, listTitleNames } from '../forms/name-choice.js';
import { splitPanels } from '../forms/panels.js';
import {
  buildAbnField,
  findLabelledNames,
  findParty,
  listAbns,
  preferNamedAbns,
} from '../forms/parties.js';
import { markProjectedFields } from '../forms/projections.js';
import { splitTableRows } from '../forms/table-rows.js';
import { listLatestRows } from '../forms/year-rows.js';
import { findFinancialYears, scoreBusinessName } from '../text/index.js';
import { findPeriodFields } from './report-period.js';
import { REPORT_NAME_LABELS, REPORT_SECTIONS, TITLES } from './vocabulary.js';

const GROUPED_AMOUNT = /\d,\d{3}/;
const LABEL_SCORE = 1.6;
const FIRST_NAME_SCORE = 0.75;
const MAX_UNLIKELY_NAME_SCORE = 0.5;

/** Reads a profit and loss statement. Only the latest period's column counts. */
export function readProfitAndLoss(pages) {
  const panels = pages.flatMap(splitPanels);
  const latestRows = new Set(listLatestRows(panels));
  const items = splitTableRows(readItems(panels, REPORT_SECTIONS), heading =>
    findLabelKey(heading, BUSINESS_LABELS),
  ).filter(item => item.sectionKey !== 'position' && latestRows.has(item.row));
  const businessName = findBusinessName(pages);
  const abns = listAbns(pages).filter(({ party }) => party !== 'adviser');
  return {
    fields: [
      businessName,
      buildAbnField('abn', preferNamedAbns(abns, [businessName?.valueText])),
      ...findPeriodFields(pages),
      ...markProjectedFields(
        buildFigureFields(findBusinessFigures(items)),
        pages,
      ),
    ],
  };
}

function scoreReportName(text) {
  const isOtherText =
    findParty(text) === 'adviser' ||
    TITLES.matchWithin(text) ||
    findFinancialYears(text).length > 0 ||
    /\d{4}|\b(?:accrual|cash|draft|unaudited|report|accounts|statements?|summary)\b/i.test(
      text,
    );
  return isOtherText ? 0 : scoreBusinessName(text);
}

// A letterhead can give the firm's trade on the line under its name.
function isAdviserName(page, span) {
  const below = page.rows.find(
    row => row.top > span.top && !row.words.includes(span.words[0]),
  );
  return /^(?:chartered |certified |public |practising |registered )*(?:accountants|tax agents)\b/i.test(
    below?.text ?? '',
  );
}

// The title ends at the first line with an amount.
function listTitleRows({ rows }) {
  return rows.slice(0, rows.find(row => GROUPED_AMOUNT.test(row.text))?.index);
}

// Reports print the business first, beside their title.
function findBusinessName(pages) {
  const labelled = findLabelledNames(
    pages.slice(0, 1),
    REPORT_NAME_LABELS,
    text => scoreReportName(text) > 0,
  ).filter(({ text }) => text.includes(' '));
  const titles = pages
    .slice(0, 2)
    .flatMap(page =>
      listTitleNames([{ rows: listTitleRows(page) }], scoreReportName).filter(
        ({ span }) => !isAdviserName(page, span),
      ),
    );
  // Of two likely names, the first can be the accountant's.
  const isLeading = name =>
    name === titles[0] &&
    titles.every(
      ({ text, score }) =>
        text === name.text ||
        score <= Math.min(name.score, MAX_UNLIKELY_NAME_SCORE),
    );
  return chooseNameField('businessName', [
    ...labelled.map(name => ({ ...name, score: LABEL_SCORE })),
    ...titles.map(name => ({
      ...name,
      score: name.score + (isLeading(name) ? FIRST_NAME_SCORE : 0),
    })),
  ]);
}
