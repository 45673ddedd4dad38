export { HIGHLIGHT_THRESHOLD_PCT, compareItems } from './compare-items.js';
export {
  listDocumentItems,
  listPeriodItems,
  selectDefaultItems,
} from './items.js';
export { summariseComparison } from './summary.js';
