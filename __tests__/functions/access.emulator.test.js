import { randomUUID } from 'node:crypto';
import {
  createAdmin,
  createMember,
  generateEmail,
} from '../../dev/client/accounts.js';
import { writeRecord } from '../../dev/client/emulator-admin.js';
import { UserClient } from '../../dev/client/user-client.js';
import {
  buildStatement,
  renderBankStatement,
} from '../../dev/samples/bank-statement.js';
import { buildPays, renderPayslip } from '../../dev/samples/payslip.js';
import { ACTIONS_BY_FUNCTION } from '../../functions/domain/actions.js';
import { STANDARD_POLICY } from '../../functions/domain/policies/index.js';

const ACCESS_ERROR_CODES = [
  'functions/permission-denied',
  'functions/unauthenticated',
];
const ALL_ADMINS = ['removedMember', 'otherAdmin', 'admin'];

// The owner is last, so that every other caller meets the records before an allowed call changes them.
const clients = {
  signedOut: null,
  noUserRecord: null,
  removedMember: null,
  otherAdmin: null,
  colleague: null,
  admin: null,
  owner: null,
};
const records = {};

/** Tries `sendRequest(client)` as every caller and returns those for whom it succeeds. Any other failure than a refusal of access is thrown. */
async function listAllowedCallers(sendRequest) {
  const allowedCallers = [];
  for (const [caller, client] of Object.entries(clients)) {
    try {
      await sendRequest(client);
      allowedCallers.push(caller);
    } catch (error) {
      if (!ACCESS_ERROR_CODES.includes(error.code)) {
        throw error;
      }
    }
  }
  return allowedCallers;
}

async function createCallers() {
  clients.signedOut = new UserClient();
  // The Auth emulator accepts plain JSON as a custom token.
  clients.noUserRecord = await UserClient.signInWithToken(
    JSON.stringify({ uid: randomUUID() }),
  );
  clients.otherAdmin = await createAdmin();
  clients.admin = await createAdmin({ seatLimit: 20 });
  clients.owner = await createMember(clients.admin);
  clients.colleague = await createMember(clients.admin);
  clients.removedMember = await createMember(clients.admin);
  await clients.admin.callAction('removeMember', {
    userId: clients.removedMember.userId,
  });
  const { teamId } = await clients.removedMember.readUser();
  await writeRecord(`teams/${teamId}`, { planStatus: 'active', seatLimit: 5 });
}

async function createRecords() {
  const { owner } = clients;
  const pays = buildPays();
  records.applicantId = await owner.createApplicant();
  records.payslipFile = await renderPayslip(pays[0]);
  const documents = await owner.uploadAndAnalyse(records.applicantId, [
    records.payslipFile,
    await renderBankStatement(buildStatement(pays, [])),
  ]);
  records.payslip = documents.find(({ kind }) => kind === 'payslip');
  await owner.confirmDocument(records.applicantId, records.payslip.id);
  await owner.callAction('generateReport', {
    applicantId: records.applicantId,
    ...buildReportPayload(),
  });
}

const buildReportPayload = () => ({
  requestId: randomUUID(),
  expectedIncomeCents: 7_800_000,
  timeZone: 'Australia/Perth',
});
const buildPolicyPayload = () => ({
  policy: { ...STANDARD_POLICY, name: randomUUID() },
});
const inviteEmail = (email = generateEmail()) =>
  clients.admin.callAction('inviteMember', { email });

async function readFirstRecord(collectionName) {
  const [record] = await clients.owner.listRecords(
    `applicants/${records.applicantId}/${collectionName}`,
  );
  return record;
}

/** Uploads a document to an applicant of its own, for an action that changes or removes it. */
async function createDisposableDocument(file = records.payslipFile) {
  const applicantId = await clients.owner.createApplicant();
  const [document] = await clients.owner.uploadAndAnalyse(applicantId, [file]);
  return {
    applicantId,
    documentId: document.id,
    expectedRevision: document.revision,
  };
}

const APPLICANT_PAYLOAD_BUILDERS = {
  saveDocument: async () => ({
    ...(await createDisposableDocument()),
    changes: {},
    confirm: true,
  }),
  retryDocument: () =>
    createDisposableDocument({
      ...records.payslipFile,
      bytes: Buffer.from('%PDF-1.7 truncated'),
    }),
  reanalyseDocument: async () => ({
    ...(await createDisposableDocument()),
    kind: 'other',
  }),
  deleteDocument: () => createDisposableDocument(),
  decideFlag: async () => {
    const { id, fingerprint } = await readFirstRecord('flags');
    return {
      flagId: id,
      fingerprint,
      state: 'resolved',
      note: 'Paid to another account.',
    };
  },
  setInclusion: async () => ({
    componentId: (await readFirstRecord('incomeComponents')).id,
    includePct: 100,
  }),
  choosePolicy: () => ({ policyId: 'conservative' }),
  refreshAssessment: () => ({}),
  withdrawConsent: async () => ({
    applicantId: await clients.owner.createApplicant(),
  }),
  deleteApplicant: async () => ({
    applicantId: await clients.owner.createApplicant(),
    confirmation: 'DELETE',
  }),
  generateReport: buildReportPayload,
  exportApplicant: () => ({}),
  createLenderPack: async () => ({
    reportId: (await readFirstRecord('reports')).id,
    extraBoxes: [],
  }),
};

beforeAll(async () => {
  await createCallers();
  await createRecords();
});

describe('an applicant', () => {
  test.each([
    ...ACTIONS_BY_FUNCTION.runApplicantAction,
    ...ACTIONS_BY_FUNCTION.runReportAction,
  ])('allows %s for the owner only', async action => {
    const payload = {
      applicantId: records.applicantId,
      ...(await APPLICANT_PAYLOAD_BUILDERS[action]()),
    };

    expect(
      await listAllowedCallers(client => client.callAction(action, payload)),
    ).toEqual(['owner']);
  });

  test('allows an upload for the owner only', async () => {
    const applicantId = await clients.owner.createApplicant();

    expect(
      await listAllowedCallers(client =>
        client.uploadDocument(applicantId, records.payslipFile),
      ),
    ).toEqual(['owner']);
  });

  test('allows downloading an original for the owner and the admin', async () => {
    expect(
      await listAllowedCallers(client =>
        client.downloadFile(records.applicantId, records.payslip.fileKey),
      ),
    ).toEqual(['admin', 'owner']);
  });

  test('allows downloading a report for the owner and the admin', async () => {
    const { pdfKey } = await readFirstRecord('reports');

    expect(
      await listAllowedCallers(client =>
        client.downloadFile(records.applicantId, pdfKey),
      ),
    ).toEqual(['admin', 'owner']);
  });

  test('allows downloading a page image for the owner and the admin', async () => {
    expect(
      await listAllowedCallers(client =>
        client.downloadPageImage(records.applicantId, records.payslip.id, 1),
      ),
    ).toEqual(['admin', 'owner']);
  });

  test('does not serve its file under another applicant’s id', async () => {
    const otherApplicantId = await clients.otherAdmin.createApplicant();

    await expect(
      clients.otherAdmin.downloadFile(
        otherApplicantId,
        records.payslip.fileKey,
      ),
    ).rejects.toMatchObject({ code: 'functions/not-found' });
  });
});

describe('a team', () => {
  // These take no team id: each admin reaches only their own team.
  test.each([
    ['renameTeam', { name: 'Renamed' }],
    ['inviteMember', { email: generateEmail() }],
    ['savePolicy', buildPolicyPayload()],
  ])('allows %s for admins only', async (action, payload) => {
    expect(
      await listAllowedCallers(client => client.callAction(action, payload)),
    ).toEqual(ALL_ADMINS);
  });

  test.each([
    ['resendInvitation', () => inviteEmail()],
    ['revokeInvitation', () => inviteEmail()],
    [
      'deletePolicy',
      () => clients.admin.callAction('savePolicy', buildPolicyPayload()),
    ],
    [
      'removeMember',
      async () => ({ userId: (await createMember(clients.admin)).userId }),
    ],
  ])('allows %s for its own admin only', async (action, buildPayload) => {
    const payload = await buildPayload();

    expect(
      await listAllowedCallers(client => client.callAction(action, payload)),
    ).toEqual(['admin']);
  });

  test('allows transferAdminRole for its own admin only', async () => {
    const successor = await createMember(clients.admin);
    onTestFinished(() =>
      successor.callAction('transferAdminRole', {
        userId: clients.admin.userId,
      }),
    );

    expect(
      await listAllowedCallers(client =>
        client.callAction('transferAdminRole', { userId: successor.userId }),
      ),
    ).toEqual(['admin']);
  });

  test.each(['acceptInvitation', 'declineInvitation'])(
    'refuses %s for everyone but the invited user',
    async action => {
      const payload = await inviteEmail();

      expect(
        await listAllowedCallers(client => client.callAction(action, payload)),
      ).toEqual([]);
    },
  );

  test.each([
    ['signedOut', 'functions/unauthenticated'],
    ['noUserRecord', 'functions/permission-denied'],
  ])('refuses deleteAccount for %s', async (caller, code) => {
    await expect(
      clients[caller].callAction('deleteAccount', { confirmation: 'DELETE' }),
    ).rejects.toMatchObject({ code });
  });
});
