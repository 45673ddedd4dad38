import {
  openApplicant,
  pressControl,
  scrollDown,
  waitForText,
} from '../../browser/driver.js';
import { TEST_LOGINS } from '../../seed/test-logins.js';

async function openIncome(page, fullName) {
  await openApplicant(page, fullName);
  await pressControl(page, 'Income', 'tab');
  await waitForText(page, /Lender policies|No income yet/);
}

export const scenes = [
  {
    name: 'income-payg',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await openIncome(page, 'Priya Raman');
      await capture('total');
      await scrollDown(page, 690);
      await capture('sources');
      await scrollDown(page, 3000);
      await capture('periods');
      await pressControl(page, /^Conservative/);
      await capture('policy');
      await pressControl(page, 'Cancel');
      await pressControl(page, /^Overtime \$/);
      await capture('steps');
      await pressControl(page, /^Overtime included at/);
      await pressControl(page, '80%', 'radio');
      await capture('inclusion');
      await pressControl(page, 'Close');
      await page.context().setOffline(true);
      await capture('offline');
    },
  },
  {
    name: 'income-other-types',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await openIncome(page, 'Tom Okafor');
      await capture('sole-trader');
      await pressControl(page, 'Back');
      await openIncome(page, 'Mei-Lin Carver');
      await capture('mixed');
      await pressControl(page, 'Back');
      await openIncome(page, 'Sofia Haddad');
      await capture('empty');
    },
  },
  {
    name: 'comparison',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await openApplicant(page, 'Priya Raman');
      await pressControl(page, 'Compare');
      await waitForText(page, 'Gross pay rose');
      await capture('periods');
      await pressControl(page, 'Documents', 'radio');
      await pressControl(page, 'Add document');
      await pressControl(page, /Bank statement/, 'checkbox');
      await capture('choose');
      await pressControl(page, 'Done');
      await capture('annualised');
      await pressControl(page, 'Back');
      await pressControl(page, 'Back');
      await openApplicant(page, 'Sofia Haddad');
      await pressControl(page, 'Compare');
      await waitForText(page, 'Nothing to compare yet');
      await capture('empty');
    },
  },
];
