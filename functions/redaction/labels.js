import { CELL_SEPARATOR } from './lines.js';

// The patterns allow for OCR, which loses spaces and confuses i, l and 1.
export const TAX_FILE_NUMBER_LABEL =
  /(?:\bT\.? ?F\.? ?N|TFN)(?![a-z]{3})|tax[\s_-]*f[il1]{1,2}e(?![a-mo-z])/i;
// These also name other identifiers, so they count only with a valid checksum.
const TAX_IDENTIFIER_LABEL =
  /\bTIN\b|tax(payer|ation)?\s*(id|no\b|num|ref|#|details|code|status|account\b|declaration)|\bfile\s*(no\b|num|#)/i;
const ANY_TAX_LABEL = new RegExp(
  `${TAX_FILE_NUMBER_LABEL.source}|${TAX_IDENTIFIER_LABEL.source}`,
  'i',
);
// 75556 is the tax office's BPAY biller code.
export const TAX_OFFICE_NAME = /\bATO(?![a-z])|tax(ation)?\s*office|\b75556\b/i;
export const PAYMENT_REFERENCE_LABEL =
  /\bPRN|payment\s*reference\s*number|EFT\s*code/i;
export const OTHER_NUMBER_LABEL =
  /\b(ABN|ACN|ARBN|BSB|USI|AFSL|A\/C|acct?|id|ph|tel|fax|card)(?![a-z])|account(?!an|ing)|(?<!\bby (?:the )?)member|(business|company|\bemp(loyee|loyer|l)?\.?|staff|personnel|payroll|customer|client|agent)\s*(no|num|#)|licen[cs]e|policy|receipt|invoice|phone|mobile|\b\d{3}-\d{3}\s*$/i;
// The tax office and tax agents use the tax file number as a client identifier.
export const CLIENT_IDENTIFIER_LABEL = /(\bclient\s*(id|no|number|#)|^id)\W*$/i;
export const ACCOUNT_NUMBER_LABEL = /\baccount\s*(no|number|#)?\W*$/i;

const TAX_DOCUMENT_TITLE = new RegExp(
  [
    'tax (return|estimate|summary|calculation|workpaper)',
    String.raw`income tax (account\b|statement)`,
    'notice of (amended )?assessment',
    '(income|activity) statement',
    'payment summary',
    'group certificate',
    'statement of distribution',
    'pre-?fill',
    'lodge?ment (declaration|receipt)',
    'instalment notice',
    '^australian taxation office$',
  ]
    .join('|')
    .replaceAll(' ', String.raw`\s*`),
  'i',
);
export const LEADING_DATE =
  /^\d{1,2}(?:[/.-]\d{1,2}\b|[ -]?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec))/i;
const TITLE_LINE_COUNT = 20;
const MAX_TITLE_CHARACTERS = 70;

// "Employee no / TFN  1042 /" leads up to the second of two values.
const SECOND_OF_COMBINED_LABEL = /\/ ?(?:TFN|tax file \w+)\W+[\w -]+\/ ?$/i;
const DIGIT_GROUP = /\d{3}/;
// What a payslip prints instead of the number.
const WITHHELD_VALUE =
  /provided|supplied|quoted|exempt|\b(yes|held|on\s*file)\b|[*x]{3}/i;
const TRAILING_STATUS = new RegExp(
  `(?:(?:${WITHHELD_VALUE.source})[\\s:,()–-]*)+$`,
  'i',
);

/** Whether a page's lines open with the title of a document that carries a tax file number. */
export function hasTaxDocumentTitle(lines) {
  return lines
    .slice(0, TITLE_LINE_COUNT)
    .filter(line => !isTransactionLine(line.text))
    .flatMap(line => line.text.split(CELL_SEPARATOR))
    .some(
      cell =>
        cell.length <= MAX_TITLE_CHARACTERS && TAX_DOCUMENT_TITLE.test(cell),
    );
}

/** Whether `text` starts with a date and has an amount, as a row of a bank statement does. */
export function isTransactionLine(text) {
  return LEADING_DATE.test(text) && /\d\.\d\d(?![.\d])/.test(text);
}

/** Whether `text` has any wording that can label a tax file number. */
export function hasTaxLabel(text) {
  return ANY_TAX_LABEL.test(text);
}

/** Whether `text` has "TFN" or "tax file", with no number or other label after it. */
export function isCertainLabel(text) {
  const remainder = getTextAfterLast(TAX_FILE_NUMBER_LABEL, text);
  return (
    remainder !== null &&
    !DIGIT_GROUP.test(remainder) &&
    !OTHER_NUMBER_LABEL.test(remainder)
  );
}

/** Whether `text` has a tax label with no value yet, as in "Tax ID" or "TFN of member". */
export function isPossibleLabel(text) {
  if (SECOND_OF_COMBINED_LABEL.test(text)) return true;
  const remainder = getTextAfterLast(ANY_TAX_LABEL, text);
  return (
    remainder !== null &&
    !DIGIT_GROUP.test(remainder) &&
    !WITHHELD_VALUE.test(remainder)
  );
}

/** Removes a status that ends `label`, such as "Quoted" in "TFN/ABN status: Quoted". */
export function removeTrailingStatus(label) {
  return label.replace(TRAILING_STATUS, '');
}

/** Returns null when `pattern` does not match. */
function getTextAfterLast(pattern, text) {
  const match = pattern.exec(text);
  if (!match) return null;
  const remainder = text.slice(match.index + match[0].length);
  return getTextAfterLast(pattern, remainder) ?? remainder;
}
