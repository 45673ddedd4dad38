import { getFileFormat } from './file-format.js';
import {
  decodeImage,
  getImagePageSize,
  openBitmap,
  rotateBitmap,
} from './image.js';
import { getViewport, withDocument, withPage } from './pdf/document.js';
import { renderBitmap } from './pdf/render.js';

const PREVIEW_SIDE_PIXELS = 2000;
const PREVIEW_JPEG_QUALITY = 80;

/**
 * Renders the upright page that bounding boxes refer to.
 * @param {{ pageNumber: number, rotation: number }} page As `readPages` reported it.
 * @returns {Promise<Buffer>} A JPEG.
 */
export async function renderPageImage(bytes, page) {
  const { bitmap } = await withPageRenderer(bytes, renderPage =>
    renderPage(page, PREVIEW_SIDE_PIXELS),
  );
  return openBitmap(bitmap).jpeg({ quality: PREVIEW_JPEG_QUALITY }).toBuffer();
}

/**
 * Opens a PDF or an image once, and awaits `callback(renderPage)`.
 * `renderPage({ pageNumber, rotation }, sidePixels)` resolves to the upright
 * `{ bitmap, width, height }`, with the page's size in points.
 */
export async function withPageRenderer(bytes, callback) {
  if (getFileFormat(bytes) === 'image') {
    return callback(async ({ rotation = 0 }, sidePixels) => {
      const bitmap = await rotateBitmap(
        await decodeImage(bytes, sidePixels),
        rotation,
      );
      return { bitmap, ...getImagePageSize(bitmap) };
    });
  }
  return withDocument(bytes, document =>
    callback(async ({ pageNumber, rotation = 0 }, sidePixels) =>
      withPage(document, pageNumber, pageHandle => {
        const viewport = getViewport(pageHandle, rotation);
        const bitmap = renderBitmap(pageHandle, viewport, sidePixels);
        return { bitmap, width: viewport.width, height: viewport.height };
      }),
    ),
  );
}
