import {
  containsCentre,
  toBoundingBox,
  toRectangle,
  transformRectangle,
} from '../geometry.js';
import { openBitmap, rotateBitmap, toBitmap } from '../image.js';
import { estimateSkew } from './deskew.js';
import { detectSegments, detectSegmentsWithin } from './detection.js';
import { findRotation, invertSegment, toUpwardSegment } from './orientation.js';
import { recogniseOnce, recogniseSegment } from './recognition.js';
import { alignSegments, listVerticalSegments } from './segments.js';

// The detector pads its boxes; this share of their height is about the font size.
const FONT_SIZE_SHARE = 0.8;

/**
 * Reads the words of a page image.
 * @param {Bitmap} pageBitmap
 * @param {(uprightBitmap: Bitmap) => { width: number, height: number }} getPageSize
 *   Gives the size in points of the page once it is upright.
 * @param {Word[]} [textLayerWords] Exact words of a partial text layer, which replace
 *   OCR's reading of the same pixels.
 * @returns {Promise<{ width, height, rotation, words, angledTexts }>}
 */
export async function recognisePage(
  pageBitmap,
  getPageSize,
  textLayerWords = [],
) {
  const { bitmap, segments, rotation } =
    await detectUprightSegments(pageBitmap);
  const skew = estimateSkew(segments, bitmap);
  const pageSize = getPageSize(bitmap);
  const { words, angledTexts } = await recogniseSegments(segments, {
    bitmap,
    pageSize,
    skew,
  });
  // On a page that had to be turned, the text layer is no longer upright.
  const exactWords = (rotation === 0 ? textLayerWords : []).map(word =>
    createWord(
      { ...word, ...toSegment(word.boundingBox, bitmap) },
      { bitmap, pageSize, skew },
    ),
  );
  return {
    ...pageSize,
    rotation,
    words: replaceWords(words, exactWords),
    angledTexts,
  };
}

/**
 * Reads the part of an upright digital page that lies within `bounds`, in points.
 * Nothing is deskewed, so the words line up with those of the text layer.
 * @returns {Promise<{ words, angledTexts }>}
 */
export async function recognisePicture(pageBitmap, pageSize, bounds) {
  const bitmap = await toGreyBitmap(pageBitmap);
  const segments = await detectSegmentsWithin(
    bitmap,
    toRectangle(toBoundingBox(bounds, pageSize), bitmap),
  );
  const skew = estimateSkew([], bitmap);
  return recogniseSegments(segments, { bitmap, pageSize, skew });
}

/**
 * Reads the text at the positions of text-layer words, without detection.
 * @returns {Promise<{ text: string, confidence: number }[][]>} The words in each box.
 */
export async function recogniseRegions(pageBitmap, boundingBoxes) {
  const bitmap = await toGreyBitmap(pageBitmap);
  const readings = [];
  for (const boundingBox of boundingBoxes) {
    readings.push(
      await recogniseSegment(bitmap, toSegment(boundingBox, bitmap)),
    );
  }
  return readings;
}

async function recogniseSegments(segments, { bitmap, pageSize, skew }) {
  const verticalSegments = listVerticalSegments(segments);
  const levelSegments = segments.filter(
    segment => !verticalSegments.includes(segment),
  );
  const words = [];
  for (const segment of alignSegments(levelSegments, skew)) {
    for (const word of await recogniseSegment(bitmap, segment)) {
      words.push(createWord(word, { bitmap, pageSize, skew }));
    }
  }
  const angledTexts = await recogniseVerticalSegments(bitmap, verticalSegments);
  return { words, angledTexts };
}

/** Vertical text may run either way, so both readings are kept for redaction to search. */
async function recogniseVerticalSegments(bitmap, segments) {
  const angledTexts = [];
  for (const segment of segments) {
    const upwardSegment = toUpwardSegment(segment);
    for (const directedSegment of [
      upwardSegment,
      invertSegment(upwardSegment),
    ]) {
      const words = await recogniseOnce(bitmap, directedSegment);
      angledTexts.push({
        text: words.map(word => word.text).join(' '),
        boundingBox: getBoundingBox(segment, bitmap),
      });
    }
  }
  return angledTexts;
}

function toGreyBitmap(bitmap) {
  return toBitmap(openBitmap(bitmap).removeAlpha().greyscale());
}

function toSegment(boundingBox, bitmap) {
  const { left, top, right, bottom } = toRectangle(boundingBox, bitmap);
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left,
    height: (bottom - top) / FONT_SIZE_SHARE,
    angle: 0,
  };
}

function replaceWords(words, replacements) {
  const isReplaced = word =>
    replacements.some(
      replacement =>
        containsCentre(replacement, word) || containsCentre(word, replacement),
    );
  return [...replacements, ...words.filter(word => !isReplaced(word))];
}

async function detectUprightSegments(pageBitmap) {
  const greyBitmap = await toGreyBitmap(pageBitmap);
  const segments = await detectSegments(greyBitmap);
  const rotation = await findRotation(greyBitmap, segments);
  if (rotation === 0) return { bitmap: greyBitmap, segments, rotation };
  // The detector separates lines better when they are upright.
  const bitmap = await rotateBitmap(greyBitmap, rotation);
  return { bitmap, segments: await detectSegments(bitmap), rotation };
}

function createWord(word, { bitmap, pageSize, skew }) {
  const pointsPerPixel = pageSize.width / bitmap.width;
  const centre = skew.deskewPoint(word);
  const fontSize = word.height * FONT_SIZE_SHARE;
  return {
    text: word.text,
    left: (centre.x - word.width / 2) * pointsPerPixel,
    top: (centre.y - fontSize / 2) * pointsPerPixel,
    right: (centre.x + word.width / 2) * pointsPerPixel,
    bottom: (centre.y + fontSize / 2) * pointsPerPixel,
    confidence: word.confidence,
    boundingBox: getBoundingBox(word, bitmap),
  };
}

function getBoundingBox({ x, y, width, height, angle }, bitmap) {
  const matrix = [
    Math.cos(angle),
    Math.sin(angle),
    -Math.sin(angle),
    Math.cos(angle),
    x,
    y,
  ];
  return toBoundingBox(
    transformRectangle(matrix, -width / 2, -height / 2, width / 2, height / 2),
    bitmap,
  );
}
