import { describeFlagsQuery } from '../lib/firebase/live-queries';
import { useLiveQuery } from './use-live-query';

/** Returns an applicant's flags in every state. */
export function useFlags(applicantId) {
  return useLiveQuery(describeFlagsQuery, applicantId);
}
