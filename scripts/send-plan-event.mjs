import {
  SIGNATURE_HEADER,
  TIMESTAMP_HEADER,
  computePlanSignature,
} from '../functions/teams/plan-signature.js';

/** Signs `event` as the web portal does, posts it to `url` and returns the Response. */
export function sendPlanEvent(
  event,
  { url, secret, timestamp = Math.floor(Date.now() / 1000) },
) {
  const body = JSON.stringify(event);
  return fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      [TIMESTAMP_HEADER]: String(timestamp),
      [SIGNATURE_HEADER]: computePlanSignature({ secret, timestamp, body }),
    },
    body,
  });
}
