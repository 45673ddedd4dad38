import {
  fillField,
  openApplicant,
  pressControl,
  scrollDown,
  waitForText,
} from '../../browser/driver.js';
import { createAdmin, createMember } from '../../client/accounts.js';
import { TEST_LOGINS } from '../../seed/test-logins.js';
import { abortRequest, disconnectNetwork, isBackendUrl } from '../network.js';
import { createAccountWithApplicant } from '../sample-account.js';

const LONGEST_NAME =
  'Wolfeschlegelsteinhausen-Bergerdorff Featherstonehaugh de la Cruz Montgomery III';

export const scenes = [
  {
    name: 'applicants',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await waitForText(page, 'Priya Raman');
      await capture('full');
      await page.getByRole('searchbox').fill('Zelda');
      await waitForText(page, 'No matches');
      await capture('no-matches');
      await pressControl(page, 'Clear search');
      await disconnectNetwork(page);
      await capture('offline');
      await pressControl(page, 'New applicant');
      await capture('offline-form');
    },
  },
  {
    name: 'applicant-form',
    createAccount: createAdmin,
    async run({ page, capture }) {
      await waitForText(page, 'No applicants yet');
      await capture('no-applicants');
      await pressControl(page, 'New applicant');
      await fillField(page, 'Employer ABN', '12900417264');
      await pressControl(page, 'Save applicant');
      await capture('invalid');

      await fillField(page, 'Given name', 'Priya');
      await fillField(page, 'Family name', 'Raman');
      await fillField(page, 'Employer', 'Wattlebrook Health Pty Ltd');
      await fillField(page, 'Employer ABN', '12900417263');
      await pressControl(page, 'Save applicant');
      await capture('no-consent');
      await pressControl(page, 'Close');
      await capture('unsaved');
      await pressControl(page, 'Keep editing');

      await pressControl(page, 'Priya has given consent', 'checkbox');
      await pressControl(page, 'Save applicant');
      await pressControl(page, 'Edit applicant');
      await scrollDown(page, 2000);
      await capture('edit');
      await pressControl(page, /Withdraw consent/);
      await capture('withdraw');
      await pressControl(page, 'Keep consent');
      await pressControl(page, 'Delete applicant');
      await fillField(page, 'Type DELETE to confirm', 'DELETE');
      await capture('delete');
    },
  },
  {
    name: 'applicant-save',
    createAccount: createAdmin,
    async run({ page, capture }) {
      await waitForText(page, 'No applicants yet');
      await pressControl(page, 'New applicant');
      await fillField(page, 'Given name', 'Priya');
      await fillField(page, 'Family name', 'Raman');
      await pressControl(page, 'Priya has given consent', 'checkbox');
      await page.route(isBackendUrl, abortRequest);
      await pressControl(page, 'Save applicant');
      await waitForText(page, 'We couldn’t reach Attesta');
      await capture('error');
    },
  },
  {
    name: 'applicant-access',
    createAccount: createAdmin,
    async run({ page, account, capture }) {
      const member = await createMember(account);
      const applicantId = await member.createApplicant();
      await openApplicant(page, 'Priya Raman');
      await waitForText(page, 'owned by Daniel Nguyen');
      await capture('read-only');
      await member.callAction('deleteApplicant', {
        applicantId,
        confirmation: 'DELETE',
      });
      await waitForText(page, 'Back to applicants');
      await capture('denied');
    },
  },
  {
    name: 'consent-withdrawn',
    createAccount: createAccountWithApplicant,
    async run({ page, account, capture }) {
      await openApplicant(page, 'Priya Raman');
      await pressControl(page, 'Upload');
      await account.callAction('withdrawConsent', {
        applicantId: account.applicantId,
      });
      await waitForText(page, 'Uploads are off');
      await capture('upload');
      await pressControl(page, 'Back to documents');
      await capture('documents');
    },
  },
  {
    name: 'long-names',
    createAccount: () =>
      createAdmin({ displayName: LONGEST_NAME, name: LONGEST_NAME }),
    async run({ page, account, capture }) {
      const names = { givenName: LONGEST_NAME, familyName: LONGEST_NAME };
      const member = await createMember(account, { displayName: LONGEST_NAME });
      await member.createApplicant();
      await account.createApplicant(names);
      await waitForText(page, `${LONGEST_NAME} ${LONGEST_NAME}`);
      await capture('applicants');
      await pressControl(page, 'Team', 'tab');
      await waitForText(page, 'Members');
      await capture('team');
      await pressControl(page, 'Settings', 'tab');
      await capture('settings');
      await pressControl(page, 'Applicants', 'tab');
      await openApplicant(page, `${LONGEST_NAME} ${LONGEST_NAME}`);
      await capture('detail');
      await pressControl(page, 'Edit applicant');
      await pressControl(page, 'Delete applicant');
      await capture('delete');
    },
  },
];
