import { MAX_OCR_PAGE_COUNT, MAX_PAGE_COUNT } from '../limits.js';
import { UnreadableFileError } from '../unreadable-file-error.js';
import { UNMAPPED_CHARACTER } from './characters.js';
import { withDocument, withPage } from './document.js';
import {
  findCoveredFigures,
  findEditorMetadata,
  findLaterRevisions,
} from './edit-signals.js';
import { isGarbled, needsOcr } from './ocr-need.js';
import { renderBitmap } from './render.js';
import { readTextLayer } from './text-layer.js';

// About 220 dpi on A4.
const OCR_RENDER_SIDE_PIXELS = 2600;

/**
 * Implements `readPages` for a PDF. Every text layer is read first, so a file with
 * too many scanned pages is refused before any OCR runs.
 */
export function readPdf(bytes, { onProgress, firstPage, lastPage }) {
  return withDocument(bytes, async document => {
    const { pageCount } = document;
    if (pageCount > MAX_PAGE_COUNT)
      throw new UnreadableFileError('tooManyPages');
    const pageNumbers = Array.from(
      { length: pageCount },
      (_, index) => index + 1,
    ).slice((firstPage ?? 1) - 1, lastPage ?? pageCount);
    const inspections = inspectPages(document, pageNumbers);

    const pendingInspections = inspections.filter(
      inspection => inspection.needsOcr,
    );
    const totalPageCount = inspections.length;
    let completedPageCount = totalPageCount - pendingInspections.length;
    await onProgress?.({ completedPageCount, totalPageCount });
    for (const inspection of pendingInspections) {
      inspection.page = await recognisePdfPage(document, inspection);
      completedPageCount += 1;
      await onProgress?.({ completedPageCount, totalPageCount });
    }

    return {
      pageCount,
      pages: inspections.map(inspection => inspection.page),
      editSignals: [
        ...inspections.flatMap(inspection => inspection.editSignals),
        ...(await findLaterRevisions(bytes, pageNumbers)),
        ...findEditorMetadata(document),
      ],
    };
  });
}

function inspectPages(document, pageNumbers) {
  let ocrPageCount = 0;
  return pageNumbers.map(pageNumber => {
    const inspection = inspectPage(document, pageNumber);
    if (inspection.needsOcr) ocrPageCount += 1;
    if (ocrPageCount > MAX_OCR_PAGE_COUNT)
      throw new UnreadableFileError('tooManyOcrPages');
    return inspection;
  });
}

function inspectPage(document, pageNumber) {
  const textLayer = withPage(document, pageNumber, readTextLayer);
  const { viewport, angledTexts } = textLayer;
  const { width, height, rotation } = viewport;
  const words = isGarbled(textLayer.words)
    ? []
    : textLayer.words.filter(word => !word.text.includes(UNMAPPED_CHARACTER));
  return {
    page: {
      pageNumber,
      width,
      height,
      rotation,
      textSource: 'text',
      words,
      angledTexts,
    },
    viewport,
    needsOcr: needsOcr(textLayer),
    editSignals: findCoveredFigures(pageNumber, textLayer),
  };
}

async function recognisePdfPage(document, { page, viewport }) {
  const { recognisePage } = await import('../ocr/recognise-page.js');
  const bitmap = withPage(document, page.pageNumber, pageHandle =>
    renderBitmap(pageHandle, viewport, OCR_RENDER_SIDE_PIXELS),
  );
  const pointsPerPixel = viewport.width / bitmap.width;
  const result = await recognisePage(
    bitmap,
    ({ width, height }) => ({
      width: width * pointsPerPixel,
      height: height * pointsPerPixel,
    }),
    page.words,
  );
  return {
    ...page,
    ...result,
    rotation: (page.rotation + result.rotation) % 360,
    textSource: 'ocr',
  };
}
