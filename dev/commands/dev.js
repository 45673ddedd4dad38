// Runs the app against a seeded local backend until Ctrl-C.
//   --lan       also accept connections from a phone on the local network
//   --web-only  skip the bundler for phones
//   --reset     discard the saved data and seed again
import { once } from 'node:events';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { clearRateLimits } from '../client/emulator-admin.js';
import { startBackend } from '../environment/backend.js';
import { startBundler } from '../environment/bundlers.js';
import { getInstance } from '../environment/instance.js';
import { parseSignInCode } from '../environment/mailbox.js';
import { SetupError, requireFreePorts } from '../environment/prerequisites.js';
import { runCommand } from '../environment/processes.js';
import { warmFunctions } from '../environment/warm-functions.js';
import { seedBackend, writeUploadSamples } from '../seed/seed.js';
import { TEST_LOGINS } from '../seed/test-logins.js';

const SAMPLES_DIRECTORY = '.local/samples';

const { ports, directory } = getInstance();
const dataDirectory = path.join(directory, 'data');
const seedMarkerFile = path.join(directory, 'seeded');

function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new SetupError(
      '--lan needs a network connection, and this computer has no LAN address.',
    );
  }
  return lanInterface.address;
}

function printEmail(email) {
  const code = parseSignInCode(email);
  console.log(
    code
      ? `Sign-in code for ${email.to}: ${code}`
      : `Email to ${email.to}: ${email.subject}`,
  );
}

function printSummary({ host, entryNames }) {
  const entryLabels = { web: 'Browser preview', native: 'Development build' };
  const formatRow = (label, text) => `  ${label.padEnd(30)}${text}`;
  const lines = [
    '\nAttesta is running. Press Ctrl-C to stop.\n',
    ...entryNames.map(name =>
      formatRow(entryLabels[name], `http://${host}:${ports[name]}`),
    ),
    formatRow('Files to upload', `${SAMPLES_DIRECTORY} (for Sofia Haddad)`),
    formatRow('Logs', path.relative('.', directory)),
    '\nTest logins. Each emailed code is printed below.\n',
    ...Object.values(TEST_LOGINS).map(({ email, description }) =>
      formatRow(email, description),
    ),
  ];
  console.log(`${lines.join('\n')}\n`);
}

await runCommand(async () => {
  const flag = { type: 'boolean', default: false };
  const { values: options } = parseArgs({
    options: { lan: flag, 'web-only': flag, reset: flag },
  });
  const host = options.lan ? findLanAddress() : 'localhost';
  const entryNames = options['web-only'] ? ['web'] : ['web', 'native'];
  await requireFreePorts(ports);

  // Data without the marker comes from an interrupted seed.
  const needsSeed =
    options.reset || !existsSync(seedMarkerFile) || !existsSync(dataDirectory);
  if (needsSeed) {
    rmSync(directory, { recursive: true, force: true });
  }

  let isReady = false;
  console.log('Starting the emulators…');
  await startBackend({
    host: options.lan ? '0.0.0.0' : '127.0.0.1',
    dataDirectory,
    onEmail: email => isReady && printEmail(email),
  });
  await Promise.all(
    entryNames.map(name => startBundler(name, { isLan: options.lan })),
  );
  if (needsSeed) {
    console.log('Seeding sample data…');
    await seedBackend();
    writeFileSync(seedMarkerFile, '');
  }
  await Promise.all([
    writeUploadSamples(SAMPLES_DIRECTORY),
    clearRateLimits(),
    warmFunctions(),
  ]);
  isReady = true;
  printSummary({ host, entryNames });
  await once(process, 'SIGINT');
});
