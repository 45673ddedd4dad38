import {
  openApplicant,
  pressControl,
  scrollDown,
  waitForText,
} from '../../browser/driver.js';
import { SAMPLE_APPLICANTS } from '../../seed/sample-applicants.js';
import { TEST_LOGINS } from '../../seed/test-logins.js';
import { abortRequest, disconnectNetwork, isFunctionUrl } from '../network.js';
import { createSampleAccount } from '../sample-account.js';

async function openReports(page, fullName) {
  await openApplicant(page, fullName);
  await pressControl(page, 'Reports', 'tab');
  await waitForText(page, 'View audit trail');
}

async function drawBox(page) {
  await pressControl(page, 'Add a box to this page');
  const { x, y, width } = await page
    .getByLabel('Page to draw a box on')
    .boundingBox();
  await page.mouse.move(x + width * 0.1, y + width * 0.4);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.4, y + width * 0.43, { steps: 5 });
  await page.mouse.up();
  await waitForText(page, '1 box added');
}

export const scenes = [
  {
    name: 'reports',
    createAccount: () =>
      createSampleAccount(SAMPLE_APPLICANTS.nurse, { isVerified: true }),
    async run({ page, account, capture }) {
      await openReports(page, 'Priya Raman');
      await capture('empty');
      await pressControl(page, 'Generate report');
      await waitForText(page, 'Inclusion settings');
      await page.route(isFunctionUrl, abortRequest);
      await pressControl(page, 'Generate report');
      await waitForText(page, 'We couldn’t reach Attesta');
      await capture('preview-error');
      await page.unroute(isFunctionUrl);
      await pressControl(page, 'Generate report');
      await pressControl(page, 'Generate a new version');
      await pressControl(page, /^Overtime included at/);
      await pressControl(page, '80%', 'radio');
      await pressControl(page, 'Save');
      await waitForText(page, 'Overtime included at 80%');
      await pressControl(page, 'Close message');
      await capture('preview');
      await pressControl(page, 'Show results');
      await scrollDown(page, 300);
      await capture('preview-checks');
      await scrollDown(page, 3000);
      await capture('preview-notes');
      await pressControl(page, 'Generate report');
      await waitForText(page, 'Report version 2 is ready');
      await capture('versions');
      await pressControl(page, /^Version 1/);
      await capture('earlier-version');
      await pressControl(page, 'Open');
      await waitForText(page, /^Page 1 of/);
      await capture('pdf');
      await pressControl(page, 'Back');
      await pressControl(page, 'View audit trail');
      await waitForText(page, / events$/);
      await capture('audit-trail');
      await pressControl(page, 'Back');

      await account.callAction('deleteDocument', {
        applicantId: account.applicantId,
        documentId: account.documents[0].id,
      });
      await pressControl(page, 'Lender pack');
      await waitForText(page, 'This report’s evidence has changed');
      await capture('outdated-pack');
      await pressControl(page, 'Preview a new version');
      await waitForText(page, 'Inclusion settings');
      await disconnectNetwork(page);
      await capture('preview-offline');
    },
  },
  {
    name: 'reports-blocked',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await openReports(page, 'Mei-Lin Carver');
      await capture('unverified');
    },
  },
  {
    name: 'lender-pack',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await openReports(page, 'Tom Okafor');
      await pressControl(page, 'Lender pack');
      await page
        .getByLabel(/^Page 1 of Tax return/)
        .first()
        .waitFor();
      await capture('redacted');
      await drawBox(page);
      await capture('own-box');
      await disconnectNetwork(page);
      await capture('offline');
    },
  },
];
