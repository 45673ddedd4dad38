const CARDINALS =
  `one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty`.split(
    /\s+/,
  );
const ORDINALS =
  `first second third fourth fifth sixth seventh eighth ninth tenth
  eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth
  eighteenth nineteenth twentieth`.split(/\s+/);
const VALUE_BY_WORD = new Map([
  ...CARDINALS.map((word, index) => [word, index + 1]),
  ...ORDINALS.map((word, index) => [word, index + 1]),
  ['thirty', 30],
  ['thirtieth', 30],
]);
const TENS = '(?:(?:twenty|thirty)[- ]{1,2})?';

/** Regular expression sources for the numbers 1 to 39 in words. */
export const CARDINAL_SOURCE = String.raw`${TENS}(?:${CARDINALS.join('|')}|thirty)\b`;
export const ORDINAL_SOURCE = String.raw`${TENS}(?:${ORDINALS.join('|')}|thirtieth)\b`;

/** Returns the value of `text`, which matches CARDINAL_SOURCE or ORDINAL_SOURCE. */
export function parseNumberWords(text) {
  return text
    .toLowerCase()
    .split(/[- ]+/)
    .reduce((sum, word) => sum + VALUE_BY_WORD.get(word), 0);
}
