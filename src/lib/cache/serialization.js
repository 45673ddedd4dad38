import { parseQueryKey } from './query-keys';
import { packRecords, unpackRecords } from './record-table';

/**
 * AsyncStorage on Android cannot read a value over 2 MB, and base64 adds a third.
 * Of its 6 MB in all, this leaves two thirds for the upload queue and SQLite's overhead.
 */
const MAX_CACHE_BYTES = 1_450_000;
const MAX_APPLICANT_LIST_BYTES = 1_150_000;

const textEncoder = new TextEncoder();

// Most saves follow a change to another list, and reuse the packed applicants.
const tableByApplicantList = new WeakMap();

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

/** Packing halves the bytes that a launch must decode, which a phone does in JavaScript. */
function packApplicants(applicants) {
  if (!tableByApplicantList.has(applicants)) {
    const { layouts, rows } = packRecords(applicants.map(toApplicantRow));
    tableByApplicantList.set(applicants, {
      layouts,
      rows: takeWithinBytes(rows, MAX_APPLICANT_LIST_BYTES),
    });
  }
  return tableByApplicantList.get(applicants);
}

// Version 1.0.0 stored an array.
function unpackApplicants(storedList) {
  return Array.isArray(storedList) ? storedList : unpackRecords(storedList);
}

function convertApplicantLists(queries, convert) {
  return queries.map(query =>
    parseQueryKey(query.queryKey).name === 'applicants'
      ? { ...query, state: { ...query.state, data: convert(query.state.data) } }
      : query,
  );
}

/** Serializes the cache within MAX_CACHE_BYTES: the account and team first, then the most recently seen applicants' lists. */
export function serializeCache(persistedClient) {
  const queries = convertApplicantLists(
    persistedClient.clientState.queries,
    packApplicants,
  );
  const isApplicantQuery = query =>
    parseQueryKey(query.queryKey).scope === 'applicant';
  const queriesByPriority = [
    ...queries.filter(query => !isApplicantQuery(query)),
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

export function deserializeCache(json) {
  const { clientState, ...metadata } = JSON.parse(json);
  const queries = convertApplicantLists(clientState.queries, unpackApplicants);
  return { ...metadata, clientState: { ...clientState, queries } };
}
