import { database, readRecord, readRecords } from '../platform/database.js';
import { deleteAllFiles } from '../storage/files.js';
import { requireOwner } from './access.js';
import { writeAuditEvent } from './audit-events.js';
import { getApplicantRef } from './references.js';

/** Longer than the timeout of any function that writes file chunks under an applicant. */
const IN_FLIGHT_WINDOW_MS = 60 * 60_000;

const tombstones = database.collection('deletedApplicants');

/**
 * Replaces the applicant record with a tombstone. From then on no client can
 * read the remaining records and no change can commit. `purgeApplicant` removes
 * them. Repeating the call has no further effect.
 */
export function startApplicantDeletion({ user, applicantId }) {
  const applicantRef = getApplicantRef(applicantId);
  const tombstoneRef = tombstones.doc(applicantId);
  return database.runTransaction(async transaction => {
    const tombstone = await readRecord(tombstoneRef, transaction);
    if (tombstone?.deletedBy === user.id) {
      return;
    }
    requireOwner(user, await readRecord(applicantRef, transaction));
    transaction.delete(applicantRef);
    transaction.create(tombstoneRef, {
      deletedBy: user.id,
      deletedAt: new Date(),
      isPurged: false,
    });
    writeAuditEvent(transaction, {
      teamId: user.teamId,
      actor: user,
      action: 'applicantDeleted',
    });
  });
}

/**
 * Deletes every record and file chunk under a tombstoned applicant. The sweep
 * repeats this until no upload that began before the deletion can still be running.
 */
export async function purgeApplicant(applicantId, now = new Date()) {
  const tombstoneRef = tombstones.doc(applicantId);
  const tombstone = await readRecord(tombstoneRef);
  if (!tombstone) {
    throw new Error(`Applicant ${applicantId} has no tombstone`);
  }
  await deleteAllFiles(applicantId);
  await database.recursiveDelete(getApplicantRef(applicantId));
  if (now - Date.parse(tombstone.deletedAt) > IN_FLIGHT_WINDOW_MS) {
    await tombstoneRef.update({ isPurged: true });
  }
}

export async function listUnpurgedApplicantIds() {
  const records = await readRecords(tombstones.where('isPurged', '==', false));
  return records.map(tombstone => tombstone.id);
}
