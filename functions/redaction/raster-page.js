import { deflateSync } from 'node:zlib';
import {
  beginText,
  drawObject,
  endText,
  popGraphicsState,
  pushGraphicsState,
  scale,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  StandardFonts,
  TextRenderingMode,
} from '@cantoo/pdf-lib';
import { hasOverlap, toRectangle } from '../extraction/readers/geometry.js';
import { openBitmap, toBitmap } from '../extraction/readers/image.js';

const JPEG_QUALITY = 70;
const BLACK = 0;
const PRINTABLE_LATIN_1 = /^[!-~\u00a1-\u00ff]+$/;

/**
 * Adds a page made of new pixels, in which `boundingBoxes` are black. Nothing of
 * the source file is copied, so nothing can lie beneath a box.
 * @param {PDFDocument} pdf
 * @param {{ bitmap: Bitmap, width: number, height: number }} rendering Its bitmap is overwritten.
 * @param {object[]} boundingBoxes
 * @param {Word[]|undefined} textLayerWords Given for a digital page, which stays searchable.
 */
export async function addRasterPage(
  pdf,
  { bitmap, width, height },
  boundingBoxes,
  textLayerWords,
) {
  for (const boundingBox of boundingBoxes)
    fillBlack(bitmap, toRectangle(boundingBox, bitmap));
  const imageReference = await (textLayerWords
    ? embedLineArt(pdf, bitmap)
    : embedPhoto(pdf, bitmap));
  const page = pdf.addPage([width, height]);
  page.pushOperators(
    pushGraphicsState(),
    scale(width, height),
    drawObject(page.node.newXObject('Page', imageReference)),
    popGraphicsState(),
  );
  if (!textLayerWords) return;
  const rectangles = boundingBoxes.map(boundingBox =>
    toRectangle(boundingBox, { width, height }),
  );
  drawInvisibleWords(
    page,
    textLayerWords.filter(
      word => !rectangles.some(rectangle => hasOverlap(rectangle, word)),
    ),
  );
}

function fillBlack({ data, width, height, channels }, rectangle) {
  const left = Math.max(0, Math.floor(rectangle.left));
  const right = Math.min(width, Math.ceil(rectangle.right));
  const bottom = Math.min(height, Math.ceil(rectangle.bottom));
  for (let y = Math.max(0, Math.floor(rectangle.top)); y < bottom; y += 1) {
    data.fill(
      BLACK,
      (y * width + left) * channels,
      (y * width + right) * channels,
    );
  }
}

async function embedPhoto(pdf, bitmap) {
  const jpeg = await openBitmap(bitmap)
    .removeAlpha()
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return (await pdf.embedJpg(jpeg)).ref;
}

/** Sixteen greys, losslessly compressed, keep type sharper and smaller than JPEG does. */
async function embedLineArt(pdf, bitmap) {
  const { data, width, height } = await toBitmap(
    openBitmap(bitmap).removeAlpha().greyscale(),
  );
  const rowByteCount = Math.ceil(width / 2);
  const packedPixels = Buffer.alloc(rowByteCount * height);
  for (let y = 0; y < height; y += 1) {
    for (let column = 0; column < rowByteCount; column += 1) {
      const offset = y * width + column * 2;
      packedPixels[y * rowByteCount + column] =
        (data[offset] & 0xf0) | (data[offset + 1] >> 4);
    }
  }
  const image = pdf.context.stream(deflateSync(packedPixels), {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 4,
    Filter: 'FlateDecode',
  });
  return pdf.context.register(image);
}

function drawInvisibleWords(page, words) {
  const font = page.doc.embedStandardFont(StandardFonts.Courier);
  const descent =
    font.heightAtSize(1) - font.heightAtSize(1, { descender: false });
  page.pushOperators(
    beginText(),
    setFontAndSize(page.node.newFontDictionary('Text', font.ref), 1),
    setTextRenderingMode(TextRenderingMode.Invisible),
  );
  for (const { text, left, top, right, bottom } of words) {
    if (!PRINTABLE_LATIN_1.test(text)) continue;
    const scaleX = (right - left) / font.widthOfTextAtSize(text, 1);
    const scaleY = bottom - top;
    const matrix = [
      scaleX,
      0,
      0,
      scaleY,
      left,
      page.getHeight() - bottom + descent * scaleY,
    ];
    page.pushOperators(
      setTextMatrix(...matrix.map(roundCoordinate)),
      showText(font.encodeText(`${text} `)),
    );
  }
  page.pushOperators(endText());
}

function roundCoordinate(points) {
  return Math.round(points * 100) / 100;
}
