import { decodeImage, getImagePageSize } from './image.js';
import { MAX_OCR_SIDE_PIXELS } from './limits.js';

/** Implements `readPages` for a JPEG, PNG or HEIC. */
export async function readImage(bytes, { onProgress }) {
  const bitmap = await decodeImage(bytes, MAX_OCR_SIDE_PIXELS);
  const { recognisePage } = await import('./ocr/recognise-page.js');
  const page = await recognisePage(bitmap, getImagePageSize);
  await onProgress?.({ completedPageCount: 1, totalPageCount: 1 });
  return {
    pageCount: 1,
    pages: [{ pageNumber: 1, textSource: 'ocr', ...page }],
    editSignals: [],
  };
}
