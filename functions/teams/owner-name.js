import { getUserName } from '../applicants/audit-events.js';
import { getApplicantRef } from '../applicants/references.js';
import { getUserRef } from '../platform/caller.js';
import { database, readRecord } from '../platform/database.js';
import { readOwnedApplicants } from './applicant-transfer.js';

/** Sets `ownerName` on the user's applicants. It reads the current name, so late or repeated calls are harmless. */
export function copyNameToApplicants(userId) {
  return database.runTransaction(async transaction => {
    const user = await readRecord(getUserRef(userId), transaction);
    if (!user) {
      return;
    }
    for (const { id } of await readOwnedApplicants(user, transaction)) {
      transaction.update(getApplicantRef(id), { ownerName: getUserName(user) });
    }
  });
}
