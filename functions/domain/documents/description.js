import {
  formatDate,
  formatDateRange,
  formatFinancialYear,
  getFinancialYear,
  getFinancialYearRange,
} from '../dates.js';
import { KIND_LABELS, SUBTYPE_LABELS } from './labels.js';
import { getNumber, getText } from './values.js';

/** The `{ periodStart, periodEnd }` that a document's current fields give; each may be null. */
export function getDocumentPeriod(document) {
  const financialYear = getNumber(document, 'financialYear');
  const yearRange = financialYear ? getFinancialYearRange(financialYear) : null;
  return {
    periodStart:
      getText(document, 'periodStart') ?? yearRange?.periodStart ?? null,
    periodEnd: getText(document, 'periodEnd') ?? yearRange?.periodEnd ?? null,
  };
}

/** True when the document's period had not ended at upload, so its figures cover only part of it. */
export function isPeriodUnfinished(document) {
  const { periodEnd } = getDocumentPeriod(document);
  return periodEnd !== null && document.uploadedAt < periodEnd;
}

function formatPeriod(document, options) {
  // A cached list row has the stored period but may have no fields.
  const current = getDocumentPeriod(document);
  const periodStart = current.periodStart ?? document.periodStart;
  const periodEnd = current.periodEnd ?? document.periodEnd;
  if (!periodStart || !periodEnd) {
    const date = periodEnd ?? getText(document, 'payDate');
    return date ? formatDate(date, options) : null;
  }

  const financialYear = getFinancialYear(periodEnd);
  const yearRange = getFinancialYearRange(financialYear);
  return periodStart === yearRange.periodStart &&
    periodEnd === yearRange.periodEnd
    ? formatFinancialYear(financialYear)
    : formatDateRange(periodStart, periodEnd, options);
}

/**
 * Returns `{ title: 'Payslip', period: '16–29 Nov 2026', shortPeriod: '16–29 Nov',
 * name: 'Payslip for 16–29 Nov 2026' }`. Both periods are null when unknown.
 */
export function describeDocument(document) {
  const title =
    SUBTYPE_LABELS[document.kind]?.[document.subtype] ??
    (document.kind === 'other'
      ? SUBTYPE_LABELS.other.otherEvidence
      : KIND_LABELS[document.kind]);
  const period = formatPeriod(document);
  return {
    title,
    period,
    shortPeriod: formatPeriod(document, { hasYear: false }),
    name: period ? `${title} for ${period}` : title,
  };
}
