import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AESSealedData } from 'expo-crypto';
import {
  authenticateAsync,
  getEnrolledLevelAsync,
} from 'expo-local-authentication';
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { biometrics } from '../../../src/native/biometrics';
import { cipher } from '../../../src/native/cipher';
import { DatePicker } from '../../../src/native/DatePicker';
import { network } from '../../../src/native/network';
import { PdfView } from '../../../src/native/PdfView';
import { screenPrivacy } from '../../../src/native/screen-privacy';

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
jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0 },
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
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
  render(<DatePicker value="2026-11-24" onChange={onChange} />);

  fireEvent(screen.root, 'valueChange', {}, new Date(2026, 11, 1, 0, 30));

  expect(onChange).toHaveBeenCalledWith('2026-12-01');
});
