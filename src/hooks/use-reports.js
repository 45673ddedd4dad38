import { describeReportsQuery } from '../lib/firebase/live-queries';
import { useLiveQuery } from './use-live-query';

/** Returns an applicant's reports, latest version first. */
export function useReports(applicantId) {
  return useLiveQuery(describeReportsQuery, applicantId);
}
