import { createSpan, getHeight, joinSpans, sliceWord } from './spans.js';

// Both are fractions of the text height.
const MAX_ROW_SPREAD = 0.6;
const MAX_WORD_GAP = 0.95;
// A monospace space can be wider than the text is high.
const MAX_WORD_GAP_CHARACTERS = 1.6;

// Table rules and leaders that are drawn with characters. They end a cell and carry no text.
const RULE_PATTERN = /[|│┃║¦]+|[.·…_=─═-]{3,}|^[*#~+]{20,}$/g;

/** Adds `rows`, each with its `cells`, to the pages that a reader returned. */
export function buildLayoutPages(pages) {
  return pages.map(page => ({ ...page, rows: buildRows(page) }));
}

/** Returns `page` with only the cells that `isKept` accepts, and its rows indexed again. */
export function filterCells(page, isKept) {
  const rows = page.rows
    .map(row => row.cells.filter(isKept))
    .filter(cells => cells.length > 0)
    .map((cells, index) => ({
      ...joinSpans(cells),
      index,
      cells: cells.map(cell => ({ ...cell, rowIndex: index })),
    }));
  return { ...page, rows };
}

function buildRows(page) {
  const parent = {
    pageNumber: page.pageNumber,
    isOcr: page.textSource === 'ocr',
  };
  const textHeight = getMedianHeight(page.words);
  const rows = [];
  for (const words of groupByLine(page.words, textHeight)) {
    words.sort((first, second) => first.left - second.left);
    const cellWords = splitAtGaps(
      words.filter((word, index) => !isOverprint(word, words[index - 1])),
      textHeight,
    );
    if (cellWords.length > 0) {
      const index = rows.length;
      const cells = cellWords.map(group =>
        Object.assign(createSpan(group, parent), { rowIndex: index }),
      );
      rows.push(
        Object.assign(createSpan(cellWords.flat(), parent), { index, cells }),
      );
    }
  }
  return rows;
}

function getMedianHeight(words) {
  return Float64Array.from(words.map(getHeight)).sort()[
    Math.floor(words.length / 2)
  ];
}

// Some systems embolden text by printing it twice.
function isOverprint(word, previous) {
  return (
    previous?.text === word.text &&
    word.left < (previous.left + previous.right) / 2
  );
}

function getMiddle(word) {
  return (word.top + word.bottom) / 2;
}

// Panels that stand side by side can have different line pitches, so their lines interleave.
// Cutting a run at its widest vertical gap keeps each label with the figures on its own baseline.
function groupByLine(words, textHeight) {
  const sortedWords = [...words].sort(
    (first, second) => getMiddle(first) - getMiddle(second),
  );
  const lines = [];
  let line = [];
  for (const word of sortedWords) {
    line.push(word);
    while (!isOneLine(line[0], word, textHeight)) {
      const cutIndex = findWidestGapIndex(line);
      lines.push(line.slice(0, cutIndex));
      line = line.slice(cutIndex);
    }
  }
  return [...lines, line];
}

function isOneLine(upper, lower, textHeight) {
  const height = Math.max(
    textHeight,
    Math.min(getHeight(upper), getHeight(lower)),
  );
  return getMiddle(lower) - getMiddle(upper) <= MAX_ROW_SPREAD * height;
}

function findWidestGapIndex(words) {
  const getGap = index => getMiddle(words[index]) - getMiddle(words[index - 1]);
  let widestIndex = 1;
  for (let index = 2; index < words.length; index += 1) {
    if (getGap(index) > getGap(widestIndex)) {
      widestIndex = index;
    }
  }
  return widestIndex;
}

function splitAtGaps(words, textHeight) {
  const groups = [];
  let previous = null;
  for (const word of words.flatMap(splitAtRules)) {
    if (
      word &&
      previous &&
      (isWordGap(previous, word, textHeight) ||
        isAccountingFormat(previous, word))
    ) {
      groups.at(-1).push(word);
    } else if (word) {
      groups.push([word]);
    }
    previous = word;
  }
  return groups;
}

function isWordGap(previous, word, textHeight) {
  const height = Math.max(
    textHeight,
    Math.min(getHeight(previous), getHeight(word)),
  );
  const characterWidth = Math.min(
    getCharacterWidth(previous),
    getCharacterWidth(word),
    height,
  );
  return (
    word.left - previous.right <=
    Math.max(MAX_WORD_GAP * height, MAX_WORD_GAP_CHARACTERS * characterWidth)
  );
}

// Spreadsheets put the currency symbol at the left edge of a column and the digits at the right.
// OCR often reads that lone symbol as an S.
function isAccountingFormat(previous, word) {
  return (
    /^-?[$Ss]$/.test(previous.text) && /^[-(]?[\d,]*\.\d\d/.test(word.text)
  );
}

function getCharacterWidth(word) {
  return (word.right - word.left) / word.text.length;
}

// Returns the parts of `word`, with null in place of each rule.
function splitAtRules(word) {
  if (word.text.search(RULE_PATTERN) === -1) {
    return word;
  }
  const parts = [];
  let offset = 0;
  for (const match of word.text.matchAll(RULE_PATTERN)) {
    if (match.index > offset) {
      parts.push(sliceWord(word, offset, match.index));
    }
    parts.push(null);
    offset = match.index + match[0].length;
  }
  if (offset < word.text.length) {
    parts.push(sliceWord(word, offset, word.text.length));
  }
  return parts;
}
