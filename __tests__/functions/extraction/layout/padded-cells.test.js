import {
  buildLayoutPages,
  splitPaddedCells,
} from '../../../../functions/extraction/layout/index.js';
import { buildWord } from '../../../support/typeset-page.js';

// The spaces are 2.5 points wide, and the padding after "name" is 7.
const WORDS = [
  buildWord('Staff', 0, 0),
  buildWord('name', 27.5, 0),
  buildWord('Tarni', 54.5, 0),
  buildWord('Okafor', 82, 0),
];

function listCellTexts(textSource) {
  const [page] = buildLayoutPages([
    { pageNumber: 1, textSource, words: WORDS },
  ]);
  return splitPaddedCells(page).rows[0].cells.map(cell => cell.text);
}

test('splits a cell at padding that is wider than a space', () => {
  expect(listCellTexts('text')).toEqual(['Staff name', 'Tarni Okafor']);
});

test('does not split the cells of a page from OCR', () => {
  expect(listCellTexts('ocr')).toEqual(['Staff name Tarni Okafor']);
});
