import net from 'node:net';
import which from 'which';

/** A problem that the developer can fix. Commands print its message without a stack trace. */
export class SetupError extends Error {}

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function requireProgram(name, installHint) {
  if (!which.sync(name, { nothrow: true })) {
    throw new SetupError(`"${name}" is not on PATH. ${installHint}`);
  }
}

export function requireEmulatorPrograms() {
  requireProgram(
    'java',
    'Install Java 17 or later for the Firestore emulator.',
  );
  requireProgram(
    'firebase',
    'Install the Firebase CLI: npm install --global firebase-tools@14',
  );
}

/** Returns the path of the Chromium executable. */
export function findChromium() {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_NAMES;
  const executablePath = names
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chrome executable.',
    );
  }
  return executablePath;
}

export function isPortFree(port) {
  return new Promise(resolve => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

/** Throws for the first busy port of `ports`, which maps service names to port numbers. */
export async function requireFreePorts(ports) {
  for (const [serviceName, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new SetupError(
        `Port ${port} (${serviceName}) is in use. Stop that process, or set ATTESTA_INSTANCE to another number.`,
      );
    }
  }
}
