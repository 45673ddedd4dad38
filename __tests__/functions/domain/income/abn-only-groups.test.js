import { assessFile, getIncomeCents } from '../../../support/assessment.js';
import {
  OTHER_EMPLOYER,
  buildFortnights,
  buildPayslip,
} from '../../../support/builders.js';

const NAME_ONLY = { employerAbn: null };
const ABN_ONLY = { employerName: null };
const ALTERNATING_PAYSLIPS = buildFortnights(
  [NAME_ONLY, ABN_ONLY, NAME_ONLY].map(fields => ({ fields })),
);

test('counts name-only and ABN-only payslips as one job', () => {
  expect(getIncomeCents(ALTERNATING_PAYSLIPS)).toBe(7_800_000);
});

test('flags the assumed employer', () => {
  expect(assessFile(ALTERNATING_PAYSLIPS).codes).toEqual(['employerAssumed']);
});

test('gives an ABN-only payslip to the job with the closest pay', () => {
  const secondJob = buildPayslip({
    baseCents: 50_000,
    fields: { ...OTHER_EMPLOYER, ...NAME_ONLY },
  });

  expect(getIncomeCents([...ALTERNATING_PAYSLIPS, secondJob])).toBe(9_100_000);
});

test('does not take a misread ABN with no name for a second job', () => {
  const fields = { ...ABN_ONLY, employerAbn: '51824753558' };

  expect(getIncomeCents(buildFortnights([{}, { fields }, {}]))).toBe(7_800_000);
});

test('counts two jobs when they pay different amounts for the same days', () => {
  const payslips = [
    buildPayslip({ fields: NAME_ONLY }),
    buildPayslip({ baseCents: 50_000, fields: ABN_ONLY }),
  ];

  expect(getIncomeCents(payslips)).toBe(9_100_000);
});

test.each([
  [
    'year to date falls',
    { periodEnd: '2026-11-15', fields: { ...NAME_ONLY, ytdGross: 3_300_000 } },
  ],
  [
    'the pay differs after a gap',
    { periodEnd: '2026-10-18', baseCents: 500_000, fields: NAME_ONLY },
  ],
])('keeps two sources when %s', (description, earlierOptions) => {
  const payslips = [
    buildPayslip(earlierOptions),
    buildPayslip({ fields: { ...ABN_ONLY, ytdGross: 300_000 } }),
  ];

  expect(assessFile(payslips).sources).toHaveLength(2);
});

test('does not extend a stored 0% on the ABN-only payslips to the whole job', () => {
  const applicant = {
    inclusionOverrides: { 'employment-abn-51824753556_base': 0 },
  };

  expect(getIncomeCents(ALTERNATING_PAYSLIPS, { applicant })).toBe(7_800_000);
});
