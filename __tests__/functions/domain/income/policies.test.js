import {
  CONSERVATIVE_POLICY,
  STANDARD_POLICY,
  policySchema,
  resolvePolicy,
} from '../../../../functions/domain/policies/index.js';
import { assessFile, findComponent } from '../../../support/assessment.js';
import {
  SOLE_TRADER,
  buildBusinessYears,
  buildFortnights,
  buildLine,
  buildPayslip,
} from '../../../support/builders.js';

test.each([
  [
    'overtime',
    buildFortnights([{ overtimeCents: 40_000 }, {}, { overtimeCents: 20_000 }]),
    [8_320_000, 8_216_000],
  ],
  [
    'casual pay',
    [
      buildPayslip({
        baseCents: 200_000,
        fields: { employmentBasis: 'casual' },
      }),
    ],
    [5_200_000, 4_800_000],
  ],
  [
    'growing profit',
    buildBusinessYears([5_000_000, 15_000_000]),
    [10_000_000, 6_000_000],
  ],
])(
  'assesses %s under Standard and Conservative',
  (description, documents, totals) => {
    const results = [STANDARD_POLICY, CONSERVATIVE_POLICY].map(policy =>
      assessFile(documents, { policy }),
    );

    expect(results.map(result => result.annualIncomeCents)).toEqual(totals);
  },
);

test.each([
  [{ businessMethod: 'latest' }, 11_000_000],
  [{ businessMethod: 'lower' }, 10_000_000],
  [{ businessMethod: 'latest', growthCapPct: 5 }, 10_500_000],
  [{ growthCapPct: 0 }, 10_000_000],
  [{ growthCapPct: 20 }, 10_500_000],
])('assesses a 10 percent rise in profit with %j', (settings, annualCents) => {
  const result = assessFile(buildBusinessYears([10_000_000, 11_000_000]), {
    applicant: SOLE_TRADER,
    policy: { ...STANDARD_POLICY, ...settings },
  });

  expect(result.annualIncomeCents).toBe(annualCents);
});

test('does not discount a business loss', () => {
  const policy = {
    ...STANDARD_POLICY,
    defaultPcts: { ...STANDARD_POLICY.defaultPcts, businessNet: 80 },
  };

  expect(
    assessFile(buildBusinessYears([-1_000_000]), { policy }).annualIncomeCents,
  ).toBe(-1_000_000);
});

test.each([
  ['year to date after seven fortnights', '2026-09-20', 260_000],
  ['the payslips after six fortnights', '2026-09-06', 1_040_000],
])(
  'takes overtime from %s under a year-to-date policy',
  (description, periodEnd, annualCents) => {
    const lines = [
      buildLine({
        category: 'overtime',
        amountCents: 40_000,
        ytdCents: 70_000,
      }),
    ];

    const result = assessFile([buildPayslip({ periodEnd, lines })], {
      policy: { ...STANDARD_POLICY, variablePayMethod: 'ytd' },
    });

    expect(findComponent(result, 'overtime').annualCents).toBe(annualCents);
  },
);

test('falls back to Standard for a deleted policy', () => {
  expect(resolvePolicy('deleted', []).name).toBe('Standard');
});

test('accepts policy numbers as typed', () => {
  const input = {
    ...STANDARD_POLICY,
    name: 'Lender A',
    casualWeeksPerYear: '46',
    growthCapPct: '15%',
  };

  expect(policySchema.parse(input)).toMatchObject({
    casualWeeksPerYear: 46,
    growthCapPct: 15,
  });
});

test.each([
  [{ name: 'standard' }, 'A built-in policy already has this name'],
  [{ casualWeeksPerYear: 53 }, 'Enter a whole number from 26 to 52'],
  [{ defaultPcts: { base: 100 } }, 'Enter a whole number from 0 to 100'],
])('rejects a policy with %j', (change, message) => {
  const { error } = policySchema.safeParse({
    ...STANDARD_POLICY,
    name: 'Lender A',
    ...change,
  });

  expect(error.issues[0].message).toBe(message);
});

test('caps growth after a loss at zero, not at a smaller loss', () => {
  const result = assessFile(buildBusinessYears([-1_000_000, 9_000_000]), {
    applicant: SOLE_TRADER,
    policy: CONSERVATIVE_POLICY,
  });

  expect(result.annualIncomeCents).toBe(0);
});

test.each([
  ['casual', 'partTime'],
  ['partTime', 'casual'],
])(
  'counts a job as casual when payslips of one date say %s and %s',
  (...bases) => {
    const payslips = bases.map(employmentBasis =>
      buildPayslip({ fields: { employmentBasis } }),
    );

    expect(
      assessFile(payslips, { policy: CONSERVATIVE_POLICY }).annualIncomeCents,
    ).toBe(7_200_000);
  },
);
