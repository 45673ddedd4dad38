// Distances are in text heights.
const MAX_ROW_OFFSET = 0.5;
const MAX_WORD_GAP = 1.2;
const MAX_DIGIT_BOX_GAP = 3.5;
const MAX_SINGLE_DIGIT_GAP = 6;
const MAX_HEADING_DISTANCE = 3.5;
const MAX_HEADING_INDENT = 2;

const NUMBER_CELL = /^[\d -]{7,}$/;

/** Separates the cells of a line's text; a space separates the words of a cell. */
export const CELL_SEPARATOR = '\t';

/**
 * Groups a page's words into lines, top to bottom.
 * @returns {{ text: string, words: Word[], offsets: number[], centreY: number }[]}
 *   `offsets[i]` is where `words[i]` starts in `text`.
 */
export function buildLines(words) {
  const rows = [];
  for (const word of [...words].sort(
    (first, second) => getCentreY(first) - getCentreY(second),
  )) {
    const row = rows.at(-1);
    if (
      row &&
      getCentreY(word) - getCentreY(row[0]) <= getHeight(word) * MAX_ROW_OFFSET
    )
      row.push(word);
    else rows.push([word]);
  }
  return rows.map(createLine);
}

/** Returns the words that hold any of the characters from `start` up to `end`. */
export function getWordsInRange(line, { start, end }) {
  return line.words.filter(
    (word, index) =>
      line.offsets[index] < end &&
      line.offsets[index] + word.text.length > start,
  );
}

/**
 * Returns the text of the cells just above `words`, which are on `lines[lineIndex]`.
 * In a column of numbers, that is the column's heading.
 */
export function getTextAbove(lines, lineIndex, words) {
  const height = getHeight(words[0]);
  const left = words[0].left - height * MAX_HEADING_INDENT;
  const { right } = words.at(-1);
  const isInColumn = word => word.left < right && word.right > left;
  let topNumberY = lines[lineIndex].centreY;
  let text = '';
  for (let index = lineIndex - 1; index >= 0; index -= 1) {
    const line = lines[index];
    if (topNumberY - line.centreY > height * MAX_HEADING_DISTANCE) break;
    const cellText = getCellText(line, isInColumn);
    if (text === '' && NUMBER_CELL.test(cellText)) topNumberY = line.centreY;
    else text = `${cellText} ${text}`.trim();
  }
  return text;
}

function getCellText({ text, words, offsets }, isSelected) {
  const firstIndex = words.findIndex(isSelected);
  if (firstIndex === -1) return '';
  const start = text.lastIndexOf(CELL_SEPARATOR, offsets[firstIndex]) + 1;
  const end = text.indexOf(
    CELL_SEPARATOR,
    offsets[words.findLastIndex(isSelected)],
  );
  return text.slice(start, end === -1 ? text.length : end);
}

function createLine(words) {
  const centreY = getCentreY(words[0]);
  words.sort((first, second) => first.left - second.left);
  let text = '';
  const offsets = words.map((word, index) => {
    if (index > 0)
      text += isSameCell(words[index - 1], word) ? ' ' : CELL_SEPARATOR;
    text += word.text;
    return text.length - word.text.length;
  });
  return { text, words, offsets, centreY };
}

/** Forms print a digit, or a group of three, to a box, far wider apart than words. */
function isSameCell(previous, next) {
  const gap = (next.left - previous.right) / getHeight(next);
  return (
    gap <= MAX_WORD_GAP ||
    (gap <= MAX_DIGIT_BOX_GAP &&
      isDigitGroup(previous) &&
      isDigitGroup(next)) ||
    (gap <= MAX_SINGLE_DIGIT_GAP &&
      /^\d \d$/.test(`${previous.text} ${next.text}`))
  );
}

function isDigitGroup({ text }) {
  return /^\d{1,3}$/.test(text);
}

function getCentreY({ top, bottom }) {
  return (top + bottom) / 2;
}

function getHeight({ top, bottom }) {
  return bottom - top;
}
