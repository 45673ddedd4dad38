import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useServices } from '../contexts/services-context';
import { createOfflineError, isDeniedError } from '../lib/app-error';
import { mirrorQuery } from '../lib/cache/mirror-query';
import { getGcTime } from '../lib/cache/query-client';
import { useIsOnline } from './use-is-online';

const CONNECTING_STATUS = { isConfirmed: false, error: null };
const DISABLED_QUERY_KEY = ['disabled'];
const OFFLINE_ERROR = createOfflineError();

function useListenerStatus(description) {
  const { firebase, files } = useServices();
  const queryClient = useQueryClient();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [report, setReport] = useState(null);

  useEffect(() => {
    if (!description) {
      return undefined;
    }
    return mirrorQuery({
      firestore: firebase.firestore,
      cache: { queryClient, files },
      description,
      onStatus: status => setReport({ description, attemptNumber, status }),
    });
  }, [firebase, files, queryClient, description, attemptNumber]);

  const isCurrent =
    report?.description === description &&
    report.attemptNumber === attemptNumber;
  const { isConfirmed, error } = isCurrent ? report.status : CONNECTING_STATUS;

  // A connected listener already holds the latest result.
  const refetch = useCallback(async () => {
    if (!isConfirmed) {
      setAttemptNumber(number => number + 1);
    }
  }, [isConfirmed]);

  return { isConfirmed, error, refetch };
}

/**
 * Listens to the query that `describeQuery(parameter)` describes, or to nothing while
 * `parameter` is missing. Cached data shows until the server answers, and `error` is
 * set only when there is nothing to show.
 */
export function useLiveQuery(describeQuery, parameter) {
  const isOnline = useIsOnline();
  const description = useMemo(
    () => (parameter ? describeQuery(parameter) : null),
    [describeQuery, parameter],
  );
  const queryKey = description?.queryKey ?? DISABLED_QUERY_KEY;
  const { data, dataUpdatedAt } = useQuery({
    queryKey,
    queryFn: skipToken,
    gcTime: getGcTime(queryKey),
  });
  const listener = useListenerStatus(description);

  const isDenied = isDeniedError(listener.error);
  const hasData = data !== undefined && !isDenied;
  const isWaiting = description !== null && !hasData;
  const failure = isOnline || isDenied ? listener.error : OFFLINE_ERROR;
  const isFromCache = hasData && !(isOnline && listener.isConfirmed);

  return {
    data: hasData ? data : undefined,
    isLoading: isWaiting && !failure,
    isRefreshing: isFromCache && !failure,
    isFromCache,
    cachedAt: hasData ? new Date(dataUpdatedAt).toISOString() : null,
    error: isWaiting ? failure : null,
    isDenied,
    refetch: listener.refetch,
  };
}
