import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { getInstance } from './instance.js';
import { writeLocalSettings } from './local-settings.js';
import { startMailCatcher } from './mail-catcher.js';
import {
  SetupError,
  requireEmulatorPrograms,
  requireFreePorts,
} from './prerequisites.js';
import { startService } from './processes.js';

const EMULATOR_NAMES = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'tasks',
  'eventarc',
];

// These keep the Firebase CLI from waiting on the network for a demo project.
const OFFLINE_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

// In a short run, Java's optimising compiler costs the Firestore emulator more CPU time than it saves.
const JAVA_TOOL_OPTIONS = `-XX:TieredStopAtLevel=1 -XX:+UseSerialGC ${process.env.JAVA_TOOL_OPTIONS ?? ''}`;

/** Writes firebase.json with the instance's emulator addresses added, and returns the file name. */
function writeFirebaseConfig({ projectId, ports }, host) {
  const emulators = Object.fromEntries(
    EMULATOR_NAMES.map(name => [name, { host, port: ports[name] }]),
  );
  emulators.firestore.websocketPort = ports.firestoreWebsocket;
  const config = {
    ...JSON.parse(readFileSync('firebase.json', 'utf8')),
    emulators: {
      ...emulators,
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  const configFile = `firebase.${projectId}.json`;
  writeFileSync(configFile, JSON.stringify(config));
  return configFile;
}

function listPersistenceArgs(dataDirectory) {
  if (!dataDirectory) {
    return [];
  }
  return [
    '--export-on-exit',
    dataDirectory,
    ...(existsSync(dataDirectory) ? ['--import', dataDirectory] : []),
  ];
}

/** Starts the mail catcher and the Auth, Firestore and Functions emulators. Data is kept only with `dataDirectory`. */
export async function startBackend({
  host = '127.0.0.1',
  dataDirectory,
  onEmail,
} = {}) {
  const instance = getInstance();
  const { web, native, ...backendPorts } = instance.ports;
  requireEmulatorPrograms();
  await requireFreePorts(backendPorts);
  writeLocalSettings(instance);
  rmSync(instance.mailDirectory, { recursive: true, force: true });
  startMailCatcher({ port: instance.ports.smtp, onEmail });
  await startService({
    name: 'The Firebase emulator suite',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${instance.projectId}`,
      `--config=${writeFirebaseConfig(instance, host)}`,
      ...listPersistenceArgs(dataDirectory),
    ],
    env: { ...OFFLINE_ENV, JAVA_TOOL_OPTIONS },
    logFile: instance.emulatorLogFile,
    readyPattern: /All emulators ready/,
  });
}

/** Throws if the Functions emulator has reported a request to another host. */
export function requireNoExternalRequests() {
  const { emulatorLogFile } = getInstance();
  if (
    /(External network resource|Google API) requested/.test(
      readFileSync(emulatorLogFile, 'utf8'),
    )
  ) {
    throw new SetupError(
      `A function sent a request to another host. See ${emulatorLogFile}`,
    );
  }
}
