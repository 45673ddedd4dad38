import { extractText } from '../../../support/extract-text.js';

const INCOME_STATEMENT = `
  Income statement 2025–26          Tax ready

  Employer details                     Employee details
  Name   Harbour Freight               Name   Thandiwe Okafor
  ABN    51 824 753 556

  Gross amount             $70,000.00
  Overtime                  $6,000.00
  Bonuses and commissions   $4,000.00
  Total gross amount       $80,000.00
  PAYG withholding         $17,000.00`;

function extractOther(pageTexts) {
  return extractText('other', pageTexts)[0];
}

describe('income statement', () => {
  test('reads each party from its own panel', () => {
    expect(extractOther(INCOME_STATEMENT)).toMatchObject({
      subtype: 'incomeStatement',
      uncertainNames: [],
      values: {
        employerName: 'Harbour Freight',
        employerAbn: '51824753556',
        employeeName: 'Thandiwe Okafor',
        financialYear: '2026',
        grossPay: '80000.00',
        taxWithheld: '17000.00',
      },
    });
  });

  test('itemises the parts of the total', () => {
    expect(extractOther(INCOME_STATEMENT).lines).toMatchObject([
      { category: 'base', amountCents: 7_000_000 },
      { category: 'overtime', amountCents: 600_000 },
      { category: 'bonus', amountCents: 400_000 },
    ]);
  });

  test("leaves out a payment summary's allowances, which its gross excludes", () => {
    const summary = extractOther(`
  PAYG payment summary for year ending 30 June 2026
  Gross payments     $   77026      TOTAL TAX WITHHELD   $   15590
  Total allowances   $    1200      Lump sum A           $       0`);

    expect(summary).toMatchObject({
      values: { grossPay: '77026.00', taxWithheld: '15590.00' },
      lines: [],
    });
  });

  test('reads amounts under their headings', () => {
    const summary = extractOther(`
  Payment summary 2025-26
  Employer                   Gross payments    Tax withheld
  Harbour Freight Pty Ltd        $80,000.00      $17,000.00`);

    expect(summary.values).toMatchObject({
      employerName: 'Harbour Freight Pty Ltd',
      grossPay: '80000.00',
      taxWithheld: '17000.00',
    });
  });

  test('gives each employer its own document', () => {
    const documents = extractText('other', [
      INCOME_STATEMENT,
      INCOME_STATEMENT.replace('51 824 753 556', '53 004 085 616'),
    ]);

    expect(documents.map(({ values }) => values.employerAbn)).toEqual([
      '51824753556',
      '53004085616',
    ]);
  });
});

describe('profit and loss', () => {
  test.each([
    [
      'trading and other income apart',
      `
  Profit and Loss
  Wattle Couriers
  For the year ended 30 June 2026
                                      2026          2025
  Trading Income
  Sales                         200,000.00    150,000.00
  Total Trading Income          200,000.00    150,000.00
  Total Cost of Sales            50,000.00     40,000.00
  Gross Profit                  150,000.00    110,000.00
  Other Income
  Interest Income                   500.00        400.00
  Total Other Income                500.00        400.00
  Operating Expenses
  Depreciation                    9,000.00      8,000.00
  Interest Expense                3,000.00      2,000.00
  Wages                          48,500.00     40,000.00
  Total Operating Expenses       60,500.00     50,000.00
  Net Profit                     90,000.00     60,400.00`,
    ],
    [
      'account codes, split expenses and percentages',
      `
  Wattle Couriers
  4 Wattle Street, Orange NSW 2800
  Profit & Loss Statement
  July 2025 To June 2026
                                   This Year   % of Sales
  4-1000  Freight                $200,000.00       100.0%
  Total Income                   $200,000.00       100.0%
  6-1100  Depreciation - Plant     $4,000.00         2.0%
  6-1200  Depreciation - Vans      $5,000.00         2.5%
  6-2000  Loan Interest            $3,000.00         1.5%
  6-3000  Wages                   $98,000.00        49.0%
  Total Expenses                 $110,000.00        55.0%
  Operating Profit                $90,000.00        45.0%
  Net Profit/(Loss)               $90,000.00        45.0%`,
    ],
    [
      'notes, bracketed expenses and tax',
      `
  Wattle Couriers
  Income Statement
  1 July 2025 to 30 June 2026
                                Note       FY26        FY25
  Revenue                          2    200,000     150,000
  Employee benefits                    (98,000)    (80,000)
  Depreciation and amortisation    3    (9,000)     (8,000)
  Finance costs                         (3,000)     (2,000)
  Profit before income tax               90,000      60,000
  Income tax expense                   (22,500)    (15,000)
  Net profit after tax                   67,500      45,000`,
    ],
    [
      'unlabelled subtotals',
      `
  Wattle Couriers
  Statement of income and expenses, year ended 30 June 2026
  Income
    Fees                 199,000
    Interest               1,000
                                     200,000
  Less expenses
    Depreciation           9,000
    Interest               3,000
    Wages                 98,000
                                     110,000
  Net profit for the year             90,000`,
    ],
    [
      'quarters and their total',
      `
  Wattle Couriers - Profit and loss 2025-26
                        Q1        Q2        Q3        Q4      Total
  Total income      50,000    50,000    50,000    50,000    200,000
  Depreciation       2,250     2,250     2,250     2,250      9,000
  Interest             750       750       750       750      3,000
  Total expenses    27,500    27,500    27,500    27,500    110,000
  Net profit        22,500    22,500    22,500    22,500     90,000`,
    ],
  ])('reads a report with %s', (_, text) => {
    expect(extractOther(text)).toMatchObject({
      subtype: 'profitAndLoss',
      uncertainNames: [],
      values: {
        businessName: 'Wattle Couriers',
        financialYear: '2026',
        businessIncome: '200000.00',
        businessNet: '90000.00',
        depreciation: '9000.00',
        interestExpense: '3000.00',
      },
    });
  });

  test('gives a part-year report its period', () => {
    const report = extractOther(
      'Profit and Loss\nFor the 6 months ended 31 December 2026',
    );

    expect(report.values).toMatchObject({
      financialYear: '2027',
      periodStart: '2026-07-01',
      periodEnd: '2026-12-31',
    });
  });

  test('marks a result whose column no heading identifies', () => {
    const report = extractOther(
      'Profit and Loss\nNet profit    90,000    60,000',
    );

    expect(report.uncertainNames).toEqual(['businessNet']);
  });

  test('reads an unsigned net loss as negative', () => {
    const report = extractOther('Profit and Loss\nNet loss    $4,000');

    expect(report.values.businessNet).toBe('-4000.00');
  });
});

test('takes no figures from an unrecognised document', () => {
  const { subtype, values } = extractOther(
    'Rates notice\nAmount due   $1,200.00',
  );
  expect({ subtype, values }).toEqual({ subtype: 'otherEvidence', values: {} });
});
