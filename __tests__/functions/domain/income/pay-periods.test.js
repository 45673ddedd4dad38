import { assessFile } from '../../../support/assessment.js';
import { buildFortnights, buildPayslip } from '../../../support/builders.js';

// Base of $3,000 in the fortnights to 15 and 29 Nov, and overtime of $100 in the first.
const REGULAR_PAYSLIPS = buildFortnights([{ overtimeCents: 10_000 }, {}]);

test.each([
  [
    'a period one day later',
    { periodStart: '2026-11-17', periodEnd: '2026-11-30' },
  ],
  ['only its own day', { periodStart: '2026-12-04', periodEnd: '2026-12-04' }],
  ['no period', { periodStart: null, periodEnd: null }],
])(
  'adds off-cycle overtime that prints %s to the regular period',
  (description, fields) => {
    const offCycle = buildPayslip({
      baseCents: 0,
      overtimeCents: 10_000,
      payDate: '2026-12-04',
      fields,
    });

    expect(assessFile([...REGULAR_PAYSLIPS, offCycle]).annualIncomeCents).toBe(
      8_060_000,
    );
  },
);

test('treats a reissue whose period moved by a day as a duplicate', () => {
  const result = assessFile([
    buildPayslip({ overtimeCents: 50_000 }),
    buildPayslip({ overtimeCents: 50_000, periodEnd: '2026-11-28' }),
  ]);

  expect(result).toMatchObject({
    annualIncomeCents: 7_800_000,
    codes: ['duplicateDocument', 'singlePeriod'],
  });
});

test('keeps two periods that print the same boundary day', () => {
  const payslips = buildFortnights(
    [{}, { fields: { periodStart: '2026-11-15' } }],
    { overtimeCents: 10_000 },
  );

  expect(assessFile(payslips)).toMatchObject({
    annualIncomeCents: 8_060_000,
    codes: [],
  });
});

test.each(['overtimeCents', 'bonusCents'])(
  'does not take a reversal of %s for a second period',
  name => {
    const payslips = buildFortnights([{ [name]: 500_000 }, { [name]: -5000 }]);

    expect(assessFile(payslips)).toMatchObject({
      annualIncomeCents: 7_800_000,
      codes: ['singlePeriod'],
    });
  },
);

test.each([
  ['weekly', '2026-11-16', ['frequencyMismatch', 'paidInAdvance']],
  ['fortnightly', '2026-11-23', ['frequencyMismatch']],
  ['monthly', '2026-11-02', []],
])(
  'flags %s pay for %s to 29 Nov with %j',
  (payFrequency, periodStart, expectedCodes) => {
    const payslip = buildPayslip({ payFrequency, fields: { periodStart } });

    expect(assessFile([payslip]).codes).toEqual(expectedCodes);
  },
);

test('flags gross pay that counts as base because no earnings are itemised', () => {
  const payslip = buildPayslip({ baseCents: 0, fields: { grossPay: 300_000 } });

  expect(assessFile([payslip]).codes).toEqual(['earningsNotItemised']);
});
