export * from './flags.js';
export { runChecks } from './run-checks.js';
