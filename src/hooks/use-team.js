import { useSession } from '../contexts/session-context';
import { describeTeamQuery } from '../lib/firebase/live-queries';
import { useLiveQuery } from './use-live-query';

/** Returns the signed-in user's team. */
export function useTeam() {
  const { user } = useSession();
  return useLiveQuery(describeTeamQuery, user?.teamId);
}
