import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { DEFAULT_TEAM_NAME } from '../domain/teams/default-name.js';
import { getTeamRef } from '../platform/caller.js';

/** Creates a one-person team with no plan and returns the User fields that make its member the admin. */
export function createSoloTeam(transaction) {
  const teamId = randomUUID();
  transaction.create(getTeamRef(teamId), {
    name: DEFAULT_TEAM_NAME,
    planStatus: 'none',
    planTier: 'individual',
    seatLimit: 1,
    createdAt: FieldValue.serverTimestamp(),
  });
  return { teamId, role: 'admin' };
}
