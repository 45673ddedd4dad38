import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  createAdmin,
  createMember,
  generateEmail,
} from '../../../dev/client/accounts.js';
import { readRecord } from '../../../dev/client/emulator-admin.js';
import { getFunctionUrl } from '../../../dev/client/function-url.js';
import { getInstance } from '../../../dev/environment/instance.js';
import { readLocalSecrets } from '../../../dev/environment/local-settings.js';
import { sendPlanEvent } from '../../../scripts/send-plan-event.mjs';

const NO_PLAN = { planStatus: 'none', planTier: 'individual', seatLimit: 1 };

const readTeam = client => readRecord(`teams/${client.teamId}`);

function buildEvent(fields) {
  return {
    eventId: randomUUID(),
    occurredAt: new Date().toISOString(),
    planStatus: 'active',
    planTier: 'team',
    seatLimit: 5,
    ...fields,
  };
}

async function sendEvent(event, options) {
  const response = await sendPlanEvent(event, {
    url: getFunctionUrl('writePlanStatus'),
    secret: readLocalSecrets().PLAN_WEBHOOK_SECRET,
    ...options,
  });
  return { httpStatus: response.status, ...(await response.json()) };
}

test('the operator command activates a plan by the admin’s email', async () => {
  const admin = await createAdmin(NO_PLAN);
  const settingsFile = path.join(getInstance().directory, 'portal.env');

  await promisify(execFile)('node', [
    'scripts/set-plan.mjs',
    admin.email,
    '--seats',
    '3',
    '--settings',
    settingsFile,
  ]);

  expect(await readTeam(admin)).toMatchObject({
    planStatus: 'active',
    planTier: 'team',
    seatLimit: 3,
  });
});

test('a redelivered event does not undo a later one', async () => {
  const { teamId } = await createAdmin(NO_PLAN);
  const activation = buildEvent({ teamId });
  await sendEvent(activation);
  await sendEvent(buildEvent({ teamId, planStatus: 'expired' }));

  const reply = await sendEvent(activation);

  expect(reply).toEqual({ httpStatus: 200, outcome: 'duplicate', teamId });
  expect(await readTeam({ teamId })).toMatchObject({ planStatus: 'expired' });
});

test('ignores an event that arrives after a newer one', async () => {
  const { teamId } = await createAdmin(NO_PLAN);
  await sendEvent(buildEvent({ teamId, occurredAt: '2026-03-02T00:00:00Z' }));

  const reply = await sendEvent(
    buildEvent({
      teamId,
      occurredAt: '2026-03-01T00:00:00Z',
      planStatus: 'expired',
    }),
  );

  expect(reply.outcome).toBe('stale');
  expect(await readTeam({ teamId })).toMatchObject({ planStatus: 'active' });
});

test.each([
  ['another secret', { secret: 'another secret' }],
  [
    'a timestamp that is an hour old',
    { timestamp: Math.floor(Date.now() / 1000) - 3600 },
  ],
  ['a timestamp that is not a number', { timestamp: 'now' }],
])('refuses a request signed with %s', async (description, options) => {
  const reply = await sendEvent(buildEvent({ teamId: 'team' }), options);

  expect(reply.httpStatus).toBe(401);
});

test.each([
  [{ occurredAt: '2999-01-01T00:00:00Z' }, 'occurredAt is in the future'],
  [{ planStatus: 'trial' }, 'planStatus must be none, active or expired'],
  [{ planTier: 'individual' }, 'seatLimit must be 1 for planTier individual'],
  [{ teamId: undefined }, 'Give exactly one of teamId and adminEmail'],
])('refuses an event with %j', async (fields, message) => {
  const reply = await sendEvent(buildEvent({ teamId: 'team', ...fields }));

  expect(reply).toMatchObject({ httpStatus: 400, error: { message } });
});

test('reports an email with no account', async () => {
  const reply = await sendEvent(buildEvent({ adminEmail: generateEmail() }));

  expect(reply.httpStatus).toBe(404);
});

test('does not change a team by the email of a member', async () => {
  const member = await createMember(await createAdmin());

  const reply = await sendEvent(
    buildEvent({ adminEmail: member.email, planStatus: 'expired' }),
  );

  expect(reply.httpStatus).toBe(404);
});

test('lowering the seat limit removes nobody', async () => {
  const admin = await createAdmin();
  const member = await createMember(admin);

  const reply = await sendEvent(
    buildEvent({ teamId: admin.teamId, seatLimit: 1 }),
  );

  expect(reply.outcome).toBe('applied');
  expect(await member.readUser()).toMatchObject({ teamId: admin.teamId });
});
