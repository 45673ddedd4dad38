import { HttpsError } from 'firebase-functions/https';
import { database, readRecord } from './database.js';

export const getUserRef = userId => database.collection('users').doc(userId);
export const getTeamRef = teamId => database.collection('teams').doc(teamId);

/** The one refusal for a record that is missing or belongs to someone else, so that neither can be told from the other. */
export function createAccessDeniedError() {
  return new HttpsError('permission-denied', 'Access denied');
}

/**
 * Reads the caller's User record. Team and role come from it and never from
 * token claims, so that removing a member takes effect at once.
 */
export async function requireUser(userId, transaction) {
  if (!userId) {
    throw new HttpsError('unauthenticated', 'Sign in to continue.');
  }
  const user = await readRecord(getUserRef(userId), transaction);
  if (!user) {
    throw createAccessDeniedError();
  }
  return user;
}

/** Reads the Team record and refuses paid work unless its plan is active. */
export async function requireActivePlan(teamId, transaction) {
  const team = await readRecord(getTeamRef(teamId), transaction);
  if (team?.planStatus !== 'active') {
    throw new HttpsError(
      'failed-precondition',
      'Your team needs an active plan to do this.',
      { reason: 'planInactive' },
    );
  }
  return team;
}
