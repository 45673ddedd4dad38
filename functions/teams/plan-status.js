import { timingSafeEqual } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { writeAuditEvent } from '../applicants/audit-events.js';
import { findUserByEmail } from '../auth/accounts.js';
import { emailSchema } from '../domain/teams/schemas.js';
import { getTeamRef } from '../platform/caller.js';
import { database, readRecord } from '../platform/database.js';
import { handleRequest } from '../platform/http.js';
import { idSchema, parseInput } from '../platform/input.js';
import { PLAN_WEBHOOK_SECRET, readSetting } from '../platform/settings.js';
import {
  SIGNATURE_HEADER,
  TIMESTAMP_HEADER,
  computePlanSignature,
} from './plan-signature.js';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;
const MAX_SEAT_LIMIT = 1000;

const planEventSchema = z
  .object({
    eventId: idSchema,
    occurredAt: z.iso.datetime({
      offset: true,
      error: 'occurredAt must be an ISO 8601 time with an offset',
    }),
    teamId: idSchema.optional(),
    adminEmail: emailSchema.optional(),
    planStatus: z.enum(
      ['none', 'active', 'expired'],
      'planStatus must be none, active or expired',
    ),
    planTier: z.enum(
      ['individual', 'team'],
      'planTier must be individual or team',
    ),
    seatLimit: z
      .int(`seatLimit must be an integer from 1 to ${MAX_SEAT_LIMIT}`)
      .min(1)
      .max(MAX_SEAT_LIMIT),
  })
  .refine(
    event => Boolean(event.teamId) !== Boolean(event.adminEmail),
    'Give exactly one of teamId and adminEmail',
  )
  .refine(
    event => event.planTier === 'team' || event.seatLimit === 1,
    'seatLimit must be 1 for planTier individual',
  )
  // A future event would make every real event until then look out of order.
  .refine(
    event => Date.parse(event.occurredAt) <= Date.now() + MAX_CLOCK_SKEW_MS,
    'occurredAt is in the future',
  );

function verifySignature(request) {
  const timestamp = request.get(TIMESTAMP_HEADER);
  const secret = readSetting(PLAN_WEBHOOK_SECRET);
  const expected = Buffer.from(
    computePlanSignature({ secret, timestamp, body: request.rawBody ?? '' }),
  );
  const received = Buffer.from(request.get(SIGNATURE_HEADER) ?? '');
  if (
    received.length !== expected.length ||
    !timingSafeEqual(received, expected)
  ) {
    throw new HttpsError(
      'unauthenticated',
      `${SIGNATURE_HEADER} does not match the request`,
    );
  }
  const isRecent =
    Math.abs(Date.now() - Number(timestamp) * 1000) <= MAX_CLOCK_SKEW_MS;
  if (!isRecent) {
    throw new HttpsError(
      'unauthenticated',
      `${TIMESTAMP_HEADER} is more than ${MAX_CLOCK_SKEW_MS / 1000} seconds from now`,
    );
  }
}

async function findTeam({ teamId, adminEmail }, transaction) {
  if (teamId) {
    return readRecord(getTeamRef(teamId), transaction);
  }
  const user = await findUserByEmail(adminEmail, transaction);
  return user?.role === 'admin'
    ? readRecord(getTeamRef(user.teamId), transaction)
    : null;
}

async function applyPlanEvent(event, transaction) {
  const { eventId, occurredAt, planStatus, planTier, seatLimit } = event;
  const eventRef = database.collection('planEvents').doc(eventId);
  const earlierDelivery = await readRecord(eventRef, transaction);
  if (earlierDelivery) {
    return { outcome: 'duplicate', teamId: earlierDelivery.teamId };
  }
  const team = await findTeam(event, transaction);
  if (!team) {
    throw new HttpsError(
      'not-found',
      'No team has that teamId or adminEmail. The admin must sign in to the app once first.',
    );
  }
  transaction.create(eventRef, {
    teamId: team.id,
    occurredAt: new Date(occurredAt),
  });
  if (
    team.planChangedAt &&
    Date.parse(occurredAt) < Date.parse(team.planChangedAt)
  ) {
    return { outcome: 'stale', teamId: team.id };
  }
  const plan = { planStatus, planTier, seatLimit };
  transaction.update(getTeamRef(team.id), {
    ...plan,
    planChangedAt: new Date(occurredAt),
  });
  writeAuditEvent(transaction, {
    teamId: team.id,
    actor: null,
    action: 'planChanged',
    detail: plan,
  });
  return { outcome: 'applied', teamId: team.id };
}

async function receivePlanEvent(request, response) {
  verifySignature(request);
  const event = parseInput(planEventSchema, request.body);
  response.json(
    await database.runTransaction(transaction =>
      applyPlanEvent(event, transaction),
    ),
  );
}

export function handlePlanStatusRequest(request, response) {
  return handleRequest(
    { method: 'POST', handler: receivePlanEvent },
    request,
    response,
  );
}
