import { assessFile, findFinding } from '../../../support/assessment.js';
import {
  SOLE_TRADER,
  buildBusinessYears,
  buildIncomeStatement,
  buildProfitAndLoss,
  buildTaxReturn,
} from '../../../support/builders.js';

const YEAR_TO_DATE_STATEMENT = buildIncomeStatement({
  fields: { financialYear: 2027, grossPay: 3_300_000 },
});

test('prefers a completed year’s income statement to the year in progress', () => {
  const result = assessFile([buildIncomeStatement(), YEAR_TO_DATE_STATEMENT]);

  expect(result.annualIncomeCents).toBe(7_500_000);
});

test('says when salary rests on a part-year income statement', () => {
  const result = assessFile([YEAR_TO_DATE_STATEMENT]);

  expect(findFinding(result, 'payslipMissing').message).toContain(
    'covers only part of a year',
  );
});

test('does not count twelve months that mostly repeat a tax year as a later year', () => {
  const statement = buildProfitAndLoss({
    financialYear: 2027,
    periodStart: '2025-10-01',
    periodEnd: '2026-09-30',
  });

  const result = assessFile(
    [...buildBusinessYears([5_000_000, 9_000_000]), statement],
    { applicant: SOLE_TRADER },
  );

  expect(result.annualIncomeCents).toBe(7_000_000);
});

test('flags an average of two years that are not consecutive', () => {
  const returns = [2023, 2026].map(financialYear =>
    buildTaxReturn({ financialYear, businessNetCents: 9_000_000 }),
  );

  expect(assessFile(returns, { applicant: SOLE_TRADER }).codes).toEqual([
    'taxYearMissing',
  ]);
});

test('asks for the applicant’s share of a business known only from its accounts', () => {
  const result = assessFile([buildProfitAndLoss()], { applicant: SOLE_TRADER });

  expect(findFinding(result, 'unauditedFigures').message).toContain(
    'enter the applicant’s share',
  );
});

test('says when a profit and loss statement counts as a year without period dates', () => {
  const result = assessFile([buildProfitAndLoss()], { applicant: SOLE_TRADER });

  expect(findFinding(result, 'unauditedFigures').message).toContain(
    'No period dates were found',
  );
});
