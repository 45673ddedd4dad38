import { randomUUID } from 'node:crypto';
import { writeRecord } from './emulator-admin.js';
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

/** Writes the records of a first sign-in directly, which is several times faster than `signUp`. */
async function createUser({ email = generateEmail(), ...fields }) {
  const userId = randomUUID();
  const [client] = await Promise.all([
    // The Auth emulator accepts plain JSON as a custom token.
    UserClient.signInWithToken(JSON.stringify({ uid: userId }), email),
    writeRecord(`emailIndex/${encodeURIComponent(email)}`, { userId }),
    writeRecord(`users/${userId}`, {
      ...fields,
      authSubject: userId,
      email,
      createdAt: new Date(),
    }),
  ]);
  return Object.assign(client, { teamId: fields.teamId });
}

/** Creates the admin of a new team, whose plan is active unless `teamFields` says otherwise. */
export async function createAdmin({
  email,
  displayName = 'Hannah Whitlock',
  ...teamFields
} = {}) {
  const teamId = randomUUID();
  await writeRecord(`teams/${teamId}`, {
    name: 'Kestrel Lane Finance',
    planStatus: 'active',
    planTier: 'team',
    seatLimit: 5,
    createdAt: new Date(),
    ...teamFields,
  });
  return createUser({ email, displayName, teamId, role: 'admin' });
}

/** Creates a member of the team of `admin`, without an invitation. */
export function createMember(
  admin,
  { email, displayName = 'Daniel Nguyen' } = {},
) {
  return createUser({
    email,
    displayName,
    teamId: admin.teamId,
    role: 'member',
  });
}
