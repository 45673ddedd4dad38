export { InvalidChangeError, applyChanges } from './apply-changes.js';
export { confirmValues, listConfirmBlockers } from './confirmation.js';
export { findEarningsMismatch } from './earnings-mismatch.js';
export { listLineTypes } from './line-types.js';
export {
  changesSchema,
  flagNoteSchema,
  lineFormSchema,
  transactionFormSchema,
} from './schemas.js';
export { formatOriginalValues, getLineCategoryLabel } from './row-changes.js';
