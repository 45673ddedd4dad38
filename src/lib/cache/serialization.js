import { parseQueryKey } from './query-keys';

/**
 * AsyncStorage on Android cannot read a value over 2 MB, and base64 adds a third.
 * Of its 6 MB in all, this leaves two thirds for the upload queue and SQLite's overhead.
 */
const MAX_CACHE_BYTES = 1_450_000;
const MAX_APPLICANT_LIST_BYTES = 1_150_000;

const textEncoder = new TextEncoder();

function measureJsonBytes(value) {
  return textEncoder.encode(JSON.stringify(value)).length;
}

/** Returns the items, in order, that fit in `maxBytes` of JSON. */
function takeWithinBytes(items, maxBytes) {
  let remainingBytes = maxBytes;
  return items.filter(item => {
    const byteCount = measureJsonBytes(item) + ','.length;
    if (byteCount > remainingBytes) {
      return false;
    }
    remainingBytes -= byteCount;
    return true;
  });
}

function toApplicantRow({
  teamId,
  createdAt,
  revision,
  assessedOn,
  policyId,
  inclusionOverrides,
  auditedForm,
  auditedPolicy,
  ...row
}) {
  return row;
}

function trimApplicantList(query) {
  if (parseQueryKey(query.queryKey).name !== 'applicants') {
    return query;
  }
  const data = takeWithinBytes(
    query.state.data.map(toApplicantRow),
    MAX_APPLICANT_LIST_BYTES,
  );
  return { ...query, state: { ...query.state, data } };
}

/** Serializes the cache within MAX_CACHE_BYTES: the account and team first, then the most recently seen applicants' lists. */
export function serializeCache(persistedClient) {
  const { queries } = persistedClient.clientState;
  const isApplicantQuery = query =>
    parseQueryKey(query.queryKey).scope === 'applicant';
  const queriesByPriority = [
    ...queries.filter(query => !isApplicantQuery(query)).map(trimApplicantList),
    ...queries
      .filter(isApplicantQuery)
      .sort(
        (first, second) =>
          second.state.dataUpdatedAt - first.state.dataUpdatedAt,
      ),
  ];
  return JSON.stringify({
    ...persistedClient,
    clientState: {
      mutations: [],
      queries: takeWithinBytes(queriesByPriority, MAX_CACHE_BYTES),
    },
  });
}
