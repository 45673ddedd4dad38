// Runs the server's and the app's tests in parallel. Arguments filter test files by path.
import { ensureLocalSecrets } from '../environment/local-settings.js';
import {
  findChromium,
  requireEmulatorPrograms,
} from '../environment/prerequisites.js';
import { runCommand, runProgram } from '../environment/processes.js';

const SUITE_NAMES = ['server', 'app'];
const FIRST_INSTANCE = Number(process.env.ATTESTA_INSTANCE ?? 1);

// Each suite has its own backend, since parallel tests contend for a Firestore emulator's transaction locks.
function runSuite(suiteName, index) {
  return runProgram(
    'node',
    ['dev/commands/test-suite.js', suiteName, ...process.argv.slice(2)],
    {
      env: { ATTESTA_INSTANCE: FIRST_INSTANCE + index },
      linePrefix: `[${suiteName}] `,
    },
  );
}

await runCommand(async () => {
  requireEmulatorPrograms();
  findChromium();
  ensureLocalSecrets();
  const exitCodes = await Promise.all(SUITE_NAMES.map(runSuite));
  const failedSuites = SUITE_NAMES.filter((_, index) => exitCodes[index] !== 0);
  if (failedSuites.length > 0) {
    console.error(`\nFailed suites: ${failedSuites.join(', ')}`);
    return 1;
  }
  console.log('\nBoth suites passed.');
  return 0;
});
