import { HttpsError } from 'firebase-functions/https';
import { getUserName, writeAuditEvent } from '../applicants/audit-events.js';
import { createAccessDeniedError, getUserRef } from '../platform/caller.js';
import { database, readRecord } from '../platform/database.js';
import {
  readOwnedApplicants,
  transferApplicantsToAdmin,
  transferFullBatches,
} from './applicant-transfer.js';
import { createSoloTeam } from './solo-team.js';
import { requireAdmin, runAdminTransaction } from './team-records.js';

async function requireOtherMember(admin, userId, transaction) {
  const member = await readRecord(getUserRef(userId), transaction);
  if (member?.teamId !== admin.teamId) {
    throw createAccessDeniedError();
  }
  if (member.id === admin.id) {
    throw new HttpsError(
      'invalid-argument',
      'Choose another member of your team.',
    );
  }
  return member;
}

/** Ends the member's access, passes their applicants to the admin and leaves them in a new one-person team. */
export async function removeMember({ userId }, { user }) {
  const requireParties = async transaction => {
    const admin = await requireAdmin(user.id, transaction);
    const member = await requireOtherMember(admin, userId, transaction);
    return { member, admin, actor: admin };
  };
  const transferredCount = await transferFullBatches(requireParties);
  await database.runTransaction(async transaction => {
    const parties = await requireParties(transaction);
    const { member, admin } = parties;
    const applicants = await readOwnedApplicants(member, transaction);
    transferApplicantsToAdmin(transaction, applicants, parties);
    transaction.update(getUserRef(member.id), createSoloTeam(transaction));
    writeAuditEvent(transaction, {
      teamId: admin.teamId,
      actor: admin,
      action: 'memberRemoved',
      detail: {
        memberName: getUserName(member),
        applicantCount: transferredCount + applicants.length,
      },
    });
  });
}

/** Swaps roles, so that a team always has exactly one admin. */
export function transferAdminRole({ userId }, { user }) {
  return runAdminTransaction(user.id, async (transaction, admin) => {
    const member = await requireOtherMember(admin, userId, transaction);
    transaction.update(getUserRef(member.id), { role: 'admin' });
    transaction.update(getUserRef(admin.id), { role: 'member' });
    writeAuditEvent(transaction, {
      teamId: admin.teamId,
      actor: admin,
      action: 'adminChanged',
      detail: { toName: getUserName(member) },
    });
  });
}
