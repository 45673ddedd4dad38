import { sumBy } from '../../../domain/collections.js';
import { recogniseOnce } from './recognition.js';

const SAMPLE_COUNT = 6;
// Long enough to hold a word or two, and short enough to read cheaply.
const IDEAL_SAMPLE_ASPECT_RATIO = 6;
const MIN_LINE_ASPECT_RATIO = 2;
// Digits and capitals are partly legible upside down, so a tie keeps the page as it is.
const MIN_INVERTED_SCORE_RATIO = 1.2;
// Inverted text does not read as several confident words, so these determine the direction.
const CONCLUSIVE_WORD = /[a-z]{4}/i;
const MIN_CONCLUSIVE_CONFIDENCE = 0.95;
const CONCLUSIVE_WORD_COUNT = 2;

/** Returns the clockwise rotation, 0, 90, 180 or 270, that makes the text upright. */
export async function findRotation(bitmap, segments) {
  const horizontalLines = segments.filter(isLine);
  const verticalLines = segments.map(toUpwardSegment).filter(isLine);
  const isSideways = sumWidths(verticalLines) > sumWidths(horizontalLines);
  const samples = (isSideways ? verticalLines : horizontalLines)
    .sort((first, second) => getSampleCost(first) - getSampleCost(second))
    .slice(0, SAMPLE_COUNT);
  const score = await scoreLegibility(bitmap, samples);
  const invertedScore =
    score === Infinity
      ? 0
      : await scoreLegibility(bitmap, samples.map(invertSegment));
  if (Math.max(score, invertedScore) < 1) return 0;
  const isInverted = invertedScore > score * MIN_INVERTED_SCORE_RATIO;
  return (isSideways ? 90 : 0) + (isInverted ? 180 : 0);
}

/** Estimates how many characters of `segments` are read correctly; Infinity is conclusive. */
async function scoreLegibility(bitmap, segments) {
  const words = [];
  for (const segment of segments) {
    words.push(...(await recogniseOnce(bitmap, segment)));
    if (words.filter(isConclusive).length >= CONCLUSIVE_WORD_COUNT)
      return Infinity;
  }
  return sumBy(words, word => word.text.length * word.confidence);
}

function isConclusive({ text, confidence }) {
  return confidence >= MIN_CONCLUSIVE_CONFIDENCE && CONCLUSIVE_WORD.test(text);
}

/** Describes a tall segment as text that runs up the page. */
export function toUpwardSegment(segment) {
  return {
    ...segment,
    width: segment.height,
    height: segment.width,
    angle: segment.angle - Math.PI / 2,
  };
}

/** Describes a segment as text that runs the opposite way. */
export function invertSegment(segment) {
  return { ...segment, angle: segment.angle + Math.PI };
}

function isLine({ width, height }) {
  return width >= height * MIN_LINE_ASPECT_RATIO;
}

function getSampleCost({ width, height }) {
  return Math.abs(width / height - IDEAL_SAMPLE_ASPECT_RATIO);
}

function sumWidths(segments) {
  return sumBy(segments, segment => segment.width);
}
