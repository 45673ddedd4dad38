import { distance } from 'fastest-levenshtein';
import { isValidAbn } from '../domain/abn.js';
import { listSubstrings, passesChecksum } from './checksum.js';
import {
  ACCOUNT_NUMBER_LABEL,
  CLIENT_IDENTIFIER_LABEL,
  hasTaxLabel,
  isCertainLabel,
  isPossibleLabel,
  isTransactionLine,
  LEADING_DATE,
  OTHER_NUMBER_LABEL,
  PAYMENT_REFERENCE_LABEL,
  removeTrailingStatus,
  TAX_OFFICE_NAME,
} from './labels.js';
import { CELL_SEPARATOR } from './lines.js';

export const MIN_PAYMENT_REFERENCE_LENGTH = 14;
const ABN_LENGTH = 11;
const TAX_FILE_NUMBER_LENGTHS = [8, 9];

const BSB_AND_ACCOUNT = /^\d{3}-\d{3} \d/;
const THREE_GROUPS = /^\d{2,3}([ –-])\d{3}\1\d{3}$/;
// A page number or a year may follow with only a space between.
const TRAILING_PAGE_OR_YEAR = /(?<=^\d{3} \d{3} \d{3}) (?:\d|20\d\d)$/;
const REFERENCE = /(?:\d ?){8}/;
const NINE_DIGITS = /(?<!\d)\d{9}(?!\d)/;

/**
 * @typedef {object} Context What surrounds a candidate.
 * @property {string} lineText
 * @property {string} textAbove The cells above it, or the heading of its column.
 * @property {boolean} pageHasTaxLabel
 * @property {boolean} pageHasBsbLabel
 * @property {boolean} isTaxDocument
 */

/**
 * Decides from a number's label, checksum and surroundings. The checksum alone passes
 * one number in 11, and OCR can make a real one fail it.
 * @param {Candidate} candidate
 * @param {Context} context
 */
export function holdsTaxFileNumber(candidate, context) {
  const { text, digits, label } = candidate;
  if (isValidAbn(digits)) return false;
  if (isCertainLabel(label)) return true;
  if (BSB_AND_ACCOUNT.test(text)) return false;
  if (isTaxPaymentReference(candidate, context)) return true;
  // A misread ABN, or a phone number with its country code.
  if (digits.length === ABN_LENGTH) return false;
  return (
    isLabelledNumber(candidate, context) ||
    isTaxClientIdentifier(candidate, context) ||
    isTaxAccountNumber(candidate, context) ||
    isUnlabelledNumber(candidate, context)
  );
}

/**
 * Whether `digits` repeats `knownDigits`, allowing one misread digit, or is the
 * tax file number inside the payment reference `knownDigits`.
 */
export function repeatsNumber(digits, knownDigits) {
  if (knownDigits.includes(digits) && passesChecksum(digits)) return true;
  const substrings =
    digits.length < knownDigits.length
      ? [digits]
      : listSubstrings(digits, knownDigits.length);
  return substrings.some(substring => distance(substring, knownDigits) <= 1);
}

function isTaxPaymentReference({ digits, label }, context) {
  const isReference =
    PAYMENT_REFERENCE_LABEL.test(label) ||
    (digits.length > ABN_LENGTH &&
      (PAYMENT_REFERENCE_LABEL.test(context.textAbove) ||
        namesTaxOffice(context))) ||
    (digits.length >= MIN_PAYMENT_REFERENCE_LENGTH &&
      context.isTaxDocument &&
      !OTHER_NUMBER_LABEL.test(label));
  return isReference && containsValidNumber(digits);
}

function isLabelledNumber({ digits, label }, { textAbove }) {
  if (isCertainLabel(textAbove) && !OTHER_NUMBER_LABEL.test(label)) return true;
  return (
    passesChecksum(digits) &&
    (isPossibleLabel(removeTrailingStatus(label)) || isPossibleLabel(textAbove))
  );
}

function isTaxClientIdentifier(
  { digits, label },
  { textAbove, isTaxDocument },
) {
  if (!isTaxDocument || !passesChecksum(digits)) return false;
  return (
    CLIENT_IDENTIFIER_LABEL.test(label) ||
    (CLIENT_IDENTIFIER_LABEL.test(textAbove) && !OTHER_NUMBER_LABEL.test(label))
  );
}

// An account with the tax office is numbered by the tax file number. A bank account has a BSB.
function isTaxAccountNumber({ text, digits, label }, context) {
  return (
    context.isTaxDocument &&
    passesChecksum(digits) &&
    THREE_GROUPS.test(text) &&
    ACCOUNT_NUMBER_LABEL.test(label) &&
    !context.pageHasBsbLabel
  );
}

function isUnlabelledNumber({ text, label }, context) {
  const { lineText, textAbove, pageHasTaxLabel, isTaxDocument } = context;
  const number =
    NINE_DIGITS.exec(text)?.[0] ??
    text.replace(TRAILING_PAGE_OR_YEAR, '').replace(/\D/g, '');
  if (!passesChecksum(number)) return false;
  const hasOtherHeading =
    OTHER_NUMBER_LABEL.test(textAbove) && !/\d{3}/.test(textAbove);
  const fillsCell = lineText.split(CELL_SEPARATOR).includes(text);
  if (OTHER_NUMBER_LABEL.test(label) || (fillsCell && hasOtherHeading))
    return false;
  return (
    THREE_GROUPS.test(text) ||
    namesTaxOffice(context) ||
    hasTaxLabel(lineText) ||
    (pageHasTaxLabel && fillsCell) ||
    (number.length === 9 &&
      (isTaxDocument || (pageHasTaxLabel && !isTransactionLine(lineText))))
  );
}

function namesTaxOffice({ lineText, textAbove }) {
  if (TAX_OFFICE_NAME.test(lineText)) return true;
  // On a statement, the row above may be a payment to the tax office with its own reference.
  const isNextTransaction =
    LEADING_DATE.test(lineText) && REFERENCE.test(textAbove);
  return !isNextTransaction && TAX_OFFICE_NAME.test(textAbove);
}

function containsValidNumber(digits) {
  return TAX_FILE_NUMBER_LENGTHS.some(length =>
    listSubstrings(digits, length).some(passesChecksum),
  );
}
