import { randomUUID } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import { getUserName, writeAuditEvent } from '../applicants/audit-events.js';
import {
  INVITATION_LIFETIME_DAYS,
  countTakenSeats,
} from '../domain/teams/seats.js';
import {
  createAccessDeniedError,
  requireActivePlan,
} from '../platform/caller.js';
import { readRecord } from '../platform/database.js';
import { sendEmail } from '../platform/mailer.js';
import { consumeRateLimit } from '../platform/rate-limit.js';
import {
  invitationsCollection,
  readInvitations,
  readMembers,
  runAdminTransaction,
} from './team-records.js';

const DAY_MS = 24 * 60 * 60_000;
/** An expired invitation stays listed, so that it can be resent, until a TTL policy deletes it. */
const RETENTION_DAYS = 30;
const MAX_INVITATIONS_PER_HOUR = 60;

async function requireTeamInvitation(admin, invitationId, transaction) {
  const invitation = await readRecord(
    invitationsCollection.doc(invitationId),
    transaction,
  );
  if (invitation?.teamId !== admin.teamId) {
    throw createAccessDeniedError();
  }
  return invitation;
}

function requireInvitable(email, { team, members, invitations }) {
  if (members.some(member => member.email === email)) {
    throw new HttpsError('already-exists', 'They’re already in your team.');
  }
  if (invitations.some(invitation => invitation.email === email)) {
    throw new HttpsError(
      'already-exists',
      'They’ve already been invited. You can resend the invitation.',
    );
  }
  if (countTakenSeats({ members, invitations }) >= team.seatLimit) {
    throw new HttpsError(
      'resource-exhausted',
      'All seats are taken. Free one, or add seats on the web portal.',
      { reason: 'seatLimit' },
    );
  }
}

/** Takes a seat by storing the invitation `invitationId` with a full lifetime. */
async function storeInvitation(transaction, admin, { invitationId, email }) {
  const team = await requireActivePlan(admin.teamId, transaction);
  const members = await readMembers(team.id, transaction);
  const invitations = await readInvitations(team.id, transaction);
  requireInvitable(email, {
    team,
    members,
    invitations: invitations.filter(({ id }) => id !== invitationId),
  });
  const invitation = {
    teamId: team.id,
    teamName: team.name,
    email,
    invitedByName: getUserName(admin),
    sentAt: new Date(),
    expiresAt: new Date(Date.now() + INVITATION_LIFETIME_DAYS * DAY_MS),
    purgeAt: new Date(Date.now() + RETENTION_DAYS * DAY_MS),
  };
  transaction.set(invitationsCollection.doc(invitationId), invitation);
  writeAuditEvent(transaction, {
    teamId: team.id,
    actor: admin,
    action: 'memberInvited',
    detail: { email },
  });
  return invitation;
}

function sendInvitationEmail({ email, invitedByName, teamName }) {
  return sendEmail({
    to: email,
    subject: 'You’re invited to a team on Attesta',
    text: [
      `${invitedByName} has invited you to join ${teamName} on Attesta.`,
      `Open the Attesta app and sign in as ${email} to accept or decline.`,
      `The invitation expires in ${INVITATION_LIFETIME_DAYS} days.`,
    ].join('\n\n'),
  });
}

function consumeInvitationLimit(user) {
  return consumeRateLimit({
    key: `invitations:${user.id}`,
    maxCount: MAX_INVITATIONS_PER_HOUR,
    windowMinutes: 60,
  });
}

export async function inviteMember({ email }, { user }) {
  await consumeInvitationLimit(user);
  const invitationId = randomUUID();
  const invitation = await runAdminTransaction(user.id, (transaction, admin) =>
    storeInvitation(transaction, admin, { invitationId, email }),
  );
  try {
    await sendInvitationEmail(invitation);
  } catch (error) {
    await revokeInvitation({ invitationId }, { user });
    throw error;
  }
  return { invitationId };
}

export async function resendInvitation({ invitationId }, { user }) {
  await consumeInvitationLimit(user);
  const invitation = await runAdminTransaction(
    user.id,
    async (transaction, admin) => {
      const { email } = await requireTeamInvitation(
        admin,
        invitationId,
        transaction,
      );
      return storeInvitation(transaction, admin, { invitationId, email });
    },
  );
  await sendInvitationEmail(invitation);
}

export function revokeInvitation({ invitationId }, { user }) {
  return runAdminTransaction(user.id, async (transaction, admin) => {
    const { email } = await requireTeamInvitation(
      admin,
      invitationId,
      transaction,
    );
    transaction.delete(invitationsCollection.doc(invitationId));
    writeAuditEvent(transaction, {
      teamId: admin.teamId,
      actor: admin,
      action: 'invitationRevoked',
      detail: { email },
    });
  });
}
