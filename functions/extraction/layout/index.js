export { findColumn } from './columns.js';
export {
  CONFIDENCE,
  getReadingConfidence,
  markUncertain,
} from './confidence.js';
export { readEntries } from './entries.js';
export { splitPaddedCells } from './padded-cells.js';
export {
  findCellAbove,
  findCellBelow,
  findCellOf,
  findPairs,
} from './pairs.js';
export {
  buildLines,
  buildMoneyField,
  buildTextField,
  getBoundingBox,
  indexFields,
} from './records.js';
export { buildLayoutPages, filterCells } from './rows.js';
export {
  createSpan,
  getAlignmentError,
  getHeight,
  getHorizontalOverlap,
  getLineGap,
  joinSpans,
  joinSpansOnFirstPage,
  sliceSpan,
} from './spans.js';
export { splitRow } from './tokens.js';
