import {
  createAdmin,
  createMember,
  generateEmail,
  signUp,
} from '../../../dev/client/accounts.js';
import {
  listRecords,
  readRecord,
  writeRecord,
} from '../../../dev/client/emulator-admin.js';
import {
  UNDELIVERABLE_DOMAIN,
  readEmails,
} from '../../../dev/environment/mailbox.js';

const inviteEmail = (admin, email = generateEmail()) =>
  admin.callAction('inviteMember', { email });
const expireInvitation = ({ invitationId }) =>
  writeRecord(`invitations/${invitationId}`, { expiresAt: new Date(0) });
const buildRefusal = reason => ({ details: { reason } });

async function listInvitations({ teamId }) {
  return (await listRecords('invitations')).filter(
    invitation => invitation.teamId === teamId,
  );
}

describe('inviting', () => {
  test('emails the names as plain text', async () => {
    const admin = await createAdmin({ name: '<b>Kestrel</b> & Co' });
    const email = generateEmail();

    await inviteEmail(admin, email.toUpperCase());

    expect(readEmails(email)[0].text).toContain(
      'Hannah Whitlock has invited you to join <b>Kestrel</b> & Co on Attesta.',
    );
  });

  test('holds the seat limit under simultaneous invitations', async () => {
    const admin = await createAdmin({ seatLimit: 2 });

    await Promise.allSettled([
      inviteEmail(admin),
      inviteEmail(admin),
      inviteEmail(admin),
    ]);

    expect(await listInvitations(admin)).toHaveLength(1);
  });

  test('refuses a member of the team', async () => {
    const admin = await createAdmin();

    await expect(inviteEmail(admin, admin.email)).rejects.toThrow(
      'already in your team',
    );
  });

  test('refuses a second invitation for one email', async () => {
    const admin = await createAdmin();
    const email = generateEmail();
    await inviteEmail(admin, email);

    await expect(inviteEmail(admin, email)).rejects.toThrow(
      'already been invited',
    );
  });

  test('needs an active plan', async () => {
    const admin = await createAdmin({ planStatus: 'expired' });

    await expect(inviteEmail(admin)).rejects.toMatchObject(
      buildRefusal('planInactive'),
    );
  });

  test('frees the seat when the email cannot be sent', async () => {
    const admin = await createAdmin();

    await expect(
      inviteEmail(admin, `joel@${UNDELIVERABLE_DOMAIN}`),
    ).rejects.toMatchObject(buildRefusal('emailFailed'));

    expect(await listInvitations(admin)).toEqual([]);
  });

  test('resending renews an expired invitation', async () => {
    const [admin, invitee] = [await createAdmin(), await signUp()];
    const invitation = await inviteEmail(admin, invitee.email);
    await expireInvitation(invitation);

    await admin.callAction('resendInvitation', invitation);

    await expect(
      invitee.callAction('acceptInvitation', invitation),
    ).resolves.toEqual({});
  });

  test('resending is refused when the expired invitation’s seat was taken', async () => {
    const admin = await createAdmin({ seatLimit: 2 });
    const invitation = await inviteEmail(admin);
    await expireInvitation(invitation);
    await inviteEmail(admin);

    await expect(
      admin.callAction('resendInvitation', invitation),
    ).rejects.toMatchObject(buildRefusal('seatLimit'));
  });
});

describe('responding', () => {
  let admin;
  let invitee;
  let invitation;

  const acceptInvitation = fields =>
    invitee.callAction('acceptInvitation', { ...invitation, ...fields });

  beforeEach(async () => {
    admin = await createAdmin();
    invitee = await createAdmin({ name: 'Fraser Finance' });
    invitation = await inviteEmail(admin, invitee.email);
  });

  test('accepting makes the user a member', async () => {
    await acceptInvitation();

    expect(await invitee.readUser()).toMatchObject({
      teamId: admin.teamId,
      role: 'member',
    });
  });

  test('accepting deletes the team that is left empty', async () => {
    await acceptInvitation();

    expect(await readRecord(`teams/${invitee.teamId}`)).toBeNull();
  });

  test('declining frees the seat', async () => {
    await invitee.callAction('declineInvitation', invitation);

    expect(await listInvitations(admin)).toEqual([]);
  });

  test('a user with applicants must agree to share them', async () => {
    await invitee.createApplicant();

    await expect(acceptInvitation()).rejects.toMatchObject(
      buildRefusal('applicantsNotAcknowledged'),
    );
  });

  test('shared applicants become visible to the new admin and keep their owner', async () => {
    const applicantId = await invitee.createApplicant();

    await acceptInvitation({ sharesApplicants: true });

    expect(await admin.readRecord(`applicants/${applicantId}`)).toMatchObject({
      ownerId: invitee.userId,
    });
  });

  test('an applicant that stayed in an earlier team does not move', async () => {
    const applicantPath = `applicants/${await invitee.createApplicant()}`;
    await writeRecord(applicantPath, { teamId: 'earlier-team' });

    await acceptInvitation({ sharesApplicants: true });

    expect((await readRecord(applicantPath)).teamId).toBe('earlier-team');
  });

  test('an admin with members must hand over the role first', async () => {
    await createMember(invitee);

    await expect(acceptInvitation()).rejects.toMatchObject(
      buildRefusal('adminHasMembers'),
    );
  });

  test('refuses an expired invitation', async () => {
    await expireInvitation(invitation);

    await expect(acceptInvitation()).rejects.toMatchObject(
      buildRefusal('invitationExpired'),
    );
  });

  test('refuses a revoked invitation', async () => {
    await admin.callAction('revokeInvitation', invitation);

    await expect(acceptInvitation()).rejects.toThrow('no longer available');
  });

  test('refuses when the seat limit was lowered after the invitation', async () => {
    await writeRecord(`teams/${admin.teamId}`, { seatLimit: 1 });

    await expect(acceptInvitation()).rejects.toMatchObject(
      buildRefusal('seatLimit'),
    );
  });
});
