import { sumBy } from '../../domain/collections.js';
import { sumAmounts } from './balances.js';

// Bounds the search for signs, and with it the chance of a coincidental total.
const MAX_SIGN_COMBINATIONS = 1024;
const MAX_ISOLATED_BREAK_COUNT = 2;
const MAX_ISOLATED_BREAK_SHARE = 0.2;
const MEMBERSHIP_TIERS = [
  ['regular'],
  ['regular', 'detached'],
  ['regular', 'detached', 'excluded'],
];

/**
 * A printed balance that does not follow from the one before it.
 * @typedef {object} Break
 * @property {Entry|null} first The entry of the earlier balance; null for the opening balance.
 * @property {Entry} last The entry of the later balance.
 * @property {number} differenceCents The movement that the rows between them lack.
 */

/**
 * Tests signed entries, oldest first, against each printed balance. The
 * balances resolve ambiguities: unclear signs, whether a fee is
 * charged on top of its row's amount, and whether a row outside the table is a
 * transaction. No printed figure is changed.
 *
 * @param {{ openingCents: number|null, closingCents: number|null }} balances
 * @returns {{ transactions: object[], breaks: Break[] }} Each transaction
 *   has an `outcome`: 'confirmed', 'contradicted', 'untested', or 'derived'
 *   when its amount was not legible and follows from the balances.
 */
export function reconcileEntries(entries, { openingCents, closingCents }) {
  const closingEntry = {
    balanceKey: 'closing',
    balanceCents: closingCents,
    membership: 'regular',
  };
  const segments = [];
  const breaks = [];
  let previousCents = openingCents;
  let previousEntry = null;
  let pending = [];
  for (const entry of [
    ...excludeAfterEnd(entries, closingCents),
    closingEntry,
  ]) {
    if (!entry.balanceKey) {
      pending.push(entry);
    }
    if (entry.balanceCents === null) {
      continue;
    }
    const solution =
      previousCents === null
        ? null
        : solveBalance(pending, previousCents, entry);
    if (solution || entry.membership === 'regular') {
      const transactions =
        solution?.transactions ??
        classifyUnreconciledEntries(pending, previousCents, entry.balanceCents);
      segments.push(transactions);
      if (!solution && previousCents !== null) {
        const differenceCents =
          entry.balanceCents - previousCents - sumAmounts(transactions);
        breaks.push({ first: previousEntry, last: entry, differenceCents });
      }
      previousEntry = entry;
      previousCents = solution?.balanceCents ?? entry.balanceCents;
      pending = [];
    } else if (!entry.balanceKey) {
      pending.pop();
    }
  }
  const hasBalances = segments.some(segment => segment.length > 0);
  const unreconciled = pending.filter(
    entry =>
      entry.membership === 'regular' ||
      (entry.membership === 'detached' && !hasBalances),
  );
  segments.push(setOutcome(unreconciled, 'untested'));
  return { transactions: segments.flat(), breaks };
}

// Figures after the running balance has reached the closing balance belong to something else.
function excludeAfterEnd(entries, closingCents) {
  const endIndex = entries.findLastIndex(
    entry =>
      entry.amount && entry.balance && entry.balanceCents === closingCents,
  );
  return entries.map((entry, index) =>
    endIndex !== -1 && index > endIndex
      ? { ...entry, membership: 'excluded' }
      : entry,
  );
}

function setOutcome(entries, outcome) {
  return (
    entries
      .filter(entry => entry.amountCents !== null)
      // No balance can verify a zero outside the table.
      .filter(
        entry => entry.amountCents !== 0 || entry.membership === 'regular',
      )
      .map(entry => ({ ...entry, outcome }))
  );
}

function solveBalance(entries, previousCents, balanceEntry) {
  const { balance, balanceCents } = balanceEntry;
  const readings = balance?.span.isOcr
    ? [balanceCents, -balanceCents]
    : [balanceCents];
  for (const cents of readings) {
    const transactions = solveMovement(entries, cents - previousCents);
    if (transactions) {
      const last = transactions.at(-1);
      if (last && last.balance === balance) {
        last.balanceCents = cents;
      }
      return { transactions, balanceCents: cents };
    }
  }
  return null;
}

/** Returns those of `entries` that sum to `movementCents`, confirmed, or null. */
export function solveMovement(entries, movementCents) {
  for (const memberships of MEMBERSHIP_TIERS) {
    const listed = entries.filter(entry =>
      memberships.includes(entry.membership),
    );
    const transactions =
      solveSigns(listed, movementCents) ?? solveFees(listed, movementCents);
    if (transactions) {
      return transactions;
    }
  }
  return null;
}

function solveSigns(entries, movementCents) {
  const transactions = setOutcome(entries, 'confirmed');
  const reversed = findSubset(
    transactions.filter(entry => entry.signBasis !== 'printed'),
    (sumAmounts(transactions) - movementCents) / 2,
  );
  for (const transaction of reversed ?? []) {
    transaction.amountCents *= -1;
  }
  return reversed && transactions;
}

// Solves with each row's fee debited as well as its amount. A row can have only a fee.
function solveFees(entries, movementCents) {
  const feeCents = sumBy(entries, entry => entry.feeCents);
  if (feeCents === 0) {
    return null;
  }
  const transactions = solveSigns(
    entries.map(entry =>
      entry.feeCents > 0
        ? { ...entry, amountCents: entry.amountCents ?? 0 }
        : entry,
    ),
    movementCents + feeCents,
  );
  return transactions?.map(entry => ({
    ...entry,
    amountCents: entry.amountCents - entry.feeCents,
  }));
}

// Searches breadth first, so the subset that sums to `targetCents` is the smallest.
function findSubset(entries, targetCents) {
  const queue = [{ subset: [], cents: 0, nextIndex: 0 }];
  for (const { subset, cents, nextIndex } of queue) {
    if (cents === targetCents) {
      return subset;
    }
    for (
      let index = nextIndex;
      index < entries.length && queue.length < MAX_SIGN_COMBINATIONS;
      index++
    ) {
      queue.push({
        subset: [...subset, entries[index]],
        cents: cents + entries[index].amountCents,
        nextIndex: index + 1,
      });
    }
  }
  return null;
}

function classifyUnreconciledEntries(entries, previousCents, balanceCents) {
  if (previousCents === null) {
    const regular = entries.filter(entry => entry.membership === 'regular');
    return setOutcome(regular, 'untested');
  }
  const listed = entries.filter(entry => entry.membership !== 'excluded');
  const transactions = setOutcome(listed, 'contradicted');
  const last = listed.at(-1);
  if (last?.amountCents !== null) {
    return transactions;
  }
  const amountCents = balanceCents - previousCents - sumAmounts(transactions);
  return [...transactions, { ...last, amountCents, outcome: 'derived' }];
}

/**
 * Reports whether a reconciled account was read correctly: it has no break, or
 * a few in a text layer that otherwise reconciles. Those are in the document,
 * and the checks must see them as printed. Any other break may be a misreading.
 */
export function isReadingReliable(account) {
  const isClearlyPrinted = entry =>
    entry.outcome === 'confirmed' ||
    (entry.signBasis === 'printed' &&
      entry.membership === 'regular' &&
      !entry.amount.span.isOcr);
  return (
    countConfirmed(account) > 0 &&
    account.transactions.every(isClearlyPrinted) &&
    hasIsolatedBreaks(account)
  );
}

/** Reports whether the breaks of `account` are too few to come from a misread layout. */
export function hasIsolatedBreaks(account) {
  return (
    account.breaks.length <=
    Math.max(
      MAX_ISOLATED_BREAK_COUNT,
      MAX_ISOLATED_BREAK_SHARE * countConfirmed(account),
    )
  );
}

export function countConfirmed({ transactions }) {
  return transactions.filter(entry => entry.outcome === 'confirmed').length;
}
