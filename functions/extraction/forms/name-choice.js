import {
  buildTextField,
  CONFIDENCE,
  getReadingConfidence,
} from '../layout/index.js';

const MIN_CLEAR_SCORE = 1;
const AGREEMENT_SCORE = 0.5;
const IGNORED_WORDS = /\b(?:mr|mrs|ms|miss|mx|dr|and|the|pty|ltd|limited)\b/g;

function listWords(text) {
  return (
    text
      .toLowerCase()
      .replace(IGNORED_WORDS, '')
      .match(/\p{L}{2,}/gu) ?? []
  );
}

function isRepeated(candidate, candidates) {
  const words = listWords(candidate.text);
  return candidates.some(
    other =>
      !other.span.words.some(word => candidate.span.words.includes(word)) &&
      words.every(word => listWords(other.text).includes(word)),
  );
}

/**
 * Builds the field `name` from the best of `candidates`, or returns null.
 * A candidate is `{ text, span, score }`, where a score of 1 or more is clear
 * evidence. A name that is printed twice gains on the others.
 */
export function chooseNameField(name, candidates) {
  const [best] = candidates
    .map(candidate => ({
      ...candidate,
      score:
        candidate.score +
        (isRepeated(candidate, candidates) ? AGREEMENT_SCORE : 0),
    }))
    .sort((first, second) => second.score - first.score);
  if (!best) {
    return null;
  }
  const confidence =
    best.score >= MIN_CLEAR_SCORE
      ? getReadingConfidence(best.span)
      : CONFIDENCE.uncertain;
  return buildTextField(name, best.text, confidence, best.span);
}
