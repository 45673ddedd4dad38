import {
  buildEvidenceChecklist,
  buildEvidenceRequest,
  listCommitments,
} from '../../../functions/domain/evidence/index.js';
import {
  ASSESSED_ON,
  OTHER_EMPLOYER,
  SOLE_TRADER,
  buildApplicant,
  buildBankStatement,
  buildBusinessYears,
  buildCompanyReturn,
  buildFortnights,
  buildLine,
  buildPayslip,
} from '../../support/builders.js';

const TWO_PAYSLIPS = buildFortnights([{}, {}]);
const STATEMENT = buildBankStatement({
  transactions: [{ date: '2026-11-18' }, {}],
});

function buildChecklist(
  documents,
  { applicant, assessedOn = ASSESSED_ON } = {},
) {
  return buildEvidenceChecklist({
    applicant: buildApplicant(applicant),
    documents,
    assessedOn,
  });
}

describe('checklist', () => {
  test('asks a new PAYG applicant for payslips and a statement', () => {
    expect(buildChecklist([]).missing).toEqual([
      'The two most recent payslips from Wattlebrook Health Pty Ltd',
      'A recent bank statement showing salary deposits',
    ]);
  });

  test('is complete with two recent payslips and their statement', () => {
    expect(buildChecklist([...TWO_PAYSLIPS, STATEMENT])).toMatchObject({
      completeCount: 3,
      missing: [],
    });
  });

  test('names the pay date that no statement covers', () => {
    const november = buildBankStatement({
      periodEnd: '2026-11-30',
      transactions: [{ date: '2026-11-18' }],
    });

    expect(buildChecklist([...TWO_PAYSLIPS, november]).missing).toEqual([
      'A statement covering 2 Dec 2026',
    ]);
  });

  test('asks for a second job’s payslip', () => {
    expect(
      buildChecklist([
        ...TWO_PAYSLIPS,
        STATEMENT,
        buildPayslip({ fields: OTHER_EMPLOYER }),
      ]).missing,
    ).toEqual(['One more recent payslip from Quillby Hotels Pty Ltd']);
  });

  test('does not count stale payslips', () => {
    expect(
      buildChecklist([...TWO_PAYSLIPS, STATEMENT], { assessedOn: '2027-03-01' })
        .missing,
    ).toEqual(['The two most recent payslips from Wattlebrook Health Pty Ltd']);
  });

  test('asks for last year’s income when pay is variable', () => {
    expect(
      buildChecklist([buildPayslip({ overtimeCents: 20_000 })]).missing,
    ).toContain('2025–26 income statement or tax return');
  });

  test('names a sole trader’s missing years', () => {
    expect(
      buildChecklist(buildBusinessYears([9_000_000]), {
        applicant: SOLE_TRADER,
      }).missing,
    ).toEqual([
      '2024–25 tax return',
      '2025–26 notice of assessment',
      '2024–25 notice of assessment',
    ]);
  });

  test.each([
    ['2026-10-31', '2024–25 tax return'],
    ['2026-11-01', '2025–26 tax return'],
  ])(
    'asks on %s for the %s as the latest that is due',
    (assessedOn, description) => {
      expect(
        buildChecklist([], { applicant: SOLE_TRADER, assessedOn }).missing[0],
      ).toBe(description);
    },
  );

  test('names the company whose return is missing', () => {
    expect(
      buildChecklist([buildCompanyReturn()], {
        applicant: { type: 'selfEmployed' },
      }).missing,
    ).toContain('2024–25 company tax return for Raman Joinery Pty Ltd');
  });

  test('writes a request for the missing documents', () => {
    const request = buildEvidenceRequest({
      applicant: buildApplicant(),
      checklist: { missing: ['2024–25 tax return'] },
      senderName: 'Hannah',
    });

    expect(request).toMatch(
      /^Hi Priya,\n[^•]+• 2024–25 tax return\n[^•]+Hannah$/,
    );
  });
});

describe('commitments', () => {
  function listAnnualAmounts(line, amounts) {
    const documents = buildFortnights(
      amounts.map(amountCents => ({
        lines: [buildLine({ ...line, amountCents })],
      })),
    );
    return listCommitments({ applicant: buildApplicant(), documents }).map(
      ({ label, annualCents }) => [label, annualCents],
    );
  }

  test.each([
    ['tax', 'studyLoan', 'Study loan repayment'],
    ['deduction', 'novatedLease', 'Novated lease'],
    ['deduction', 'salarySacrifice', 'Salary sacrifice'],
    ['deduction', 'childSupport', 'Child support'],
    ['deduction', 'garnishee', 'Garnishee'],
  ])('annualises a %s line of category %s', (type, category, label) => {
    expect(listAnnualAmounts({ type, category }, [10_000, 14_000])).toEqual([
      [label, 312_000],
    ]);
  });

  test('ignores periods before a commitment began', () => {
    expect(
      listAnnualAmounts(
        { type: 'deduction', category: 'novatedLease' },
        [0, 0, 40_000],
      ),
    ).toEqual([['Novated lease', 1_040_000]]);
  });

  test('does not list other deductions', () => {
    expect(
      listAnnualAmounts({ type: 'deduction', category: 'other' }, [2000]),
    ).toEqual([]);
  });
});

test('lists a commitment once after a change of job', () => {
  const lines = [
    buildLine({
      type: 'deduction',
      category: 'childSupport',
      amountCents: 10_000,
    }),
  ];
  const documents = buildFortnights([{ fields: OTHER_EMPLOYER }, {}], {
    lines,
  });

  expect(
    listCommitments({ applicant: buildApplicant(), documents }),
  ).toMatchObject([
    { sourceName: 'Wattlebrook Health Pty Ltd', annualCents: 260_000 },
  ]);
});

test('asks once for a tax return that both overtime and a business need', () => {
  const { missing } = buildChecklist(
    [buildPayslip({ overtimeCents: 40_000 })],
    { applicant: SOLE_TRADER },
  );

  expect(missing.filter(text => /2025–26.*tax return/.test(text))).toEqual([
    '2025–26 tax return',
  ]);
});
