import {
  buildLayoutPages,
  getBoundingBox,
  splitRow,
} from '../../../../functions/extraction/layout/index.js';
import { buildWord, typesetPage } from '../../../support/typeset-page.js';

function buildRows(page) {
  return buildLayoutPages([page])[0].rows;
}

function listCellTexts(page) {
  return buildRows(page).map(row => row.cells.map(cell => cell.text));
}

describe('rows and cells', () => {
  test.each([
    ['a wide gap', 'Net pay     2,725.00'],
    ['a drawn rule', 'Net pay|2,725.00'],
    ['a dot leader', 'Net pay......2,725.00'],
  ])('ends a cell at %s', (_, text) => {
    expect(listCellTexts(typesetPage(text))).toEqual([['Net pay', '2,725.00']]);
  });

  test('orders words by position, not by their order in the file', () => {
    const page = typesetPage('Gross pay  10.00\nTax  1.00');

    expect(listCellTexts({ ...page, words: page.words.reverse() })).toEqual([
      ['Gross pay', '10.00'],
      ['Tax', '1.00'],
    ]);
  });

  test('keeps a label with its figure beside a panel with another line pitch', () => {
    const words = [
      buildWord('Role', 0, 95),
      buildWord('Retainer', 200, 100),
      buildWord('900.00', 400, 101),
    ];

    expect(listCellTexts({ ...typesetPage(''), words })).toEqual([
      ['Role'],
      ['Retainer', '900.00'],
    ]);
  });

  test('reads a word that is printed twice for emphasis once', () => {
    const words = [buildWord('900.00', 100, 0), buildWord('900.00', 100.3, 0)];

    expect(listCellTexts({ ...typesetPage(''), words })).toEqual([['900.00']]);
  });

  test('gives a blank page no rows', () => {
    expect(buildRows(typesetPage(''))).toEqual([]);
  });

  test('boxes a span as fractions of the page', () => {
    const [row] = buildRows(typesetPage('\n    Net pay'));

    expect(getBoundingBox(row)).toEqual({
      x: 0.0336,
      y: 0.0154,
      width: 0.0588,
      height: 0.0107,
    });
  });
});

describe('splitRow', () => {
  test.each([
    ['Gross 900.00 Tax 90.00', ['Gross', 900, 'Tax', 90]],
    ['Overtime 1.5   6   $360.00', ['Overtime 1.5', 6, 360]],
    ['Gross:$3,450.00', ['Gross:', 3450]],
    ['Tax   $      700.00', ['Tax', 700]],
    ['Gross   13, 883.85', ['Gross', 13883.85]],
    ['Gross   10 430.45', ['Gross', 10430.45]],
    ['Base   $40.00$3,040.00', ['Base', 40, 3040]],
    ['Paid   18.11.2026', ['Paid', '18.11.2026']],
  ])('separates the figures of "%s"', (text, expected) => {
    const [row] = buildRows(typesetPage(text));

    expect(
      splitRow(row).map(token => token.figure?.value ?? token.text),
    ).toEqual(expected);
  });
});
