// Captures the app's screens in light and dark into screenshots/<device>/.
//   npm run screenshots -- [--device phone|small|tablet] [--scheme light|dark] [SCENE_NAME_PREFIX ...]
// It uses a running `npm run dev`, and otherwise starts what it needs.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEVICES, launchBrowser } from '../browser/driver.js';
import { ensurePreview } from '../environment/ensure-running.js';
import { listRecords } from '../client/emulator-admin.js';
import { SetupError } from '../environment/prerequisites.js';
import { runCommand } from '../environment/processes.js';
import { runScene } from '../screenshots/run-scene.js';
import { seedBackend } from '../seed/seed.js';
import { TEST_LOGINS } from '../seed/test-logins.js';

const SCENES_DIRECTORY = new URL('../screenshots/scenes/', import.meta.url);
const COLOR_SCHEMES = ['dark', 'light'];

async function loadScenes(namePrefixes) {
  const modules = await Promise.all(
    readdirSync(SCENES_DIRECTORY).map(
      fileName => import(new URL(fileName, SCENES_DIRECTORY)),
    ),
  );
  const allScenes = modules.flatMap(module => module.scenes);
  if (namePrefixes.length === 0) return allScenes;

  const scenes = allScenes.filter(({ name }) =>
    namePrefixes.some(prefix => name.startsWith(prefix)),
  );
  if (scenes.length === 0) {
    const names = allScenes.map(({ name }) => name).join(', ');
    throw new SetupError(`No scene matches. The scenes are: ${names}`);
  }
  return scenes;
}

async function ensureSeed() {
  const users = await listRecords('users');
  const isSeeded = users.some(({ email }) => email === TEST_LOGINS.admin.email);
  if (!isSeeded) await seedBackend();
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      device: { type: 'string', default: 'phone' },
      scheme: { type: 'string', multiple: true, default: COLOR_SCHEMES },
    },
  });
  const device = DEVICES[values.device];
  if (!device) {
    throw new SetupError(
      `--device must be one of: ${Object.keys(DEVICES).join(', ')}`,
    );
  }
  if (!values.scheme.every(scheme => COLOR_SCHEMES.includes(scheme))) {
    throw new SetupError(
      `--scheme must be one of: ${COLOR_SCHEMES.join(', ')}`,
    );
  }
  const scenes = await loadScenes(positionals);
  await ensurePreview();
  if (scenes.some(scene => scene.login)) await ensureSeed();

  const outputDirectory = path.join('screenshots', values.device);
  const browser = await launchBrowser();
  let problemCount = 0;
  for (const scene of scenes) {
    const problems = await runScene(scene, {
      browser,
      device,
      colorSchemes: values.scheme,
      outputDirectory,
    });
    console.log([scene.name, ...problems].join('\n  problem: '));
    problemCount += problems.length;
  }
  await browser.close();
  console.log(`Saved to ${outputDirectory}`);
  return problemCount === 0 ? 0 : 1;
});
