// pdfmake places words from left to right, and fontkit reverses the glyphs within an Arabic or Hebrew word.
const SCRIPTS = String.raw`\p{sc=Arabic}\p{sc=Hebrew}`;
const WORD = String.raw`[${SCRIPTS}][${SCRIPTS}\p{M}ـ٫٬]*`;
const NUMBER = String.raw`\d+(?:[.,/-]\d+)*`;
const SEPARATOR = String.raw`[ \d.,،&/'"’–-]+`;
const BRACKETED = String.raw` ?\(${WORD}(?:${SEPARATOR}${WORD})*\)`;
const PHRASE_PATTERN = new RegExp(
  `${WORD}(?:${SEPARATOR}${WORD}|${BRACKETED})*(?: ${NUMBER}\\b)?`,
  'gu',
);
const TOKEN_PATTERN = new RegExp(`${WORD}|${NUMBER}|.`, 'gu');
const ARABIC_NUMBER_PATTERN = /[٠-٩۰-۹٫٬]+/g;
// Up to 30 characters, ending with a word, fit the report's name columns.
const LINE_PATTERN = /\S.{0,29}(?= |$)|\S+/gu;

// Brackets are mirrored. Wrapping would put the end of a line first, so its spaces do not break.
const REPLACEMENTS = { '(': ')', ')': '(', ' ': '\u00a0' };

function reverseLine(line) {
  return line
    .replace(ARABIC_NUMBER_PATTERN, digits => [...digits].reverse().join(''))
    .match(TOKEN_PATTERN)
    .map(token => REPLACEMENTS[token] ?? token)
    .reverse()
    .join('');
}

/** Returns `text` with the words, numbers and punctuation of each right-to-left phrase in visual order. */
export function reorderRightToLeft(text) {
  return text.replace(PHRASE_PATTERN, phrase =>
    phrase.match(LINE_PATTERN).map(reverseLine).join('\n'),
  );
}
