import {
  getAlignmentError,
  getHeight,
  getLineGap,
} from '../../layout/index.js';
import { scoreBusinessName } from '../../text/index.js';
import { DETAIL_LABELS, OCCUPATIONS } from '../vocabulary/detail-labels.js';
import { listCellsAbove, listCellsBelow } from './pairs.js';

const MAX_WRAP_GAP_LINES = 0.6;
const MAX_ALIGNMENT_ERROR_POINTS = 3;
// OCR measures ink and not the font, so its heights vary within one style.
const MAX_HEIGHT_DIFFERENCE = { text: 0.03, ocr: 0.2 };
const PANEL_CELL_COUNT = 5;
const NAME_TEXT = /^\(?\p{Lu}[\p{L}&'’()., -]+$/u;

/** Returns the cell under `cell` when it looks like the rest of the same name, else null. */
export function findNextLine(cell) {
  const [lower] = listCellsBelow(cell, 1);
  return lower && isNameText(lower.text) && isWrapped(cell, lower)
    ? lower
    : null;
}

/** Returns the cell over `cell` when it looks like the start of the same name, else null. */
export function findPreviousLine(cell) {
  const [upper] = listCellsAbove(cell, 1);
  return upper && isNameText(upper.text) && isWrapped(upper, cell)
    ? upper
    : null;
}

function isNameText(text) {
  return (
    NAME_TEXT.test(text) &&
    scoreBusinessName(text) > 0 &&
    !DETAIL_LABELS.matchWhole(text) &&
    !OCCUPATIONS.matchWithin(text)
  );
}

// A letterhead repeats the brand in the legal name under it, which a wrapped name does not.
function isWrapped(upper, lower) {
  return (
    getLineGap(upper, lower) < MAX_WRAP_GAP_LINES &&
    getAlignmentError(upper, lower) <= MAX_ALIGNMENT_ERROR_POINTS &&
    Math.abs(getHeight(upper) / getHeight(lower) - 1) <=
      MAX_HEIGHT_DIFFERENCE[upper.page.textSource] &&
    !lower.text.toLowerCase().includes(upper.words[0].text.toLowerCase()) &&
    isLineFull(upper, lower) &&
    !hasOwnLabel(upper, lower)
  );
}

// Text wraps only when its next word would pass the widest line of its panel.
function isLineFull(upper, lower) {
  const getWidth = span => span.right - span.left;
  const panel = [
    ...listCellsAbove(upper, PANEL_CELL_COUNT),
    ...listCellsBelow(upper, PANEL_CELL_COUNT),
  ];
  return panel.every(
    cell => getWidth(upper) + getWidth(lower.words[0]) >= getWidth(cell),
  );
}

function hasOwnLabel(upper, lower) {
  const [upperLabel, lowerLabel] = [upper, lower].map(cell =>
    cell.page.rows[cell.rowIndex].cells.findLast(
      other => other.right <= cell.left,
    ),
  );
  return (
    upperLabel &&
    lowerLabel &&
    /[a-z]{2}/i.test(lowerLabel.text) &&
    DETAIL_LABELS.matchWithin(upperLabel.text) &&
    getAlignmentError(upperLabel, lowerLabel) <= MAX_ALIGNMENT_ERROR_POINTS
  );
}
