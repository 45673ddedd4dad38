import { getLineGap } from '../layout/index.js';
import { createUnknownDate } from './illegible-dates.js';
import { getPrintedCents } from './row-parts.js';

const MAX_WRAP_GAP_LINES = 1.2;
// A gap this much wider than its neighbours is the padding between two table rows.
const MIN_PADDING_LINES = 0.25;
const MIN_STYLE_SHARE = 0.8;

/**
 * A transaction, or a row that only states a balance, with all of its lines.
 * @typedef {object} Entry
 * @property {TableLine[]} lines
 * @property {object[]} dates Its own, those of the nearest dated line above, or an unknown one.
 * @property {boolean} hasOwnDate
 * @property {string} description
 * @property {Figure|null} amount Null on a balance row, or when it was not legible.
 * @property {number|null} amountCents Set, with `signBasis`, by `applySigns`.
 * @property {number} feeCents A second amount of the row, which the balances may prove to be a fee.
 * @property {Figure|null} balance
 * @property {number|null} balanceCents
 * @property {string|null} balanceKey Which balance a balance row states.
 * @property {'regular'|'detached'|'excluded'} membership
 * @property {string|null} sectionKey
 * @property {string} outcome Set by `reconcileEntries`.
 */

/**
 * Groups table lines into entries, in printed order. Every line with an amount
 * anchors one entry, so identical transactions all remain.
 * @returns {Entry[]}
 */
export function groupEntries(tableLines) {
  const lines = clearDayTotals(tableLines);
  const anchorIndexes = listAnchorIndexes(lines);
  const style = detectStyle(lines, anchorIndexes);
  const boundaries = [...anchorIndexes, lines.length].map((next, index) =>
    findBoundary(lines, anchorIndexes[index - 1] ?? -1, next, style),
  );
  const inheritedDates = [];
  lines.forEach(({ dates }, index) => {
    inheritedDates.push(dates.length > 0 ? dates : inheritedDates[index - 1]);
  });
  return anchorIndexes.map((anchorIndex, index) => {
    let start = anchorIndex;
    while (start > boundaries[index] && isWrapped(lines, start)) {
      start -= 1;
    }
    let end = anchorIndex + 1;
    while (end < boundaries[index + 1] && isWrapped(lines, end)) {
      end += 1;
    }
    // A description can begin at the foot of the page before.
    const firstLine = lines[boundaries[index]];
    const isSplit =
      boundaries[index] < start &&
      isDated(firstLine) &&
      firstLine.text &&
      style.isAmountLast;
    return buildEntry(
      lines[anchorIndex],
      [...(isSplit ? [firstLine] : []), ...lines.slice(start, end)],
      inheritedDates[anchorIndex] ?? [createUnknownDate(null)],
    );
  });
}

/** Reports whether `entry` is a transaction in the body of the table. */
export function isPosted(entry) {
  return !entry.balanceKey && entry.membership === 'regular';
}

function isDated(line) {
  return line?.dates.length > 0;
}

function getGapAbove(lines, index) {
  const upper = lines[index - 1]?.row;
  const lower = lines[index]?.row;
  const isAdjacent =
    upper &&
    upper.pageNumber === lower?.pageNumber &&
    upper.index + 1 === lower.index;
  return isAdjacent ? getLineGap(upper, lower) : Infinity;
}

function isNearerAbove(lines, index) {
  return (
    getGapAbove(lines, index) + MIN_PADDING_LINES <
    getGapAbove(lines, index + 1)
  );
}

function isWrapped(lines, index) {
  return getGapAbove(lines, index) <= MAX_WRAP_GAP_LINES;
}

// Where dates head groups of rows, a figure beside the date sums up that day.
function clearDayTotals(lines) {
  const describedLines = lines.filter(line => line.amount && line.text);
  const isGrouped =
    describedLines.filter(line => !isDated(line)).length >
    MIN_STYLE_SHARE * describedLines.length;
  const isDayHeading = (line, index) =>
    isDated(line) &&
    (!line.text || line.labelKey === 'interim') &&
    // A date and a balance can also be the second line of a transaction.
    !(line.balance && isNearerAbove(lines, index));
  const dayHeadingCount = lines.filter(isDayHeading).length;
  if (!isGrouped || dayHeadingCount > 2 * describedLines.length) {
    return lines;
  }
  return lines.map((line, index) =>
    isDayHeading(line, index)
      ? { ...line, text: null, amount: null, balance: null, labelKey: null }
      : line,
  );
}

// A balance without an amount completes the transaction above, unless that has its own.
function listAnchorIndexes(lines) {
  const indexes = [];
  let isBalanceExpected = false;
  lines.forEach((line, index) => {
    if (line.amount || line.labelKey || (line.balance && !isBalanceExpected)) {
      indexes.push(index);
    }
    if (line.amount || line.balance) {
      isBalanceExpected = !line.balance;
    }
  });
  return indexes;
}

function detectStyle(lines, anchorIndexes) {
  const amountIndexes = anchorIndexes.filter(index => lines[index].amount);
  const isDatedText = line => isDated(line) && !line.amount && !line.labelKey;
  const aboveDateIndexes = amountIndexes.filter(
    index => !isDated(lines[index]) && isDatedText(lines[index + 1]),
  );
  const attachedDateCount = aboveDateIndexes.filter(index =>
    isNearerAbove(lines, index + 1),
  ).length;
  const amountFirstCount = amountIndexes.filter(
    index => isDated(lines[index]) && isPlainText(lines[index + 1]),
  ).length;
  const amountLastCount = lines.filter(
    line => isDatedText(line) && line.text,
  ).length;
  return {
    isDateBelow:
      aboveDateIndexes.length === amountIndexes.length ||
      attachedDateCount > MIN_STYLE_SHARE * amountIndexes.length,
    isAmountLast: amountLastCount * 2 > amountFirstCount,
  };
}

function isPlainText(line) {
  return Boolean(line?.text) && !isDated(line) && !line.amount && !line.balance;
}

// Returns the index of the first line that can belong to the anchor at `next`, not `previous`.
function findBoundary(lines, previous, next, style) {
  const indexes = Array.from(
    { length: next - previous },
    (_, offset) => previous + 1 + offset,
  );
  const datedIndex = indexes.findLast(index => isDated(lines[index]));
  // The gaps between OCR lines are too uneven to override a date.
  const startsAtDate =
    !style.isDateBelow &&
    datedIndex !== undefined &&
    (datedIndex < next || (lines[next].text && lines[next].row.isOcr));
  if (startsAtDate) {
    return datedIndex;
  }
  const gaps = indexes.map(index => getGapAbove(lines, index));
  const widestGap = gaps.reduce((widest, gap) => Math.max(widest, gap));
  const wideIndexes = indexes.filter(
    (_, offset) => gaps[offset] >= widestGap - MIN_PADDING_LINES,
  );
  return style.isAmountLast && !isDated(lines[next])
    ? wideIndexes[0]
    : wideIndexes.at(-1);
}

function buildEntry(anchor, lines, inheritedDates) {
  const balanceKey = anchor.labelKey === 'total' ? null : anchor.labelKey;
  const balance = balanceKey
    ? (anchor.balance ?? anchor.amount)
    : (lines.find(line => line.balance)?.balance ?? null);
  const ownDates = [anchor, ...lines].find(isDated)?.dates;
  return {
    lines,
    dates: ownDates ?? inheritedDates,
    hasOwnDate: Boolean(ownDates),
    description: lines
      .filter(line => line.text)
      .map(line => line.text.text)
      .join(' '),
    amount: balanceKey ? null : anchor.amount,
    amountCents: null,
    signBasis: null,
    feeCents: anchor.feeCents,
    balance,
    balanceCents: balance && getPrintedCents(balance),
    balanceKey,
    membership: lines.some(line => line.membership === 'excluded')
      ? 'excluded'
      : anchor.membership,
    sectionKey: anchor.sectionKey,
    outcome: 'untested',
  };
}
