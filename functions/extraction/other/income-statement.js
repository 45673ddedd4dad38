import { listRecipients } from '../forms/addressees.js';
import {
  areCentsClose,
  buildFigure,
  buildFigureFields,
  keyItems,
  replaceCents,
  selectItems,
  sumItems,
} from '../forms/figures.js';
import { buildFinancialYearField } from '../forms/financial-year.js';
import { readItems } from '../forms/items.js';
import { chooseNameField, listTitleNames } from '../forms/name-choice.js';
import { buildAbnField } from '../forms/parties.js';
import { splitTableRows } from '../forms/table-rows.js';
import { buildLines } from '../layout/index.js';
import { scorePersonName } from '../text/index.js';
import { splitEmployerBlocks } from './employer-blocks.js';
import { splitEmployerColumns } from './employer-columns.js';
import { listLabelledParties } from './labelled-parties.js';
import { INCOME_STATEMENT_LABELS, REPORT_SECTIONS } from './vocabulary.js';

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
    splitTableRows(
      readItems(pages, REPORT_SECTIONS),
      text => INCOME_STATEMENT_LABELS.matchWithin(text)?.key,
    ),
    INCOME_STATEMENT_LABELS,
  );
  return splitEmployerBlocks(pages, items).map(block => {
    const { grossPay, lines } = findGrossPay(block.items);
    const fields = [
      chooseNameField('employerName', block.names),
      findEmployeeName(block.pages) ?? findEmployeeName(pages),
      findEmployerAbn(block.abns),
      buildFinancialYearField(block.years),
      ...buildFigureFields({ grossPay, taxWithheld: findTax(block.items) }),
    ];
    return { pages: block.pages, fields, lines };
  });
}

function findEmployerAbn(abns) {
  const labelled = abns.filter(({ party }) => party === 'employer');
  return buildAbnField('employerAbn', labelled.length > 0 ? labelled : abns);
}

function findTax(items) {
  const [best, ...others] = selectItems(items, 'totalTax', 'tax').map(item =>
    replaceCents(item, Math.abs(item.amount.cents)),
  );
  const hasRival = others.some(
    ({ label, amount }) =>
      label === best.label && amount.cents !== best.amount.cents,
  );
  // A study loan repayment is tax too, but the tax line may already include it.
  const studyLoans =
    best?.key === 'tax'
      ? selectItems(items, 'studyLoan').filter(({ amount }) => amount.cents > 0)
      : [];
  const isDoubtful = hasRival || studyLoans.length > 0;
  return buildFigure(
    best ? [best, ...studyLoans] : [],
    isDoubtful ? false : null,
  );
}

// Components become lines only under a total: a payment summary's gross excludes its allowances.
function findGrossPay(items) {
  const candidates = selectItems(items, 'totalGross', 'gross');
  const [gross] = candidates;
  if (!gross) {
    return { grossPay: null, lines: [] };
  }
  const listed = items.filter(
    item =>
      COMPONENT_KEYS.includes(item.key) &&
      item.amount?.cents > 0 &&
      item.amount.cents !== gross.amount.cents,
  );
  const itemised = [
    listed,
    listed.filter(({ key }) => key !== 'allowance'),
  ].find(parts => areCentsClose(sumItems(parts), gross.amount.cents));
  const isItemised = Boolean(itemised);
  const components = itemised ?? listed;
  const isTotal = gross.key === 'totalGross';
  const isDoubtful =
    components.some(({ key }) => isTotal || key !== 'allowance') ||
    candidates.some(
      item =>
        item.key === gross.key && item.amount.cents !== gross.amount.cents,
    );
  const grossPay = buildFigure(
    [gross],
    isItemised || (isDoubtful ? false : null),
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

function findEmployeeName(pages) {
  return chooseNameField('employeeName', [
    ...listLabelledParties(pages).employees,
    ...listRecipients(pages[0], text => scorePersonName(text) > 0),
    ...listTitleNames(pages, scorePersonName),
  ]);
}
