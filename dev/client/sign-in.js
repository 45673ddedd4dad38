import { randomUUID } from 'node:crypto';
import { readLatestSignInCode } from '../environment/mailbox.js';
import { getFunctionUrl } from './function-url.js';

/**
 * Calls a sign-in action as if from `clientAddress`. The emulator has no front
 * end to set X-Forwarded-For, so without it all callers share one rate limit.
 */
export async function callSignInAction(
  action,
  payload,
  clientAddress = randomUUID(),
) {
  const response = await fetch(getFunctionUrl('runSignInAction'), {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Forwarded-For': clientAddress,
    },
    body: JSON.stringify({ data: { action, payload } }),
  });
  const { result, error } = await response.json();
  if (error) {
    throw Object.assign(new Error(error.message), { details: error.details });
  }
  return result;
}

/** Requests a code, reads it from the mail catcher and exchanges it for a custom token. */
export async function requestCustomToken(email) {
  await callSignInAction('requestSignInCode', { email });
  const { token } = await callSignInAction('verifySignInCode', {
    email,
    code: readLatestSignInCode(email),
  });
  return token;
}
