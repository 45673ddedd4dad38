import { CONSERVATIVE_POLICY } from '../../../functions/domain/policies/index.js';
import {
  buildReportModel,
  compareReports,
  getReportBlocker,
} from '../../../functions/domain/reports/index.js';
import {
  assessFile,
  findCheck,
  findFinding,
} from '../../support/assessment.js';
import {
  ASSESSED_ON,
  OTHER_EMPLOYER,
  buildApplicant,
  buildBankStatement,
  buildEmploymentLetter,
  buildField,
  buildFortnights,
  buildLine,
  buildPayslip,
} from '../../support/builders.js';

function buildModel(documents, options) {
  return buildReportModel({
    applicant: buildApplicant(),
    documents,
    assessedOn: ASSESSED_ON,
    ...options,
  });
}

test.each([
  [true, 'verified', null],
  [true, 'needsReview', 'Verify at least one document first'],
  [false, 'verified', 'The client has withdrawn consent'],
])(
  'gives the blocker when consent is %s and the document is %s',
  (consentGiven, status, blocker) => {
    expect(
      getReportBlocker({
        applicant: buildApplicant({ consentGiven }),
        documents: [buildPayslip({ status })],
      }),
    ).toBe(blocker);
  },
);

describe('with an unverified second job that carries a risk', () => {
  const documents = [
    buildPayslip(),
    buildPayslip({
      status: 'needsReview',
      fields: { ...OTHER_EMPLOYER, netPay: 250_000 },
    }),
  ];

  test('counts only verified documents', () => {
    expect(buildModel(documents).annualIncomeCents).toBe(7_800_000);
  });

  test('gives the total with every document for comparison', () => {
    expect(buildModel(documents).provisionalIncomeCents).toBe(15_600_000);
  });

  test('names the document left out', () => {
    expect(buildModel(documents).excludedDocuments).toMatchObject([
      { name: 'Payslip for 16–29 Nov 2026', reason: 'Not verified' },
    ]);
  });

  test('lists the open risk', () => {
    expect(buildModel(documents).openRisks).toMatchObject([
      { code: 'totalsMismatch', reference: null },
    ]);
  });

  test('does not report the risk’s check as passed', () => {
    expect(findCheck(buildModel(documents), 'totalsMismatch').status).toBe(
      'flagged',
    );
  });
});

describe('with a verified letter and an unverified payslip', () => {
  const documents = [
    buildEmploymentLetter(),
    buildPayslip({ status: 'needsReview' }),
  ];

  test('warns, in the report only, that no payslip counts', () => {
    expect(buildModel(documents).notes).toMatchObject([
      { code: 'payslipMissing', state: 'open', isReportOnly: true },
    ]);
  });

  test('shows the stored decision on that warning', () => {
    const [flag] = buildModel(documents).notes;
    const flags = [{ ...flag, state: 'resolved', isObsolete: true }];

    expect(buildModel(documents, { flags }).notes).toMatchObject([
      { state: 'resolved', isObsolete: false },
    ]);
  });
});

test('shows a resolved risk as a note of its check', () => {
  const documents = [buildPayslip({ fields: { netPay: 250_000 } })];
  const flags = buildModel(documents).notes.map(flag => ({
    ...flag,
    state: 'resolved',
    note: 'An advance',
  }));

  const model = buildModel(documents, { flags });

  expect(model).toMatchObject({
    openRisks: [],
    notes: [{ noteNumber: 1, note: 'An advance' }],
  });
  expect(findCheck(model, 'totalsMismatch')).toMatchObject({
    status: 'flagged',
    noteNumbers: [1],
    hasOpenFlag: false,
  });
});

describe('with a flag decided on verified and unverified payslips', () => {
  function buildPayslips(firstCents, unverifiedCents) {
    return buildFortnights([
      { baseCents: firstCents },
      { baseCents: 120_000 },
      { baseCents: unverifiedCents, status: 'needsReview' },
    ]);
  }

  const documents = buildPayslips(200_000, 260_000);
  const flags = [
    {
      ...findFinding(assessFile(documents), 'baseVaries'),
      state: 'resolved',
      note: 'Casual hours',
    },
  ];

  test('keeps the decision and note', () => {
    expect(buildModel(documents, { flags }).notes).toMatchObject([
      { code: 'baseVaries', state: 'resolved', note: 'Casual hours' },
    ]);
  });

  test.each([
    ['all payslips raise it', 260_000],
    ['only the verified payslips raise it', 120_000],
  ])(
    'reopens it when a value has changed and %s',
    (description, unverifiedCents) => {
      const corrected = buildPayslips(210_000, unverifiedCents);

      expect(buildModel(corrected, { flags }).notes).toMatchObject([
        { code: 'baseVaries', state: 'open', note: null },
      ]);
    },
  );
});

test('orders the register by kind and period', () => {
  const payslips = buildFortnights([{ id: 'c' }, { id: 'b' }, { id: 'a' }]);

  expect(
    buildModel([buildBankStatement({ id: 'd' }), ...payslips.reverse()]),
  ).toMatchObject({
    documentIds: ['c', 'b', 'a', 'd'],
    components: [{ references: 'E1–E3' }],
  });
});

test('lists corrected fields and added lines in the register', () => {
  const payslip = buildPayslip({
    lines: [
      buildLine({
        category: 'overtime',
        label: 'Sunday',
        amountCents: 60_000,
        corrected: true,
      }),
    ],
  });
  payslip.fields.grossPay = buildField('grossPay', 360_000, {
    corrected: true,
    originalValue: '3000.00',
  });

  expect(buildModel([payslip]).evidence[0].corrections).toEqual([
    { label: 'Gross pay', from: '$3,000.00', to: '$3,600.00' },
    { label: 'Sunday', from: null, to: '$600.00, Overtime' },
  ]);
});

test('leaves a transient withdrawal out of the audit trail', () => {
  const auditEvents = [true, false].map((isTransient, index) => ({
    id: `event-${index}`,
    action: 'flagWithdrawn',
    detail: { title: 'Base pay varies', isTransient },
  }));

  expect(
    buildModel([buildPayslip()], { auditEvents }).auditTrail,
  ).toMatchObject([{ id: 'event-1' }]);
});

test('lists flagged checks first and those not run last', () => {
  const { checks } = buildModel([buildPayslip({ periodEnd: '2026-08-30' })]);

  expect([...new Set(checks.map(check => check.status))]).toEqual([
    'flagged',
    'passed',
    'notRun',
  ]);
});

test.each([
  ['My brokerage', null],
  ['Finch Loans', 'Finch Loans'],
])('a team named %s appears as %s', (teamName, expectedName) => {
  const { preparer } = buildModel([buildPayslip()], {
    preparer: { name: 'Ruth Adler', teamName },
  });

  expect(preparer.teamName).toBe(expectedName);
});

describe('comparing versions', () => {
  const payslips = buildFortnights(
    [20_000, 20_000, 50_000].map(overtimeCents => ({ overtimeCents })),
  );

  test('separates a changed amount from a changed percentage', () => {
    expect(
      compareReports(
        buildModel(payslips.slice(0, 2)),
        buildModel(payslips, { policy: CONSERVATIVE_POLICY }),
      ),
    ).toEqual({
      differenceCents: 104_000,
      changes: [
        { label: 'Overtime rose', differenceCents: 260_000 },
        { label: 'Overtime included at 80%', differenceCents: -156_000 },
        { label: 'Policy changed to Conservative', differenceCents: null },
        { label: '1 document added', differenceCents: null },
      ],
    });
  });

  test('does not say that pay fell when only the policy changed', () => {
    const casual = [buildPayslip({ fields: { employmentBasis: 'casual' } })];

    const { changes } = compareReports(
      buildModel(casual),
      buildModel(casual, { policy: CONSERVATIVE_POLICY }),
    );

    expect(changes[0]).toEqual({
      label: 'Base recalculated',
      differenceCents: -600_000,
    });
  });

  test('reports a removed component', () => {
    expect(
      compareReports(buildModel(payslips), buildModel([buildPayslip()]))
        .changes,
    ).toContainEqual({
      label: 'Overtime removed',
      differenceCents: -780_000,
    });
  });

  test('finds no change between equal reports', () => {
    expect(compareReports(buildModel(payslips), buildModel(payslips))).toEqual({
      differenceCents: 0,
      changes: [],
    });
  });
});
