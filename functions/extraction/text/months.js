import { distance } from 'fastest-levenshtein';

// Each month's name and the first three letters as OCR may read them.
const MONTHS = [
  ['january', '[j3]an'],
  ['february', 'fe[b6]'],
  ['march', 'mar'],
  ['april', 'apr'],
  ['may', 'ma[yv]'],
  ['june', '[j3]un'],
  ['july', '[j3]u[l1i]'],
  ['august', 'au[gq9]'],
  ['september', '[s5]ep'],
  ['october', '[o0]ct'],
  ['november', 'n[o0][vy]'],
  ['december', '[d0o][ec]c'],
].map(([name, prefixSource]) => ({
  name,
  prefixSource,
  prefixPattern: new RegExp(`^${prefixSource}`, 'i'),
}));

const MIN_MISSPELT_NAME_LENGTH = 7;
const MAX_NAME_DISTANCE = 2;

/** Regular expression source for a word that `parseMonth` may accept. */
export const MONTH_SOURCE = `(?:${MONTHS.map(month => month.prefixSource).join('|')})[a-z]{0,7}`;

/** Returns 1 to 12 for a month's name or abbreviation, otherwise null. */
export function parseMonth(word) {
  const index = MONTHS.findIndex(month => month.prefixPattern.test(word));
  if (index === -1) {
    return null;
  }
  const { name } = MONTHS[index];
  const spelling = name.slice(0, 3) + word.slice(3).toLowerCase();
  const isMisspeltName =
    spelling.length >= MIN_MISSPELT_NAME_LENGTH &&
    name.length >= MIN_MISSPELT_NAME_LENGTH &&
    distance(spelling, name) <= MAX_NAME_DISTANCE;
  return name.startsWith(spelling) || isMisspeltName ? index + 1 : null;
}
