import { createAdmin, createMember } from '../../../dev/client/accounts.js';
import { readRecord, writeRecord } from '../../../dev/client/emulator-admin.js';
import { UserClient } from '../../../dev/client/user-client.js';

const POLL_OPTIONS = { timeout: 60_000 };

const deleteAccount = client =>
  client.callAction('deleteAccount', { confirmation: 'DELETE' });

async function createTeam() {
  const admin = await createAdmin();
  const member = await createMember(admin);
  return {
    admin,
    member,
    applicantPath: `applicants/${await member.createApplicant()}`,
  };
}

describe('removing a member', () => {
  let admin;
  let member;
  let applicantPath;

  beforeAll(async () => {
    ({ admin, member, applicantPath } = await createTeam());
    await admin.callAction('removeMember', { userId: member.userId });
  });

  test('ends their access without a new sign-in', async () => {
    await expect(member.readRecord(applicantPath)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('passes their applicants to the admin', async () => {
    expect(await admin.readRecord(applicantPath)).toMatchObject({
      ownerId: admin.userId,
      ownerName: 'Hannah Whitlock',
    });
  });

  test('audits the change of owner', async () => {
    expect(
      await admin.listRecords(`${applicantPath}/auditEvents`),
    ).toContainEqual(
      expect.objectContaining({
        action: 'ownerChanged',
        detail: { fromName: 'Daniel Nguyen', toName: 'Hannah Whitlock' },
      }),
    );
  });

  test('leaves them as the admin of a new team with no plan', async () => {
    const { teamId, role } = await member.readUser();

    expect(role).toBe('admin');
    expect(await member.readRecord(`teams/${teamId}`)).toMatchObject({
      planStatus: 'none',
      seatLimit: 1,
    });
  });

  test('is refused for the admin’s own id', async () => {
    await expect(
      admin.callAction('removeMember', { userId: admin.userId }),
    ).rejects.toThrow('Choose another member');
  });
});

test('handing over the admin role swaps both roles', async () => {
  const { admin, member } = await createTeam();

  await admin.callAction('transferAdminRole', { userId: member.userId });

  expect([await admin.readUser(), await member.readUser()]).toMatchObject([
    { role: 'member' },
    { role: 'admin' },
  ]);
});

test('a new display name reaches the owner’s applicants', async () => {
  const { admin, member, applicantPath } = await createTeam();
  const readOwnerName = async () =>
    (await admin.readRecord(applicantPath)).ownerName;
  await expect.poll(readOwnerName, POLL_OPTIONS).toBe('Daniel Nguyen');

  await member.setDisplayName('Dan Nguyen');

  await expect.poll(readOwnerName, POLL_OPTIONS).toBe('Dan Nguyen');
});

test('renaming trims the team name', async () => {
  const admin = await createAdmin();

  await admin.callAction('renameTeam', { name: '  Whitlock & Co ' });

  expect(await admin.readRecord(`teams/${admin.teamId}`)).toMatchObject({
    name: 'Whitlock & Co',
  });
});

describe('deleting an account', () => {
  test('deletes a solo user’s records even without a plan', async () => {
    const admin = await createAdmin();
    const paths = [
      `applicants/${await admin.createApplicant()}`,
      `teams/${admin.teamId}`,
      `users/${admin.userId}`,
    ];
    await writeRecord(`teams/${admin.teamId}`, { planStatus: 'expired' });

    await deleteAccount(admin);

    expect(await Promise.all(paths.map(readRecord))).toEqual([
      null,
      null,
      null,
    ]);
  });

  test('passes a member’s applicants to the admin', async () => {
    const { admin, member, applicantPath } = await createTeam();

    await deleteAccount(member);

    expect(await admin.readRecord(applicantPath)).toMatchObject({
      ownerId: admin.userId,
    });
  });

  test('is refused for an admin with members', async () => {
    const { admin } = await createTeam();

    await expect(deleteAccount(admin)).rejects.toMatchObject({
      details: { reason: 'adminHasMembers' },
    });
  });

  test('needs the typed confirmation', async () => {
    const admin = await createAdmin();

    await expect(
      admin.callAction('deleteAccount', { confirmation: 'yes' }),
    ).rejects.toThrow('Type DELETE to confirm');
  });

  test('lets the email start a new account', async () => {
    const admin = await createAdmin();
    await deleteAccount(admin);

    const client = await UserClient.signIn(admin.email);

    expect(client.userId).not.toBe(admin.userId);
  });
});
