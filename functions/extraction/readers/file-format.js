import { detectMimeType } from '../../domain/mime-type.js';
import { UnreadableFileError } from './unreadable-file-error.js';

/**
 * @returns {'pdf'|'image'}
 * @throws {UnreadableFileError} When `bytes` is empty or in another format.
 */
export function getFileFormat(bytes) {
  if (bytes.length === 0) throw new UnreadableFileError('empty');
  const mimeType = detectMimeType(bytes);
  if (!mimeType) throw new UnreadableFileError('unsupported');
  return mimeType === 'application/pdf' ? 'pdf' : 'image';
}
