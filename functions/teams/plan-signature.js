import { createHmac } from 'node:crypto';

export const TIMESTAMP_HEADER = 'Attesta-Timestamp';
export const SIGNATURE_HEADER = 'Attesta-Signature';

/** Returns the hex HMAC-SHA256 of `timestamp.body`, where `timestamp` is in Unix seconds. */
export function computePlanSignature({ secret, timestamp, body }) {
  return createHmac('sha256', secret)
    .update(`${timestamp}.`)
    .update(body)
    .digest('hex');
}
