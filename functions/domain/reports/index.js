export { compareReports } from './compare-reports.js';
export { formatReferences } from './evidence-register.js';
export { findEvidenceDocument } from './frozen-evidence.js';
export { assessForReport } from './report-assessment.js';
export { buildReportModel, getReportBlocker } from './report-model.js';
