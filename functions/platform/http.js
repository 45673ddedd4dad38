import { getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import { requireUser } from './caller.js';
import { firebaseApp } from './database.js';
import { createPublicError } from './public-error.js';

/** Returns the User record of the ID token in the request's Authorization header. */
export async function authenticateRequest(request) {
  const idToken = request.get('authorization')?.replace(/^Bearer /i, '') ?? '';
  const claims = await getAuth(firebaseApp)
    .verifyIdToken(idToken)
    .catch(() => null);
  return requireUser(claims?.uid);
}

/**
 * Returns the address that Google's front end appended to X-Forwarded-For.
 * Earlier entries, and so `request.ip`, are set by the client.
 */
export function getClientAddress(request) {
  return request.get('x-forwarded-for')?.split(',').at(-1).trim() ?? 'unknown';
}

function sendError(response, error) {
  response.status(error.httpErrorCode.status).json({
    error: {
      status: error.code,
      message: error.message,
      reason: error.details?.reason ?? null,
    },
  });
}

/** Runs `handler(request, response)` for one HTTP `method` and sends a thrown error as JSON. */
export async function handleRequest({ method, handler }, request, response) {
  try {
    if (request.method !== method) {
      throw new HttpsError(
        'invalid-argument',
        `Expected method ${method}, received ${request.method}`,
      );
    }
    await handler(request, response);
  } catch (error) {
    sendError(response, createPublicError(error));
  }
}
