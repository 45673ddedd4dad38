// Import this before any module of functions/. It points the server code at an
// empty project in the Firestore emulator, where no trigger or task runs, so a
// test decides when each step happens.
import { randomBytes, randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase-admin/app';
import { getInstance } from '../../dev/environment/instance.js';

vi.mock('firebase-functions/logger');
vi.mock('firebase-admin/functions', () => ({
  getFunctions: () => ({ taskQueue: () => taskQueue }),
}));

export const taskQueue = {
  tasks: [],
  async enqueue(task) {
    this.tasks.push(task);
  },
};

export function generateMasterKey(keyId) {
  return `${keyId}:${randomBytes(32).toString('base64')}`;
}

const { ports } = getInstance();

Object.assign(process.env, {
  GCLOUD_PROJECT: `demo-isolated-${randomUUID().slice(0, 8)}`,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
  CLOUD_TASKS_EMULATOR_HOST: `127.0.0.1:${ports.tasks}`,
  METADATA_SERVER_DETECTION: 'none',
  SERVICE_ACCOUNT_EMAIL: 'functions@attesta.example',
  FILE_MASTER_KEYS: generateMasterKey('test1'),
});

beforeEach(() => {
  taskQueue.tasks = [];
  vi.clearAllMocks();
});

// Test files share a process, and with it the SDK's default app and prototypes.
afterAll(async () => {
  vi.restoreAllMocks();
  await Promise.all(getApps().map(deleteApp));
});
