import { getLineGap } from '../../layout/index.js';
import {
  isSameDateText,
  listLabelledDates,
  listOtherDates,
  rateDate,
} from './date-candidates.js';
import { findOwnCell } from './pairs.js';
import { isNearPeriodEnd } from './period.js';

const PAYMENT_WORDS =
  /paid|payable|payment|credit|deposit|bank|account|transfer|\beft\b|funds|money|remitted|lodged|\bpd\b|net pay|take.home/i;
const OTHER_PAYEE_WORDS = /super|contribution/i;
const CONTEXT_WORD_COUNT = 5;
const CONTEXT_ROW_COUNT = 3;

/** Finds the pay date as `{ date, span, confidence }`, given the period's `start` and `end`. */
export function findPayDate(pages, pairs, { start, end }) {
  const isPlausible = ({ date }) => !end || isNearPeriodEnd(date, end.date);
  const labelledDates = listLabelledDates(pairs, 'payDate', end?.date).filter(
    value => !(start && isSameDateText(value, start)),
  );
  if (labelledDates.length > 0) {
    const value = labelledDates.find(isPlausible) ?? labelledDates[0];
    const page = pages.find(
      ({ pageNumber }) => pageNumber === value.span.pageNumber,
    );
    return isSecondOfCombinedLabel(value.label, page)
      ? rateDate(findNextDateInRow(value.span, page) ?? value, false)
      : rateDate(value, isPlausible(value));
  }
  const claimedDates = [
    start,
    end,
    ...listLabelledDates(pairs, 'otherDate'),
  ].filter(Boolean);
  const isUnclaimed = value =>
    isPlausible(value) &&
    !isSuperDate(value, pages) &&
    !claimedDates.some(other => isSameDateText(value, other));
  const possibleDates = listLabelledDates(
    pairs,
    'possiblePayDate',
    end?.date,
  ).filter(isUnclaimed);
  const otherDates = listOtherDates(pages).filter(isUnclaimed);
  // Dates inside the period are those of shifts and leave.
  const onlyDate =
    end &&
    [otherDates, otherDates.filter(({ date }) => date > end.date)].find(
      values => new Set(values.map(({ date }) => date)).size === 1,
    )?.[0];
  const paidDate =
    [...possibleDates, ...otherDates].find(value =>
      isIntroducedAsPaid(value, pages),
    ) ??
    (onlyDate && isUnderPaymentWords(onlyDate, pages) ? onlyDate : undefined);
  return rateDate(
    paidDate ?? possibleDates[0] ?? onlyDate,
    paidDate !== undefined,
  );
}

// In "Run / Pay Date  16.11.2026 / 18.11.2026", `label` names the second value.
function isSecondOfCombinedLabel(label, page) {
  const { text } = findOwnCell({ ...label, page });
  return /^[a-z .]+(?:[/&]| and) ?$/i.test(
    text.slice(0, text.indexOf(label.text)),
  );
}

function findNextDateInRow(span, page) {
  const rows = page.rows.filter(
    row => getLineGap(row, span) < 0 && getLineGap(span, row) < 0,
  );
  return listOtherDates([{ rows }]).find(other => other.span.left > span.left);
}

function listRowsDownTo({ span }, pages) {
  const { rows } = pages.find(page => page.pageNumber === span.pageNumber);
  return rows.filter(row => row.top <= span.top);
}

// "Super will be paid to your fund on 25/11/2026"
function isSuperDate(value, pages) {
  const { cells } = listRowsDownTo(value, pages).at(-1);
  return /^(?:your |employer )?super/i.test(
    cells.findLast(cell => cell.left <= value.span.left)?.text,
  );
}

function isIntroducedAsPaid(value, pages) {
  const { words } = listRowsDownTo(value, pages).at(-1);
  const wordsBefore = words.filter(word => word.left < value.span.left);

  const text = [value.label, ...wordsBefore.slice(-CONTEXT_WORD_COUNT)]
    .map(span => span?.text ?? '')
    .join(' ');
  return PAYMENT_WORDS.test(text) && !OTHER_PAYEE_WORDS.test(text);
}

// A phone app prints "You were paid", the amount, and then the date on its own.
function isUnderPaymentWords(value, pages) {
  return listRowsDownTo(value, pages)
    .slice(-CONTEXT_ROW_COUNT)
    .some(row => PAYMENT_WORDS.test(row.text));
}
