import { useSession } from '../contexts/session-context';
import { describeApplicantsQuery } from '../lib/firebase/live-queries';
import { useLiveQuery } from './use-live-query';

/** Returns the user's applicants, or the whole team's for an admin, most recently updated first. */
export function useApplicants() {
  const { user } = useSession();
  return useLiveQuery(describeApplicantsQuery, user);
}
