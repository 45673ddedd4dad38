export { compareReports } from './compare-reports.js';
export {
  DISCLAIMER,
  buildReportModel,
  getReportBlocker,
} from './report-model.js';
