import {
  assessFile,
  findFinding,
  getIncomeCents,
} from '../../../support/assessment.js';
import {
  OTHER_EMPLOYER,
  buildLine,
  buildPayslip,
} from '../../../support/builders.js';

/** The recorded employer's fortnight to 15 Nov, with a payout under `label`. */
function buildPayout(label) {
  return buildPayslip({
    periodEnd: '2026-11-15',
    lines: [buildLine({ category: 'other', label, amountCents: 420_000 })],
  });
}

const FINAL_PAY = buildPayout('Unused leave on termination');

test('leaves out a job whose last pay has a termination payment', () => {
  expect(getIncomeCents([FINAL_PAY])).toBe(0);
});

test('asks whether a terminated job continues', () => {
  expect(
    findFinding(assessFile([FINAL_PAY]), 'jobTerminated').message,
  ).toContain('Does this job continue?');
});

test('counts a terminated job at the user’s percentage', () => {
  const applicant = {
    inclusionOverrides: { 'employment-abn-51824753556_base': 100 },
  };

  expect(getIncomeCents([FINAL_PAY], { applicant })).toBe(7_800_000);
});

test('counts a job that pays for work after a termination payment', () => {
  expect(getIncomeCents([FINAL_PAY, buildPayslip()])).toBe(7_800_000);
});

test('counts a job whose last pay only cashes out leave', () => {
  expect(getIncomeCents([buildPayout('Unused leave paid out')])).toBe(
    7_800_000,
  );
});

test.each([
  ['overlaps', '2026-11-15', 8_840_000],
  ['follows', '2026-11-29', 8_840_000],
  ['precedes', '2026-09-20', 0],
])(
  'assesses another job that %s the terminated one',
  (description, periodEnd, expectedCents) => {
    const payslip = buildPayslip({
      periodEnd,
      baseCents: 340_000,
      fields: OTHER_EMPLOYER,
    });

    expect(getIncomeCents([FINAL_PAY, payslip])).toBe(expectedCents);
  },
);
