import { DOWNLOAD_RANGE_BYTES } from '../../functions/domain/limits';
import { createUnreachableError } from './app-error';
import { queryKeys } from './cache/query-keys';
import { buildRequest, parseHttpError } from './firebase/http';

const REQUEST_TIMEOUT_MS = 180_000;
const MAX_RANGE_ATTEMPTS = 3;
const MIME_TYPES_BY_EXTENSION = {
  pdf: 'application/pdf',
  zip: 'application/zip',
};

export function getMimeType(fileName) {
  return (
    MIME_TYPES_BY_EXTENSION[fileName.split('.').pop().toLowerCase()] ??
    'application/octet-stream'
  );
}

/** The viewer and the share sheet use this key, so that they share one download. */
export function getStoredFileQueryKey({ applicantId, fileKey, fileName }) {
  return queryKeys.applicant(applicantId, 'storedFile', fileKey, fileName);
}

async function fetchBytes({ url, headers }, expectedStatus) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let response;
  let bytes;
  try {
    response = await fetch(url, { headers, signal: controller.signal });
    bytes = new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    throw createUnreachableError(error);
  } finally {
    clearTimeout(timer);
  }
  if (response.status !== expectedStatus) {
    throw parseHttpError({
      status: response.status,
      body: new TextDecoder().decode(bytes),
    });
  }
  return { bytes, headers: response.headers };
}

// A dropped connection repeats one range, not the whole file.
async function fetchRange(firebase, parameters, offset, attemptNumber = 1) {
  const { url, headers } = await buildRequest(
    firebase,
    'downloadFile',
    parameters,
  );
  const range = `bytes=${offset}-${offset + DOWNLOAD_RANGE_BYTES - 1}`;
  try {
    const response = await fetchBytes(
      { url, headers: { ...headers, Range: range } },
      206,
    );
    return {
      bytes: response.bytes,
      totalBytes: Number(response.headers.get('content-range').split('/')[1]),
    };
  } catch (error) {
    if (error.isNetworkError && attemptNumber < MAX_RANGE_ATTEMPTS) {
      return fetchRange(firebase, parameters, offset, attemptNumber + 1);
    }
    throw error;
  }
}

/** Downloads a stored file to a temporary file, holding one range in memory at a time, and returns its URI. */
export async function downloadStoredFile(
  { firebase, files },
  { applicantId, fileKey, fileName },
  onProgress,
) {
  const download = files.createDownload({
    applicantId,
    fileName: fileName.replace(/[\\/:*?"<>|%#[\]^`{}]/g, '-'),
    mimeType: getMimeType(fileName),
  });
  let offset = 0;
  let totalBytes = Infinity;
  while (offset < totalBytes) {
    const range = await fetchRange(firebase, { applicantId, fileKey }, offset);
    download.append(range.bytes);
    offset += range.bytes.length;
    totalBytes = range.totalBytes;
    onProgress(offset / totalBytes);
  }
  return download.getUri();
}

/** Downloads the upright image of one page to a temporary file and returns its URI. */
export async function downloadPageImage({ firebase, files }, page) {
  const request = await buildRequest(firebase, 'downloadPageImage', page);
  const download = files.createDownload({
    applicantId: page.applicantId,
    fileName: 'page.jpg',
    mimeType: 'image/jpeg',
  });
  const { bytes } = await fetchBytes(request, 200);
  download.append(bytes);
  return download.getUri();
}
