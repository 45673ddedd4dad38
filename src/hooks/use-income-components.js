import { describeIncomeComponentsQuery } from '../lib/firebase/live-queries';
import { useLiveQuery } from './use-live-query';

/** Returns the components of an applicant's stored assessment, which are available offline. */
export function useIncomeComponents(applicantId) {
  return useLiveQuery(describeIncomeComponentsQuery, applicantId);
}
