import { sumBy } from '../../domain/collections.js';
import {
  buildMoneyField,
  CONFIDENCE,
  getReadingConfidence,
  joinSpans,
} from '../layout/index.js';

// Returns round each line to whole dollars, so a total can be out by a few.
const MAX_ROUNDING_CENTS = 200;
const TRAILING_NOTE = /\([^)]*\)$/;

/**
 * An amount with the evidence for it.
 * @typedef {{ cents: number, span: Span, confidence: number }} Figure
 */

export function areCentsClose(first, second) {
  return Math.abs(first - second) <= MAX_ROUNDING_CENTS;
}

export function sumItems(items) {
  return sumBy(items, item => item.amount.cents);
}

/** Returns the items with an amount and one of `keys`, in the order of `keys`. */
export function selectItems(items, ...keys) {
  return keys.flatMap(key =>
    items
      .filter(item => item.key === key && item.amount)
      .sort((first, second) => second.isWholeLabel - first.isWholeLabel),
  );
}

/**
 * Adds to each item the `key` of the phrase of `vocabulary` in its label, and
 * `isWholeLabel` when the phrase is all of it but a note in brackets.
 */
export function keyItems(items, vocabulary) {
  return items.map(item => {
    const { label } = item;
    const wholeMatch =
      vocabulary.matchWhole(label) ??
      vocabulary.matchWhole(label.replace(TRAILING_NOTE, ''));
    const match = wholeMatch ?? matchPart(label, vocabulary);
    return {
      ...item,
      key: match?.key ?? null,
      isWholeLabel: Boolean(wholeMatch),
    };
  });
}

// The longest phrase decides, except in a list: "Salary, wages or other income" is salary.
function matchPart(label, vocabulary) {
  const longest = vocabulary.matchWithin(label);
  const leading = vocabulary.matchStart(label);
  const isList =
    leading && /^(?:,| or| and) /.test(label.slice(leading.end, longest.start));
  return isList ? leading : longest;
}

/**
 * Sums `items` into a figure, or returns null when there are none.
 * @param {boolean|null} isAgreed Whether arithmetic agrees; null when nothing tests it.
 * @returns {Figure|null}
 */
export function buildFigure(items, isAgreed) {
  if (items.length === 0) {
    return null;
  }
  const spans = items.map(item => item.amount.span);
  const span = joinSpans(
    spans.filter(({ pageNumber }) => pageNumber === spans[0].pageNumber),
  );
  const isGuessed = items.some(item => item.amount.isGuessed);
  const testedConfidence =
    isAgreed && !isGuessed ? CONFIDENCE.verified : CONFIDENCE.uncertain;
  return {
    cents: sumItems(items),
    span,
    confidence:
      isAgreed === null && !isGuessed
        ? getReadingConfidence(span)
        : testedConfidence,
  };
}

/** Builds a money field for each figure of `figuresByName` that was found. */
export function buildFigureFields(figuresByName) {
  return Object.entries(figuresByName)
    .filter(([, figure]) => figure)
    .map(([name, { cents, confidence, span }]) =>
      buildMoneyField(name, cents, confidence, span),
    );
}

/** Returns a copy of `item` whose amount is `cents`. */
export function replaceCents(item, cents) {
  return { ...item, amount: { ...item.amount, cents } };
}
