import {
  assessFile,
  findFinding,
  getCheckStatus,
} from '../../../support/assessment.js';
import {
  OCR_PAGES,
  OTHER_EMPLOYER,
  SOLE_TRADER,
  buildBankStatement,
  buildCompanyReturn,
  buildEmploymentLetter,
  buildField,
  buildFortnights,
  buildPayslip,
  buildTaxReturn,
} from '../../../support/builders.js';

test('runs no check on an empty file', () => {
  expect(new Set(assessFile([]).checks.map(check => check.status))).toEqual(
    new Set(['notRun']),
  );
});

describe('employer', () => {
  test.each([
    [{ employerName: 'Wattlebrook Aged Care' }, 'Employer name differs'],
    [{ employerAbn: OTHER_EMPLOYER.employerAbn }, 'Employer ABN differs'],
    [OTHER_EMPLOYER, 'More than one employer'],
  ])('flags a second payslip with %j', (fields, title) => {
    expect(
      assessFile(buildFortnights([{}, { fields }])).findings,
    ).toMatchObject([{ code: 'employerMismatch', title }]);
  });

  test.each([
    [{ employerName: 'wattlebrook health' }, 'passed'],
    [{ employerName: 'Quillby Hotels' }, 'flagged'],
    [{ employerName: null, abn: OTHER_EMPLOYER.employerAbn }, 'flagged'],
    [{ employerName: 'Raman Joinery', type: 'soleTrader' }, 'notRun'],
  ])('reports an applicant recorded with %j as %s', (applicant, status) => {
    expect(
      getCheckStatus('employerMismatch', [buildPayslip()], { applicant }),
    ).toBe(status);
  });
});

describe('ABN', () => {
  const fields = { employerAbn: '51824753557' };

  test('flags a failed checksum', () => {
    expect(assessFile([buildPayslip({ fields })]).codes).toEqual([
      'abnInvalid',
    ]);
  });

  test('only asks the user to check an uncertain OCR reading', () => {
    const documents = buildFortnights([
      {},
      { fields, pages: OCR_PAGES, confidences: { employerAbn: 0.4 } },
    ]);

    expect(assessFile(documents).codes).toEqual(['lowConfidence']);
  });
});

describe('name', () => {
  test.each([
    ['MR A & MRS P RAMAN', 'passed'],
    ['Arjun Raman', 'flagged'],
    ['Ms Raman', 'notRun'],
  ])('reports a statement in the name %j as %s', (accountName, status) => {
    expect(
      getCheckStatus('nameMismatch', [
        buildBankStatement({ fields: { accountName } }),
      ]),
    ).toBe(status);
  });

  test('accepts a statement in the name of the applicant’s company', () => {
    const statement = buildBankStatement({
      fields: { accountName: 'RAMAN JOINERY PTY LTD' },
    });

    expect(
      getCheckStatus('nameMismatch', [buildCompanyReturn(), statement], {
        applicant: SOLE_TRADER,
      }),
    ).toBe('passed');
  });
});

test.each([
  [315_000, 'passed'],
  [315_001, 'flagged'],
  [200_000, 'passed'],
])(
  'reports base of %i cents against a letter’s 300000 a fortnight as %s',
  (baseCents, status) => {
    expect(
      getCheckStatus('salaryMismatch', [
        buildPayslip({ baseCents }),
        buildEmploymentLetter(),
      ]),
    ).toBe(status);
  },
);

test.each([
  [9_000_000, { taxableIncome: 9_000_100 }, 'passed'],
  [9_000_000, { taxableIncome: 9_000_101 }, 'flagged'],
  [-1_000_000, { taxableIncome: 0 }, 'passed'],
  [9_000_000, { taxableIncome: 5_000_000, financialYear: 2025 }, 'notRun'],
])(
  'reports a return of %i cents against a notice with %j as %s',
  (businessNetCents, fields, status) => {
    const documents = [
      buildTaxReturn({ businessNetCents }),
      buildTaxReturn({ subtype: 'noticeOfAssessment', fields }),
    ];

    expect(getCheckStatus('taxableIncomeMismatch', documents)).toBe(status);
  },
);

describe('balances', () => {
  const transactions = [
    { amountCents: 210_000 },
    { amountCents: -5000 },
    { amountCents: -700 },
  ];

  test('gives both values of a running balance that jumps', () => {
    const statement = buildBankStatement({
      transactions: [{ balanceCents: 810_000 }],
      fields: { closingBalance: 810_000 },
    });

    expect(
      findFinding(assessFile([statement]), 'balanceMismatch').message,
    ).toContain('is $8,100.00, which differs from the $3,100.00');
  });

  test('flags a closing balance that does not follow', () => {
    expect(
      getCheckStatus('balanceMismatch', [
        buildBankStatement({
          transactions,
          fields: { closingBalance: 304_301 },
        }),
      ]),
    ).toBe('flagged');
  });

  test('accepts transactions printed newest first', () => {
    const statement = buildBankStatement({ transactions });
    statement.transactions.reverse();

    expect(getCheckStatus('balanceMismatch', [statement])).toBe('passed');
  });

  test('accepts rows that print no balance', () => {
    expect(
      getCheckStatus('balanceMismatch', [
        buildBankStatement({
          transactions: [{ balanceCents: null }, ...transactions],
        }),
      ]),
    ).toBe('passed');
  });

  test('accepts a user-added row at any position within its day', () => {
    const statement = buildBankStatement({
      transactions: [{ corrected: true, balanceCents: null }, ...transactions],
    });
    statement.transactions.push(statement.transactions.shift());

    expect(getCheckStatus('balanceMismatch', [statement])).toBe('passed');
  });

  test('does not run on an uncertain OCR reading', () => {
    const statement = buildBankStatement({
      pages: OCR_PAGES,
      transactions: [
        { balanceCents: 810_000, confidence: 0.5 },
        ...transactions,
      ],
    });

    expect(getCheckStatus('balanceMismatch', [statement])).toBe('notRun');
  });
});

describe('file edits', () => {
  test.each([
    ['laterRevision', 'risk'],
    ['coveredText', 'risk'],
    ['editorMetadata', 'info'],
  ])('raises %s as %s', (type, severity) => {
    expect(
      assessFile([buildPayslip({ editSignals: [{ type }] })]).findings,
    ).toMatchObject([{ code: 'fileEdited', severity }]);
  });

  test('does not run on a photo', () => {
    expect(
      getCheckStatus('fileEdited', [buildPayslip({ pages: OCR_PAGES })]),
    ).toBe('notRun');
  });
});

test('expects one deposit for a payslip uploaded twice', () => {
  const documents = [
    buildPayslip({ sha256: 'a' }),
    buildPayslip({ sha256: 'a' }),
    buildBankStatement(),
  ];

  expect(assessFile(documents).codes).toEqual(['duplicateDocument']);
});

test.each([
  [{ confidence: 0.69 }, 'flagged'],
  [{ confidence: 0.7 }, 'passed'],
  [{ confidence: 0.2, corrected: true }, 'passed'],
])('reports the confidence of a field with %j as %s', (overrides, status) => {
  const payslip = buildPayslip();
  payslip.fields.grossPay = buildField('grossPay', 300_000, overrides);

  expect(getCheckStatus('lowConfidence', [payslip])).toBe(status);
});
