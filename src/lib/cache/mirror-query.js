import { createUnreachableError, isDeniedError } from '../app-error';
import { listenToRecords } from '../firebase/records';
import { evictQueries } from './eviction';

/**
 * Copies the results of a live query into `cache.queryClient` until the returned function
 * is called. `onStatus` receives `{ isConfirmed, error }` after each snapshot or failure.
 */
export function mirrorQuery({ firestore, cache, description, onStatus }) {
  const { queryKey, getSource, transform, onData, onDenied } = description;
  let isConfirmed = false;

  // The cache time is the last moment at which the result was known to be current.
  function markUnconfirmed() {
    if (isConfirmed) {
      cache.queryClient.setQueryData(queryKey, data => data);
    }
    isConfirmed = false;
  }

  const unsubscribe = listenToRecords(getSource(firestore), {
    onData(records) {
      const data = transform ? transform(records) : records;
      onData?.(data, cache);
      cache.queryClient.setQueryData(queryKey, data);
      isConfirmed = true;
      onStatus({ isConfirmed, error: null });
    },
    onUnconfirmed({ isEmpty }) {
      markUnconfirmed();
      // Firestore raises an empty first snapshot only once it has failed to connect.
      onStatus({
        isConfirmed,
        error: isEmpty ? createUnreachableError() : null,
      });
    },
    onError(error) {
      markUnconfirmed();
      if (isDeniedError(error)) {
        evictQueries(cache.queryClient, queryKey);
        onDenied?.(cache);
      }
      onStatus({ isConfirmed, error });
    },
  });

  return () => {
    unsubscribe();
    markUnconfirmed();
  };
}
