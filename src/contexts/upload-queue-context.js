import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { useIsOnline } from '../hooks/use-is-online';
import { useServices } from './services-context';

const UploadQueueContext = createContext(null);

/** Provides the signed-in user's `queue`, and resumes it on reconnect and on return to the foreground. */
export function UploadQueueProvider({ queue, children }) {
  const { appState } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => queue.setOnline(isOnline), [queue, isOnline]);

  useEffect(
    () =>
      appState.subscribe(state => {
        if (state === 'active') {
          queue.resumeUploads();
        }
      }),
    [appState, queue],
  );

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

/** Returns the waiting uploads of one applicant, or all of the user's when `applicantId` is omitted. */
export function useUploadQueue(applicantId) {
  const queue = useContext(UploadQueueContext);
  const entries = useSyncExternalStore(queue.subscribe, queue.getEntries);
  return useMemo(
    () => ({
      entries: entries.filter(
        entry => !applicantId || entry.applicantId === applicantId,
      ),
      enqueue: drafts => queue.enqueue(applicantId, drafts),
      cancel: queue.cancel,
      cancelApplicantUploads: queue.cancelApplicantUploads,
      retry: queue.retry,
    }),
    [queue, entries, applicantId],
  );
}
