import {
  findCellAbove,
  getLineGap,
  joinSpans,
  sliceSpan,
} from '../layout/index.js';
import { listMatches } from '../text/index.js';

const MAX_LINE_GAP_LINES = 1.1;
const MIN_WRAPPED_LINE_SHARE = 0.7;
const MIN_TEXT_WIDTH_SHARE = 0.5;
const MAX_LABEL_WORD_COUNT = 6;
// A label can hold a small number: "Bonus in last 12 months".
const FIGURE = /^\d|\d$|\d{3}|\d[./-]\d|\$\d/;
const UNFINISHED_LINE = / (?:that|from|since|of|on|by|with|is)$/;
const SENTENCE_END =
  /(?<!\b(?:Mr|Mrs|Ms|Dr|Pty|St|No|incl|excl|[A-Z]))[.!?](?= ?\p{Lu}\p{Ll}| [AI] )/gu;

/**
 * Splits a letter into sentences. Wrapped lines are joined; a row of a table is
 * a sentence, and so is a value with the label above it.
 * @returns {(Span & { tabbedText })[]} `tabbedText` has a tab, not a space, between two cells.
 */
export function listSentences(pages) {
  const cellEnds = new Set(
    pages
      .flatMap(page => page.rows)
      .flatMap(row => row.cells.slice(0, -1))
      .map(cell => cell.words.at(-1)),
  );
  return pages
    .flatMap(listParagraphs)
    .flatMap(splitSentences)
    .map(sentence => ({
      ...sentence,
      tabbedText: sentence.words
        .map(word => word.text + (cellEnds.has(word) ? '\t' : ' '))
        .join(''),
    }));
}

function listParagraphs(page) {
  const textWidth = Math.max(
    MIN_TEXT_WIDTH_SHARE * page.width,
    ...page.rows.map(row => row.right - row.left),
  );
  const paragraphs = [];
  for (const row of page.rows) {
    const previous = page.rows[row.index - 1];
    if (previous && isWrapped(previous, row, textWidth)) {
      paragraphs.at(-1).push(row);
    } else {
      paragraphs.push(...(listCaptionedValues(page, row) ?? [[row]]));
    }
  }
  return paragraphs.map(joinSpans);
}

function isWrapped(previous, row, textWidth) {
  const isFullLine =
    previous.cells.length === 1 &&
    previous.right - previous.left >= MIN_WRAPPED_LINE_SHARE * textWidth;
  const isListItem = /^[•·*–-] |^[\p{L} ]{3,30}:/u.test(row.text);
  const isContinuation =
    /^[a-z(]/.test(row.text) ||
    (isFullLine && row.cells.length === 1 && !isListItem);
  return (
    (previous.cells.length === 1 && UNFINISHED_LINE.test(previous.text)) ||
    (isContinuation && getLineGap(previous, row) <= MAX_LINE_GAP_LINES)
  );
}

// Returns each cell with its label when the row holds values under a row of labels, else null.
function listCaptionedValues(page, row) {
  const captions = row.cells.map(cell => findCaption(page, cell));
  const isCaption = cell =>
    cell &&
    !FIGURE.test(cell.text) &&
    cell.words.length <= MAX_LABEL_WORD_COUNT;
  // Amounts under "Previous" and "New" are also labelled by the start of their row.
  const [first, ...others] = row.cells;
  const hasRowLabel =
    !/\d/.test(first.text) &&
    others.every(({ text }) => /^[-+$\d.,% ]+$/.test(text));
  const rowLabels = hasRowLabel ? [first] : [];
  // Two cells that start with text are a label and its value.
  const isValueRow = /^[$\d]/.test(row.text) || row.cells.length > 2;
  return isValueRow &&
    captions.slice(rowLabels.length).every(isCaption) &&
    !row.text.includes(':')
    ? row.cells
        .map((cell, index) => [captions[index], ...rowLabels, cell])
        .slice(rowLabels.length)
    : null;
}

// Rows that have as many cells, and digits, are earlier rows of the same table.
function findCaption(page, cell) {
  const above = findCellAbove(page, cell);
  const upperRow = page.rows[above?.rowIndex];
  const isTableRow =
    upperRow?.cells.length === page.rows[cell.rowIndex].cells.length &&
    FIGURE.test(upperRow.text);
  if (isTableRow) {
    return findCaption(page, above);
  }
  const upper = above && findCellAbove(page, above);
  const isWrappedCaption =
    upper &&
    2 * getLineGap(upper, above) < getLineGap(above, cell) &&
    !/\d/.test(upper.text);
  return isWrappedCaption ? joinSpans([upper, above]) : above;
}

function splitSentences(paragraph) {
  const ends = [...paragraph.text.matchAll(SENTENCE_END)].map(
    match => match.index + 1,
  );
  return [0, ...ends]
    .map((start, index) => sliceSpan(paragraph, start, ends[index]))
    .filter(Boolean);
}

/**
 * Adds to each of `matches` (`{ start, end }` in `sentence`, in order) its
 * `span` and the text between it and its neighbours.
 */
export function addContexts(sentence, matches) {
  return matches.map((match, index) => ({
    ...match,
    sentence,
    span: sliceSpan(sentence, match.start, match.end),
    textBefore: sentence.text.slice(matches[index - 1]?.end ?? 0, match.start),
    textAfter: sentence.text.slice(match.end, matches[index + 1]?.start),
  }));
}

export function listCueKeys(text, vocabulary) {
  return listMatches(text, vocabulary).map(cue => cue.key);
}
