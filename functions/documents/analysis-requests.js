import { requirePlanAndConsent } from '../applicants/access.js';
import {
  commitChange,
  createConflictError,
} from '../applicants/commit-change.js';
import { getEffectiveStatus, isAnalysed } from '../domain/documents/index.js';
import { enqueueAnalysis } from './analysis-queue.js';
import { buildPendingFields } from './analysis-state.js';
import { buildDocumentDetail, stageDocumentEdit } from './document-record.js';

function resetDocument(document, kind) {
  return {
    ...document,
    ...buildPendingFields('queued'),
    kind,
    transactions: [],
    revision: document.revision + 1,
  };
}

/** Replaces a document with `getQueuedDocument(change, document)` and enqueues its analysis. */
async function requestAnalysis(payload, user, getQueuedDocument) {
  const { applicantId, assessedOn } = payload;
  const request = { applicantId, user, precondition: requirePlanAndConsent };
  const queuedDocument = await commitChange(request, change =>
    stageDocumentEdit(change, payload, document =>
      getQueuedDocument(change, document),
    ),
  );
  await enqueueAnalysis(queuedDocument, assessedOn);
}

/** Queues a failed document again. A repeated request keeps the analysis that is pending. */
export function retryDocument(payload, { user }) {
  return requestAnalysis(payload, user, (change, document) => {
    if (isAnalysed(document)) {
      throw createConflictError('This document has already been analysed.');
    }
    if (getEffectiveStatus(document, new Date()) !== 'failed') {
      return document;
    }
    change.addAuditEvent('analysisRetried', buildDocumentDetail(document));
    return resetDocument(document, document.kind);
  });
}

/** Discards a document's values and corrections, and reads its pages again as `payload.kind`. */
export function reanalyseDocument(payload, { user }) {
  const { kind } = payload;
  return requestAnalysis(payload, user, (change, document) => {
    change.addAuditEvent('reanalysisRequested', {
      ...buildDocumentDetail(document),
      kind,
    });
    return resetDocument(document, kind);
  });
}
