import sanitizeFileName from 'sanitize-filename';

const EXTENSIONS = {
  'application/pdf': 'pdf',
  'application/zip': 'zip',
  'image/heic': 'heic',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

/** Keeps a name within 255 bytes of UTF-8, with its extension. */
const MAX_TITLE_LENGTH = 60;

/** Returns a file name that holds no path and has the extension of `mimeType`, whatever `title` a user typed. */
export function buildFileName(title, mimeType) {
  const shortTitle = [...title].slice(0, MAX_TITLE_LENGTH).join('');
  return `${sanitizeFileName(shortTitle)}.${EXTENSIONS[mimeType]}`;
}
