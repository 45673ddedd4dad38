import { MAX_FILE_BYTES } from '../../../functions/domain/limits';
import { detectMimeType } from '../../../functions/domain/mime-type';

const HEADER_BYTE_COUNT = 1024;

async function compressPhoto({ capture, files }, original, mimeType) {
  const compressed = await capture.compressPhoto(original.uri, mimeType);
  if (compressed.sizeBytes >= original.sizeBytes) {
    await files.deleteTemporaryFile(compressed.uri);
    return { part: original, mimeType, isCompressed: false };
  }
  await files.deleteTemporaryFile(original.uri);
  return {
    part: compressed,
    mimeType: mimeType === 'image/png' ? mimeType : 'image/jpeg',
    isCompressed: true,
  };
}

async function inspectFile(services, part) {
  if (part.sizeBytes > MAX_FILE_BYTES) {
    return { refusal: 'tooLarge' };
  }
  if (part.sizeBytes === 0) {
    return { refusal: 'unreadable' };
  }
  // Pickers misreport types, such as HEIC bytes under a .jpg name.
  const mimeType = detectMimeType(
    await services.files.readHeader(part.uri, HEADER_BYTE_COUNT),
  );
  if (mimeType === null) {
    return { refusal: 'unsupported' };
  }
  return mimeType === 'application/pdf'
    ? { part, mimeType, isCompressed: false }
    : compressPhoto(services, part, mimeType);
}

/** Deletes the temporary copy of a picked file that will not be uploaded, and returns `{ refusal }`. */
export async function refuseFile({ files }, { uri }, refusal) {
  if (uri) {
    await files.deleteTemporaryFile(uri);
  }
  return { refusal };
}

/**
 * Checks a picked file and compresses it if it is a photo. Resolves to
 * `{ part: { uri, sizeBytes }, mimeType, isCompressed }`, or to `{ refusal }`.
 */
export async function prepareFile(services, { uri, sizeBytes }) {
  const result = await inspectFile(services, { uri, sizeBytes }).catch(() => ({
    refusal: 'unreadable',
  }));
  return result.refusal
    ? refuseFile(services, { uri }, result.refusal)
    : result;
}
