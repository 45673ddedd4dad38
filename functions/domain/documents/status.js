/** The failure reason to show when `getEffectiveStatus` is failed and the record holds none. */
export const ANALYSIS_TIMEOUT_REASON = 'Analysis did not finish';

/**
 * The status to show and act on. A killed worker cannot write `failed`, so an
 * unfinished document past `analysisDeadlineAt` counts as failed.
 *
 * @param {Date|number|string} now
 */
export function getEffectiveStatus(document, now) {
  const isOverdue =
    ['queued', 'uploading', 'analysing'].includes(document.status) &&
    document.analysisDeadlineAt != null &&
    new Date(now) > new Date(document.analysisDeadlineAt);
  return isOverdue ? 'failed' : document.status;
}

/** True when a document has extracted values. */
export function isAnalysed(document) {
  return document.status === 'needsReview' || isVerified(document);
}

export function isVerified(document) {
  return document.status === 'verified';
}

/**
 * True for an unverified upload that was read as a payslip but is plainly another kind.
 * Its yearly or statement totals would be multiplied as one period's pay.
 */
export function isMisclassifiedPayslip(document) {
  return (
    document.kind === 'payslip' &&
    document.status === 'needsReview' &&
    Boolean(document.detectedKind)
  );
}

/** True when the assessment and the checks read the document. */
export function isAssessable(document) {
  return isAnalysed(document) && !isMisclassifiedPayslip(document);
}
