export { assessIncome } from './assess-income.js';
export { findComponentById, updateInclusionOverrides } from './components.js';
export { listMissingValues } from './missing-values.js';
