import {
  assessFile,
  findComponent,
  getIncomeCents,
} from '../../../support/assessment.js';
import {
  buildCompanyReturn,
  buildFortnights,
  buildIncomeStatement,
  buildLine,
  buildPayslip,
  buildTaxReturn,
} from '../../../support/builders.js';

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

test('does not dilute overtime with a bonus payslip for the same days', () => {
  const bonus = buildPayslip({
    periodEnd: '2026-11-30',
    baseCents: 0,
    bonusCents: 500_000,
    fields: { periodStart: '2026-06-01' },
  });
  const payslips = buildFortnights([{}, {}], { overtimeCents: 30_000 });

  expect(getIncomeCents([...payslips, bonus])).toBe(8_580_000);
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

test('keeps a business loss while the latest return shows turnover and no net', () => {
  const documents = [
    buildPayslip(),
    buildTaxReturn({ financialYear: 2025, businessNetCents: -1_500_000 }),
    buildTaxReturn({ fields: { businessIncome: 4_000_000 } }),
  ];

  expect(getIncomeCents(documents)).toBe(6_300_000);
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
