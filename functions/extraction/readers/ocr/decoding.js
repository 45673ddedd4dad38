import { getMedian } from '../geometry.js';
import {
  BLANK,
  findLikeliestCharacter,
  getCharacterClass,
  getProbability,
  SPACE,
} from './alphabet.js';

// The model under-reports spaces, signs and separators, so they count without being
// the likeliest class. A space that would split a number needs more evidence.
const MIN_SPACE_PROBABILITY = 0.02;
const MIN_SPACE_PROBABILITY_IN_NUMBER = 0.1;
const MIN_PUNCTUATION_PROBABILITY = 0.05;
// Digits are evenly spaced, so a gap this many frames wider than the rest holds something.
const MIN_EXTRA_DIGIT_GAP_FRAMES = 2;

const SPACE_CLASS = getCharacterClass(SPACE);
const MINUS_CLASS = getCharacterClass('-');
const SEPARATOR_CLASSES = ['.', ','].map(getCharacterClass);

/**
 * Greedy CTC decoding, restricted to printable ASCII.
 * @param {{ data: Float32Array, dims: number[] }} output Class probabilities by frame.
 * @returns {{ text: string, firstFrame: number, lastFrame: number, confidence: number }[]}
 */
export function decodeWords({ data, dims: [, frameCount, classCount] }) {
  const frames = Array.from({ length: frameCount }, (_, index) =>
    data.subarray(index * classCount, (index + 1) * classCount),
  );
  const words = [];
  for (const character of decodeCharacters(frames)) {
    const previous = words.at(-1)?.at(-1);
    if (!previous || hasSpaceBetween(frames, previous, character))
      words.push([]);
    words.at(-1).push(character);
  }
  if (words.length === 0) return [];
  const restoredWords = words.flatMap(word =>
    splitCents(restoreSeparators(frames, word)),
  );
  restoreMinusSigns(frames, restoredWords[0], restoredWords.at(-1));
  return restoredWords.map(createWord);
}

function decodeCharacters(frames) {
  const characters = [];
  frames.forEach((probabilities, frame) => {
    const { text, confidence } = findLikeliestCharacter(probabilities);
    if (text === BLANK || text === SPACE) return;
    const previous = characters.at(-1);
    if (previous?.text === text && previous.lastFrame === frame - 1) {
      previous.lastFrame = frame;
      previous.confidence = Math.max(previous.confidence, confidence);
    } else {
      characters.push({
        text,
        firstFrame: frame,
        lastFrame: frame,
        confidence,
      });
    }
  });
  return characters;
}

function hasSpaceBetween(frames, previous, next) {
  const probability = frames
    .slice(previous.lastFrame + 1, next.firstFrame)
    .reduce(
      (total, probabilities) =>
        total + getProbability(probabilities, SPACE_CLASS),
      0,
    );
  const isInNumber = /^[\d.,$][\d.,]$/.test(previous.text + next.text);
  return (
    probability >=
    (isInNumber ? MIN_SPACE_PROBABILITY_IN_NUMBER : MIN_SPACE_PROBABILITY)
  );
}

/** Looks for a faint separator between digits: a lost decimal point multiplies by 100. */
function restoreSeparators(frames, characters) {
  return characters.flatMap((character, index) => {
    const next = characters[index + 1];
    if (!isDigitPair(character, next)) return [character];
    return [
      character,
      ...findFaintCharacter(
        frames,
        character.lastFrame + 1,
        next.firstFrame,
        SEPARATOR_CLASSES,
      ),
    ];
  });
}

/** Splits the last two digits from a whole number when they stand apart, as in a cents box. */
function splitCents(characters) {
  if (!/^\$?[\d,]+\d{3}$/.test(joinText(characters))) return [characters];
  const gaps = characters
    .slice(1)
    .map(
      (character, index) =>
        getMiddleFrame(character) - getMiddleFrame(characters[index]),
    );
  if (gaps.at(-2) < getMedian(gaps) + MIN_EXTRA_DIGIT_GAP_FRAMES)
    return [characters];
  return [characters.slice(0, -2), characters.slice(-2)];
}

/** Looks for a faint sign before a segment's first amount and after its last. */
function restoreMinusSigns(frames, firstWord, lastWord) {
  if (isUnsignedAmount(firstWord)) {
    firstWord.unshift(
      ...findFaintCharacter(frames, 0, firstWord[0].firstFrame, [MINUS_CLASS]),
    );
  }
  if (isUnsignedAmount(lastWord)) {
    lastWord.push(
      ...findFaintCharacter(
        frames,
        lastWord.at(-1).lastFrame + 1,
        frames.length,
        [MINUS_CLASS],
      ),
    );
  }
}

/** Returns a list of the likeliest of `characterClasses` in a range of frames, or of none. */
function findFaintCharacter(frames, startFrame, endFrame, characterClasses) {
  let likeliest = null;
  for (let frame = startFrame; frame < endFrame; frame += 1) {
    for (const characterClass of characterClasses) {
      const confidence = getProbability(frames[frame], characterClass);
      if (confidence < (likeliest?.confidence ?? MIN_PUNCTUATION_PROBABILITY))
        continue;
      likeliest = {
        text: characterClass.text,
        firstFrame: frame,
        lastFrame: frame,
        confidence,
      };
    }
  }
  return likeliest ? [likeliest] : [];
}

function isDigitPair(first, second) {
  return Boolean(first && second) && /^\d\d$/.test(first.text + second.text);
}

function getMiddleFrame({ firstFrame, lastFrame }) {
  return (firstFrame + lastFrame) / 2;
}

function isUnsignedAmount(characters) {
  return /^[$S]?[\d,.]+\.\d\d$/.test(joinText(characters));
}

/** A word is as certain as its least certain letter or digit; punctuation is often faint. */
function createWord(characters) {
  const alphanumerics = characters.filter(({ text }) => /[a-z\d]/i.test(text));
  const scoredCharacters =
    alphanumerics.length > 0 ? alphanumerics : characters;
  return {
    text: joinText(characters),
    firstFrame: characters[0].firstFrame,
    lastFrame: characters.at(-1).lastFrame,
    confidence: Math.min(
      1,
      ...scoredCharacters.map(character => character.confidence),
    ),
  };
}

function joinText(characters) {
  return characters.map(character => character.text).join('');
}
