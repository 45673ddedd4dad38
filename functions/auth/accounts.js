import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEvent } from '../applicants/audit-events.js';
import { getUserRef } from '../platform/caller.js';
import { database, readRecord } from '../platform/database.js';
import { createSoloTeam } from '../teams/solo-team.js';

/** The unique index from an email address to its `userId`. */
export function getEmailIndexRef(email) {
  return database.collection('emailIndex').doc(encodeURIComponent(email));
}

/** Returns the User record for `email`, or null. */
export async function findUserByEmail(email, transaction) {
  const indexEntry = await readRecord(getEmailIndexRef(email), transaction);
  return indexEntry && readRecord(getUserRef(indexEntry.userId), transaction);
}

/** Returns the user id for `email`. The first call creates the User and a one-person Team. */
export function ensureAccount(email) {
  return database.runTransaction(async transaction => {
    const existingUser = await findUserByEmail(email, transaction);
    if (existingUser) {
      return existingUser.id;
    }
    const userId = randomUUID();
    const membership = createSoloTeam(transaction);
    transaction.set(getEmailIndexRef(email), { userId });
    transaction.create(getUserRef(userId), {
      authSubject: userId,
      displayName: '',
      email,
      ...membership,
      createdAt: FieldValue.serverTimestamp(),
    });
    writeAuditEvent(transaction, {
      teamId: membership.teamId,
      actor: { id: userId, email },
      action: 'accountCreated',
    });
    return userId;
  });
}
