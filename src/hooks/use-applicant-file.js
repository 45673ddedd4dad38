import { useMemo } from 'react';
import { attachTransactions } from '../../functions/domain/documents';
import { resolvePolicy } from '../../functions/domain/policies';
import {
  describeApplicantQuery,
  describeDocumentsQuery,
  describeTransactionPagesQuery,
} from '../lib/firebase/live-queries';
import { useFlags } from './use-flags';
import { useLiveQuery } from './use-live-query';
import { usePolicies } from './use-policies';

function combineQueries(queries, data) {
  const failedQuery =
    queries.find(query => query.isDenied) ?? queries.find(query => query.error);
  const hasData = data !== undefined;
  return {
    data,
    isLoading: !hasData && !failedQuery,
    isRefreshing: hasData && queries.some(query => query.isRefreshing),
    isFromCache: hasData && queries.some(query => query.isFromCache),
    cachedAt: hasData ? queries.map(query => query.cachedAt).sort()[0] : null,
    error: failedQuery?.error ?? null,
    isDenied: failedQuery?.isDenied ?? false,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}

/**
 * Returns everything that an assessment reads: `{ applicant, documents, flags, policy }`.
 * Full documents and transactions are held in memory only, so they need a connection after a restart.
 */
export function useApplicantFile(applicantId) {
  const applicantQuery = useLiveQuery(describeApplicantQuery, applicantId);
  const documentsQuery = useLiveQuery(describeDocumentsQuery, applicantId);
  const pagesQuery = useLiveQuery(describeTransactionPagesQuery, applicantId);
  const flagsQuery = useFlags(applicantId);
  const policiesQuery = usePolicies();

  const applicant = applicantQuery.data;
  const flags = flagsQuery.data;
  const policies = policiesQuery.data;
  const documents = useMemo(
    () =>
      documentsQuery.data &&
      pagesQuery.data &&
      attachTransactions(documentsQuery.data, pagesQuery.data),
    [documentsQuery.data, pagesQuery.data],
  );
  const data = useMemo(() => {
    if (!applicant || !documents || !flags || !policies) {
      return undefined;
    }
    return {
      applicant,
      documents,
      flags,
      policy: resolvePolicy(applicant.policyId, policies),
    };
  }, [applicant, documents, flags, policies]);

  return combineQueries(
    [applicantQuery, documentsQuery, pagesQuery, flagsQuery, policiesQuery],
    data,
  );
}
