import { hasIsolatedBreaks } from './reconciliation.js';

// Looser than the parser of figures, so that it finds the amounts which that rejects.
const PRINTED_AMOUNT = /(?<![\d.])\d[\d,]*\.\d\d(?!\d|\.\d| ?%)/g;
const WORD = /\p{L}{3}/u;
const MAX_TRAILING_ROW_COUNT = 4;
const PAGE_BALANCE_KEYS = ['broughtForward', 'carriedForward'];

/**
 * Reports whether the engine may have missed or wrongly taken rows of `account`.
 * A break with no such explanation is in the document, and the checks must flag it.
 * @param {object} reading The result of `readAccounts` for `statement`.
 */
export function isPartlyRead(account, reading, statement) {
  return (
    !hasIsolatedBreaks(account) ||
    hasDoubtfulEntry(account) ||
    hasUnreadRow(account, reading, statement)
  );
}

// A contradicted row that differs in form from the confirmed ones may be pending or a total.
function hasDoubtfulEntry({ transactions }) {
  const confirmed = transactions.filter(isConfirmed);
  const isBalanceExpected =
    confirmed.length > 0 && confirmed.every(entry => entry.balance);
  const memberships = new Set([
    'regular',
    ...confirmed.map(entry => entry.membership),
  ]);
  return transactions.some(
    ({ outcome, signBasis, membership, balance }) =>
      outcome === 'contradicted' &&
      (signBasis === 'guessed' ||
        !memberships.has(membership) ||
        (isBalanceExpected && !balance)),
  );
}

function isConfirmed(entry) {
  return entry.outcome === 'confirmed';
}

// Lists the ranges of entries, in the shape of a Break, that no pair of balances proves complete.
function listUnprovenRanges({ breaks, opening, closing, transactions }) {
  const isProven = balance =>
    balance?.isConfirmed && !PAGE_BALANCE_KEYS.includes(balance.key);
  return [
    ...breaks,
    ...(isProven(opening) ? [] : [{ last: transactions.find(isConfirmed) }]),
    ...(isProven(closing)
      ? []
      : [{ first: transactions.findLast(isConfirmed) }]),
  ];
}

function hasUnreadRow(account, reading, statement) {
  const ranges = listUnprovenRanges(account);
  if (ranges.length === 0) {
    return false;
  }
  const indexByRow = new Map(
    statement.rowParts.map(({ row }, index) => [row, index]),
  );
  const listIndexes = (entry, fallbackIndex) =>
    entry?.lines?.map(({ row }) => indexByRow.get(row)) ?? [fallbackIndex];
  const oldestIndex = account.isNewestFirst ? Infinity : -Infinity;
  const unusedRows = listUnusedRows(reading, statement);
  return ranges.some(({ first, last, differenceCents }) => {
    const ends = [
      ...listIndexes(first, oldestIndex),
      ...listIndexes(last, -oldestIndex),
    ];
    return unusedRows.some(
      ({ index, magnitudes, mayBeTransaction }) =>
        index >= Math.min(...ends) &&
        index <= Math.max(...ends) &&
        (mayBeTransaction || magnitudes.includes(Math.abs(differenceCents))),
    );
  });
}

// Lists the rows with an amount that is neither a transaction, a balance nor a labelled total.
function listUnusedRows(
  { accounts, entries, summaryValues },
  { rowParts, headers },
) {
  const usedRows = collectFigureRows(
    accounts.flatMap(account => account.transactions),
  );
  const explainedRows = collectFigureRows(
    entries.filter(
      entry => entry.balanceKey || entry.membership === 'excluded',
    ),
  );
  const knownMagnitudes = new Set(
    [
      0,
      ...entries.map(entry => entry.balanceCents),
      ...summaryValues
        .filter(({ key }) => key !== 'amount')
        .map(({ cents }) => cents),
    ].map(Math.abs),
  );
  // The table starts at its header, its first transaction or a date that heads a group of rows.
  const firstIndex = rowParts.findIndex(
    parts =>
      headers.has(parts) ||
      usedRows.has(parts.row) ||
      parts.dates[0]?.span.text === parts.row.text,
  );
  const lastIndex = rowParts.findLastIndex(({ row }) => usedRows.has(row));
  return rowParts.flatMap(({ row, dates }, index) => {
    const magnitudes = usedRows.has(row)
      ? []
      : listMagnitudes(row).filter(cents => !knownMagnitudes.has(cents));
    if (magnitudes.length === 0) {
      return [];
    }
    const isInTable =
      index > firstIndex && index <= lastIndex + MAX_TRAILING_ROW_COUNT;
    const mayBeTransaction =
      !explainedRows.has(row) &&
      (dates.length > 0 || (isInTable && row.cells.some(isAmountCell)));
    return { index, magnitudes, mayBeTransaction };
  });
}

function collectFigureRows(entries) {
  return new Set(
    entries
      .flatMap(entry => entry.lines)
      .filter(line => line.amount || line.balance)
      .map(line => line.row),
  );
}

function listMagnitudes({ text }) {
  return (text.match(PRINTED_AMOUNT) ?? []).map(amount =>
    Number(amount.replace(/\D/g, '')),
  );
}

function isAmountCell(cell) {
  return !WORD.test(cell.text) && listMagnitudes(cell).length > 0;
}
