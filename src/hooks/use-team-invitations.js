import { useSession } from '../contexts/session-context';
import { describeTeamInvitationsQuery } from '../lib/firebase/live-queries';
import { useLiveQuery } from './use-live-query';

/** Returns the invitations that the team has sent, expired ones included. Only an admin can read them. */
export function useTeamInvitations() {
  const { user, isAdmin } = useSession();
  return useLiveQuery(
    describeTeamInvitationsQuery,
    isAdmin ? user.teamId : null,
  );
}
