import { useSession } from '../contexts/session-context';
import { describeMembersQuery } from '../lib/firebase/live-queries';
import { useLiveQuery } from './use-live-query';

/** Returns the team's members, the admin first. Only an admin can read them. */
export function useTeamMembers() {
  const { user, isAdmin } = useSession();
  return useLiveQuery(describeMembersQuery, isAdmin ? user.teamId : null);
}
