import { isPosted } from './entries.js';

/**
 * Splits the entries of a statement into its accounts. Another account starts
 * at an opening balance that does not continue the rows above: one printed in
 * the table, or one from `summaryValues` after a closing balance is reached.
 * @returns {Entry[][]}
 */
export function splitAccounts(entries, summaryValues) {
  const isInSummary = (key, cents) =>
    summaryValues.some(value => value.key === key && value.cents === cents);
  const findOpeningCents = (entry, previousCents) => {
    if (entry.balanceKey === 'opening' && entry.membership !== 'detached') {
      return entry.balanceCents;
    }
    const impliedCents = entry.balanceCents - entry.amountCents;
    const isListed =
      isPosted(entry) &&
      isInSummary('closing', previousCents) &&
      isInSummary('opening', impliedCents);
    return isListed ? impliedCents : previousCents;
  };
  const lastPostedIndex = entries.findLastIndex(isPosted);
  const accounts = [[]];
  let hasPosted = false;
  let balanceCents = null;
  entries.forEach((entry, index) => {
    if (
      hasPosted &&
      index <= lastPostedIndex &&
      findOpeningCents(entry, balanceCents) !== balanceCents
    ) {
      accounts.push([]);
      hasPosted = false;
    }
    accounts.at(-1).push(entry);
    hasPosted ||= isPosted(entry);
    balanceCents = entry.balanceCents ?? balanceCents;
  });
  return accounts;
}
