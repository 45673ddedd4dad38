import { formatCount } from '../../../functions/domain/text';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

/** "860 KB" or "2.4 MB", rounded up so that a file just over the limit never reads as "20 MB". */
export function formatFileSize(sizeBytes) {
  return sizeBytes < BYTES_PER_MB
    ? `${Math.ceil(sizeBytes / BYTES_PER_KB)}\u00a0KB`
    : `${Math.ceil((sizeBytes * 10) / BYTES_PER_MB) / 10}\u00a0MB`;
}

/** "PDF", "Photo" or "3 photos", for a draft or a queue entry. */
export function formatFileType({ mimeType, parts }) {
  if (mimeType === 'application/pdf') {
    return 'PDF';
  }
  return parts.length === 1 ? 'Photo' : formatCount(parts.length, 'photo');
}
