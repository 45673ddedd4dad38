export { InvalidChangeError, applyChanges } from './apply-changes.js';
export { confirmValues, listConfirmBlockers } from './confirmation.js';
export { findEarningsMismatch } from './earnings-mismatch.js';
export { listLineTypes } from './line-types.js';
export {
  changesSchema,
  flagNoteSchema,
  formatRateText,
  lineFormSchema,
  transactionFormSchema,
} from './schemas.js';
export { formatOriginalValues, getLineCategoryLabel } from './row-changes.js';
export { createRowItem, listReviewSections } from './sections.js';
export {
  TRANSACTION_VIEWS,
  filterTransactions,
} from './transaction-filters.js';
