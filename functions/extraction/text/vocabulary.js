import { distance as getEditDistance } from 'fastest-levenshtein';
import { memoiseByText } from './memoise.js';

const MIN_LENGTH_FOR_ONE_EDIT = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 14;
const MAX_EDIT_COUNT = 2;
// The penalty exceeds the length that one edit can add, so an exact phrase is preferred.
const EDIT_PENALTY = 3;

// Case changes and digits end a token too, because OCR drops spaces.
const TOKEN = /\p{Lu}?\p{Ll}+|\p{Lu}+(?!\p{Ll})|\d+|&/gu;
// Characters that OCR confuses share one spelling, so confusing them is free.
const FOLDED_SPELLINGS = {
  0: 'o',
  1: 'i',
  l: 'i',
  5: 's',
  m: 'rn',
  '&': 'and',
};

function tokeniseText(text) {
  return Array.from(text.matchAll(TOKEN), match => ({
    spelling: match[0]
      .toLowerCase()
      .replace(/[01l5m&]/g, character => FOLDED_SPELLINGS[character]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function getEditLimit(phrase) {
  const { length } = phrase.replace(/[^a-z\d]/gi, '');
  if (length >= MIN_LENGTH_FOR_TWO_EDITS) {
    return 2;
  }
  return length >= MIN_LENGTH_FOR_ONE_EDIT ? 1 : 0;
}

function buildIndex(phrasesByKey, isExact) {
  const entryBySpelling = new Map();
  const entriesByLength = [];
  let maxLength = 0;
  for (const [key, phrases] of Object.entries(phrasesByKey)) {
    for (const phrase of phrases) {
      const spelling = tokeniseText(phrase)
        .map(token => token.spelling)
        .join('');
      const editLimit = isExact ? 0 : getEditLimit(phrase);
      const entry = { key, phrase, spelling, editLimit };
      if (!entryBySpelling.has(spelling)) {
        entryBySpelling.set(spelling, entry);
      }
      maxLength = Math.max(maxLength, spelling.length + MAX_EDIT_COUNT);
      if (editLimit > 0) {
        for (let offset = -editLimit; offset <= editLimit; offset++) {
          (entriesByLength[spelling.length + offset] ??= []).push(entry);
        }
      }
    }
  }
  return { entryBySpelling, entriesByLength, maxLength };
}

function findEntry(index, spelling) {
  const exactEntry = index.entryBySpelling.get(spelling);
  if (exactEntry) {
    return { entry: exactEntry, distance: 0 };
  }
  let nearest = null;
  for (const entry of index.entriesByLength[spelling.length] ?? []) {
    // Errors at both ends are rare; excluding them skips most comparisons.
    const sharesAnEnd =
      entry.spelling[0] === spelling[0] ||
      entry.spelling.at(-1) === spelling.at(-1);
    const distance = sharesAnEnd
      ? getEditDistance(entry.spelling, spelling)
      : Infinity;
    if (distance <= entry.editLimit && !(nearest?.distance <= distance)) {
      nearest = { entry, distance };
    }
  }
  return nearest;
}

function findBestMatch(index, text, { isStartAnchored, isEndAnchored }) {
  const tokens = tokeniseText(text);
  const startCount = isStartAnchored ? 1 : tokens.length;
  let best = { match: null, score: 0 };
  for (let first = 0; first < startCount; first++) {
    let spelling = '';
    for (let last = first; last < tokens.length; last++) {
      spelling += tokens[last].spelling;
      if (spelling.length > index.maxLength) {
        break;
      }
      const isAllowed = !isEndAnchored || last === tokens.length - 1;
      const found = isAllowed ? findEntry(index, spelling) : null;
      if (!found) {
        continue;
      }
      const { entry, distance } = found;
      const score = entry.spelling.length - EDIT_PENALTY * distance;
      if (score > best.score) {
        const { key, phrase } = entry;
        const { start } = tokens[first];
        const { end } = tokens[last];
        best = { match: { key, phrase, distance, start, end }, score };
      }
    }
  }
  return best.match;
}

function createMatcher(index, anchors) {
  return memoiseByText(text => findBestMatch(index, text, anchors));
}

/**
 * Compiles `{ key: [phrase, …] }` into three matchers: for the whole of a
 * text, its start, and any run of its words. They ignore case, spaces and
 * punctuation and, unless `isExact`, allow long phrases one or two edits. The
 * longest phrase is chosen, so list a confusable phrase under a key of its own.
 *
 * Each matcher returns `{ key, phrase, distance, start, end }` or null, where
 * `start` and `end` are character offsets in the text.
 */
export function createVocabulary(phrasesByKey, { isExact = false } = {}) {
  const index = buildIndex(phrasesByKey, isExact);
  return {
    matchWhole: createMatcher(index, {
      isStartAnchored: true,
      isEndAnchored: true,
    }),
    matchStart: createMatcher(index, { isStartAnchored: true }),
    matchWithin: createMatcher(index, {}),
  };
}

/** Lists every match of `vocabulary` in `text` as `{ key, start, end }`, from left to right. */
export function listMatches(text, vocabulary, offset = 0) {
  const match = /[a-z]/i.test(text) ? vocabulary.matchWithin(text) : null;
  if (!match) {
    return [];
  }
  return [
    ...listMatches(text.slice(0, match.start), vocabulary, offset),
    { key: match.key, start: offset + match.start, end: offset + match.end },
    ...listMatches(text.slice(match.end), vocabulary, offset + match.end),
  ];
}
