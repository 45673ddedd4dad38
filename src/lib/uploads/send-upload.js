import { getLocalDate } from '../../../functions/domain/dates';
import {
  AppError,
  createUnexpectedError,
  createUnreachableError,
} from '../app-error';
import { buildRequest, parseHttpError, parseJsonBody } from '../firebase/http';

const PERMANENT_ERROR_CODES = [
  'invalid-argument',
  'failed-precondition',
  'permission-denied',
  'not-found',
  'already-exists',
  'out-of-range',
];

/** Tells whether sending the same upload again would be refused again. */
export function isPermanentError(error) {
  return PERMANENT_ERROR_CODES.includes(error.code);
}

async function sendPart(
  { firebase, files },
  record,
  partIndex,
  { signal, onBytesSent },
) {
  const { path } = record.parts[partIndex];
  if (!(await files.hasQueueFile(path))) {
    throw new AppError('This file is no longer on this phone. Add it again.', {
      code: 'not-found',
    });
  }
  const { url, headers } = await buildRequest(firebase, 'uploadDocument', {
    applicantId: record.applicantId,
    documentId: record.id,
    kind: record.kind,
    assessedOn: getLocalDate(),
    partIndex,
    partCount: record.parts.length,
  });
  const response = await files
    .uploadQueueFile(path, {
      url,
      headers: {
        ...headers,
        'Content-Type': 'application/octet-stream',
        // A file name can hold the client's name, and URLs are logged.
        'X-File-Name': encodeURIComponent(record.fileName),
      },
      signal,
      onBytesSent,
    })
    .catch(error => {
      throw createUnreachableError(error);
    });
  const isComplete = parseJsonBody(response.body)?.isComplete;
  if (typeof isComplete !== 'boolean') {
    throw parseHttpError(response);
  }
  return isComplete;
}

/** Sends a record's parts in order, and resolves only when the server confirms that it holds the document. */
export async function sendUpload(services, record, { signal, onProgress }) {
  let completedBytes = 0;
  const onBytesSent = byteCount =>
    onProgress((completedBytes + byteCount) / record.sizeBytes);
  for (const [partIndex, part] of record.parts.entries()) {
    if (await sendPart(services, record, partIndex, { signal, onBytesSent })) {
      return;
    }
    completedBytes += part.sizeBytes;
  }
  throw createUnexpectedError(
    new Error('isComplete was false after the last part'),
  );
}
