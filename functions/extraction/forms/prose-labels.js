import {
  findCellAbove,
  findCellBelow,
  findCellOf,
  getLineGap,
  joinSpans,
} from '../layout/index.js';

const MIN_PROSE_WORD_COUNT = 10;
const MAX_LINE_GAP_LINES = 1.1;
const MAX_INDENT_POINTS = 20;
const VERB =
  /\b(?:is|are|was|were|has|have|had|shows?|made|paid|earned|[a-z]{4,}ed)\b/;
const SENTENCE_END = /(?<=[a-z\d)])\. (?=\p{Lu})/u;
const MONEY = /\$ ?[\d,]*\d(?:\.\d\d)?/;
// In "We changed your taxable income from $80,000 to $85,000", the label names the second amount.
const CHANGED_FROM =
  /(?<=\b(?:chang|amend|revis|adjust|increas|decreas|reduc)ed\b.*)from \$[\d,.]+ to $/;
// In "$11,000 in tax", the words after the amount name it.
const TRAILING_LABEL =
  /^ (?:in|of|from|as|was) (?!the\b|\d)(?:salary and wages|.+?(?= and | for | with |[,.;(]|$))/;

/**
 * For an amount at `span` inside a paragraph, returns its `sentence` and as its
 * `label` the words since the previous amount and any that follow and name it.
 * Returns null for an amount that is not in prose.
 */
export function readProseLabel(page, span) {
  const cell = findCellOf(page, span);
  const lines = listParagraphLines(page, cell);
  const paragraph = joinSpans(lines);
  if (
    !span.text.includes('$') ||
    !isLongText(paragraph.text) ||
    !isSentence(paragraph.text)
  ) {
    return null;
  }
  const amountWord = cell.words.findLast(({ left }) => left <= span.left);
  const amountIndex = paragraph.words.indexOf(amountWord);
  const texts = paragraph.words.map(word => `${word.text} `);
  const textBefore = texts
    .slice(0, amountIndex)
    .join('')
    .split(SENTENCE_END)
    .at(-1)
    .replace(CHANGED_FROM, '');
  const [textFromAmount] = texts
    .slice(amountIndex)
    .join('')
    .split(SENTENCE_END);
  if (CHANGED_FROM.test(textBefore + textFromAmount.split(/(?<= to )/)[0])) {
    return { label: '', sentence: textBefore + textFromAmount };
  }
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

function isSentence(text) {
  return VERB.test(text) && /[a-z\d)]\.(?: |$)/.test(text);
}

function listParagraphLines(page, cell) {
  const isWrapped = (upper, lower) =>
    upper &&
    lower &&
    isLongText(upper.text) &&
    Math.abs(upper.left - lower.left) <= MAX_INDENT_POINTS &&
    getLineGap(upper, lower) <= MAX_LINE_GAP_LINES;
  const lines = [cell];
  while (isWrapped(findCellAbove(page, lines[0]), lines[0])) {
    lines.unshift(findCellAbove(page, lines[0]));
  }
  while (isWrapped(lines.at(-1), findCellBelow(page, lines.at(-1)))) {
    lines.push(findCellBelow(page, lines.at(-1)));
  }
  return lines;
}
