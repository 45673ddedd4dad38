import { useMemo } from 'react';
import { runChecks } from '../../functions/domain/checks';
import { getLocalDate } from '../../functions/domain/dates';
import { assessIncome } from '../../functions/domain/income';

/** Assesses the `file` of `useApplicantFile` with the server's own rules. Returns `{ assessment, depositMatches }`. */
export function useIncomeAssessment({ applicant, documents, policy }) {
  return useMemo(() => {
    const assessment = assessIncome({ applicant, documents, policy });
    const { depositMatches } = runChecks({
      applicant,
      documents,
      assessment,
      assessedOn: getLocalDate(),
    });
    return { assessment, depositMatches };
  }, [applicant, documents, policy]);
}
