import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { getLocalDate } from '../../functions/domain/dates';
import { buildEvidenceChecklist } from '../../functions/domain/evidence';
import { getGcTime } from '../lib/cache/query-client';
import { queryKeys } from '../lib/cache/query-keys';
import { useApplicantFile } from './use-applicant-file';

/**
 * Returns `{ checklist, isLoading }` for an applicant. The lines and transactions
 * that it is built from never reach the device's storage, so the result is cached for offline use.
 */
export function useEvidenceChecklist(applicantId) {
  const queryClient = useQueryClient();
  const queryKey = useMemo(
    () => queryKeys.applicant(applicantId, 'evidenceChecklist'),
    [applicantId],
  );
  const { data: checklist } = useQuery({
    queryKey,
    queryFn: skipToken,
    gcTime: getGcTime(queryKey),
  });
  const fileQuery = useApplicantFile(applicantId);
  const { applicant, documents } = fileQuery.data ?? {};

  useEffect(() => {
    if (applicant) {
      queryClient.setQueryData(
        queryKey,
        buildEvidenceChecklist({
          applicant,
          documents,
          assessedOn: getLocalDate(),
        }),
      );
    }
  }, [queryClient, queryKey, applicant, documents]);

  return { checklist, isLoading: !checklist && !fileQuery.error };
}
