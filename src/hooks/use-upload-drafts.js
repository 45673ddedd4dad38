import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from '../contexts/services-context';
import { useSession } from '../contexts/session-context';
import { useUploadQueue } from '../contexts/upload-queue-context';
import { AppError, throwAppError } from '../lib/app-error';
import { createDraftList, toUpload } from '../lib/uploads/draft-list';

function throwStorageError(cause) {
  throw new AppError(
    'These files couldn’t be saved for upload. Free some space on this phone, then try again.',
    {
      code: 'resource-exhausted',
      cause,
    },
  );
}

/**
 * Holds the files chosen on the Upload screen. `capture.mutate(task)` runs one of the
 * pickers of `draftList` and tracks its state, and `submission.mutate()` queues the drafts.
 * Drafts outlast the screen until they are queued or `draftList.clear()` discards them.
 */
export function useUploadDrafts(applicant) {
  const services = useServices();
  const { enqueue } = useUploadQueue(applicant.id);
  const { savedDrafts } = useSession();
  const [draftList] = useState(() =>
    createDraftList(services, applicant, savedDrafts),
  );
  const { drafts, refusedFiles } = useSyncExternalStore(
    draftList.subscribe,
    draftList.getState,
  );

  const capture = useMutation({
    mutationFn: task => task().catch(throwAppError),
  });
  const submission = useMutation({
    mutationFn: () => enqueue(drafts.map(toUpload)).catch(throwStorageError),
    onSuccess: () => savedDrafts.setDrafts(applicant.id, []),
  });

  // The queued drafts stay visible until the screen has closed.
  useEffect(
    () => (submission.isSuccess ? draftList.clear : undefined),
    [draftList, submission.isSuccess],
  );

  return { draftList, drafts, refusedFiles, capture, submission };
}
