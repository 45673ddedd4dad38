import { extractText } from '../../../support/extract-text.js';

const PERIOD = 'Statement period 1 Nov 2026 to 30 Nov 2026\n';
const LEDGER = ['2026-11-03 240000', '2026-11-09 -60000'];

// Each table prints the same two transactions.
const TABLES = {
  'an amount that touches the next column': `
    Date         Amount Type      Payee
    3 Nov       2400.00 CREDIT    Harbour Freight
    9 Nov       -600.00 BPAY      Rent`,
  'a posting date that touches a serial number': `
       No. Posted     Value date   Details       Amount
    171173 3-Nov-26   1-Nov-26     Salary      2,400.00
    059369 9-Nov-26   7-Nov-26     Rent         -600.00`,
  'a posting date under an unknown heading': `
    Details    Lodged    Value date      Amount
    Salary     3 Nov     1 Nov         2,400.00
    Rent       9 Nov     7 Nov          -600.00`,
  'dates that look like amounts': `
    Date    Details     Debit     Credit
    03.11   Salary              2,400.00
    09.11   Rent       600.00`,
  'dates without separators': `
    Date       Details     Debit     Credit
    20261103   Salary              2,400.00
    20261109   Rent       600.00`,
  'columns for the day and the month': `
    Day  Month  Details      Amount
    03   Nov    Salary     2,400.00
    09   Nov    Rent        -600.00`,
  'a time before each date': `
    Date and time       Details      Amount
    06:00 03/11/2026    Salary     2,400.00
    08:15 09/11/2026    Rent        -600.00`,
  'a date inside the line under each amount': `
    Harbour Freight        +$2,400.00
    Income · 3 Nov

    Rent                     -$600.00
    Housing · 9 Nov`,
  'one-letter sign markers': `
    Date    Details       Amount
    3 Nov   Harbour    2,400.00C
    9 Nov   Rent         600.00D`,
  'the direction in a column of types': `
    Date    Details    Type            Amount
    3 Nov   Harbour    Money in      2,400.00
    9 Nov   Rent       Withdrawal      600.00`,
  'a section for each kind of transaction': `
    Deposits and other credits
    Date    Details      Amount
    3 Nov   Harbour    2,400.00

    Electronic payments
    Date    Details      Amount
    9 Nov   Rent         600.00`,
  'receipts and payments side by side': `
    Date    Receipts      Amount        Date    Payments    Amount
    3 Nov   Harbour     2,400.00        9 Nov   Rent        600.00`,
  'a declined payment': `
    Date    Details    Status         Amount
    3 Nov   Harbour    Completed    2,400.00
    4 Nov   Cafe       Declined       -45.50
    9 Nov   Rent       Completed     -600.00`,
  'a summary to the left and no header': `
    Start balance     3 Nov 2026
    $100.00           Harbour     +$2,400.00    $2,500.00

                      9 Nov 2026
                      Rent          -$600.00    $1,900.00`,
};

test.each(Object.keys(TABLES))('reads a table with %s', layout => {
  const [{ ledger }] = extractText('bankStatement', PERIOD + TABLES[layout]);
  expect(ledger).toEqual(LEDGER);
});

test('reads a day that OCR returned as letters', () => {
  const [{ ledger }] = extractText(
    'bankStatement',
    `${PERIOD}
    Date          Details     Amount
    Wed ll Nov    Rent       -600.00`,
    { textSource: 'ocr' },
  );
  expect(ledger).toEqual(['2026-11-11 -60000']);
});

test('marks an out-of-order date whose row prints another date', () => {
  const [{ ledger }] = extractText(
    'bankStatement',
    `${PERIOD}
    Date    Details                Amount
    2 Nov   Salary               2,400.00
    5 Nov   Cafe                   -45.50
    4 Nov   Rent posted 06/11     -600.00`,
  );
  expect(ledger.at(-1)).toBe('2026-11-04 -60000?');
});
