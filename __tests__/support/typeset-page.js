const CHARACTER_WIDTH_POINTS = 5;
const TEXT_HEIGHT_POINTS = 9;
const LINE_PITCH_POINTS = 13;
const PAGE_WIDTH_POINTS = 595;
const PAGE_HEIGHT_POINTS = 842;

/**
 * Turns monospaced text into a page as the readers return it, so a test shows its layout as it
 * would be printed. Two spaces end a cell.
 */
export function typesetPage(
  text,
  { pageNumber = 1, textSource = 'text' } = {},
) {
  const words = text
    .split('\n')
    .flatMap((line, lineIndex) =>
      [...line.matchAll(/\S+/g)].map(match =>
        buildWord(
          match[0],
          match.index * CHARACTER_WIDTH_POINTS,
          lineIndex * LINE_PITCH_POINTS,
        ),
      ),
    );
  return {
    pageNumber,
    width: PAGE_WIDTH_POINTS,
    height: PAGE_HEIGHT_POINTS,
    rotation: 0,
    textSource,
    words,
  };
}

/** Builds a word whose top left corner is at `left` and `top`, in points. */
export function buildWord(text, left, top) {
  const width = text.length * CHARACTER_WIDTH_POINTS;
  return {
    text,
    left,
    top,
    right: left + width,
    bottom: top + TEXT_HEIGHT_POINTS,
    confidence: 1,
    boundingBox: {
      x: left / PAGE_WIDTH_POINTS,
      y: top / PAGE_HEIGHT_POINTS,
      width: width / PAGE_WIDTH_POINTS,
      height: TEXT_HEIGHT_POINTS / PAGE_HEIGHT_POINTS,
    },
  };
}
