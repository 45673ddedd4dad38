import {
  fillField,
  findControl,
  openApplicant,
  openDocument,
  pressControl,
  scrollDown,
  waitForText,
} from '../../browser/driver.js';
import { writeRecord } from '../../client/emulator-admin.js';
import { SAMPLE_APPLICANTS } from '../../seed/sample-applicants.js';
import { TEST_LOGINS } from '../../seed/test-logins.js';
import { abortRequest, disconnectNetwork, stallRequest } from '../network.js';
import { createSampleAccount } from '../sample-account.js';

/** The samples read perfectly, so the results of a poor photo are written over their payslips. */
async function createUncertainAccount() {
  const account = await createSampleAccount(SAMPLE_APPLICANTS.salaried);
  const payslips = account.documents.filter(({ kind }) => kind === 'payslip');
  for (const { id, fields } of payslips) {
    await writeRecord(`applicants/${account.applicantId}/documents/${id}`, {
      fields: {
        ...fields,
        payFrequency: { ...fields.payFrequency, valueText: '' },
        ytdGross: { ...fields.ytdGross, confidence: 0.62 },
      },
      detectedKind: 'bankStatement',
    });
  }
  return account;
}

export const scenes = [
  {
    name: 'review-payslip',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await openApplicant(page, 'Priya Raman');
      await openDocument(page, /^Payslip.*Needs review/);
      await capture('figures');
      await fillField(page, 'Gross pay', '4815');
      await pressControl(page, 'Zoom in');
      await capture('zoomed');
      await pressControl(page, 'Zoom out');
      await capture('corrected');
      await pressControl(page, 'Confirm');
      await capture('earnings-mismatch');
      await pressControl(page, /^Change Overtime to/);
      await pressControl(page, 'Edit Overtime');
      await capture('line');
      await pressControl(page, 'Close');
      await capture('earnings');

      await pressControl(page, /^Flags/, 'radio');
      await capture('flags');
      await pressControl(page, /^Resolve: /);
      await pressControl(page, 'Resolve flag');
      await capture('flag-decision');
      await fillField(
        page,
        'Note (required)',
        '$500 goes to her offset account.',
      );
      await pressControl(page, /^Closest deposit/);
      await page
        .getByLabel(/^Page 1 of Bank statement/)
        .first()
        .waitFor();
      await capture('evidence');
      await pressControl(page, 'Back');
      await capture('flag-note');
      await pressControl(page, 'Close');
      await pressControl(page, 'Discard');

      await pressControl(page, 'More actions');
      await capture('menu');
      await pressControl(page, 'Delete document');
      await capture('delete');
      await pressControl(page, 'Cancel');
      await pressControl(page, /^Figures/, 'radio');
      await disconnectNetwork(page);
      await capture('offline');
    },
  },
  {
    name: 'review-flags',
    createAccount: () => createSampleAccount(SAMPLE_APPLICANTS.nurse),
    async run({ page, capture }) {
      await openApplicant(page, 'Priya Raman');
      await openDocument(page, /^Payslip.*flags/);
      await pressControl(page, /^Flags/, 'radio');
      await pressControl(page, /^Resolve: /);
      await fillField(
        page,
        'Note (required)',
        '$500 goes to her offset account.',
      );
      await pressControl(page, 'Resolve flag');
      await pressControl(page, 'Close message');
      await scrollDown(page, 2000);
      await capture('decided');
    },
  },
  {
    name: 'review-other-kinds',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await openApplicant(page, 'Mei-Lin Carver');
      await openDocument(page, /^Tax return/);
      await capture('tax-return');
      await pressControl(page, 'Add rent, pension or other income');
      await pressControl(page, 'Apply');
      await capture('other-income');
      await pressControl(page, 'Close');
      await pressControl(page, 'Back');

      await openDocument(page, /^Bank statement/);
      await scrollDown(page, 2000);
      await pressControl(page, /^Salary Larkspur/);
      await capture('transactions');
      await pressControl(page, /^Edit Salary/);
      await capture('transaction');
      await pressControl(page, 'Close');
      await pressControl(page, /^Flags/, 'radio');
      await capture('no-flags');
      await pressControl(page, 'Back');
      await pressControl(page, 'Back');

      await openApplicant(page, 'Lachlan Brandt');
      await openDocument(page, /^Payslip/);
      await capture('read-only');
    },
  },
  {
    name: 'review-uncertain',
    createAccount: createUncertainAccount,
    async run({ page, account, capture }) {
      await openApplicant(page, 'Lachlan Brandt');
      await openDocument(page, /^Payslip/);
      await capture('notices');
      await pressControl(page, /^Re-analyse as/);
      await capture('reanalyse');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Confirm');
      await capture('blocked');
      await pressControl(page, 'Edit Pay frequency');
      await pressControl(page, 'Fortnightly', 'radio');
      await pressControl(page, 'Confirm');
      await capture('unchecked');

      const payslips = account.documents.filter(
        ({ kind }) => kind === 'payslip',
      );
      for (const { id: documentId, applicantId, revision } of payslips) {
        await account.callAction('saveDocument', {
          applicantId,
          documentId,
          expectedRevision: revision,
          changes: { fields: { payFrequency: 'weekly' } },
          confirm: false,
        });
      }
      await pressControl(page, 'I’ve checked, confirm');
      await findControl(page, 'Check the figures').waitFor();
      await waitForText(page, 'Saved: Weekly');
      await capture('conflict');
    },
  },
  {
    name: 'review-unavailable',
    createAccount: () => createSampleAccount(SAMPLE_APPLICANTS.salaried),
    async run({ page, account, capture }) {
      const { applicantId, id: documentId } = account.documents.find(
        ({ kind }) => kind === 'bankStatement',
      );
      const recordPath = `applicants/${applicantId}/documents/${documentId}`;

      await page.route('**/downloadPageImage*', abortRequest);
      await openApplicant(page, 'Lachlan Brandt');
      await pressControl(page, /^Bank statement/);
      await waitForText(page, 'We couldn’t load this page');
      await capture('page-error');
      await pressControl(page, 'Show full screen');
      await findControl(page, 'Retry').waitFor();
      await capture('viewer-error');
      await page.route('**/downloadPageImage*', stallRequest);
      await pressControl(page, 'Retry');
      await capture('viewer-loading');
      await pressControl(page, 'Back');

      // A real analysis ends too soon to capture.
      await writeRecord(recordPath, {
        status: 'analysing',
        progress: { completedPageCount: 40, totalPageCount: 120 },
      });
      await waitForText(page, 'Reading the figures');
      await capture('analysing');
      await writeRecord(recordPath, { status: 'failed' });
      await findControl(page, 'Retry').waitFor();
      await capture('failed');
      await account.callAction('deleteDocument', { applicantId, documentId });
      await waitForText(page, 'This document is gone');
      await capture('deleted');
    },
  },
];
