// Runs an empty backend until Ctrl-C, for running single test files against it.
import { once } from 'node:events';
import { startBackend } from '../environment/backend.js';
import { getInstance } from '../environment/instance.js';
import { runCommand } from '../environment/processes.js';

await runCommand(async () => {
  await startBackend();
  console.log(
    `Backend ${getInstance().projectId} is ready. Press Ctrl-C to stop.`,
  );
  await once(process, 'SIGINT');
});
