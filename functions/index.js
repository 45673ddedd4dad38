import './platform/global-options.js';

// Each `functions.js` declares options only and imports its handlers on first
// use, so that an instance loads no library that its function does not run.
export * from './applicants/functions.js';
export * from './auth/functions.js';
export * from './documents/functions.js';
export * from './reports/functions.js';
export * from './storage/functions.js';
export * from './teams/functions.js';
