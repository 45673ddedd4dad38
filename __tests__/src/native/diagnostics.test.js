import { NativeModules } from 'react-native';

const CLIENT_DATA = ['Priya', '3,450', 'payslip-november', 'eyJhbGciOi'];
const CLIENT_TEXT = CLIENT_DATA.join(' ');

// The real JavaScript SDK runs, and hands each event to this native module.
const nativeSentry = {
  initNativeSdk: jest.fn(async () => true),
  closeNativeSdk: jest.fn(async () => {}),
  captureEnvelope: jest.fn(async () => true),
  addBreadcrumb: jest.fn(),
  disableNativeFramesTracking() {},
  fetchModules: async () => null,
  fetchNativeSdkInfo: async () => null,
  fetchNativePackageName: () => 'au.com.attesta.app',
  fetchNativeRelease: async () => ({
    id: 'au.com.attesta.app',
    version: '1.0.0',
    build: '1',
  }),
  fetchNativeDeviceContexts: async () => ({
    contexts: { device: { model: 'Phone 15', name: 'Priya’s phone' } },
    breadcrumbs: [{ category: 'http', message: CLIENT_TEXT }],
    user: { id: CLIENT_TEXT },
  }),
};

// The SDK looks for its native module, and reads __DEV__, when it is loaded.
NativeModules.RNSentry = nativeSentry;
globalThis.__DEV__ = false;
const Sentry = require('@sentry/react-native');
const { createDiagnostics } = require('../../../src/native/diagnostics');

let diagnostics;

beforeEach(() => {
  jest.clearAllMocks();
  diagnostics = createDiagnostics('https://key@sentry.test/1');
});

afterEach(() => diagnostics.stop());

async function readSentEnvelopes() {
  await Sentry.flush();
  return nativeSentry.captureEnvelope.mock.calls.map(([base64]) =>
    Buffer.from(base64, 'base64').toString(),
  );
}

test('neither starts the native SDK nor reports before it is turned on', async () => {
  diagnostics.reportError(new Error('Failure'));

  expect(await readSentEnvelopes()).toEqual([]);
  expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
});

test('reports the type and stack of an error', async () => {
  diagnostics.start();

  diagnostics.reportError(new RangeError('Failure'));

  const [envelope] = await readSentEnvelopes();
  const [exception] = JSON.parse(envelope.split('\n')[2]).exception.values;
  expect(exception.type).toBe('RangeError');
  expect(exception.stacktrace.frames).toContainEqual(
    expect.objectContaining({ lineno: expect.any(Number) }),
  );
});

test('sends no name, amount, file name or token in an event', async () => {
  diagnostics.start();

  Sentry.captureException(
    new Error(CLIENT_TEXT, { cause: new Error(CLIENT_TEXT) }),
    { extra: { note: CLIENT_TEXT }, tags: { note: CLIENT_TEXT } },
  );

  const [envelope] = await readSentEnvelopes();
  expect(CLIENT_DATA.filter(text => envelope.includes(text))).toEqual([]);
});

test('records no breadcrumb in either SDK', () => {
  diagnostics.start();

  Sentry.addBreadcrumb({ message: CLIENT_TEXT });

  expect(nativeSentry.addBreadcrumb).not.toHaveBeenCalled();
  expect(nativeSentry.initNativeSdk).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0 }),
  );
});

test('closes the native SDK and reports nothing once turned off', async () => {
  diagnostics.start();

  await diagnostics.stop();
  Sentry.captureException(new Error('Failure'));

  expect(nativeSentry.closeNativeSdk).toHaveBeenCalledTimes(1);
  expect(await readSentEnvelopes()).toEqual([]);
});
