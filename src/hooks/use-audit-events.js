import { describeAuditEventsQuery } from '../lib/firebase/live-queries';
import { useLiveQuery } from './use-live-query';

/** Returns an applicant's audit trail, oldest event first. */
export function useAuditEvents(applicantId) {
  return useLiveQuery(describeAuditEventsQuery, applicantId);
}
