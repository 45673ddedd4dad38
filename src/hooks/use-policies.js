import { useMemo } from 'react';
import { BUILT_IN_POLICIES } from '../../functions/domain/policies';
import { useSession } from '../contexts/session-context';
import { describePoliciesQuery } from '../lib/firebase/live-queries';
import { useLiveQuery } from './use-live-query';

/** Returns the built-in lender policies followed by the team's own. */
export function usePolicies() {
  const { user } = useSession();
  const query = useLiveQuery(describePoliciesQuery, user?.teamId);
  const data = useMemo(
    () => query.data && [...BUILT_IN_POLICIES, ...query.data],
    [query.data],
  );
  return { ...query, data };
}
