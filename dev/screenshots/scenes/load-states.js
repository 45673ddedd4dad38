import {
  openApplicant,
  pressControl,
  waitForText,
} from '../../browser/driver.js';
import { TEST_LOGINS } from '../../seed/test-logins.js';

const APPLICANT_NAME = 'Tom Okafor';
const CACHE_WRITE_WAIT_MS = 3_000;

/** Restarts with only the lists cached, then gives every backend request to `handleRoute`. */
async function restartWithCachedLists(page, handleRoute) {
  await openApplicant(page, APPLICANT_NAME);
  await pressControl(page, 'Reports', 'tab');
  await waitForText(page, 'Lender pack');
  await page.waitForTimeout(CACHE_WRITE_WAIT_MS);
  await page.reload();

  // Firestore reports a failure after 10 s without a first answer, so it connects before the route is set.
  await openApplicant(page, 'Sofia Haddad');
  await waitForText(page, 'Still needed');
  await pressControl(page, 'Back');
  const appPort = new URL(page.url()).port;
  await page.route(url => url.port !== appPort, handleRoute);
  await openApplicant(page, APPLICANT_NAME);
}

async function captureScreens(page, capture) {
  async function captureScreen(buttonName, stateName) {
    await pressControl(page, buttonName);
    await capture(stateName);
    await pressControl(page, 'Back');
  }

  await captureScreen(/^Tax return/, 'review');
  await captureScreen('Compare', 'comparison');
  await pressControl(page, 'Income', 'tab');
  await capture('income');
  await pressControl(page, 'Reports', 'tab');
  await captureScreen('Generate a new version', 'report-preview');
  await captureScreen('Lender pack', 'lender-pack');
  await captureScreen('View audit trail', 'audit-trail');
  await captureScreen('Open', 'pdf');

  await pressControl(page, 'Back');
  await openApplicant(page, 'Sofia Haddad');
  await pressControl(page, 'Reports', 'tab');
  await capture('reports');
}

export const scenes = [
  {
    name: 'applicant-file-loading',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await restartWithCachedLists(page, () => {});
      await captureScreens(page, capture);
    },
  },
  {
    name: 'applicant-file-load-error',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await restartWithCachedLists(page, route => route.abort());
      await captureScreens(page, async stateName => {
        // The Income tab shows its cached components instead of an error.
        await waitForText(
          page,
          stateName === 'income' ? 'Business net' : 'We couldn’t load this',
        );
        await capture(stateName);
      });
    },
  },
];
