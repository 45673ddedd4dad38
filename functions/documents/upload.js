import { createHash } from 'node:crypto';
import { requireOwner, requirePlanAndConsent } from '../applicants/access.js';
import { commitChange } from '../applicants/commit-change.js';
import {
  getApplicantRef,
  getDocumentRef,
  getUploadRef,
} from '../applicants/references.js';
import { buildSummary } from '../applicants/summary.js';
import { readRecord } from '../platform/database.js';
import { authenticateRequest, handleRequest } from '../platform/http.js';
import { deleteTemporaryFile, writeFile } from '../storage/files.js';
import { enqueueAnalysis } from './analysis-queue.js';
import { buildPendingFields } from './analysis-state.js';
import { mergeParts, storePart } from './camera-parts.js';
import { buildDocumentDetail } from './document-record.js';
import { parseUploadRequest } from './upload-request.js';

function buildDocument(upload, { fileKey }, user) {
  return {
    ...buildPendingFields('analysing'),
    id: upload.documentId,
    applicantId: upload.applicantId,
    kind: upload.kind,
    fileKey,
    fileName: upload.fileName,
    mimeType: upload.mimeType,
    sizeBytes: upload.bytes.length,
    sha256: createHash('sha256').update(upload.bytes).digest('hex'),
    pageCount: null,
    firstPage: null,
    lastPage: null,
    sharedPagePosition: null,
    taxFileNumberBoxes: [],
    uploadedBy: user.id,
    uploadedAt: new Date().toISOString(),
    revision: 1,
  };
}

// An unread document changes no income or flag, so only its counter is updated.
async function stageNewDocument(change, document) {
  const { id, applicantId } = document;
  const uploadRecord = await readRecord(
    getUploadRef({ applicantId, documentId: id }),
  );
  if (uploadRecord?.isComplete) {
    return;
  }
  const summary = change.applicant.summary ?? buildSummary();
  change.updateApplicant({
    summary: { ...summary, documentCount: summary.documentCount + 1 },
  });
  change.setRecord('documents', document);
  change.setRecord('uploads', { id, isComplete: true, parts: [] });
  change.retainFile(document.fileKey);
  for (const part of uploadRecord?.parts ?? []) {
    change.deleteFile(part.fileKey);
  }
  change.addAuditEvent('documentUploaded', buildDocumentDetail(document));
}

// Each attempt writes its own file, so overlapping attempts never mix chunks.
async function createDocument(upload, user) {
  const { applicantId, mimeType, bytes } = upload;
  const file = await writeFile({ applicantId, mimeType, content: bytes });
  const document = buildDocument(upload, file, user);
  try {
    await commitChange(
      { applicantId, user, precondition: requirePlanAndConsent },
      change => stageNewDocument(change, document),
    );
  } finally {
    await deleteTemporaryFile(file);
  }
}

/**
 * Stores a validated upload and enqueues its analysis. A repeated upload of one
 * `documentId` creates nothing, even after that document was deleted.
 */
export async function receiveUpload(upload, user) {
  const [applicant, uploadRecord] = await Promise.all([
    readRecord(getApplicantRef(upload.applicantId)),
    readRecord(getUploadRef(upload)),
  ]);
  requireOwner(user, applicant);
  if (!uploadRecord?.isComplete) {
    await requirePlanAndConsent(applicant);
    if (upload.partIndex < upload.partCount - 1) {
      await storePart(upload, user);
      return { isComplete: false };
    }
    const isCapture = upload.partCount > 1;
    await createDocument(
      isCapture ? await mergeParts(upload, uploadRecord) : upload,
      user,
    );
  }
  // A repeated upload enqueues too, as the first may have ended just after its commit.
  const document = await readRecord(getDocumentRef(upload));
  if (document?.analysisId) {
    await enqueueAnalysis(document, upload.assessedOn);
  }
  return { isComplete: true };
}

async function respondToUpload(request, response) {
  const user = await authenticateRequest(request);
  response.json(await receiveUpload(parseUploadRequest(request), user));
}

export function handleUpload(request, response) {
  return handleRequest(
    { method: 'POST', handler: respondToUpload },
    request,
    response,
  );
}
