import { sumBy } from '../../domain/collections.js';
import {
  buildMoneyField,
  CONFIDENCE,
  getReadingConfidence,
  joinSpansOnFirstPage,
} from '../layout/index.js';

// Returns round each line to whole dollars, so a total can be out by a few.
const MAX_ROUNDING_CENTS = 200;
const NEUTRAL_WORDS =
  /\b(?:what|your|the|this|for|year|of|is|was|were|gross|amount|income|received|estimated|payg|ytd|(?:comes?|came|amount(?:s|ed)) to|will be|total(?:led|ling)?)\b/gi;
const HINTED_KEYS = ['taxable', 'otherIncome', 'businessIncome', 'businessNet'];
const ALTERNATIVES = /^ or .*/;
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
 * `isWholeLabel` when the phrase is all that matters in it.
 */
export function keyItems(items, vocabulary) {
  return items
    .map(item => {
      const { label } = item;
      const wholeMatch =
        vocabulary.matchWhole(label) ??
        vocabulary.matchWhole(label.replace(TRAILING_NOTE, ''));
      const match = wholeMatch ?? matchPart(label, vocabulary);
      return {
        ...item,
        key: (match ?? matchLastCell(item, vocabulary))?.key ?? null,
        isWholeLabel: Boolean(wholeMatch) || isFullMatch(item, match),
      };
    })
    .map(keyHintedItem);
}

// A form can print a label on one line, and a hint with the amount on the next.
function keyHintedItem(item, index, items) {
  const [heading, next] = [items[index - 1], items[index + 1]];
  const isOnlyAmount =
    item.amount &&
    heading?.index === item.index - 1 &&
    heading.amounts.length === 0 &&
    !next?.amount;
  return !item.key &&
    !/\btax\b/i.test(item.label) &&
    isOnlyAmount &&
    heading.isWholeLabel &&
    HINTED_KEYS.includes(heading.key)
    ? { ...item, key: heading.key }
    : item;
}

/** Returns the key of the phrase of `vocabulary` that `label` is or contains, if any. */
export function findLabelKey(label, vocabulary) {
  return (vocabulary.matchWhole(label) ?? vocabulary.matchWithin(label))?.key;
}

/**
 * Reports whether nothing in an item's label can change the meaning of `match`.
 * In a sentence, only the words between the phrase and its amount count.
 */
export function isFullMatch({ sentence, label }, match) {
  if (!match) {
    return false;
  }
  const textBefore = sentence ? '' : label.slice(0, match.start);
  const textAfter = label.slice(match.end).replace(ALTERNATIVES, '');
  const otherText = `${textBefore} ${textAfter}`
    .replace(TRAILING_NOTE, '')
    .replace(NEUTRAL_WORDS, '');
  return !/\p{L}/u.test(otherText);
}

// A table can give each line's section in a column before its label.
function matchLastCell({ label, row }, vocabulary) {
  const cell = row.cells.findLast(({ text }) => label.endsWith(` ${text}`));
  return cell ? vocabulary.matchWhole(cell.text) : null;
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
 * The evidence for an `item` that no arithmetic tests, as `isAgreed` of `buildFigure`.
 * Returns false when another of `items` with its key has a different amount, or
 * when only part of its label is known and nothing repeats it. Otherwise null.
 */
export function testLabel(item, items) {
  const others = selectItems(items, item.key).filter(
    other => other.index !== item.index && other.amount.cents !== 0,
  );
  const isRepeat = other =>
    Math.abs(other.amount.cents) === Math.abs(item.amount.cents);
  return others.every(isRepeat) && (item.isWholeLabel || others.length > 0)
    ? null
    : false;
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
  const span = joinSpansOnFirstPage(items.map(item => item.amount.span));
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
