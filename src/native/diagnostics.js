import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'environment',
  'sdk',
  'debug_meta',
];
const FRAME_FIELDS = [
  'filename',
  'function',
  'lineno',
  'colno',
  'in_app',
  'platform',
];
const FUNCTION_NAME_PATTERN = /^[\w$.#<>?]+$/;

function pickFields(source = {}, fieldNames) {
  return Object.fromEntries(
    Object.entries(source).filter(([name]) => fieldNames.includes(name)),
  );
}

// `error.stack` begins with the message, and the SDK parses a message line that holds a path as a frame.
function isCodeFrame(frame) {
  return (
    frame.lineno !== undefined && FUNCTION_NAME_PATTERN.test(frame.function)
  );
}

function scrubException({ type, mechanism, stacktrace }) {
  return {
    type,
    mechanism: pickFields(mechanism, ['type', 'handled']),
    stacktrace: {
      frames: stacktrace?.frames
        ?.filter(isCodeFrame)
        .map(frame => pickFields(frame, FRAME_FIELDS)),
    },
  };
}

/** Rebuilds an event from an allowlist. Any free text can quote client data, so even the error's message is left out. */
function scrubEvent(event) {
  return {
    ...pickFields(event, EVENT_FIELDS),
    exception: { values: event.exception?.values?.map(scrubException) },
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
  };
}

/** Returns the crash reporter, which sends nothing before `start` or after `stop`. */
export function createDiagnostics({ dsn, appVersion }) {
  let isStarted = false;
  return {
    start() {
      isStarted = true;
      Sentry.init({
        dsn,
        release: `attesta@${appVersion}`,
        // The native SDKs send their own events, with exception text, and bypass `beforeSend`.
        // `enableNativeCrashHandling: false` would still leave their hang reports on.
        enableNative: false,
        sendDefaultPii: false,
        sendClientReports: false,
        maxBreadcrumbs: 0,
        beforeSend: event => (isStarted ? scrubEvent(event) : null),
      });
    },
    stop() {
      isStarted = false;
      return Sentry.close();
    },
    reportError(error) {
      if (isStarted) {
        Sentry.captureException(error);
      }
    },
  };
}
