export * from './description.js';
export * from './field-definitions.js';
export * from './labels.js';
export * from './status.js';
export * from './values.js';
