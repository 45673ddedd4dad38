export { compareReports } from './compare-reports.js';
export { formatReferences } from './evidence-register.js';
export {
  DISCLAIMER,
  buildReportModel,
  getReportBlocker,
} from './report-model.js';
