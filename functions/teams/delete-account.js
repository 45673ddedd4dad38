import { getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import { writeAuditEvent } from '../applicants/audit-events.js';
import {
  purgeApplicant,
  startApplicantDeletion,
} from '../applicants/deletion.js';
import { getEmailIndexRef } from '../auth/accounts.js';
import { getUserRef, requireUser } from '../platform/caller.js';
import { database, firebaseApp } from '../platform/database.js';
import {
  readOwnedApplicants,
  transferApplicantsToAdmin,
  transferFullBatches,
} from './applicant-transfer.js';
import { deleteEmptyTeam, requireCanLeaveTeam } from './team-records.js';

async function deleteOwnedApplicants(user) {
  for (const { id } of await readOwnedApplicants(user)) {
    await startApplicantDeletion({ user, applicantId: id });
    await purgeApplicant(id);
  }
}

/** `admin` is undefined when the user is their team's only member. */
async function requireParties(userId, transaction) {
  const user = await requireUser(userId, transaction);
  const remainingMembers = await requireCanLeaveTeam(user, transaction);
  const admin = remainingMembers.find(member => member.role === 'admin');
  return { member: user, admin, actor: user };
}

/** Deletes the User record and returns the id of its team if that is now empty. */
async function deleteUserRecord(transaction, userId, transferredCount) {
  const parties = await requireParties(userId, transaction);
  const { member: user, admin } = parties;
  const applicants = await readOwnedApplicants(user, transaction);
  if (!admin && applicants.length > 0) {
    throw new HttpsError(
      'aborted',
      'An applicant was added while your account was being deleted. Try again.',
    );
  }
  transaction.delete(getUserRef(user.id));
  transaction.delete(getEmailIndexRef(user.email));
  if (!admin) {
    return user.teamId;
  }
  transferApplicantsToAdmin(transaction, applicants, parties);
  writeAuditEvent(transaction, {
    teamId: user.teamId,
    actor: user,
    action: 'accountDeleted',
    detail: { applicantCount: transferredCount + applicants.length },
  });
  return null;
}

/**
 * Deletes the caller's account. A member's applicants are the brokerage's
 * records and pass to its admin; a solo user's are deleted first, so that an
 * interrupted call can be repeated.
 */
export async function deleteAccount(payload, { user }) {
  const remainingMembers = await requireCanLeaveTeam(user);
  if (remainingMembers.length === 0) {
    await deleteOwnedApplicants(user);
  }
  const transferredCount = await transferFullBatches(transaction =>
    requireParties(user.id, transaction),
  );
  const emptyTeamId = await database.runTransaction(transaction =>
    deleteUserRecord(transaction, user.id, transferredCount),
  );
  if (emptyTeamId) {
    await deleteEmptyTeam(emptyTeamId);
  }
  await getAuth(firebaseApp).deleteUser(user.id);
}
