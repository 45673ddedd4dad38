import { HttpsError } from 'firebase-functions/https';
import { requirePlanAndConsent } from '../applicants/access.js';
import { getUserName, readAuditEvents } from '../applicants/audit-events.js';
import {
  commitChange,
  createConflictError,
} from '../applicants/commit-change.js';
import { stageReassessment } from '../applicants/reassessment.js';
import { getReportRef } from '../applicants/references.js';
import { buildReportModel, getReportBlocker } from '../domain/reports/index.js';
import { getTeamRef } from '../platform/caller.js';
import { readRecord } from '../platform/database.js';
import { freezeEvidence } from './evidence.js';

async function stageReportModel(
  change,
  { assessedOn, timeZone, expectedIncomeCents },
) {
  const { applicant, user } = change;
  const [assessed, storedEvents, team] = await Promise.all([
    stageReassessment(change, { assessedOn }),
    readAuditEvents(applicant.id),
    readRecord(getTeamRef(applicant.teamId)),
  ]);
  const blocker = getReportBlocker(assessed);
  if (blocker) {
    throw new HttpsError('failed-precondition', blocker, {
      reason: 'reportBlocked',
    });
  }
  const version = assessed.applicant.reportCount + 1;
  change.updateApplicant({ reportCount: version });
  // Staged before the model is built, so that the report's own event ends its audit trail.
  change.addAuditEvent('reportGenerated', {
    version,
    annualIncomeCents: expectedIncomeCents,
  });
  const model = buildReportModel({
    ...assessed,
    auditEvents: [...storedEvents, ...change.auditEvents],
    version,
    preparer: { name: getUserName(user), teamName: team.name },
    timeZone,
  });
  if (model.annualIncomeCents !== expectedIncomeCents) {
    throw createConflictError(
      'The income has changed since this preview. Check the new total and generate again.',
    );
  }
  return model;
}

async function stageReport(change, payload) {
  const { applicantId, requestId: reportId } = payload;
  const existingReport = await readRecord(
    getReportRef({ applicantId, reportId }),
  );
  if (existingReport) {
    return { reportId, version: existingReport.version };
  }
  const model = await stageReportModel(change, payload);
  const { renderReportPdf } = await import('./pdf/index.js');
  const { fileKey, sizeBytes } = await change.createFile({
    mimeType: 'application/pdf',
    content: await renderReportPdf(model),
  });
  change.setRecord('reports', {
    id: reportId,
    applicantId,
    version: model.version,
    annualIncomeCents: model.annualIncomeCents,
    pdfKey: fileKey,
    sizeBytes,
    createdBy: change.user.id,
    createdByName: getUserName(change.user),
    createdAt: new Date().toISOString(),
    openFlagCount: model.openFlagCount,
    openRiskCount: model.openRiskCount,
    components: model.components,
    policy: model.policy,
    documentIds: model.documentIds,
    evidence: freezeEvidence(model.evidence),
  });
  return { reportId, version: model.version };
}

/**
 * Runs the checks again and freezes the assessment with its PDF as the next
 * version. `requestId` becomes the report's id, so a repeated request returns
 * the same report.
 */
export function generateReport(payload, { user }) {
  const { applicantId } = payload;
  return commitChange(
    { applicantId, user, precondition: requirePlanAndConsent },
    change => stageReport(change, payload),
  );
}
