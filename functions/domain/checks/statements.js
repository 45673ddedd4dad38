import { groupBy, sortBy } from '../collections.js';
import {
  getCents,
  getText,
  getTransactions,
  isLowConfidence,
} from '../documents/index.js';

/** False when balances moved or are unknown and no transaction was read: that is a failed reading, not an empty account. */
export function hasReadTransactions(statement) {
  const openingCents = getCents(statement, 'openingBalance');
  return (
    getTransactions(statement).length > 0 ||
    (openingCents !== null &&
      openingCents === getCents(statement, 'closingBalance'))
  );
}

/**
 * True until the user confirms a statement whose rows the engine may have missed.
 * It marks both the period's end and any closing balance for that; an altered
 * balance leaves the period unmarked.
 */
export function isPartlyRead({ fields: { periodEnd, closingBalance } }) {
  return (
    isLowConfidence(periodEnd) &&
    (!closingBalance || isLowConfidence(closingBalance))
  );
}

/** True when `date` lies in the statement's period, or between its transactions when it prints none. */
export function isDateCovered(statement, date) {
  const transactions = getTransactions(statement);
  const periodStart = getText(statement, 'periodStart');
  const periodEnd = getText(statement, 'periodEnd');
  return (
    (periodStart
      ? periodStart <= date
      : transactions.some(row => row.date <= date)) &&
    (periodEnd ? periodEnd >= date : transactions.some(row => row.date >= date))
  );
}

/**
 * Every `{ statement, transaction }` that adds money, by date. A credit that two
 * overlapping statements both print is listed once; identical credits within one
 * statement are all kept.
 */
export function listCredits(statements) {
  const credits = statements.flatMap(statement =>
    getTransactions(statement)
      .filter(transaction => transaction.amountCents > 0 && transaction.date)
      .map(transaction => ({ statement, transaction })),
  );
  const distinctCredits = groupBy(
    credits,
    ({ transaction }) =>
      `${transaction.date}/${transaction.amountCents}/${transaction.balanceCents ?? transaction.description}`,
  ).flatMap(copies =>
    copies.filter(copy => copy.statement === copies[0].statement),
  );
  return sortBy(distinctCredits, credit => credit.transaction.date);
}
