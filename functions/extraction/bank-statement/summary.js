import { sumBy } from '../../domain/collections.js';
import {
  findCellBelow,
  findPairs,
  sliceSpan,
  splitRow,
} from '../layout/index.js';
import { findDates } from '../text/index.js';
import { isPosted } from './entries.js';
import { getPrintedCents, splitRowParts } from './row-parts.js';
import { SUMMARY_LABELS } from './vocabulary.js';

const MAX_LEAD_WORD_COUNT = 6;

/**
 * A labelled balance or total.
 * @typedef {{ key: string, cents: number, span: Span, date: object|null }} SummaryValue
 *   `date` is `{ date, span }` when the label gives one.
 */

/**
 * Lists the balances and totals that `page` prints outside its table.
 * @returns {SummaryValue[]}
 */
export function findSummaryValues(page) {
  return findPairs(page, SUMMARY_LABELS).flatMap(pair => {
    const spans = listValueSpans(page, pair);
    const valueSpan = spans.find(readAmount);
    const date = spans.map(readDate).find(Boolean) ?? null;
    const isBelow = valueSpan?.top > pair.label.bottom;
    return (isBelow ? listColumnCells(page, valueSpan) : [valueSpan])
      .filter(Boolean)
      .map(span => ({ key: pair.key, ...readAmount(span), date }));
  });
}

// A summary of several accounts has one amount under the label for each.
function listColumnCells(page, firstCell) {
  const cells = [];
  let cell = firstCell;
  while (cell && readAmount(cell)) {
    cells.push(cell);
    cell = findCellBelow(page, cell);
  }
  return cells;
}

// A date can stand between a label and its amount, beside the label or under it.
function listValueSpans(page, { label, values }) {
  const inlineValues = values.filter(value => value.relation === 'inline');
  const rightCells = page.rows[label.rowIndex].cells.filter(
    cell => cell.left > label.right,
  );
  const nextLabelIndex = rightCells.findIndex(
    cell => /^[a-z ]{5}/i.test(cell.text) && !readDate(cell),
  );
  const ownCells =
    nextLabelIndex === -1 ? rightCells : rightCells.slice(0, nextLabelIndex);
  const below = findCellBelow(page, label);
  const isQualifier = below && (readDate(below) || /^[a-z(]/.test(below.text));
  return [
    ...inlineValues,
    ...ownCells.map((cell, index) => ({
      ...cell,
      cells: ownCells.slice(index, index + 2),
    })),
    below,
    isQualifier ? findCellBelow(page, below) : null,
  ].filter(Boolean);
}

function readAmount(span) {
  const { figures } = splitRowParts({ cells: span.cells ?? [span] });
  const figure = figures.find(
    other => !other.isPlain && other.span.left === span.left,
  );
  if (figure) {
    return { cents: getPrintedCents(figure), span: figure.span };
  }
  const [first, second] = splitRow({ cells: [span] });
  const token = first.figure ? first : second;
  const isNearLabel =
    token === first ||
    (span.relation === 'inline' && first.words.length <= MAX_LEAD_WORD_COUNT);
  return token?.figure?.isMoney && isNearLabel
    ? { cents: token.figure.cents, span: token }
    : null;
}

function readDate(span) {
  const [found] = findDates(span.text);
  return (
    found && { date: found.date, span: sliceSpan(span, found.start, found.end) }
  );
}

function convertBalanceRow(entry, key) {
  return {
    key,
    cents: entry.balanceCents,
    span: entry.balance.span,
    date: entry.hasOwnDate ? entry.dates[0] : null,
  };
}

/**
 * Lists the candidates for the opening and closing balances, best first, from
 * the balance rows around `entries` (oldest first) and from `summaryValues`.
 */
export function listBalanceCandidates(entries, summaryValues) {
  const firstIndex = entries.findIndex(isPosted);
  const leadingRows =
    firstIndex === -1 ? entries : entries.slice(0, firstIndex);
  const trailingRows = entries.slice(entries.findLastIndex(isPosted) + 1);
  // A page's carried balance stands in only when no other is printed. Otherwise
  // it would agree with a reading that had missed the other pages.
  const listCandidates = (rows, values, keys) =>
    keys
      .map(key => [
        ...rows
          .filter(entry => entry.balanceKey === key)
          .map(entry => convertBalanceRow(entry, key)),
        ...values.filter(value => value.key === key),
      ])
      .find(candidates => candidates.length > 0) ?? [];
  // "Balance at" names both ends of the period, the earlier one first.
  const [firstInterim, ...laterInterims] = summaryValues.filter(
    value => value.key === 'interim',
  );
  const named = summaryValues.filter(value => value.key !== 'interim');
  return {
    openings: listCandidates(
      leadingRows,
      laterInterims.length > 0 ? [...named, firstInterim] : named,
      ['opening', 'broughtForward', 'interim'],
    ),
    closings: listCandidates(
      trailingRows,
      [...named, ...laterInterims],
      ['closing', 'carriedForward', 'interim'],
    ),
  };
}

/**
 * Returns the opening and closing balances that the running balances of
 * `transactions` (oldest first) imply, or nulls when they have none.
 */
export function deriveBalances(transactions) {
  const hasBalance = entry => entry.balanceCents !== null;
  const firstIndex = transactions.findIndex(hasBalance);
  const lastIndex = transactions.findLastIndex(hasBalance);
  if (firstIndex === -1) {
    return { openingCents: null, closingCents: null };
  }
  return {
    openingCents:
      transactions[firstIndex].balanceCents -
      sumAmounts(transactions.slice(0, firstIndex + 1)),
    closingCents:
      transactions[lastIndex].balanceCents +
      sumAmounts(transactions.slice(lastIndex + 1)),
  };
}

function sumAmounts(transactions) {
  return sumBy(transactions, entry => entry.amountCents ?? 0);
}

/**
 * Chooses the opening and closing candidates that `transactions` agree with,
 * else the best ranked. Each is null, or has `isConfirmed`.
 */
export function chooseBalances({ openings, closings }, transactions) {
  const { openingCents, closingCents } = deriveBalances(transactions);
  const movementCents = sumAmounts(transactions);
  // A credit card prints what is owed without a sign.
  const isOwing =
    openingCents === null &&
    movementCents !== 0 &&
    openings[0]?.cents - movementCents === closings[0]?.cents;
  if (isOwing) {
    const [opening, closing] = [openings[0], closings[0]].map(value => ({
      ...negateValue(value),
      isConfirmed: true,
    }));
    return { opening, closing };
  }
  const opening = chooseCandidate(
    openings,
    openingCents === null
      ? closings.map(({ cents }) => cents - movementCents)
      : [openingCents],
  );
  const closing = chooseCandidate(closings, [
    closingCents ?? (opening && opening.cents + movementCents),
  ]);
  return { opening, closing };
}

function negateValue(value) {
  return { ...value, cents: 0 - value.cents };
}

function chooseCandidate(candidates, expectedCents) {
  // OCR can lose a minus sign, or read a speck as one.
  const withOtherSigns = candidates
    .filter(({ span }) => span.isOcr)
    .map(negateValue);
  const confirmed = [...candidates, ...withOtherSigns].find(({ cents }) =>
    expectedCents.includes(cents),
  );
  const candidate = confirmed ?? candidates[0];
  return candidate ? { ...candidate, isConfirmed: Boolean(confirmed) } : null;
}
