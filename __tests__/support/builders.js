// Builders of plain domain records. Defaults describe one consistent applicant
// whose documents raise no flag on ASSESSED_ON. Every document builder takes
// `fields` (plain values; null omits a field), `confidences` (by field name),
// `lines` (appended) and any Document property, such as `status` or `id`.
export * from './builders/bank-statement.js';
export * from './builders/business.js';
export * from './builders/employment.js';
export * from './builders/records.js';
