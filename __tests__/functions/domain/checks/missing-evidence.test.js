import { assessFile, findCheck } from '../../../support/assessment.js';
import {
  buildBankStatement,
  buildFortnights,
  buildPayslip,
} from '../../../support/builders.js';

test.each([
  ['depositMissing', { netPay: null }],
  ['depositNotCovered', { netPay: null }],
  ['nameMismatch', { employeeName: null }],
  ['payslipStale', { payDate: null, periodEnd: null }],
])('says that %s skipped a payslip with %j', (code, fields) => {
  const result = assessFile([
    ...buildFortnights([{ fields }, {}]),
    buildBankStatement(),
  ]);

  expect(findCheck(result, code).summary).toContain('1 not checked');
});

test.each([
  ['totalsMismatch', 'earnings lines', { fields: { grossPay: 300_000 } }],
  ['withholdingLow', 'taxable pay', { fields: { grossPay: 0 } }],
  ['superLow', 'base', { bonusCents: 500_000, fields: { superannuation: 0 } }],
])('does not run %s on a payslip with no %s', (code, description, options) => {
  const result = assessFile([buildPayslip({ baseCents: 0, ...options })]);

  expect(findCheck(result, code).status).toBe('notRun');
});

test('does not run ytdDiscontinuity when an unprinted pay date may be in July', () => {
  const result = assessFile([
    buildPayslip({
      periodEnd: '2026-06-14',
      payDate: null,
      fields: { ytdGross: 7_800_000 },
    }),
    buildPayslip({
      periodEnd: '2026-06-28',
      payDate: null,
      fields: { ytdGross: 300_000 },
    }),
  ]);

  expect(findCheck(result, 'ytdDiscontinuity').status).toBe('notRun');
});

test('does not pass the age of a payslip whose only date is months ahead', () => {
  const payslip = buildPayslip({ periodEnd: '2027-11-28', payDate: null });

  expect(assessFile([payslip]).codes).toEqual(['payDateInFuture']);
});
