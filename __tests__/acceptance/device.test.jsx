import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAuth } from 'firebase/auth';
import { BackHandler, Platform } from 'react-native';
import { createAdmin, createMember } from '../../dev/client/accounts';
import { writeRecord } from '../../dev/client/emulator-admin';
import { createFakePlanService } from '../../dev/stand-ins/plan-service';
import { closeApp, launchApp } from '../support/app/launch-app';
import {
  openApplicant,
  pressControl,
  uploadFiles,
} from '../support/app/user-actions';

const PDF = { fileName: 'Raman payslip.pdf', bytes: Buffer.from('%PDF-1.7') };

let account;
let applicantId;

beforeEach(async () => {
  account = await createAdmin();
  applicantId = await account.createApplicant();
});

afterEach(() => jest.restoreAllMocks());

const readStoredCache = device =>
  device.createServices().storage.getItem('query-cache');

/** Launches the app and waits until the device has stored the applicant's lists. */
async function launchAndCache(options = { account }) {
  const device = await launchApp(options);
  await openApplicant();
  await waitFor(async () =>
    expect(await readStoredCache(device)).toContain('evidenceChecklist'),
  );
  return device;
}

async function launchWithWaitingUpload() {
  const device = await launchAndCache();
  device.setOnline(false);
  await uploadFiles(device, [PDF]);
  await screen.findByText('Queued');
  return device;
}

function waitForEviction(device) {
  return waitFor(async () =>
    expect(await readStoredCache(device)).not.toMatch(/Raman|Wattlebrook/),
  );
}

async function toggleSetting(name) {
  await pressControl('Settings', 'tab');
  await pressControl(name, 'switch');
}

describe('a restart', () => {
  test('keeps the session', async () => {
    const device = await launchAndCache();
    await closeApp();
    await account.createApplicant({ givenName: 'Tom', familyName: 'Okafor' });

    await launchApp({ device });

    expect(await screen.findByText('Tom Okafor')).toBeOnTheScreen();
  });

  test('with no network shows the cached lists and their time', async () => {
    const device = await launchAndCache();
    device.setOnline(false);

    await launchApp({ device });

    expect(await screen.findByText(/^Saved copy from/)).toBeOnTheScreen();
    await openApplicant();
    expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  });

  test('sends the uploads that were waiting', async () => {
    const device = await launchWithWaitingUpload();
    await closeApp();
    device.setOnline(true);

    await launchApp({ device });

    await waitFor(() => expect(device.files.queueFiles.size).toBe(0));
    expect(
      await account.listRecords(`applicants/${applicantId}/documents`),
    ).toMatchObject([{ fileName: 'Raman payslip.pdf' }]);
  });
});

test('a session that ends without sign-out drops the cache and keeps waiting uploads', async () => {
  const device = await launchWithWaitingUpload();

  await getAuth().signOut();

  await waitFor(async () => expect(await readStoredCache(device)).toBeNull());
  expect(device.files.queueFiles.size).toBe(1);
});

describe('cached data is dropped', () => {
  test('with "Access denied" when the server refuses an open applicant', async () => {
    const device = await launchAndCache();

    await writeRecord(`applicants/${applicantId}`, { teamId: 'another-team' });

    expect(await screen.findByText('Access denied')).toBeOnTheScreen();
    await waitForEviction(device);
  });

  test('when the applicant was deleted on another device', async () => {
    const device = await launchAndCache();
    await closeApp();
    await account.callAction('deleteApplicant', {
      applicantId,
      confirmation: 'DELETE',
    });

    await launchApp({ device });

    expect(await screen.findByText('No applicants yet')).toBeOnTheScreen();
    await waitForEviction(device);
  });

  test('when the user is removed from the team', async () => {
    const member = await createMember(account);
    await member.createApplicant();
    const device = await launchAndCache({ account: member });

    await account.callAction('removeMember', { userId: member.userId });

    expect(
      await screen.findByText('You don’t have a plan yet'),
    ).toBeOnTheScreen();
    await waitForEviction(device);
  });
});

test('the cache, queue records and session are encrypted at rest', async () => {
  const device = await launchWithWaitingUpload();

  const values = [...device.asyncStorage.items.values()];
  const decodedValues = values.map(value =>
    Buffer.from(value, 'base64').toString(),
  );

  expect(values).toHaveLength(5);
  expect([...values, ...decodedValues].join()).not.toMatch(
    /Raman |Wattlebrook|refreshToken/,
  );
});

test('sign-out asks about a waiting upload, then wipes the device', async () => {
  const device = await launchWithWaitingUpload();
  device.files.addTemporaryFile('a downloaded page');
  await pressControl('Back');
  await pressControl('Settings', 'tab');

  await pressControl('Sign out');
  await pressControl('Sign out anyway');

  await waitFor(() =>
    expect(screen.queryByText('Settings')).not.toBeOnTheScreen(),
  );
  const { asyncStorage, secureStore, files } = device;
  expect([
    ...asyncStorage.items,
    ...secureStore.items,
    ...files.queueFiles,
    ...files.temporaryFiles,
  ]).toEqual([]);
});

describe('PlanService', () => {
  async function refreshExpiredPlan(nextState) {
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

test('crash reporting runs only while its setting is on', async () => {
  const { diagnostics } = await launchApp({ account });
  await screen.findByText('Priya Raman');
  expect(diagnostics.start).not.toHaveBeenCalled();

  await toggleSetting(/Share diagnostics/);
  expect(diagnostics.start).toHaveBeenCalledTimes(1);

  await toggleSetting(/Share diagnostics/);
  expect(diagnostics.stop).toHaveBeenCalledTimes(1);
});

describe('the biometric lock', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp({ account });
    await toggleSetting(/Biometric lock/);
    await screen.findByRole('switch', {
      name: /Biometric lock/,
      checked: true,
    });
    device.biometrics.authenticate.mockClear().mockResolvedValue(false);
  });

  async function leaveApp(durationMs) {
    device.setAppState('background');
    await screen.findByText('Attesta is locked');
    const nowSpy = jest
      .spyOn(Date, 'now')
      .mockReturnValue(new Date().getTime() + durationMs);
    device.setAppState('active');
    nowSpy.mockRestore();
  }

  test('hides client data at launch until the check passes', async () => {
    await launchApp({ device });
    await screen.findByText('Priya Raman', { includeHiddenElements: true });
    expect(screen.queryByText('Priya Raman')).not.toBeOnTheScreen();

    device.biometrics.authenticate.mockResolvedValue(true);
    fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));

    expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
  });

  test('asks again after two minutes in the background', async () => {
    await leaveApp(120_000);

    await waitFor(() =>
      expect(device.biometrics.authenticate).toHaveBeenCalledTimes(1),
    );
    expect(screen.getByText('Attesta is locked')).toBeOnTheScreen();
  });

  test('leaves the app on Android back instead of closing hidden screens', async () => {
    const platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    device.setAppState('background');
    await waitFor(() => expect(addListener).toHaveBeenCalled());
    platformOverride.restore();
    const [, handleBackPress] = addListener.mock.lastCall;

    expect(handleBackPress()).toBe(true);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('does not ask after a few seconds in the background', async () => {
    await leaveApp(5_000);

    expect(await screen.findByText('Biometric lock')).toBeOnTheScreen();
    expect(device.biometrics.authenticate).not.toHaveBeenCalled();
  });
});

test('a render error is reported, and the app can be reopened', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { diagnostics } = await launchApp({
    account,
    services: { appVersion: { isNotText: true } },
  });
  await pressControl('Settings', 'tab');

  await pressControl('Reopen Attesta');

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
  expect(diagnostics.reportError).toHaveBeenCalledTimes(1);
});
