/** A failure whose `message` is fit to show. `code` is a Firebase status code, and `reason` refines it. */
export class AppError extends Error {
  constructor(message, { code, reason = null, isNetworkError = false, cause }) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.reason = reason;
    this.isNetworkError = isNetworkError;
  }
}

export function createOfflineError() {
  return new AppError('You’re offline. Connect and try again.', {
    code: 'unavailable',
    isNetworkError: true,
  });
}

export function createUnreachableError(cause) {
  return new AppError(
    'Can’t reach Attesta. Check your connection and try again.',
    {
      code: 'unavailable',
      isNetworkError: true,
      cause,
    },
  );
}

export function createDeniedError({ reason, cause }) {
  return new AppError('Access denied', {
    code: 'permission-denied',
    reason,
    cause,
  });
}

export function createUnexpectedError(cause) {
  return new AppError('Something went wrong. Try again.', {
    code: 'internal',
    cause,
  });
}

export function isDeniedError(error) {
  return error?.code === 'permission-denied';
}

const NETWORK_ERROR_CODES = [
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
  'auth/timeout',
];

/** Converts an error from Firestore, Firebase Auth or a native module. */
export function toAppError(error) {
  if (error instanceof AppError) {
    return error;
  }
  if (isDeniedError(error)) {
    return createDeniedError({ cause: error });
  }
  return NETWORK_ERROR_CODES.includes(error?.code)
    ? createUnreachableError(error)
    : createUnexpectedError(error);
}

export function throwAppError(error) {
  throw toAppError(error);
}
