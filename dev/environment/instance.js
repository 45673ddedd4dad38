import path from 'node:path';

const PORTS_PER_INSTANCE = 20;
const FIRST_PORT = 9400;
const SERVICE_NAMES = [
  'web',
  'native',
  'auth',
  'firestore',
  'functions',
  'smtp',
  'hub',
  'logging',
  'tasks',
  'eventarc',
  'firestoreWebsocket',
];

/**
 * Describes one local environment. Each `ATTESTA_INSTANCE` number has its own
 * project id, ports and data, so `npm test` (1) can run beside `npm run dev` (0).
 * Paths are relative to the repository root, where npm runs its scripts.
 */
export function getInstance() {
  const index = Number(process.env.ATTESTA_INSTANCE ?? 0);
  const projectId = index === 0 ? 'demo-attesta' : `demo-attesta-${index}`;
  const firstPort = FIRST_PORT + index * PORTS_PER_INSTANCE;
  const directory = path.resolve('.local', projectId);
  return {
    projectId,
    ports: Object.fromEntries(
      SERVICE_NAMES.map((name, offset) => [name, firstPort + offset]),
    ),
    directory,
    mailDirectory: path.join(directory, 'mail'),
    emulatorLogFile: path.join(directory, 'emulators.log'),
  };
}
