import { APPLICANT_NAME, buildDocument, buildTransaction } from './records.js';

/** By default: 1 Oct to 6 Dec 2026, opening at $1,000. `transactions` are partial; balances follow from them. */
export function buildBankStatement({
  periodStart = '2026-10-01',
  periodEnd = '2026-12-06',
  transactions: partialTransactions = [{}],
  fields = {},
  ...overrides
} = {}) {
  const openingBalance = 100_000;
  let balanceCents = openingBalance;
  const transactions = partialTransactions.map(partial => {
    const transaction = buildTransaction(partial);
    balanceCents += transaction.amountCents;
    return { ...transaction, balanceCents, ...partial };
  });
  return buildDocument({
    kind: 'bankStatement',
    fields: {
      accountName: APPLICANT_NAME,
      periodStart,
      periodEnd,
      openingBalance,
      closingBalance: balanceCents,
      ...fields,
    },
    transactions,
    ...overrides,
  });
}
