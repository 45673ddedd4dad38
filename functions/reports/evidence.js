import { HttpsError } from 'firebase-functions/https';
import { isAnalysed } from '../domain/documents/index.js';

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

function hasFrozenPages(document, { firstPage, lastPage }) {
  return (
    isAnalysed(document) &&
    document.firstPage === firstPage &&
    document.lastPage === lastPage
  );
}

/**
 * Returns `{ title, document }` for each entry of the report's register. Throws
 * when one is no longer available, since a lender could not tell that it was left out.
 */
export function requireEvidence(report, documents) {
  return report.evidence.map(entry => {
    const document = documents.find(({ id }) => id === entry.documentId);
    if (!document || !hasFrozenPages(document, entry)) {
      const cause = document ? 're-analysed' : 'deleted';
      throw new HttpsError(
        'failed-precondition',
        `${entry.title} has been ${cause} since version ${report.version} was generated. Generate a new report to make a lender pack.`,
        { reason: 'evidenceMissing' },
      );
    }
    return { title: entry.title, document };
  });
}
