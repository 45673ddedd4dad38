import { useEffect } from 'react';
import { getLocalDate } from '../../functions/domain/dates';
import { useAction } from './use-action';
import { useEditAccess } from './use-edit-access';

/**
 * Reassesses an applicant whose stored assessment is from an earlier day, since a payslip
 * goes stale with no change to the file. After a failure, the next visit tries again.
 */
export function useDailyReassessment({ data: applicant, isFromCache }) {
  const { canEdit } = useEditAccess(applicant);
  const { mutate: refreshAssessment } = useAction('refreshAssessment');
  const applicantId = applicant?.id;
  const isDue =
    canEdit && !isFromCache && applicant.assessedOn < getLocalDate();

  useEffect(() => {
    if (isDue) {
      refreshAssessment({ applicantId });
    }
  }, [isDue, applicantId, refreshAssessment]);
}
