// A file is addressed by `{ applicantId, fileKey }`. It is temporary until the
// commit that refers to it also retains it, and only a temporary file can be
// deleted on its own. A crash at any step therefore leaves neither an orphan that
// the sweep misses nor a record without its file.
import { randomBytes, randomUUID } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import { database, readRecord, readRecords } from '../platform/database.js';
import { logFailure } from '../platform/log-failure.js';
import { deleteChunks, readChunks, writeChunks } from './chunks.js';
import { KEY_BYTES } from './encryption.js';
import { unwrapDataKey, wrapDataKey } from './master-keys.js';

const FORMAT_VERSION = 1;

/** Longer than the timeout of any function that writes a file. */
const TEMPORARY_LIFETIME_MS = 60 * 60_000;

const getFilesCollection = applicantId =>
  database.collection(`applicants/${applicantId}/files`);

const getFileRef = ({ applicantId, fileKey }) =>
  getFilesCollection(applicantId).doc(fileKey);

/** Encrypts `content`, which is bytes or an async iterable of bytes, into a new temporary file. */
export async function writeFile({ applicantId, mimeType, content }) {
  const identity = {
    formatVersion: FORMAT_VERSION,
    applicantId,
    fileKey: randomUUID(),
    mimeType,
  };
  const fileRef = getFileRef(identity);
  const dataKey = randomBytes(KEY_BYTES);
  const buffers = content instanceof Uint8Array ? [content] : content;
  await fileRef.set({
    ...identity,
    expiresAt: new Date(Date.now() + TEMPORARY_LIFETIME_MS),
  });
  try {
    const extent = await writeChunks(fileRef, dataKey, buffers);
    const file = { ...identity, ...extent };
    await fileRef.update({ ...extent, ...wrapDataKey(dataKey, file) });
    return file;
  } catch (error) {
    await deleteTemporaryFile(identity);
    throw error;
  }
}

/** Returns the record of a file. Throws `not-found` when the file is missing, incomplete or expired. */
export async function requireFile({ applicantId, fileKey }) {
  const file = await readRecord(getFileRef({ applicantId, fileKey }));
  const isExpired = file?.expiresAt && Date.parse(file.expiresAt) <= Date.now();
  if (!file?.wrappedKey || isExpired) {
    throw new HttpsError('not-found', 'This file is no longer available.');
  }
  // The requested address replaces the stored one, so that a record copied from another file fails to decrypt.
  return { ...file, applicantId, fileKey };
}

/** Returns the bytes of a `requireFile` record from offset `start` up to but excluding `end`. */
export async function readFileRange(file, { start, end }) {
  return readChunks(getFileRef(file), unwrapDataKey(file), { start, end });
}

/** Returns all bytes of the file at `address`. */
export async function readFile(address) {
  const file = await requireFile(address);
  return readFileRange(file, { start: 0, end: file.sizeBytes });
}

/** Makes a file permanent when `batch` commits. The commit fails if the file no longer exists. */
export function retainFile(batch, address) {
  batch.update(getFileRef(address), { expiresAt: null });
}

/** Expires a file when `batch` commits, which makes it unreadable and lets it be deleted. */
export function releaseFile(batch, { applicantId, fileKey }) {
  const address = { applicantId, fileKey };
  batch.set(getFileRef(address), { ...address, expiresAt: new Date() });
}

// The record is deleted last, so that the sweep finds an interrupted deletion.
async function deleteFile(fileRef) {
  await deleteChunks(fileRef);
  await fileRef.delete();
}

/** Deletes every file of a deleted applicant, retained or not. */
export async function deleteAllFiles(applicantId) {
  for (const fileRef of await getFilesCollection(applicantId).listDocuments()) {
    await deleteFile(fileRef);
  }
}

/**
 * Deletes a file unless it is retained, which makes the call safe after a commit
 * that reported an error but was applied. It never throws: the sweep retries.
 */
export async function deleteTemporaryFile(address) {
  const fileRef = getFileRef(address);
  try {
    const file = await readRecord(fileRef);
    if (file?.expiresAt === null) {
      return;
    }
    await deleteFile(fileRef);
  } catch (error) {
    logFailure('Deleting a file failed', error, { path: fileRef.path });
  }
}

/** Lists the temporary files of all applicants that expired by `now`. */
export function listExpiredFiles(now) {
  return readRecords(
    database.collectionGroup('files').where('expiresAt', '<=', now),
  );
}
