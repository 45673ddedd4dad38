import {
  getHorizontalOverlap,
  getLineGap,
  joinSpans,
  sliceSpan,
} from '../layout/index.js';
import { COLUMN_HEADINGS } from './vocabulary.js';

const AMOUNT_KEYS = ['debit', 'credit', 'amount'];
export const MONEY_KEYS = [...AMOUNT_KEYS, 'balance'];
const MAX_WRAP_GAP_LINES = 0.6;
const MAX_HEADING_WORD_COUNT = 5;
// How far a figure may lie beside a heading that it does not overlap.
const MAX_RIGHT_OFFSET_POINTS = 70;
const MAX_LEFT_OFFSET_POINTS = 20;
const MIN_COLUMN_SHARE = 0.06;
const CHARGES_HEADING = /^charges?\b/i;
// The last word of an unknown heading, such as "Cleared balance", is its key.
const HEAD_NOUN = /^(?!open|start|statement|end )\S+ (date|amount|balance)$/i;

/**
 * Finds the header rows of transaction tables.
 * @returns {Map<object, (Span & { key })[]>} The columns, by the row's parts.
 */
export function findTableHeaders(rowParts) {
  const headers = rowParts
    .map((parts, index) => [parts, readHeader(rowParts, index)])
    .filter(([, columns]) => columns);
  // Beside a dated table, "Description, Amount" heads a summary of fees.
  const datedHeaders = headers.filter(([, columns]) => hasKey(columns, 'date'));
  return new Map(datedHeaders.length > 0 ? datedHeaders : headers);
}

function hasKey(columns, ...keys) {
  return columns.some(column => keys.includes(column.key));
}

function isTextOnly(parts) {
  return parts.dates.length === 0 && parts.figures.length === 0;
}

function readHeader(rowParts, index) {
  const { row, texts } = rowParts[index];
  // A figure or date in a header row belongs to a panel beside the table.
  const minTextCount = isTextOnly(rowParts[index]) ? 2 : 3;
  if (texts.length < minTextCount || rowParts[index].figures.length > 1) {
    return null;
  }
  const nearCells = rowParts
    .slice(Math.max(index - 2, 0), index + 3)
    .filter(parts => parts.row === row || isTextOnly(parts))
    .map(parts => parts.row)
    .filter(other => other.pageNumber === row.pageNumber)
    .filter(other => getVerticalGap(other, row) < MAX_WRAP_GAP_LINES)
    .flatMap(other => other.cells);
  // Single-line headings can be centred between the two lines of wrapped ones.
  const offsetCells = nearCells.filter(
    cell =>
      getVerticalGap(cell, row) < 0 &&
      row.cells.every(own => getHorizontalOverlap(own, cell) <= 0),
  );
  const columns = [...row.cells, ...offsetCells]
    .flatMap(cell => readWrappedHeading(cell, nearCells) ?? splitHeadings(cell))
    .sort((first, second) => first.left - second.left);
  const isHeader =
    hasKey(columns, ...AMOUNT_KEYS) &&
    hasKey(columns, 'date', 'description') &&
    columns.filter(column => column.key).length >=
      Math.max(minTextCount, columns.length / 2) &&
    (isTextOnly(rowParts[index]) || hasKey(columns, 'date'));
  return isHeader ? keyFeeColumn(columns) : null;
}

// "Charges" heads the debits of a card, but fees when another column holds the debits.
function keyFeeColumn(columns) {
  const others = columns.filter(({ text }) => !CHARGES_HEADING.test(text));
  return hasKey(others, 'debit', 'amount') && hasKey(others, 'description')
    ? columns.map(column =>
        others.includes(column) ? column : { ...column, key: 'fee' },
      )
    : columns;
}

function getVerticalGap(first, second) {
  return Math.max(getLineGap(first, second), getLineGap(second, first));
}

function readWrappedHeading(cell, nearCells) {
  const stack = joinSpans(
    nearCells.filter(
      other => other === cell || getHorizontalOverlap(other, cell) > 0,
    ),
  );
  const match = COLUMN_HEADINGS.matchWhole(stack.text.replace(/AUD|A\$/g, ''));
  return match && { ...stack, key: match.key };
}

// Narrow columns put several headings in one cell. A unit such as "($)" stays with its heading.
function splitHeadings(span) {
  const match = COLUMN_HEADINGS.matchStart(span.text);
  if (!match) {
    return [
      { ...span, key: HEAD_NOUN.exec(span.text)?.[1].toLowerCase() ?? null },
    ];
  }
  const unit = /^(?:[^a-z]|AUD|A\$)*/i.exec(span.text.slice(match.end))[0];
  const end = match.end + unit.length;
  const rest = sliceSpan(span, end);
  const others = rest ? splitHeadings(rest) : [];
  if (others.every(heading => heading.key)) {
    return [{ ...sliceSpan(span, 0, end), key: match.key }, ...others];
  }
  const isShort = span.words.length <= MAX_HEADING_WORD_COUNT;
  return [{ ...span, key: isShort ? match.key : null }];
}

/**
 * Infers the money columns from where figures line up, for a table whose
 * headings are absent or unknown. A last column that shares its rows with
 * another is the balance. Returns null when there are no figures.
 */
export function inferColumns(rowParts) {
  const clusters = [];
  for (const { figures } of rowParts) {
    const spans = figures
      .filter(figure => !figure.isPlain && !figure.isInline)
      .map(figure => figure.span);
    for (const span of spans) {
      let cluster = clusters.find(
        other => getHorizontalOverlap(other, span) > 0,
      );
      if (!cluster) {
        cluster = { count: 0, sharedRowCount: 0 };
        clusters.push(cluster);
      }
      cluster.left = span.left;
      cluster.right = span.right;
      cluster.count += 1;
      cluster.sharedRowCount += spans.length > 1 ? 1 : 0;
      clusters.sort((first, second) => second.count - first.count);
    }
  }
  const columns = clusters
    .slice(0, 3)
    .filter(({ count }) => count >= MIN_COLUMN_SHARE * clusters[0].count)
    .sort((first, second) => first.left - second.left);
  return columns.length > 0 ? nameColumns(columns) : null;
}

function nameColumns(columns) {
  const last = columns.at(-1);
  const hasBalance =
    columns.length === 3 ||
    (columns.length === 2 && last.sharedRowCount * 2 > last.count);
  const amountColumnCount = columns.length - (hasBalance ? 1 : 0);
  const keys =
    amountColumnCount === 2
      ? ['debit', 'credit', 'balance']
      : ['amount', 'balance'];
  return columns.map(({ left, right }, index) => ({
    left,
    right,
    key: keys[index],
    isInferred: true,
  }));
}

/**
 * Returns the money column of `figure` as `{ key, isCertain, mayBeText }`, or
 * null when the figure is plainly part of the text.
 */
export function findMoneyColumn(columns, { span, isInline, isPlain }) {
  const getOverlap = column => getHorizontalOverlap(column, span);
  const nearest = columns.reduce((best, column) =>
    getOverlap(column) > getOverlap(best) ? column : best,
  );
  if (getOverlap(nearest) > 0) {
    return MONEY_KEYS.includes(nearest.key)
      ? {
          key: nearest.key,
          isCertain: !nearest.isInferred && !isInline,
          mayBeText: isInline,
        }
      : null;
  }
  if (isInline || isPlain) {
    return null;
  }
  // Figures are right-aligned, so one between two headings belongs to the left one.
  const [column] = [
    [columns.findLast(({ left }) => left < span.left), MAX_RIGHT_OFFSET_POINTS],
    [columns.find(({ left }) => left > span.left), MAX_LEFT_OFFSET_POINTS],
  ].find(
    ([other, maxOffset]) =>
      MONEY_KEYS.includes(other?.key) && -getOverlap(other) <= maxOffset,
  ) ?? [null];
  return (
    column && {
      key: column.key,
      isCertain: false,
      mayBeText: column.left > span.left,
    }
  );
}
