import { useMemo, useState } from 'react';
import { searchApplicants } from './applicant-search';

/** Holds a search over `applicants`. */
export function useApplicantSearch(applicants) {
  const [searchText, setSearchText] = useState('');
  const results = useMemo(
    () => searchApplicants(applicants, searchText),
    [applicants, searchText],
  );
  return { searchText, setSearchText, results };
}
