import { assessFile, findFinding } from '../../../support/assessment.js';
import {
  buildDocument,
  buildLine,
  buildPayslip,
  buildTaxReturn,
} from '../../../support/builders.js';

function buildRent(overrides) {
  return buildLine({
    type: 'otherIncome',
    category: 'rent',
    label: '12 Acacia St',
    amountCents: 2_000_000,
    frequency: 'annual',
    ...overrides,
  });
}

function buildRentStatement(periodEnd, lineOverrides) {
  return buildDocument({
    fields: { periodEnd },
    lines: [buildRent(lineOverrides)],
  });
}

test('counts rent entered against a document', () => {
  const rent = buildRent({ amountCents: 50_000, frequency: 'weekly' });

  expect(
    assessFile([buildPayslip(), buildDocument({ lines: [rent] })])
      .annualIncomeCents,
  ).toBe(10_400_000);
});

test('counts rent once when its descriptions differ only by year', () => {
  const documents = [
    buildRentStatement('2025-06-30', { label: 'Rent 2024–25' }),
    buildRentStatement('2026-06-30', { label: 'Rent FY26' }),
  ];

  expect(assessFile(documents).annualIncomeCents).toBe(2_000_000);
});

describe('with the same rent on two years’ returns', () => {
  const returns = [
    buildTaxReturn({ lines: [buildRent({ amountCents: 2_400_000 })] }),
    buildTaxReturn({
      id: 'older',
      financialYear: 2025,
      lines: [buildRent({ id: 'line' })],
    }),
  ];
  const applicant = { inclusionOverrides: { 'other-older-line_rent': 80 } };

  test('counts only the later year', () => {
    expect(assessFile(returns).annualIncomeCents).toBe(2_400_000);
  });

  test('flags the older entry', () => {
    expect(
      findFinding(assessFile(returns), 'otherIncomeRepeated'),
    ).toMatchObject({ severity: 'warning', documentId: 'older' });
  });

  test('counts the older entry at the user’s percentage', () => {
    expect(assessFile(returns, { applicant }).annualIncomeCents).toBe(
      4_000_000,
    );
  });

  test('gives the older entry’s overridden percentage in the flag', () => {
    expect(
      findFinding(assessFile(returns, { applicant }), 'otherIncomeRepeated')
        .message,
    ).toContain('This entry is set to 80%');
  });
});

test.each([
  [
    'a label that differs in case and punctuation',
    { label: '12 ACACIA ST.' },
    2_000_000,
  ],
  ['a fuller address', { label: 'Rent, 12 Acacia Street, Ryde' }, 2_000_000],
  ['another label', { label: '14 Acacia St' }, 4_000_000],
  ['another category', { category: 'other' }, 4_000_000],
])('assesses a later entry with %s', (description, overrides, expected) => {
  const documents = [
    buildRentStatement('2026-09-30'),
    buildRentStatement('2026-10-31', overrides),
  ];

  expect(assessFile(documents).annualIncomeCents).toBe(expected);
});

test.each([
  ['the same date', '2026-10-31'],
  ['no date', null],
])(
  'counts the lower entry when its document has %s',
  (description, periodEnd) => {
    const documents = [
      buildRentStatement('2026-10-31'),
      buildRentStatement(periodEnd, {
        amountCents: 150_000,
        frequency: 'monthly',
      }),
    ];

    expect(assessFile(documents).annualIncomeCents).toBe(1_800_000);
  },
);

test('adds entries with one label on one document', () => {
  const document = buildDocument({ lines: [buildRent(), buildRent()] });

  expect(assessFile([document]).annualIncomeCents).toBe(4_000_000);
});

test.each([
  ['older', '2026-06-30', 4_000_000],
  ['newer', '2026-11-30', 3_800_000],
  ['undated and lower', null, 3_800_000],
])(
  'counts either two properties or their total when the total is %s',
  (description, periodEnd, expectedCents) => {
    const documents = [
      buildRentStatement(periodEnd, {
        label: 'Gross rent',
        amountCents: 3_800_000,
      }),
      buildRentStatement('2026-09-30'),
      buildRentStatement('2026-10-31', { label: '7 Banksia Rd' }),
    ];

    expect(assessFile(documents).annualIncomeCents).toBe(expectedCents);
  },
);
