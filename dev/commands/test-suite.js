// Starts an empty backend and runs one test suite against it.
//   node dev/commands/test-suite.js server|app [PATH ...]
import {
  requireNoExternalRequests,
  startBackend,
} from '../environment/backend.js';
import { buildWebBundle, startBundler } from '../environment/bundlers.js';
import { runCommand, runProgram } from '../environment/processes.js';

async function runServerTests(filterArgs) {
  await Promise.all([startBackend(), startBundler('web')]);
  // Builds while other tests run. If it fails, the browser test reports the cause.
  buildWebBundle().catch(() => {});
  return runProgram('node_modules/.bin/vitest', ['run', ...filterArgs], {
    // With several idle threads, glibc can lose a wake-up (its bug 25847). A module
    // import then never finishes, and Vitest has no timeout for imports.
    env: { UV_THREADPOOL_SIZE: 1 },
  });
}

async function runAppTests(filterArgs) {
  await startBackend();
  return runProgram('node', [
    // React's development build allocates heavily, and a larger young generation is collected less often.
    '--max-semi-space-size=128',
    'node_modules/.bin/jest',
    ...filterArgs,
  ]);
}

const RUNNERS_BY_SUITE = { server: runServerTests, app: runAppTests };

await runCommand(async () => {
  const [suiteName, ...pathFilters] = process.argv.slice(2);
  const exitCode = await RUNNERS_BY_SUITE[suiteName](
    pathFilters.length > 0 ? [...pathFilters, '--passWithNoTests'] : [],
  );
  requireNoExternalRequests();
  return exitCode;
});
