export { buildLenderPack, redactFile } from './lender-pack.js';
