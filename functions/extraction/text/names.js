import {
  BUSINESS_WORDS,
  DOCUMENT_WORDS,
  GIVEN_NAMES,
  NAME_PARTICLES,
  STREET_TYPES,
  TITLES,
} from './name-words.js';

const MAX_PERSON_WORD_COUNT = 6;
const MAX_BUSINESS_WORD_COUNT = 16;

const LEGAL_SUFFIX =
  /pty\.? ?(?:[l1i]td|limited)|\b(?:pty|ltd|limited|p\/l|inc|incorporated|llp|atf)\b/i;
const CAPITALISED_WORD = /^(?:[dlo]['’])?\p{Lu}[\p{L}'’.-]*$/u;
const STATE_AND_POSTCODE =
  /(?:NSW|VIC|QLD|SA|WA|TAS|NT|ACT|Victoria|Queensland|Tasmania|Wales|Territory)[ ,.]*\d{4}\b/i;
// OCR reads the bars of a postal barcode as these letters.
const BARCODE_TEXT = /^[Iil\s]+$/;
const POSTAL_BOX = /\b(?:G?P\.? ?O\.? ?Box|Locked Bag|Private Bag)/i;

function listLowerCaseWords(text) {
  return (
    text
      .toLowerCase()
      .replace(/['’]s\b/g, '')
      .match(/[\p{L}'’]+/gu) ?? []
  );
}

/** Reports whether `text` has "Pty Ltd" or a like mark of a legal entity. */
export function hasLegalSuffix(text) {
  return LEGAL_SUFFIX.test(text);
}

/** Reports whether `text` is a street, postal box or locality line. */
export function isAddressLine(text) {
  if (STATE_AND_POSTCODE.test(text) || POSTAL_BOX.test(text)) {
    return true;
  }
  return (
    /^(?:(?:unit|level|suite|shop|lot|apt|flat|u) ?)?\d/i.test(text) &&
    listLowerCaseWords(text)
      .slice(1)
      .some(word => STREET_TYPES.has(word))
  );
}

/**
 * Removes what is printed beside a name but is no part of it: an ABN or ACN, a
 * tax file number, a date of birth, an identifier, an email address, and
 * separators at either end.
 */
export function cleanName(text) {
  return text
    .replace(/[\s(,|•·–-]*\bA\.?[BC]\.?N\.?(?![a-z]).*$/i, '')
    .replace(/[\s(,|•·–-]+(?:TFN|DOB|tax file n\w+|date of birth)\b.*$/i, '')
    .replace(/\s*[([][^)\]]*\d{3}[^)\]]*[)\]]\s*$/, '')
    .replace(/<\S+@\S+>/, '')
    .replace(/^[\s:|•·,–-]+|[\s:|•·,;–-]+$/g, '')
    .replace(/\s+/g, ' ');
}

/**
 * Scores from 0 to 1 how much `text`, alone, reads as one person's name.
 * 0 excludes it, 0.6 is the shape of a name, and a title or a common given
 * name adds to that.
 */
export function scorePersonName(text) {
  const printedWords = text.split(/[\s,]+/).filter(Boolean);
  const words = listLowerCaseWords(text);
  const hasNameShape =
    words.length >= 2 &&
    !BARCODE_TEXT.test(text) &&
    printedWords.length <= MAX_PERSON_WORD_COUNT &&
    words.some(word => word.length > 1 && !TITLES.has(word)) &&
    printedWords.every(
      word => CAPITALISED_WORD.test(word) || NAME_PARTICLES.has(word),
    );
  if (
    !hasNameShape ||
    hasLegalSuffix(text) ||
    words.some(word => DOCUMENT_WORDS.has(word) || BUSINESS_WORDS.has(word))
  ) {
    // "Page" is a surname too, but only after a personal word.
    const isPersonal = TITLES.has(words[0]) || GIVEN_NAMES.has(words[0]);
    return hasNameShape && isPersonal && !hasLegalSuffix(text) ? 0.4 : 0;
  }
  if (TITLES.has(words[0])) {
    return 1;
  }
  return words.some(word => GIVEN_NAMES.has(word)) ? 0.9 : 0.6;
}

/**
 * Scores from 0 to 1 how much `text`, alone, reads as an organisation's name:
 * 1 with a legal suffix, 0.7 with a word of trade, 0.3 for other capitalised
 * words and 0 for labels, addresses and sentences.
 */
export function scoreBusinessName(text) {
  const words = listLowerCaseWords(text);
  if (
    words.length === 0 ||
    words.length > MAX_BUSINESS_WORD_COUNT ||
    /[$@]|www\.|https?:|\d[.,/]\d\d/i.test(text)
  ) {
    return 0;
  }
  if (hasLegalSuffix(text)) {
    return /[\p{L}\d]/u.test(text.replace(LEGAL_SUFFIX, '')) ? 1 : 0;
  }
  if (isAddressLine(text) || !/^[\p{Lu}\d]/u.test(text)) {
    return 0;
  }
  const hasDocumentWord = words.some(
    word => DOCUMENT_WORDS.has(word) && !['of', 'for'].includes(word),
  );
  if (words.length > 1 && words.some(word => BUSINESS_WORDS.has(word))) {
    const isNamedTrade =
      BUSINESS_WORDS.has(words.at(-1)) && !DOCUMENT_WORDS.has(words[0]);
    return hasDocumentWord && !isNamedTrade ? 0.3 : 0.7;
  }
  return hasDocumentWord ? 0 : 0.3;
}
