import {
  findColumn,
  getHorizontalOverlap,
  getLineGap,
  joinSpans,
} from '../layout/index.js';
import { findDateRange } from '../text/index.js';
import { findMoneyColumn } from './columns.js';
import { findIllegibleDate } from './illegible-dates.js';
import { ROW_LABELS, WHOLE_ROW_LABELS } from './vocabulary.js';

const MAX_DATE_OFFSET_POINTS = 6;
const MAX_STACK_GAP_LINES = 0.9;
const MISREAD_AMOUNT = /^\D*[\d,]{1,6}\D?\d\d\D*$/;
const BALANCE_CAPTION = /^(?:running )?bal(?:ance)?[.:]?$/i;

/**
 * One printed row, read against the columns in force.
 * @typedef {object} TableLine
 * @property {object} row
 * @property {object[]} dates
 * @property {Span|null} text
 * @property {(Figure & { key, isCertain, mayBeText })|null} amount
 * @property {number} feeCents The magnitude of a second amount that may be a fee, or 0.
 * @property {Figure|null} balance
 * @property {string|null} labelKey Set on a balance or total row: a key of ROW_LABELS.
 * @property {'regular'|'detached'|'excluded'} membership Set by `readTable`.
 * @property {string|null} sectionKey Set by `readTable`: a key of SECTION_HEADINGS.
 * @property {boolean} isUnderHeader Set by `readTable`.
 */

/**
 * Reads the parts of a row as a line of the table.
 * @param {TableLine|null} stackedLine The line above, when a balance may be
 *   printed under its amount instead of beside it.
 * @returns {TableLine}
 */
export function readTableLine(parts, columns, stackedLine) {
  const illegibleDate = findIllegibleDate(parts, columns);
  const dates = illegibleDate ? [illegibleDate] : selectDates(parts, columns);
  const spans = parts.dates
    .filter(date => !dates.includes(date))
    .map(date => date.span);
  const columnAmounts = [];
  let balance = null;
  const caption = parts.texts.find(span => BALANCE_CAPTION.test(span.text));
  for (const figure of parts.figures) {
    const column = isIsolatedNumber(figure, parts)
      ? null
      : findMoneyColumn(columns, figure);
    const isCaptionedBalance = figure.isInline && Boolean(caption);
    if (!column && !isCaptionedBalance) {
      spans.push(figure.span);
    } else if (
      isCaptionedBalance ||
      column.key === 'balance' ||
      isUnderAmount(figure, stackedLine)
    ) {
      balance = figure;
    } else {
      columnAmounts.push(Object.assign(column, figure));
    }
  }
  // A zero can fill the unused one of the debit and credit columns.
  const amounts = columnAmounts.filter(amount => amount.magnitudeCents > 0);
  spans.push(
    ...parts.texts.filter(
      span =>
        span !== caption &&
        !(span.right <= illegibleDate?.span.right) &&
        isDescriptive(span, columns),
    ),
  );
  spans.sort((first, second) => first.left - second.left);
  const amount =
    amounts.at(-1) ?? columnAmounts.find(({ isPlain }) => !isPlain) ?? null;
  const line = {
    row: parts.row,
    dates,
    text: spans.length > 1 ? joinSpans(spans) : (spans[0] ?? null),
    amount,
    feeCents: findFee(parts, columns, { amount, balance })?.magnitudeCents ?? 0,
    balance,
    labelKey: null,
    membership: 'regular',
    sectionKey: null,
    isUnderHeader: false,
  };
  line.labelKey = isSummaryRow(parts) ? 'total' : findLabelKey(line, amounts);
  return line;
}

// A fee is under its own heading or an unknown one.
function findFee({ figures }, columns, { amount, balance }) {
  return figures.find(
    ({ span, isInline, isPlain, magnitudeCents }) =>
      span !== amount?.span &&
      span !== balance?.span &&
      !isInline &&
      !isPlain &&
      magnitudeCents > 0 &&
      (findColumn(columns, span)?.key ?? 'fee') === 'fee',
  );
}

function selectDates({ row, dates, figures }, columns) {
  // An unknown heading may head dates too.
  const dateColumns = columns.filter(
    ({ key }) => key === 'date' || key === null,
  );
  if (dates.length === 0 || (figures.length === 0 && isPeriodRow(row))) {
    return [];
  }
  if (!columns.some(({ key }) => key === 'date')) {
    return dates;
  }
  return dates.filter(
    ({ span }) =>
      span.left < columns[0].left ||
      dateColumns.some(
        column => getHorizontalOverlap(column, span) > -MAX_DATE_OFFSET_POINTS,
      ),
  );
}

function isPeriodRow(row) {
  return row.cells.some(cell => findDateRange(cell.text)?.start === 0);
}

// A page number or a year can stand under a money column.
function isIsolatedNumber({ isPlain, span }, { dates, figures, texts }) {
  const isMisreadAmount =
    span.isOcr && texts.length > 0 && MISREAD_AMOUNT.test(span.text);
  return (
    isPlain && dates.length === 0 && figures.length === 1 && !isMisreadAmount
  );
}

function isUnderAmount(figure, line) {
  return (
    Boolean(line?.amount) &&
    line.row.pageNumber === figure.span.pageNumber &&
    getLineGap(line.amount.span, figure.span) < MAX_STACK_GAP_LINES
  );
}

// A dash fills an empty column, and a category is the bank's guess, not the payer's words.
function isDescriptive(span, columns) {
  const category = columns.find(column => column.key === 'category');
  const isCategory = category && getHorizontalOverlap(category, span) > 0;
  return /[\p{L}\d]/u.test(span.text) && !isCategory;
}

// The values under "Opening balance, Money in, Money out, Closing balance".
function isSummaryRow({ dates, figures, texts }) {
  return (
    dates.length === 0 &&
    texts.length === 0 &&
    figures.filter(figure => figure.magnitudeCents > 0 && !figure.isPlain)
      .length > 2
  );
}

function findLabelKey({ dates, text, amount, balance }, amounts) {
  if (!amount && !balance) {
    return null;
  }
  const hasBothDirections = new Set(amounts.map(({ key }) => key)).size > 1;
  const isCompleteTransaction =
    dates.length > 0 &&
    amounts.length === 1 &&
    balance !== null &&
    balance.magnitudeCents !== amount.magnitudeCents;
  if (isCompleteTransaction) {
    return null;
  }
  if (hasBothDirections && !balance) {
    return 'total';
  }
  const label = text?.text ?? '';
  const matchLabel = amount ? ROW_LABELS.matchStart : ROW_LABELS.matchWithin;
  const match = matchLabel(label) ?? WHOLE_ROW_LABELS.matchWhole(label);
  const isTotal =
    hasBothDirections || (dates.length === 0 && /\btotals?$/i.test(label));
  return match?.key ?? (isTotal ? 'total' : null);
}
