import { extractText } from '../../../support/extract-text.js';

const PERIOD = 'Statement period 1 Nov 2026 to 30 Nov 2026\n';
const TABLE = `


  Date    Details      Amount
  3 Nov   Salary     2,400.00
  9 Nov   Rent        -600.00`;

function extractStatement(text) {
  return extractText('bankStatement', text)[0];
}

test.each([
  [
    'captions under the amounts',
    '\n\n$100.00            $1,900.00\nOpening balance    Closing balance',
  ],
  ['unknown wording', 'Your money went from $100.00 to $1,900.00.'],
  [
    'a row shared with totals',
    'Opening balance   100.00\nTotals and final balance   600.00   2,400.00   1,900.00',
  ],
])('reads balances with %s', (_, summary) => {
  expect(extractStatement(PERIOD + summary + TABLE).values).toMatchObject({
    openingBalance: '100.00',
    closingBalance: '1900.00',
  });
});

test('does not take the totals of debits and credits for balances', () => {
  const { values } = extractStatement(
    `${PERIOD}Out $600.00    In $2,400.00${TABLE}`,
  );
  expect(values.openingBalance).toBeUndefined();
});

test('reads an overdrawn balance as negative', () => {
  const { values } = extractStatement(
    `${PERIOD}Opening balance   $100.00 overdrawn${TABLE}`,
  );
  expect(values.openingBalance).toBe('-100.00');
});

test('marks a closing balance that the running balance contradicts', () => {
  const statement = extractStatement(`${PERIOD}
    Closing balance   $3,000.00

    Date    Details      Amount    Balance
    3 Nov   Salary     2,400.00   2,500.00
    9 Nov   Rent        -600.00   1,900.00`);
  expect(statement).toMatchObject({
    values: { closingBalance: '3000.00' },
    uncertainNames: ['closingBalance'],
  });
});

test('reads what a loan prints as owing as a negative balance', () => {
  const statement = extractStatement(`${PERIOD}
    Date    Details            Debit     Credit    Balance owing
    1 Nov   Opening balance                           400,000.00
    3 Nov   Repayment                  2,400.00       397,600.00
    9 Nov   Interest        2,000.00                  399,600.00`);
  expect(statement).toMatchObject({
    values: { closingBalance: '-399600.00' },
    ledger: ['2026-11-03 240000', '2026-11-09 -200000'],
  });
});

test.each([
  'Earliest   01/11/26     Latest   30/11/26',
  'Statement for the 30 days ending 30 November 2026',
  'Period: Nov 1 - 30, 2026',
  'Period: 2026-11-01/2026-11-30',
  'Period: 01 11 2026 to 30 11 2026',
])('reads the period from "%s"', text => {
  expect(extractStatement(text + TABLE).values).toMatchObject({
    periodStart: '2026-11-01',
    periodEnd: '2026-11-30',
  });
});

test('marks the period end when dated amounts were left unread', () => {
  const rows = ['03', '04', '05', '06', '07'].map(
    day => `Paid 45.50 at a cafe on ${day}/11/2026 by card`,
  );
  expect(extractStatement(PERIOD + rows.join('\n')).uncertainNames).toEqual([
    'periodEnd',
  ]);
});

test.each([
  [
    'a surname that wraps',
    'Members   Thandiwe Okafor & Sam\n          Okafor\n',
  ],
  [
    'a label for each',
    'Primary account holder   Thandiwe Okafor\nJoint account holder     Sam Okafor\n',
  ],
])('reads joint holders with %s', (_, text) => {
  expect(extractStatement(text + TABLE).values.accountName).toBe(
    'Thandiwe Okafor & Sam Okafor',
  );
});

test('marks a period that ends on the date of issue', () => {
  const text = `From   01/11/2026      Issued   03/12/2026${TABLE}`;
  expect(extractStatement(text).uncertainNames).toContain('periodEnd');
});
