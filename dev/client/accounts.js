import { randomUUID } from 'node:crypto';
import { deleteRecord, writeRecord } from './emulator-admin.js';
import { UserClient } from './user-client.js';

export function generateEmail() {
  return `broker-${randomUUID().slice(0, 8)}@test.example`;
}

/** Signs in for the first time, so the team has no plan. Returns a UserClient that also has `teamId`. */
export async function signUp({
  email = generateEmail(),
  displayName = 'Joel Fraser',
} = {}) {
  const client = await UserClient.signIn(email);
  await client.setDisplayName(displayName);
  const { teamId } = await client.readUser();
  return Object.assign(client, { teamId });
}

/** Creates the admin of a new team, whose plan is active unless `teamFields` says otherwise. */
export async function createAdmin({
  email,
  displayName = 'Hannah Whitlock',
  ...teamFields
} = {}) {
  const admin = await signUp({ email, displayName });
  await writeRecord(`teams/${admin.teamId}`, {
    name: 'Kestrel Lane Finance',
    planStatus: 'active',
    planTier: 'team',
    seatLimit: 5,
    ...teamFields,
  });
  return admin;
}

/** Creates a member of the team of `admin`, without an invitation. */
export async function createMember(
  admin,
  { email, displayName = 'Daniel Nguyen' } = {},
) {
  const member = await signUp({ email, displayName });
  await writeRecord(`users/${member.userId}`, {
    teamId: admin.teamId,
    role: 'member',
  });
  await deleteRecord(`teams/${member.teamId}`);
  return Object.assign(member, { teamId: admin.teamId });
}
