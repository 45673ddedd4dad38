import { HttpsError } from 'firebase-functions/https';
import {
  createAccessDeniedError,
  getTeamRef,
  requireUser,
} from '../platform/caller.js';
import { database, readRecords } from '../platform/database.js';

export const invitationsCollection = database.collection('invitations');

export function readMembers(teamId, transaction) {
  return readRecords(
    database.collection('users').where('teamId', '==', teamId),
    transaction,
  );
}

export function readInvitations(teamId, transaction) {
  return readRecords(
    invitationsCollection.where('teamId', '==', teamId),
    transaction,
  );
}

/** The role is read inside the transaction, so a concurrent handover cannot be missed. */
export async function requireAdmin(userId, transaction) {
  const user = await requireUser(userId, transaction);
  if (user.role !== 'admin') {
    throw createAccessDeniedError();
  }
  return user;
}

/** Runs `update(transaction, admin)` if `userId` is the admin of their team. */
export function runAdminTransaction(userId, update) {
  return database.runTransaction(async transaction =>
    update(transaction, await requireAdmin(userId, transaction)),
  );
}

/** Returns the members who remain when `user` leaves. Refuses when they would have no admin. */
export async function requireCanLeaveTeam(user, transaction) {
  const members = await readMembers(user.teamId, transaction);
  const remainingMembers = members.filter(member => member.id !== user.id);
  if (user.role === 'admin' && remainingMembers.length > 0) {
    throw new HttpsError(
      'failed-precondition',
      'Make one of your team’s members the admin first.',
      { reason: 'adminHasMembers' },
    );
  }
  return remainingMembers;
}

/** Deletes a team whose last member has left, with its invitations, policies and audit events. */
export async function deleteEmptyTeam(teamId) {
  const invitations = await readInvitations(teamId);
  await Promise.all(
    invitations.map(({ id }) => invitationsCollection.doc(id).delete()),
  );
  await database.recursiveDelete(getTeamRef(teamId));
}
