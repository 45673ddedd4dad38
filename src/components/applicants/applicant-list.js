// The server adds `summary` at the first reassessment.
const EMPTY_SUMMARY = {
  documentCount: 0,
  needsReviewCount: 0,
  verifiedCount: 0,
  openFlagCount: 0,
  highestSeverity: null,
};

export function getSummary(applicant) {
  return applicant.summary ?? EMPTY_SUMMARY;
}

function needsReview(applicant) {
  return getSummary(applicant).needsReviewCount > 0;
}

function isFlagged(applicant) {
  return getSummary(applicant).openFlagCount > 0;
}

function isReady(applicant) {
  return (
    applicant.consentGiven &&
    getSummary(applicant).verifiedCount > 0 &&
    !needsReview(applicant) &&
    !isFlagged(applicant)
  );
}

export const APPLICANT_FILTERS = {
  all: { label: 'All', matches: () => true },
  toReview: { label: 'To review', matches: needsReview },
  flagged: { label: 'Flagged', matches: isFlagged },
  ready: { label: 'Ready', matches: isReady },
};

function sumCounter(applicants, counterName) {
  return applicants.reduce(
    (sum, applicant) => sum + getSummary(applicant)[counterName],
    0,
  );
}

/** Totals for the list's hero. Only an owner can review, so the review figures cover `userId` alone. */
export function summariseWorkload(applicants, userId) {
  const ownToReview = applicants.filter(
    applicant => applicant.ownerId === userId && needsReview(applicant),
  );
  return {
    reviewCount: sumCounter(ownToReview, 'needsReviewCount'),
    nextApplicantId: ownToReview[0]?.id ?? null,
    openFlagCount: sumCounter(applicants, 'openFlagCount'),
    readyCount: applicants.filter(isReady).length,
  };
}
