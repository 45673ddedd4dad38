export { buildEvidenceChecklist, buildEvidenceRequest } from './checklist.js';
export { listCommitments } from './commitments.js';
export { compareSources } from './source-agreement.js';
