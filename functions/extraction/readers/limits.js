export const MAX_PAGE_COUNT = 300;
export const MAX_OCR_PAGE_COUNT = 50;
export const MAX_IMAGE_PIXELS = 64_000_000;

/** Longest side of the image that OCR reads: about 270 dpi on A4. */
export const MAX_OCR_SIDE_PIXELS = 3200;
