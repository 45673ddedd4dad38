import {
  assessFile,
  findComponent,
  findFinding,
} from '../../../support/assessment.js';
import {
  OCR_PAGES,
  OTHER_EMPLOYER,
  buildEmploymentLetter,
  buildFortnights,
  buildIncomeStatement,
  buildLine,
  buildPayslip,
  buildTaxReturn,
} from '../../../support/builders.js';

describe('employers', () => {
  test.each([
    ['the same ABN', { fields: { employerName: 'Brand' } }],
    [
      'the same name',
      { fields: { employerName: 'WATTLEBROOK HEALTH', employerAbn: null } },
    ],
    [
      'a trading name',
      {
        fields: {
          employerName: 'WH Group Pty Ltd trading as Wattlebrook Health',
          employerAbn: null,
        },
      },
    ],
    [
      'a name with one misread letter',
      {
        pages: OCR_PAGES,
        fields: { employerName: 'Wattlebrook Heaith', employerAbn: null },
      },
    ],
    ['no employer', { fields: { employerName: null, employerAbn: null } }],
  ])('counts a payslip with %s in the same source', (description, options) => {
    expect(
      assessFile(buildFortnights([{}, options, {}])).annualIncomeCents,
    ).toBe(7_800_000);
  });

  test('keeps similar names apart when their valid ABNs differ', () => {
    const similar = buildPayslip({
      pages: OCR_PAGES,
      fields: { ...OTHER_EMPLOYER, employerName: 'Wattlebrook Wealth' },
    });

    expect(assessFile([buildPayslip(), similar]).sources).toHaveLength(2);
  });

  test.each([
    [14, '2026-11-29', 9_100_000],
    [13, '2026-11-30', 7_800_000],
  ])(
    'assesses a second job that overlaps by %i days',
    (dayCount, periodEnd, annualCents) => {
      const secondJob = buildPayslip({
        periodEnd,
        baseCents: 50_000,
        fields: OTHER_EMPLOYER,
      });

      expect(assessFile([buildPayslip(), secondJob]).annualIncomeCents).toBe(
        annualCents,
      );
    },
  );

  const JOB_CHANGE = buildFortnights([
    { fields: OTHER_EMPLOYER },
    { baseCents: 340_000 },
  ]);

  test('excludes an earlier job', () => {
    expect(assessFile(JOB_CHANGE).annualIncomeCents).toBe(8_840_000);
  });

  test('asks whether an excluded job continues', () => {
    expect(
      findFinding(assessFile(JOB_CHANGE), 'employerMismatch').message,
    ).toContain('Does the job with Quillby Hotels Pty Ltd continue?');
  });

  test.each([
    ['Quillby Hotels', 7_800_000],
    [null, 8_840_000],
  ])(
    'chooses the primary source when the recorded employer is %j',
    (employerName, annualCents) => {
      expect(
        assessFile(JOB_CHANGE, { applicant: { employerName } })
          .annualIncomeCents,
      ).toBe(annualCents);
    },
  );
});

describe('pay periods', () => {
  test('counts the lower of two payslips for one period', () => {
    expect(
      assessFile([buildPayslip({ baseCents: 340_000 }), buildPayslip()]),
    ).toMatchObject({
      annualIncomeCents: 7_800_000,
      codes: ['duplicateDocument'],
    });
  });

  test('takes the lower annual amount when two copies differ only in frequency', () => {
    expect(
      assessFile([buildPayslip({ payFrequency: 'weekly' }), buildPayslip()])
        .annualIncomeCents,
    ).toBe(7_800_000);
  });

  test('matches a copy with no period end by its pay date', () => {
    const copy = buildPayslip({
      fields: { periodStart: null, periodEnd: null },
    });

    expect(assessFile([buildPayslip(), copy]).codes).toEqual([
      'duplicateDocument',
    ]);
  });

  test('adds an off-cycle pay to its period', () => {
    const offCycle = buildPayslip({
      payDate: '2026-12-04',
      baseCents: 0,
      overtimeCents: 20_000,
    });

    expect(
      assessFile([
        ...buildFortnights([{ overtimeCents: 40_000 }, {}]),
        offCycle,
      ]),
    ).toMatchObject({
      annualIncomeCents: 8_580_000,
      codes: [],
    });
  });

  test('counts a second copy of an off-cycle pay once', () => {
    const copies = [1, 2].map(() =>
      buildPayslip({ baseCents: 0, bonusCents: 500_000 }),
    );

    expect(
      findComponent(assessFile([buildPayslip(), ...copies]), 'bonus')
        .annualCents,
    ).toBe(500_000);
  });

  test('counts each payslip that one page of a file holds', () => {
    const documents = buildFortnights([{}, {}], {
      overtimeCents: 20_000,
      fileKey: 'file-1',
      sha256: 'a',
    });

    expect(assessFile(documents)).toMatchObject({
      annualIncomeCents: 8_320_000,
      codes: [],
    });
  });

  test.each([
    ['2025-12-02', 2],
    ['2025-12-01', 1],
  ])('counts back 12 months from 2 Dec 2026 to %s', (payDate, periodCount) => {
    const documents = [
      buildPayslip({ periodEnd: '2025-11-30', payDate }),
      buildPayslip(),
    ];

    expect(assessFile(documents).sources[0].periods).toHaveLength(periodCount);
  });
});

describe('salary evidence other than payslips', () => {
  const letter = buildEmploymentLetter({ fields: { annualSalary: 9_000_000 } });
  const statement = buildIncomeStatement({
    lines: [buildLine({ category: 'overtime', amountCents: 500_000 })],
  });
  const olderStatement = buildIncomeStatement({
    fields: { financialYear: 2025, grossPay: 9_900_000 },
  });
  const taxReturn = buildTaxReturn({ fields: { salaryAndWages: 6_000_000 } });

  test('only corroborates when there is a payslip', () => {
    expect(
      assessFile([buildPayslip(), letter, statement, taxReturn]),
    ).toMatchObject({ annualIncomeCents: 7_800_000, codes: [] });
  });

  test.each([
    ['a letter', [taxReturn, statement, letter], 9_000_000],
    [
      'the latest income statement less itemised pay',
      [taxReturn, statement, olderStatement],
      7_000_000,
    ],
    ['a tax return', [taxReturn], 6_000_000],
  ])('takes base from %s', (description, documents, annualIncomeCents) => {
    expect(assessFile(documents)).toMatchObject({
      annualIncomeCents,
      codes: ['payslipMissing'],
    });
  });

  test('lists a self-employed applicant’s wage at 0%', () => {
    const result = assessFile([taxReturn], {
      applicant: { type: 'selfEmployed' },
    });

    expect(result).toMatchObject({
      components: [{ annualCents: 6_000_000, includePct: 0 }],
      codes: [],
    });
  });
});

test.each([
  ['verified', 7_800_000, false],
  ['needsReview', 7_800_000, true],
  ['analysing', 0, false],
  ['failed', 0, false],
])(
  'assesses a document that is %s',
  (status, annualIncomeCents, isProvisional) => {
    expect(assessFile([buildPayslip({ status })])).toMatchObject({
      annualIncomeCents,
      isProvisional,
    });
  },
);

describe('a tax return uploaded as a payslip', () => {
  const misclassified = buildPayslip({
    baseCents: 9_000_000,
    status: 'needsReview',
    detectedKind: 'taxReturn',
  });

  test('adds no income, and one flag says why', () => {
    expect(assessFile([misclassified])).toMatchObject({
      annualIncomeCents: 0,
      codes: ['kindMismatch'],
    });
  });

  test('does not displace the salary in a letter', () => {
    expect(
      assessFile([misclassified, buildEmploymentLetter()]).annualIncomeCents,
    ).toBe(7_800_000);
  });

  test('counts once the user confirms that it is a payslip', () => {
    expect(
      assessFile([buildPayslip({ detectedKind: 'taxReturn' })])
        .annualIncomeCents,
    ).toBe(7_800_000);
  });
});
