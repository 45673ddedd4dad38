import {
  assessFile,
  findComponent,
  findFinding,
} from '../../../support/assessment.js';
import {
  OTHER_EMPLOYER,
  buildCompanyReturn,
  buildFortnights,
  buildIncomeStatement,
  buildLine,
  buildPayslip,
  buildTaxReturn,
} from '../../../support/builders.js';

const getIncomeCents = documents => assessFile(documents).annualIncomeCents;

test('counts a pay rise without its back pay', () => {
  const payslips = buildFortnights([
    { baseCents: 300_000 },
    { baseCents: 340_000, otherCents: 160_000 },
    { baseCents: 340_000 },
  ]);

  expect(getIncomeCents(payslips)).toBe(8_840_000);
});

test('averages a casual’s weeks when some are not on file', () => {
  const payslips = [
    { periodEnd: '2026-10-11', baseCents: 90_000 },
    { periodEnd: '2026-11-01', baseCents: 40_000 },
    { periodEnd: '2026-11-29', baseCents: 110_000 },
  ].map(week => buildPayslip({ ...week, payFrequency: 'weekly' }));

  expect(getIncomeCents(payslips)).toBe(4_160_000);
});

describe('after a change of job', () => {
  const payslips = [
    buildPayslip({ periodEnd: '2026-10-18', fields: OTHER_EMPLOYER }),
    ...buildFortnights([{}, {}], { baseCents: 340_000 }),
  ];
  const leavePayout = buildPayslip({
    baseCents: 0,
    otherCents: 500_000,
    fields: OTHER_EMPLOYER,
  });

  test('a late leave payout does not keep the old job current', () => {
    expect(getIncomeCents([...payslips, leavePayout])).toBe(8_840_000);
  });

  test('a bonus for the half year does not extend the new job back', () => {
    const bonus = buildPayslip({
      periodEnd: '2026-10-31',
      baseCents: 0,
      bonusCents: 500_000,
      fields: { periodStart: '2026-05-01' },
    });

    expect(getIncomeCents([...payslips, bonus])).toBe(8_840_000);
  });

  test('the flag has the fingerprint that version 1.0.0 stored', () => {
    const result = assessFile([...payslips, leavePayout]);

    expect(findFinding(result, 'employerMismatch').fingerprint).toBe(
      '["warning",true]',
    );
  });
});

test('multiplies monthly commission payslips by 12 beside fortnightly base', () => {
  const documents = [
    ...['2026-10-04', '2026-10-18', '2026-11-01'].map(periodEnd =>
      buildPayslip({ periodEnd }),
    ),
    ...['2026-09-30', '2026-10-31'].map(periodEnd =>
      buildPayslip({
        periodEnd,
        payFrequency: 'monthly',
        baseCents: 0,
        commissionCents: 300_000,
      }),
    ),
  ];

  expect(findComponent(assessFile(documents), 'commission').includedCents).toBe(
    3_600_000,
  );
});

test('leaves cashed-out leave out of an income statement’s base', () => {
  const statement = buildIncomeStatement({
    fields: { grossPay: 7_500_000 },
    lines: [buildLine({ category: 'other', amountCents: 500_000 })],
  });

  expect(getIncomeCents([statement])).toBe(7_000_000);
});

test('leaves out a former business that the applicant’s latest return does not show', () => {
  const documents = [
    buildPayslip(),
    buildTaxReturn({ financialYear: 2025, businessNetCents: 9_000_000 }),
    buildTaxReturn({ fields: { salaryAndWages: 7_500_000 } }),
  ];

  expect(getIncomeCents(documents)).toBe(7_800_000);
});

test('counts a company whose return is a year behind the director’s own', () => {
  const documents = [
    buildPayslip(),
    buildCompanyReturn({ financialYear: 2025, businessNetCents: 2_000_000 }),
    buildTaxReturn({ fields: { salaryAndWages: 7_500_000 } }),
  ];

  expect(getIncomeCents(documents)).toBe(9_800_000);
});

test('takes half of a half-owned company’s loss from the director’s wage', () => {
  const companyReturn = buildCompanyReturn({
    businessNetCents: -4_000_000,
    fields: { ownershipPct: 50 },
  });

  expect(getIncomeCents([buildPayslip(), companyReturn])).toBe(5_800_000);
});
