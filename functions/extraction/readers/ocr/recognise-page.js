import { containsCentre, toBoundingBox, toRectangle } from '../geometry.js';
import { openBitmap, rotateBitmap, toBitmap } from '../image.js';
import { estimateSkew } from './deskew.js';
import { detectSegments } from './detection.js';
import { findRotation } from './orientation.js';
import { recogniseSegment } from './recognition.js';

// A shorter segment's own angle is mostly rounding error.
const MIN_RELIABLE_ASPECT_RATIO = 12;
// The detector pads its boxes; this share of their height is about the font size.
const FONT_SIZE_SHARE = 0.8;

/**
 * Reads the words of a page image.
 * @param {Bitmap} pageBitmap
 * @param {(uprightBitmap: Bitmap) => { width: number, height: number }} getPageSize
 *   Gives the size in points of the page once it is upright.
 * @param {Word[]} [textLayerWords] Exact words of a partial text layer, which replace
 *   OCR's reading of the same pixels.
 * @returns {Promise<{ width, height, rotation, words }>}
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
  const words = [];
  for (const segment of segments) {
    const isAngleReliable =
      segment.width >= segment.height * MIN_RELIABLE_ASPECT_RATIO;
    const angle = isAngleReliable ? segment.angle : skew.getRowAngle(segment);
    for (const word of await recogniseSegment(bitmap, { ...segment, angle })) {
      words.push(createWord(word, { bitmap, pageSize, skew }));
    }
  }
  // On a page that had to be turned, the text layer is no longer upright.
  const exactWords = (rotation === 0 ? textLayerWords : []).map(word =>
    createWord(toPixelWord(word, bitmap), { bitmap, pageSize, skew }),
  );
  return { ...pageSize, rotation, words: replaceWords(words, exactWords) };
}

function toPixelWord({ text, confidence, boundingBox }, bitmap) {
  const { left, top, right, bottom } = toRectangle(boundingBox, bitmap);
  return {
    text,
    confidence,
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
  const greyBitmap = await toBitmap(
    openBitmap(pageBitmap).removeAlpha().greyscale(),
  );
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
  const radiusY =
    (word.height + word.width * Math.abs(Math.sin(word.angle))) / 2;
  return {
    text: word.text,
    left: (centre.x - word.width / 2) * pointsPerPixel,
    top: (centre.y - fontSize / 2) * pointsPerPixel,
    right: (centre.x + word.width / 2) * pointsPerPixel,
    bottom: (centre.y + fontSize / 2) * pointsPerPixel,
    confidence: word.confidence,
    boundingBox: toBoundingBox(
      {
        left: word.x - word.width / 2,
        top: word.y - radiusY,
        right: word.x + word.width / 2,
        bottom: word.y + radiusY,
      },
      bitmap,
    ),
  };
}
