import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '../domain/teams/schemas.js';
import { database, readRecord } from '../platform/database.js';
import { SIGN_IN_SECRET, readSetting } from '../platform/settings.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** A keyed hash: a plain hash of a six-digit code or an IP address could be reversed by trying every value. */
export function computeKeyedHash(text) {
  return createHmac('sha256', readSetting(SIGN_IN_SECRET))
    .update(text)
    .digest('hex');
}

const getCodeRef = email =>
  database.collection('signInCodes').doc(computeKeyedHash(email));
const computeCodeHash = (email, code) => computeKeyedHash(`${email}:${code}`);

export function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Stores the hash of `code`, replacing any earlier code for `email`. */
export function storeCode(email, code) {
  return getCodeRef(email).set({
    codeHash: computeCodeHash(email, code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  });
}

/** Uses one attempt and returns 'accepted', 'incorrect' or 'expired'. An accepted code is deleted. */
export function redeemCode(email, code) {
  const codeRef = getCodeRef(email);
  return database.runTransaction(async transaction => {
    const stored = await readRecord(codeRef, transaction);
    if (
      !stored ||
      stored.attemptCount >= MAX_ATTEMPT_COUNT ||
      Date.parse(stored.expiresAt) <= Date.now()
    ) {
      return 'expired';
    }
    if (
      !timingSafeEqual(
        Buffer.from(stored.codeHash),
        Buffer.from(computeCodeHash(email, code)),
      )
    ) {
      transaction.update(codeRef, { attemptCount: stored.attemptCount + 1 });
      return 'incorrect';
    }
    transaction.delete(codeRef);
    return 'accepted';
  });
}
