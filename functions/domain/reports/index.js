export { compareReports } from './compare-reports.js';
export { formatReferences } from './evidence-register.js';
export { buildReportModel, getReportBlocker } from './report-model.js';
