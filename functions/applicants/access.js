import { HttpsError } from 'firebase-functions/https';
import {
  createAccessDeniedError,
  requireActivePlan,
} from '../platform/caller.js';
import { readRecord } from '../platform/database.js';
import { getApplicantRef } from './references.js';

const isOwner = (user, applicant) =>
  applicant?.teamId === user.teamId && applicant.ownerId === user.id;

const isTeamAdmin = (user, applicant) =>
  applicant?.teamId === user.teamId && user.role === 'admin';

/** Refuses everyone but the owner, including the team's admin. `applicant` is null when it does not exist. */
export function requireOwner(user, applicant) {
  if (!isOwner(user, applicant)) {
    throw createAccessDeniedError();
  }
}

/** Refuses everyone but the owner and the team's admin, as firestore.rules does for records. */
export async function requireReadAccess(user, applicantId) {
  const applicant = await readRecord(getApplicantRef(applicantId));
  if (!isOwner(user, applicant) && !isTeamAdmin(user, applicant)) {
    throw createAccessDeniedError();
  }
}

/** The precondition of an edit. */
export async function requirePlan(applicant) {
  await requireActivePlan(applicant.teamId);
}

/** The precondition of an upload, an analysis or a report. */
export async function requirePlanAndConsent(applicant) {
  await requirePlan(applicant);
  if (!applicant.consentGiven) {
    throw new HttpsError(
      'failed-precondition',
      'Client consent required. Record it in the applicant’s details to continue.',
      { reason: 'consentMissing' },
    );
  }
}
