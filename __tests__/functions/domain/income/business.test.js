import { assessFile, findComponent } from '../../../support/assessment.js';
import {
  SOLE_TRADER,
  buildBusinessYears,
  buildCompanyReturn,
  buildLine,
  buildPayslip,
  buildProfitAndLoss,
  buildTaxReturn,
} from '../../../support/builders.js';

function assessBusiness(documents) {
  return assessFile(documents, { applicant: SOLE_TRADER });
}

test.each([
  [[10_000_000, 8_000_000], 9_000_000, []],
  [[10_000_000, 7_999_900], 7_999_900, ['incomeDeclined']],
  [[6_000_000, -1_000_000], -1_000_000, ['incomeDeclined']],
  [[-1_000_000, -1_200_000], -1_100_000, []],
  [[-1_000_000, -1_200_100], -1_200_100, ['incomeDeclined']],
  [[0, -500_000], -500_000, ['incomeDeclined']],
  [[10_000_000, 12_000_000], 11_000_000, []],
  [[10_000_000, 12_000_200], 11_000_100, ['incomeIncreased']],
  [[9_000_000], 9_000_000, ['singleTaxYear']],
  [[1_000_000, 9_000_000, 10_000_000], 9_500_000, []],
])(
  'assesses yearly nets of %j cents as %i',
  (amounts, annualIncomeCents, codes) => {
    expect(assessBusiness(buildBusinessYears(amounts))).toMatchObject({
      annualIncomeCents,
      codes,
    });
  },
);

test('averages two years with their depreciation', () => {
  const documents = [
    buildTaxReturn({
      financialYear: 2025,
      businessNetCents: 8_000_000,
      depreciationCents: 1_000_000,
    }),
    buildTaxReturn({ businessNetCents: 9_000_000, depreciationCents: 600_000 }),
  ];

  expect(assessBusiness(documents).annualIncomeCents).toBe(9_300_000);
});

test('measures a fall after included add-backs', () => {
  const documents = [
    buildTaxReturn({ financialYear: 2025, businessNetCents: 10_000_000 }),
    buildTaxReturn({
      businessNetCents: 6_000_000,
      depreciationCents: 3_000_000,
    }),
  ];

  expect(assessBusiness(documents)).toMatchObject({
    annualIncomeCents: 9_500_000,
    codes: [],
  });
});

test('lists interest at 0%', () => {
  const result = assessBusiness([
    buildTaxReturn({ businessNetCents: 9_000_000, interestCents: 400_000 }),
  ]);

  expect(findComponent(result, 'interest')).toMatchObject({
    annualCents: 400_000,
    includePct: 0,
  });
});

test('counts an add-back that the user entered', () => {
  const lines = [
    buildLine({ type: 'addBack', category: 'other', amountCents: 250_000 }),
  ];

  expect(
    assessBusiness([buildTaxReturn({ businessNetCents: 9_000_000, lines })])
      .annualIncomeCents,
  ).toBe(9_250_000);
});

test('subtracts a side business’s loss from salary', () => {
  expect(
    assessFile([buildPayslip(), ...buildBusinessYears([6_000_000, -1_000_000])])
      .annualIncomeCents,
  ).toBe(6_800_000);
});

test('does not take an employee’s zero business figure for a business', () => {
  expect(
    assessFile([buildPayslip(), buildTaxReturn({ businessNetCents: 0 })]).codes,
  ).toEqual([]);
});

test('counts the lower of two returns for one year', () => {
  const documents = [
    ...buildBusinessYears([8_000_000, 9_000_000]),
    buildTaxReturn({ businessNetCents: 8_000_000 }),
  ];

  expect(assessBusiness(documents)).toMatchObject({
    annualIncomeCents: 8_000_000,
    codes: ['yearFiguresDiffer'],
  });
});

describe('profit and loss statements', () => {
  const priorReturn = buildTaxReturn({
    financialYear: 2025,
    businessNetCents: 8_000_000,
  });

  test('stands in for a year with no return', () => {
    expect(assessBusiness([priorReturn, buildProfitAndLoss()])).toMatchObject({
      annualIncomeCents: 8_500_000,
      codes: ['unauditedFigures'],
    });
  });

  test('is not counted beside the return for its year', () => {
    const documents = [
      ...buildBusinessYears([8_000_000, 8_000_000]),
      buildProfitAndLoss(),
    ];

    expect(assessBusiness(documents)).toMatchObject({
      annualIncomeCents: 8_000_000,
      codes: [],
    });
  });

  test('is not counted for part of a year', () => {
    const partYear = buildProfitAndLoss({
      periodStart: '2025-07-01',
      periodEnd: '2025-12-31',
    });

    expect(assessBusiness([priorReturn, partYear]).annualIncomeCents).toBe(
      8_000_000,
    );
  });

  test('is not counted for a year that has not ended', () => {
    expect(
      assessBusiness([priorReturn, buildProfitAndLoss({ financialYear: 2027 })])
        .annualIncomeCents,
    ).toBe(8_000_000);
  });

  test('is a separate business when its ABN differs', () => {
    const documents = [
      ...buildBusinessYears([8_000_000]),
      buildProfitAndLoss({ abn: '83914571673' }),
    ];

    expect(assessBusiness(documents).annualIncomeCents).toBe(17_000_000);
  });

  test.each([
    ['an earlier', [50, null]],
    ['a later', [null, 50]],
  ])('takes the ownership share of %s statement', (description, sharePcts) => {
    const statements = sharePcts.map((ownershipPct, index) =>
      buildProfitAndLoss({ financialYear: 2025 + index, ownershipPct }),
    );

    expect(assessBusiness(statements).annualIncomeCents).toBe(4_500_000);
  });

  test('takes the ownership share of the company’s return', () => {
    const companyReturn = buildCompanyReturn({
      financialYear: 2025,
      fields: { ownershipPct: 50 },
    });

    expect(
      assessBusiness([companyReturn, buildProfitAndLoss()]).annualIncomeCents,
    ).toBe(4_625_000);
  });
});

describe('company returns', () => {
  test('shows the whole profit until the share is entered', () => {
    expect(assessBusiness([buildCompanyReturn()])).toMatchObject({
      annualIncomeCents: 9_500_000,
      codes: ['ownershipUnconfirmed', 'singleTaxYear'],
    });
  });

  test('applies the share to profit and add-backs', () => {
    const companyReturn = buildCompanyReturn({
      depreciationCents: 500_000,
      fields: { ownershipPct: 50 },
    });

    expect(assessBusiness([companyReturn]).annualIncomeCents).toBe(5_000_000);
  });

  test('excludes a sole trader business with no figure for the latest year', () => {
    const documents = [
      buildTaxReturn({
        financialYear: 2025,
        businessNetCents: 9_000_000,
        fields: { businessName: 'Raman Joinery' },
      }),
      buildCompanyReturn({ fields: { ownershipPct: 100 } }),
    ];

    expect(assessBusiness(documents)).toMatchObject({
      annualIncomeCents: 9_500_000,
      codes: ['businessInactive', 'singleTaxYear'],
    });
  });
});

test('adds two trusts that share a trustee and have their own ABNs', () => {
  const returns = [
    { taxpayerName: 'Raman Pty Ltd ATF Raman Trust', abn: '83914571673' },
    { taxpayerName: 'Raman Pty Ltd ATF Acacia Trust', abn: '53004085616' },
  ].map(fields => buildCompanyReturn({ subtype: 'trustReturn', fields }));

  expect(assessBusiness(returns).annualIncomeCents).toBe(19_000_000);
});

test('a fall into loss is titled as a loss, not as over 100% lower', () => {
  const { findings } = assessBusiness(
    buildBusinessYears([6_000_000, -1_000_000]),
  );

  expect(findings[0].title).toBe('Latest year is a loss');
});

test('the summary of a part-owned company gives the share', () => {
  const { sources } = assessBusiness([
    buildCompanyReturn({ fields: { ownershipPct: 60 } }),
  ]);

  expect(sources[0].summary).toBe('Company · 1 tax year · 60% share');
});

describe('with the business net set to 0%', () => {
  const documents = [
    buildTaxReturn({
      businessNetCents: 9_000_000,
      depreciationCents: 1_000_000,
    }),
  ];

  function assessWithOverrides(pctByKey) {
    const assessment = assessBusiness(documents);
    const inclusionOverrides = Object.fromEntries(
      Object.entries(pctByKey).map(([key, pct]) => [
        findComponent(assessment, key).id,
        pct,
      ]),
    );
    return assessFile(documents, {
      applicant: { ...SOLE_TRADER, inclusionOverrides },
    });
  }

  test('defaults the add-backs to 0%', () => {
    expect(assessWithOverrides({ businessNet: 0 }).annualIncomeCents).toBe(0);
  });

  test('keeps the user’s percentage for an add-back', () => {
    expect(
      assessWithOverrides({ businessNet: 0, depreciation: 50 })
        .annualIncomeCents,
    ).toBe(500_000);
  });
});
