import * as Sentry from '@sentry/react-native';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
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

function pickFields(source = {}, fieldNames) {
  return Object.fromEntries(
    Object.entries(source).filter(([name]) => fieldNames.includes(name)),
  );
}

function scrubException({ type, mechanism, stacktrace }) {
  return {
    type,
    mechanism: pickFields(mechanism, ['type', 'handled']),
    stacktrace: {
      frames: stacktrace?.frames?.map(frame => pickFields(frame, FRAME_FIELDS)),
    },
  };
}

/** Rebuilds an event from an allowlist. Any free text can quote client data, so even the error's message is left out. */
function scrubEvent(event) {
  return {
    ...pickFields(event, EVENT_FIELDS),
    exception: { values: event.exception?.values?.map(scrubException) },
    contexts: {
      os: pickFields(event.contexts?.os, ['name', 'version']),
      device: pickFields(event.contexts?.device, [
        'family',
        'model',
        'free_memory',
      ]),
    },
  };
}

/** Returns the crash reporter. Neither the JavaScript nor the native Sentry SDK runs before `start` or after `stop`. */
export function createDiagnostics(dsn) {
  let isStarted = false;
  return {
    start() {
      isStarted = true;
      Sentry.init({
        dsn,
        sendDefaultPii: false,
        sendClientReports: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        // A native crash report bypasses `beforeSend`, so no breadcrumb is recorded at all.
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
