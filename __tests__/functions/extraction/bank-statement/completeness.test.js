import { checkBalances } from '../../../../functions/domain/checks/balances.js';
import { extractText } from '../../../support/extract-text.js';

function extractStatement(middleRow) {
  const [statement] = extractText(
    'bankStatement',
    `
    Statement period 1 Nov 2026 to 30 Nov 2026
    Opening balance   $1,000.00
    Closing balance   $2,700.00

    Date     Details      Amount      Fee      Balance
    3 Nov    Salary     2,400.00              3,400.00
    ${middleRow}
    12 Nov   Grocer      -100.00              2,700.00`,
  );
  return statement;
}

function getCheckStatus(statement) {
  return checkBalances({ statements: [{ ...statement, id: 'statement' }] })
    .status;
}

const UNPARSED_ROW = '9 Nov    Rent        -600.00‡             2,800.00‡';

test('marks a statement with a row that could not be parsed', () => {
  expect(extractStatement(UNPARSED_ROW)).toMatchObject({
    uncertainNames: ['periodEnd', 'closingBalance'],
    ledger: ['2026-11-03 240000', '2026-11-12 -10000?'],
  });
});

test('raises no risk for a row that could not be parsed', () => {
  expect(getCheckStatus(extractStatement(UNPARSED_ROW))).toBe('notRun');
});

test('raises a risk for an altered amount', () => {
  const statement = extractStatement(
    '9 Nov    Rent        -200.00              2,800.00',
  );

  expect(getCheckStatus(statement)).toBe('flagged');
});

test('raises no risk for an unposted row that was taken as a transaction', () => {
  const statement =
    extractStatement(`9 Nov    Rent        -600.00              2,800.00
    10 Nov   Hotel hold  -250.00`);

  expect(getCheckStatus(statement)).toBe('notRun');
});

test.each([
  [
    'on top of the amount',
    '9 Nov    Rent        -597.50     2.50     2,800.00',
  ],
  ['inside the amount', '9 Nov    Rent        -600.00     2.50     2,800.00'],
  ['with no amount', '9 Nov    Valuation             600.00     2,800.00'],
])('lets the balance prove a fee %s', (_, row) => {
  expect(extractStatement(row).ledger[1]).toBe('2026-11-09 -60000');
});

test('marks a row with a fee that no balance tests', () => {
  const [{ ledger }] = extractText(
    'bankStatement',
    `
    Statement period 1 Nov 2026 to 30 Nov 2026
    Date     Details      Amount      Charges
    3 Nov    Salary     2,400.00
    9 Nov    Rent        -597.50         2.50`,
  );

  expect(ledger).toEqual(['2026-11-03 240000', '2026-11-09 -59750?']);
});

test.each([
  ['an unlabelled period far longer than the rows', '1 Jul 2026 – 30 Jun 2027'],
  [
    'one of two labelled periods that hold the rows',
    'Period 1 Oct 2026 to 31 Dec 2026\n\n\nStatement period 1 Nov 2026 to 30 Nov 2026',
  ],
])('marks %s', (_, heading) => {
  const [{ uncertainNames }] = extractText(
    'bankStatement',
    `${heading}

    Date     Details      Amount
    3 Nov    Salary     2,400.00
    9 Nov    Rent        -600.00`,
  );

  expect(uncertainNames).toEqual(['periodStart', 'periodEnd']);
});

test('marks a closing balance derived from a row with no balance', () => {
  const [{ uncertainNames }] = extractText(
    'bankStatement',
    `
    Period 1 Nov 2026 to 30 Nov 2026
    Date     Details      Amount     Balance
    3 Nov    Salary     2,400.00    3,400.00
    9 Nov    Rent        -700.00    2,700.00
    12 Nov   Hotel        -50.00`,
  );

  expect(uncertainNames).toContain('closingBalance');
});

test('reads a period that wraps after its first day', () => {
  const [{ values }] = extractText(
    'bankStatement',
    `
    This listing covers the transactions between 1
    November 2026 and 30 November 2026.

    Date     Details      Amount
    3 Nov    Salary     2,400.00`,
  );

  expect(values.periodStart).toBe('2026-11-01');
});
