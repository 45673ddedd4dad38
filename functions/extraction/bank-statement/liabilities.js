import { negateValue } from './balances.js';
import { LIABILITY_LABELS } from './vocabulary.js';

const REPAYMENT = /repayment|payment (?:received|from)|thank ?you|refund/i;

/**
 * A card or loan can print what is owed as positive, so that its balances
 * confirm a repayment as a debit. Returns such an `account` with every sign
 * reversed, and any other as it is.
 */
export function orientLiability(account, summaryPages) {
  const { transactions, opening, closing } = account;
  const debits = transactions.filter(entry => entry.amountCents < 0);
  const repaymentCount = debits.filter(entry =>
    REPAYMENT.test(entry.description),
  ).length;
  const isReversed =
    repaymentCount * 2 > debits.length &&
    summaryPages.some(page =>
      page.rows.some(row => LIABILITY_LABELS.matchWithin(row.text)),
    );
  if (!isReversed) {
    return account;
  }
  return {
    ...account,
    opening: opening && negateValue(opening),
    closing: closing && negateValue(closing),
    transactions: transactions.map(entry => ({
      ...entry,
      amountCents: 0 - entry.amountCents,
      balanceCents: entry.balanceCents && -entry.balanceCents,
    })),
  };
}
