import { calculateWithholdingCents } from '../../../../functions/domain/checks/ato-rates.js';
import { assessFile, getCheckStatus } from '../../../support/assessment.js';
import {
  OCR_PAGES,
  buildLine,
  buildPayslip,
} from '../../../support/builders.js';

const SACRIFICE = buildLine({
  type: 'deduction',
  category: 'salarySacrifice',
  isPreTax: true,
  amountCents: 100_000,
});

function getPayslipStatus(code, options) {
  return getCheckStatus(code, [buildPayslip(options)]);
}

describe('totals', () => {
  test('awaits an uncertain earnings line that stands in for an unprinted gross', () => {
    const status = getPayslipStatus('totalsMismatch', {
      baseCents: 0,
      lines: [
        buildLine({ category: 'base', amountCents: 800_000, confidence: 0.5 }),
      ],
      fields: { grossPay: null, taxWithheld: 90_000, netPay: 210_000 },
      pages: OCR_PAGES,
    });

    expect(status).toBe('notRun');
  });

  test.each([
    [{ grossPay: 300_100 }, 'passed'],
    [{ grossPay: 300_101 }, 'flagged'],
    [{ netPay: 210_100 }, 'passed'],
    [{ netPay: 210_101 }, 'flagged'],
    [{ netPay: null }, 'notRun'],
    [{ taxWithheld: null }, 'notRun'],
  ])('reports %j as %s', (fields, status) => {
    expect(getPayslipStatus('totalsMismatch', { fields })).toBe(status);
  });

  test('subtracts deductions, adds reimbursements and counts a study loan once', () => {
    const lines = [
      SACRIFICE,
      buildLine({ type: 'reimbursement', amountCents: 5000 }),
      buildLine({ type: 'tax', category: 'studyLoan', amountCents: 12_000 }),
    ];

    expect(
      getPayslipStatus('totalsMismatch', {
        lines,
        fields: { netPay: 115_000 },
      }),
    ).toBe('passed');
  });

  test('accepts a gross printed after salary sacrifice', () => {
    const fields = { grossPay: 200_000, taxWithheld: 30_000, netPay: 170_000 };

    expect(
      getPayslipStatus('totalsMismatch', { lines: [SACRIFICE], fields }),
    ).toBe('passed');
  });

  test.each([
    [0.69, ['lowConfidence']],
    [0.7, ['totalsMismatch']],
  ])(
    'raises for a wrong net read by OCR at %d only %j',
    (confidence, codes) => {
      const payslip = buildPayslip({
        pages: OCR_PAGES,
        fields: { netPay: 270_000 },
        confidences: { netPay: confidence },
      });

      expect(assessFile([payslip]).codes).toEqual(codes);
    },
  );

  test('flags a wrong net on a text page at any confidence', () => {
    expect(
      getPayslipStatus('totalsMismatch', {
        fields: { netPay: 270_000 },
        confidences: { netPay: 0.5 },
      }),
    ).toBe('flagged');
  });
});

describe('withholding', () => {
  test.each([
    [128_200, 'weekly', [23_400, 22_900]],
    [365_300, 'weekly', [106_700, 106_200]],
    [369_000, 'fortnightly', [82_800, 81_800]],
    [799_500, 'monthly', [179_400, 177_200]],
  ])(
    'gives the ATO’s sample amounts for %i cents %s',
    (taxableCents, frequency, amounts) => {
      expect(
        [2026, 2027].map(financialYear =>
          calculateWithholdingCents({ taxableCents, frequency, financialYear }),
        ),
      ).toEqual(amounts);
    },
  );

  test.each([
    [47_840, 'passed'],
    [47_839, 'flagged'],
  ])('reports %i cents against 59800 as %s', (taxWithheld, status) => {
    expect(
      getPayslipStatus('withholdingLow', { fields: { taxWithheld } }),
    ).toBe(status);
  });

  test.each([
    [2201, 'passed'],
    [2200, 'flagged'],
  ])('reports %i cents against 4200 as %s', (taxWithheld, status) => {
    expect(
      getPayslipStatus('withholdingLow', {
        baseCents: 100_000,
        fields: { taxWithheld },
      }),
    ).toBe(status);
  });

  test('uses gross after pre-tax deductions', () => {
    expect(
      getPayslipStatus('withholdingLow', {
        lines: [SACRIFICE],
        fields: { taxWithheld: 27_600 },
      }),
    ).toBe('passed');
  });

  test.each([
    { bonusCents: 100_000 },
    { otherCents: 100_000 },
    { periodEnd: '2027-07-11' },
  ])('does not run with %j', options => {
    expect(
      getPayslipStatus('withholdingLow', {
        ...options,
        fields: { taxWithheld: 0 },
      }),
    ).toBe('notRun');
  });
});

describe('super', () => {
  test.each([
    [28_800, 'passed'],
    [28_799, 'flagged'],
    [null, 'notRun'],
  ])('reports %j cents against 36000 as %s', (superannuation, status) => {
    expect(getPayslipStatus('superLow', { fields: { superannuation } })).toBe(
      status,
    );
  });

  test('expects none on overtime', () => {
    expect(
      getPayslipStatus('superLow', {
        overtimeCents: 200_000,
        fields: { superannuation: 36_000 },
      }),
    ).toBe('passed');
  });

  test('does not run above the contribution cap', () => {
    expect(
      getPayslipStatus('superLow', {
        baseCents: 1_500_000,
        fields: { superannuation: 0 },
      }),
    ).toBe('notRun');
  });
});

describe('age', () => {
  test.each([
    ['2026-12-02', '2027-01-31', []],
    ['2026-12-02', '2027-02-01', ['payslipStale']],
    [null, '2027-01-28', []],
    [null, '2027-01-29', ['payslipStale']],
    ['2026-12-02', '2026-11-01', ['payDateInFuture']],
  ])(
    'checks a period ending 29 Nov, paid %s, on %s',
    (payDate, assessedOn, codes) => {
      expect(
        assessFile([buildPayslip({ payDate })], { assessedOn }).codes,
      ).toEqual(codes);
    },
  );
});
