// Runs the server's and the app's tests in parallel. Arguments filter test files by path.
import concurrently from 'concurrently';
import { ensureLocalSecrets } from '../environment/local-settings.js';
import {
  findChromium,
  requireEmulatorPrograms,
} from '../environment/prerequisites.js';
import { runCommand } from '../environment/processes.js';

const SUITE_NAMES = ['server', 'app'];
const FIRST_INSTANCE = Number(process.env.ATTESTA_INSTANCE ?? 1);

await runCommand(() => {
  requireEmulatorPrograms();
  findChromium();
  ensureLocalSecrets();
  // Each suite has its own backend, since parallel tests contend for a Firestore emulator's transaction locks.
  const commands = SUITE_NAMES.map((name, index) => ({
    name,
    command: `node dev/commands/test-suite.js ${name} {@}`,
    env: { ATTESTA_INSTANCE: FIRST_INSTANCE + index },
  }));
  const { result } = concurrently(commands, {
    group: true,
    additionalArguments: process.argv.slice(2),
  });
  return result.then(
    () => 0,
    () => 1,
  );
});
