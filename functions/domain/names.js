import { listUnique } from './collections.js';

// Letters that Unicode decomposition does not reduce to ASCII.
const TRANSLITERATIONS = { đ: 'd', ł: 'l', ø: 'o', ı: 'i', ß: 'ss', æ: 'ae' };
const TITLES = ['mr', 'mrs', 'ms', 'miss', 'mx', 'dr', 'prof', 'rev', 'sir'];
const HOLDER_SEPARATOR = new RegExp(
  `[&+/;\\n]|\\b(?:and|or|${TITLES.join('|')})\\b`,
);
const ORGANISATION_NAME_SEPARATOR =
  /\b(?:trading as|t\/as?|atf|(?:as |the )?trustees? for)\b/;
const LEGAL_FORM_WORDS = new Set([
  'the',
  'and',
  'pty',
  'ltd',
  'proprietary',
  'limited',
  'inc',
  'incorporated',
]);

// Given names that have the shape of initials.
const SHORT_GIVEN_NAMES = new Set(
  'ai al an anh ann art ash bo di ed em ha ji jo ju le li lu mo my qi su tu ty vi vy xi yi yu'.split(
    ' ',
  ),
);
const UMLAUT_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** Returns `text` in lower case, without accents or apostrophes. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’`]/g, '')
    .replace(/[đłøıßæ]/g, letter => TRANSLITERATIONS[letter]);
}

function splitWords(foldedText) {
  return foldedText.match(/[\p{L}\p{M}\d]+/gu) ?? [];
}

/**
 * The comparison keys of an employer or business: one for its legal name and
 * one for each trading name, without case, punctuation, spaces or "Pty Ltd".
 */
export function listOrganisationKeys(name) {
  const keys = foldText(name ?? '')
    .replace(/\bp\/l\b/g, '')
    .split(ORGANISATION_NAME_SEPARATOR)
    .map(part =>
      splitWords(part)
        .filter(word => !LEGAL_FORM_WORDS.has(word))
        .join('')
        // OCR can drop the spaces around the legal form.
        .replace(/ptyltd$|ptylimited$/, ''),
    );
  return listUnique(keys.filter(Boolean));
}

/** The lower-case words of `text`, without accents or punctuation. */
export function listWords(text) {
  return splitWords(foldText(text));
}

/** True for a lower-case personal title such as "ms". */
export function isTitle(word) {
  return TITLES.includes(word);
}

/** Splits `words` around each run of words that spells `target`. One segment means no occurrence. */
function splitAround(words, target) {
  for (let start = 0; start < words.length; start += 1) {
    for (let end = start + 1; end <= words.length; end += 1) {
      if (words.slice(start, end).join('') === target) {
        return [
          words.slice(0, start),
          ...splitAround(words.slice(end), target),
        ];
      }
    }
  }
  return [words];
}

/** True for "j", and for initials printed without spaces, such as "ja" or "jmk". */
function isInitials(word) {
  return (
    /^[a-z](?:[a-z]|[^aeiouy]{2})?$/.test(word) && !SHORT_GIVEN_NAMES.has(word)
  );
}

/** Splits holders that are printed with initials and no separator, such as "d szabo a zhou". */
function splitAtInitials(words) {
  const nextIndex = words.findIndex(
    (word, index) =>
      index > 0 && isInitials(word) && !isInitials(words[index - 1]),
  );
  const hasNextHolder =
    nextIndex > 0 && isInitials(words[0]) && !isInitials(words.at(-1));
  return hasNextHolder
    ? [words.slice(0, nextIndex), ...splitAtInitials(words.slice(nextIndex))]
    : [words];
}

function hasGivenName(words, givenWords) {
  if (words.length === 0 || givenWords.length === 0) return false;
  const [firstName] = givenWords;
  const isSpelledOut = [firstName, givenWords.join('')].some(
    name => splitAround(words, name).length > 1,
  );
  // Only the leading initial counts: "D A Zhou" is not April Zhou.
  const isAbbreviated =
    (isInitials(words[0]) || firstName.length === 1) &&
    words[0][0] === firstName[0];
  const allInitials = givenWords.map(word => word[0]).join('');
  return isSpelledOut || isAbbreviated || words[0] === allInitials;
}

function countFullWords(words) {
  return words.filter(word => !isInitials(word)).length;
}

/** "April & Daniel Zhou" prints one family name for both holders; "D Zhou & A Szabo" does not. */
function sharesFamilyName(words, familyHolder, holders) {
  if (words.length < 2 || isInitials(words.at(-1))) return true;
  return (
    !isInitials(words[0]) &&
    holders.indexOf(words) < holders.indexOf(familyHolder) &&
    countFullWords(words) < countFullWords(familyHolder)
  );
}

function matchesName(printedName, { givenName, familyName }) {
  const givenWords = listWords(givenName);
  const givenKey = givenWords.join('');
  const familyKey = listWords(familyName).join('');
  const foldedName = foldText(printedName);
  const holders = foldedName
    .split(HOLDER_SEPARATOR)
    .map(splitWords)
    .flatMap(splitAtInitials);

  const fullNameKeys = [givenKey + familyKey, familyKey + givenKey];
  const isExactName = [splitWords(foldedName), ...holders].some(words =>
    fullNameKeys.includes(words.join('')),
  );
  if (isExactName) return true;

  const familyHolder = holders.find(
    words => splitAround(words, familyKey).length > 1,
  );
  if (!familyHolder) return false;

  // The title in "Zhou, Ms April" splits one person in two.
  const isFamilyNameAlone = familyHolder.join('') === familyKey;
  return holders.some(words => {
    const segments = splitAround(words, familyKey);
    const hasFamilyName =
      segments.length > 1 ||
      isFamilyNameAlone ||
      sharesFamilyName(words, familyHolder, holders);
    return (
      hasFamilyName &&
      segments.some(segment => hasGivenName(segment, givenWords))
    );
  });
}

/** "Müller" as a bank or a passport prints it: "mueller". */
function expandUmlauts(name) {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüøå]/g, letter => UMLAUT_SPELLINGS[letter]);
}

/**
 * True when `printedName` names the person, alone or as a joint holder. Order,
 * case, accents, titles, initials and middle names make no difference.
 */
export function isSamePerson(printedName, { givenName, familyName }) {
  return (
    matchesName(printedName, { givenName, familyName }) ||
    matchesName(expandUmlauts(printedName), {
      givenName: expandUmlauts(givenName),
      familyName: expandUmlauts(familyName),
    })
  );
}

/** True for a salutation such as "Ms Zhou" or "April", which neither identifies the person nor names another. */
export function isPartialName(printedName, { givenName, familyName }) {
  const key = foldText(printedName)
    .split(HOLDER_SEPARATOR)
    .flatMap(splitWords)
    .join('');
  return [givenName, familyName].some(name => listWords(name).join('') === key);
}
