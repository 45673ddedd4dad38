export const INVITATION_LIFETIME_DAYS = 7;

export function isInvitationPending(invitation, now = new Date()) {
  return new Date(invitation.expiresAt) > now;
}

/** Each member and each pending invitation takes one seat. */
export function countTakenSeats({ members, invitations }, now = new Date()) {
  return (
    members.length +
    invitations.filter(invitation => isInvitationPending(invitation, now))
      .length
  );
}
