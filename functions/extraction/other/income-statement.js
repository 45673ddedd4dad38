import { findAddressees } from '../forms/addressees.js';
import {
  areCentsClose,
  buildFigure,
  buildFigureFields,
  keyItems,
  selectItems,
  sumItems,
} from '../forms/figures.js';
import { findFinancialYearField } from '../forms/financial-year.js';
import { readItems } from '../forms/items.js';
import { chooseNameField, listTitleNames } from '../forms/name-choice.js';
import { buildAbnField, listAbns } from '../forms/parties.js';
import { buildLines } from '../layout/index.js';
import { scoreBusinessName, scorePersonName } from '../text/index.js';
import { listLabelledParties } from './labelled-parties.js';
import { INCOME_STATEMENT_LABELS, REPORT_SECTIONS } from './vocabulary.js';

const ADDRESSEE_SCORE = 1.1;
const MIN_EMPLOYER_NAME_SCORE = 0.7;
const COMPONENT_KEYS = [
  'gross',
  'base',
  'overtime',
  'bonus',
  'commission',
  'allowance',
  'other',
];

/** Reads an ATO income statement or a PAYG payment summary. */
export function readIncomeStatement(pages) {
  const items = keyItems(
    readItems(pages, REPORT_SECTIONS).flatMap(splitByHeading),
    INCOME_STATEMENT_LABELS,
  );
  const { grossPay, lines } = findGrossPay(items);
  const taxItems = selectItems(items, 'totalTax', 'tax').slice(0, 1);
  const tax = buildFigure(taxItems, null);
  const abns = listAbns(pages).filter(({ party }) => party !== 'adviser');
  const employerAbns = abns.filter(({ party }) => party === 'employer');
  const fields = [
    ...findNameFields(pages),
    buildAbnField('employerAbn', employerAbns.length > 0 ? employerAbns : abns),
    findFinancialYearField(pages),
    ...buildFigureFields({
      grossPay,
      taxWithheld: tax && { ...tax, cents: Math.abs(tax.cents) },
    }),
  ];
  return { fields, lines };
}

// In a table with one row for each employer, the headings are the labels.
function splitByHeading(item) {
  const keys = item.amounts.map(
    ({ heading }) => INCOME_STATEMENT_LABELS.matchStart(heading ?? '')?.key,
  );
  if (new Set(keys.filter(Boolean)).size < 2) {
    return item;
  }
  return item.amounts.map(amount => ({
    ...item,
    label: amount.heading ?? '',
    amount,
  }));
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

function findNameFields(pages) {
  const { employers, employees } = listLabelledParties(pages);
  const addressees = findAddressees(
    pages[0],
    text => scorePersonName(text) > 0,
  ).map(([span]) => ({ text: span.text, span, score: ADDRESSEE_SCORE }));
  const titleEmployers = listTitleNames(pages, scoreBusinessName).filter(
    ({ text }) =>
      scoreBusinessName(text) >= MIN_EMPLOYER_NAME_SCORE &&
      !/taxation office|australian government/i.test(text),
  );
  return [
    chooseNameField('employerName', [...employers, ...titleEmployers]),
    chooseNameField('employeeName', [
      ...employees,
      ...addressees,
      ...listTitleNames(pages, scorePersonName),
    ]),
  ];
}
