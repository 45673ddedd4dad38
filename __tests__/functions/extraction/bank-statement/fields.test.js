import { extractText } from '../../../support/extract-text.js';

const TABLE = `

  Date         Details       Amount
  03/11/2026   Salary      2,400.00
  09/11/2026   Rent         -600.00`;

function extractValues(head) {
  return extractText('bankStatement', head + TABLE)[0].values;
}

test.each([
  'Statement starts 1 November 2026\nStatement ends 30 November 2026',
  'From          To\n01/11/2026    30/11/2026',
  'Statement period   1 November 2026 to\n                   30 November 2026',
  'November 2026 statement',
  'Bonus rate applies 1 Jan 2027 to 31 Mar 2027\n\n\n1 - 30 Nov 2026',
  'Opening balance on 1 Nov 2026   $5.00\nClosing balance on 30 Nov 2026   $1,805.00',
])('reads the period from %j', head => {
  expect(extractValues(head)).toMatchObject({
    periodStart: '2026-11-01',
    periodEnd: '2026-11-30',
  });
});

test.each([
  'Opening Balance    - $100.00\nClosing Balance    + $1,700.00',
  'Opening balance    100.00   DR\nClosing balance    1,700.00   CR',
  'Opening balance   Money in    Closing balance\n-$100.00          $2,400.00   $1,700.00',
  'Balance at 1 Nov 2026    (100.00)\nBalance at 30 Nov 2026   1,700.00',
  'You started with -$100.00 and ended with $1,700.00.',
  `Account     Opening balance   Closing balance
Saver              9,000.00          9,020.00
Everyday            -100.00          1,700.00`,
])('reads the balances from %j', head => {
  expect(extractValues(head)).toMatchObject({
    openingBalance: '-100.00',
    closingBalance: '1700.00',
  });
});

test('reads unsigned balances as owing when the transactions prove it', () => {
  const head = 'Opening balance $2,000.00    Closing balance $200.00';

  expect(extractValues(head).closingBalance).toBe('-200.00');
});

test('does not take the available balance as the closing balance', () => {
  expect(
    extractValues('Available balance $424.30').closingBalance,
  ).toBeUndefined();
});

test.each([
  ['Account holder: Thandiwe Okafor', 'Thandiwe Okafor'],
  ['In account with Hamish Tran', 'Hamish Tran'],
  ['Member name(s): Hamish Tran', 'Hamish Tran'],
  ['Account name\nOKAFOR T & OKAFOR B', 'OKAFOR T & OKAFOR B'],
  ['T OKAFOR\nB OKAFOR\n4 Wattle St\nORANGE NSW 2800', 'T OKAFOR & B OKAFOR'],
  ['Account name   Harbour Freight Pty Ltd', 'Harbour Freight Pty Ltd'],
  [
    'Ridge Bank Limited\nGPO Box 1\n\nThandiwe Okafor\nPO Box 9\n\nAccount name   Complete Freedom',
    'Thandiwe Okafor',
  ],
])('reads the account name from %j', (head, expected) => {
  expect(extractValues(head).accountName).toBe(expected);
});
