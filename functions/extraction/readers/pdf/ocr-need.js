import { containsCentre, getArea } from '../geometry.js';
import { UNMAPPED_CHARACTER } from './characters.js';

// A scanner app's footer or a mail header has fewer words than this.
const SPARSE_PAGE_WORD_COUNT = 40;
const MAX_GARBLED_WORD_SHARE = 0.4;
// A logo or a signature is smaller. Shares are of the page's area.
const MIN_PICTURE_SHARE = 0.15;
const MIN_PICTURE_SHARE_ON_SPARSE_PAGE = 0.02;
// An image beneath this many words is stationery, and the words are the content.
const STATIONERY_WORD_COUNT = 80;
// A coarser image is a stretched fill or gradient: 0.3 is about 40 dpi.
const MIN_PIXELS_PER_SQUARE_POINT = 0.3;
// A rectangle has 5 segments, and a typical glyph outline about 25.
const MIN_OUTLINE_SEGMENT_COUNT = 10;
const OUTLINE_SEGMENTS_PER_WORD = 125;

/**
 * Whether a text layer is unusable because its fonts do not map glyphs to characters.
 * Such a page looks normal, and its text is little squares or shuffled symbols.
 */
export function isGarbled(words) {
  const longWords = words.filter(word => word.text.length > 2);
  const garbledWordCount = longWords.filter(isGarbledWord).length;
  return garbledWordCount > longWords.length * MAX_GARBLED_WORD_SHARE;
}

/** Whether a page may show text that its text layer lacks. */
export function needsOcr({ viewport, words, graphics }) {
  return (
    words.some(isUnmappedWord) ||
    isGarbled(words) ||
    hasPicture(viewport, words, graphics) ||
    hasOutlinedText(words, graphics)
  );
}

/** Whether several glyphs in a row are unmapped. A single one is a bullet or an icon. */
function isUnmappedWord({ text }) {
  return text.includes(UNMAPPED_CHARACTER.repeat(3));
}

function isGarbledWord({ text }) {
  return /[\ufffd\\^`{}[\]<>~]|[\u0080-\u02ff]{3}|[a-z][\d$%&*+=]+[a-z]|[b-df-hj-np-tv-wz]{6}/i.test(
    text,
  );
}

/** Scanners may store a page as many strips, so the areas of all images are summed. */
function hasPicture(viewport, words, graphics) {
  let pictureArea = 0;
  for (const { type, bounds, pixelCount } of graphics) {
    if (
      type !== 'image' ||
      pixelCount < getArea(bounds) * MIN_PIXELS_PER_SQUARE_POINT
    )
      continue;
    const overlaidWordCount = words.filter(word =>
      containsCentre(bounds, word),
    ).length;
    if (overlaidWordCount < STATIONERY_WORD_COUNT)
      pictureArea += getArea(bounds);
  }
  const minShare =
    words.length < SPARSE_PAGE_WORD_COUNT
      ? MIN_PICTURE_SHARE_ON_SPARSE_PAGE
      : MIN_PICTURE_SHARE;
  return pictureArea >= viewport.width * viewport.height * minShare;
}

function hasOutlinedText(words, graphics) {
  if (words.length === 0) return graphics.length > 0;
  let segmentTotal = 0;
  for (const { segmentCount } of graphics) {
    if (segmentCount >= MIN_OUTLINE_SEGMENT_COUNT) segmentTotal += segmentCount;
  }
  return segmentTotal / OUTLINE_SEGMENTS_PER_WORD > words.length / 2;
}
