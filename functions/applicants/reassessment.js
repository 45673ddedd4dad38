import { reconcileFlags, runChecks } from '../domain/checks/index.js';
import {
  assessIncome,
  migrateInclusionOverrides,
} from '../domain/income/index.js';
import { readApplicantRecords, stageDocuments } from './applicant-records.js';
import { resolveAssessmentDate } from './assessment-date.js';
import { getUserName } from './audit-events.js';
import { commitChange } from './commit-change.js';
import { stageFlags } from './flag-records.js';
import { readPolicy, stagePolicy } from './policy.js';
import { buildSummary } from './summary.js';

/**
 * The one reassessment step. It reads the applicant's records, lets
 * `editRecords(stored, { policy, assessedOn })` return new `documents` or
 * `flags`, and stages them with the income components, flags and counters that
 * follow from them. An edit and its consequences therefore commit together.
 * `queuedAt` is given when the edit stores the result of an analysis.
 */
export async function stageReassessment(
  change,
  { assessedOn, editRecords, queuedAt },
) {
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
  stageFlags(change, { storedFlags: stored.flags, reconciled, queuedAt });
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
