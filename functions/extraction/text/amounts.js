import { repairDigits } from './ocr-digits.js';

const MAX_AMOUNT_LENGTH = 28;
const MAX_DOLLAR_DIGIT_COUNT = 10;

const CURRENCY = String.raw`AUD ?\$?|AU?\$|\$|S(?= ?[-\d])`;
const DECORATED_NUMBER = new RegExp(
  String.raw`^(?<prefix>(?:[-+( *]|CR|DR|${CURRENCY})*)` +
    String.raw`(?<number>[.\dOIl](?:[\d.,' OIlSB]*[\dOIlSB])?)` +
    String.raw`(?<suffix>(?:[-+) *]|CR|DR|DB|OD|AUD|\$)*)[.,;:]?$`,
  'i',
);
// OCR reads "," as "." and the reverse, so the digit count after the last
// separator, not the character, identifies the cents.
const DOLLARS_AND_CENTS =
  /^(?<dollars>[1-9]\d{0,2}(?:(?:[.,'] ?| )\d{3})+|\d*)(?: ?[.,] ?(?<cents>\d{2}))?$/;
const DECIMAL_NUMBER = /^(?:[1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.\d+)?$/;
const DASHES = /[‐-―−]/g;

function getSignMarker(prefix, suffix) {
  const decoration = `${prefix} ${suffix}`;
  if (/DR|DB|OD/i.test(decoration)) {
    return 'debit';
  }
  if (/CR/i.test(decoration)) {
    return 'credit';
  }
  if (/-|\(.*\)/.test(decoration)) {
    return 'minus';
  }
  return decoration.includes('+') ? 'plus' : null;
}

function splitDecoration(text) {
  if (text.length > MAX_AMOUNT_LENGTH || !/\d/.test(text)) {
    return null;
  }
  const match = DECORATED_NUMBER.exec(
    text.trim().replace(DASHES, '-').replace(/\s+/g, ' '),
  );
  if (!match) {
    return null;
  }
  const { prefix, number, suffix } = match.groups;
  const digits = repairDigits(number);
  const signMarker = getSignMarker(prefix, suffix);
  return {
    digits,
    signMarker,
    isNegative: signMarker === 'minus' || signMarker === 'debit',
    hasCurrencySymbol: /\$|AUD|S/i.test(prefix + suffix),
    hasHomoglyphs: digits !== number,
    hasMisreadSymbol: /S/i.test(prefix),
  };
}

/**
 * Parses the whole of `text` as a printed amount with no or two decimals.
 * Returns null when it is anything else. `cents` is negative for a minus on
 * either side, brackets or DR. `isRepaired` reports that a letter was read as
 * a digit, which a caller should confirm by arithmetic.
 *
 * @returns {{ cents: number, hasDecimals: boolean, hasCurrencySymbol: boolean,
 *   signMarker: 'minus'|'plus'|'credit'|'debit'|null, isRepaired: boolean }|null}
 */
export function parseAmount(text) {
  const parts = splitDecoration(text);
  const groups = parts && DOLLARS_AND_CENTS.exec(parts.digits)?.groups;
  if (!groups) {
    return null;
  }
  const dollarDigits = groups.dollars.replace(/\D/g, '');
  const hasDecimals = groups.cents !== undefined;
  const hasSeparator = /[.,]/.test(parts.digits);
  const isCode =
    !hasSeparator &&
    (parts.hasHomoglyphs ||
      parts.hasMisreadSymbol ||
      /^0\d/.test(dollarDigits));
  if (isCode || dollarDigits.length > MAX_DOLLAR_DIGIT_COUNT) {
    return null;
  }
  const magnitude = Number(dollarDigits) * 100 + Number(groups.cents ?? 0);
  return {
    cents: parts.isNegative && magnitude > 0 ? -magnitude : magnitude,
    hasDecimals,
    hasCurrencySymbol: parts.hasCurrencySymbol,
    signMarker: parts.signMarker,
    isRepaired: parts.hasHomoglyphs,
  };
}

/**
 * Parses the whole of `text` as a quantity or rate with any number of
 * decimals ("7.6", "$38.4615"). Returns null when it is not a number.
 */
export function parseNumber(text) {
  const parts = splitDecoration(text);
  if (!parts) {
    return null;
  }
  if (parts.digits.includes('.') && DECIMAL_NUMBER.test(parts.digits)) {
    const magnitude = Number(parts.digits.replaceAll(',', ''));
    return parts.isNegative && magnitude > 0 ? -magnitude : magnitude;
  }
  const amount = parseAmount(text);
  return amount && amount.cents / 100;
}
