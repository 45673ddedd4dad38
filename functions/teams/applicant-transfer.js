import { HttpsError } from 'firebase-functions/https';
import { getUserName, writeAuditEvent } from '../applicants/audit-events.js';
import { getApplicantRef } from '../applicants/references.js';
import { database, readRecords } from '../platform/database.js';

export const APPLICANT_BATCH_SIZE = 200;

/** A commit is limited to 10 MiB, and an applicant takes about 2 KB with its audit event. */
export const MAX_MOVABLE_APPLICANTS = 2000;

/** Selects the `id` and `policyId` of each applicant that `user` owns in their current team. */
export function buildOwnedApplicantsQuery(user) {
  return database
    .collection('applicants')
    .where('teamId', '==', user.teamId)
    .where('ownerId', '==', user.id)
    .select('policyId');
}

export function readOwnedApplicants(user, transaction) {
  return readRecords(buildOwnedApplicantsQuery(user), transaction);
}

function updateApplicants(transaction, applicants, { fields, auditEvent }) {
  for (const { id } of applicants) {
    transaction.update(getApplicantRef(id), fields);
    writeAuditEvent(transaction, { ...auditEvent, applicantId: id });
  }
}

/** Makes `admin` the owner of the `applicants` of a `member` who is leaving. */
export function transferApplicantsToAdmin(
  transaction,
  applicants,
  { member, admin, actor },
) {
  updateApplicants(transaction, applicants, {
    fields: { ownerId: admin.id, ownerName: getUserName(admin) },
    auditEvent: {
      actor,
      action: 'ownerChanged',
      detail: { fromName: getUserName(member), toName: getUserName(admin) },
    },
  });
}

/**
 * Passes a leaving member's applicants to the admin, one full batch to a
 * transaction, and returns how many. The rest fit in the transaction that ends the
 * membership, so an interrupted action can be repeated.
 *
 * @param requireParties Reads `{ member, admin, actor }` in a transaction, or throws to refuse.
 */
export async function transferFullBatches(requireParties) {
  const transferBatch = async transaction => {
    const parties = await requireParties(transaction);
    const applicants = await readRecords(
      buildOwnedApplicantsQuery(parties.member).limit(APPLICANT_BATCH_SIZE),
      transaction,
    );
    const isFull = applicants.length === APPLICANT_BATCH_SIZE;
    if (isFull) {
      transferApplicantsToAdmin(transaction, applicants, parties);
    }
    return isFull;
  };
  let transferredCount = 0;
  while (await database.runTransaction(transferBatch)) {
    transferredCount += APPLICANT_BATCH_SIZE;
  }
  return transferredCount;
}

/**
 * Moves `applicants` into the `team` that their `owner` is joining. Batches would
 * leave some in a team without their owner if the joining then failed.
 */
export function moveApplicantsToTeam(transaction, applicants, { owner, team }) {
  if (applicants.length > MAX_MOVABLE_APPLICANTS) {
    throw new HttpsError(
      'failed-precondition',
      `You can bring up to ${MAX_MOVABLE_APPLICANTS} applicants to another team, and you have ${applicants.length}. Export and delete those you no longer need first.`,
      { reason: 'tooManyApplicants' },
    );
  }
  updateApplicants(transaction, applicants, {
    fields: { teamId: team.id },
    auditEvent: {
      actor: owner,
      action: 'teamChanged',
      detail: { teamName: team.name },
    },
  });
}
