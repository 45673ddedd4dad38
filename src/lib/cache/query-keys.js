/** Keys read `[scope, id, name]`, so a shorter key matches everything of one team or applicant. */
export const queryKeys = {
  user: ['account', 'current', 'record'],
  receivedInvitations: ['account', 'current', 'invitations'],
  team: (...segments) => ['team', ...segments],
  applicant: (...segments) => ['applicant', ...segments],
};

export function parseQueryKey([scope, id, name]) {
  return { scope, id, name };
}
