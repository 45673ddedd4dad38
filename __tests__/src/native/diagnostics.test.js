import { NativeModules } from 'react-native';

const CLIENT_DATA = ['Priya', '3,450', 'payslip-november', 'eyJhbGciOi'];
const CLIENT_TEXT = CLIENT_DATA.join(' ');

// The real JavaScript SDK runs. It looks for its native module, and reads __DEV__, when it is loaded.
NativeModules.RNSentry = {
  initNativeSdk: jest.fn(async () => true),
  disableNativeFramesTracking() {},
};
globalThis.fetch = jest.fn(async () => ({ status: 200, headers: new Map() }));
globalThis.__DEV__ = false;
const Sentry = require('@sentry/react-native');
const { createDiagnostics } = require('../../../src/native/diagnostics');

let diagnostics;

beforeEach(() => {
  jest.clearAllMocks();
  diagnostics = createDiagnostics({
    dsn: 'https://key@sentry.test/1',
    appVersion: '1.2.3',
  });
});

afterEach(() => diagnostics.stop());

async function readSentEnvelopes() {
  await Sentry.flush();
  return fetch.mock.calls.map(([, { body }]) => body);
}

async function readSentEvent() {
  const [envelope] = await readSentEnvelopes();
  return JSON.parse(envelope.split('\n')[2]);
}

async function listSentClientData() {
  const [envelope] = await readSentEnvelopes();
  return CLIENT_DATA.filter(text => envelope.includes(text));
}

test('reports nothing before it is turned on', async () => {
  diagnostics.reportError(new Error('Failure'));

  expect(await readSentEnvelopes()).toEqual([]);
});

describe('once turned on', () => {
  beforeEach(() => diagnostics.start());

  test('leaves the native SDK off, because its events cannot be scrubbed', async () => {
    await Sentry.flush();

    expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
  });

  test('reports the type and stack of an error', async () => {
    diagnostics.reportError(new RangeError('Failure'));

    const [exception] = (await readSentEvent()).exception.values;
    expect(exception.type).toBe('RangeError');
    expect(exception.stacktrace.frames).toContainEqual(
      expect.objectContaining({ lineno: expect.any(Number) }),
    );
  });

  test('reports the app’s version', async () => {
    diagnostics.reportError(new Error('Failure'));

    expect(await readSentEvent()).toMatchObject({ release: 'attesta@1.2.3' });
  });

  test('sends no name, amount, file name or token in an event', async () => {
    Sentry.addBreadcrumb({ message: CLIENT_TEXT });

    Sentry.captureException(
      new Error(CLIENT_TEXT, { cause: new Error(CLIENT_TEXT) }),
      { extra: { note: CLIENT_TEXT }, tags: { note: CLIENT_TEXT } },
    );

    expect(await listSentClientData()).toEqual([]);
  });

  test('sends no line of a message as a stack frame', async () => {
    diagnostics.reportError(
      new Error(
        'Call to function has been rejected.\n→ Caused by: “Priya.pdf” is not in /cache/payslip-november',
      ),
    );

    expect(await listSentClientData()).toEqual([]);
  });

  test('reports nothing after it is turned off', async () => {
    await diagnostics.stop();

    Sentry.captureException(new Error('Failure'));

    expect(await readSentEnvelopes()).toEqual([]);
  });
});
