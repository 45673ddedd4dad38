import { createSpan, sliceSpan } from '../layout/index.js';
import { findDates, parseAmount, parseNumber } from '../text/index.js';

const MAX_AMOUNT_WORD_COUNT = 4;
const MAX_DATE_COUNT = 2;
const MAX_DATE_LENGTH = 36;

const WEEKDAY = String.raw`(?:(?:mon|tue|wed|thu|fri|sat|sun)(?:[a-z]*day|r?s?)|today|yesterday)[\s,.·–-]*`;
const TIME = String.raw`\d\d?:\d\d(?::\d\d)?(?: ?[ap]m\b)?`;
const DATE_START = new RegExp(
  String.raw`^(?:${WEEKDAY})?(?:[OIl]?\d|[Il][IlOSB]?[ -]|[a-z]{3,9}\.? ?\d\d?(?!\d))`,
  'i',
);
const DATE_PREFIX = new RegExp(`^(?:${TIME}[ ,·]+)?(?:${WEEKDAY})?$`, 'i');
const DATE_SUFFIX = new RegExp(
  String.raw`^[\s,.*]*(?:${TIME}|\(?${WEEKDAY}\)?$)?\s*`,
  'i',
);
const AMOUNT_END = /[.,] ?[\dOIlSB]{2}(?:[-+)*.$ ]|CR?|DR?|DB|OD|AUD)*$/i;
const SHORT_MARKER = /(?<=\d ?[CD])$/;
const AMOUNT_CAPTION = /^amount:?$/i;
const PLAIN_NUMBER = /^[-+($]*\d[\d,.]*(?:[: ]\d\d)?\)?-?(?: ?[CD]R)?$/i;
const SIGN_MARKERS = new Map([
  ...['c', 'cr', 'credit', 'in'].map(text => [text, 'credit']),
  ...['d', 'dr', 'db', 'od', 'debit', 'out'].map(text => [text, 'debit']),
]);

/**
 * A printed number that may be an amount or a balance.
 * @typedef {object} Figure
 * @property {Span} span
 * @property {number} magnitudeCents
 * @property {'minus'|'plus'|'credit'|'debit'|null} signMarker
 * @property {boolean} isInline True when text precedes it in its cell.
 * @property {boolean} isPlain True when it is not written with two decimals.
 */

/**
 * Splits a row into the dates that start its cells, the figures that end them
 * and the text between. Columns decide later which of these count.
 * @returns {{ row, dates: object[], figures: Figure[], texts: Span[] }}
 */
export function splitRowParts(row) {
  const parts = { row, dates: [], figures: [], texts: [] };
  for (const cell of row.cells) {
    let rest = cell;
    while (rest && parts.dates.length < MAX_DATE_COUNT) {
      const date = readLeadingDate(rest);
      if (!date) {
        break;
      }
      parts.dates.push(date);
      rest = sliceSpan(rest, date.end);
    }
    const { text, figures } = splitTrailingFigures(rest);
    parts.figures.push(...figures);
    if (text) {
      parts.texts.push(text);
    }
  }
  applySignCells(parts);
  return parts;
}

function readLeadingDate(span) {
  if (/^[\d,]+\.\d\d$/.test(span.text) || !DATE_START.test(span.text)) {
    return null;
  }
  const [date] = findDates(span.text.slice(0, MAX_DATE_LENGTH));
  if (!date || !DATE_PREFIX.test(span.text.slice(0, date.start))) {
    return null;
  }
  const end = date.end + DATE_SUFFIX.exec(span.text.slice(date.end))[0].length;
  const { day, month } = date;
  const dateSpan = end === span.text.length ? span : sliceSpan(span, 0, end);
  return { date: date.date, day, month, end, span: dateSpan };
}

function splitTrailingFigures(span) {
  const figures = [];
  let text = span;
  while (text) {
    const figure =
      readTrailingAmount(text) ?? (text === span && readPlainNumber(text));
    if (!figure) {
      break;
    }
    figures.unshift(figure);
    const words = text.words.slice(0, -figure.span.words.length);
    text = words.length > 0 ? createSpan(words, span) : null;
  }
  const isCaptioned =
    figures.length > 0 && AMOUNT_CAPTION.test(text?.text ?? '');
  for (const figure of figures) {
    figure.isInline = text !== null && !isCaptioned;
  }
  return { text: isCaptioned ? null : text, figures };
}

function readTrailingAmount(span) {
  if (!AMOUNT_END.test(span.text)) {
    return null;
  }
  const { words } = span;
  const firstIndex = Math.max(words.length - MAX_AMOUNT_WORD_COUNT, 0);
  for (let index = firstIndex; index < words.length; index++) {
    const candidate = index === 0 ? span : createSpan(words.slice(index), span);
    // After text, "21 450.00" and "- 450.00" begin with part of the description.
    const startsInText = index > 0 && /^(?:\d+|[-–]) /.test(candidate.text);
    const amount = startsInText
      ? null
      : parseAmount(candidate.text.replace(SHORT_MARKER, 'R'));
    if (amount?.hasDecimals) {
      // OCR can lose one bracket of a pair.
      const hasBracket = index === 0 && /[()]/.test(candidate.text);
      return {
        span: candidate,
        magnitudeCents: Math.abs(amount.cents),
        signMarker: amount.signMarker ?? (hasBracket ? 'minus' : null),
        isPlain: false,
      };
    }
  }
  return null;
}

// A spreadsheet drops trailing zeros, whereas OCR drops or misreads the decimal point.
function readPlainNumber(span) {
  if (/^nil$/i.test(span.text)) {
    return { span, magnitudeCents: 0, signMarker: null, isPlain: false };
  }
  if (!PLAIN_NUMBER.test(span.text)) {
    return null;
  }
  const dollars = span.isOcr
    ? Number(span.text.replace(/\D/g, '')) / 100
    : parseNumber(span.text);
  if (dollars === null) {
    return null;
  }
  return {
    span,
    magnitudeCents: Math.round(Math.abs(dollars) * 100),
    signMarker:
      parseAmount(span.text.replace(/\d.*\d/, '1'))?.signMarker ?? null,
    isPlain: true,
  };
}

// "CR" in a cell of its own marks the figure before it or, failing that, the one after.
function applySignCells(parts) {
  const figures = parts.figures.filter(figure => !figure.isPlain);
  const texts = [];
  for (const text of parts.texts) {
    const signMarker = SIGN_MARKERS.get(text.text.toLowerCase());
    const figure =
      signMarker &&
      (figures.findLast(({ span }) => span.left < text.left) ??
        figures.find(({ isInline }) => !isInline));
    if (figure) {
      figure.signMarker ??= signMarker;
    } else {
      texts.push(text);
    }
  }
  parts.texts = texts;
}

/** Returns the cents of `figure` with its printed sign. */
export function getPrintedCents({ magnitudeCents, signMarker }) {
  const isNegative = signMarker === 'minus' || signMarker === 'debit';
  return isNegative && magnitudeCents > 0 ? -magnitudeCents : magnitudeCents;
}

/** Returns the parts of `row` that follow `span`, which starts it. */
export function splitRowAfter(row, span) {
  const cells = row.cells.flatMap(cell => {
    const words = cell.words.filter(word => !span.words.includes(word));
    return words.length > 0 ? createSpan(words, cell) : [];
  });
  return { ...splitRowParts({ cells }), row };
}
