import { screen, waitFor } from '@testing-library/react-native';
import {
  createAdmin,
  createMember,
  generateEmail,
  signUp,
} from '../../dev/client/accounts';
import {
  listRecords,
  readRecord,
  writeRecord,
} from '../../dev/client/emulator-admin';
import { readEmails } from '../../dev/environment/mailbox';
import { STANDARD_POLICY } from '../../functions/domain/policies';
import { launchApp } from '../support/app/launch-app';
import { fillField, pressControl } from '../support/app/user-actions';

let admin;

beforeEach(async () => {
  admin = await createAdmin();
});

async function openTeam() {
  await launchApp({ account: admin });
  await pressControl('Team', 'tab');
}

async function createInvitation(email) {
  const { invitationId } = await admin.callAction('inviteMember', { email });
  return `invitations/${invitationId}`;
}

describe('the Team screen', () => {
  test('emails an invitation, which takes a seat', async () => {
    const email = generateEmail();
    await openTeam();

    await fillField('Colleague’s work email', email);
    await pressControl('Invite');
    await screen.findByText('Invitation sent');

    expect(await screen.findByText('2 of 5 seats taken')).toBeOnTheScreen();
    expect(readEmails(email)).toHaveLength(1);
  });

  test('disables inviting when every seat is taken', async () => {
    await writeRecord(`teams/${admin.teamId}`, { seatLimit: 1 });

    await openTeam();

    expect(await screen.findByText(/Every seat is taken/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
  });

  test('frees the seat of a revoked invitation', async () => {
    await createInvitation(generateEmail());
    await openTeam();

    await pressControl(/^Revoke invitation to/);
    await pressControl('Revoke invitation');
    await screen.findByText('Invitation revoked');

    expect(await screen.findByText('1 of 5 seats taken')).toBeOnTheScreen();
  });

  test('renews an expired invitation by resending it', async () => {
    const invitationPath = await createInvitation(generateEmail());
    await writeRecord(invitationPath, {
      expiresAt: new Date('2025-12-14T12:00'),
    });
    await openTeam();
    await screen.findByText('Expired 14 Dec 2025');

    await pressControl(/^Resend invitation to/);
    await screen.findByText('Invitation sent again');

    expect(await screen.findByText(/^Expires/)).toBeOnTheScreen();
  });

  test('passes a removed member’s applicants to the admin', async () => {
    const member = await createMember(admin);
    await member.createApplicant();
    await openTeam();

    await pressControl('Remove Daniel Nguyen');
    await pressControl('Remove member');
    await screen.findByText('Member removed');

    expect(await screen.findByText('You · 1 applicant')).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByText('Daniel Nguyen')).not.toBeOnTheScreen(),
    );
  });

  test('closes for an admin who hands over the role', async () => {
    await createMember(admin);
    await openTeam();

    await pressControl('Hand over the admin role');
    await pressControl(/Daniel Nguyen/, 'radio');
    await pressControl('Hand over');
    await screen.findByText('Admin role handed over');

    expect(await screen.findByText('No applicants yet')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Team' })).not.toBeOnTheScreen();
  });

  test('renames the team', async () => {
    await openTeam();

    await pressControl('Rename team');
    await fillField('Team name', 'Harbour Finance');
    await pressControl('Save');

    expect(await screen.findByText('Harbour Finance')).toBeOnTheScreen();
  });
});

describe('an invited user', () => {
  test('passes the Plan gate by accepting', async () => {
    const account = await signUp();
    await createInvitation(account.email);
    await launchApp({ account });

    await pressControl('Accept');
    await pressControl('Join team');

    expect(await screen.findByText('No applicants yet')).toBeOnTheScreen();
  });

  test('stays in their own team by declining', async () => {
    const account = await signUp();
    const invitationPath = await createInvitation(account.email);
    await launchApp({ account });

    await pressControl('Decline');
    await pressControl('Decline invitation');
    await screen.findByText('Invitation declined');

    expect(await readRecord(invitationPath)).toBeNull();
    expect((await account.readUser()).teamId).toBe(account.teamId);
  });

  test('is told that their applicants will move before joining', async () => {
    const account = await createAdmin({ name: 'Marsh Home Loans' });
    await account.createApplicant();
    await createInvitation(account.email);
    await launchApp({ account });

    await pressControl('Accept');
    expect(
      await screen.findByText('Your 1 applicant will move with you'),
    ).toBeOnTheScreen();

    await pressControl('Join and share applicants');
    expect(
      await screen.findByText('You’ve joined Kestrel Lane Finance'),
    ).toBeOnTheScreen();
  });
});

describe('lender policies', () => {
  const listPolicies = () => listRecords(`teams/${admin.teamId}/policies`);

  test('saves an edited copy of a built-in policy', async () => {
    await openTeam();
    await pressControl('Lender policies');

    await pressControl(/Conservative/);
    await pressControl('Copy to a new policy');
    await fillField('Policy name', 'Harbour Mutual');
    await fillField('Overtime', '70');
    await pressControl('Save policy');
    await screen.findByText('Harbour Mutual');

    expect(await listPolicies()).toMatchObject([
      { casualWeeksPerYear: 48, defaultPcts: { overtime: 70, bonus: 80 } },
    ]);
  });

  test('deletes a team’s policy', async () => {
    await admin.callAction('savePolicy', {
      policy: { ...STANDARD_POLICY, name: 'Harbour Mutual' },
    });
    await openTeam();
    await pressControl('Lender policies');

    await pressControl(/Harbour Mutual/);
    await pressControl('Delete policy');
    await screen.findByText('Delete Harbour Mutual?');
    await pressControl('Delete policy');
    await screen.findByText('Add your lenders');

    expect(await listPolicies()).toEqual([]);
  });
});
