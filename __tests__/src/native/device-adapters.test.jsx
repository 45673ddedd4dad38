import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AESSealedData } from 'expo-crypto';
import {
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import {
  authenticateAsync,
  getEnrolledLevelAsync,
} from 'expo-local-authentication';
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import Pdf from 'react-native-pdf';
import { biometrics } from '../../../src/native/biometrics';
import { cipher } from '../../../src/native/cipher';
import { DatePicker } from '../../../src/native/DatePicker';
import { haptics } from '../../../src/native/haptics';
import { network } from '../../../src/native/network';
import { PdfView } from '../../../src/native/PdfView';
import { screenPrivacy } from '../../../src/native/screen-privacy';
import { secureStore } from '../../../src/native/secure-store';
import { sharing } from '../../../src/native/sharing';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async () => ({}) },
  AESSealedData: { fromCombined: jest.fn() },
  aesDecryptAsync: async () => new TextEncoder().encode('Nguyễn'),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => jest.fn(() => null));

test('cipher gives the native module bytes, as Android requires, and returns text', async () => {
  expect(await cipher.decrypt('AQID', 'key')).toBe('Nguyễn');
  expect(AESSealedData.fromCombined).toHaveBeenCalledWith(
    Uint8Array.of(1, 2, 3),
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('network reports isConnected %s as %s', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation(onChange =>
    onChange({ isConnected, isInternetReachable: false }),
  );
  const listener = jest.fn();

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test.each([
  ['passes on success', { success: true }, 3, true],
  ['fails when cancelled', { success: false, error: 'user_cancel' }, 3, false],
  [
    'fails without biometrics while a passcode is set',
    { success: false, error: 'not_enrolled' },
    1,
    false,
  ],
  [
    'passes once the screen lock is removed',
    {
      success: false,
      error: Platform.select({
        ios: 'passcode_not_set',
        android: 'not_enrolled',
      }),
    },
    0,
    true,
  ],
])(
  'the biometric check %s',
  async (description, result, securityLevel, expected) => {
    authenticateAsync.mockResolvedValue(result);
    getEnrolledLevelAsync.mockResolvedValue(securityLevel);

    expect(await biometrics.authenticate()).toBe(expected);
  },
);

test('screenPrivacy uses only the call that exists on this platform', () => {
  screenPrivacy.enable();

  expect({
    blur: enableAppSwitcherProtectionAsync.mock.calls,
    secureFlag: preventScreenCaptureAsync.mock.calls,
  }).toEqual(
    Platform.select({
      ios: { blur: [[1]], secureFlag: [] },
      android: { blur: [], secureFlag: [[]] },
    }),
  );
});

test('PdfView does not render the native viewer again for the same props', () => {
  render(<PdfView uri="file:///report.pdf" />);

  screen.rerender(<PdfView uri="file:///report.pdf" />);

  expect(Pdf).toHaveBeenCalledTimes(1);
});

test('DatePicker reports the local calendar date', () => {
  const onChange = jest.fn();
  render(
    <DatePicker value="2026-11-24" onChange={onChange} onDismiss={() => {}} />,
  );

  fireEvent(screen.root, 'valueChange', {}, new Date(2026, 11, 1, 0, 30));

  expect(onChange).toHaveBeenCalledWith('2026-12-01');
});

test('DatePicker ends after a change only as Android’s dialog', () => {
  const onDismiss = jest.fn();
  render(
    <DatePicker value="2026-11-24" onChange={() => {}} onDismiss={onDismiss} />,
  );

  fireEvent(screen.root, 'valueChange', {}, new Date(2026, 9, 24));

  expect(onDismiss).toHaveBeenCalledTimes(
    Platform.select({ ios: 0, android: 1 }),
  );
});

test('secureStore binds an item to this device', () => {
  secureStore.setItem('key-name', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('key-name', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test.each([
  ['getItem', getItemAsync],
  ['removeItem', deleteItemAsync],
])(
  'secureStore.%s passes on a native failure',
  async (method, nativeFunction) => {
    nativeFunction.mockRejectedValue(new Error('Keychain is locked'));

    await expect(secureStore[method]('key-name')).rejects.toThrow(
      'Keychain is locked',
    );
  },
);

test('sharing gives the share sheet the file with its type and name', () => {
  sharing.shareFile({
    uri: 'file:///Report.pdf',
    fileName: 'Report.pdf',
    mimeType: 'application/pdf',
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///Report.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Report.pdf',
  });
});

test('sharing gives the share sheet text as a message', () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  sharing.shareText('Please send two payslips');

  expect(Share.share).toHaveBeenCalledWith({
    message: 'Please send two payslips',
  });
});

test.each([
  Platform.select({
    ios: ['playSelection', selectionAsync, []],
    android: ['playSelection', performAndroidHapticsAsync, ['clock-tick']],
  }),
  ['playSuccess', notificationAsync, ['success']],
  ['playError', notificationAsync, ['error']],
])(
  'haptics.%s plays its system feedback',
  (method, nativeFunction, expectedArgs) => {
    haptics[method]();

    expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArgs);
  },
);
