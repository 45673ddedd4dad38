import { screen, waitFor } from '@testing-library/react-native';
import {
  createAdmin,
  createMember,
  generateEmail,
} from '../../dev/client/accounts';
import { readRecord, writeRecord } from '../../dev/client/emulator-admin';
import {
  readLatestSignInCode,
  UNDELIVERABLE_DOMAIN,
} from '../../dev/environment/mailbox';
import { createFakePlanService } from '../../dev/stand-ins/plan-service';
import { launchApp } from '../support/app/launch-app';
import { fillField, pressControl } from '../support/app/user-actions';

async function requestCode(email) {
  await fillField('Work email', email);
  await pressControl('Sign in with an emailed code');
}

async function receiveCode(email) {
  await requestCode(email);
  await screen.findByText('Check your email');
  return readLatestSignInCode(email);
}

async function openSettings(account) {
  const device = await launchApp({ account });
  await pressControl('Settings', 'tab');
  return device;
}

describe('sign-in', () => {
  test('takes a new address through its code and name to the Plan gate', async () => {
    await launchApp();

    await fillField('Sign-in code', await receiveCode(generateEmail()));
    await fillField('Full name', 'Joel Fraser');
    await pressControl('Continue');

    expect(
      await screen.findByText('You don’t have a plan yet'),
    ).toBeOnTheScreen();
  });

  test('says when the code is wrong', async () => {
    await launchApp();
    const code = await receiveCode(generateEmail());

    await fillField('Sign-in code', code === '000000' ? '111111' : '000000');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  test('offers a retry when the email cannot be sent', async () => {
    await launchApp();

    await requestCode(`joel@${UNDELIVERABLE_DOMAIN}`);

    expect(
      await screen.findByRole('button', { name: 'Try again' }),
    ).toBeEnabled();
  });
});

describe('the Plan gate', () => {
  test('acceptance check 11: an expired plan shows the Plan gate', async () => {
    await launchApp({ account: await createAdmin({ planStatus: 'expired' }) });

    expect(await screen.findByText('Your plan has expired')).toBeOnTheScreen();
    expect(
      screen.queryByRole('tab', { name: 'Applicants' }),
    ).not.toBeOnTheScreen();
  });

  test('appears in an open app when the plan expires', async () => {
    const account = await createAdmin();
    await launchApp({ account });
    await screen.findByText('No applicants yet');

    await writeRecord(`teams/${account.teamId}`, { planStatus: 'expired' });

    expect(await screen.findByText('Your plan has expired')).toBeOnTheScreen();
  });

  test('still lets an applicant be deleted', async () => {
    const account = await createAdmin();
    await account.createApplicant();
    await writeRecord(`teams/${account.teamId}`, { planStatus: 'expired' });
    await launchApp({ account });

    await pressControl('Client data');
    await pressControl(/Priya Raman/);
    await pressControl('Delete applicant');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressControl('Delete applicant');
    await screen.findByText('Applicant deleted');

    expect(await screen.findByText('No client data')).toBeOnTheScreen();
  });
});

describe('PlanService', () => {
  async function refreshExpiredPlan(nextState) {
    const account = await createAdmin();
    await account.createApplicant();
    const planService = createFakePlanService('expired');
    await launchApp({ account, services: { planService } });
    await screen.findByText('Kestrel Lane Finance');
    planService.setState(nextState);
    await pressControl('Refresh status');
  }

  test.each([
    [
      'slow',
      'Checking your plan is taking longer than usual. This is the last known status.',
    ],
    [
      'unreachable',
      'Can’t reach Attesta to check your plan. This is the last known status.',
    ],
  ])(
    'when %s, the last known status shows with a note',
    async (state, expectedNote) => {
      await refreshExpiredPlan(state);

      expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
      expect(screen.getByText('Your plan has expired')).toBeOnTheScreen();
      expect(screen.getByText('Expired')).toBeOnTheScreen();
    },
  );

  test('a refusal keeps the gate', async () => {
    await refreshExpiredPlan('refused');

    expect(await screen.findByText(/^Access denied/)).toBeOnTheScreen();
    expect(screen.getByText('Refresh status')).toBeOnTheScreen();
  });

  test('a renewed plan opens the app', async () => {
    await refreshExpiredPlan('active');

    expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('changes the display name', async () => {
    await openSettings(await createAdmin());

    await pressControl(/Hannah Whitlock/);
    await fillField('Full name', 'Hannah Reid');
    await pressControl('Save');

    expect(await screen.findByText('Hannah Reid')).toBeOnTheScreen();
  });

  test('switches to the dark theme', async () => {
    await openSettings(await createAdmin());

    await pressControl('Dark', 'radio');

    await waitFor(() =>
      expect(screen.getByText('Privacy')).toHaveStyle({ color: '#f1f3fb' }),
    );
  });

  test('deletes the account and returns to sign-in', async () => {
    const account = await createAdmin();
    await openSettings(account);

    await pressControl('Delete account');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressControl('Delete account');

    expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
    expect(await readRecord(`users/${account.userId}`)).toBeNull();
  });

  test('tells an admin with members to hand over before deleting the account', async () => {
    const admin = await createAdmin();
    await createMember(admin);
    await openSettings(admin);

    await pressControl('Delete account');

    expect(
      await screen.findByText('Hand over the admin role first'),
    ).toBeOnTheScreen();
  });
});
