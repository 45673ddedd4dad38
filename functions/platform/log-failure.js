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

/**
 * Runs the `handler` of a trigger, task or schedule. The platform logs a thrown
 * error whole, so a failure is replaced with one that names only `functionName`,
 * which still makes the platform retry.
 */
export async function runBackgroundHandler(functionName, handler, context) {
  try {
    await handler();
  } catch (error) {
    logFailure(`${functionName} failed`, error, context);
    // A `cause` would be logged too.
    throw new Error(`${functionName} failed`);
  }
}
