import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/services-context';
import { useSession } from '../contexts/session-context';
import { isDeniedError } from '../lib/app-error';
import { getGcTime } from '../lib/cache/query-client';
import { queryKeys } from '../lib/cache/query-keys';
import { useTeam } from './use-team';

const SLOW_AFTER_MS = 4_000;
const NO_PLAN = { planStatus: 'none', planTier: 'individual', seatLimit: 1 };

// A refusal replaces the last known status, so the gate stays after a restart too.
function convertRefusal(error) {
  if (isDeniedError(error)) {
    return { ...NO_PLAN, isDenied: true };
  }
  throw error;
}

function useIsSlow(isWaiting) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting]);
  return isSlow;
}

function getNote({ data, isError }, isSlow) {
  if (data?.isDenied) {
    return 'Access denied. Your plan could not be checked.';
  }
  const suffix = data ? ' This is the last known status.' : '';
  if (isSlow) {
    return `Checking your plan is taking longer than usual.${suffix}`;
  }
  return isError ? `Can’t reach Attesta to check your plan.${suffix}` : null;
}

function usePlanQueryOptions() {
  const { planService } = useServices();
  const { user } = useSession();
  const queryKey = queryKeys.team(user?.teamId, 'plan');
  return {
    queryKey,
    queryFn: user
      ? () => planService.getStatus(user.teamId).catch(convertRefusal)
      : skipToken,
    gcTime: getGcTime(queryKey),
    staleTime: 0,
  };
}

/** Reads the plan that RootNavigator's `usePlan` keeps current. Unlike `usePlan`, it sends no request when it mounts. */
export function useHasActivePlan() {
  const { data } = useQuery({ ...usePlanQueryOptions(), enabled: false });
  return data?.planStatus === 'active';
}

/** Returns the team's plan from PlanService. When that is slow, unreachable or refuses, `note` says so. */
export function usePlan() {
  const { planService } = useServices();
  const queryClient = useQueryClient();
  const queryOptions = usePlanQueryOptions();

  // Each change of the Team record invalidates the plan, so the gate appears in an open app.
  useTeam();
  const query = useQuery(queryOptions);
  const refreshMutation = useMutation({
    mutationFn: () =>
      queryClient.prefetchQuery({
        ...queryOptions,
        queryFn: () => planService.refresh().catch(convertRefusal),
      }),
  });
  const isSlow = useIsSlow(query.isFetching);
  const { planStatus, planTier, seatLimit } = query.data ?? NO_PLAN;

  return {
    planStatus,
    planTier,
    seatLimit,
    checkedAt: query.data ? new Date(query.dataUpdatedAt).toISOString() : null,
    isLoading: query.isLoading && query.errorUpdateCount === 0 && !isSlow,
    isRefreshing: refreshMutation.isPending,
    note: getNote(query, isSlow),
    refresh: () => refreshMutation.mutateAsync(),
  };
}
