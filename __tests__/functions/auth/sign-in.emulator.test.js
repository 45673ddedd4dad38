import { createHmac, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { generateEmail, signUp } from '../../../dev/client/accounts.js';
import {
  listRecords,
  readRecord,
  writeRecord,
} from '../../../dev/client/emulator-admin.js';
import { callSignInAction } from '../../../dev/client/sign-in.js';
import { UserClient } from '../../../dev/client/user-client.js';
import { getInstance } from '../../../dev/environment/instance.js';
import { readLocalSecrets } from '../../../dev/environment/local-settings.js';
import {
  UNDELIVERABLE_DOMAIN,
  readLatestSignInCode,
} from '../../../dev/environment/mailbox.js';

const computeRecordId = text =>
  createHmac('sha256', readLocalSecrets().SIGN_IN_SECRET)
    .update(text)
    .digest('hex');
const getCodePath = email => `signInCodes/${computeRecordId(email)}`;
const verifyCode = (email, code) =>
  callSignInAction('verifySignInCode', { email, code });
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

async function requestCode(email = generateEmail()) {
  await callSignInAction('requestSignInCode', { email });
  return { email, code: readLatestSignInCode(email) };
}

async function repeatIgnoringErrors(count, sendRequest) {
  for (let index = 0; index < count; index += 1) {
    await Promise.allSettled([sendRequest()]);
  }
}

test('a first sign-in creates the admin of a one-person team with no plan', async () => {
  const client = await UserClient.signIn(generateEmail());

  const user = await client.readUser();

  expect(user).toMatchObject({
    role: 'admin',
    displayName: '',
    authSubject: client.userId,
  });
  expect(await client.readRecord(`teams/${user.teamId}`)).toMatchObject({
    planStatus: 'none',
    seatLimit: 1,
  });
});

test('a first sign-in is audited', async () => {
  const client = await signUp();

  expect(
    await client.listRecords(`teams/${client.teamId}/auditEvents`),
  ).toMatchObject([{ action: 'accountCreated', actorId: client.userId }]);
});

test('a second sign-in returns the same account', async () => {
  const first = await signUp();

  const second = await UserClient.signIn(first.email);

  expect(await second.readUser()).toMatchObject({
    id: first.userId,
    teamId: first.teamId,
  });
});

test('simultaneous uses of one code create one account', async () => {
  const { email, code } = await requestCode();

  const results = await Promise.allSettled([
    verifyCode(email, code),
    verifyCode(email, code),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
  expect(
    (await listRecords('users')).filter(user => user.email === email),
  ).toHaveLength(1);
});

test('accepts an email and a code as people type them', async () => {
  const { email, code } = await requestCode();

  const result = await verifyCode(
    ` ${email.toUpperCase()} `,
    `${code.slice(0, 3)} ${code.slice(3)}`,
  );

  expect(result).toEqual({ token: expect.any(String) });
});

test('replies alike whether or not the account exists', async () => {
  const { email } = await signUp();

  const knownReply = await callSignInAction('requestSignInCode', { email });
  const unknownReply = await callSignInAction('requestSignInCode', {
    email: generateEmail(),
  });

  expect([knownReply, unknownReply]).toEqual([
    { resendAfterSeconds: 30 },
    { resendAfterSeconds: 30 },
  ]);
});

test('stores only a hash of the code', async () => {
  const { email } = await requestCode();

  expect(await readRecord(getCodePath(email))).toEqual({
    id: expect.stringMatching(/^[0-9a-f]{64}$/),
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    attemptCount: 0,
    expiresAt: expect.anything(),
  });
});

test('gives a code a lifetime of 10 minutes', async () => {
  const { email } = await requestCode();

  const { expiresAt } = await readRecord(getCodePath(email));

  expect(Math.ceil((expiresAt.toMillis() - Date.now()) / 60_000)).toBe(10);
});

test('refuses an expired code', async () => {
  const { email, code } = await requestCode();
  await writeRecord(getCodePath(email), {
    expiresAt: new Date(Date.now() - 1),
  });

  await expect(verifyCode(email, code)).rejects.toThrow(
    'That code has expired',
  );
});

test('refuses a code that was already used', async () => {
  const { email, code } = await requestCode();
  await verifyCode(email, code);

  await expect(verifyCode(email, code)).rejects.toThrow(
    'That code has expired',
  );
});

test('refuses a wrong code', async () => {
  const { email, code } = await requestCode();

  await expect(verifyCode(email, getWrongCode(code))).rejects.toThrow(
    'That code isn’t right',
  );
});

test('accepts the right code on the fifth attempt', async () => {
  const { email, code } = await requestCode();
  await repeatIgnoringErrors(4, () => verifyCode(email, getWrongCode(code)));

  expect(await verifyCode(email, code)).toEqual({ token: expect.any(String) });
});

test('refuses the right code on the sixth attempt', async () => {
  const { email, code } = await requestCode();
  await repeatIgnoringErrors(5, () => verifyCode(email, getWrongCode(code)));

  await expect(verifyCode(email, code)).rejects.toThrow(
    'That code has expired',
  );
});

test('refuses a seventh code for one email within an hour', async () => {
  const email = generateEmail();
  await repeatIgnoringErrors(6, () => requestCode(email));

  await expect(requestCode(email)).rejects.toThrow('Too many attempts');
});

test('limits an IP address whatever the client puts before it in X-Forwarded-For', async () => {
  const address = randomUUID();
  await writeRecord(
    `rateLimits/${computeRecordId(`codesPerAddress:${address}`)}`,
    { count: 100, expiresAt: new Date(Date.now() + 600_000) },
  );

  const request = callSignInAction(
    'requestSignInCode',
    { email: generateEmail() },
    `client-value, ${address}`,
  );

  await expect(request).rejects.toThrow('Too many attempts');
});

test('reports an SMTP failure without counting it against the rate limit', async () => {
  const email = `${randomUUID()}@${UNDELIVERABLE_DOMAIN}`;
  await repeatIgnoringErrors(6, () => requestCode(email));

  await expect(requestCode(email)).rejects.toThrow(
    'We couldn’t send the email',
  );
});

test('logs neither the email nor the code', async () => {
  const { email, code } = await requestCode();
  await verifyCode(email, code);

  const log = readFileSync(getInstance().emulatorLogFile, 'utf8');

  expect(log).toContain('runSignInAction');
  expect(log).not.toMatch(new RegExp(`${email}|\\b${code}\\b`));
});
