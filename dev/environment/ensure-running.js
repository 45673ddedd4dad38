import { startBackend } from './backend.js';
import { startBundler } from './bundlers.js';
import { getInstance } from './instance.js';
import { isPortFree } from './prerequisites.js';

/** Starts the emulators unless this instance already runs them. */
export async function ensureBackend() {
  if (await isPortFree(getInstance().ports.hub)) {
    await startBackend();
  }
}

/** Starts the emulators and the web bundler, except those that this instance already runs. */
export async function ensurePreview() {
  await ensureBackend();
  if (await isPortFree(getInstance().ports.web)) {
    await startBundler('web');
  }
}
