import { getMedian, toBoundingBox, uniteRectangles } from '../geometry.js';

// Distances are in ems of the larger neighbour. A space is 0.2 to 0.3 em wide.
const MIN_WORD_GAP_EM = 0.15;
const MAX_LETTER_SPACING_EM = 0.45;
const MAX_KERNING_OVERLAP_EM = 0.35;
const MAX_BASELINE_SHIFT_EM = 0.2;
const MAX_JOIN_GAP_EM = 0.05;
const MIN_LETTER_SPACED_LENGTH = 3;

/**
 * Rebuilds words from character positions. A PDF's text operators say nothing
 * about words: one may hold three table cells, or a single character.
 */
export function buildWords(characters, viewport) {
  const words = [];
  for (const run of joinAdjacentRuns(splitIntoRuns(characters))) {
    for (const wordCharacters of splitAtWordGaps(run)) {
      words.push(createWord(wordCharacters, viewport));
    }
  }
  return words;
}

/** A run is a sequence of characters drawn left to right with no space or wide gap. */
function splitIntoRuns(characters) {
  return splitWhere(characters, (previous, next) => {
    if (next.followsSpace || !sharesBaseline(previous, next)) return true;
    // The characters of a ligature share one rectangle.
    if (next.object === previous.object && next.left === previous.left)
      return false;
    const gap = getGapEm(previous, next);
    return gap > MAX_LETTER_SPACING_EM || gap < -MAX_KERNING_OVERLAP_EM;
  });
}

/** Sorts runs into reading order, joining those that touch but were drawn apart. */
function joinAdjacentRuns(runs) {
  runs.sort((first, second) => first[0].bottom - second[0].bottom);
  const lines = splitWhere(
    runs,
    (previous, next) => !sharesBaseline(previous[0], next[0]),
  );
  const joinedRuns = [];
  for (const line of lines) {
    line.sort((first, second) => first[0].left - second[0].left);
    for (const run of line) {
      const previousRun = joinedRuns.at(-1);
      if (previousRun && isTouching(previousRun.at(-1), run[0]))
        previousRun.push(...run);
      else joinedRuns.push(run);
    }
  }
  return joinedRuns;
}

function splitAtWordGaps(run) {
  const parts = splitWhere(
    run,
    (previous, next) => getGapEm(previous, next) > MIN_WORD_GAP_EM,
  );
  if (parts.length < MIN_LETTER_SPACED_LENGTH) return parts;
  // In a letter-spaced heading every gap is wide, and only a wider one ends a word.
  const letterSpacing = getMedian(
    run.slice(1).map((next, index) => getGapEm(run[index], next)),
  );
  const minWordGap = Math.max(0, letterSpacing) + MIN_WORD_GAP_EM;
  return splitWhere(
    run,
    (previous, next) => getGapEm(previous, next) > minWordGap,
  );
}

function createWord(characters, viewport) {
  const rectangle = uniteRectangles(characters);
  let text = '';
  for (const character of characters) text += character.text;
  return {
    text,
    left: rectangle.left,
    top: rectangle.top,
    right: rectangle.right,
    bottom: rectangle.bottom,
    confidence: 1,
    boundingBox: toBoundingBox(rectangle, viewport),
  };
}

function splitWhere(items, isBoundary) {
  const groups = [];
  let startIndex = 0;
  for (let index = 1; index <= items.length; index += 1) {
    if (index === items.length || isBoundary(items[index - 1], items[index])) {
      groups.push(items.slice(startIndex, index));
      startIndex = index;
    }
  }
  return groups;
}

function isTouching(previous, next) {
  return (
    sharesBaseline(previous, next) &&
    Math.abs(getGapEm(previous, next)) <= MAX_JOIN_GAP_EM &&
    !next.followsSpace
  );
}

function sharesBaseline(first, second) {
  return (
    Math.abs(first.bottom - second.bottom) <=
    getEm(first, second) * MAX_BASELINE_SHIFT_EM
  );
}

function getGapEm(previous, next) {
  return (next.left - previous.right) / getEm(previous, next);
}

function getEm(first, second) {
  return Math.max(first.bottom - first.top, second.bottom - second.top);
}
