import { extractText } from '../../../support/extract-text.js';

const OCR = { textSource: 'ocr' };
const HEAD = `
  Statement period 15 Dec 2026 to 14 Jan 2027

  Date     Details              Debit     Credit    Balance
  15 Dec   Opening balance                           100.00`;

function extractStatement(pageTexts, options) {
  return extractText('bankStatement', pageTexts, options)[0];
}

test('carries the columns onto a page that has no header', () => {
  const statement = extractStatement([
    `${HEAD}
  16 Dec   Cafe                 10.00`,
    `
  17 Dec   Salary                         500.00`,
  ]);

  expect(statement.ledger).toEqual(['2026-12-16 -1000', '2026-12-17 50000']);
});

test('dates rows on either side of New Year within the period', () => {
  const statement = extractStatement(`${HEAD}
  31 Dec   Cafe                 10.00                 90.00
  02 Jan 24 Hour Gym            10.00                 80.00
  03 Jan   Cafe                 10.00                 70.00`);

  expect(statement.transactions.map(row => row.date)).toEqual([
    '2026-12-31',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test('counts years back from the end of a period longer than a year', () => {
  const statement = extractStatement(`
  Period 1 Nov 2025 to 30 Nov 2026

  Date     Details     Amount
  03 Nov   Fee          -5.00
  03 Mar   Fee          -5.00
  03 Jul   Fee          -5.00
  03 Nov   Fee          -5.00`);

  expect(statement.transactions.map(row => row.date)).toEqual([
    '2025-11-03',
    '2026-03-03',
    '2026-07-03',
    '2026-11-03',
  ]);
});

test('keeps identical transactions', () => {
  const statement = extractStatement(`${HEAD}
  16 Dec   Cafe                 10.00
  16 Dec   Cafe                 10.00                 80.00`);

  expect(statement.ledger).toEqual(['2026-12-16 -1000', '2026-12-16 -1000']);
});

test('returns an altered deposit as printed, for the checks to find', () => {
  const statement = extractStatement(`${HEAD}
  16 Dec   Cafe                 10.00                 90.00
  17 Dec   Salary                         900.00     590.00`);

  expect(statement.ledger).toEqual(['2026-12-16 -1000', '2026-12-17 90000']);
});

test('does not move a printed credit to make the balance agree', () => {
  const statement = extractStatement(`${HEAD}
  16 Dec   Cafe                 10.00                 90.00
  17 Dec   Salary                          50.00      40.00`);

  expect(statement.ledger).toEqual(['2026-12-16 -1000', '2026-12-17 5000']);
});

test('marks a scanned row that breaks the balance', () => {
  const statement = extractStatement(
    `${HEAD}
  16 Dec   Cafe                 10.00                 90.00
  17 Dec   Salary                         900.00     590.00`,
    OCR,
  );

  expect(statement.ledger).toEqual(['2026-12-16 -1000', '2026-12-17 90000?']);
});

test('restores a minus sign that OCR lost', () => {
  const statement = extractStatement(
    `
  Date         Details      Amount    Balance
  16/12/2026   Cafe         -10.00      90.00
  17/12/2026   Grocer        20.00      70.00`,
    OCR,
  );

  expect(statement.ledger[1]).toBe('2026-12-17 -2000');
});

test('restores a lost minus sign from the totals when no balance is printed', () => {
  const statement = extractStatement(
    `
  Date         Details      Amount
  16/12/2026   Cafe         -10.00
  17/12/2026   Grocer        20.00
  18/12/2026   Harbour      500.00

  Total debits -$30.00, total credits $500.00.`,
    OCR,
  );

  expect(statement.ledger[1]).toBe('2026-12-17 -2000');
});

test('derives an illegible amount from the balances and marks it', () => {
  const statement = extractStatement(
    `${HEAD}
  16 Dec   Cafe                 10.00                 90.00
  17 Dec   Salary                                    590.00`,
    OCR,
  );

  expect(statement.ledger[1]).toBe('2026-12-17 50000?');
});

test('estimates a date that OCR garbled and marks it', () => {
  const statement = extractStatement(
    `${HEAD}
  16 Dec   Cafe                 10.00                 90.00
  18 Dxr   Salary                         500.00     590.00
  21 Dec   Cafe                 10.00                580.00`,
    OCR,
  );

  expect(statement.ledger[1]).toBe('2026-12-18 50000?');
});

test('ignores noise on a scan', () => {
  const statement = extractStatement(
    `${HEAD}
 .16 Dec   Cafe .             . 10:00 '             : 90.00`,
    OCR,
  );

  expect(statement.ledger).toEqual(['2026-12-16 -1000']);
});

test('marks a date outside the period', () => {
  const statement = extractStatement(`${HEAD}
  16 Mar   Cafe                 10.00                 90.00`);

  expect(statement.ledger).toEqual(['2027-03-16 -1000?']);
});

test('marks both balances when no rows link them', () => {
  const statement = extractStatement(`
  Period 15 Dec 2026 to 14 Jan 2027
  Opening balance $100.00     Closing balance $590.00`);

  expect(statement.uncertainNames).toEqual([
    'openingBalance',
    'closingBalance',
  ]);
});

test('does not let a carried balance hide a missing page', () => {
  const statement = extractStatement(`
  Period 15 Dec 2026 to 14 Jan 2027     Opening balance $100.00

  Date     Details              Debit     Credit    Balance
           Brought forward                           600.00
  02 Jan   Cafe                 10.00                590.00`);

  expect(statement.values.openingBalance).toBe('100.00');
});

test('marks the end of a statement that lacks its later pages', () => {
  const statement = extractStatement(`Page 1 of 3 ${HEAD}
  16 Dec   Cafe                 10.00                 90.00`);

  expect(statement.uncertainNames).toContain('periodEnd');
});

test('splits a file at each new statement period', () => {
  const statements = extractText('bankStatement', [
    `${HEAD}
  16 Dec   Cafe                 10.00                 90.00`,
    `
  17 Dec   Rent 1 Feb - 14 Feb 2027  10.00            80.00`,
    `
  Statement period 15 Jan 2027 to 14 Feb 2027

  Date     Details              Debit     Credit    Balance
  16 Jan   Cafe                 10.00                 70.00`,
  ]);

  expect(statements).toMatchObject([
    { firstPage: 1, lastPage: 2, values: { periodEnd: '2027-01-14' } },
    { firstPage: 3, lastPage: 3, values: { periodEnd: '2027-02-14' } },
  ]);
});

test('gives each account of a statement its own document', () => {
  const statements = extractText(
    'bankStatement',
    `${HEAD}
  16 Dec   Cafe                 10.00                 90.00
  14 Jan   Closing balance                            90.00

  Bonus Saver
  Date     Details              Debit     Credit    Balance
  15 Dec   Opening balance                         5,000.00
  31 Dec   Interest                        20.00   5,020.00
  14 Jan   Closing balance                         5,020.00`,
  );

  expect(statements).toMatchObject([
    { ledger: ['2026-12-16 -1000'], values: { closingBalance: '90.00' } },
    { ledger: ['2026-12-31 2000'], values: { closingBalance: '5020.00' } },
  ]);
});

test('separates accounts by the balances in their summary', () => {
  const statements = extractText(
    'bankStatement',
    `
  Account      Opening     Closing
  Everyday      100.00       90.00
  Saver       5,000.00    5,020.00

  Date       Details      Amount     Balance
  16/12/26   Cafe         -10.00       90.00

  Date       Details      Amount     Balance
  31/12/26   Interest      20.00    5,020.00`,
  );

  expect(statements.map(({ ledger }) => ledger)).toEqual([
    ['2026-12-16 -1000'],
    ['2026-12-31 2000'],
  ]);
});
