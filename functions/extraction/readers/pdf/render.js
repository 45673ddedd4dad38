import { pdfium, viewMemory } from './pdfium.js';

const FPDF_REVERSE_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;
const CHANNEL_COUNT = 4;

/**
 * Renders a page on white, scaled so that its longer side is `sidePixels`.
 * @returns {{ data: Buffer, width: number, height: number, channels: 4 }} RGBA pixels.
 */
export function renderBitmap(pageHandle, viewport, sidePixels) {
  const scale = sidePixels / Math.max(viewport.width, viewport.height);
  const width = Math.max(1, Math.round(viewport.width * scale));
  const height = Math.max(1, Math.round(viewport.height * scale));
  const bitmap = pdfium.FPDFBitmap_Create(width, height, 0);
  if (!bitmap)
    throw new RangeError(`FPDFBitmap_Create(${width}, ${height}) failed.`);
  try {
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    pdfium.FPDF_RenderPageBitmap(
      bitmap,
      pageHandle,
      0,
      0,
      width,
      height,
      viewport.rotation / 90,
      FPDF_REVERSE_BYTE_ORDER,
    );
    const pixels = viewMemory(
      pdfium.FPDFBitmap_GetBuffer(bitmap),
      width * height * CHANNEL_COUNT,
    );
    return {
      data: Buffer.from(pixels),
      width,
      height,
      channels: CHANNEL_COUNT,
    };
  } finally {
    pdfium.FPDFBitmap_Destroy(bitmap);
  }
}
