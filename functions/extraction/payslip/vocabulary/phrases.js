import { compilePhrases } from '../../text/index.js';

// Every word of every compiled phrase. It is complete once the vocabulary modules have loaded.
const knownWords = new Set();

/**
 * Compiles `{ key: 'phrase, phrase, …' }` as `compilePhrases` does, with stricter matchers.
 *
 * Payslip terms are often one letter apart ("employer", "employee"; "OT worked", "not worked"), so
 * an approximate match counts only for a plural, or for text with a word that no phrase has.
 */
export function compilePayTerms(phraseListByKey) {
  for (const word of Object.values(phraseListByKey).flatMap(listWords)) {
    knownWords.add(word);
  }
  const tolerant = compilePhrases(phraseListByKey);
  const exact = compilePhrases(phraseListByKey, { isExact: true });
  const buildMatcher = name => text => {
    const match = tolerant[name](text);
    return match?.distance > 0 &&
      !isVariant(text.slice(match.start, match.end), match.phrase)
      ? exact[name](text)
      : match;
  };
  return {
    matchWhole: buildMatcher('matchWhole'),
    matchStart: buildMatcher('matchStart'),
    matchWithin: buildMatcher('matchWithin'),
  };
}

/** Adds the plurals that are too short for an approximate match to find: "Sundays", "Tools". */
export function addPlurals(phraseList) {
  const shortWords = phraseList
    .split(/,\s*/)
    .filter(phrase => /^[a-z]{3,5}[^s]$/.test(phrase));
  return [phraseList, ...shortWords.map(word => `${word}s`)].join(', ');
}

function listWords(text) {
  return text.toLowerCase().match(/[a-z]+/g) ?? [];
}

function isVariant(text, phrase) {
  const words = listWords(text);
  const isPlural = words.join('') === `${listWords(phrase).join('')}s`;
  return (
    isPlural || words.some(word => word.length > 1 && !knownWords.has(word))
  );
}
