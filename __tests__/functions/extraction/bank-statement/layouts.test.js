import { extractText } from '../../../support/extract-text.js';

const PERIOD = 'Statement period 1 Nov 2026 to 30 Nov 2026\n';
const LEDGER = ['2026-11-03 240000', '2026-11-03 -4550', '2026-11-09 -60000'];

// Each table prints the same three transactions.
const TABLES = {
  'amounts on the last line of a description': `
    Date    Transaction                 Debit     Credit        Balance
    01 Nov  2026 OPENING BALANCE                                    Nil
    03 Nov  Salary HARBOUR FREIGHT
            PAY 1204                           $2,400.00   $2,400.00 CR
    03 Nov  BOOKSHOP
            Card xx6085 GBP 23.99       45.50              $2,354.50 CR
    09 Nov  Rent                       600.00              $1,754.50 CR`,
  'one date and one balance for each day': `
    Date         Particulars                Debits    Credits       Balance
    1 Nov 2026   Brought forward                                  100.00 Dr
    3 Nov 2026   Salary.............................. 2,400.00
                 TOTAL TOOLS................ 45.50               2,254.50 Cr
    9 Nov 2026   Rent...................... 600.00               1,654.50 Cr`,
  'month headings and the month before the day': `
    Date    Description        Debits    Credits       Balance
    Nov 2026
    Nov 03  Salary                      2,400.00   2,500.00 CR
    Nov 03  Cafe                45.50              2,454.50 CR
    Nov 09  Rent               600.00              1,854.50 CR`,
  'day headings, plus signs and no header, newest first': `
    Monday, 9th Nov
    8:15am   Rent                        $600.00     $1,854.50

    Tuesday, 3rd Nov
    1:02pm   Cafe                         $45.50     $2,454.50
             Purchase
    6:00am   Harbour Freight          +$2,400.00     $2,500.00`,
  'a total beside each day heading': `
    Description                          Amount
    Tuesday 3 November 2026           $2,354.50
      Harbour Freight                 $2,400.00
      Cafe                              -$45.50
    Monday 9 November 2026             -$600.00
      Rent                             -$600.00`,
  'a date and a balance under each transaction': `
    Rent                               -$600.00
    9 Nov 2026                        $1,854.50

    Cafe                                -$45.50
    3 Nov 2026                        $2,454.50

    Harbour Freight                   $2,400.00
    3 Nov 2026                        $2,500.00`,
  'a column of debit and credit indicators': `
    Date        Narrative          Amount   Dr/Cr     Balance
    2026-11-03  Harbour          2,400.00   C        2,500.00
    2026-11-03  Cafe                45.50   D        2,454.50
    2026-11-09  Rent               600.00   D        1,854.50`,
  'a type column and no balances': `
    Date        Description     Type         Amount
    03/11/2026  Harbour         Credit     2,400.00
    03/11/2026  Cafe            Debit         45.50
    09/11/2026  Rent            Debit        600.00`,
  'unsigned amounts that only the balance explains': `
    Date      Details            Amount    Balance
    01/11/26  Opening balance               100.00
    03/11/26  Harbour          2,400.00   2,500.00
    03/11/26  Cafe                45.50   2,454.50
    09/11/26  Rent               600.00   1,854.50`,
  'trailing minus signs and an effective date first': `
    EFFECTIVE  POSTED   DETAILS        AMOUNT     BALANCE
    03NOV26    03NOV26  HARBOUR       2400.00     2500.00
    01NOV26    03NOV26  CAFE            45.50-    2454.50
    08NOV26    09NOV26  RENT           600.00-    1854.50`,
  'zeros and dashes in the unused column': `
    Date    Details      Paid in    Paid out    Balance
    03/11   Harbour     2 400.00        0.00   2 500.00
    03/11   Cafe               -       45.50   2 454.50
    09/11   Rent            0.00      600.00   1 854.50`,
  'wrapped headings': `
    Transaction                  Money      Money
    date          Details           in        out
    3 Nov 26      Harbour     2,400.00
    3 Nov 26      Cafe                      45.50
    9 Nov 26      Rent                     600.00`,
  'headings that are not in the vocabulary': `
    On       Who            Less       More       Left
    1 Nov    Opening balance                    100.00
    3 Nov    Harbour               2,400.00   2,500.00
    3 Nov    Cafe          45.50              2,454.50
    9 Nov    Rent         600.00              1,854.50`,
  'a spreadsheet with the amount before the description': `
    Date         Amount   Description    Balance
    3/11/2026      2400   Harbour           2500
    3/11/2026     -45.5   Cafe            2454.5
    9/11/2026      -600   Rent            1854.5`,
  'the date after the description': `
    No.  Description    Date            Amount
    1    Harbour        03.11.2026    2,400.00
    2    Cafe           03.11.2026     (45.50)
    3    Rent           09.11.2026    (600.00)`,
  'separate sections for deposits and withdrawals': `
    Deposits and other credits
    Date     Description      Amount
    3 Nov    Harbour        2,400.00
    Total deposits          2,400.00

    Withdrawals and other debits
    Date     Description      Amount
    3 Nov    Cafe              45.50
    9 Nov    Rent             600.00
    Total withdrawals         645.50

    Daily balances
    Date                     Balance
    3 Nov                   2,454.50`,
  'pending and scheduled payments around the table': `
    Pending transactions
    Date     Description      Amount
    30 Nov   Fuel             -70.00

    Posted transactions
    Date     Description      Amount
    3 Nov    Harbour        2,400.00
    3 Nov    Cafe             -45.50
    9 Nov    Rent            -600.00

    Scheduled payments
    Date     Description      Amount
    9 Dec    Rent            -600.00`,
  'the day stacked above the month': `
    Date   Details       Amount
    03     Harbour     2,400.00
    NOV
    03     Cafe          -45.50
    NOV
    09     Rent         -600.00
    NOV`,
  'days of the month under a month heading': `
    Day      Details       Amount
    November 2026
    Tue 03   Harbour     2,400.00
    Tue 03   Cafe          -45.50
    Mon 09   Rent         -600.00`,
  'money in and money out side by side': `


    Money in                          Money out
    Date    Details     Amount        Date    Details    Amount
    3 Nov   Harbour   2,400.00        3 Nov   Cafe        45.50
                                      9 Nov   Rent       600.00`,
  'a panel beside the table': `
    Prepared for          Date     Details       Amount
    Thandiwe Okafor       3 Nov    Harbour     2,400.00
    Opening balance       3 Nov    Cafe          -45.50
    $100.00               9 Nov    Rent         -600.00
    Closing balance
    $1,854.50`,
  'a summary of fees after the table': `
    Opening balance $100.00     Closing balance $1,854.50

    Date     Description      Amount
    3 Nov    Harbour        2,400.00
    3 Nov    Cafe             -45.50
    9 Nov    Rent            -600.00

    What you paid us
    Account keeping             5.00`,
};

test.each(Object.entries(TABLES))('reads %s', (_, table) => {
  const [statement] = extractText('bankStatement', PERIOD + table);

  expect(statement.ledger.toSorted()).toEqual(LEDGER.toSorted());
});

test.each([
  [
    'amounts on the last line of a description',
    'Salary HARBOUR FREIGHT PAY 1204',
  ],
  ['one date and one balance for each day', 'Salary'],
  ['a date and a balance under each transaction', 'Harbour Freight'],
])('describes the deposit in a table with %s', (name, expected) => {
  const [statement] = extractText('bankStatement', PERIOD + TABLES[name]);

  const deposit = statement.transactions.find(row => row.amountCents > 0);
  expect(deposit.description).toBe(expected);
});

test('keeps transactions in printed order', () => {
  const table = TABLES['a date and a balance under each transaction'];

  const [statement] = extractText('bankStatement', PERIOD + table);

  expect(statement.ledger).toEqual(LEDGER.toReversed());
});
