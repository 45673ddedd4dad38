import {
  assessFile,
  findFinding,
  getIncomeCents,
} from '../../../support/assessment.js';
import {
  buildFortnights,
  buildLine,
  buildPayslip,
} from '../../../support/builders.js';

function buildLeave(amountCents) {
  return buildLine({ category: 'base', label: 'Annual leave', amountCents });
}

describe('with four weeks of leave paid on top of a fortnight', () => {
  const lines = [buildLeave(600_000)];

  test('counts the base that the other payslip shows', () => {
    expect(getIncomeCents(buildFortnights([{}, { lines }]))).toBe(7_800_000);
  });

  test('counts the salary that the only payslip prints', () => {
    const payslip = buildPayslip({
      lines,
      fields: { annualSalary: 7_800_000 },
    });

    expect(getIncomeCents([payslip])).toBe(7_800_000);
  });

  test('counts the full-time hours that the only payslip prints', () => {
    const ordinary = buildLine({
      category: 'base',
      amountCents: 300_000,
      hours: 76,
    });
    const payslip = buildPayslip({ baseCents: 0, lines: [ordinary, ...lines] });

    expect(getIncomeCents([payslip])).toBe(7_800_000);
  });

  test('asks whether the pay has risen', () => {
    const result = assessFile(buildFortnights([{}, { lines }]));

    expect(findFinding(result, 'paidInAdvance').message).toContain(
      'Has the pay risen instead?',
    );
  });
});

test('counts one week of a weekly payslip whose period is three weeks', () => {
  const payslip = buildPayslip({
    payFrequency: 'weekly',
    baseCents: 420_000,
    fields: { periodStart: '2026-11-09' },
  });

  expect(getIncomeCents([payslip])).toBe(7_280_000);
});

test('keeps an ordinary pay whose period start is misread by a whole cycle', () => {
  const payslips = buildFortnights([
    {},
    { fields: { periodStart: '2026-11-02' } },
  ]);

  expect(getIncomeCents(payslips)).toBe(7_800_000);
});

test('averages a fortnight of leave with a part period', () => {
  const payslips = buildFortnights([
    { baseCents: 150_000 },
    { baseCents: 0, lines: [buildLeave(300_000)] },
  ]);

  expect(getIncomeCents(payslips)).toBe(5_850_000);
});

test('averages a rise of 20% that includes leave', () => {
  const payslips = buildFortnights([{}, {}, { lines: [buildLeave(60_000)] }]);

  expect(getIncomeCents(payslips)).toBe(8_320_000);
});
