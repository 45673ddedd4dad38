import { distance } from 'fastest-levenshtein';
import { isValidAbn } from '../domain/abn.js';
import { listSubstrings, passesChecksum } from './checksum.js';
import { CELL_SEPARATOR } from './lines.js';

// The patterns allow for OCR, which loses spaces and confuses i, l and 1.
const TAX_FILE_NUMBER_LABEL =
  /\bT\.? ?F\.? ?N(?![a-z]{3})|tax\s*f[il1]{1,2}e(?![a-mo-z])/i;
const TAX_OFFICE_NAME = /\bATO(?![a-z])|tax(ation)?\s*office/i;
const TAX_DOCUMENT_TITLE =
  /tax\s*return|notice\s*of\s*(amended\s*)?assessment|income\s*statement|payment\s*summary/i;
const PAYMENT_REFERENCE_LABEL =
  /\bPRN|payment\s*reference\s*number|EFT\s*code/i;
const OTHER_NUMBER_LABEL =
  /\b(ABN|ACN|ARBN|BSB|USI|AFSL|A\/C|acct?|id|ph|fax)(?![a-z])|account|member|(business|company|employee|payroll|customer|client|agent)\s*(no|num|#)|licen[cs]e|policy|receipt|invoice|card|phone|mobile|\b\d{3}-\d{3}\s*$/i;
const BSB_AND_ACCOUNT = /^\d{3}-\d{3} \d/;
const THREE_GROUPS = /^\d{2,3}([ -])\d{3}\1\d{3}$/;

// Digits in groups, unless they belong to an amount, a date or a time.
const NUMBER =
  /(?<![\d$]|\d[.,/:])\d(?:(?:[ |-]| [|-] )?\d){6,}(?!\d|[.,/:]\d)/g;
// What OCR may make of a tax file number: look-alike letters, specks and box borders.
const MISREAD_NUMBER =
  /(?<![\w$])[\dOIlSB](?:[\s.,|/-]{0,3}[\dOoIlSB]){6,}(?!\w)/g;
const AMOUNT_OR_DATE =
  /\.\d\d$|^\d{1,3}(?:,\d{3})+$|^\d{1,2}([/.-])\d{1,2}\1\d{2,4}$/;
const MIN_MISREAD_DIGIT_COUNT = 6;

const MAX_LABEL_DISTANCE_CHARACTERS = 60;
const TITLE_LINE_COUNT = 20;
const MAX_TITLE_CHARACTERS = 70;
const ABN_LENGTH = 11;
export const MIN_PAYMENT_REFERENCE_LENGTH = 14;
const TAX_FILE_NUMBER_LENGTHS = [8, 9];

/**
 * @typedef {object} Candidate A number that may be, or may contain, a tax file number.
 * @property {string} text As printed.
 * @property {string} digits
 * @property {number} start With `end`: its range in the line.
 * @property {string} label The text that leads up to it on its line.
 */

/** @returns {Candidate[]} */
export function listCandidates(lineText) {
  const candidates = matchCandidates(lineText, NUMBER);
  const hasValidNumber = candidates.some(({ digits }) =>
    passesChecksum(digits),
  );
  if (hasValidNumber || !TAX_FILE_NUMBER_LABEL.test(lineText))
    return candidates;
  const misreadCandidate = matchCandidates(lineText, MISREAD_NUMBER).find(
    ({ text, digits, label }) =>
      digits.length >= MIN_MISREAD_DIGIT_COUNT &&
      !AMOUNT_OR_DATE.test(text) &&
      isTaxFileNumberLabel(label),
  );
  if (!misreadCandidate) return candidates;
  const { start, end } = misreadCandidate;
  return [
    misreadCandidate,
    ...candidates.filter(other => other.start < start || other.end > end),
  ];
}

/** Whether a page's lines open with the title of a document that carries a tax file number. */
export function hasTaxDocumentTitle(lines) {
  return lines
    .slice(0, TITLE_LINE_COUNT)
    .flatMap(line => line.text.split(CELL_SEPARATOR))
    .some(
      cell =>
        cell.length <= MAX_TITLE_CHARACTERS && TAX_DOCUMENT_TITLE.test(cell),
    );
}

/**
 * Decides from a number's label, checksum and surroundings. The checksum alone passes
 * one number in 11, and OCR can make a real one fail it.
 * @param {Candidate} candidate
 * @param {{ lineText: string, textAbove: string, isTaxDocument: boolean }} context
 */
export function holdsTaxFileNumber(
  { text, digits, label },
  { lineText, textAbove, isTaxDocument },
) {
  if (isValidAbn(digits)) return false;
  if (isTaxFileNumberLabel(label)) return true;
  if (digits.length === ABN_LENGTH || BSB_AND_ACCOUNT.test(text)) return false;
  const namesTaxOffice = TAX_OFFICE_NAME.test(`${textAbove} ${lineText}`);
  if (digits.length > ABN_LENGTH) {
    const isTaxReference =
      namesTaxOffice ||
      PAYMENT_REFERENCE_LABEL.test(`${textAbove} ${label}`) ||
      (isTaxDocument &&
        digits.length >= MIN_PAYMENT_REFERENCE_LENGTH &&
        !OTHER_NUMBER_LABEL.test(label));
    return isTaxReference && containsValidNumber(digits);
  }
  if (AMOUNT_OR_DATE.test(text)) return false;
  const hasOtherLabel = OTHER_NUMBER_LABEL.test(label);
  if (isTaxFileNumberLabel(textAbove))
    return passesChecksum(digits) || !hasOtherLabel;
  const hasOtherHeading =
    OTHER_NUMBER_LABEL.test(textAbove) && !/\d{3}/.test(textAbove);
  if (hasOtherLabel || hasOtherHeading || !passesChecksum(digits)) return false;
  return (
    namesTaxOffice ||
    THREE_GROUPS.test(text) ||
    (isTaxDocument && digits.length === 9)
  );
}

/** Whether `digits` repeats a known tax file number, allowing one misread digit. */
export function repeatsNumber(digits, knownDigits) {
  const substrings =
    digits.length < knownDigits.length
      ? [digits]
      : listSubstrings(digits, knownDigits.length);
  return substrings.some(substring => distance(substring, knownDigits) <= 1);
}

/** Whether the label is in `text`, with no number or other identifier's label after it. */
function isTaxFileNumberLabel(text) {
  const match = TAX_FILE_NUMBER_LABEL.exec(text);
  if (!match) return false;
  const remainder = text.slice(match.index + match[0].length);
  return (
    isTaxFileNumberLabel(remainder) ||
    !(OTHER_NUMBER_LABEL.test(remainder) || /\d{3}/.test(remainder))
  );
}

function containsValidNumber(digits) {
  return TAX_FILE_NUMBER_LENGTHS.some(length =>
    listSubstrings(digits, length).some(passesChecksum),
  );
}

function matchCandidates(lineText, pattern) {
  return Array.from(
    lineText.matchAll(pattern),
    ({ 0: text, index: start }) => ({
      text,
      digits: text.replace(/\D/g, ''),
      start,
      end: start + text.length,
      label: getLabel(lineText.slice(0, start)),
    }),
  );
}

/** Returns the nearest cell of `precedingText` that holds a word, with what follows it. */
function getLabel(precedingText) {
  const cells = precedingText.split(CELL_SEPARATOR);
  const labelIndex = cells.findLastIndex(cell => /[a-z]\.?[a-z]/i.test(cell));
  return cells
    .slice(Math.max(0, labelIndex))
    .join(' ')
    .slice(-MAX_LABEL_DISTANCE_CHARACTERS);
}
