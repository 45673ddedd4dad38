export { assessIncome } from './assess-income.js';
export { listMissingValues } from './missing-values.js';
export {
  findComponentById,
  migrateInclusionOverrides,
  updateInclusionOverrides,
} from './overrides.js';
