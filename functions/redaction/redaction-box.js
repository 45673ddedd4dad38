import {
  hasOverlap,
  toBoundingBox,
  toRectangle,
  uniteRectangles,
} from '../extraction/readers/geometry.js';
import { CELL_SEPARATOR } from './lines.js';
import { MIN_PAYMENT_REFERENCE_LENGTH } from './rules.js';

// In text heights. The vertical padding is small so that the next row stays legible.
const HORIZONTAL_PADDING = 0.3;
const VERTICAL_PADDING = 0.1;
const MIN_BARCODE_HEIGHT = 2;
const MAX_BARCODE_HEIGHT = 7;
const MAX_BARCODE_OVERHANG = 9;

/** Returns the bounding box that removes a number's `words`, and its barcode if it may have one. */
export function getRedactionBox({ page, words, candidate, context }) {
  const { left, top, right, bottom } = uniteRectangles(
    words.map(word => toRectangle(word.boundingBox, page)),
  );
  const textHeight = Math.min(right - left, bottom - top);
  const rectangle = {
    left: left - textHeight * HORIZONTAL_PADDING,
    top: top - textHeight * VERTICAL_PADDING,
    right: right + textHeight * HORIZONTAL_PADDING,
    bottom: bottom + textHeight * VERTICAL_PADDING,
  };
  if (candidate.digits.length < MIN_PAYMENT_REFERENCE_LENGTH)
    return toBoundingBox(rectangle, page);

  // A tall wordless space above a payment reference may hold a barcode that encodes it.
  const obstacles = page.words
    .filter(word => !words.includes(word))
    .map(word => toRectangle(word.boundingBox, page));
  const tallRectangle = extendUpwards(
    rectangle,
    textHeight * MAX_BARCODE_HEIGHT,
    obstacles,
  );
  if (rectangle.top - tallRectangle.top < textHeight * MIN_BARCODE_HEIGHT)
    return toBoundingBox(rectangle, page);
  const overhang = startsCell(candidate, context)
    ? textHeight * MAX_BARCODE_OVERHANG
    : 0;
  return toBoundingBox(
    extendSideways(tallRectangle, overhang, obstacles),
    page,
  );
}

/** Digits with no word before them in their cell may be the caption of a wider barcode. */
function startsCell({ start }, { lineText }) {
  const cellPrefix = lineText.slice(0, start).split(CELL_SEPARATOR).at(-1);
  return !/[a-z]{2}/i.test(cellPrefix);
}

function extendUpwards(rectangle, maxDistance, obstacles) {
  const extended = { ...rectangle, top: rectangle.top - maxDistance };
  for (const obstacle of obstacles) {
    if (obstacle.top < rectangle.top && hasOverlap(obstacle, extended))
      extended.top = obstacle.bottom;
  }
  return extended;
}

function extendSideways(rectangle, maxDistance, obstacles) {
  const { left, right } = rectangle;
  const extended = {
    ...rectangle,
    left: left - maxDistance,
    right: right + maxDistance,
  };
  for (const obstacle of obstacles) {
    if (!hasOverlap(obstacle, extended)) continue;
    if (obstacle.left < left) extended.left = Math.min(left, obstacle.right);
    else extended.right = Math.max(right, obstacle.left);
  }
  return extended;
}
