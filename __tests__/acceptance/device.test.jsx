import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createAdmin } from '../../dev/client/accounts';
import { launchApp } from '../support/app/launch-app';
import { pressControl } from '../support/app/user-actions';

let account;

beforeEach(async () => {
  account = await createAdmin();
  await account.createApplicant();
});

afterEach(() => jest.restoreAllMocks());

async function toggleSetting(name) {
  await pressControl('Settings', 'tab');
  await pressControl(name, 'switch');
}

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
