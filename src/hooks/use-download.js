import { skipToken, useQuery } from '@tanstack/react-query';
import {
  createOfflineError,
  isDeniedError,
  throwAppError,
} from '../lib/app-error';
import { useIsOnline } from './use-is-online';

const OFFLINE_ERROR = createOfflineError();

/** Runs `download` once per `queryKey` and returns the temporary file's `uri`. It waits for a connection and a complete key. */
export function useDownload(queryKey, download) {
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey,
    queryFn: queryKey.every(Boolean)
      ? () => download().catch(throwAppError)
      : skipToken,
    enabled: isOnline,
  });
  const error = isOnline || query.data ? query.error : OFFLINE_ERROR;

  return {
    uri: query.data ?? null,
    isLoading: query.isLoading,
    error,
    isDenied: isDeniedError(error),
    refetch: query.refetch,
  };
}
