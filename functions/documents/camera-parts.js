import { HttpsError } from 'firebase-functions/https';
import { commitChange } from '../applicants/commit-change.js';
import { getUploadRef } from '../applicants/references.js';
import { sumBy } from '../domain/collections.js';
import { MAX_FILE_BYTES } from '../domain/limits.js';
import { readRecord } from '../platform/database.js';
import { readFile, writeFile } from '../storage/files.js';

/** Allows 2 MB for each of the pages that one capture can have. */
const MAX_CAPTURE_BYTES = 2 * MAX_FILE_BYTES;

function createPartMissingError() {
  return new HttpsError('aborted', 'Some pages need to be sent again.', {
    reason: 'partMissing',
  });
}

function requireEarlierParts(uploadRecord, { partIndex, bytes }) {
  const parts = (uploadRecord?.parts ?? []).slice(0, partIndex);
  if (parts.length < partIndex) {
    throw createPartMissingError();
  }
  if (sumBy(parts, part => part.sizeBytes) + bytes.length > MAX_CAPTURE_BYTES) {
    throw new HttpsError(
      'invalid-argument',
      'These pages are too large for one document. Upload them as two.',
      { reason: 'fileTooLarge' },
    );
  }
  return parts;
}

/** Stores one page of a capture as a temporary file, which expires unless the last page follows. */
export async function storePart(upload, user) {
  const { applicantId, documentId, partIndex, mimeType, bytes } = upload;
  const { fileKey, sizeBytes } = await writeFile({
    applicantId,
    mimeType,
    content: bytes,
  });
  await commitChange({ applicantId, user }, async change => {
    const uploadRecord = await readRecord(getUploadRef(upload));
    if (uploadRecord?.isComplete) {
      change.deleteFile(fileKey);
      return;
    }
    const earlierParts = requireEarlierParts(uploadRecord, upload);
    for (const replacedPart of uploadRecord?.parts.slice(partIndex) ?? []) {
      change.deleteFile(replacedPart.fileKey);
    }
    change.setRecord('uploads', {
      id: documentId,
      isComplete: false,
      parts: [...earlierParts, { fileKey, sizeBytes }],
    });
  });
}

/** Returns the `upload` of a capture's last page as an upload of one PDF with every page. */
export async function mergeParts(upload, uploadRecord) {
  const { applicantId, fileName, bytes } = upload;
  const images = await Promise.all(
    requireEarlierParts(uploadRecord, upload).map(({ fileKey }) =>
      readFile({ applicantId, fileKey }),
    ),
  ).catch(error => {
    throw error.code === 'not-found' ? createPartMissingError() : error;
  });
  const { UnreadableFileError, mergeImagesIntoPdf } =
    await import('../extraction/readers/index.js');
  const pdf = await mergeImagesIntoPdf([...images, bytes]).catch(error => {
    throw error instanceof UnreadableFileError
      ? new HttpsError('invalid-argument', `${error.reason}. ${error.hint}`, {
          reason: 'unreadableFile',
        })
      : error;
  });
  return {
    ...upload,
    bytes: pdf,
    mimeType: 'application/pdf',
    fileName: `${fileName.replace(/\.(pdf|jpe?g|png|heic)$/i, '')}.pdf`,
  };
}
