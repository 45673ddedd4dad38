import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from './prerequisites.js';

const INTERRUPTED_EXIT_CODE = 130;

const runningServices = new Set();
let shutdownPromise = null;

async function stopService(child) {
  const exitPromise = once(child, 'exit');
  child.kill('SIGINT');
  await exitPromise;
}

function shutDown(exitCode) {
  shutdownPromise ??= Promise.all([...runningServices].map(stopService)).then(
    () => process.exit(exitCode),
  );
  return shutdownPromise;
}

/**
 * Starts a long-running process and resolves once its output matches
 * `readyPattern`. If it exits on its own, the whole command stops.
 */
export function startService({
  name,
  command,
  args,
  env,
  logFile,
  readyPattern,
}) {
  mkdirSync(path.dirname(logFile), { recursive: true });
  const log = createWriteStream(logFile);
  // Detached, so that Ctrl-C reaches it once only: a second SIGINT makes the emulators skip their export.
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  runningServices.add(child);
  child.once('exit', exitCode => {
    runningServices.delete(child);
    if (!shutdownPromise) {
      console.error(
        `${name} exited with code ${exitCode}. See ${path.relative('.', logFile)}`,
      );
      shutDown(1);
    }
  });
  return new Promise(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        log.write(chunk);
        if (readyPattern.test(chunk)) {
          resolve();
        }
      });
    }
  });
}

/** Runs a program in the foreground and resolves with its exit code. */
export async function runProgram(command, args) {
  const [exitCode] = await once(
    spawn(command, args, { stdio: 'inherit' }),
    'exit',
  );
  return exitCode ?? 1;
}

/** Runs a command's `main`, which may return an exit code. Every service stops when it ends, fails or is interrupted. */
export async function runCommand(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(INTERRUPTED_EXIT_CODE));
  }
  try {
    await shutDown((await main()) ?? 0);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    await shutDown(1);
  }
}
