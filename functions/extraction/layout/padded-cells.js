import { createSpan, getHeight } from './spans.js';

const MIN_PADDING_TO_SPACE_RATIO = 1.9;
const MAX_SPACE_DIFFERENCE = 0.08;
const MIN_REGULAR_SPACE_SHARE = 0.3;
const MIN_SENTENCE_WORD_COUNT = 6;

/**
 * Splits the cells of a tight table, whose padding is narrower than the text is high but plainly
 * wider than a space. A page with irregular spaces, such as one from OCR, is returned unchanged.
 */
export function splitPaddedCells(page) {
  const spaceWidth = page.textSource === 'ocr' ? null : findSpaceWidth(page);
  if (!spaceWidth) {
    return page;
  }
  const rows = page.rows.map(row => ({
    ...row,
    cells: row.cells.flatMap(cell => splitCell(cell, spaceWidth)),
  }));
  return { ...page, rows };
}

// In heights of the text.
function getGap(previous, word) {
  return (word.left - previous.right) / getHeight(word);
}

function findSpaceWidth({ rows }) {
  const gaps = rows
    .flatMap(row => row.cells)
    .flatMap(({ words }) =>
      words.slice(1).map((word, index) => getGap(words[index], word)),
    )
    .sort((first, second) => first - second);
  const width = gaps[Math.floor(gaps.length / 4)];
  const regularGaps = gaps.filter(
    gap => Math.abs(gap / width - 1) <= MAX_SPACE_DIFFERENCE,
  );
  return width > 0 &&
    regularGaps.length >= MIN_REGULAR_SPACE_SHARE * gaps.length
    ? width
    : null;
}

// The spaces of a justified sentence are stretched.
function splitCell(cell, spaceWidth) {
  if (cell.text.match(/\b[a-z]+\b/g)?.length >= MIN_SENTENCE_WORD_COUNT) {
    return cell;
  }
  const groups = [];
  cell.words.forEach((word, index) => {
    if (index === 0 || isPadding(cell.words[index - 1], word, spaceWidth)) {
      groups.push([]);
    }
    groups.at(-1).push(word);
  });
  return groups.map(words => ({ ...cell, ...createSpan(words, cell) }));
}

// Monospaced text has wide spaces, whatever the font of the rest of its page.
function isPadding(previous, word, spaceWidth) {
  const isMonospaced = [previous, word].every(
    ({ left, right, text }) =>
      Math.abs(
        (right - left) / text.length / (word.left - previous.right) - 1,
      ) < MAX_SPACE_DIFFERENCE,
  );
  return (
    getGap(previous, word) > MIN_PADDING_TO_SPACE_RATIO * spaceWidth &&
    !isMonospaced &&
    !previous.text.endsWith('$')
  );
}
