import { getFileFormat } from './file-format.js';
import { readPdf } from './pdf/read-pdf.js';
import { readImage } from './read-image.js';

export { mergeImagesIntoPdf } from './merge-images.js';
export { renderPageImage } from './page-image.js';
export { UnreadableFileError } from './unreadable-file-error.js';

/**
 * @typedef {object} Word
 * @property {string} text
 * @property {number} left With `top`, `right` and `bottom`: points on the deskewed page.
 * @property {number} confidence From 0 to 1, and 1 in a text layer.
 * @property {object} boundingBox Fractions of the image that `renderPageImage` gives.
 *
 * @typedef {object} Page
 * @property {number} pageNumber Counted from 1 within the file.
 * @property {number} width With `height`: points on the upright page.
 * @property {number} rotation Clockwise degrees that turn the displayed page upright.
 * @property {'text'|'ocr'} textSource
 * @property {Word[]} words Only those that a reader of the page can see.
 * @property {Word[]} [hiddenWords] The rest of a digital page's words, for redaction.
 * @property {{ text: string, boundingBox: object }[]} [angledTexts] Sideways and
 *   diagonal text, which is searched for tax file numbers but holds no figures.
 */

/**
 * Turns a PDF, JPEG, PNG or HEIC into pages of positioned words. The OCR models
 * load only when a page needs them.
 * @param {Uint8Array} bytes
 * @param {{ onProgress?: Function, firstPage?: number, lastPage?: number }} [options]
 *   `onProgress({ completedPageCount, totalPageCount })` is awaited after the text
 *   layers are read, and after each page of OCR.
 * @returns {Promise<{ pageCount: number, pages: Page[], editSignals: object[] }>}
 *   `pageCount` covers the whole file.
 * @throws {UnreadableFileError}
 */
export async function readPages(bytes, options = {}) {
  const read = getFileFormat(bytes) === 'pdf' ? readPdf : readImage;
  return read(bytes, options);
}
