import sharp from 'sharp';
import { detectMimeType } from '../../domain/mime-type.js';
import { MAX_IMAGE_PIXELS } from './limits.js';
import { UnreadableFileError } from './unreadable-file-error.js';

// No image is processed twice, so libvips' operation cache would only hold memory.
sharp.cache(false);

/** An image has no physical size, so its page is given the width of A4. */
const IMAGE_PAGE_WIDTH_POINTS = 595;

/**
 * @typedef {{ data: Buffer, width: number, height: number, channels: number }} Bitmap
 */

/**
 * Decodes a JPEG, PNG or HEIC to RGB on white, applying its EXIF orientation.
 * @returns {Promise<Bitmap>} No side is longer than `maxSidePixels`.
 * @throws {UnreadableFileError}
 */
export async function decodeImage(bytes, maxSidePixels) {
  try {
    const isHeic = detectMimeType(bytes) === 'image/heic';
    const image = isHeic ? await openHeic(bytes) : await openJpegOrPng(bytes);
    return await toBitmap(
      image
        .resize(maxSidePixels, maxSidePixels, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .flatten({ background: 'white' })
        .toColourspace('srgb'),
    );
  } catch (error) {
    if (error instanceof UnreadableFileError) throw error;
    throw new UnreadableFileError('corrupt', { cause: error });
  }
}

/** Starts a sharp pipeline from a bitmap. */
export function openBitmap({ data, width, height, channels }) {
  return sharp(data, { raw: { width, height, channels } });
}

/** Runs a sharp pipeline to a bitmap. */
export async function toBitmap(image) {
  const { data, info } = await image
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    data,
    width: info.width,
    height: info.height,
    channels: info.channels,
  };
}

/** Turns a bitmap clockwise by a multiple of 90 degrees. */
export async function rotateBitmap(bitmap, rotation) {
  if (rotation === 0) return bitmap;
  return toBitmap(
    openBitmap(bitmap)
      .rotate(rotation)
      .greyscale(bitmap.channels === 1),
  );
}

/** Returns the size in points of the page that stands for an image. */
export function getImagePageSize({ width, height }) {
  return {
    width: IMAGE_PAGE_WIDTH_POINTS,
    height: (IMAGE_PAGE_WIDTH_POINTS * height) / width,
  };
}

async function openJpegOrPng(bytes) {
  // Many cameras write JPEGs that raise harmless decoder warnings.
  const image = sharp(bytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  });
  assertPixelLimit(await image.metadata());
  return image;
}

async function openHeic(bytes) {
  const { default: decodeHeic } = await import('heic-decode');
  const images = await decodeHeic.all({ buffer: bytes });
  try {
    assertPixelLimit(images[0]);
    return openBitmap({ ...(await images[0].decode()), channels: 4 });
  } finally {
    images.dispose();
  }
}

function assertPixelLimit({ width, height }) {
  if (width * height > MAX_IMAGE_PIXELS)
    throw new UnreadableFileError('tooManyPixels');
}
