import { sumBy } from '../../domain/collections.js';
import { splitAccounts } from './account-boundaries.js';
import { chooseBalances, listBalanceCandidates } from './balances.js';
import { inferColumns } from './columns.js';
import { groupEntries, isPosted } from './entries.js';
import { orientLiability } from './liabilities.js';
import { maskRows } from './pages.js';
import {
  countConfirmed,
  isReadingReliable,
  reconcileEntries,
  solveMovement,
} from './reconciliation.js';
import { applySigns } from './signs.js';
import { findSummaryValues } from './summary.js';
import { readTable } from './table.js';
import { areDatesDescending } from './transaction-dates.js';

const MIN_DATED_ROW_COUNT = 5;

/**
 * The ledger of one account.
 * @typedef {object} Account
 * @property {object[]} transactions Reconciled entries, oldest first.
 * @property {boolean} isNewestFirst The printed order.
 * @property {SummaryValue|null} opening
 * @property {SummaryValue|null} closing
 * @property {Break[]} breaks
 */

/**
 * Reads the accounts of one statement. The printed headings are tried first,
 * then columns inferred from alignment, and the reading that the balances
 * confirm best is kept.
 * @returns {{ accounts: Account[], entries, summaryValues, summaryPages }}
 *   `summaryPages` are the outer pages without their transactions.
 */
export function readAccounts({ pages, rowParts, headers }) {
  let best = readLayout(pages, rowParts, { headers });
  if (best.accounts.every(isReadingReliable)) {
    return best;
  }
  const firstDatedIndex = rowParts.findIndex(({ dates }) => dates.length > 0);
  const columns = inferColumns(rowParts.slice(firstDatedIndex));
  for (const isStacked of columns ? [false, true] : []) {
    const reading = readLayout(pages, rowParts, { columns, isStacked });
    if (isBetterReading(reading.accounts, best.accounts)) {
      best = reading;
    }
  }
  return best;
}

// A reading must not score highest by confirming a few rows and leaving out the rest.
function isBetterReading(accounts, bestAccounts) {
  const bestRowCount = sumBy(
    bestAccounts,
    account => account.transactions.length,
  );
  const confirmedCount = sumBy(accounts, countConfirmed);
  return (
    bestRowCount === 0 ||
    confirmedCount >
      Math.max(sumBy(bestAccounts, countConfirmed), bestRowCount / 2)
  );
}

function readLayout(pages, rowParts, layout) {
  // With no header to mark where the table starts, the first date does.
  const entries = groupEntries(readTable(rowParts, layout)).filter(
    entry => layout.headers || entry.balanceKey || entry.dates[0].span,
  );
  detachUndatedTail(entries);
  applySigns(entries);
  const tableRows = new Set(
    entries
      .filter(isPosted)
      .flatMap(({ lines }) => lines.map(({ row }) => row)),
  );
  const summaryPages = pages
    .filter((_, index) => index < 2 || index >= pages.length - 2)
    .map(page => maskRows(page, row => tableRows.has(row)));
  const summaryValues = summaryPages.flatMap(findSummaryValues);
  const accounts = splitAccounts(entries, summaryValues).map(accountEntries =>
    orientLiability(readAccount(accountEntries, summaryValues), summaryPages),
  );
  return { accounts, entries, summaryValues, summaryPages };
}

// Where every other row has its own date, undated rows at the end are probably a summary.
function detachUndatedTail(entries) {
  const posted = entries.filter(isPosted);
  const datedCount = posted.findLastIndex(entry => entry.hasOwnDate) + 1;
  const isEveryRowDated =
    datedCount >= MIN_DATED_ROW_COUNT &&
    posted.slice(0, datedCount).every(entry => entry.hasOwnDate);
  for (const entry of isEveryRowDated ? posted.slice(datedCount) : []) {
    entry.membership = entry.balance ? 'regular' : 'detached';
  }
}

// The dates give the default order, and the balances override it.
function readAccount(entries, summaryValues) {
  const isNewestFirst = areDatesDescending(entries.filter(isPosted));
  const account = reconcileAccount(entries, summaryValues, isNewestFirst);
  if (account.breaks.length === 0) {
    return account;
  }
  const reversed = reconcileAccount(entries, summaryValues, !isNewestFirst);
  return countConfirmed(reversed) > countConfirmed(account)
    ? reversed
    : account;
}

function reconcileAccount(printedEntries, summaryValues, isNewestFirst) {
  const entries = isNewestFirst ? printedEntries.toReversed() : printedEntries;
  const candidates = listBalanceCandidates(entries, summaryValues);
  const { opening, closing } = chooseBalances(
    candidates,
    entries.filter(isPosted),
  );
  const { transactions, breaks } = reconcileEntries(entries, {
    openingCents: opening?.cents ?? null,
    closingCents: closing?.cents ?? null,
  });
  // A first amount that was derived from the opening balance cannot confirm it.
  const evidence = transactions.slice(
    transactions[0]?.outcome === 'derived' ? 1 : 0,
  );
  return {
    ...chooseBalances(candidates, evidence),
    transactions: testAgainstTotals(
      transactions.map(markRefutedSign),
      summaryValues,
    ),
    isNewestFirst,
    breaks,
  };
}

// An inferred column whose confirmed rows go the other way says nothing of the untested first row's sign.
function markRefutedSign(entry, index, transactions) {
  const isRefuted =
    index === 0 &&
    entry.outcome === 'untested' &&
    entry.signBasis === 'implied' &&
    entry.amount.key !== 'amount' &&
    transactions.some(
      ({ outcome, amount, amountCents }) =>
        outcome === 'confirmed' &&
        amount?.key === entry.amount.key &&
        amountCents * entry.amountCents < 0,
    );
  return isRefuted ? { ...entry, signBasis: 'guessed' } : entry;
}

// A listing without balances can still print the totals of its debits and credits.
function testAgainstTotals(transactions, summaryValues) {
  const [debits, credits] = ['totalDebits', 'totalCredits'].map(key =>
    summaryValues.find(value => value.key === key),
  );
  const isUntested = transactions.every(entry => entry.outcome === 'untested');
  if (!isUntested || !debits || !credits) {
    return transactions;
  }
  const movementCents = Math.abs(credits.cents) - Math.abs(debits.cents);
  return (
    solveMovement(transactions, movementCents) ??
    transactions.map(entry => ({ ...entry, outcome: 'contradicted' }))
  );
}
