import { sumBy } from '../../domain/collections.js';
import { isPosted } from './entries.js';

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
  // A page's carried balance is the fallback only when no other is printed. Otherwise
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
  const amounts = summaryValues.filter(value => value.key === 'amount');
  const openings = listCandidates(
    leadingRows,
    laterInterims.length > 0 ? [...named, firstInterim] : named,
    ['opening', 'broughtForward', 'interim'],
  );
  return {
    amounts,
    openings:
      openings.length > 0
        ? openings
        : listUnlabelledOpenings(amounts, entries[firstIndex]),
    closings: listCandidates(
      trailingRows,
      [...named, ...laterInterims],
      ['closing', 'carriedForward', 'interim'],
    ),
  };
}

// An amount under an unknown label that leads to the first balance shows the first row's sign.
function listUnlabelledOpenings(amounts, firstEntry) {
  const isSignUnclear =
    firstEntry?.balance &&
    firstEntry.amountCents &&
    firstEntry.signBasis !== 'printed';
  return amounts.filter(
    ({ cents }) =>
      isSignUnclear &&
      Math.abs(firstEntry.balanceCents - cents) ===
        Math.abs(firstEntry.amountCents),
  );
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

export function sumAmounts(transactions) {
  return sumBy(transactions, entry => entry.amountCents ?? 0);
}

/**
 * Chooses the opening and closing candidates that `transactions` agree with,
 * else the best ranked. Each is null, or has `isConfirmed` and, when another
 * candidate differs, `hasConflictingCandidate`.
 */
export function chooseBalances({ openings, closings, amounts }, transactions) {
  const { openingCents, closingCents } = deriveBalances(transactions);
  const isLabelUnknown =
    openingCents === null && (openings.length === 0 || closings.length === 0);
  const pair = isLabelUnknown ? findBalancePair(amounts, transactions) : null;
  if (pair) {
    return pair;
  }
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

// Whatever their labels, the balances are the two amounts that differ by the net movement.
function findBalancePair(amounts, transactions) {
  const movementCents = sumAmounts(transactions);
  const creditCents = sumAmounts(
    transactions.filter(entry => entry.amountCents > 0),
  );
  // The totals of the debits and of the credits differ by it too.
  const [pair] = amounts
    .filter(closing => movementCents !== 0 && closing.cents !== creditCents)
    .flatMap(closing =>
      amounts
        .filter(
          ({ cents }) => cents !== 0 && cents + movementCents === closing.cents,
        )
        .map(opening => ({
          opening: { ...opening, isConfirmed: true },
          closing: { ...closing, isConfirmed: true },
        })),
    );
  return pair ?? null;
}

/** Returns a SummaryValue with the other sign. */
export function negateValue(value) {
  return { ...value, cents: 0 - value.cents };
}

function chooseCandidate(candidates, expectedCents) {
  // OCR can lose a minus sign, or read scan noise as one.
  const withOtherSigns = candidates
    .filter(({ span }) => span.isOcr)
    .map(negateValue);
  const confirmed = [...candidates, ...withOtherSigns].find(({ cents }) =>
    expectedCents.includes(cents),
  );
  const candidate = confirmed ?? candidates[0];
  const hasConflictingCandidate = candidates.some(
    ({ cents }) => cents !== candidate.cents,
  );
  return candidate
    ? { ...candidate, isConfirmed: Boolean(confirmed), hasConflictingCandidate }
    : null;
}
