import { HttpsError } from 'firebase-functions/https';
import { describeDocument, isAnalysed } from '../domain/documents/index.js';

/** Records the title and page range that each document has in a report's evidence register. */
export function freezeEvidence(documentIds, documents) {
  return documentIds.map((documentId, index) => {
    const document = documents.find(({ id }) => id === documentId);
    return {
      documentId,
      title: `E${index + 1} ${describeDocument(document).name}`,
      firstPage: document.firstPage,
      lastPage: document.lastPage,
    };
  });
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
