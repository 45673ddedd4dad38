import { CONFIDENCE } from '../../../../functions/extraction/layout/index.js';
import {
  extractPayslip,
  listLineAmounts,
} from '../../../support/extract-payslip.js';

function extractWithLines(text) {
  return extractPayslip(`
    Earnings                     Hours     Rate     Amount
    Ordinary hours               76.00    40.00   3,040.00${text}`);
}

test.each([
  [
    'an unknown line at a penalty rate',
    'overtime',
    `
    ZQ7                           2.00    60.00     120.00`,
  ],
  [
    'additional hours at the ordinary rate',
    'base',
    `
    Additional hours              3.00    40.00     120.00`,
  ],
  [
    'an unknown line of time worked',
    'base',
    `
    Stocktake day                                   120.00`,
  ],
  [
    'an unknown line that ends in "All"',
    'allowance',
    `
    Zone All                                        900.00`,
  ],
  [
    'an unknown line under the name of a pay item',
    'commission',
    `
    Sales commission
    October deals won                               120.00`,
  ],
])('counts %s as %s', (_, expected, text) => {
  expect(extractWithLines(text).lines[1].category).toBe(expected);
});

test('does not mark base pay that is named by its grade', () => {
  const { lines } = extractPayslip(`
    Earnings            Amount
    Level 4           3,040.00
    Gross pay         3,040.00`);
  expect(lines).toMatchObject([
    { category: 'base', confidence: CONFIDENCE.verified },
  ]);
});

test('counts "Base rate" in the amount column as earnings', () => {
  const payslip = extractPayslip(`
    Earnings       Hours      Amount
    Base rate      76.00    3,040.00`);
  expect(listLineAmounts(payslip, 'earning')).toEqual([['base', 304_000]]);
});

test('counts "Bonus tax" as tax', () => {
  const { fields } = extractWithLines(`
    Bonus tax                                       120.00`);
  expect(fields.taxWithheld.valueCents).toBe(12_000);
});

test('keeps a reimbursement out of the earnings that it is listed with', () => {
  const payslip = extractWithLines(`
    Travel reimbursement                            120.00`);
  expect(listLineAmounts(payslip, 'reimbursement')).toEqual([[null, 12_000]]);
});

test('counts an untaxed allowance as earnings', () => {
  const payslip = extractWithLines(`
    After tax allowances
    Laundry allowance                               $12.00`);
  expect(listLineAmounts(payslip, 'earning')).toContainEqual([
    'allowance',
    1_200,
  ]);
});

test('counts super that is deducted before tax as salary sacrifice', () => {
  const payslip = extractWithLines(`
    Pre-tax deductions
    Hostplus                                        100.00`);
  expect(listLineAmounts(payslip, 'deduction')).toEqual([
    ['salarySacrifice', 10_000],
  ]);
});

test('finds a pre-tax deduction from taxable gross', () => {
  const { lines } = extractWithLines(`
    Gross pay                                     3,040.00
    Car parking                                     100.00
    Taxable gross                                 2,940.00`);
  expect(lines[1]).toMatchObject({ type: 'deduction', isPreTax: true });
});

test('takes "Total payments" under the bank accounts for net pay', () => {
  const { fields } = extractWithLines(`
    Bank details
    Total payments                                2,400.00`);
  expect(fields.netPay.valueCents).toBe(240_000);
});
