import {
  fillField,
  pressControl,
  scrollDown,
  waitForText,
} from '../../browser/driver.js';
import { createAdmin, createMember } from '../../client/accounts.js';
import { abortRequest, disconnectNetwork, isFunctionUrl } from '../network.js';

export const scenes = [
  {
    name: 'team',
    async createAccount() {
      const admin = await createAdmin();
      const member = await createMember(admin);
      await createMember(admin, { displayName: 'Amara Kostas' });
      await member.createApplicant();
      return admin;
    },
    async run({ page, capture }) {
      await pressControl(page, 'Team', 'tab');
      await fillField(
        page,
        'Colleague’s work email',
        'joel@kestrellane.example',
      );
      await pressControl(page, 'Invite');
      await waitForText(page, 'Invitation sent');
      await capture('invited');
      await pressControl(page, 'Remove Daniel Nguyen');
      await capture('remove');
      await pressControl(page, 'Keep member');
      await pressControl(page, 'Hand over the admin role');
      await pressControl(page, /Amara Kostas/, 'radio');
      await capture('hand-over');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Rename team');
      await capture('rename');
      await fillField(page, 'Team name', '');
      await pressControl(page, 'Save');
      await pressControl(page, 'Close');
      await capture('rename-unsaved');
      await pressControl(page, 'Discard');
      await disconnectNetwork(page);
      await scrollDown(page, 2000);
      await capture('offline');
    },
  },
  {
    name: 'team-solo',
    createAccount: () => createAdmin({ planTier: 'individual', seatLimit: 1 }),
    async run({ page, capture }) {
      await pressControl(page, 'Team', 'tab');
      await waitForText(page, 'Members');
      await capture('empty');
    },
  },
  {
    name: 'policies',
    createAccount: createAdmin,
    async run({ page, capture }) {
      await pressControl(page, 'Team', 'tab');
      await pressControl(page, 'Lender policies');
      await waitForText(page, 'Add your lenders');
      await capture('empty');
      await pressControl(page, /Conservative/);
      await capture('built-in');
      await pressControl(page, 'Copy to a new policy');
      await fillField(page, 'Policy name', 'Harbour Mutual');
      await fillField(page, 'Casual weeks a year', '60');
      await pressControl(page, 'Save policy');
      await capture('form');
      await fillField(page, 'Casual weeks a year', '46');
      await page.route(isFunctionUrl, abortRequest);
      await pressControl(page, 'Save policy');
      await waitForText(page, 'We couldn’t reach Attesta');
      await capture('save-error');
      await page.unroute(isFunctionUrl);
      await pressControl(page, 'Save policy');
      await waitForText(page, 'Your team’s');
      await capture('full');
      await disconnectNetwork(page);
      await capture('offline');
    },
  },
  {
    name: 'settings',
    createAccount: createAdmin,
    async run({ page, capture }) {
      await pressControl(page, 'Settings', 'tab');
      await capture('full');
      await pressControl(page, 'How client data is handled');
      await capture('data-handling');
      await pressControl(page, 'Back');
      await pressControl(page, 'About AI results');
      await capture('about-ai');
      await pressControl(page, 'Back');
      await pressControl(page, 'Delete account');
      await capture('delete-account');
      await pressControl(page, 'Close');
      await disconnectNetwork(page);
      await capture('offline');
    },
  },
];
