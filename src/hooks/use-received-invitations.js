import { useSession } from '../contexts/session-context';
import { describeReceivedInvitationsQuery } from '../lib/firebase/live-queries';
import { useLiveQuery } from './use-live-query';

/** Returns the unexpired invitations sent to the signed-in user. */
export function useReceivedInvitations() {
  const { user } = useSession();
  return useLiveQuery(describeReceivedInvitationsQuery, user?.email);
}
