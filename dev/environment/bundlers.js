import path from 'node:path';
import { getInstance } from './instance.js';
import { requireFreePorts } from './prerequisites.js';
import { startService } from './processes.js';

const EXPO_CLI = 'node_modules/.bin/expo';
const ENTRY_FLAGS = { web: '--web', native: '--dev-client' };

/** The environment in which Expo bundles a dev entry for this instance's backend. */
function getBundlerEnv() {
  const { projectId, ports } = getInstance();
  const { auth, firestore, functions } = ports;
  return {
    EXPO_PUBLIC_DEV_BACKEND: JSON.stringify({
      projectId,
      ports: { auth, firestore, functions },
    }),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  };
}

/** Starts Metro for the dev entry `entryName`, 'web' or 'native'. */
export async function startBundler(entryName, { isLan = false } = {}) {
  const { ports, directory } = getInstance();
  await requireFreePorts({ [entryName]: ports[entryName] });
  await startService({
    name: `The ${entryName} bundler`,
    command: EXPO_CLI,
    args: [
      'start',
      `dev/${entryName}`,
      ENTRY_FLAGS[entryName],
      '--port',
      String(ports[entryName]),
      isLan ? '--lan' : '--localhost',
    ],
    env: getBundlerEnv(),
    logFile: path.join(directory, `${entryName}.log`),
    readyPattern: /Waiting on/,
  });
}

/** Requests the web bundle, which takes over a minute to build on an empty cache. */
export async function buildWebBundle() {
  const origin = `http://127.0.0.1:${getInstance().ports.web}`;
  const html = await (await fetch(origin)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, origin))).arrayBuffer();
}
