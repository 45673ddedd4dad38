import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  doc,
  serverTimestamp,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';
import { getInstance } from '../../dev/environment/instance.js';

export const APPLICANT_SUBCOLLECTIONS = [
  'documents',
  'transactionPages',
  'incomeComponents',
  'flags',
  'reports',
  'auditEvents',
];

export const SERVER_ONLY_PATHS = [
  'signInCodes/record',
  'rateLimits/record',
  'emailIndex/record',
  'planEvents/record',
  'policyReassessments/record',
  'applicants/priya/uploads/record',
  'applicants/priya/files/file',
  'applicants/priya/files/file/chunks/0',
];

const MEMBERSHIPS = {
  owner: { teamId: 'kestrel', role: 'member' },
  colleague: { teamId: 'kestrel', role: 'member' },
  admin: { teamId: 'kestrel', role: 'admin' },
  otherAdmin: { teamId: 'other', role: 'admin' },
  removedMember: { teamId: 'solo', role: 'admin' },
};

const CALLERS = [...Object.keys(MEMBERSHIPS), 'noUserRecord', 'signedOut'];

export function buildApplicantFields(overrides = {}) {
  return {
    teamId: 'kestrel',
    ownerId: 'owner',
    givenName: 'Priya',
    familyName: 'Raman',
    type: 'payg',
    employerName: 'Wattlebrook Health',
    abn: '51824753556',
    consentGiven: true,
    consentDate: '2026-11-24',
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...overrides,
  };
}

const RECORDS = [
  ...Object.entries(MEMBERSHIPS).map(([userId, membership]) => [
    `users/${userId}`,
    {
      ...membership,
      authSubject: userId,
      displayName: userId,
      email: `${userId}@test.example`,
    },
  ]),
  ...['kestrel', 'other', 'solo'].map(teamId => [
    `teams/${teamId}`,
    { name: teamId, planStatus: 'active', planTier: 'team', seatLimit: 5 },
  ]),
  ['teams/kestrel/policies/record', { name: 'Lender' }],
  ['teams/kestrel/auditEvents/record', { action: 'applicantDeleted' }],
  [
    'invitations/record',
    { teamId: 'kestrel', email: 'otherAdmin@test.example' },
  ],
  [
    'applicants/priya',
    buildApplicantFields({
      revision: 1,
      reportCount: 1,
      summary: { openFlagCount: 2 },
    }),
  ],
  [
    'applicants/formerlyOwned',
    buildApplicantFields({ ownerId: 'removedMember' }),
  ],
  ['deletedApplicants/deleted', { deletedBy: 'owner' }],
  ['applicants/deleted/documents/record', { kind: 'payslip' }],
  ...APPLICANT_SUBCOLLECTIONS.map(name => [
    `applicants/priya/${name}/record`,
    { applicantId: 'priya' },
  ]),
  ...SERVER_ONLY_PATHS.map(path => [
    path,
    { teamId: 'kestrel', ownerId: 'owner' },
  ]),
];

async function isAllowed(operationPromise) {
  try {
    await operationPromise;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

/** Loads firestore.rules into a project of its own, with one client for each kind of caller. */
export async function createRulesFixture() {
  // The SDK logs each refused write as a warning.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: 'demo-attesta-rules',
    firestore: {
      rules: readFileSync('firestore.rules', 'utf8'),
      host: '127.0.0.1',
      port: getInstance().ports.firestore,
    },
  });
  const createContext = caller =>
    caller === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(caller);
  const clients = new Map(
    CALLERS.map(caller => [caller, createContext(caller).firestore()]),
  );

  function writeRecords(records) {
    return environment.withSecurityRulesDisabled(context => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      records.forEach(([path, fields]) =>
        batch.set(doc(firestore, path), fields),
      );
      return batch.commit();
    });
  }

  return {
    writeRecords,
    close: () => environment.cleanup(),

    async resetRecords() {
      await environment.clearFirestore();
      await writeRecords(RECORDS);
    },

    /** Tries `runOperation(firestore, caller)` as every caller and returns those whom the rules allow. */
    async listAllowedCallers(runOperation) {
      const results = await Promise.all(
        CALLERS.map(caller =>
          isAllowed(runOperation(clients.get(caller), caller)),
        ),
      );
      return CALLERS.filter((caller, index) => results[index]);
    },
  };
}
