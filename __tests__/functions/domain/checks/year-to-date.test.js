import {
  assessFile,
  findFinding,
  getCheckStatus,
} from '../../../support/assessment.js';
import {
  buildEmploymentLetter,
  buildFortnights,
  buildPayslip,
} from '../../../support/builders.js';

describe('agreement with pays elapsed', () => {
  // 2 Dec 2026 is the twelfth fortnightly pay date from 1 July.
  test.each([
    [3_420_000, 'passed'],
    [3_419_999, 'flagged'],
    [3_780_000, 'passed'],
    [3_780_001, 'flagged'],
    [null, 'notRun'],
  ])('reports %j cents against 3600000 as %s', (ytdGross, status) => {
    expect(
      getCheckStatus('ytdMismatch', [buildPayslip({ fields: { ytdGross } })]),
    ).toBe(status);
  });

  test.each([
    ['weekly', '2026-12-02', 23],
    ['fourWeekly', '2026-12-02', 6],
    ['halfMonthly', '2026-11-30', 10],
    ['halfMonthly', '2026-12-01', 11],
    ['monthly', '2026-11-30', 5],
    ['monthly', '2026-12-01', 6],
  ])('counts %s pay dates to %s as %i', (payFrequency, payDate, payCount) => {
    expect(
      getCheckStatus('ytdMismatch', [
        buildPayslip({
          payFrequency,
          payDate,
          fields: { ytdGross: payCount * 300_000 },
        }),
      ]),
    ).toBe('passed');
  });

  test('puts a June period paid in July in the new financial year', () => {
    expect(
      getCheckStatus('ytdMismatch', [
        buildPayslip({
          periodEnd: '2026-06-28',
          fields: { ytdGross: 300_000 },
        }),
      ]),
    ).toBe('passed');
  });

  test.each([
    [600_000, 'passed'],
    [3_600_000, 'flagged'],
  ])('reports %i cents after a start on 2 Nov as %s', (ytdGross, status) => {
    const letter = buildEmploymentLetter({
      fields: { startDate: '2026-11-02' },
    });

    expect(
      getCheckStatus('ytdMismatch', [
        buildPayslip({ fields: { ytdGross } }),
        letter,
      ]),
    ).toBe(status);
  });

  test('allows for pay in arrears when no pay date is printed', () => {
    expect(
      getCheckStatus('ytdMismatch', [
        buildPayslip({ payDate: null, fields: { ytdGross: 3_600_000 } }),
      ]),
    ).toBe('passed');
  });

  test('says so when the average gross agrees', () => {
    const documents = buildFortnights([
      { baseCents: 200_000 },
      { baseCents: 400_000, fields: { ytdGross: 3_600_000 } },
    ]);

    expect(findFinding(assessFile(documents), 'ytdMismatch').message).toContain(
      'The average gross of $3,000.00 over 2 pay periods does agree',
    );
  });
});

describe('continuity', () => {
  const earlier = buildPayslip({
    periodEnd: '2026-11-15',
    fields: { ytdGross: 3_300_000 },
  });

  test.each([
    [3_600_100, 'passed'],
    [3_600_101, 'flagged'],
  ])(
    'reports an advance from 3300000 to %i cents as %s',
    (ytdGross, status) => {
      expect(
        getCheckStatus('ytdDiscontinuity', [
          earlier,
          buildPayslip({ fields: { ytdGross } }),
        ]),
      ).toBe(status);
    },
  );

  test('includes an off-cycle pay made between the two payslips', () => {
    const bonus = buildPayslip({
      periodEnd: '2026-11-15',
      payDate: '2026-11-20',
      baseCents: 0,
      bonusCents: 100_000,
    });

    expect(
      getCheckStatus('ytdDiscontinuity', [
        earlier,
        bonus,
        buildPayslip({ fields: { ytdGross: 3_700_000 } }),
      ]),
    ).toBe('passed');
  });

  test.each([
    ['a missing period', '2026-11-01', '2026-11-29'],
    ['1 July', '2026-06-14', '2026-06-28'],
  ])('does not compare across %s', (description, ...periodEnds) => {
    const documents = periodEnds.map(periodEnd =>
      buildPayslip({ periodEnd, fields: { ytdGross: 300_000 } }),
    );

    expect(getCheckStatus('ytdDiscontinuity', documents)).toBe('notRun');
  });
});
