// An analysis is `{ applicantId, documentId, analysisId }`. It is current while
// the document holds that `analysisId`; finishing, failing or retrying replaces
// the id. Every write checks it, so a duplicate or late worker changes nothing.
import { randomUUID } from 'node:crypto';
import { commitChange } from '../applicants/commit-change.js';
import { getDocumentRef } from '../applicants/references.js';
import { ANALYSIS_TIMEOUT_REASON } from '../domain/documents/index.js';
import { database, readRecord, readRecords } from '../platform/database.js';
import { HEARTBEAT_TIMEOUT_MS, QUEUE_TIMEOUT_MS } from './analysis-limits.js';
import { buildDocumentDetail } from './document-record.js';

/** The fields of a document with no current analysis. */
export const IDLE_FIELDS = {
  analysisId: null,
  analysisDeadlineAt: null,
  progress: null,
};

const UNFINISHED_FAILURE = {
  reason: ANALYSIS_TIMEOUT_REASON,
  hint: 'Your file is saved. Tap Retry to analyse it again.',
};

/** Returns the fields of a document that awaits a new analysis and holds no earlier figures. */
export function buildPendingFields(status) {
  return {
    status,
    analysisId: randomUUID(),
    analysisDeadlineAt: new Date(Date.now() + QUEUE_TIMEOUT_MS).toISOString(),
    progress: null,
    failureReason: null,
    failureHint: null,
    detectedKind: null,
    subtype: null,
    periodStart: null,
    periodEnd: null,
    verifiedAt: null,
    pages: [],
    fields: {},
    lines: [],
    editSignals: [],
  };
}

/** Returns the current analysis of `document`. */
export function getAnalysis({ applicantId, id, analysisId }) {
  return { applicantId, documentId: id, analysisId };
}

/** Returns the document of `analysis`, or null when the analysis is no longer current. */
export async function readAnalysisDocument(analysis, transaction) {
  const document = await readRecord(getDocumentRef(analysis), transaction);
  return document?.analysisId === analysis.analysisId ? document : null;
}

/** Stores `progress` and extends the deadline. Returns as `readAnalysisDocument` does. */
export function recordHeartbeat(analysis, progress = null) {
  return database.runTransaction(async transaction => {
    const document = await readAnalysisDocument(analysis, transaction);
    if (document) {
      transaction.update(getDocumentRef(analysis), {
        status: 'analysing',
        progress,
        analysisDeadlineAt: new Date(Date.now() + HEARTBEAT_TIMEOUT_MS),
      });
    }
    return document;
  });
}

/** Sets the document of a current `analysis` to failed. `reason` and `hint` are shown to the user. */
export async function failAnalysis(
  analysis,
  { reason, hint } = UNFINISHED_FAILURE,
) {
  const request = { applicantId: analysis.applicantId, user: null };
  await commitChange(request, async change => {
    const document = await readAnalysisDocument(analysis);
    if (!document) {
      return;
    }
    change.setRecord('documents', {
      ...document,
      ...IDLE_FIELDS,
      status: 'failed',
      failureReason: reason,
      failureHint: hint,
      revision: document.revision + 1,
    });
    change.addAuditEvent('analysisFailed', {
      ...buildDocumentDetail(document),
      reason,
    });
  });
}

/** Lists the analyses of all applicants whose deadline passed by `now`. */
export async function listOverdueAnalyses(now) {
  const documents = await readRecords(
    database.collectionGroup('documents').where('analysisDeadlineAt', '<', now),
  );
  return documents.map(getAnalysis);
}
