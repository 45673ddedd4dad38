import { groupBy, sumBy } from '../../domain/collections.js';

/** From the second pay of a year, its total is about twice one pay or more. */
export const MIN_YTD_RATIO = 1.6;

/** Returns the size of an item's amount. Payslips print tax and deductions with either sign. */
export function getMagnitude(item) {
  return Math.abs(item.amount.cents);
}

/** Sums the sizes of the year-to-date figures of `items`. */
export function sumYtd(items) {
  return sumBy(items, item => Math.abs(item.ytd?.cents ?? 0));
}

/** Reports whether an item's amount has no cents, as tax and study loan repayments have none. */
export function isWholeDollars(item) {
  return item.amount.cents % 100 === 0;
}

/** Returns the first of `values` with the highest score, or undefined when there is none. */
export function findBest(values, getScore) {
  return [...values].sort(
    (first, second) => getScore(second) - getScore(first),
  )[0];
}

/** Groups `items` by the table that they stand in, in reading order. */
export function groupByBlock(items) {
  return groupBy(items, item => item.block);
}

/** Drops each item that repeats the amount of one in an earlier table, as a summary does. */
export function dropRepeats(items) {
  return items.filter(
    (item, index) =>
      !items
        .slice(0, index)
        .some(
          other =>
            other.block !== item.block &&
            getMagnitude(other) === getMagnitude(item),
        ),
  );
}

/**
 * Finds the fewest `changes`, at most two, whose `deltaCents` add up to exactly `gapCents`.
 * Any more would let unrelated figures add up by chance.
 * @param {{ items: object[], deltaCents: number }[]} changes
 * @returns {object[]|null} Null when no such changes exist.
 */
export function findClosingChanges(changes, gapCents) {
  if (gapCents === 0) {
    return [];
  }
  const single = changes.find(change => change.deltaCents === gapCents);
  if (single) {
    return [single];
  }
  for (const [index, first] of changes.entries()) {
    const second = changes.find(
      (other, otherIndex) =>
        otherIndex > index &&
        first.deltaCents + other.deltaCents === gapCents &&
        !other.items.some(item => first.items.includes(item)),
    );
    if (second) {
      return [first, second];
    }
  }
  return null;
}

/** Reports whether the text of `span` has a figure with two decimals. */
export function hasAmount(span) {
  return /\d\.\d\d(?![\d.])/.test(span.text);
}
