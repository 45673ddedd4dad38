import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { parseQueryKey } from './query-keys';
import { deserializeCache, serializeCache } from './serialization';

const STORAGE_NAME = 'query-cache';

/** Raise this when the shape of a stored record changes. */
const CACHE_VERSION = 1;
const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60_000;
const UNSTORED_GC_TIME_MS = 5 * 60_000;

const STORED_QUERY_NAMES = [
  'record',
  'plan',
  'members',
  'invitations',
  'policies',
  'applicants',
  'documentRows',
  'evidenceChecklist',
  'incomeComponents',
  'flags',
  'reports',
];

function isStoredQuery(queryKey) {
  return STORED_QUERY_NAMES.includes(parseQueryKey(queryKey).name);
}

// A 'success' action holds new data, and a 'setState' action is an eviction.
function changesStoredData({ action, query }) {
  return (
    ['success', 'setState'].includes(action?.type) &&
    isStoredQuery(query.queryKey)
  );
}

/** A stored query is never collected, since that would also remove it from the device. */
export function getGcTime(queryKey) {
  return isStoredQuery(queryKey) ? Infinity : UNSTORED_GC_TIME_MS;
}

/** Requests fail at once and are never paused or repeated unseen: screens show the error with Retry. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}

/**
 * Restores the lists of `userId` from `storage`, then mirrors every change to them.
 * Returns the `restored` promise, and `stop`, after which nothing is written.
 */
export function startCachePersistence({ queryClient, storage, userId }) {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: STORAGE_NAME,
    serialize: serializeCache,
    deserialize: deserializeCache,
    storage: {
      ...storage,
      // The persister throttles, so a write can fall due after sign-out.
      setItem: (name, value) =>
        isStopped ? undefined : storage.setItem(name, value),
    },
  });
  const options = {
    queryClient,
    persister,
    maxAge: CACHE_MAX_AGE_MS,
    buster: `${CACHE_VERSION}:${userId}`,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && isStoredQuery(query.queryKey),
    },
  };
  // `persistQueryClient` would encrypt and write the whole cache on every query or mutation event.
  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    if (changesStoredData(event)) {
      persistQueryClientSave(options);
    }
  });
  return {
    restored: persistQueryClientRestore(options),
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}

export function deleteStoredCache(storage) {
  return storage.removeItem(STORAGE_NAME);
}
