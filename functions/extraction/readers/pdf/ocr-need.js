import { containsCentre, getArea } from '../geometry.js';
import { UNMAPPED_CHARACTER } from './characters.js';
import { isPicture } from './pictures.js';

const MAX_GARBLED_WORD_SHARE = 0.4;
// One or two unmapped words are usually a barcode font.
const MAX_UNMAPPED_WORD_COUNT = 2;
// The share of the page at which images may be the document, not a logo or an
// advertisement. It rises with the number of words that the text layer already has.
const PICTURE_THRESHOLDS = [
  { maxWordCount: 40, minShare: 0.04 },
  { maxWordCount: 150, minShare: 0.15 },
  { maxWordCount: Infinity, minShare: 0.3 },
];
// An image beneath this many words is a page background, and the words are the content.
const BACKGROUND_IMAGE_WORD_COUNT = 80;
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
    words.filter(isUnmappedWord).length > MAX_UNMAPPED_WORD_COUNT ||
    isGarbled(words) ||
    hasLargePicture(viewport, words, graphics) ||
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
function hasLargePicture(viewport, words, graphics) {
  let pictureArea = 0;
  for (const { bounds } of graphics.filter(isPicture)) {
    const overlaidWordCount = words.filter(word =>
      containsCentre(bounds, word),
    ).length;
    if (overlaidWordCount < BACKGROUND_IMAGE_WORD_COUNT)
      pictureArea += getArea(bounds);
  }
  const { minShare } = PICTURE_THRESHOLDS.find(
    ({ maxWordCount }) => words.length <= maxWordCount,
  );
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
