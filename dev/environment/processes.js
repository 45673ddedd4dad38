import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { SetupError } from './prerequisites.js';

const INTERRUPTED_EXIT_CODE = 130;

const runningProcesses = new Set();
let shutdownPromise = null;

async function stopProcess(child) {
  const exitPromise = once(child, 'exit');
  child.kill('SIGINT');
  await exitPromise;
}

function shutDown(exitCode) {
  shutdownPromise ??= Promise.all([...runningProcesses].map(stopProcess)).then(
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
  runningProcesses.add(child);
  child.once('exit', exitCode => {
    runningProcesses.delete(child);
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

/** Runs a program, prints each line of its output after `linePrefix`, and resolves with its exit code. */
export async function runProgram(command, args, { env, linePrefix = '' } = {}) {
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line =>
      console.log(linePrefix + line),
    );
  }
  const [exitCode] = await once(child, 'close');
  return exitCode ?? 1;
}

/** Runs a command's `main`, which may return an exit code. Every process that it started stops when it ends, fails or is interrupted. */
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
