import { randomUUID } from 'node:crypto';
import { dehydrate } from '@tanstack/react-query';
import { evictQueries } from '../../../../src/lib/cache/eviction';
import {
  createQueryClient,
  startCachePersistence,
} from '../../../../src/lib/cache/query-client';
import { queryKeys } from '../../../../src/lib/cache/query-keys';
import { TestDevice } from '../../../support/app/test-device';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
const APPLICANTS_KEY = queryKeys.team('kestrel', 'applicants');

let device;

beforeEach(() => {
  jest.useFakeTimers();
  device = new TestDevice();
});

afterEach(() => jest.useRealTimers());

async function openCache(userId = 'hannah') {
  const queryClient = createQueryClient();
  const { storage } = device.createServices();
  const persistence = startCachePersistence({ queryClient, storage, userId });
  await persistence.restored;
  return { queryClient, persistence, storage };
}

async function storeQueries(dataByKey) {
  const { queryClient, persistence } = await openCache();
  for (const [queryKey, data] of dataByKey) {
    queryClient.setQueryData(queryKey, data);
    jest.advanceTimersByTime(1);
  }
  await jest.advanceTimersByTimeAsync(5_000);
  persistence.stop();
}

async function restoreQuery(queryKey, userId) {
  const { queryClient } = await openCache(userId);
  return queryClient.getQueryData(queryKey);
}

function buildApplicants(count) {
  const form = {
    givenName: 'Priyadarshini',
    familyName: 'Ramanathan',
    type: 'selfEmployed',
    employerName: 'Wattlebrook Health Services Pty Ltd',
    abn: '51824753556',
    consentGiven: true,
    consentDate: '2026-11-24',
  };
  return Array.from({ length: count }, () => ({
    id: randomUUID(),
    teamId: randomUUID(),
    ownerId: randomUUID(),
    ownerName: 'Hannah Whitlock',
    ...form,
    auditedForm: form,
    auditedPolicy: { id: 'standard', name: 'Standard' },
    policyId: 'standard',
    inclusionOverrides: {},
    assessedOn: '2026-12-08',
    createdAt: '2026-11-24T01:00:00.000Z',
    updatedAt: '2026-12-08T01:00:00.000Z',
    revision: 42,
    reportCount: 2,
    summary: {
      documentCount: 12,
      needsReviewCount: 1,
      verifiedCount: 11,
      openFlagCount: 4,
      highestSeverity: 'warning',
      annualIncomeCents: 10_046_400,
    },
  }));
}

const getLargestValueLength = () =>
  Math.max(
    ...[...device.asyncStorage.items.values()].map(value => value.length),
  );

describe('size', () => {
  const documentLists = Array.from({ length: 100 }, (_, index) => [
    queryKeys.applicant(`applicant-${index}`, 'documentRows'),
    ['x'.repeat(20_000)],
  ]);

  test('keeps all of 4,000 applicants when document lists overflow the cache', async () => {
    await storeQueries([
      [APPLICANTS_KEY, buildApplicants(4_000)],
      ...documentLists,
    ]);

    expect(await restoreQuery(APPLICANTS_KEY)).toHaveLength(4_000);
  });

  test('stays within the Android limit with 10,000 applicants', async () => {
    const applicants = buildApplicants(10_000);
    await storeQueries([[APPLICANTS_KEY, applicants], ...documentLists]);

    expect(getLargestValueLength()).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
    expect((await restoreQuery(APPLICANTS_KEY))[0].id).toBe(applicants[0].id);
  });

  test('drops the least recently seen lists first', async () => {
    await storeQueries(documentLists);

    expect(
      await restoreQuery(queryKeys.applicant('applicant-0', 'documentRows')),
    ).toBeUndefined();
    expect(
      await restoreQuery(queryKeys.applicant('applicant-99', 'documentRows')),
    ).toHaveLength(1);
  });
});

test.each(['documents', 'transactionPages', 'auditEvents', 'pageImage'])(
  'never stores %s',
  async name => {
    await storeQueries([[queryKeys.applicant('priya', name), ['content']]]);

    expect(
      await restoreQuery(queryKeys.applicant('priya', name)),
    ).toBeUndefined();
  },
);

test('restores each value that an applicant’s row shows', async () => {
  const [applicant] = buildApplicants(1);
  const { id, givenName, consentGiven, updatedAt, summary } = applicant;
  await storeQueries([[APPLICANTS_KEY, [applicant]]]);

  expect(await restoreQuery(APPLICANTS_KEY)).toMatchObject([
    { id, givenName, consentGiven, updatedAt, summary },
  ]);
});

test('restores the applicant list that version 1.0.0 stored', async () => {
  const applicants = buildApplicants(2);
  const queryClient = createQueryClient();
  queryClient.setQueryData(APPLICANTS_KEY, applicants);
  await device.createServices().storage.setItem(
    'query-cache',
    JSON.stringify({
      buster: '1:hannah',
      timestamp: Date.now(),
      clientState: dehydrate(queryClient),
    }),
  );

  expect(await restoreQuery(APPLICANTS_KEY)).toEqual(applicants);
});

describe('a stored list', () => {
  beforeEach(() => storeQueries([[APPLICANTS_KEY, buildApplicants(1)]]));

  test('is restored after a week offline', async () => {
    jest.setSystemTime(Date.now() + 7 * 24 * 60 * 60_000);

    expect(await restoreQuery(APPLICANTS_KEY)).toHaveLength(1);
  });

  test('is not rewritten by a launch or by data that is not stored', async () => {
    const setItem = jest.spyOn(device.asyncStorage, 'setItem');

    await storeQueries([[queryKeys.applicant('priya', 'pageImage'), 'uri']]);

    expect(setItem).not.toHaveBeenCalled();
  });

  test('loses an evicted list', async () => {
    const { queryClient } = await openCache();

    evictQueries(queryClient, APPLICANTS_KEY);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await restoreQuery(APPLICANTS_KEY)).toBeUndefined();
  });

  test('is not restored for another user', async () => {
    expect(await restoreQuery(APPLICANTS_KEY, 'daniel')).toBeUndefined();
  });

  test('is unreadable without the key in the secure store', async () => {
    device.secureStore.items.clear();

    expect(await restoreQuery(APPLICANTS_KEY)).toBeUndefined();
  });

  test('is discarded when its ciphertext was modified', async () => {
    const { items } = device.asyncStorage;
    items.forEach((value, name) => items.set(name, `AAAA${value}`));

    expect(await restoreQuery(APPLICANTS_KEY)).toBeUndefined();
  });
});

test('a throttled write does not follow a wipe', async () => {
  const { queryClient, persistence, storage } = await openCache();
  queryClient.setQueryData(APPLICANTS_KEY, buildApplicants(1));

  persistence.stop();
  await storage.clearStorage();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(device.asyncStorage.items.size).toBe(0);
});
