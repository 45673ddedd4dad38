import { isValidAbn } from '../domain/abn.js';
import { getFieldDefinition } from '../domain/documents/index.js';
import { passesChecksum } from '../redaction/checksum.js';

// The optional first group is the start of an ABN, whose last nine digits look alike.
const NINE_DIGITS = /(?<!\d)(\d\d[ _-])?(\d{3}[ _-]?\d{3}[ _-]?\d{3})(?!\d)/g;
const LABELLED_NUMBER =
  /(?<=(?:TFN|tax[ _-]?file[ _-]?(?:number|no)?)(?: is)?[\s_:#.-]*)\d{2,3}[ _-]?\d{3}[ _-]?\d{3}(?!\d)/gi;

const getDigits = text => text.replace(/\D/g, '');
const maskDigits = text => text.replace(/\d/g, '*');

/**
 * Replaces the digits of a tax file number with asterisks in a file name or a
 * note. Reports print both, and a lender pack does not redact the report's pages.
 */
export function maskTaxFileNumbers(text) {
  return text
    .replace(LABELLED_NUMBER, maskDigits)
    .replace(NINE_DIGITS, (match, prefix = '', number) =>
      passesChecksum(getDigits(number)) && !isValidAbn(getDigits(match))
        ? prefix + maskDigits(number)
        : match,
    );
}

/** Masks tax file numbers in the names and descriptions of `changes`, the output of `changesSchema`. */
export function maskChanges(changes) {
  const fieldEntries = Object.entries(changes.fields).map(([name, text]) => [
    name,
    getFieldDefinition(name).valueType === 'text'
      ? maskTaxFileNumbers(text)
      : text,
  ]);
  return {
    ...changes,
    fields: Object.fromEntries(fieldEntries),
    lines: changes.lines.map(line => ({
      ...line,
      label: maskTaxFileNumbers(line.label),
    })),
    transactions: changes.transactions.map(transaction => ({
      ...transaction,
      description: maskTaxFileNumbers(transaction.description),
    })),
  };
}
