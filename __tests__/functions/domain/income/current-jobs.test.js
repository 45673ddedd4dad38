import {
  assessFile,
  findFinding,
  getIncomeCents,
} from '../../../support/assessment.js';
import {
  OTHER_EMPLOYER,
  buildFortnights,
  buildPayslip,
} from '../../../support/builders.js';

describe('after a change of job', () => {
  const payslips = [
    buildPayslip({ periodEnd: '2026-10-18', fields: OTHER_EMPLOYER }),
    ...buildFortnights([{}, {}], { baseCents: 340_000 }),
  ];
  const leavePayout = buildPayslip({
    baseCents: 0,
    otherCents: 500_000,
    fields: OTHER_EMPLOYER,
  });

  test('a late leave payout does not keep the old job current', () => {
    expect(getIncomeCents([...payslips, leavePayout])).toBe(8_840_000);
  });

  test('a bonus for the half year does not extend the new job back', () => {
    const bonus = buildPayslip({
      periodEnd: '2026-10-31',
      baseCents: 0,
      bonusCents: 500_000,
      fields: { periodStart: '2026-05-01' },
    });

    expect(getIncomeCents([...payslips, bonus])).toBe(8_840_000);
  });

  test.each([
    ['on its own payslip', { baseCents: 0 }],
    ['with the final pay', { periodEnd: '2026-11-01' }],
  ])(
    'a late leave payout %s does not make the old job primary',
    (description, options) => {
      const payout = buildPayslip({
        payDate: '2026-12-04',
        otherCents: 500_000,
        fields: OTHER_EMPLOYER,
        ...options,
      });

      expect(
        getIncomeCents([...payslips, payout], {
          applicant: { employerName: null },
        }),
      ).toBe(8_840_000);
    },
  );

  test('the flag has the fingerprint that version 1.0.0 stored', () => {
    const result = assessFile([...payslips, leavePayout]);

    expect(findFinding(result, 'employerMismatch').fingerprint).toBe(
      '["warning",true]',
    );
  });
});

describe('with a second job whose payslips stop first', () => {
  /** The main job runs to 29 Nov, and a job of $500 a fortnight to `periodEnd`. */
  function buildJobs(periodEnd) {
    return [
      buildPayslip({ periodEnd: '2026-03-15' }),
      buildPayslip(),
      buildPayslip({ periodEnd, baseCents: 50_000, fields: OTHER_EMPLOYER }),
    ];
  }
  const payslips = buildJobs('2026-03-15');

  test.each([
    [90, 9_100_000, '2026-08-31'],
    [91, 7_800_000, '2026-08-30'],
  ])(
    'a gap of %i days gives %i cents',
    (dayCount, expectedCents, periodEnd) => {
      expect(getIncomeCents(buildJobs(periodEnd))).toBe(expectedCents);
    },
  );

  test('excludes it even when it is the recorded employer', () => {
    const applicant = { employerName: OTHER_EMPLOYER.employerName };

    expect(getIncomeCents(payslips, { applicant })).toBe(7_800_000);
  });

  test('asks whether it continues', () => {
    expect(findFinding(assessFile(payslips), 'jobInactive').message).toContain(
      'Does this job continue?',
    );
  });

  test('counts it at the user’s percentage', () => {
    const applicant = {
      inclusionOverrides: { 'employment-abn-83914571673_base': 100 },
    };

    expect(getIncomeCents(payslips, { applicant })).toBe(9_100_000);
  });
});
