import { isAnalysed } from '../documents/index.js';

/**
 * The current document for an `entry` of a stored report's `evidence`, or
 * undefined when it was deleted or no longer has the entry's pages.
 */
export function findEvidenceDocument(entry, documents) {
  return documents.find(
    document =>
      document.id === entry.documentId &&
      isAnalysed(document) &&
      document.firstPage === entry.firstPage &&
      document.lastPage === entry.lastPage,
  );
}
