import { writeAuditEvent } from '../applicants/audit-events.js';
import { getTeamRef } from '../platform/caller.js';
import {
  invitationsCollection,
  readInvitations,
  runAdminTransaction,
} from './team-records.js';

/** Also renames the team in its invitations, since an invited user cannot read the Team record. */
export function renameTeam({ name }, { user }) {
  return runAdminTransaction(user.id, async (transaction, admin) => {
    for (const { id } of await readInvitations(admin.teamId, transaction)) {
      transaction.update(invitationsCollection.doc(id), { teamName: name });
    }
    transaction.update(getTeamRef(admin.teamId), { name });
    writeAuditEvent(transaction, {
      teamId: admin.teamId,
      actor: admin,
      action: 'teamRenamed',
      detail: { name },
    });
  });
}
