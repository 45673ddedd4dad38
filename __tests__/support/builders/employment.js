import {
  addCalendarDays,
  addCalendarMonths,
} from '../../../functions/domain/dates.js';
import { sumAmounts } from '../../../functions/domain/documents/index.js';
import {
  APPLICANT_NAME,
  EMPLOYER_NAME,
  buildDocument,
  buildLine,
} from './records.js';

export const OTHER_EMPLOYER = {
  employerName: 'Quillby Hotels Pty Ltd',
  employerAbn: '83914571673',
};

const EMPLOYER_ABN = '51824753556';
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

/** Consecutive fortnightly payslips, oldest first, the last ending on 29 Nov 2026. */
export function buildFortnights(optionsList, sharedOptions = {}) {
  return optionsList.map((options, index) =>
    buildPayslip({
      periodEnd: addCalendarDays(
        '2026-11-29',
        14 * (index + 1 - optionsList.length),
      ),
      ...sharedOptions,
      ...options,
    }),
  );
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
