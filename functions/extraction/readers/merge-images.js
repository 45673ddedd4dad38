import { getFileFormat } from './file-format.js';
import { decodeImage, getImagePageSize, openBitmap } from './image.js';
import { MAX_OCR_SIDE_PIXELS } from './limits.js';
import { UnreadableFileError } from './unreadable-file-error.js';

const JPEG_QUALITY = 85;

/**
 * Joins camera pages into one PDF, at the resolution that OCR reads. The same
 * images always give the same bytes, so a repeated upload has the same hash.
 * @param {Buffer[]} images JPEG, PNG or HEIC files, in page order.
 * @returns {Promise<Buffer>}
 * @throws {UnreadableFileError}
 */
export async function mergeImagesIntoPdf(images) {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const bytes of images) {
    if (getFileFormat(bytes) !== 'image')
      throw new UnreadableFileError('unsupported');
    const bitmap = await decodeImage(bytes, MAX_OCR_SIDE_PIXELS);
    const jpeg = await openBitmap(bitmap)
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    const { width, height } = getImagePageSize(bitmap);
    pdf
      .addPage([width, height])
      .drawImage(await pdf.embedJpg(jpeg), { width, height });
  }
  return Buffer.from(await pdf.save());
}
