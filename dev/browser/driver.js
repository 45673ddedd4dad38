import { chromium } from 'playwright-core';
import { clearRateLimits } from '../client/emulator-admin.js';
import { getInstance } from '../environment/instance.js';
import { readLatestSignInCode } from '../environment/mailbox.js';
import { findChromium } from '../environment/prerequisites.js';

// Metro builds the bundle on the first request, and each emulated function starts on its first call.
const NAVIGATION_TIMEOUT_MS = 480_000;
const ACTION_TIMEOUT_MS = 60_000;

export const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 48, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { width: 1024, height: 1366, insets: { top: 24, bottom: 20 } },
};

export function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    // Hinting changes the width of text, and phones do not hint.
    args: ['--font-render-hinting=none'],
  });
}

/**
 * Opens the browser preview as a new installation and returns its Playwright page.
 * `search` is the URL's query string. `onProblem` receives the text of each
 * uncaught error and console error. `isProduction` loads Metro's production bundle.
 */
export async function openApp(
  browser,
  {
    device = DEVICES.phone,
    search = '',
    isProduction = false,
    onProblem = () => {},
  } = {},
) {
  const { width, height, insets } = device;
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    locale: 'en-AU',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  page.on('pageerror', error => onProblem(error.message));
  page.on('console', message => {
    // Chromium logs every refused request, including those that the app handles.
    const isRequestLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestLog) onProblem(message.text());
  });

  // Fast Refresh would draw its indicator over the app whenever a file changes.
  await page.routeWebSocket('**/hot', () => {});
  if (isProduction) {
    // A production bundle inlines the backend's address. Metro's cache key
    // ignores the environment but includes each `transform.*` parameter.
    const parameters = `dev=false&minify=true&transform.backend=${getInstance().projectId}`;
    await page.route(/dev=true/, route =>
      route.continue({
        url: route.request().url().replace('dev=true', parameters),
      }),
    );
  }
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(`http://localhost:${getInstance().ports.web}/${search}`);
  return page;
}

/** Locates a control of the top screen or sheet. A string `name` must match the whole label. */
export function findControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first();
}

export function pressControl(page, name, role) {
  return findControl(page, name, role).click();
}

export function fillField(page, label, text) {
  return findControl(page, label, 'textbox').fill(text);
}

/** Waits until `text`, a substring or a pattern, is visible. */
export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Presses the button `name` and answers its file dialog with `files` of `{ fileName, bytes }`. */
export async function chooseFiles(page, name, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, name),
  ]);
  await chooser.setFiles(
    files.map(({ fileName, bytes, mimeType = 'application/pdf' }) => ({
      name: fileName,
      mimeType,
      buffer: Buffer.from(bytes),
    })),
  );
}

/** Scrolls whatever lies in the lower middle of the screen by `distance` points. */
export async function scrollDown(page, distance) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height * 0.65);
  await page.mouse.wheel(0, distance);
}

export async function requestCode(page, email) {
  await clearRateLimits();
  await fillField(page, 'Work email', email);
  await pressControl(page, 'Sign in with an emailed code');
  await waitForText(page, 'Check your email');
}

/** Signs in through the screens, with the code from the mail catcher. */
export async function signIn(page, email) {
  await requestCode(page, email);
  await fillField(page, 'Sign-in code', readLatestSignInCode(email));
  await page.getByText('Check your email').waitFor({ state: 'detached' });
}

/** Opens Applicant detail from the Applicants list. */
export async function openApplicant(page, fullName) {
  await page.getByRole('button', { name: fullName }).first().click();
  await findControl(page, 'Documents', 'tab').waitFor();
}

/** Opens a row of the Documents tab and waits for its first page. */
export async function openDocument(page, namePattern) {
  await pressControl(page, namePattern);
  await page
    .getByLabel(/^Page 1 of /)
    .filter({ visible: true })
    .first()
    .waitFor();
}
