import { FieldPath } from 'firebase-admin/firestore';
import { getUserName } from '../applicants/audit-events.js';
import { getApplicantRef } from '../applicants/references.js';
import { getUserRef } from '../platform/caller.js';
import { database, readRecord, readRecords } from '../platform/database.js';
import {
  APPLICANT_BATCH_SIZE,
  buildOwnedApplicantsQuery,
} from './applicant-transfer.js';

/** Updates the batch of applicants after the id `cursor`. Returns the next cursor, or null after the last batch. */
async function copyNameToBatch(transaction, userId, cursor) {
  const user = await readRecord(getUserRef(userId), transaction);
  if (!user) {
    return null;
  }
  const query = buildOwnedApplicantsQuery(user)
    .orderBy(FieldPath.documentId())
    .limit(APPLICANT_BATCH_SIZE);
  const applicants = await readRecords(
    cursor ? query.startAfter(cursor) : query,
    transaction,
  );
  for (const { id } of applicants) {
    transaction.update(getApplicantRef(id), { ownerName: getUserName(user) });
  }
  return applicants.length === APPLICANT_BATCH_SIZE
    ? applicants.at(-1).id
    : null;
}

/** Sets `ownerName` on the user's applicants. It reads the current name, so late or repeated calls are harmless. */
export async function copyNameToApplicants(userId, cursor = null) {
  const nextCursor = await database.runTransaction(transaction =>
    copyNameToBatch(transaction, userId, cursor),
  );
  if (nextCursor) {
    await copyNameToApplicants(userId, nextCursor);
  }
}
