import { useMemo } from 'react';
import {
  CONSERVATIVE_POLICY,
  STANDARD_POLICY,
} from '../../functions/domain/policies';
import { useSession } from '../contexts/session-context';
import { describePoliciesQuery } from '../lib/firebase/live-queries';
import { useLiveQuery } from './use-live-query';

/** Returns the built-in lender policies followed by the team's own. */
export function usePolicies() {
  const { user } = useSession();
  const query = useLiveQuery(describePoliciesQuery, user?.teamId);
  const data = useMemo(
    () => query.data && [STANDARD_POLICY, CONSERVATIVE_POLICY, ...query.data],
    [query.data],
  );
  return { ...query, data };
}
