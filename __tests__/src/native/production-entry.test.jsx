import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { deleteApp, getApp } from 'firebase/app';
import { TestDevice } from '../../support/app/test-device';

// index.js and every adapter run here. Only native code is replaced.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-crypto', () => require('../../support/app/expo-crypto'));
jest.mock('expo-secure-store', () => {
  const { createMemoryStorage } = require('../../support/app/memory-storage');
  const { getItem, setItem } = createMemoryStorage();
  return { getItemAsync: getItem, setItemAsync: setItem };
});
jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

let RootComponent;
let services;
let view;

beforeAll(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-production',
    EXPO_PUBLIC_SENTRY_DSN: 'dsn',
  });
  // This client is not connected to the emulators, so it gets no network.
  Object.assign(globalThis, { fetch: jest.fn(), XMLHttpRequest: jest.fn() });
  require('../../../index');
  [[RootComponent]] = registerRootComponent.mock.calls;
  ({ services } = RootComponent().props);
});

afterEach(() => {
  view?.unmount();
  view = null;
});

afterAll(() => deleteApp(getApp()));

function launchToSignIn() {
  // The launch and its animations run on real timers, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  view = render(<RootComponent />);
  return screen.findByLabelText('Work email', {}, { timeout: 60_000 });
}

test('a first launch shows the sign-in screen', async () => {
  expect(await launchToSignIn()).toBeOnTheScreen();
});

test('the splash screen is held at load, and hidden once the app renders', async () => {
  hide.mockClear();

  await launchToSignIn();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).toHaveBeenCalledTimes(1);
});

test('a first launch sends no request and does not start Sentry', async () => {
  await launchToSignIn();

  expect(fetch).not.toHaveBeenCalled();
  expect(XMLHttpRequest).not.toHaveBeenCalled();
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a stored value reaches AsyncStorage only as ciphertext', async () => {
  await services.storage.setItem('name', 'Nguyễn');

  expect(await AsyncStorage.getItem('attesta:name')).toMatch(/^[\w+/]{48}$/);
  expect(await services.storage.getItem('name')).toBe('Nguyễn');
});

test('functions are called in the Sydney region of the configured project', () => {
  expect(services.firebase.functionsUrl).toBe(
    'https://australia-southeast1-demo-production.cloudfunctions.net',
  );
});

test('the phone has every service that the screens are tested with', () => {
  expect(Object.keys(services)).toEqual(
    expect.arrayContaining(Object.keys(new TestDevice().createServices())),
  );
});
