import { useSession } from '../contexts/session-context';
import { useUploadQueue } from '../contexts/upload-queue-context';

/** Returns a function that deletes an applicant's waiting uploads and upload drafts from the device. */
export function useDiscardUploads(applicantId) {
  const { savedDrafts } = useSession();
  const { cancelApplicantUploads } = useUploadQueue();
  return () =>
    Promise.all([
      savedDrafts.discardDrafts(applicantId),
      cancelApplicantUploads(applicantId),
    ]);
}
