import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { App } from '../../App';
import * as timeFormat from '../../src/components/ui/time-format';
import {
  createQueryClient,
  startCachePersistence,
} from '../../src/lib/cache/query-client';
import { queryKeys } from '../../src/lib/cache/query-keys';
import { TestDevice } from '../support/app/test-device';

// Firebase never answers, so the app shows only what the device holds.
jest.mock('firebase/auth', () => ({ onAuthStateChanged: () => () => {} }));
jest.mock('firebase/functions', () => ({}));
jest.mock('firebase/firestore', () => ({
  collection() {},
  doc: () => ({}),
  query: () => ({}),
  where() {},
  onSnapshot: () => () => {},
}));
jest.mock('expo-font', () => ({ useFonts: jest.fn() }));

// Every form imports zod, so this fails the file if a launch loads other screens.
jest.mock('zod', () => {
  throw new Error('zod was loaded before the user opened a form');
});

const APPLICANTS = ['Priya', 'Sofia'].map(givenName => ({
  id: givenName,
  ownerId: 'hannah',
  givenName,
  familyName: 'Raman',
  type: 'payg',
  updatedAt: '2026-12-08T01:00:00.000Z',
}));

const CACHED_QUERIES = [
  [queryKeys.user, { id: 'hannah', teamId: 'kestrel', displayName: 'Hannah' }],
  [queryKeys.team('kestrel', 'plan'), { planStatus: 'active' }],
  [queryKeys.team('kestrel', 'applicants'), APPLICANTS],
];

const createPendingPromise = () => new Promise(() => {});

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  useFonts.mockReturnValue([true, null]);
  device = new TestDevice();
  const { storage } = device.createServices();
  const queryClient = createQueryClient();
  await storage.setItem('user-id', 'hannah');
  await startCachePersistence({ queryClient, storage, userId: 'hannah' })
    .restored;
  for (const [queryKey, data] of CACHED_QUERIES) {
    queryClient.setQueryData(queryKey, data);
  }
  await jest.advanceTimersByTimeAsync(5_000);
});

afterEach(() => jest.useRealTimers());

async function launchApp() {
  const services = {
    ...device.createServices(),
    firebase: {},
    planService: { getStatus: createPendingPromise },
  };
  render(<App services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

test('the cached rows do not wait for a write to the device', async () => {
  device.asyncStorage.setItem = createPendingPromise;

  await launchApp();

  expect(screen.getByText('Priya Raman')).toBeOnTheScreen();
});

test('the cached rows do not wait for the upload queue', async () => {
  device.files.listQueueFiles = createPendingPromise;

  await launchApp();

  expect(screen.getByText('Priya Raman')).toBeOnTheScreen();
});

test('the cache is read while the fonts load', async () => {
  useFonts.mockReturnValue([false, null]);
  const getItem = jest.spyOn(device.asyncStorage, 'getItem');

  await launchApp();

  expect(getItem).toHaveBeenCalledWith('attesta:query-cache');
});

test('no text is drawn before the fonts have loaded', async () => {
  useFonts.mockReturnValue([false, null]);

  await launchApp();

  expect(screen.queryByText(/./)).toBeNull();
});

test('a keystroke does not render a row that stays in the results', async () => {
  await launchApp();
  // Each render of a row formats its time.
  const formatTimeAgo = jest.spyOn(timeFormat, 'formatTimeAgo');

  fireEvent.changeText(screen.getByRole('searchbox'), 'raman');

  expect(formatTimeAgo).not.toHaveBeenCalled();
});
