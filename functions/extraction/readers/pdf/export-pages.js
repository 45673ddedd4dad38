import { hasOverlap } from '../geometry.js';
import { UnreadableFileError } from '../unreadable-file-error.js';
import { flattenPage, withDocument, withPage } from './document.js';
import { pdfium, readOutputBuffer } from './pdfium.js';
import { readTextLayer } from './text-layer.js';

/**
 * Reads the visible words of a PDF's digital pages, for a file about to be shared.
 * @returns {Promise<{ wordsByPageNumber: Map<number, Word[]>, isFullyVisible: boolean }>}
 *   `isFullyVisible` is true when these are all of the file's pages, and none has
 *   hidden text or a partly covered image.
 */
export async function inspectTextPages(bytes, pageNumbers) {
  const wordsByPageNumber = new Map();
  if (pageNumbers.length === 0)
    return { wordsByPageNumber, isFullyVisible: false };
  return withDocument(bytes, document => {
    let isFullyVisible = pageNumbers.length === document.pageCount;
    for (const pageNumber of pageNumbers) {
      const { words, hiddenWords, graphics } = withPage(
        document,
        pageNumber,
        readTextLayer,
      );
      wordsByPageNumber.set(pageNumber, words);
      isFullyVisible &&= hiddenWords.length === 0 && !hasCoveredImage(graphics);
    }
    return { wordsByPageNumber, isFullyVisible };
  });
}

/**
 * Writes a PDF's pages to a new, unencrypted file, with form values flattened and
 * without earlier revisions, attachments or document metadata.
 * @returns {Promise<Buffer>}
 */
export function exportPages(bytes) {
  return withDocument(bytes, document => {
    for (
      let pageNumber = 1;
      pageNumber <= document.pageCount;
      pageNumber += 1
    ) {
      flattenPage(document, pageNumber);
    }
    const copyHandle = pdfium.FPDF_CreateNewDocument();
    const writer = pdfium.PDFiumExt_OpenFileWriter();
    try {
      const isSaved =
        pdfium.FPDF_ImportPages(copyHandle, document.handle, 0, 0) &&
        pdfium.PDFiumExt_SaveAsCopy(copyHandle, writer);
      if (!isSaved) throw new UnreadableFileError('corrupt');
      return readOutputBuffer((pointer, length) => {
        if (length > 0)
          pdfium.PDFiumExt_GetFileWriterData(writer, pointer, length);
        return pdfium.PDFiumExt_GetFileWriterSize(writer);
      });
    } finally {
      pdfium.PDFiumExt_CloseFileWriter(writer);
      pdfium.FPDF_CloseDocument(copyHandle);
    }
  });
}

function hasCoveredImage(graphics) {
  return graphics
    .filter(({ type }) => type === 'image')
    .some(image =>
      graphics.some(
        other =>
          other.zIndex > image.zIndex && hasOverlap(other.bounds, image.bounds),
      ),
    );
}
