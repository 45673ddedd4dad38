import { useQueryClient } from '@tanstack/react-query';
import { useSession } from '../contexts/session-context';
import { queryKeys } from '../lib/cache/query-keys';
import { describeApplicantQuery } from '../lib/firebase/live-queries';
import { useLiveQuery } from './use-live-query';

/** Returns one applicant. Its list row stands in until the record arrives, so any listed applicant opens offline. */
export function useApplicant(applicantId) {
  const { user } = useSession();
  const queryClient = useQueryClient();
  const query = useLiveQuery(describeApplicantQuery, applicantId);
  if (query.data || query.isDenied) {
    return query;
  }

  const list = queryClient.getQueryState(
    queryKeys.team(user?.teamId, 'applicants'),
  );
  const row = list?.data?.find(({ id }) => id === applicantId);
  if (!row) {
    return query;
  }
  return {
    ...query,
    data: row,
    isLoading: false,
    isRefreshing: query.isLoading,
    isFromCache: true,
    cachedAt: new Date(list.dataUpdatedAt).toISOString(),
    error: null,
  };
}
