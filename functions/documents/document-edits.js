import { HttpsError } from 'firebase-functions/https';
import { createConflictError } from '../applicants/commit-change.js';
import { stageReassessment } from '../applicants/reassessment.js';
import { isAnalysed, isVerified } from '../domain/documents/index.js';
import {
  InvalidChangeError,
  applyChanges,
  confirmValues,
  listConfirmBlockers,
} from '../domain/review/index.js';
import { buildDocumentDetail, stageDocumentEdit } from './document-record.js';

function applyValidChanges(document, changes) {
  try {
    return applyChanges(document, changes);
  } catch (error) {
    throw error instanceof InvalidChangeError
      ? new HttpsError('invalid-argument', error.message)
      : error;
  }
}

// A corrected document counts in a report only after it is confirmed again.
function correctDocument(change, storedDocument, changes) {
  const { document, corrections } = applyValidChanges(storedDocument, changes);
  if (corrections.length === 0) {
    return storedDocument;
  }
  for (const correction of corrections) {
    change.addAuditEvent('documentCorrected', {
      ...buildDocumentDetail(document),
      ...correction,
    });
  }
  return { ...document, status: 'needsReview', verifiedAt: null };
}

function verifyDocument(change, document) {
  if (isVerified(document)) {
    return document;
  }
  const [blocker] = listConfirmBlockers(document);
  if (blocker) {
    throw new HttpsError('failed-precondition', blocker.message, {
      reason: 'confirmBlocked',
    });
  }
  change.addAuditEvent('documentVerified', buildDocumentDetail(document));
  return {
    ...confirmValues(document),
    status: 'verified',
    verifiedAt: new Date().toISOString(),
  };
}

function reviseDocument(change, document, payload) {
  const { expectedRevision, changes, confirm } = payload;
  if (document.revision !== expectedRevision) {
    throw createConflictError(
      'This document was changed on another device. Check it and save again.',
    );
  }
  if (!isAnalysed(document)) {
    throw new HttpsError(
      'failed-precondition',
      'This document hasn’t been analysed yet.',
    );
  }
  const corrected = correctDocument(change, document, changes);
  const revised = confirm ? verifyDocument(change, corrected) : corrected;
  return revised === document
    ? document
    : { ...revised, revision: document.revision + 1 };
}

/** Applies the user's corrections and, with `confirm`, verifies the document. */
export async function saveDocument(change, payload) {
  const { revision } = await stageDocumentEdit(change, payload, document =>
    reviseDocument(change, document, payload),
  );
  return { revision };
}

/** Deletes a document, and its file unless another period of that file remains. */
export async function deleteDocument(change, { documentId, assessedOn }) {
  const editRecords = ({ documents }) => {
    const document = documents.find(({ id }) => id === documentId);
    if (!document) {
      return {};
    }
    const remaining = documents.filter(other => other !== document);
    if (remaining.every(other => other.fileKey !== document.fileKey)) {
      change.deleteFile(document.fileKey);
    }
    change.addAuditEvent('documentDeleted', buildDocumentDetail(document));
    return { documents: remaining };
  };
  await stageReassessment(change, { assessedOn, editRecords });
}
