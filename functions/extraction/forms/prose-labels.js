import { getLineGap } from '../layout/index.js';

const MIN_PROSE_WORD_COUNT = 10;
const MAX_LINE_GAP_LINES = 1.1;
const VERB =
  /\b(?:is|are|was|were|has|have|had|shows?|made|paid|earned|[a-z]{4,}ed)\b/;
const SENTENCE_END = /(?<=[a-z\d)])\. (?=\p{Lu})/u;
const MONEY = /\$ ?[\d,]*\d(?:\.\d\d)?/;
// In "$11,000 in tax", the words after the amount name it.
const TRAILING_LABEL =
  /^ (?:in|of|from|as|was) (?!the\b|\d)(?:salary and wages|.+?(?= and | for | with |[,.;(]|$))/;

/** Reports whether `row` is a line of a paragraph that quotes an amount. */
export function isProseRow(page, row) {
  const text = listParagraphRows(page, row)
    .map(line => line.text)
    .join(' ');
  return (
    row.cells.length === 1 &&
    MONEY.test(row.text) &&
    isLongText(text) &&
    VERB.test(text) &&
    /[a-z\d)]\.(?: |$)/.test(text)
  );
}

/**
 * Returns the `sentence` around the amount at `span`, and as its `label` the
 * words that follow and name it or else those since the previous amount.
 */
export function readProseLabel(page, row, span) {
  const rows = listParagraphRows(page, row);
  const joinWords = isSelected =>
    rows
      .flatMap(line => line.words.filter(word => isSelected(line, word)))
      .map(word => word.text)
      .join(' ');
  const isBefore = (line, word) =>
    line.index < row.index || (line === row && word.right <= span.left);
  const textBefore = `${joinWords(isBefore)} `.split(SENTENCE_END).at(-1);
  const [textFromAmount] = joinWords(
    (line, word) => !isBefore(line, word),
  ).split(SENTENCE_END);
  const trailingLabel =
    TRAILING_LABEL.exec(textFromAmount.split(MONEY)[1] ?? '')?.[0] ?? '';
  const leadingLabel = textBefore
    .split(MONEY)
    .at(-1)
    .replace(TRAILING_LABEL, '');
  return {
    label: `${leadingLabel.trim()}${trailingLabel}`,
    sentence: textBefore + textFromAmount,
  };
}

function isLongText(text) {
  return text.split(' ').length >= MIN_PROSE_WORD_COUNT;
}

function listParagraphRows({ rows }, row) {
  const isWrapped = index =>
    rows[index]?.cells.length === 1 &&
    rows[index - 1]?.cells.length === 1 &&
    isLongText(rows[index - 1].text) &&
    getLineGap(rows[index - 1], rows[index]) <= MAX_LINE_GAP_LINES;
  let startIndex = row.index;
  while (isWrapped(startIndex)) {
    startIndex -= 1;
  }
  let endIndex = row.index + 1;
  while (isWrapped(endIndex)) {
    endIndex += 1;
  }
  return rows.slice(startIndex, endIndex);
}
