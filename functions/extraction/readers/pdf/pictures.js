import { createHash } from 'node:crypto';
import { getArea, uniteRectangles } from '../geometry.js';
import { withPage } from './document.js';
import { listPageObjects, withoutObjects } from './page-objects.js';
import { pdfium, readOutputBuffer } from './pdfium.js';
import { renderBitmap } from './render.js';

const RENDER_SIDE_PIXELS = 2200;
// A coarser image is a stretched fill or gradient: 0.3 is about 40 dpi.
const MIN_PIXELS_PER_SQUARE_POINT = 0.3;
// The width of eight digits in 6-point type.
const MIN_LONG_SIDE_POINTS = 25;

/** Whether a graphic is an image with enough resolution to show text. */
export function isPicture({ type, bounds, pixelCount }) {
  return (
    type === 'image' &&
    pixelCount >= getArea(bounds) * MIN_PIXELS_PER_SQUARE_POINT
  );
}

/** Returns a digest of an image object's encoded data. Its page must be open. */
export function hashImage({ handle }) {
  const data = readOutputBuffer((pointer, length) =>
    pdfium.FPDFImageObj_GetImageDataRaw(handle, pointer, length),
  );
  return createHash('sha256').update(data).digest('hex');
}

/**
 * Describes the pictures of an open page that are long enough to show a number.
 * @returns {{ key: string, bounds: object }|null} `bounds` encloses them all. Pages
 *   with the same letterhead have the same `key`.
 */
export function describePictures({ viewport, graphics }) {
  const pictures = graphics.filter(
    graphic => isPicture(graphic) && fitsNumber(graphic.bounds),
  );
  if (pictures.length === 0) return null;
  const rectangles = pictures.map(picture => picture.bounds);
  return {
    key: JSON.stringify([viewport, rectangles, pictures.map(hashImage)]),
    bounds: uniteRectangles(rectangles),
  };
}

/**
 * Reads the pictures within `bounds` with OCR, leaving out the page's own text.
 * @returns {Promise<{ words: Word[], angledTexts: object[] }>}
 */
export async function readPictures(document, pageNumber, viewport, bounds) {
  const { recognisePicture } = await import('../ocr/recognise-page.js');
  const bitmap = withPage(document, pageNumber, pageHandle =>
    withoutObjects(
      [...listPageObjects(pageHandle, viewport).texts.values()],
      () => renderBitmap(pageHandle, viewport, RENDER_SIDE_PIXELS),
    ),
  );
  return recognisePicture(bitmap, viewport, bounds);
}

function fitsNumber(bounds) {
  const { left, top, right, bottom } = bounds;
  return (
    getArea(bounds) > 0 &&
    Math.max(right - left, bottom - top) >= MIN_LONG_SIDE_POINTS
  );
}
