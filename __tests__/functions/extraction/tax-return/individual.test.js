import { CONFIDENCE } from '../../../../functions/extraction/layout/index.js';
import { extractText } from '../../../support/extract-text.js';

const ATO_FORM = `
  Tax return for individuals 2026
  Surname or family name     Okafor
  First given name           Thandiwe
  Income
  1   Salary or wages
      Payer's ABN          Tax withheld          Income
      51 824 753 556         14,000 .00     C    60,000 .00
      53 004 085 616          2,000 .00     D    10,000 .00
  10  Gross interest                        L       500 .00
      Income or loss from the supplement          8,000 .00 / L
      TOTAL INCOME OR LOSS                       62,500 .00 /
      TOTAL DEDUCTIONS                            2,500 .00
      TAXABLE INCOME OR LOSS                $    60,000 .00 /
      Your spouse's taxable income          O    33,000 .00
  Business and professional items
  P5 Business name of main business    Wattle Couriers
  Australian business number (ABN)     83 914 571 673
                               Primary production   Non-primary production       Totals
  Total business income                       .00               20,000 .00   20,000 .00
  Interest expenses within Australia          .00                1,000 .00    1,000 .00
  Interest expenses overseas                  .00                  200 .00      200 .00
  Depreciation expenses                       .00                6,000 .00    6,000 .00
  All other expenses                          .00               20,800 .00   20,800 .00
  Total expenses                              .00               28,000 .00   28,000 .00
  Net income or loss from business            .00                8,000 .00    8,000 .00 / L
  P15  Total salary and wage expenses                                    G    7,000 .00`;

const AGENT_SUMMARY = `
  Ridge Accountants
  ABN 53 004 085 616

  Tax summary for the year ended 30 June 2026
  Client: Thandiwe Okafor

                                    2025        2026
  Salary and wages                55,000      70,000
  Net business income              9,000     (8,000)
  Net rent                         1,000       1,500
  Total income                    65,000      63,500
  Total deductions                 2,000       3,500
  Taxable income                  63,000      60,000

  Rental property                   2025        2026
  Interest on loans               19,000      18,000
  Depreciation                     4,000       3,000

  Business schedule
  Wattle Couriers ABN 83 914 571 673
                                    2025        2026
  Gross income                    30,000      20,000
  Depreciation                     5,000       6,000
  Interest                           700
  Other expenses                  15,300      22,000
  Total expenses                  21,000      28,000
  Net profit (loss)                9,000     (8,000)`;

function extractFirstReturn(pageTexts, options) {
  return extractText('taxReturn', pageTexts, options)[0];
}

test('reads the ATO form', () => {
  expect(extractFirstReturn(ATO_FORM)).toMatchObject({
    subtype: 'individualReturn',
    uncertainNames: [],
    values: {
      taxpayerName: 'Thandiwe Okafor',
      financialYear: '2026',
      taxableIncome: '60000.00',
      salaryAndWages: '70000.00',
      businessName: 'Wattle Couriers',
      abn: '83914571673',
      businessIncome: '20000.00',
      businessNet: '-8000.00',
      depreciation: '6000.00',
      interestExpense: '1200.00',
    },
  });
});

test("reads this year's column of an agent's summary", () => {
  expect(extractFirstReturn(AGENT_SUMMARY)).toMatchObject({
    uncertainNames: [],
    values: {
      taxpayerName: 'Thandiwe Okafor',
      financialYear: '2026',
      taxableIncome: '60000.00',
      salaryAndWages: '70000.00',
      abn: '83914571673',
      businessIncome: '20000.00',
      businessNet: '-8000.00',
      depreciation: '6000.00',
    },
  });
});

test("takes no interest from last year's column or from a rental property", () => {
  expect(
    extractFirstReturn(AGENT_SUMMARY).values.interestExpense,
  ).toBeUndefined();
});

test('signs a loss whose marker OCR missed', () => {
  const form = ATO_FORM.replaceAll(' / L', '');

  const { values } = extractFirstReturn(form, { textSource: 'ocr' });

  expect(values.businessNet).toBe('-8000.00');
});

test('returns a result that income less expenses contradicts as printed, and marks it', () => {
  const form = ATO_FORM.replace(
    '8,000 .00    8,000 .00 / L',
    '9,000 .00    9,000 .00',
  );

  expect(extractFirstReturn(form).fields.businessNet).toMatchObject({
    valueCents: 900_000,
    confidence: CONFIDENCE.uncertain,
  });
});

test('sums the gross payments of a myTax print without allowances', () => {
  const { values } = extractFirstReturn(`
  Tax return 2025–26
  Salary, wages, allowances, tips, bonuses etc.
  Payer's name       Harbour Freight Pty Ltd
  Gross payments     $60,000.00
  Tax withheld       $14,000.00
  Allowances            $900.00
  Payer's name       Wattle Cafe
  Gross payments     $10,000.00
  Interest
  Gross interest        $500.00`);

  expect(values.salaryAndWages).toBe('70000.00');
});

test('sums salary that is listed by employer', () => {
  const { values } = extractFirstReturn(`
  2026 Individual tax return
  Salary and wages
  Employer                      Gross    Tax withheld
  Harbour Freight Pty Ltd      60,000          14,000
  Wattle Business Centre       10,000           2,000
  Total                        70,000          16,000`);

  expect(values.salaryAndWages).toBe('70000.00');
});

test('does not take the wages that a business paid as salary', () => {
  const { values } = extractFirstReturn(`
  Individual tax return 2026
  Total business income     200,000
  Salaries and wages         90,000
  Total expenses             90,000
  Net business income       110,000`);

  expect(values.salaryAndWages).toBeUndefined();
});

test('reads answers that are printed one character to a box', () => {
  const { values } = extractFirstReturn(`
  Tax return for individuals 2026
  Surname or family name    D  E     L  U  C  A
  First given name          A  N  N  A
  TAXABLE INCOME OR LOSS    $   8  4  ,  2  3  4  .00`);

  expect(values).toMatchObject({
    taxpayerName: 'ANNA DE LUCA',
    taxableIncome: '84234.00',
  });
});

test('gives a return without a business no business fields', () => {
  const [personalPart] = ATO_FORM.split('Business and professional');

  expect(Object.keys(extractFirstReturn(personalPart).values)).toEqual([
    'taxpayerName',
    'financialYear',
    'taxableIncome',
    'salaryAndWages',
  ]);
});

test('splits a file that holds two years', () => {
  const returns = extractText('taxReturn', [
    ATO_FORM.replace('2026', '2025'),
    'Declaration',
    ATO_FORM,
  ]);

  expect(returns).toMatchObject([
    { lastPage: 2, values: { financialYear: '2025' } },
    { firstPage: 3, values: { financialYear: '2026' } },
  ]);
});
