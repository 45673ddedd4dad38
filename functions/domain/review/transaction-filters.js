import { formatDate } from '../dates.js';
import { isLowConfidence } from '../documents/index.js';
import { formatAmountText } from '../money.js';

export const TRANSACTION_VIEWS = {
  // A row that the user edited stays in view, even when it is no longer a deposit.
  deposits: {
    label: 'Deposits',
    isIncluded: row => row.amountCents > 0 || row.corrected,
  },
  uncertain: { label: 'To check', isIncluded: isLowConfidence },
  all: { label: 'All', isIncluded: () => true },
};

function normaliseSearchText(text) {
  return text.toLowerCase().replace(/[$,]/g, '').trim();
}

/** The transactions in `view` whose description, date or amount contains `query`. */
export function filterTransactions(transactions, { view, query }) {
  const rows = transactions.filter(TRANSACTION_VIEWS[view].isIncluded);
  const searchText = normaliseSearchText(query);
  if (searchText === '') return rows;
  return rows.filter(row =>
    normaliseSearchText(
      `${row.description} ${formatDate(row.date)} ${formatAmountText(row.amountCents)}`,
    ).includes(searchText),
  );
}
