// Exports the iOS and Android bundles, prints their sizes and fails if either holds dev or server code.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runCommand, runProgram } from '../environment/processes.js';
import { TEST_LOGINS } from '../seed/test-logins.js';

const OUTPUT_DIRECTORY = '.local/bundles';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/(dev|__tests__|scripts|functions(?!\/domain\/))\//;
const NATIVE_SOURCE = /^\/src\/native\//;

function listProblems(bundleFile) {
  const bundle = readFileSync(bundleFile);
  const { sources } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'));
  const forbiddenItems = [
    ...sources.filter(source => FORBIDDEN_SOURCE.test(source)),
    ...Object.values(TEST_LOGINS)
      .map(({ email }) => email)
      .filter(email => bundle.includes(email)),
  ];
  const problems = forbiddenItems.map(item => `contains ${item}`);
  // This also proves that source paths have the form that FORBIDDEN_SOURCE expects.
  if (!sources.some(source => NATIVE_SOURCE.test(source))) {
    problems.push('contains no module from src/native');
  }
  return problems;
}

await runCommand(async () => {
  Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
  const platformArgs = PLATFORMS.flatMap(platform => ['--platform', platform]);
  const exportExitCode = await runProgram('npx', [
    'expo',
    'export',
    ...platformArgs,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  if (exportExitCode !== 0) {
    return exportExitCode;
  }

  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  let problemCount = 0;
  for (const platform of PLATFORMS) {
    const bundleFile = path.join(
      OUTPUT_DIRECTORY,
      fileMetadata[platform].bundle,
    );
    console.log(
      `${platform} bundle: ${(statSync(bundleFile).size / 1e6).toFixed(1)} MB`,
    );
    for (const problem of listProblems(bundleFile)) {
      console.error(`${platform} bundle ${problem}`);
      problemCount += 1;
    }
  }
  return problemCount === 0 ? 0 : 1;
});
