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

/** True when a document has values that the assessment can count. */
export function isAnalysed(document) {
  return document.status === 'needsReview' || isVerified(document);
}

export function isVerified(document) {
  return document.status === 'verified';
}
