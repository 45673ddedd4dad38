import { hasOverlap } from '../geometry.js';
import { withDocument, withPage } from './document.js';
import { describePictures, readPictures } from './pictures.js';
import { readTextLayer } from './text-layer.js';

const EMPTY_READING = { words: [], angledTexts: [] };

/**
 * Reads a PDF's digital pages, for a file about to be shared. Unlike `readPages`, it
 * also runs OCR on their small pictures, once for each distinct set of them.
 * @returns {Promise<{ page: Page, textLayerWords: Word[], isFullyVisible: boolean }[]>}
 *   `page.words` includes the pictures' words. `isFullyVisible` is false when the
 *   file has other pages, or this one has hidden text or a partly hidden image.
 */
export async function inspectTextPages(bytes, pageNumbers) {
  if (pageNumbers.length === 0) return [];
  return withDocument(bytes, async document => {
    const readingsByKey = new Map();
    const inspections = [];
    for (const pageNumber of pageNumbers) {
      const { textLayer, pictures } = withPage(document, pageNumber, readPage);
      if (pictures && !readingsByKey.has(pictures.key)) {
        readingsByKey.set(
          pictures.key,
          await readPictures(
            document,
            pageNumber,
            textLayer.viewport,
            pictures.bounds,
          ),
        );
      }
      const reading = readingsByKey.get(pictures?.key) ?? EMPTY_READING;
      inspections.push({
        page: createPage(pageNumber, textLayer, reading),
        textLayerWords: textLayer.words,
        isFullyVisible:
          pageNumbers.length === document.pageCount &&
          textLayer.hiddenWords.length === 0 &&
          !hasPartlyHiddenImage(textLayer.graphics),
      });
    }
    return inspections;
  });
}

function readPage(pageHandle) {
  const textLayer = readTextLayer(pageHandle);
  return { textLayer, pictures: describePictures(textLayer) };
}

function createPage(pageNumber, { viewport, words, angledTexts }, reading) {
  return {
    pageNumber,
    width: viewport.width,
    height: viewport.height,
    words: [...words, ...reading.words],
    angledTexts: [...angledTexts, ...reading.angledTexts],
  };
}

function hasPartlyHiddenImage(graphics) {
  const isCovered = image =>
    graphics.some(
      other =>
        other.zIndex > image.zIndex && hasOverlap(other.bounds, image.bounds),
    );
  return graphics.some(
    graphic =>
      graphic.type === 'image' && (graphic.isCropped || isCovered(graphic)),
  );
}
