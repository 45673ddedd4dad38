import { isValidAbn } from '../domain/abn.js';
import { passesChecksum } from './checksum.js';
import { scanTaxFileNumbers } from './tax-file-numbers.js';

// The optional first group is the start of an ABN, whose last nine digits look alike.
const NINE_DIGITS = /(?<!\d)(\d\d[ -])?(\d{3}[ -]?\d{3}[ -]?\d{3})(?!\d)/g;

const { maskText } = scanTaxFileNumbers([]);
const getDigits = text => text.replace(/\D/g, '');

/** Typed text has no page to show what a number is, so nine valid digits are enough. */
function maskValidNumbers(text) {
  return text.replace(NINE_DIGITS, (match, prefix = '', number) =>
    passesChecksum(getDigits(number)) && !isValidAbn(getDigits(match))
      ? prefix + number.replace(/\d/g, '*')
      : match,
  );
}

/**
 * Replaces the digits of a tax file number with asterisks in a file name or a
 * note. Reports print both, and a lender pack does not redact the report's pages.
 */
export function maskTypedText(text) {
  // A file name has underscores where a page has spaces.
  const maskedText = maskValidNumbers(maskText(text.replaceAll('_', ' ')));
  return text.replace(/\d/g, (digit, index) => maskedText[index]);
}
