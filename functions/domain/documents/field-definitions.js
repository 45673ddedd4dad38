import { Big } from 'big.js';
import { formatAbn, hasAbnFormat, normaliseAbn } from '../abn.js';
import {
  formatDate,
  formatFinancialYear,
  parseTypedDate,
  parseTypedFinancialYear,
} from '../dates.js';
import {
  formatAmountText,
  formatCents,
  parseTypedAmount,
  parseTypedPercent,
} from '../money.js';
import { acceptValue, rejectInput } from '../parse-result.js';
import { EMPLOYMENT_BASIS_LABELS, PAY_FREQUENCY_LABELS } from './labels.js';

const MAX_TEXT_LENGTH = 200;

const FIELDS = {
  employerName: { label: 'Employer', valueType: 'text' },
  employerAbn: { label: 'Employer ABN', valueType: 'abn' },
  employeeName: { label: 'Employee', valueType: 'text' },
  periodStart: { label: 'Period start', valueType: 'date' },
  periodEnd: { label: 'Period end', valueType: 'date' },
  payDate: { label: 'Pay date', valueType: 'date' },
  payFrequency: {
    label: 'Pay frequency',
    valueType: 'enum',
    options: PAY_FREQUENCY_LABELS,
  },
  grossPay: { label: 'Gross pay', valueType: 'money' },
  taxableGross: { label: 'Taxable gross', valueType: 'money' },
  taxWithheld: { label: 'Tax withheld', valueType: 'money' },
  netPay: { label: 'Net pay', valueType: 'money' },
  ytdGross: { label: 'Year-to-date gross', valueType: 'money' },
  superannuation: { label: 'Employer super', valueType: 'money' },
  annualSalary: { label: 'Annual salary', valueType: 'money' },
  employmentBasis: {
    label: 'Employment basis',
    valueType: 'enum',
    options: EMPLOYMENT_BASIS_LABELS,
  },
  startDate: { label: 'Start date', valueType: 'date' },
  accountName: { label: 'Account name', valueType: 'text' },
  openingBalance: {
    label: 'Opening balance',
    valueType: 'money',
    isSigned: true,
  },
  closingBalance: {
    label: 'Closing balance',
    valueType: 'money',
    isSigned: true,
  },
  taxpayerName: { label: 'Taxpayer', valueType: 'text' },
  financialYear: { label: 'Financial year', valueType: 'year' },
  taxableIncome: {
    label: 'Taxable income',
    valueType: 'money',
    isSigned: true,
  },
  salaryAndWages: { label: 'Salary and wages', valueType: 'money' },
  abn: { label: 'ABN', valueType: 'abn' },
  businessName: { label: 'Business name', valueType: 'text' },
  businessIncome: { label: 'Business income', valueType: 'money' },
  businessNet: { label: 'Business net', valueType: 'money', isSigned: true },
  depreciation: { label: 'Depreciation', valueType: 'money' },
  interestExpense: { label: 'Interest expense', valueType: 'money' },
  ownershipPct: { label: 'Applicant’s share', valueType: 'percent' },
};

const EMPLOYMENT_NAME_FIELDS = ['employerName', 'employerAbn', 'employeeName'];
const PERIOD_FIELDS = ['periodStart', 'periodEnd'];
const BUSINESS_FIELDS = [
  'businessName',
  'abn',
  'businessIncome',
  'businessNet',
  'depreciation',
  'interestExpense',
];
const TAX_FIELDS = ['taxpayerName', 'financialYear', 'taxableIncome'];
const ENTITY_RETURN_FIELDS = [
  'ownershipPct',
  ...TAX_FIELDS,
  ...BUSINESS_FIELDS,
];

const FIELD_NAMES_BY_TYPE = {
  payslip: [
    ...EMPLOYMENT_NAME_FIELDS,
    ...PERIOD_FIELDS,
    'payDate',
    'payFrequency',
    'grossPay',
    'taxableGross',
    'taxWithheld',
    'netPay',
    'ytdGross',
    'superannuation',
    'annualSalary',
    'employmentBasis',
    'startDate',
  ],
  bankStatement: [
    'accountName',
    ...PERIOD_FIELDS,
    'openingBalance',
    'closingBalance',
  ],
  individualReturn: [...TAX_FIELDS, 'salaryAndWages', ...BUSINESS_FIELDS],
  companyReturn: ENTITY_RETURN_FIELDS,
  trustReturn: ENTITY_RETURN_FIELDS,
  partnershipReturn: ENTITY_RETURN_FIELDS,
  noticeOfAssessment: TAX_FIELDS,
  incomeStatement: [
    ...EMPLOYMENT_NAME_FIELDS,
    'financialYear',
    'grossPay',
    'taxWithheld',
  ],
  employmentLetter: [
    ...EMPLOYMENT_NAME_FIELDS,
    'annualSalary',
    'startDate',
    'employmentBasis',
  ],
  profitAndLoss: [
    'financialYear',
    ...PERIOD_FIELDS,
    ...BUSINESS_FIELDS,
    'ownershipPct',
  ],
  otherEvidence: [],
};

const DEFAULT_SUBTYPES = {
  taxReturn: 'individualReturn',
  other: 'otherEvidence',
};

/**
 * Returns `{ name, label, valueType, options, isSigned }`. `valueType` is money,
 * date, year, abn, percent, enum or text; `options` maps an enum's keys to labels.
 */
export function getFieldDefinition(fieldName) {
  return {
    name: fieldName,
    options: null,
    isSigned: false,
    ...FIELDS[fieldName],
  };
}

/** Every field that a document of this kind and subtype can hold, in review order. */
export function listFieldDefinitions({ kind, subtype }) {
  const type = subtype ?? DEFAULT_SUBTYPES[kind] ?? kind;
  return FIELD_NAMES_BY_TYPE[type].map(getFieldDefinition);
}

/** Formats canonical `valueText` for display. An absent or cleared value gives ''. */
export function formatFieldValue(fieldName, valueText) {
  if (!valueText) return '';
  const { valueType, options } = getFieldDefinition(fieldName);
  switch (valueType) {
    case 'money':
      return formatCents(Big(valueText).times(100));
    case 'date':
      return formatDate(valueText);
    case 'year':
      return formatFinancialYear(Number(valueText));
    case 'abn':
      return formatAbn(valueText);
    case 'percent':
      return `${valueText}%`;
    case 'enum':
      return options[valueText];
    default:
      return valueText;
  }
}

function parseValue({ valueType, options }, text) {
  switch (valueType) {
    case 'money':
      return parseTypedAmount(text);
    case 'date':
      return parseTypedDate(text);
    case 'year':
      return parseTypedFinancialYear(text);
    case 'percent':
      return parseTypedPercent(text);
    case 'abn':
      // The checksum is not enforced: the field records what is printed, and a check reports it.
      return hasAbnFormat(normaliseAbn(text))
        ? acceptValue(normaliseAbn(text))
        : rejectInput('An ABN has 11 digits');
    case 'enum':
      return Object.keys(options).includes(text)
        ? acceptValue(text)
        : rejectInput('Choose one of the options');
    default:
      return text.length <= MAX_TEXT_LENGTH
        ? acceptValue(text.replace(/\s+/g, ' '))
        : rejectInput(`Use ${MAX_TEXT_LENGTH} characters or fewer`);
  }
}

/**
 * Parses what the user typed into a field. Blank text clears the field.
 *
 * @returns {import('../parse-result.js').ParseResult} `value` is `{ valueText, valueCents }`.
 */
export function parseFieldInput(fieldName, text) {
  if (text.trim() === '')
    return acceptValue({ valueText: '', valueCents: null });

  const definition = getFieldDefinition(fieldName);
  const { value, error } = parseValue(definition, text.trim());
  if (error) return rejectInput(error);
  if (definition.valueType !== 'money') {
    return acceptValue({ valueText: String(value), valueCents: null });
  }
  if (value < 0 && !definition.isSigned) {
    return rejectInput('Enter this amount without a minus sign');
  }
  return acceptValue({ valueText: formatAmountText(value), valueCents: value });
}
