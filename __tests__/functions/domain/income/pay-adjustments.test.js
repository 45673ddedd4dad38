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

const EARLIER_PAYSLIP = buildPayslip({ periodEnd: '2026-11-15' });

test.each([
  ['a reversed overpayment', [3_000_000, -3_000_000], 7_800_000],
  [
    'a pay that was reversed and reissued',
    [280_000, -280_000, 300_000],
    7_800_000,
  ],
  ['a reissue whose original is not on file', [-280_000, 300_000], 7_800_000],
  ['only a reversal', [-280_000], 7_800_000],
  ['a negative adjustment', [320_000, -20_000], 7_800_000],
  ['a second pay under a quarter of the usual', [300_000, 74_999], 7_800_000],
  ['a second pay of a quarter of the usual', [300_000, 75_000], 1_950_000],
  ['a copy misread as ten times the pay', [300_000, 3_000_000], 7_800_000],
])(
  'assesses a $3,000 fortnight followed by %s',
  (description, amounts, expectedCents) => {
    const payslips = amounts.map(baseCents => buildPayslip({ baseCents }));

    expect(getIncomeCents([EARLIER_PAYSLIP, ...payslips])).toBe(expectedCents);
  },
);

test('cancels only one of two equal pays with a reversal', () => {
  const payslips = [300_000, -300_000, 300_000].map(baseCents =>
    buildPayslip({ baseCents }),
  );

  expect(getIncomeCents(payslips)).toBe(7_800_000);
});

test.each([
  ['an addition', 3_600_000, 7_800_000],
  ['a reissue', 3_330_000, 780_000],
])(
  'takes a small second pay for %s when its year to date is %i cents',
  (description, ytdGross, expectedCents) => {
    const payslips = [
      EARLIER_PAYSLIP,
      buildPayslip({ baseCents: 270_000, fields: { ytdGross: 3_570_000 } }),
      buildPayslip({ baseCents: 30_000, fields: { ytdGross } }),
    ];

    expect(getIncomeCents(payslips)).toBe(expectedCents);
  },
);

test.each([
  ['Ordinary hours adjustment', 7_800_000],
  ['Ordinary hours', 390_000],
])(
  'assesses the only period with a small second pay labelled %j',
  (label, expectedCents) => {
    const lines = [buildLine({ category: 'base', label, amountCents: 15_000 })];

    expect(
      getIncomeCents([buildPayslip(), buildPayslip({ baseCents: 0, lines })]),
    ).toBe(expectedCents);
  },
);

test('does not take an adjustment that prints only its own day for a pay period', () => {
  const adjustment = buildPayslip({
    baseCents: 15_000,
    periodEnd: '2026-12-04',
    fields: { periodStart: '2026-12-04' },
  });

  expect(getIncomeCents([...buildFortnights([{}, {}]), adjustment])).toBe(
    7_800_000,
  );
});

test('averages a casual’s small pay when the payslips print no period', () => {
  const payslips = buildFortnights([{}, {}, { baseCents: 30_000 }], {
    fields: { periodStart: null, periodEnd: null },
  });

  expect(getIncomeCents(payslips)).toBe(5_460_000);
});

test('flags a reversal with the id and fingerprint that version 1.0.0 stored', () => {
  const result = assessFile([
    buildPayslip({ id: 'a' }),
    buildPayslip({ id: 'b', baseCents: -300_000 }),
  ]);

  expect(findFinding(result, 'duplicateDocument')).toMatchObject({
    id: 'duplicateDocument_a_b',
    fingerprint: '["warning",-300000,300000]',
  });
});
