import {
  findCellAbove,
  findCellBelow,
  findPairs,
  sliceSpan,
  splitRow,
} from '../layout/index.js';
import { findDates } from '../text/index.js';
import { getPrintedCents, splitRowParts } from './row-parts.js';
import { SUMMARY_LABELS } from './vocabulary.js';

const MAX_LEAD_WORD_COUNT = 6;

/**
 * A labelled balance or total.
 * @typedef {{ key: string, cents: number, span: Span, date: object|null }} SummaryValue
 *   `date` is `{ date, span }` when the label gives one.
 */

/**
 * Lists the balances and totals that `page` prints outside its table, and
 * then every amount there under the key 'amount'.
 * @returns {SummaryValue[]}
 */
export function findSummaryValues(page) {
  const unlabelled = page.rows
    .flatMap(splitRow)
    .filter(token => token.figure?.isMoney)
    .map(span => ({
      key: 'amount',
      cents: span.figure.cents,
      span,
      date: null,
    }));
  return [...findLabelledValues(page), ...unlabelled];
}

function findLabelledValues(page) {
  return findPairs(page, SUMMARY_LABELS).flatMap(pair => {
    const spans = listValueSpans(page, pair);
    const inlineValue = spans.find(span => span.relation === 'inline');
    const date = spans.map(readDate).find(Boolean) ?? null;
    return selectAmountSpans(page, pair.label, spans.filter(readAmount)).map(
      span => ({
        key: pair.key,
        ...applyOverdrawnWording(readAmount(span), [inlineValue, span]),
        date,
      }),
    );
  });
}

function applyOverdrawnWording(amount, spans) {
  return spans.some(span => /overdrawn|in debit/i.test(span?.text))
    ? { ...amount, cents: -Math.abs(amount.cents) }
    : amount;
}

// With no amount beside it, a label is the caption of the nearer of the amounts under and over it.
function selectAmountSpans(page, label, spans) {
  const [valueSpan] = spans;
  const isBelow = valueSpan?.rowIndex > label.rowIndex;
  if (valueSpan && !isBelow) {
    // "Totals and closing balance" labels several amounts, and the ledger chooses among them.
    return spans.filter(span => !(span.rowIndex > label.rowIndex));
  }
  const above = findCellAbove(page, label);
  const isCaptionUnder =
    above &&
    readAmount(above) &&
    !(isBelow && valueSpan.top - label.bottom <= label.top - above.bottom);
  return isCaptionUnder ? [above] : listColumnCells(page, valueSpan);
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
