import { parseQueryKey, queryKeys } from './query-keys';

/** Empties the queries under `queryKey`. Unlike `resetQueries`, it requests none of them again. */
export function evictQueries(queryClient, queryKey) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' });
  }
}

/** Removes an applicant's list row, records and downloaded files from the device. */
export function evictApplicant({ queryClient, files }, applicantId) {
  evictQueries(queryClient, queryKeys.applicant(applicantId));
  queryClient.setQueriesData(
    { predicate: query => parseQueryKey(query.queryKey).name === 'applicants' },
    applicants => applicants?.filter(({ id }) => id !== applicantId),
  );
  files.deleteDownloads(applicantId);
}

/** Evicts cached applicants that are absent from the server's list. An applicant on screen is left to its own listener. */
export function evictUnlistedApplicants(cache, applicants) {
  const queries = cache.queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.applicant() });
  const getApplicantId = query => parseQueryKey(query.queryKey).id;
  const retainedIds = new Set([
    ...applicants.map(({ id }) => id),
    ...queries
      .filter(query => query.getObserversCount() > 0)
      .map(getApplicantId),
  ]);
  const cachedIds = new Set(
    queries.filter(query => query.state.data !== undefined).map(getApplicantId),
  );
  for (const applicantId of cachedIds) {
    if (!retainedIds.has(applicantId)) {
      evictApplicant(cache, applicantId);
    }
  }
}

/** Removes everything that the user saw as a member of the team that they have left. */
export function evictTeamData({ queryClient, files }, teamId) {
  evictQueries(queryClient, queryKeys.team(teamId));
  evictQueries(queryClient, queryKeys.applicant());
  files.deleteTemporaryFiles();
}
