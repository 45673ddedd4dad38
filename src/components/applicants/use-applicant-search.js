import { useDeferredValue, useMemo, useState } from 'react';
import { buildSearchIndex, searchApplicants } from './applicant-list';

/** Holds a search over `applicants`. The results are deferred, so typing never waits for the list. */
export function useApplicantSearch(applicants) {
  const [searchText, setSearchText] = useState('');
  const deferredText = useDeferredValue(searchText);
  const searchIndex = useMemo(() => buildSearchIndex(applicants), [applicants]);
  const results = useMemo(
    () => searchApplicants(searchIndex, deferredText),
    [searchIndex, deferredText],
  );
  return { searchText, setSearchText, results };
}
