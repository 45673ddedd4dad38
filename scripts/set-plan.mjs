// Sets a team's plan through the plan status writer, by its admin's email.
import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { sendPlanEvent } from './send-plan-event.mjs';

const USAGE =
  'Usage: npm run set-plan -- ADMIN_EMAIL [--status active|expired|none] [--seats COUNT] [--tier individual|team] [--settings FILE]';

function readSetting(name) {
  if (!process.env[name]) {
    throw new Error(
      `${name} is not set. For the local backend, add: --settings .local/demo-attesta/portal.env`,
    );
  }
  return process.env[name];
}

async function setPlan() {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      status: { type: 'string', default: 'active' },
      seats: { type: 'string', default: '1' },
      tier: { type: 'string' },
      settings: { type: 'string' },
    },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  if (options.settings) {
    process.loadEnvFile(options.settings);
  }
  const seatLimit = Number(options.seats);
  const event = {
    eventId: randomUUID(),
    occurredAt: new Date().toISOString(),
    adminEmail: positionals[0],
    planStatus: options.status,
    planTier: options.tier ?? (seatLimit === 1 ? 'individual' : 'team'),
    seatLimit,
  };
  const response = await sendPlanEvent(event, {
    url: readSetting('PLAN_WEBHOOK_URL'),
    secret: readSetting('PLAN_WEBHOOK_SECRET'),
  });
  if (!response.ok) {
    throw new Error(`HTTP ${response.status}: ${await response.text()}`);
  }
  const { outcome, teamId } = await response.json();
  console.log(
    `${outcome}: team ${teamId}, status ${event.planStatus}, tier ${event.planTier}, seat limit ${seatLimit}`,
  );
}

try {
  await setPlan();
} catch (error) {
  console.error(
    error.cause ? `${error.message}: ${error.cause.message}` : error.message,
  );
  process.exitCode = 1;
}
