import { createVocabulary } from './vocabulary.js';

/**
 * Compiles a vocabulary whose phrases are written as comma-separated text,
 * which keeps long lists readable. `options` are those of `createVocabulary`.
 */
export function compilePhrases(textByKey, options) {
  const entries = Object.entries(textByKey).map(([key, text]) => [
    key,
    splitPhrases(text),
  ]);
  return createVocabulary(Object.fromEntries(entries), options);
}

/** Splits comma-separated `text` into its phrases. */
export function splitPhrases(text) {
  return text.split(',').map(phrase => phrase.trim().replace(/\s+/g, ' '));
}
