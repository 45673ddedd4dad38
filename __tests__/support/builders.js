// Builders of plain domain records. Defaults describe one consistent applicant
// whose documents raise no flag on ASSESSED_ON. Every document builder takes
// `fields` (plain values; null omits a field), `confidences` (by field name),
// `lines` (appended) and any Document property, such as `status` or `id`.
import {
  addCalendarDays,
  addCalendarMonths,
} from '../../functions/domain/dates.js';
import {
  LINE_CATEGORY_LABELS,
  LINE_TYPE_LABELS,
  getDocumentPeriod,
  getFieldDefinition,
  sumAmounts,
} from '../../functions/domain/documents/index.js';
import { formatAmountText } from '../../functions/domain/money.js';

export const ASSESSED_ON = '2026-12-10';
const EMPLOYER_NAME = 'Wattlebrook Health Pty Ltd';
const EMPLOYER_ABN = '51824753556';
const BUSINESS_ABN = '53004085616';

const APPLICANT_NAME = 'Priya Raman';
const CREATED_AT = '2026-12-08T00:00:00.000Z';
const BOUNDING_BOX = { x: 0.7, y: 0.4, width: 0.15, height: 0.02 };
const PERIOD_DAYS = {
  weekly: 7,
  fortnightly: 14,
  fourWeekly: 28,
  halfMonthly: 15,
};
const DEFAULT_TAX_RATE = 0.3;
const EMPLOYMENT_NAMES = {
  employerName: EMPLOYER_NAME,
  employerAbn: EMPLOYER_ABN,
  employeeName: APPLICANT_NAME,
};

let sequenceNumber = 0;

function createId(prefix) {
  sequenceNumber += 1;
  return `${prefix}-${String(sequenceNumber).padStart(6, '0')}`;
}

export function buildApplicant(overrides = {}) {
  return {
    id: 'applicant-1',
    teamId: 'team-1',
    ownerId: 'user-1',
    givenName: 'Priya',
    familyName: 'Raman',
    type: 'payg',
    employerName: EMPLOYER_NAME,
    abn: null,
    consentGiven: true,
    consentDate: '2026-11-24',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** `value` is cents for a money field, otherwise the canonical value. */
export function buildField(name, value, overrides = {}) {
  const isMoney = getFieldDefinition(name).valueType === 'money';
  return {
    name,
    valueText: isMoney ? formatAmountText(value) : String(value),
    valueCents: isMoney ? value : null,
    confidence: 0.99,
    corrected: false,
    originalValue: null,
    pageNumber: 1,
    boundingBox: BOUNDING_BOX,
    ...overrides,
  };
}

function buildRow(prefix) {
  return {
    id: createId(prefix),
    confidence: 0.99,
    pageNumber: 1,
    boundingBox: BOUNDING_BOX,
    corrected: false,
    original: null,
    removed: false,
  };
}

export function buildLine({ type = 'earning', category = null, ...overrides }) {
  return {
    ...buildRow('line'),
    type,
    category,
    label: LINE_CATEGORY_LABELS[type]?.[category] ?? LINE_TYPE_LABELS[type],
    amountCents: 0,
    ytdCents: null,
    hours: null,
    rateCents: null,
    frequency: null,
    ...overrides,
  };
}

export function buildTransaction(overrides = {}) {
  return {
    ...buildRow('transaction'),
    date: '2026-12-02',
    description: 'Salary Wattlebrook Health',
    amountCents: 210_000,
    balanceCents: null,
    ...overrides,
  };
}

export function buildDocument({
  fields = {},
  confidences = {},
  ...overrides
} = {}) {
  const id = overrides.id ?? createId('document');
  const status = overrides.status ?? 'verified';
  const extractedFields = Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [
        name,
        buildField(name, value, { confidence: confidences[name] ?? 0.99 }),
      ]),
  );
  return {
    id,
    applicantId: 'applicant-1',
    kind: 'other',
    subtype: null,
    fileKey: `file-${id}`,
    fileName: `${id}.pdf`,
    mimeType: 'application/pdf',
    sizeBytes: 48_000,
    sha256: createId('').slice(1).padStart(64, 'a'),
    pageCount: 1,
    firstPage: 1,
    lastPage: 1,
    status,
    failureReason: null,
    failureHint: null,
    progress: null,
    analysisDeadlineAt: null,
    detectedKind: null,
    ...getDocumentPeriod({ fields: extractedFields }),
    uploadedBy: 'user-1',
    uploadedAt: CREATED_AT,
    verifiedAt: status === 'verified' ? CREATED_AT : null,
    revision: 1,
    pages: [
      {
        pageNumber: 1,
        width: 595,
        height: 842,
        rotation: 0,
        textSource: 'text',
      },
    ],
    fields: extractedFields,
    lines: [],
    editSignals: [],
    ...overrides,
  };
}

function getPeriodStart(periodEnd, payFrequency) {
  const nextStart = addCalendarDays(periodEnd, 1);
  return payFrequency === 'monthly'
    ? addCalendarMonths(nextStart, -1)
    : addCalendarDays(nextStart, -PERIOD_DAYS[payFrequency ?? 'fortnightly']);
}

/** By default: the fortnight to 29 Nov 2026, paid 2 Dec, base $3,000, tax $900, net $2,100, no YTD. Totals follow the lines. */
export function buildPayslip({
  periodEnd = '2026-11-29',
  payDate = addCalendarDays(periodEnd, 3),
  payFrequency = 'fortnightly',
  baseCents = 300_000,
  overtimeCents = 0,
  allowanceCents = 0,
  commissionCents = 0,
  bonusCents = 0,
  otherCents = 0,
  fields = {},
  lines: extraLines = [],
  ...overrides
} = {}) {
  const earningLines = Object.entries({
    base: baseCents,
    overtime: overtimeCents,
    allowance: allowanceCents,
    commission: commissionCents,
    bonus: bonusCents,
    other: otherCents,
  })
    .filter(([, amountCents]) => amountCents !== 0)
    .map(([category, amountCents]) => buildLine({ category, amountCents }));
  const lines = [...earningLines, ...extraLines];
  const sumType = type => sumAmounts(lines.filter(line => line.type === type));
  const grossPay = fields.grossPay ?? sumType('earning');
  const taxWithheld =
    fields.taxWithheld ?? Math.round(grossPay * DEFAULT_TAX_RATE);

  return buildDocument({
    kind: 'payslip',
    fields: {
      ...EMPLOYMENT_NAMES,
      periodStart: getPeriodStart(periodEnd, payFrequency),
      periodEnd,
      payDate,
      payFrequency,
      grossPay,
      taxWithheld,
      netPay:
        grossPay -
        taxWithheld -
        sumType('deduction') +
        sumType('reimbursement'),
      ...fields,
    },
    lines,
    ...overrides,
  });
}

/** By default: 1 Oct to 6 Dec 2026, opening at $1,000. `transactions` are partial; balances follow from them. */
export function buildBankStatement({
  periodStart = '2026-10-01',
  periodEnd = '2026-12-06',
  transactions: partialTransactions = [{}],
  fields = {},
  ...overrides
} = {}) {
  const openingBalance = 100_000;
  let balanceCents = openingBalance;
  const transactions = partialTransactions.map(partial => {
    const transaction = buildTransaction(partial);
    balanceCents += transaction.amountCents;
    return { ...transaction, balanceCents, ...partial };
  });
  return buildDocument({
    kind: 'bankStatement',
    fields: {
      accountName: APPLICANT_NAME,
      periodStart,
      periodEnd,
      openingBalance,
      closingBalance: balanceCents,
      ...fields,
    },
    transactions,
    ...overrides,
  });
}

/** An individual return unless `subtype` says otherwise. */
export function buildTaxReturn({
  financialYear = 2026,
  businessNetCents = null,
  depreciationCents = null,
  interestCents = null,
  fields = {},
  ...overrides
} = {}) {
  return buildDocument({
    kind: 'taxReturn',
    subtype: 'individualReturn',
    fields: {
      taxpayerName: APPLICANT_NAME,
      financialYear,
      taxableIncome: businessNetCents,
      abn: businessNetCents === null ? null : BUSINESS_ABN,
      businessNet: businessNetCents,
      depreciation: depreciationCents,
      interestExpense: interestCents,
      ...fields,
    },
    ...overrides,
  });
}

export function buildEmploymentLetter({ fields = {}, ...overrides } = {}) {
  return buildDocument({
    subtype: 'employmentLetter',
    fields: { ...EMPLOYMENT_NAMES, annualSalary: 7_800_000, ...fields },
    ...overrides,
  });
}

export function buildIncomeStatement({ fields = {}, ...overrides } = {}) {
  return buildDocument({
    subtype: 'incomeStatement',
    fields: {
      ...EMPLOYMENT_NAMES,
      financialYear: 2026,
      grossPay: 7_500_000,
      ...fields,
    },
    ...overrides,
  });
}
