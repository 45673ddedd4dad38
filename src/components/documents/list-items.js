import { sortBy } from '../../../functions/domain/collections';
import {
  ANALYSIS_TIMEOUT_REASON,
  getEffectiveStatus,
} from '../../../functions/domain/documents';

const STATUS_ORDER = [
  'uploading',
  'queued',
  'analysing',
  'failed',
  'needsReview',
  'verified',
];

function applyDeadline(document, now) {
  const status = getEffectiveStatus(document, now);
  return status === document.status
    ? document
    : { ...document, status, failureReason: ANALYSIS_TIMEOUT_REASON };
}

/**
 * Returns the Documents tab's rows: `{ id, entry }` for an upload still on the phone,
 * then `{ id, document, openFlags }` by status, latest period first.
 */
export function buildListItems({ documents, entries, flags, now }) {
  // The server's record can arrive before the upload's response.
  const waitingEntries = entries.filter(
    entry => !documents.some(document => document.id === entry.id),
  );
  const sortedDocuments = sortBy(
    documents.map(document => applyDeadline(document, now)),
    document => STATUS_ORDER.indexOf(document.status),
    document => -Date.parse(document.periodEnd ?? document.uploadedAt),
  );
  return [
    ...waitingEntries.map(entry => ({ id: entry.id, entry })),
    ...sortedDocuments.map(document => ({
      id: document.id,
      document,
      openFlags: flags.filter(
        flag => flag.documentId === document.id && flag.state === 'open',
      ),
    })),
  ];
}
