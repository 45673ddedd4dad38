export const JPEG_QUALITY = 0.8;

/** OCR accuracy falls below this length. */
const LONG_EDGE_PIXELS = 2400;

/** Keeps the text of a narrow image legible, such as a scrolling screenshot. */
const MIN_SHORT_EDGE_PIXELS = 1600;

/** Returns the size at which to upload a photo. It never enlarges one. */
export function getCompressedSize({ width, height }) {
  const longEdgeScale = LONG_EDGE_PIXELS / Math.max(width, height);
  const shortEdgeScale = MIN_SHORT_EDGE_PIXELS / Math.min(width, height);
  const scale = Math.min(1, Math.max(longEdgeScale, shortEdgeScale));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
