import { startBackend } from '../environment/backend.js';
import { startBundler } from '../environment/bundlers.js';
import { getInstance } from '../environment/instance.js';

function isListening(origin) {
  return fetch(origin).then(
    () => true,
    () => false,
  );
}

/** Starts the emulators and the web bundler, except those that `npm run dev` already runs. */
export async function ensurePreview() {
  const { ports } = getInstance();
  if (!(await isListening(`http://127.0.0.1:${ports.hub}`))) {
    await startBackend();
  }
  if (!(await isListening(`http://localhost:${ports.web}`))) {
    await startBundler('web');
  }
}
