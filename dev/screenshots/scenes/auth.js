import {
  fillField,
  pressControl,
  requestCode,
  signIn,
  waitForText,
} from '../../browser/driver.js';
import { createAdmin, generateEmail } from '../../client/accounts.js';
import { abortRequest, isFunctionUrl, stallRequest } from '../network.js';
import { createAccountWithApplicant } from '../sample-account.js';

const COMMIT_URL = /documents:commit/;

export const scenes = [
  {
    name: 'sign-in',
    async run({ page, capture }) {
      await waitForText(page, 'Work email');
      await capture('empty');
      await pressControl(page, 'Sign in with an emailed code');
      await capture('invalid');

      await page.route(isFunctionUrl, abortRequest);
      await fillField(page, 'Work email', generateEmail());
      await pressControl(page, 'Sign in with an emailed code');
      await waitForText(page, 'We couldn’t reach Attesta');
      await capture('unreachable');

      await page.route(isFunctionUrl, stallRequest);
      await pressControl(page, 'Try again');
      await capture('sending');
    },
  },
  {
    name: 'code-entry',
    async run({ page, capture }) {
      await requestCode(page, generateEmail());
      await fillField(page, 'Sign-in code', '4829');
      await capture('typing');

      await page.route(isFunctionUrl, abortRequest);
      await fillField(page, 'Sign-in code', '482917');
      await waitForText(page, 'We couldn’t reach Attesta');
      await capture('unreachable');

      await page.unroute(isFunctionUrl);
      await pressControl(page, 'Try again');
      await waitForText(page, 'That code isn’t right');
      await capture('incorrect');
    },
  },
  {
    name: 'first-run',
    async run({ page, capture }) {
      const email = generateEmail();
      await signIn(page, email);
      await fillField(page, 'Full name', 'Joel Fraser');
      await capture('name');

      await page.route(COMMIT_URL, abortRequest);
      await pressControl(page, 'Continue');
      await waitForText(page, 'We couldn’t reach Attesta');
      await capture('name-error');

      await page.unroute(COMMIT_URL);
      await pressControl(page, 'Continue');
      await waitForText(page, 'You don’t have a plan yet');
      await capture('no-plan');

      const admin = await createAdmin();
      await admin.callAction('inviteMember', { email });
      await waitForText(page, 'Invitation to');
      await capture('invitation');
      await pressControl(page, 'Accept');
      await capture('invitation-accept');
      await pressControl(page, 'Join team');
      await waitForText(page, 'No applicants yet');
      await capture('joined');
    },
  },
  {
    name: 'plan-gate',
    search: '?plan=expired',
    createAccount: createAccountWithApplicant,
    async run({ page, capture }) {
      await waitForText(page, 'Client data');
      await capture('expired');
      await pressControl(page, 'Client data');
      await waitForText(page, 'Priya Raman');
      await capture('client-data');
      await pressControl(page, /Priya Raman/);
      await capture('client-data-menu');
      await pressControl(page, 'Delete applicant');
      await fillField(page, 'Type DELETE to confirm', 'DELETE');
      await pressControl(page, 'Delete applicant');
      await waitForText(page, 'No client data');
      await capture('client-data-empty');
    },
  },
  {
    name: 'launch',
    search: '?plan=slow',
    createAccount: createAdmin,
    async run({ capture }) {
      await capture('loading');
    },
  },
  {
    name: 'plan-check',
    search: '?plan=unreachable',
    createAccount: createAdmin,
    async run({ page, capture }) {
      await waitForText(page, 'Can’t check your plan');
      await capture('unreachable');
    },
  },
];
