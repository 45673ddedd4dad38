import path from 'node:path';
import { openApp, signIn } from '../browser/driver.js';

const TRANSITION_WAIT_MS = 350;
const IDLE_TIMEOUT_MS = 2_000;

/** Waits until the page has no render pending, which takes longer on a busy machine. */
function waitForIdle(page) {
  return page.evaluate(
    timeout =>
      new Promise(resolve =>
        globalThis.requestIdleCallback(() => resolve(), { timeout }),
      ),
    IDLE_TIMEOUT_MS,
  );
}

/**
 * Runs one scene in a new installation, and returns its problems as text.
 *
 * A scene is `{ name, login, createAccount, search, expectedError, run }`. It
 * starts signed in as the seeded `login`, or as the account that
 * `createAccount()` returns, or else signed out. `run({ page, account, capture })`
 * drives the app, and each `capture(stateName)` saves the screen in each of
 * `colorSchemes`. A console error is a problem unless it matches the pattern
 * `expectedError`. A scene that changes data creates its own account.
 */
export async function runScene(
  scene,
  { browser, device, colorSchemes, outputDirectory },
) {
  const problems = new Set();
  const page = await openApp(browser, {
    device,
    search: scene.search,
    onProblem(problem) {
      if (!scene.expectedError?.test(problem)) problems.add(problem);
    },
  });
  const saveScreenshot = suffix =>
    page.screenshot({
      path: path.join(outputDirectory, `${scene.name}-${suffix}.png`),
      animations: 'disabled',
    });

  async function capture(stateName) {
    // A phone has no pointer, so nothing may be hovered.
    await page.mouse.move(0, 0);
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_WAIT_MS);
      await waitForIdle(page);
      await saveScreenshot(`${stateName}-${colorScheme}`);
    }
  }

  try {
    const account = scene.login ?? (await scene.createAccount?.());
    if (account) await signIn(page, account.email);
    await scene.run({ page, account, capture });
  } catch (error) {
    problems.add(error.message);
    await saveScreenshot('failure');
  } finally {
    await page.close();
  }
  return [...problems];
}
