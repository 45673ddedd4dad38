import { commitChange } from '../applicants/commit-change.js';
import { deleteTemporaryFile, writeFile } from '../storage/files.js';
import { buildFileName } from './file-name.js';

/**
 * Stores `content` as a file that expires, and returns its key only after
 * `auditEvent` is committed for `request`, which checks access again.
 */
export async function createAuditedDownload(
  request,
  { title, mimeType, content, auditEvent },
) {
  const { applicantId } = request;
  const file = await writeFile({ applicantId, mimeType, content });
  try {
    await commitChange(request, change =>
      change.addAuditEvent(auditEvent.action, auditEvent.detail),
    );
  } catch (error) {
    await deleteTemporaryFile(file);
    throw error;
  }
  return {
    fileKey: file.fileKey,
    fileName: buildFileName(title, mimeType),
    sizeBytes: file.sizeBytes,
  };
}
