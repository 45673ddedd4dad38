import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { stageReassessment } from '../applicants/reassessment.js';
import { KIND_LABELS, describeDocument } from '../domain/documents/index.js';

export const kindSchema = z.enum(
  Object.keys(KIND_LABELS),
  'Choose a document type',
);

/** Returns the `detail` that identifies `document` in an audit event, which outlives it. */
export function buildDocumentDetail(document) {
  return {
    documentId: document.id,
    documentName: describeDocument(document).name,
  };
}

/** Stages `editDocument(document)` in place of one document, reassesses, and returns the edited document. */
export async function stageDocumentEdit(change, payload, editDocument) {
  const { documentId, assessedOn } = payload;
  const isTarget = document => document.id === documentId;
  const editRecords = ({ documents }) => {
    const index = documents.findIndex(isTarget);
    if (index === -1) {
      throw new HttpsError('not-found', 'This document has been deleted.');
    }
    return { documents: documents.with(index, editDocument(documents[index])) };
  };
  const edited = await stageReassessment(change, { assessedOn, editRecords });
  return edited.documents.find(isTarget);
}
