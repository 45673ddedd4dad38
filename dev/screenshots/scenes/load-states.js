import {
  openApplicant,
  pressControl,
  signIn,
  waitForText,
} from '../../browser/driver.js';
import { createAdmin } from '../../client/accounts.js';
import { writeRecord } from '../../client/emulator-admin.js';
import { TEST_LOGINS } from '../../seed/test-logins.js';
import {
  abortRequest,
  corruptListQuery,
  corruptResponse,
  disconnectNetwork,
  interceptListQuery,
  isBackendUrl,
  stallRequest,
  waitForCacheWrite,
} from '../network.js';
import { createAccountWithApplicant } from '../sample-account.js';

const CACHED_APPLICANT_NAME = 'Tom Okafor';
const UNCACHED_APPLICANT_NAME = 'Mei-Lin Carver';
const LOAD_ERROR_TEXT = 'We couldn’t load this';

/** Restarts with one applicant's lists cached, and none of their documents. */
async function restartWithCachedLists(page) {
  await openApplicant(page, CACHED_APPLICANT_NAME);
  await pressControl(page, 'Reports', 'tab');
  await waitForText(page, 'Lender pack');
  await waitForCacheWrite(page);
  await page.reload();

  // Firestore reports a failure after 10 s without a first answer, so it connects before the scene changes the network.
  await openApplicant(page, 'Sofia Haddad');
  await waitForText(page, 'Still needed');
  await pressControl(page, 'Back');
}

/** Opens the screen behind `buttonName`, captures it and goes back. */
async function captureScreen(page, capture, buttonName, stateName) {
  await pressControl(page, buttonName);
  await capture(stateName);
  await pressControl(page, 'Back');
}

async function captureApplicantScreens(page, capture) {
  await openApplicant(page, CACHED_APPLICANT_NAME);
  await captureScreen(page, capture, /^Tax return/, 'review');
  await captureScreen(page, capture, 'Compare', 'comparison');
  await pressControl(page, 'Reports', 'tab');
  await captureScreen(page, capture, 'Lender pack', 'lender-pack');
  await captureScreen(page, capture, 'View audit trail', 'audit-trail');
  await captureScreen(page, capture, 'Open', 'pdf');
  await captureScreen(
    page,
    capture,
    'Generate a new version',
    'report-preview',
  );
  await pressControl(page, 'Back');

  await openApplicant(page, UNCACHED_APPLICANT_NAME);
  for (const tabName of ['Documents', 'Income', 'Reports']) {
    await pressControl(page, tabName, 'tab');
    await capture(tabName.toLowerCase());
  }
}

async function openClientData(page) {
  await signIn(page, (await createAccountWithApplicant()).email);
  await pressControl(page, 'Client data');
}

export const scenes = [
  {
    name: 'home-loading',
    async run({ page, capture }) {
      // Firestore sends its requests in order, so every later query waits too.
      await interceptListQuery(page, 'applicants', stallRequest);
      await signIn(page, (await createAdmin()).email);
      await pressControl(page, 'Applicants', 'tab');
      await capture('applicants');
      await pressControl(page, 'Team', 'tab');
      await capture('team');
    },
  },
  {
    name: 'home-load-error',
    async run({ page, capture }) {
      await interceptListQuery(page, 'applicants', corruptListQuery);
      await interceptListQuery(page, 'users', corruptListQuery);
      await signIn(page, (await createAdmin()).email);
      await waitForText(page, LOAD_ERROR_TEXT);
      await capture('applicants');
      await pressControl(page, 'Team', 'tab');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await capture('team');
    },
  },
  {
    name: 'account-load-error',
    expectedError: /Could not reach Cloud Firestore backend/,
    async run({ page, capture }) {
      await page.route('**/Listen/channel*', abortRequest);
      await signIn(page, (await createAdmin()).email);
      await waitForText(page, 'We couldn’t load your account');
      await capture('gate');
    },
  },
  {
    name: 'render-error',
    createAccount: createAccountWithApplicant,
    expectedError: /Objects are not valid as a React child/,
    async run({ page, account, capture }) {
      await waitForText(page, 'Priya Raman');
      await writeRecord(`teams/${account.teamId}`, {
        name: { isNotText: true },
      });
      await waitForText(page, 'Something went wrong');
      await capture('recovery');
    },
  },
  {
    name: 'client-data-load-error',
    search: '?plan=expired',
    async run({ page, capture }) {
      await interceptListQuery(page, 'applicants', corruptListQuery);
      await openClientData(page);
      await waitForText(page, LOAD_ERROR_TEXT);
      await capture('list');
    },
  },
  {
    name: 'client-data-offline',
    search: '?plan=expired',
    async run({ page, capture }) {
      await openClientData(page);
      await waitForText(page, 'Priya Raman');
      await disconnectNetwork(page);
      await capture('list');
    },
  },
  {
    name: 'pdf',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await page.route(/downloadFile/, corruptResponse);
      await openApplicant(page, CACHED_APPLICANT_NAME);
      await pressControl(page, 'Reports', 'tab');
      await pressControl(page, 'Open');
      await waitForText(page, 'We couldn’t show this PDF');
      await capture('render-error');
      await disconnectNetwork(page);
      await capture('offline');
    },
  },
  {
    name: 'policies-loading',
    createAccount: createAdmin,
    async run({ page, capture }) {
      await pressControl(page, 'Team', 'tab');
      await interceptListQuery(page, 'policies', stallRequest);
      await pressControl(page, 'Lender policies');
      await capture('list');
    },
  },
  {
    name: 'policies-load-error',
    createAccount: createAdmin,
    async run({ page, capture }) {
      await pressControl(page, 'Team', 'tab');
      await waitForText(page, 'Lender policies');
      await page.route(isBackendUrl, abortRequest);
      await pressControl(page, 'Lender policies');
      await waitForText(page, 'We couldn’t reach Attesta');
      await capture('list');
    },
  },
  {
    name: 'applicant-file-loading',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await restartWithCachedLists(page);
      await page.route(isBackendUrl, stallRequest);
      await captureApplicantScreens(page, capture);
    },
  },
  {
    name: 'applicant-file-load-error',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await restartWithCachedLists(page);
      await page.route(isBackendUrl, abortRequest);
      await captureApplicantScreens(page, async stateName => {
        await waitForText(page, LOAD_ERROR_TEXT);
        await capture(stateName);
      });
    },
  },
  {
    name: 'applicant-file-offline',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await restartWithCachedLists(page);
      await disconnectNetwork(page);
      await openApplicant(page, CACHED_APPLICANT_NAME);
      await captureScreen(page, capture, /^Tax return/, 'review');
      await captureScreen(page, capture, 'Compare', 'comparison');
      await pressControl(page, 'Income', 'tab');
      await capture('income');
      await pressControl(page, 'Reports', 'tab');
      await capture('reports');
      await captureScreen(page, capture, 'View audit trail', 'audit-trail');
    },
  },
];
