import { CONFIDENCE } from '../../../../functions/extraction/layout/index.js';
import {
  extractPayslipPages,
  listLineAmounts,
} from '../../../support/extract-payslip.js';

function printPayslip(periodEnd) {
  return `Wattle Freight Pty Ltd
    Fortnight ending ${periodEnd}
    Earnings        Amount
    Salary        3,000.00
    Gross pay     3,000.00
    Tax             600.00
    Net pay       2,400.00`;
}

function printSecondPage(periodEnd) {
  return `Wattle Freight Pty Ltd       Page 2 of 2
    Fortnight ending ${periodEnd}
    Year to date
    Gross pay    30,000.00
    Net pay      24,000.00`;
}

function listPeriods(pageTexts) {
  return extractPayslipPages(pageTexts).map(
    ({ fields, firstPage, lastPage }) => [
      fields.periodEnd.valueText,
      firstPage,
      lastPage,
    ],
  );
}

test('yields one payslip for each period in a file', () => {
  expect(
    listPeriods([printPayslip('01/11/2026'), printPayslip('15/11/2026')]),
  ).toEqual([
    ['2026-11-01', 1, 1],
    ['2026-11-15', 2, 2],
  ]);
});

test('keeps the pages of each payslip together', () => {
  const pageTexts = ['01/11/2026', '15/11/2026'].flatMap(periodEnd => [
    printPayslip(periodEnd),
    printSecondPage(periodEnd),
  ]);

  expect(listPeriods(pageTexts)).toEqual([
    ['2026-11-01', 1, 2],
    ['2026-11-15', 3, 4],
  ]);
});

test('reads a field from the second page of a payslip', () => {
  const [{ fields }] = extractPayslipPages([
    printPayslip('01/11/2026'),
    printSecondPage('01/11/2026'),
  ]);

  expect(fields.ytdGross).toMatchObject({
    valueCents: 3_000_000,
    pageNumber: 2,
  });
});

test('does not merge two payslips for the same period', () => {
  expect(
    listPeriods([printPayslip('01/11/2026'), printPayslip('01/11/2026')]),
  ).toEqual([
    ['2026-11-01', 1, 1],
    ['2026-11-01', 2, 2],
  ]);
});

test('separates two payslips that share a page', () => {
  expect(
    listPeriods([
      `${printPayslip('01/11/2026')}\n\n${printPayslip('15/11/2026')}`,
    ]),
  ).toEqual([
    ['2026-11-01', 1, 1],
    ['2026-11-15', 1, 1],
  ]);
});

test('separates two payslips that stand side by side', () => {
  const [leftLines, rightLines] = ['01/11/2026', '15/11/2026'].map(periodEnd =>
    printPayslip(periodEnd).split('\n'),
  );
  const text = leftLines
    .map((line, index) => line.padEnd(50) + rightLines[index])
    .join('\n');

  expect(listPeriods([text])).toEqual([
    ['2026-11-01', 1, 1],
    ['2026-11-15', 1, 1],
  ]);
});

test('marks a page with two pays that it cannot separate', () => {
  const [{ fields }] = extractPayslipPages([
    `${printPayslip('15/11/2026')}\n\nFortnight ending 01/11/2026\nNet pay   2,400.00`,
  ]);

  expect(fields.periodEnd.confidence).toBe(CONFIDENCE.uncertain);
});

describe('a payslip with more pages than are read', () => {
  const LONG_PAYSLIP = [printPayslip('01/11/2026'), ...Array(8).fill('Notes')];

  test('does not hide the period after it', () => {
    expect(listPeriods([...LONG_PAYSLIP, printPayslip('15/11/2026')])).toEqual([
      ['2026-11-01', 1, 9],
      ['2026-11-15', 10, 10],
    ]);
  });

  test('is marked for checking when an unread page has amounts', () => {
    const [{ fields }] = extractPayslipPages([
      ...LONG_PAYSLIP,
      'Bonus   500.00',
    ]);

    expect(fields.grossPay.confidence).toBe(CONFIDENCE.uncertain);
  });
});

test('keeps a cover page with the payslip after it', () => {
  expect(
    listPeriods(['Private and confidential', printPayslip('01/11/2026')]),
  ).toEqual([['2026-11-01', 1, 2]]);
});

test('does not split a bank statement that was uploaded as a payslip', () => {
  const printPage = date =>
    `Date          Description      Credit\n${date}    Salary         2,400.00`;

  expect(
    extractPayslipPages([printPage('04/11/2026'), printPage('18/11/2026')]),
  ).toHaveLength(1);
});

test('does not count a subtotal that is brought forward to the next page', () => {
  const [payslip] = extractPayslipPages([
    'Earnings           Amount\nSalary           3,000.00\nCarried forward  3,000.00',
    'Earnings           Amount\nBrought forward  3,000.00\nOvertime           400.00\nGross pay        3,400.00',
  ]);

  expect(listLineAmounts(payslip, 'earning')).toEqual([
    ['base', 300_000],
    ['overtime', 40_000],
  ]);
});

test('starts an off-cycle payslip of the same date at its own page 1', () => {
  const pageTexts = ['3,000.00', '500.00'].map(
    amount => `Page 1\nPay date: 17/11/2026\nGross pay   ${amount}`,
  );

  expect(extractPayslipPages(pageTexts)).toHaveLength(2);
});
