import {
  assessFile,
  findCheck,
  findFinding,
} from '../../../support/assessment.js';
import {
  OCR_PAGES,
  OTHER_EMPLOYER,
  buildBankStatement,
  buildFortnights,
  buildLine,
  buildPayslip,
} from '../../../support/builders.js';

// The default payslip has net pay of $2,100, paid on 2 Dec 2026.
function assessCredits(transactions, payslip = buildPayslip()) {
  return assessFile([
    payslip,
    buildBankStatement({ periodEnd: '2026-12-09', transactions }),
  ]);
}

test.each([
  { date: '2026-11-29' },
  { date: '2026-12-05' },
  { amountCents: 209_900 },
  { amountCents: 210_100 },
])('matches a credit with %j', transaction => {
  expect(findCheck(assessCredits([transaction]), 'depositMissing').status).toBe(
    'passed',
  );
});

test.each([
  { date: '2026-11-28' },
  { date: '2026-12-06' },
  { amountCents: 209_899 },
  { amountCents: 210_101 },
  { amountCents: -210_000 },
])('does not match a transaction with %j', transaction => {
  expect(assessCredits([transaction]).codes).toEqual(['depositMissing']);
});

test.each([
  'CASH DEPOSIT PARRAMATTA',
  'ATM DEP 4471 Wages Wattlebrook Health',
  'Deposit - branch',
  'Transfer from xx4821 Salary',
  'TFR FROM SAVINGS',
  'FUNDS TFER TRANSFER 482113 FROM 012345678',
  'Pay Anyone P Raman',
  'Payment from MS PRIYA K RAMAN',
  'Transfer from D & P RAMAN',
  'Transfer from Spending',
  'Internal transfer from 99912345',
  'Fast Transfer From P Raman Wattlebrook Health pay',
  'Osko Deposit - Receipt 917085 Priya Raman - Wages',
  'Priya Raman Salary - Payment received',
  'Osko Payment Priya Raman Wattlebrook Health',
  'Direct Credit 141000 PRIYA RAMAN Salary',
])('does not match the self-funded credit %j', description => {
  expect(assessCredits([{ description }]).codes).toEqual(['depositMissing']);
});

test.each([
  'Fast Transfer From Wattlebrook Hea Priya Raman',
  'SALARY PRIYA RAMAN',
  'Direct Credit 128594 PAYBUREAU Priya Raman',
  'Transfer from Wattlebrook Health to savings account',
  'Osko from Arjun Raman wages',
  'DEPOSIT 0048213',
  'Priya Raman Wattlebrook Healt',
  'Direct Credit 128594 RAMAN P SALARY WATTLEBROOK HEA',
])('matches the credit %j', description => {
  expect(assessCredits([{ description }]).codes).toEqual([]);
});

test('matches pay from an employer whose name contains “cash”', () => {
  const payslip = buildPayslip({
    fields: { employerName: 'Cash Harbour Pty Ltd' },
  });

  expect(
    assessCredits([{ description: 'DEPOSIT CASH HARBOUR' }], payslip)
      .depositMatches[0].status,
  ).toBe('matched');
});

test.each([
  ['Transfer from Priya Raman', 'missing'],
  ['Transfer from Priya Raman Cons', 'matched'],
])(
  'treats %j as %s pay from a company named after the applicant',
  (description, status) => {
    const payslip = buildPayslip({
      fields: { employerName: 'Priya Raman Consulting Pty Ltd' },
    });

    expect(
      assessCredits([{ description }], payslip).depositMatches[0].status,
    ).toBe(status);
  },
);

test('links a missing deposit to the payslip and the closest credit', () => {
  expect(
    findFinding(assessCredits([{ amountCents: 160_000 }]), 'depositMissing'),
  ).toMatchObject({
    severity: 'risk',
    differenceCents: -50_000,
    evidence: [
      { label: 'Payslip net pay', valueCents: 210_000 },
      { label: 'Closest deposit', valueCents: 160_000 },
    ],
  });
});

describe('two pays of the same amount', () => {
  const payslips = [
    buildPayslip(),
    buildPayslip({ payDate: '2026-12-04', fields: OTHER_EMPLOYER }),
  ];
  const credit = { date: '2026-12-04' };
  const listStatuses = statements =>
    assessFile([...payslips, ...statements]).depositMatches.map(
      match => match.status,
    );

  test('gives one credit to the nearer pay date', () => {
    expect(
      listStatuses([buildBankStatement({ transactions: [credit] })]),
    ).toEqual(['missing', 'matched']);
  });

  test('counts a credit once when two statements print it', () => {
    const statements = ['2026-10-01', '2026-11-01'].map(periodStart =>
      buildBankStatement({ periodStart, transactions: [credit] }),
    );

    expect(listStatuses(statements)).toEqual(['missing', 'matched']);
  });

  test('keeps identical credits of one statement', () => {
    const transactions = [1, 2].map(() => ({ ...credit, balanceCents: null }));

    expect(listStatuses([buildBankStatement({ transactions })])).toEqual([
      'matched',
      'matched',
    ]);
  });
});

test.each([
  ['both parts', [160_000, 50_000], []],
  ['one part', [160_000], ['depositNotCovered']],
  ['no part', [1000], ['depositMissing']],
])('checks a split pay with %s deposited', (description, amounts, codes) => {
  const lines = [160_000, 50_000].map(amountCents =>
    buildLine({ type: 'payment', amountCents }),
  );

  expect(
    assessCredits(
      amounts.map(amountCents => ({ amountCents })),
      buildPayslip({ lines }),
    ).codes,
  ).toEqual(codes);
});

test('does not accept split payments that add up to less than net pay', () => {
  const parts = [{ amountCents: 100_000 }, { amountCents: 50_000 }];
  const payslip = buildPayslip({
    lines: parts.map(part => buildLine({ type: 'payment', ...part })),
  });

  expect(assessCredits(parts, payslip).codes).toEqual(['depositMissing']);
});

test.each([
  ['2026-11-25', 'missing'],
  ['2026-11-26', 'matched'],
  ['2026-12-06', 'matched'],
  ['2026-12-07', 'missing'],
])(
  'treats a credit on %s as %s for a period ending 29 Nov with no pay date',
  (date, status) => {
    expect(
      assessCredits([{ date }], buildPayslip({ payDate: null }))
        .depositMatches[0].status,
    ).toBe(status);
  },
);

test('names the statement to ask for when none covers the pay date', () => {
  const result = assessFile([
    buildPayslip(),
    buildBankStatement({ periodEnd: '2026-12-01', transactions: [] }),
  ]);

  expect(findFinding(result, 'depositNotCovered').message).toContain(
    'Ask for a statement covering 2 Dec 2026.',
  );
});

test('matches a credit on a statement that starts after the pay date', () => {
  const statement = buildBankStatement({
    periodStart: '2026-12-03',
    transactions: [{ date: '2026-12-03' }],
  });

  expect(assessFile([buildPayslip(), statement]).codes).toEqual([]);
});

test.each([
  ['there is no statement', []],
  [
    'no transaction was read',
    [
      buildBankStatement({
        transactions: [],
        fields: { closingBalance: 310_000 },
      }),
    ],
  ],
  [
    'the nearby credit is an uncertain reading',
    [
      buildBankStatement({
        pages: OCR_PAGES,
        transactions: [{ amountCents: 270_000, confidence: 0.5 }],
      }),
    ],
  ],
])('does not run when %s', (description, statements) => {
  expect(
    findCheck(assessFile([buildPayslip(), ...statements]), 'depositMissing')
      .status,
  ).toBe('notRun');
});

describe('regular credits with no payslip', () => {
  function assessPayer(description, dates) {
    const transactions = [
      { date: '2026-11-18' },
      {},
      ...dates.map(date => ({ date, description, amountCents: 45_000 })),
    ];
    return assessFile([
      ...buildFortnights([{}, {}]),
      buildBankStatement({ transactions }),
    ]);
  }

  test('raises an info flag and leaves the income unchanged', () => {
    expect(
      assessPayer('QUILLBY HOTELS WAGES 4471', ['2026-11-12', '2026-11-26']),
    ).toMatchObject({
      annualIncomeCents: 7_800_000,
      findings: [{ code: 'unexplainedCredits', severity: 'info' }],
    });
  });

  test.each([
    ['QUILLBY HOTELS WAGES', ['2026-11-26']],
    [
      'Transfer from Arjun Bills share',
      ['2026-11-02', '2026-11-05', '2026-11-26'],
    ],
    ['Rent 12 Bellbird Rise', ['2026-11-12', '2026-11-19', '2026-11-26']],
  ])('ignores %j on %j', (description, dates) => {
    expect(assessPayer(description, dates).codes).toEqual([]);
  });
});

test('gives a credit that fits two employers’ pays to the one that it names', () => {
  const unpaid = buildPayslip();
  const result = assessFile([
    unpaid,
    buildPayslip({ fields: OTHER_EMPLOYER }),
    buildBankStatement({ transactions: [{ description: 'Quillby Hotels' }] }),
  ]);

  expect(findFinding(result, 'depositMissing').documentId).toBe(unpaid.id);
});
