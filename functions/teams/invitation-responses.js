import { HttpsError } from 'firebase-functions/https';
import { writeAuditEvent } from '../applicants/audit-events.js';
import { isTeamPolicyId } from '../applicants/policy.js';
import { listUnique } from '../domain/collections.js';
import { isInvitationPending } from '../domain/teams/seats.js';
import { getTeamRef, getUserRef, requireUser } from '../platform/caller.js';
import { database, readRecord } from '../platform/database.js';
import {
  moveApplicantsToTeam,
  readOwnedApplicants,
} from './applicant-transfer.js';
import {
  reassessPolicyApplicants,
  requestPolicyReassessment,
} from './policy-reassessment.js';
import {
  deleteEmptyTeam,
  invitationsCollection,
  readMembers,
  requireCanLeaveTeam,
} from './team-records.js';

async function requireOwnInvitation(user, invitationId, transaction) {
  const invitation = await readRecord(
    invitationsCollection.doc(invitationId),
    transaction,
  );
  if (invitation?.email !== user.email) {
    throw new HttpsError(
      'permission-denied',
      'This invitation is no longer available.',
    );
  }
  return invitation;
}

// The plan or the seat limit can change between an invitation and its acceptance.
async function requireJoinableTeam(invitation, transaction) {
  if (!isInvitationPending(invitation)) {
    throw new HttpsError(
      'failed-precondition',
      'This invitation has expired. Ask the team’s admin to resend it.',
      { reason: 'invitationExpired' },
    );
  }
  const team = await readRecord(getTeamRef(invitation.teamId), transaction);
  const members = await readMembers(invitation.teamId, transaction);
  if (team?.planStatus !== 'active' || members.length === 0) {
    throw new HttpsError(
      'failed-precondition',
      'That team has no active plan. Ask its admin to renew it.',
      { reason: 'teamInactive' },
    );
  }
  if (members.length >= team.seatLimit) {
    throw new HttpsError(
      'resource-exhausted',
      'That team has no free seat. Ask its admin to add one.',
      { reason: 'seatLimit' },
    );
  }
  return team;
}

async function joinTeam(
  transaction,
  userId,
  { invitationId, sharesApplicants },
) {
  const user = await requireUser(userId, transaction);
  const invitation = await requireOwnInvitation(
    user,
    invitationId,
    transaction,
  );
  const team = await requireJoinableTeam(invitation, transaction);
  const remainingMembers = await requireCanLeaveTeam(user, transaction);
  const applicants = await readOwnedApplicants(user, transaction);
  if (applicants.length > 0 && !sharesApplicants) {
    throw new HttpsError(
      'failed-precondition',
      `The admin of ${team.name} will see your applicants. Confirm this to join.`,
      {
        reason: 'applicantsNotAcknowledged',
      },
    );
  }
  transaction.update(getUserRef(user.id), { teamId: team.id, role: 'member' });
  transaction.delete(invitationsCollection.doc(invitationId));
  moveApplicantsToTeam(transaction, applicants, { owner: user, team });
  // The previous team's policies do not apply in the new team.
  const policyIds = listUnique(
    applicants.map(({ policyId }) => policyId).filter(isTeamPolicyId),
  );
  for (const policyId of policyIds) {
    requestPolicyReassessment(transaction, policyId);
  }
  const detail = { applicantCount: applicants.length };
  writeAuditEvent(transaction, {
    teamId: user.teamId,
    actor: user,
    action: 'memberLeft',
    detail,
  });
  writeAuditEvent(transaction, {
    teamId: team.id,
    actor: user,
    action: 'memberJoined',
    detail,
  });
  return {
    policyIds,
    emptyTeamId: remainingMembers.length === 0 ? user.teamId : null,
  };
}

/** Moves the user and their applicants into the inviting team, in one transaction. */
export async function acceptInvitation(payload, { user }) {
  const { policyIds, emptyTeamId } = await database.runTransaction(
    transaction => joinTeam(transaction, user.id, payload),
  );
  if (emptyTeamId) {
    await deleteEmptyTeam(emptyTeamId);
  }
  for (const policyId of policyIds) {
    await reassessPolicyApplicants(policyId);
  }
}

export function declineInvitation({ invitationId }, { user }) {
  return database.runTransaction(async transaction => {
    const { teamId, email } = await requireOwnInvitation(
      user,
      invitationId,
      transaction,
    );
    transaction.delete(invitationsCollection.doc(invitationId));
    writeAuditEvent(transaction, {
      teamId,
      actor: null,
      action: 'invitationDeclined',
      detail: { email },
    });
  });
}
