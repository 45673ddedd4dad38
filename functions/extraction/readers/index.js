import { detectMimeType } from './mime-type.js';
import { UnreadableFileError } from './unreadable-file-error.js';

export { detectMimeType, UnreadableFileError };

/** Turns a file into pages of positioned, visible words. */
export async function readPages(bytes, options = {}) {
  if (bytes.length === 0) throw new UnreadableFileError('empty');
  if (detectMimeType(bytes) !== 'application/pdf')
    throw new UnreadableFileError('unsupported');
  const { readPdf } = await import('./pdf/read-pdf.js');
  return readPdf(bytes, options);
}
