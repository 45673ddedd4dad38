import { reconcileFlags, runChecks } from '../domain/checks/index.js';
import {
  assessIncome,
  migrateInclusionOverrides,
} from '../domain/income/index.js';
import { readApplicantRecords, stageDocuments } from './applicant-records.js';
import { resolveAssessmentDate } from './assessment-date.js';
import { getUserName } from './audit-events.js';
import { commitChange } from './commit-change.js';
import { readPolicy, stagePolicy } from './policy.js';
import { buildSummary } from './summary.js';

/** Returns the `detail` that identifies `flag` in an audit event. */
export function buildFlagDetail({ id, code, title, documentId }) {
  return { flagId: id, code, title, documentId };
}

function stageFlags(change, storedFlags, { flags, reopened, withdrawn }) {
  change.replaceRecords('flags', storedFlags, flags);
  for (const flag of reopened) {
    change.addAuditEvent('flagReopened', buildFlagDetail(flag), {
      actor: null,
    });
  }
  for (const flag of withdrawn) {
    change.addAuditEvent('flagWithdrawn', buildFlagDetail(flag), {
      actor: null,
    });
  }
}

/**
 * The one reassessment step. It reads the applicant's records, lets
 * `editRecords(stored, { policy, assessedOn })` return new `documents` or
 * `flags`, and stages them with the income components, flags and counters that
 * follow from them. An edit and its consequences therefore commit together.
 */
export async function stageReassessment(change, { assessedOn, editRecords }) {
  const [stored, policy] = await Promise.all([
    readApplicantRecords(change.applicant.id),
    readPolicy(change.applicant),
  ]);
  const settings = {
    policy,
    assessedOn: resolveAssessmentDate(
      assessedOn ?? change.applicant.assessedOn,
    ),
  };
  const { documents, flags } = {
    ...stored,
    ...editRecords?.(stored, settings),
  };
  change.updateApplicant({
    inclusionOverrides: migrateInclusionOverrides(
      { applicant: change.applicant, documents, policy },
      stored.components,
    ),
  });
  const { applicant, user } = change;
  const input = { ...settings, applicant, documents };
  const assessment = assessIncome(input);
  const { findings } = runChecks({ ...input, assessment });
  const documentIds = documents.map(document => document.id);
  const reconciled = reconcileFlags(flags, findings, documentIds);

  stagePolicy(change, policy);
  stageDocuments(change, stored, documents);
  stageFlags(change, stored.flags, reconciled);
  change.replaceRecords(
    'incomeComponents',
    stored.components,
    assessment.components,
  );
  change.updateApplicant({
    ...(user && { ownerName: getUserName(user) }),
    assessedOn: input.assessedOn,
    reportCount: applicant.reportCount ?? 0,
    summary: buildSummary({ documents, flags: reconciled.flags, assessment }),
  });
  return { ...input, applicant: change.applicant, flags: reconciled.flags };
}

/** Reassesses an applicant on no user's behalf, after its form or its policy changed. */
export async function reassessApplicant({ applicantId }) {
  await commitChange({ applicantId, user: null }, change =>
    stageReassessment(change, {}),
  );
}
