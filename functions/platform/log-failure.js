import { error as logError } from 'firebase-functions/logger';

/**
 * Logs the type, code and stack frames of `error` with the record ids in
 * `context`. Its message is left out, since a library can quote its input there.
 */
export function logFailure(summary, error, context = {}) {
  const stackFrames = String(error?.stack)
    .replace(error?.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line))
    .map(line => line.trim());
  logError(summary, {
    ...context,
    errorName: error?.name ?? null,
    errorCode: error?.code ?? null,
    stackFrames,
  });
}
