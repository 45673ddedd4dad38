import { addCalendarDays } from '../../../../functions/domain/dates.js';
import { compareSources } from '../../../../functions/domain/evidence/index.js';
import { STANDARD_POLICY } from '../../../../functions/domain/policies/index.js';
import {
  assessFile,
  findComponent,
  findFinding,
  getIncomeCents,
} from '../../../support/assessment.js';
import {
  OTHER_EMPLOYER,
  buildApplicant,
  buildLine,
  buildPayslip,
} from '../../../support/builders.js';

/** A weekly payslip with $1,500 of base. Week 6 ends on 29 Nov 2026, and is the year's 23rd pay. */
function buildWeek(weekNumber, ytdGross, { fields, ...options } = {}) {
  return buildPayslip({
    payFrequency: 'weekly',
    periodEnd: addCalendarDays('2026-11-29', 7 * (weekNumber - 6)),
    baseCents: 150_000,
    fields: { ytdGross, ...fields },
    ...options,
  });
}

/** Payslips for `weekNumbers` whose year to date shows no other pay between them. */
function buildOnlyPaidWeeks(weekNumbers, options = {}) {
  const grossCents = 150_000 + (options.overtimeCents ?? 0);
  return weekNumbers.map((weekNumber, index) =>
    buildWeek(weekNumber, grossCents * (10 + index), options),
  );
}

describe('a job that pays in alternate weeks', () => {
  const payslips = buildOnlyPaidWeeks([2, 4, 6]);

  test('counts for half of the year', () => {
    expect(getIncomeCents(payslips)).toBe(3_900_000);
  });

  test('shows the proportion as a calculation step', () => {
    expect(
      findComponent(assessFile(payslips), 'base').calculationSteps,
    ).toContain('Paid in 2 of every 4 periods = $39,000');
  });

  test('has a flag that gives the unpaid periods and their effect', () => {
    expect(findFinding(assessFile(payslips), 'unpaidPeriods').message).toMatch(
      /no pay in 2 of 4 periods.*income is reduced/,
    );
  });

  test('has the same annual gross in the agreement of sources', () => {
    const [source] = compareSources({
      applicant: buildApplicant(),
      documents: payslips,
      depositMatches: [],
    });

    expect(source.rows[0].valueCents).toBe(3_900_000);
  });

  test('keeps its proportion when an earlier payslip is missing', () => {
    expect(getIncomeCents([buildWeek(-2, 1_200_000), ...payslips])).toBe(
      3_900_000,
    );
  });

  test('is named as the cause of the year-to-date mismatch', () => {
    expect(findFinding(assessFile(payslips), 'ytdMismatch').message).toContain(
      'does not pay every period',
    );
  });

  test('counts averaged overtime for half of the year', () => {
    const result = assessFile(
      buildOnlyPaidWeeks([2, 4, 6], { overtimeCents: 20_000 }),
    );

    expect(findComponent(result, 'overtime').annualCents).toBe(520_000);
  });

  test('does not halve overtime that a policy takes from year to date', () => {
    const lines = [
      buildLine({
        category: 'overtime',
        amountCents: 20_000,
        ytdCents: 230_000,
      }),
    ];
    const result = assessFile(
      [
        buildWeek(2, 1_710_000),
        buildWeek(4, 1_860_000),
        buildWeek(6, 2_030_000, { lines }),
      ],
      { policy: { ...STANDARD_POLICY, variablePayMethod: 'ytd' } },
    );

    expect(findComponent(result, 'base').annualCents).toBe(3_900_000);
    expect(findComponent(result, 'overtime').annualCents).toBe(520_000);
  });
});

describe.each([
  ['first', '2026-01-01T00:00:00.000Z'],
  ['last', '2026-12-31T00:00:00.000Z'],
])('a copy with no year to date that is uploaded %s', (order, uploadedAt) => {
  const payslips = [
    ...buildOnlyPaidWeeks([2, 4, 6]),
    buildWeek(4, null, { uploadedAt }),
  ];

  test('does not hide the unpaid weeks', () => {
    expect(getIncomeCents(payslips)).toBe(3_900_000);
  });

  test('is the copy that a reversal cancels', () => {
    const reversal = buildWeek(4, null, { baseCents: -150_000 });

    expect(getIncomeCents([...payslips, reversal])).toBe(3_900_000);
  });
});

test('two jobs worked in turn add up to one year of work', () => {
  const payslips = [
    ...buildOnlyPaidWeeks([2, 3, 6]),
    ...buildOnlyPaidWeeks([1, 4, 5], { fields: OTHER_EMPLOYER }),
  ];

  expect(getIncomeCents(payslips)).toBe(7_800_000);
});

describe('a job counts for the whole year', () => {
  test('when year to date shows that the gaps were paid', () => {
    const payslips = [
      buildWeek(2, 1_500_000),
      buildWeek(4, 1_800_000),
      buildWeek(6, 2_100_000),
    ];

    expect(getIncomeCents(payslips)).toBe(7_800_000);
  });

  test('when its payslips print no year to date', () => {
    const payslips = [2, 4, 6].map(weekNumber => buildWeek(weekNumber, null));

    expect(getIncomeCents(payslips)).toBe(7_800_000);
  });

  test('with a single unpaid gap', () => {
    expect(getIncomeCents(buildOnlyPaidWeeks([2, 5, 6]))).toBe(7_800_000);
  });

  test('with a single unpaid gap through which a second job continues', () => {
    const payslips = [
      ...buildOnlyPaidWeeks([3, 5, 6]),
      ...buildOnlyPaidWeeks([4, 5, 6], { fields: OTHER_EMPLOYER }),
    ];

    expect(getIncomeCents(payslips)).toBe(15_600_000);
  });

  test('when its two unpaid weeks are the only ones of the year', () => {
    const payslips = [
      buildWeek(2, 2_850_000),
      buildWeek(4, 3_000_000),
      buildWeek(6, 3_150_000),
    ];

    expect(getIncomeCents(payslips)).toBe(7_800_000);
  });

  test('when it pays a printed full-time salary', () => {
    const fields = { employmentBasis: 'fullTime', annualSalary: 7_800_000 };

    expect(getIncomeCents(buildOnlyPaidWeeks([2, 4, 6], { fields }))).toBe(
      7_800_000,
    );
  });
});
