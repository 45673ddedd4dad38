import { containsCentre } from '../geometry.js';

export const MAX_SIGNALS_PER_PAGE = 10;

const AMOUNT = /\$\d|\d,\d{3}\b|^[-(]?\d+\.\d{2,4}(?![\d.])/;
const DATE = /^\d{1,2}[/.-]\w{1,3}[/.-]\d{2,4}$/;
// Redaction text that a client types over a tax file number or an account number.
const REDACTION_MASK =
  /^[0\W]*0{3}[0\W]*$|^[x\W]+$|[x*]{3}|redacted|removed|withheld/i;
// What a form prints where a value is to be written: "$____.00", "__/__/20__" or ".00".
const BLANK_FIELD = /^(?=.*(?:__|\.\.))[\W_]*(?:00|20)?[\W_]*$|^\$?\.00$/;

/**
 * Describes one changed word. A plain number is not quoted, since it may be part
 * of a tax file number.
 * @param {'coveredText'|'laterRevision'} type
 */
export function createEditSignal(type, pageNumber, hiddenWord, visibleWord) {
  const quoteWord = word => {
    if (!word) return null;
    return !hasDigit(word) || isAmount(word) || DATE.test(word.text)
      ? word.text
      : null;
  };
  return {
    type,
    pageNumber,
    boundingBox: (visibleWord ?? hiddenWord)?.boundingBox ?? null,
    hiddenText: quoteWord(hiddenWord),
    visibleText: quoteWord(visibleWord),
  };
}

export function findWordAt(words, target) {
  return words.find(
    word => containsCentre(word, target) || containsCentre(target, word),
  );
}

export function hasDigit({ text }) {
  return /\d/.test(text);
}

export function isAmount({ text }) {
  return AMOUNT.test(text);
}

export function isBlankField({ text }) {
  return BLANK_FIELD.test(text);
}

export function isRedactionMask({ text }) {
  return REDACTION_MASK.test(text);
}
