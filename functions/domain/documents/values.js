import { groupBy, sortBy, sumBy } from '../collections.js';

const LOW_CONFIDENCE_THRESHOLD = 0.7;
const ENTITY_RETURN_SUBTYPES = [
  'companyReturn',
  'trustReturn',
  'partnershipReturn',
];

export const PERIODS_PER_YEAR = {
  weekly: 52,
  fortnightly: 26,
  fourWeekly: 13,
  halfMonthly: 24,
  monthly: 12,
  annual: 1,
};

/** The canonical text of a field, or null when it was not found or was cleared. */
export function getText(document, fieldName) {
  return document.fields?.[fieldName]?.valueText || null;
}

/** The cents of a money field, or null. */
export function getCents(document, fieldName) {
  if (getText(document, fieldName) === null) return null;
  return document.fields[fieldName].valueCents;
}

/** The value of a financial year or percent field, or null. */
export function getNumber(document, fieldName) {
  const text = getText(document, fieldName);
  return text === null ? null : Number(text);
}

/** The lines that the user has not removed: all of them, or those of one `type`. */
export function getLines(document, type) {
  return (document.lines ?? []).filter(
    line => !line.removed && (type === undefined || line.type === type),
  );
}

export function sumAmounts(linesOrTransactions) {
  return sumBy(linesOrTransactions, row => row.amountCents);
}

/** The transactions that the user has not removed, in printed order. */
export function getTransactions(document) {
  return (document.transactions ?? []).filter(row => !row.removed);
}

/** Joins stored transaction pages to their statements as `transactions`. */
export function attachTransactions(documents, transactionPages) {
  const transactionsByDocumentId = new Map(
    groupBy(transactionPages, page => page.documentId).map(pages => [
      pages[0].documentId,
      sortBy(pages, page => page.pageNumber).flatMap(page => page.transactions),
    ]),
  );
  return documents.map(document =>
    document.kind === 'bankStatement'
      ? {
          ...document,
          transactions: transactionsByDocumentId.get(document.id) ?? [],
        }
      : document,
  );
}

/** True for a field, line or transaction that the user still has to check against the page. */
export function isLowConfidence(value) {
  return (
    value != null &&
    !value.corrected &&
    value.confidence < LOW_CONFIDENCE_THRESHOLD
  );
}

/** True when OCR produced a field, line or transaction. A value with no page counts if any page was read by OCR. */
export function isReadByOcr(document, value) {
  return (document.pages ?? []).some(
    page =>
      page.textSource === 'ocr' &&
      page.pageNumber === (value.pageNumber ?? page.pageNumber),
  );
}

/** True for a company, trust or partnership return. */
export function isEntityReturn(document) {
  return ENTITY_RETURN_SUBTYPES.includes(document.subtype);
}

/** True for a person's own return. A tax return with no subtype is treated as one. */
export function isIndividualReturn(document) {
  return (
    document.kind === 'taxReturn' &&
    (document.subtype ?? 'individualReturn') === 'individualReturn'
  );
}
