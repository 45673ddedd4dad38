export { buildLenderPack, redactFile } from './lender-pack.js';
export { findTaxFileNumbers, scanTaxFileNumbers } from './tax-file-numbers.js';
