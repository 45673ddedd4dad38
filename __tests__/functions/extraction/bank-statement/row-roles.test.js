import { extractText } from '../../../support/extract-text.js';

const PERIOD = 'Statement period 01/08/2026 - 31/08/2026';

function extractStatement(text, options) {
  return extractText('bankStatement', `${PERIOD}\n${text}`, options)[0];
}

test('signs the first row by an opening balance under an unknown label', () => {
  const { ledger } = extractStatement(`
    Held at outset     1,200.00

    Date          Description      Amount      Balance
    03/08/2026    J Smith           50.00     1,250.00
    04/08/2026    Grocer            20.00     1,230.00`);
  expect(ledger).toEqual(['2026-08-03 5000', '2026-08-04 -2000']);
});

test('marks a first row when the balances refute the sign of its inferred column', () => {
  const { ledger } = extractStatement(`
    03/08/2026    J Smith     50.00                1,250.00
    04/08/2026    Grocer                 20.00     1,230.00
    05/08/2026    J Smith     70.00                1,300.00`);
  expect(ledger[0]).toMatch(/\?$/);
});

test('reads a balance that its label calls overdrawn as negative', () => {
  const { values } = extractStatement(
    `
    Opening balance (overdrawn)      200.00

    Date          Description      Amount
    03/08/2026    Grocer           -50.00`,
  );
  expect(values.openingBalance).toBe('-200.00');
});

test('reads a minus in the debit column as a reversal', () => {
  const { ledger } = extractStatement(`
    Date          Description      Debit      Credit
    03/08/2026    Grocer           50.00
    04/08/2026    Fuel             30.00
    05/08/2026    Grocer          -50.00`);
  expect(ledger.at(-1)).toBe('2026-08-05 5000');
});

test("leaves the bank's category out of the description", () => {
  const { transactions } = extractStatement(`
    Date          Description      Category       Amount
    03/08/2026    J Smith          Salary         +50.00`);
  expect(transactions[0].description).toBe('J Smith');
});

test('does not read a table of interest rates as transactions', () => {
  const { ledger } = extractStatement(`
    Date              Description       Amount
    03/08/2026        Grocer            -50.00

    Effective date    Tier                Rate
    01/08/2026        Standard            4.50`);
  expect(ledger).toEqual(['2026-08-03 -5000']);
});

test('marks an undated row at the end of a table that dates every row', () => {
  const rows = [1, 2, 3, 4, 5].map(
    day => `0${day}/08/2026    Grocer          -50.00`,
  );
  const { ledger } = extractStatement(
    [
      'Date          Description     Amount',
      ...rows,
      '              Spent so far   -250.00',
    ].join('\n'),
  );
  expect(ledger.at(-1)).toBe('2026-08-05 -25000?');
});

test('marks rows that do not add up to the printed totals', () => {
  const { ledger } = extractStatement(`
    Total debits      80.00
    Total credits      0.00

    Date          Description      Amount
    03/08/2026    Grocer           -50.00`);
  expect(ledger).toEqual(['2026-08-03 -5000?']);
});

test('marks an unsigned amount from OCR that nothing shows to be a credit', () => {
  const { ledger } = extractStatement(
    `
    Date          Description      Amount
    03/08/2026    Grocer           -50.00
    04/08/2026    Bakery            20.00`,
    { textSource: 'ocr' },
  );
  expect(ledger.at(-1)).toBe('2026-08-04 2000?');
});

test('marks a row that is dated "Today"', () => {
  const { ledger } = extractStatement(`
    Date          Description      Amount
    03/08/2026    Grocer           -50.00
    Today         Bakery           -20.00`);
  expect(ledger.at(-1)).toBe('2026-08-03 -2000?');
});

test('does not take the period of an offer for that of the statement', () => {
  const [{ values }] = extractText(
    'bankStatement',
    `Offer 01/07/2026 - 30/09/2026\n${PERIOD}`,
  );
  expect(values.periodStart).toBe('2026-08-01');
});

test('starts another statement at its own page 1', () => {
  const pageTexts = ['03/08/2026', '03/09/2026'].map(
    date => `
    Page 1 of 1
    Date          Description      Amount
    ${date}    Grocer           -50.00`,
  );
  expect(extractText('bankStatement', pageTexts)).toHaveLength(2);
});

test('reads the holder from a possessive title', () => {
  const { values } = extractStatement("Liam Carter's August 2026");
  expect(values.accountName).toBe('Liam Carter');
});
