import { useDeferredValue, useMemo, useState } from 'react';
import { buildSearchIndex, searchApplicants } from './applicant-search';

/** Holds a search over `applicants`. The results are deferred, so typing never waits for the list. */
export function useApplicantSearch(applicants) {
  const [searchText, setSearchText] = useState('');
  const deferredText = useDeferredValue(searchText);
  const hasText = deferredText !== '';
  // Building the index only for a search keeps it out of the app's launch.
  const searchIndex = useMemo(
    () => (hasText ? buildSearchIndex(applicants) : null),
    [applicants, hasText],
  );
  const results = useMemo(
    () =>
      searchIndex ? searchApplicants(searchIndex, deferredText) : applicants,
    [applicants, searchIndex, deferredText],
  );
  return { searchText, setSearchText, results };
}
