import {
  assessFile,
  findFinding,
  getIncomeCents,
} from '../../../support/assessment.js';
import {
  buildCompanyReturn,
  buildPayslip,
  buildTaxReturn,
} from '../../../support/builders.js';

/** The applicant's company now pays them $120,000. Their return shows `salaryCents`. */
function buildDirectorFile({
  salaryCents,
  profitCents = 13_000_000,
  ownershipPct = 100,
}) {
  return [
    buildPayslip({
      payFrequency: 'monthly',
      baseCents: 1_000_000,
      fields: {
        employerName: 'Raman Joinery Pty Ltd',
        employerAbn: '83914571673',
      },
    }),
    buildCompanyReturn({
      businessNetCents: profitCents,
      fields: { ownershipPct },
    }),
    buildTaxReturn({ fields: { salaryAndWages: salaryCents } }),
  ];
}

test.each([
  ['adds a wage that rose by 20%', { salaryCents: 10_000_000 }, 25_000_000],
  [
    'leaves out a wage that began after the return',
    { salaryCents: null },
    13_000_000,
  ],
  [
    'leaves out the rise in a wage that doubled',
    { salaryCents: 6_000_000 },
    19_000_000,
  ],
  [
    'leaves out no more than the profit',
    { salaryCents: 0, profitCents: 3_000_000 },
    12_000_000,
  ],
  [
    'leaves out only the applicant’s share of the rise',
    { salaryCents: 0, ownershipPct: 50 },
    12_500_000,
  ],
])('%s', (description, options, expectedCents) => {
  expect(getIncomeCents(buildDirectorFile(options))).toBe(expectedCents);
});

test('asks whether the business can pay both', () => {
  const result = assessFile(buildDirectorFile({ salaryCents: null }));

  expect(findFinding(result, 'ownerWageIncreased').message).toContain(
    'Has the business grown enough to pay both?',
  );
});

test.each([
  ['includes the wage', { 'employment-abn-83914571673_base': 100 }, 25_000_000],
  [
    'excludes the profit',
    { 'business-abn-83914571673_businessNet': 0 },
    12_000_000,
  ],
])(
  'counts the whole wage when the user %s',
  (description, inclusionOverrides, expectedCents) => {
    const documents = buildDirectorFile({ salaryCents: 0 });

    expect(
      getIncomeCents(documents, { applicant: { inclusionOverrides } }),
    ).toBe(expectedCents);
  },
);
