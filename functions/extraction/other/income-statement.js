import { listRecipients } from '../forms/addressees.js';
import {
  areCentsClose,
  buildFigure,
  buildFigureFields,
  findLabelKey,
  keyItems,
  replaceCents,
  selectItems,
  sumItems,
  testLabel,
} from '../forms/figures.js';
import { buildFinancialYearField } from '../forms/financial-year.js';
import { readItems } from '../forms/items.js';
import { chooseNameField, listTitleNames } from '../forms/name-choice.js';
import { buildAbnField } from '../forms/parties.js';
import { splitTableRows } from '../forms/table-rows.js';
import { buildLines, markUncertain } from '../layout/index.js';
import { scorePersonName } from '../text/index.js';
import { splitEmployerBlocks } from './employer-blocks.js';
import { splitEmployerColumns } from './employer-columns.js';
import { listLabelledParties } from './labelled-parties.js';
import { findLetterParties } from './letter-parties.js';
import { listSentences } from './sentences.js';
import { INCOME_STATEMENT_LABELS, REPORT_SECTIONS } from './vocabulary.js';

const MAX_TAX_SHARE = 0.6;
const COMPONENT_KEYS = [
  'gross',
  'base',
  'overtime',
  'bonus',
  'commission',
  'allowance',
  'other',
];

/**
 * Reads ATO income statements and PAYG payment summaries.
 * @returns {{ pages, fields, lines }[]} One for each employer and year.
 */
export function readIncomeStatements(printedPages) {
  const pages = printedPages.flatMap(splitEmployerColumns);
  const items = keyItems(
    splitTableRows(readItems(pages, REPORT_SECTIONS), text =>
      findLabelKey(text, INCOME_STATEMENT_LABELS),
    ),
    INCOME_STATEMENT_LABELS,
  ).map(keyAllowance);
  return splitEmployerBlocks(pages, items).map(block => {
    const { grossPay, lines } = findGrossPay(block.items);
    const fields = [
      chooseNameField('employerName', block.names),
      findEmployeeName(block.pages) ??
        findEmployeeName(pages) ??
        findLetterParties(pages, listSentences(pages)).employeeName,
      findEmployerAbn(block.abns),
      buildFinancialYearField(block.years),
      ...buildAmountFields(grossPay, findTax(block.items)),
    ];
    return { pages: block.pages, fields, lines };
  });
}

// The ATO lists allowances by type, such as "Tools", under the one heading.
function keyAllowance(item, index, items) {
  const heading =
    !item.key &&
    item.amount &&
    items.slice(0, index).findLast(other => other.key || !other.amount);
  return heading?.key === 'allowance' && !heading.amount
    ? { ...item, key: 'allowance' }
    : item;
}

function findEmployerAbn(abns) {
  const labelled = abns.filter(({ party }) => party === 'employer');
  return buildAbnField('employerAbn', labelled.length > 0 ? labelled : abns);
}

function findTax(items) {
  const [best] = selectItems(items, 'totalTax', 'tax').map(item =>
    replaceCents(item, Math.abs(item.amount.cents)),
  );
  if (!best) {
    return null;
  }
  // A study loan repayment is tax too, but the tax line may already include it.
  const studyLoans =
    best.key === 'tax'
      ? selectItems(items, 'studyLoan').filter(({ amount }) => amount.cents > 0)
      : [];
  return buildFigure(
    [best, ...studyLoans],
    studyLoans.length > 0 ? false : testLabel(best, items),
  );
}

// Tax over MAX_TAX_SHARE of the gross shows that one of the two is another figure.
function buildAmountFields(grossPay, taxWithheld) {
  const fields = buildFigureFields({ grossPay, taxWithheld });
  return taxWithheld?.cents > MAX_TAX_SHARE * grossPay?.cents
    ? fields.map(markUncertain)
    : fields;
}

// Components become lines only under a total: a payment summary's gross excludes its allowances.
function findGrossPay(items) {
  const candidates = selectItems(items, 'totalGross', 'gross');
  const gross =
    candidates.find(
      item => item.key === 'totalGross' || findItemisation(item, items),
    ) ?? candidates[0];
  if (!gross) {
    return { grossPay: null, lines: [] };
  }
  const itemised = findItemisation(gross, items);
  const isItemised = Boolean(itemised);
  const components = itemised ?? listComponents(gross, items);
  const isTotal = gross.key === 'totalGross';
  const isContradicted =
    hasUnknownTotal(gross, items) ||
    components.some(({ key }) => isTotal || key !== 'allowance');
  const grossPay = buildFigure(
    [gross],
    isItemised || (isContradicted ? false : testLabel(gross, items)),
  );
  const lines = (isItemised || isTotal ? components : []).map(item => ({
    type: 'earning',
    label: item.label,
    category: item.key === 'gross' ? 'base' : item.key,
    amountCents: item.amount.cents,
    confidence: grossPay.confidence,
    span: item.amount.span,
  }));
  return { grossPay, lines: buildLines(lines) };
}

function listComponents(gross, items) {
  return items.filter(
    item =>
      COMPONENT_KEYS.includes(item.key) &&
      item.amount?.cents > 0 &&
      item.amount.cents !== gross.amount.cents,
  );
}

// Returns the components that sum to `gross`, with or without the allowances.
function findItemisation(gross, items) {
  const components = listComponents(gross, items);
  return [components, components.filter(({ key }) => key !== 'allowance')].find(
    parts => areCentsClose(sumItems(parts), gross.amount.cents),
  );
}

// A larger amount under an unknown label may be the total that `gross` is part of.
function hasUnknownTotal(gross, items) {
  return (
    gross.key !== 'totalGross' &&
    items.some(
      ({ key, amount }) =>
        !key &&
        amount?.cents > gross.amount.cents &&
        /[$,.]/.test(amount.span.text),
    )
  );
}

function findEmployeeName(pages) {
  return chooseNameField('employeeName', [
    ...listLabelledParties(pages).employees,
    ...listRecipients(pages[0], text => scorePersonName(text) > 0),
    ...listTitleNames(pages, scorePersonName),
  ]);
}
