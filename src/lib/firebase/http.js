import { AppError, createUnexpectedError } from '../app-error';

/** Returns the `url` and `headers` of an authenticated request to an HTTP function. */
export async function buildRequest(
  { auth, functionsUrl },
  functionName,
  parameters,
) {
  await auth.authStateReady();
  const idToken = await auth.currentUser.getIdToken();
  return {
    url: `${functionsUrl}/${functionName}?${new URLSearchParams(parameters)}`,
    headers: { Authorization: `Bearer ${idToken}` },
  };
}

/** Returns null for a body that is not JSON, such as the page of a gateway or a captive portal. */
export function parseJsonBody(body) {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** Converts the response of a failed request to an AppError. */
export function parseHttpError({ status, body }) {
  const error = parseJsonBody(body)?.error;
  return error?.message
    ? new AppError(error.message, { code: error.status, reason: error.reason })
    : createUnexpectedError(
        new Error(`Unexpected response with HTTP status ${status}`),
      );
}
