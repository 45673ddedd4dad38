// Network conditions for the loading, error and offline scenes.
import { waitForText } from '../browser/driver.js';
import { getInstance } from '../environment/instance.js';

const CACHE_WRITE_WAIT_MS = 3_000;

export const isBackendUrl = url => Number(url.port) !== getInstance().ports.web;

export const isFunctionUrl = url =>
  Number(url.port) === getInstance().ports.functions;

/** A route handler that never answers. */
export function stallRequest() {}

export function abortRequest(route) {
  return route.abort();
}

/** A route handler that replaces each byte of the response's body with zero. */
export async function corruptResponse(route) {
  const response = await route.fetch();
  const { length } = await response.body();
  await route.fulfill({ response, body: Buffer.alloc(length) });
}

/** A route handler that makes Firestore refuse a list query: it rejects an IN filter whose value is not a list. */
export function corruptListQuery(route) {
  return route.continue({
    postData: route.request().postData().replaceAll('EQUAL', 'IN'),
  });
}

/** Calls `handleRoute` for each Firestore request that starts a list query on `collectionName`. */
export function interceptListQuery(page, collectionName, handleRoute) {
  return page.route('**/Listen/channel*', route => {
    const body = decodeURIComponent(route.request().postData() ?? '');
    return body.includes(`"collectionId":"${collectionName}"`)
      ? handleRoute(route)
      : route.fallback();
  });
}

export async function disconnectNetwork(page) {
  await page.context().setOffline(true);
  await waitForText(page, 'Offline – will upload when connected');
}

/** Waits until the app has persisted its query cache, which it does on a timer. */
export function waitForCacheWrite(page) {
  return page.waitForTimeout(CACHE_WRITE_WAIT_MS);
}
