import { sortBy } from '../collections.js';
import {
  isIndividualReturn,
  listFieldDefinitions,
} from '../documents/index.js';
import { listLineTypes } from './line-types.js';

const WAGE_FIELD_NAMES = ['salaryAndWages', 'taxableIncome'];

// The figures that decide the income come first. A document shows the parts that its type has.
const SECTIONS = [
  {
    id: 'totals',
    fieldNames: [
      'ownershipPct',
      'grossPay',
      'taxWithheld',
      'netPay',
      'ytdGross',
      'businessNet',
      'depreciation',
      'interestExpense',
      'businessIncome',
      'salaryAndWages',
      'taxableIncome',
      'openingBalance',
      'closingBalance',
    ],
  },
  {
    id: 'earnings',
    title: 'Earnings',
    lineTypes: ['earning'],
    addLabel: 'Add earnings line',
  },
  {
    id: 'addBacks',
    title: 'Add-backs',
    lineTypes: ['addBack'],
    addLabel: 'Add an add-back',
  },
  {
    id: 'period',
    title: 'Period',
    fieldNames: [
      'financialYear',
      'payFrequency',
      'periodStart',
      'periodEnd',
      'payDate',
    ],
  },
  {
    id: 'employment',
    title: 'Employment',
    fieldNames: [
      'annualSalary',
      'employmentBasis',
      'startDate',
      'superannuation',
    ],
  },
  {
    id: 'names',
    title: 'Names',
    fieldNames: [
      'employeeName',
      'employerName',
      'employerAbn',
      'accountName',
      'taxpayerName',
      'businessName',
      'abn',
    ],
  },
  {
    id: 'deductions',
    title: 'Tax, deductions and payments',
    fieldNames: ['taxableGross'],
    lineTypes: ['deduction', 'tax', 'reimbursement', 'payment'],
    addLabel: 'Add deduction or payment',
  },
  {
    id: 'otherIncome',
    title: 'Other income',
    lineTypes: ['otherIncome'],
    addLabel: 'Add rent, pension or other income',
  },
];

/**
 * An item is one selectable value: `{ key, target, value }`. `target` is field, line or
 * transaction; `value` is its record, undefined for a field that was not found.
 */
function getItemKey(target, nameOrId) {
  return `${target}:${nameOrId}`;
}

export function createRowItem(target, row) {
  return { key: getItemKey(target, row.id), target, value: row };
}

/**
 * A return with no business puts its wage before the empty business fields. The
 * order follows what the engine read, so that typing a value moves no row.
 */
function sortFieldNames(document, fieldNames) {
  if (!isIndividualReturn(document) || document.fields.businessNet?.pageNumber)
    return fieldNames;
  return sortBy(fieldNames, name => !WAGE_FIELD_NAMES.includes(name));
}

/** The fields and lines of `document` as sections of items, in review order. */
export function listReviewSections(document) {
  const definitions = listFieldDefinitions(document);
  const documentLineTypes = listLineTypes(document);

  return SECTIONS.map(({ fieldNames = [], lineTypes = [], ...section }) => {
    const addableLineTypes = lineTypes.filter(type =>
      documentLineTypes.includes(type),
    );
    const fieldItems = sortFieldNames(document, fieldNames)
      .flatMap(name =>
        definitions.filter(definition => definition.name === name),
      )
      .map(definition => ({
        key: getItemKey('field', definition.name),
        target: 'field',
        value: document.fields[definition.name],
        definition,
      }));
    const lineItems = document.lines
      .filter(line => addableLineTypes.includes(line.type))
      .map(line => createRowItem('line', line));
    return {
      ...section,
      lineTypes: addableLineTypes,
      items: [...fieldItems, ...lineItems],
    };
  }).filter(
    section => section.items.length > 0 || section.lineTypes.length > 0,
  );
}
