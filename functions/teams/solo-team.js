import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { getTeamRef } from '../platform/caller.js';

/** Creates a one-person team with no plan and returns the User fields that make its member the admin. */
export function createSoloTeam(transaction) {
  const teamId = randomUUID();
  transaction.create(getTeamRef(teamId), {
    name: 'My brokerage',
    planStatus: 'none',
    planTier: 'individual',
    seatLimit: 1,
    createdAt: FieldValue.serverTimestamp(),
  });
  return { teamId, role: 'admin' };
}
