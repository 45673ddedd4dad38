import { assessFile, findComponent } from '../../../support/assessment.js';
import {
  buildFortnights,
  buildLine,
  buildPayslip,
} from '../../../support/builders.js';

function assessAmounts(name, amounts) {
  return assessFile(buildFortnights(amounts.map(cents => ({ [name]: cents }))));
}

describe('base', () => {
  test.each([
    [[300_000], 7_800_000, []],
    [[300_000, 300_000], 7_800_000, []],
    [[300_000, 340_000, 340_000], 8_840_000, []],
    [[200_000, 120_000, 260_000], 5_026_667, ['baseVaries']],
    [[340_000, 300_000], 7_800_000, ['baseVaries']],
    [[300_000, 340_000], 8_320_000, ['baseVaries']],
    [[300_000, 303_000], 7_878_000, []],
    [[300_000, 303_001], 7_839_013, ['baseVaries']],
  ])(
    'annualises fortnights of %j cents to %i',
    (amounts, annualIncomeCents, codes) => {
      expect(assessAmounts('baseCents', amounts)).toMatchObject({
        annualIncomeCents,
        codes,
      });
    },
  );

  test('counts the latest base when its printed annual salary agrees', () => {
    const documents = buildFortnights([
      {},
      { baseCents: 340_000, fields: { annualSalary: 8_840_000 } },
    ]);

    expect(assessFile(documents).annualIncomeCents).toBe(8_840_000);
  });

  test('counts paid leave as base', () => {
    const leave = buildLine({
      category: 'base',
      label: 'Annual leave',
      amountCents: 90_000,
    });

    expect(
      assessFile([buildPayslip({ baseCents: 210_000, lines: [leave] })])
        .annualIncomeCents,
    ).toBe(7_800_000);
  });

  test.each([
    ['weekly', 15_600_000],
    ['fourWeekly', 3_900_000],
    ['halfMonthly', 7_200_000],
    ['monthly', 3_600_000],
  ])('annualises 300000 cents paid %s', (payFrequency, annualCents) => {
    expect(assessFile([buildPayslip({ payFrequency })]).annualIncomeCents).toBe(
      annualCents,
    );
  });

  test('does not count a payslip whose frequency is unknown', () => {
    expect(assessFile([buildPayslip({ payFrequency: null })])).toMatchObject({
      annualIncomeCents: 0,
      codes: ['valueMissing'],
    });
  });

  test('counts the earnings lines of a payslip whose printed gross disagrees', () => {
    expect(
      assessFile([buildPayslip({ fields: { grossPay: 400_000 } })])
        .annualIncomeCents,
    ).toBe(7_800_000);
  });

  test('counts gross as base when there are no earnings lines', () => {
    expect(
      assessFile([
        buildPayslip({ baseCents: 0, fields: { grossPay: 300_000 } }),
      ]).annualIncomeCents,
    ).toBe(7_800_000);
  });

  test('does not average a bonus-only payslip into base', () => {
    const documents = buildFortnights([
      {},
      {},
      { baseCents: 0, bonusCents: 500_000 },
    ]);

    expect(assessFile(documents).annualIncomeCents).toBe(7_800_000);
  });
});

describe('variable pay', () => {
  test.each(['overtime', 'allowance', 'commission'])(
    'counts a period without %s in its average',
    category => {
      const result = assessAmounts(`${category}Cents`, [40_000, 0, 20_000]);

      expect(findComponent(result, category).includedCents).toBe(520_000);
    },
  );

  test('shows the working of an average', () => {
    const result = assessAmounts('overtimeCents', [40_000, 0, 20_000]);

    expect(findComponent(result, 'overtime').calculationSteps).toEqual([
      '($400 + $0 + $200) ÷ 3 × 26 = $5,200',
    ]);
  });

  test('excludes overtime seen in one period', () => {
    expect(assessAmounts('overtimeCents', [0, 40_000])).toMatchObject({
      annualIncomeCents: 7_800_000,
      codes: ['singlePeriod'],
    });
  });

  test('does not take a year-to-date column for a second period', () => {
    const overtime = buildLine({
      category: 'overtime',
      amountCents: 40_000,
      ytdCents: 480_000,
    });

    expect(
      findComponent(
        assessFile([buildPayslip({ lines: [overtime] })]),
        'overtime',
      ).includePct,
    ).toBe(0);
  });

  test('sums a bonus that some periods do not pay', () => {
    expect(
      findComponent(assessAmounts('bonusCents', [500_000, 0, 500_000]), 'bonus')
        .includedCents,
    ).toBe(1_000_000);
  });

  test('multiplies a bonus that every consecutive period pays', () => {
    expect(
      findComponent(assessAmounts('bonusCents', [10_000, 30_000]), 'bonus')
        .includedCents,
    ).toBe(520_000);
  });

  test('does not multiply the bonus of a single payslip', () => {
    expect(
      findComponent(assessAmounts('bonusCents', [500_000]), 'bonus')
        .annualCents,
    ).toBe(500_000);
  });

  test.each(['bonus', 'commission'])(
    'sums %s when the periods have gaps',
    category => {
      const [first, , third] = buildFortnights([{}, {}, {}], {
        [`${category}Cents`]: 500_000,
      });

      expect(
        findComponent(assessFile([first, third]), category).includedCents,
      ).toBe(1_000_000);
    },
  );

  test('weights periods by length when the pay frequency changed', () => {
    const documents = [
      buildPayslip({
        periodEnd: '2026-11-15',
        payFrequency: 'weekly',
        baseCents: 150_000,
        overtimeCents: 10_000,
      }),
      buildPayslip({ overtimeCents: 50_000 }),
    ];

    expect(findComponent(assessFile(documents), 'overtime').annualCents).toBe(
      1_040_000,
    );
  });
});

test('lists other pay as an annual amount at 0%', () => {
  expect(
    findComponent(assessAmounts('otherCents', [15_000, 25_000]), 'other'),
  ).toMatchObject({ annualCents: 40_000, includePct: 0 });
});

test('counts neither reimbursements nor employer super', () => {
  const payslip = buildPayslip({
    lines: [buildLine({ type: 'reimbursement', amountCents: 9000 })],
    fields: { superannuation: 36_000 },
  });

  expect(assessFile([payslip]).annualIncomeCents).toBe(7_800_000);
});

test('counts gross before salary sacrifice', () => {
  const sacrifice = buildLine({
    type: 'deduction',
    category: 'salarySacrifice',
    amountCents: 20_000,
  });

  expect(
    assessFile([buildPayslip({ lines: [sacrifice] })]).annualIncomeCents,
  ).toBe(7_800_000);
});

test('rounds the total once and not each component', () => {
  const documents = buildFortnights([
    { overtimeCents: 100, allowanceCents: 100 },
    {},
    { overtimeCents: 100, allowanceCents: 100 },
  ]);

  // Each component is 1,733.33 cents.
  expect(assessFile(documents).annualIncomeCents).toBe(7_803_467);
});
