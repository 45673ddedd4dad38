import {
  fillField,
  pressControl,
  requestCode,
  signIn,
  waitForText,
} from '../../browser/driver.js';
import { createAdmin, generateEmail } from '../../client/accounts.js';
import { getInstance } from '../../environment/instance.js';

const isFunctionUrl = url => Number(url.port) === getInstance().ports.functions;

export const scenes = [
  {
    name: 'sign-in',
    async run({ page, capture }) {
      await waitForText(page, 'Work email');
      await capture('empty');
      await pressControl(page, 'Sign in with an emailed code');
      await capture('invalid');

      await requestCode(page, generateEmail());
      await fillField(page, 'Sign-in code', '4829');
      await capture('code');

      await page.route(isFunctionUrl, route => route.abort());
      await fillField(page, 'Sign-in code', '482917');
      await waitForText(page, 'We couldn’t reach Attesta');
      await capture('code-unreachable');

      await page.unroute(isFunctionUrl);
      await pressControl(page, 'Try again');
      await waitForText(page, 'That code isn’t right');
      await capture('code-incorrect');
    },
  },
  {
    name: 'first-run',
    async run({ page, capture }) {
      const email = generateEmail();
      await signIn(page, email);
      await fillField(page, 'Full name', 'Joel Fraser');
      await capture('name');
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
    async createAccount() {
      const admin = await createAdmin();
      await admin.createApplicant();
      return admin;
    },
    async run({ page, capture }) {
      await waitForText(page, 'Client data');
      await capture('expired');
      await pressControl(page, 'Client data');
      await pressControl(page, /Priya Raman/);
      await capture('client-data');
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
