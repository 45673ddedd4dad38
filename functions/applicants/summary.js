import { summariseFlags } from '../domain/checks/index.js';

/** Returns the counters that the Applicants list shows without reading any subcollection. */
export function buildSummary({ documents = [], flags = [], assessment } = {}) {
  const { openFlagCount, highestSeverity } = summariseFlags(flags);
  const countDocuments = status =>
    documents.filter(document => document.status === status).length;
  const hasIncome = assessment?.components.length > 0;
  return {
    documentCount: documents.length,
    needsReviewCount: countDocuments('needsReview'),
    verifiedCount: countDocuments('verified'),
    openFlagCount,
    highestSeverity,
    annualIncomeCents: hasIncome ? assessment.annualIncomeCents : null,
  };
}
