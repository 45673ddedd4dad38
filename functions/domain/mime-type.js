// PDF readers accept leading junk, such as a mail header, before the signature.
const HEADER_BYTE_COUNT = 1024;
const HEIC_FILE_TYPE_BOX = /^.{4}ftyp(heic|heix|hevc|hevx|mif1|msf1)/s;

/**
 * Identifies a file from its first bytes, since pickers misreport names and types.
 * @param {Uint8Array} bytes
 * @returns {string|null} The MIME type, or null for an unsupported format.
 */
export function detectMimeType(bytes) {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  if (header.startsWith('\xff\xd8\xff')) return 'image/jpeg';
  if (header.startsWith('\x89PNG\r\n\x1a\n')) return 'image/png';
  if (HEIC_FILE_TYPE_BOX.test(header)) return 'image/heic';
  if (header.includes('%PDF-')) return 'application/pdf';
  return null;
}
