import { HttpsError } from 'firebase-functions/https';
import { findEvidenceDocument } from '../domain/reports/index.js';

/** Records the title and page range that each document has in a report's evidence register. */
export function freezeEvidence(register) {
  return register.map(
    ({ documentId, reference, name, firstPage, lastPage }) => ({
      documentId,
      title: `${reference} ${name}`,
      firstPage,
      lastPage,
    }),
  );
}

/**
 * Returns `{ title, document }` for each entry of the report's register. Throws
 * when one is no longer available, since a lender could not tell that it was left out.
 */
export function requireEvidence(report, documents) {
  return report.evidence.map(entry => {
    const document = findEvidenceDocument(entry, documents);
    if (!document) {
      const cause = documents.some(({ id }) => id === entry.documentId)
        ? 're-analysed'
        : 'deleted';
      throw new HttpsError(
        'failed-precondition',
        `${entry.title} has been ${cause} since version ${report.version} was generated. Generate a new report to make a lender pack.`,
        { reason: 'evidenceMissing' },
      );
    }
    return { title: entry.title, document };
  });
}
