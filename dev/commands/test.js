// Starts an empty backend and runs every test against it. Arguments filter test files by path.
import {
  requireNoExternalRequests,
  startBackend,
} from '../environment/backend.js';
import { buildWebBundle, startBundler } from '../environment/bundlers.js';
import { findChromium } from '../environment/prerequisites.js';
import { runCommand, runProgram } from '../environment/processes.js';

process.env.ATTESTA_INSTANCE ??= '1';

await runCommand(async () => {
  const pathFilters = process.argv.slice(2);
  const filterArgs =
    pathFilters.length > 0 ? [...pathFilters, '--passWithNoTests'] : [];
  findChromium();
  await Promise.all([startBackend(), startBundler('web')]);
  // Builds while other tests run. If it fails, the browser test reports the cause.
  const bundlePromise = Promise.allSettled([buildWebBundle()]);
  const serverExitCode = await runProgram('npx', [
    'vitest',
    'run',
    ...filterArgs,
  ]);
  await bundlePromise;
  const appExitCode = await runProgram('npx', ['jest', ...filterArgs]);
  requireNoExternalRequests();
  return serverExitCode || appExitCode;
});
