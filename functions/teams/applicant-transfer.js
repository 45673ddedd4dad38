import { getUserName, writeAuditEvent } from '../applicants/audit-events.js';
import { getApplicantRef } from '../applicants/references.js';
import { database, readRecords } from '../platform/database.js';

/** Returns the `id` and `policyId` of each applicant that `user` owns in their current team. */
export function readOwnedApplicants(user, transaction) {
  return readRecords(
    database
      .collection('applicants')
      .where('teamId', '==', user.teamId)
      .where('ownerId', '==', user.id)
      .select('policyId'),
    transaction,
  );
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

/** Moves `applicants` into the `team` that their `owner` is joining. */
export function moveApplicantsToTeam(transaction, applicants, { owner, team }) {
  updateApplicants(transaction, applicants, {
    fields: { teamId: team.id },
    auditEvent: {
      actor: owner,
      action: 'teamChanged',
      detail: { teamName: team.name },
    },
  });
}
