import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { database, readRecord } from './database.js';

const MINUTE_MS = 60_000;

const getCounterRef = key => database.collection('rateLimits').doc(key);

function createRateLimitError(remainingMs) {
  const minuteCount = Math.ceil(remainingMs / MINUTE_MS);
  const delayText = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
  return new HttpsError(
    'resource-exhausted',
    `Too many attempts. Try again in ${delayText}.`,
    { reason: 'rateLimited' },
  );
}

/** Counts one request against the fixed window of `key`, and refuses it past `maxCount`. */
export function consumeRateLimit({ key, maxCount, windowMinutes }) {
  return database.runTransaction(async transaction => {
    const counter = await readRecord(getCounterRef(key), transaction);
    const remainingMs = counter
      ? Date.parse(counter.expiresAt) - Date.now()
      : 0;
    if (remainingMs <= 0) {
      transaction.set(getCounterRef(key), {
        count: 1,
        expiresAt: new Date(Date.now() + windowMinutes * MINUTE_MS),
      });
      return;
    }
    if (counter.count >= maxCount) {
      throw createRateLimitError(remainingMs);
    }
    transaction.update(getCounterRef(key), { count: counter.count + 1 });
  });
}

/** Returns a consumed request, so that a failure on the server's side cannot lock a user out. */
export function refundRateLimit({ key }) {
  return getCounterRef(key).update({ count: FieldValue.increment(-1) });
}
