import { createVocabulary } from '../../text/index.js';

/** Compiles `{ key: 'phrase, phrase, …' }`. Comma-separated text keeps long lists readable. */
export function compilePhrases(phraseListByKey) {
  return createVocabulary(
    Object.fromEntries(
      Object.entries(phraseListByKey).map(([key, list]) => [
        key,
        list.trim().split(/,\s*/),
      ]),
    ),
  );
}
