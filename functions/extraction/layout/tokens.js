import { parseAmount, parseNumber } from '../text/index.js';
import { createSpan, sliceWord } from './spans.js';

const AMOUNT_PREFIX = /^[-−–+(]?(?:AUD|AU?\$|[$Ss])[-−–(]?$/;
const AMOUNT_SUFFIX = /^(?:CR|DR|AUD)$/i;
// "6 360.00" may be hours and an amount, unless it fills its cell or follows a currency symbol.
const BARE_SPACED_AMOUNT = /^-?[1-9]\d? \d{3}\.\d\d-?$/;
const SPACED_AMOUNT = /(?:\$|AUD) ?-?[1-9]\d{0,2} \d{3}\.\d\d\W?$/;
const MASKED_NUMBER = /^\*{2,}\d+$/;
const SIGN = /^[-−–+]$/;
// OCR and some PDF writers drop the spaces around amounts. Each pattern matches a missing space.
const MISSING_SPACE = new RegExp(
  [
    // Gross:1,200.00
    /(?<=[a-z]{2}[.):=]*)(?<!AUD?)(?=-?\$?\d[\d,]*(?:\.\d{3})?\.\d\d(?![\d.%]))/,
    // 38x$28.26 and $40.00$3,040.00
    /(?<=\d[x×@=]?)(?=\$\d)/,
    // 76.00hrs and $40.00/hr
    /(?<=\d\.\d\d)(?=[a-z]{3}|\/[a-z])/,
    // 3,040.0030,400.00
    /(?<=\d\.\d\d)(?=[1-9]\d{0,2},\d{3}\.\d\d$)/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'gi',
);
const SURROUNDING_PUNCTUATION =
  /^(?:[=:*[@×'‘"~_]|[.,](?=\d+[.,]))+|[.,;:*#^!'’\]]+$/g;
// OCR reads a decimal point with scan noise over it as a colon. A time has at most two digits before one.
const COLON_AS_DECIMAL_POINT = /(?<=\d{3}):(?=\d\d-?$)/;

/**
 * Splits a row into text tokens and figure tokens. A number is a figure when it fills a cell, or
 * when it is written as money, so "Overtime 1.5" and "Level 4" remain text.
 * @returns {(Span & { figure: { value, cents, isMoney, isRepaired } | null, isInline: boolean })[]}
 *   `isInline` is true for a token that continues the cell of the token before it.
 */
export function splitRow(row) {
  return row.cells.flatMap(splitCell);
}

function splitCell(cell) {
  const groups = groupAmountWords(cell.words.flatMap(separateAmounts));
  const figures = groups.map(parseFigure);
  const isNumeric = figures.every(Boolean);
  const runs = [];
  groups.forEach((words, index) => {
    const figure = figures[index];
    const isFigure =
      figure?.isMoney ||
      figure?.isPrecise ||
      (isNumeric && (groups.length === 1 || figures.at(-1).isMoney));
    if (isFigure || runs.length === 0 || runs.at(-1).figure) {
      runs.push({ words: [...words], figure: isFigure ? figure : null });
    } else {
      runs.at(-1).words.push(...words);
    }
  });
  return runs.map(({ words, figure }, index) => ({
    ...createSpan(words, cell),
    rowIndex: cell.rowIndex,
    figure,
    isInline: index > 0,
  }));
}

function separateAmounts(word) {
  const starts = [
    0,
    ...Array.from(word.text.matchAll(MISSING_SPACE), match => match.index),
  ];
  return starts.map((start, index) =>
    sliceWord(word, start, starts[index + 1] ?? word.text.length),
  );
}

// One amount can be several words: "$ 1,200.00", "- 45.00", "13, 883.85", "52796. 50".
function groupAmountWords(words) {
  const groups = [];
  words.forEach((word, index) => {
    const isSigned =
      index === 1 && SIGN.test(words[0].text) && /^[$\d]/.test(word.text);
    const joinTexts = list => list.map(({ text }) => text).join(' ');
    const hasSpaceSeparator =
      index > 0 &&
      (BARE_SPACED_AMOUNT.test(joinTexts(words)) ||
        SPACED_AMOUNT.test(joinTexts([...groups.at(-1), word])));
    if (
      isSigned ||
      hasSpaceSeparator ||
      (index > 0 && isAmountContinued(words[index - 1].text, word.text))
    ) {
      groups.at(-1).push(word);
    } else {
      groups.push([word]);
    }
  });
  return groups;
}

function isAmountContinued(previous, next) {
  return (
    (AMOUNT_PREFIX.test(previous) && /^[-−–($]?\d/.test(next)) ||
    (/\.\d\d$/.test(previous) && AMOUNT_SUFFIX.test(next)) ||
    (/^-?\$?\d{1,3},$/.test(previous) && /^\d{3}\./.test(next)) ||
    (/^-?\$?\d{1,3}$/.test(previous) && /^,\d{3}\./.test(next)) ||
    (/^-?\$?[\d,]+\.$/.test(previous) && /^\d\d-?$/.test(next)) ||
    (/^-?\$?[\d,]+$/.test(previous) && /^\.\d\d-?$/.test(next))
  );
}

function parseFigure(words) {
  const joinedText = words.map(word => word.text).join('');
  if (!/\d/.test(joinedText) || MASKED_NUMBER.test(joinedText)) {
    return null;
  }
  const text = removeUnpairedBracket(
    joinedText
      .replace(SURROUNDING_PUNCTUATION, '')
      .replace(COLON_AS_DECIMAL_POINT, '.'),
  );
  const isPrecise = /^[^.]*\d\.\d{3,}[-)]?$/.test(text);
  const amount = isPrecise ? null : parseAmount(text);
  const value = amount ? amount.cents / 100 : parseNumber(text);
  if (value === null || text.endsWith('%')) {
    return null;
  }
  return {
    value,
    cents: amount?.cents ?? null,
    isMoney: Boolean(amount?.hasDecimals || amount?.hasCurrencySymbol),
    isPrecise,
    isRepaired: Boolean(amount?.isRepaired),
  };
}

function removeUnpairedBracket(text) {
  return text.includes('(') && text.includes(')')
    ? text
    : text.replace(/^\(|\)$/, '');
}
