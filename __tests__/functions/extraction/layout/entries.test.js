import {
  buildLayoutPages,
  findPairs,
  readEntries,
} from '../../../../functions/extraction/layout/index.js';
import { createVocabulary } from '../../../../functions/extraction/text/vocabulary.js';
import { typesetPage } from '../../../support/typeset-page.js';

const COLUMN_KEYS = {
  Amount: 'amount',
  Hours: 'hours',
  'This pay': 'period',
  'Year to date': 'ytd',
};
const SECTION_KEYS = { Earnings: 'earnings', Deductions: 'deductions' };

function buildPage(text) {
  return buildLayoutPages([typesetPage(text)])[0];
}

function listEntries(text) {
  return readEntries(buildPage(text), {
    getColumnKey: heading => COLUMN_KEYS[heading] ?? null,
    getSectionKey: heading => SECTION_KEYS[heading] ?? null,
  });
}

describe('readEntries', () => {
  test('joins a column heading that wraps', () => {
    const [entry] = listEntries(`
                Year to      This
      Item         date       pay
      Salary   9,000.00    900.00`);

    expect(entry.figures.map(figure => figure.column.key)).toEqual([
      'ytd',
      'period',
    ]);
  });

  test('tells equal headings apart by the group over each', () => {
    const [entry] = listEntries(`
               This pay           Year to date
      Item     Hours   Amount     Hours     Amount
      Salary   38.00   900.00    380.00   9,000.00`);

    expect(entry.figures.map(figure => figure.column.groupKey)).toEqual([
      'period',
      'period',
      'ytd',
      'ytd',
    ]);
  });

  test('keeps columns in force under a later section heading', () => {
    const [, entry] = listEntries(`
      Earnings      This pay   Year to date
      Salary          900.00       9,000.00
      Deductions
      Union                          120.00`);

    expect(entry.figures[0].column.key).toBe('ytd');
  });

  test('gives tables that stand side by side their own sections', () => {
    const entries = listEntries(`
      Earnings        Amount     Deductions     Amount
      Salary          900.00     Union           12.00
                                 Parking         30.00`);

    expect(entries.map(entry => [entry.label.text, entry.section.key])).toEqual(
      [
        ['Salary', 'earnings'],
        ['Union', 'deductions'],
        ['Parking', 'deductions'],
      ],
    );
  });

  test('leaves the text of a sidebar out of a label', () => {
    const [entry] = listEntries(`
                         Earnings
      Paid into          Salary       900.00`);

    expect(entry.label.text).toBe('Salary');
  });

  test('leaves the heading of a table on the left out of a label', () => {
    const [entry] = listEntries(`
      Since 1 July               Total wages     900.00
      Wages       9,000.00       Tax              90.00`);

    expect(entry.label.text).toBe('Total wages');
  });
});

describe('findPairs', () => {
  const vocabulary = createVocabulary({ name: ['name'], balance: ['balance'] });
  const listValues = text =>
    findPairs(buildPage(text), vocabulary)[0].values.map(value => [
      value.relation,
      value.text,
    ]);

  test('offers the next cell and the cell below as values', () => {
    expect(listValues('Name          Grade\nTarni Okafor  4')).toEqual([
      ['right', 'Grade'],
      ['below', 'Tarni Okafor'],
    ]);
  });

  test('ends an inline value at the next label', () => {
    expect(listValues('Name: Tarni Okafor Balance: 12.00')).toEqual([
      ['inline', 'Tarni Okafor'],
    ]);
  });

  test('keeps the minus sign of an inline amount', () => {
    expect(listValues('Balance: -$100.00')).toEqual([['inline', '-$100.00']]);
  });
});
