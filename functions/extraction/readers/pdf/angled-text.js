import { toBoundingBox, uniteRectangles } from '../geometry.js';

// Steeper text is a watermark or a margin note, which belongs to no row.
const MAX_LEVEL_ANGLE_DEGREES = 10;
const MAX_CHARACTER_DISTANCE_EM = 3;

/** Whether a text object runs at an angle to the page's rows. */
export function isAngled({ angleDegrees }) {
  return Math.abs(angleDegrees) > MAX_LEVEL_ANGLE_DEGREES;
}

/** Joins angled characters into phrases, so that redaction can search them. */
export function buildAngledTexts(characters, viewport) {
  const phrases = [];
  for (const character of characters) {
    const previous = phrases.at(-1)?.at(-1);
    if (!previous || !isNear(previous, character)) phrases.push([]);
    phrases.at(-1).push(character);
  }
  return phrases.map(phrase => ({
    text: phrase
      .map(({ text, followsSpace }) => (followsSpace ? ` ${text}` : text))
      .join('')
      .trim(),
    boundingBox: toBoundingBox(uniteRectangles(phrase), viewport),
  }));
}

function isNear(previous, next) {
  const distance = Math.hypot(
    next.left - previous.left,
    next.top - previous.top,
  );
  return distance <= next.object.fontSize * MAX_CHARACTER_DISTANCE_EM;
}
