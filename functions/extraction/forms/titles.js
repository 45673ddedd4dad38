const TITLE_ROW_COUNT = 20;
const MAX_TITLE_WORD_COUNT = 18;
const MAX_PHRASE_WORD_COUNT = 4;

/** Returns the key of the first phrase of `titles` that heads `page`, or null. */
export function findTitleKey(page, titles) {
  const keys = page.rows
    .slice(0, TITLE_ROW_COUNT)
    .flatMap(row => row.cells)
    .filter(cell => cell.words.length <= MAX_TITLE_WORD_COUNT)
    .map(({ text }) => {
      const match = titles.matchWithin(text);
      return match && !isSentence(text, match) ? match.key : null;
    });
  return keys.find(Boolean) ?? null;
}

// "Keep your notice of assessment." mentions a document without being one.
function isSentence(text, match) {
  const textBefore = text.slice(0, match.start);
  return (
    /\p{L} (?:your|the|this|an?|our|my) $/iu.test(textBefore) ||
    (text.endsWith('.') && text.split(' ').length > MAX_PHRASE_WORD_COUNT)
  );
}
