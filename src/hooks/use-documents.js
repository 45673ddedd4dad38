import { describeDocumentRowsQuery } from '../lib/firebase/live-queries';
import { useLiveQuery } from './use-live-query';

/** Returns an applicant's documents as list rows, newest first. `useApplicantFile` has the full records. */
export function useDocuments(applicantId) {
  return useLiveQuery(describeDocumentRowsQuery, applicantId);
}
