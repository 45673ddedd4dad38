import { UnreadableFileError } from '../unreadable-file-error.js';
import { flattenPage, withDocument } from './document.js';
import { pdfium, readOutputBuffer } from './pdfium.js';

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
