import { groupBy } from '../domain/collections.js';
import { attachTransactions } from '../domain/documents/index.js';
import { readRecords } from '../platform/database.js';
import { getSubcollection } from './references.js';

/** Reads the records that a reassessment may replace. Statements have their `transactions` attached. */
export async function readApplicantRecords(applicantId) {
  const [documents, transactionPages, flags, components] = await Promise.all(
    ['documents', 'transactionPages', 'flags', 'incomeComponents'].map(name =>
      readRecords(getSubcollection(applicantId, name)),
    ),
  );
  return {
    documents: attachTransactions(documents, transactionPages),
    transactionPages,
    flags,
    components,
  };
}

/** Reverses `attachTransactions` for one document. A whole statement can exceed Firestore's 1 MiB per record. */
export function listTransactionPages(document) {
  const getPageNumber = row => row.pageNumber ?? document.firstPage;
  return groupBy(document.transactions ?? [], getPageNumber).map(rows => ({
    id: `${document.id}-${getPageNumber(rows[0])}`,
    documentId: document.id,
    pageNumber: getPageNumber(rows[0]),
    transactions: rows,
  }));
}

// A running analysis stores the pages of a long file before their documents exist.
function listPagesAwaitingDocuments(stored, documents) {
  if (!documents.some(document => document.analysisId)) {
    return [];
  }
  const documentIds = new Set(stored.documents.map(document => document.id));
  return stored.transactionPages.filter(
    page => !documentIds.has(page.documentId),
  );
}

/** Stages the documents and transaction pages that differ from the `stored` records. */
export function stageDocuments(change, stored, documents) {
  const omitTransactions = ({ transactions, ...record }) => record;
  const pages = [
    ...listPagesAwaitingDocuments(stored, documents),
    ...documents.flatMap(listTransactionPages),
  ];
  const pagesById = new Map(pages.map(page => [page.id, page]));
  change.replaceRecords(
    'documents',
    stored.documents.map(omitTransactions),
    documents.map(omitTransactions),
  );
  change.replaceRecords('transactionPages', stored.transactionPages, [
    ...pagesById.values(),
  ]);
}
