import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  APPLICANT_SUBCOLLECTIONS,
  SERVER_ONLY_PATHS,
  buildApplicantFields,
  createRulesFixture,
} from './rules-fixture.js';

const TEAM = ['owner', 'colleague', 'admin'];
const ALL_USERS = [...TEAM, 'otherAdmin', 'removedMember'];
const OWNER_AND_ADMIN = ['owner', 'admin'];

/** For each record: who may get it, and who may list its whole collection. */
const READ_ACCESS = [
  { path: 'users/owner', get: OWNER_AND_ADMIN, list: [] },
  { path: 'teams/kestrel', get: TEAM, list: [] },
  { path: 'teams/kestrel/policies/record', get: TEAM, list: TEAM },
  { path: 'teams/kestrel/auditEvents/record', get: ['admin'], list: ['admin'] },
  { path: 'invitations/record', get: ['admin', 'otherAdmin'], list: [] },
  { path: 'applicants/priya', get: OWNER_AND_ADMIN, list: [] },
  { path: 'applicants/formerlyOwned', get: ['admin'], list: [] },
  { path: 'deletedApplicants/deleted', get: ALL_USERS, list: [] },
  { path: 'applicants/deleted/documents/record', get: [], list: [] },
  ...APPLICANT_SUBCOLLECTIONS.map(name => ({
    path: `applicants/priya/${name}/record`,
    get: OWNER_AND_ADMIN,
    list: OWNER_AND_ADMIN,
  })),
  ...SERVER_ONLY_PATHS.map(path => ({ path, get: [], list: [] })),
];

let fixture;

beforeAll(async () => {
  fixture = await createRulesFixture();
  await fixture.resetRecords();
});

afterAll(() => fixture.close());

const listUpdaters = (path, fields) =>
  fixture.listAllowedCallers(firestore =>
    updateDoc(doc(firestore, path), fields),
  );
const listCreators = (path, fields) =>
  fixture.listAllowedCallers(firestore => setDoc(doc(firestore, path), fields));
const listApplicantUpdaters = fields =>
  listUpdaters('applicants/priya', { updatedAt: serverTimestamp(), ...fields });
const listApplicantCreators = fields =>
  listCreators('applicants/new', buildApplicantFields(fields));

describe.each(READ_ACCESS)('$path', ({ path, get, list }) => {
  test(`is readable by [${get}]`, async () => {
    expect(
      await fixture.listAllowedCallers(firestore =>
        getDoc(doc(firestore, path)),
      ),
    ).toEqual(get);
  });

  test(`has a collection listable by [${list}]`, async () => {
    expect(
      await fixture.listAllowedCallers(firestore =>
        getDocs(doc(firestore, path).parent),
      ),
    ).toEqual(list);
  });

  test('refuses a new record of arbitrary fields', async () => {
    expect(
      await listCreators(`${path}-new`, {
        teamId: 'kestrel',
        ownerId: 'owner',
      }),
    ).toEqual([]);
  });

  test('refuses an update of arbitrary fields', async () => {
    expect(await listUpdaters(path, { annualIncomeCents: 1 })).toEqual([]);
  });

  test('refuses deletion', async () => {
    expect(
      await fixture.listAllowedCallers(firestore =>
        deleteDoc(doc(firestore, path)),
      ),
    ).toEqual([]);
  });
});

describe('queries', () => {
  test.each([
    ['applicants', { teamId: 'kestrel' }, ['admin']],
    ['applicants', { teamId: 'kestrel', ownerId: 'owner' }, OWNER_AND_ADMIN],
    ['applicants', { teamId: 'kestrel', ownerId: 'removedMember' }, ['admin']],
    ['applicants', { ownerId: 'owner' }, []],
    ['users', { teamId: 'kestrel' }, ['admin']],
    ['users', { email: 'owner@test.example' }, []],
    ['invitations', { teamId: 'kestrel' }, ['admin']],
    ['invitations', { email: 'otherAdmin@test.example' }, ['otherAdmin']],
  ])(
    '%s where %j is allowed for %j',
    async (collectionName, filters, expectedCallers) => {
      const constraints = Object.entries(filters).map(([name, value]) =>
        where(name, '==', value),
      );

      const callers = await fixture.listAllowedCallers(firestore =>
        getDocs(query(collection(firestore, collectionName), ...constraints)),
      );

      expect(callers).toEqual(expectedCallers);
    },
  );

  test.each([...APPLICANT_SUBCOLLECTIONS, 'chunks'])(
    'refuses a collection group query on %s',
    async collectionName => {
      expect(
        await fixture.listAllowedCallers(firestore =>
          getDocs(collectionGroup(firestore, collectionName)),
        ),
      ).toEqual([]);
    },
  );
});

describe('writes', () => {
  beforeEach(() => fixture.resetRecords());

  test('only the user changes their display name', async () => {
    expect(await listUpdaters('users/owner', { displayName: 'Dan' })).toEqual([
      'owner',
    ]);
  });

  test.each([
    ['users/owner', { displayName: ' ' }],
    ['users/owner', { role: 'admin' }],
    ['users/owner', { teamId: 'other' }],
    ['users/owner', { email: 'otherAdmin@test.example' }],
    ['users/owner', { authSubject: 'colleague' }],
    ['teams/kestrel', { planStatus: 'expired' }],
    ['teams/kestrel', { planTier: 'individual' }],
    ['teams/kestrel', { seatLimit: 50 }],
  ])('nobody updates %s with %j', async (path, fields) => {
    expect(await listUpdaters(path, fields)).toEqual([]);
  });

  test('an account cannot create its own User record', async () => {
    expect(
      await listCreators('users/noUserRecord', {
        authSubject: 'noUserRecord',
        teamId: 'kestrel',
        role: 'admin',
      }),
    ).toEqual([]);
  });

  test.each(['reports', 'auditEvents'])(
    'nobody rewrites a record of %s',
    async collectionName => {
      expect(
        await listCreators(`applicants/priya/${collectionName}/record`, {
          applicantId: 'priya',
        }),
      ).toEqual([]);
    },
  );

  test('only the owner creates an applicant', async () => {
    expect(await listApplicantCreators()).toEqual(['owner']);
  });

  test('only the owner edits an applicant', async () => {
    expect(await listApplicantUpdaters({ givenName: 'Pri' })).toEqual([
      'owner',
    ]);
  });

  describe.each([
    { teamId: 'other' },
    { revision: 9 },
    { reportCount: 0 },
    { summary: { openFlagCount: 0 } },
    { inclusionOverrides: { bonus: 100 } },
    { policyId: 'conservative' },
    { consentGiven: false },
    { consentDate: '24/11/2026' },
    { givenName: '' },
    { familyName: 'x'.repeat(81) },
    { type: 'retired' },
    { abn: '51824753557' },
    { createdAt: new Date(0) },
    { updatedAt: new Date(0) },
  ])('an applicant with %j', fields => {
    test('cannot be created', async () => {
      expect(await listApplicantCreators(fields)).toEqual([]);
    });

    test('cannot result from an edit', async () => {
      expect(await listApplicantUpdaters(fields)).toEqual([]);
    });
  });

  test('nobody changes an applicant’s owner', async () => {
    expect(await listApplicantUpdaters({ ownerId: 'admin' })).toEqual([]);
  });

  test('nobody reuses the id of a deleted applicant', async () => {
    expect(
      await listCreators('applicants/deleted', buildApplicantFields()),
    ).toEqual([]);
  });

  describe.each(['none', 'expired'])('with plan status %s', planStatus => {
    beforeEach(() => fixture.writeRecords([['teams/kestrel', { planStatus }]]));

    test('nobody creates an applicant', async () => {
      expect(await listApplicantCreators()).toEqual([]);
    });

    test('nobody edits an applicant', async () => {
      expect(await listApplicantUpdaters({ givenName: 'Pri' })).toEqual([]);
    });

    test('applicants stay readable, so that they can be deleted', async () => {
      expect(
        await fixture.listAllowedCallers(firestore =>
          getDoc(doc(firestore, 'applicants/priya')),
        ),
      ).toEqual(OWNER_AND_ADMIN);
    });
  });
});
