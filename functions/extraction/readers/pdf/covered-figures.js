import { containsCentre, getArea } from '../geometry.js';
import { withPage } from './document.js';
import {
  createEditSignal,
  findWordAt,
  hasDigit,
  isAmount,
  isBlankField,
  isRedactionMask,
  MAX_SIGNALS_PER_PAGE,
} from './edit-signal.js';
import { listPageObjects, withoutObjects } from './page-objects.js';
import { renderBitmap } from './render.js';

const RENDER_SIDE_PIXELS = 2200;
const MIN_SCAN_PAGE_SHARE = 0.5;
// A pasted patch is about as tall as the figure; a scan over its own OCR text is not.
const MAX_PATCH_HEIGHT_EM = 4;
// A misreading must not raise a risk flag.
const MIN_OCR_CONFIDENCE = 0.9;

/** Reports each hidden figure that has a different figure drawn in its position. */
export function findCoveredFigures(pageNumber, { words, hiddenWords }) {
  if (hiddenWords.length === 0) return [];
  const figures = words.filter(
    word => hasDigit(word) && !isRedactionMask(word),
  );
  const pairs = hiddenWords
    .filter(word => hasDigit(word) && !isBlankField(word))
    .map(hiddenWord => [hiddenWord, findWordAt(figures, hiddenWord)]);
  return reportDifferentFigures(pageNumber, pairs);
}

/**
 * Lists the amounts of a text layer that only OCR can compare with their counterpart:
 * those typed onto a scan, and those hidden beneath a small pasted image.
 */
export function listPixelOverlaps({ viewport, words, hiddenWords, graphics }) {
  const imageBounds = graphics
    .filter(({ type }) => type === 'image')
    .map(image => image.bounds);
  const scanBounds = imageBounds.find(
    bounds =>
      getArea(bounds) >= viewport.width * viewport.height * MIN_SCAN_PAGE_SHARE,
  );
  const isUnderPatch = word =>
    imageBounds.some(
      bounds =>
        containsCentre(bounds, word) &&
        bounds.bottom - bounds.top <=
          (word.bottom - word.top) * MAX_PATCH_HEIGHT_EM,
    );
  return {
    typedWords: scanBounds
      ? words.filter(word => containsCentre(scanBounds, word) && isAmount(word))
      : [],
    patchedWords:
      scanBounds || words.length === 0
        ? []
        : hiddenWords.filter(
            word =>
              isAmount(word) && isUnderPatch(word) && !findWordAt(words, word),
          ),
  };
}

/** Reads the pixels beneath each typed amount and over each patched one, and reports differences. */
export async function findCoveredPixelFigures(
  document,
  pageNumber,
  viewport,
  { typedWords, patchedWords },
) {
  const readPixels = async (words, selectOmittedObjects) => {
    if (words.length === 0) return [];
    const { recogniseRegions } = await import('../ocr/recognise-page.js');
    const bitmap = withPage(document, pageNumber, pageHandle =>
      withoutObjects(
        selectOmittedObjects(listPageObjects(pageHandle, viewport)),
        () => renderBitmap(pageHandle, viewport, RENDER_SIDE_PIXELS),
      ),
    );
    const readings = await recogniseRegions(
      bitmap,
      words.map(word => word.boundingBox),
    );
    return readings.map((reading, index) => {
      const amount = reading.find(
        word => isAmount(word) && word.confidence >= MIN_OCR_CONFIDENCE,
      );
      return amount && { ...words[index], text: amount.text };
    });
  };
  const wordsBeneath = await readPixels(typedWords, ({ texts, graphics }) => [
    ...texts.values(),
    ...graphics.filter(({ type }) => type === 'path'),
  ]);
  const wordsAbove = await readPixels(patchedWords, () => []);
  return reportDifferentFigures(pageNumber, [
    ...typedWords.map((word, index) => [wordsBeneath[index], word]),
    ...patchedWords.map((word, index) => [word, wordsAbove[index]]),
  ]);
}

function reportDifferentFigures(pageNumber, pairs) {
  const getDigits = word => word.text.replace(/\D/g, '');
  return pairs
    .filter(
      ([hiddenWord, visibleWord]) =>
        hiddenWord &&
        visibleWord &&
        getDigits(hiddenWord) !== getDigits(visibleWord),
    )
    .slice(0, MAX_SIGNALS_PER_PAGE)
    .map(([hiddenWord, visibleWord]) =>
      createEditSignal('coveredText', pageNumber, hiddenWord, visibleWord),
    );
}
