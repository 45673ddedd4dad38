import { MAX_OCR_PAGE_COUNT, MAX_PAGE_COUNT } from '../limits.js';
import { UnreadableFileError } from '../unreadable-file-error.js';
import { UNMAPPED_CHARACTER } from './characters.js';
import {
  findCoveredFigures,
  findCoveredPixelFigures,
  listPixelOverlaps,
} from './covered-figures.js';
import { withDocument, withPage } from './document.js';
import { findEditorMetadata } from './editor-metadata.js';
import { findLaterRevisions } from './later-revisions.js';
import { isGarbled, needsOcr } from './ocr-need.js';
import { renderBitmap } from './render.js';
import { readTextLayer } from './text-layer.js';

// About 220 dpi on A4.
const OCR_RENDER_SIDE_PIXELS = 2600;
const PARTLY_MAPPED_WORD_CONFIDENCE = 0.3;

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
      const { page, viewport, pixelOverlaps, editSignals } = inspection;
      inspection.page = await recognisePdfPage(document, page, viewport);
      editSignals.push(
        ...(await findCoveredPixelFigures(
          document,
          page.pageNumber,
          viewport,
          pixelOverlaps,
        )),
      );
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
  const { viewport, hiddenWords, angledTexts } = textLayer;
  const { width, height, rotation } = viewport;
  const words = isGarbled(textLayer.words)
    ? []
    : textLayer.words
        .map(removeUnmappedCharacters)
        .filter(word => word.text !== '');
  const pixelOverlaps = listPixelOverlaps(textLayer);
  return {
    page: {
      pageNumber,
      width,
      height,
      rotation,
      textSource: 'text',
      words,
      hiddenWords,
      angledTexts,
    },
    viewport,
    pixelOverlaps,
    needsOcr: needsOcr(textLayer) || pixelOverlaps.patchedWords.length > 0,
    editSignals: findCoveredFigures(pageNumber, textLayer),
  };
}

/** The missing glyph may be a ligature, but also a minus sign or a digit. */
function removeUnmappedCharacters(word) {
  if (!word.text.includes(UNMAPPED_CHARACTER)) return word;
  return {
    ...word,
    text: word.text.replaceAll(UNMAPPED_CHARACTER, ''),
    confidence: PARTLY_MAPPED_WORD_CONFIDENCE,
  };
}

async function recognisePdfPage(document, page, viewport) {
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
    page.words.filter(word => word.confidence === 1),
  );
  return {
    pageNumber: page.pageNumber,
    ...result,
    rotation: (page.rotation + result.rotation) % 360,
    textSource: 'ocr',
  };
}
