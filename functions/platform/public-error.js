import { HttpsError } from 'firebase-functions/https';
import { logFailure } from './log-failure.js';

/**
 * Returns the error to send to the client. An unexpected `error` is logged here,
 * without its message, because Firebase would log it whole.
 */
export function createPublicError(error, context) {
  if (error instanceof HttpsError) {
    return error;
  }
  logFailure('Unhandled error', error, context);
  return new HttpsError('internal', 'Something went wrong. Try again.');
}
