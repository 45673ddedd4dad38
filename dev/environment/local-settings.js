import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { getFunctionUrl } from '../client/function-url.js';

const SECRETS_FILE = 'functions/.secret.local';

const generateKey = () => randomBytes(32).toString('base64');

function writeEnvFile(file, variables) {
  const lines = Object.entries(variables).map(
    ([name, value]) => `${name}="${value}"\n`,
  );
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, lines.join(''), { mode: 0o600 });
}

/** Generates the secrets that every instance shares. Existing ones are kept, since stored files depend on them. */
export function ensureLocalSecrets() {
  if (!existsSync(SECRETS_FILE)) {
    writeEnvFile(SECRETS_FILE, {
      FILE_MASTER_KEYS: `local1:${generateKey()}`,
      SIGN_IN_SECRET: generateKey(),
      PLAN_WEBHOOK_SECRET: generateKey(),
      SMTP_PASSWORD: generateKey(),
    });
  }
}

/** Writes the settings that the Functions emulator and `npm run set-plan` load. */
export function writeLocalSettings({ projectId, ports, directory }) {
  ensureLocalSecrets();
  writeEnvFile(`functions/.env.${projectId}`, {
    SMTP_URL: `smtp://attesta@127.0.0.1:${ports.smtp}`,
    MAIL_FROM: 'Attesta <no-reply@attesta.example>',
    // The emulator starts one process for each concurrent analysis.
    ANALYSIS_CONCURRENCY: 2,
    // Without this, enqueuing a task makes the Admin SDK query the cloud metadata server.
    SERVICE_ACCOUNT_EMAIL: 'functions@attesta.example',
  });
  writeEnvFile(path.join(directory, 'portal.env'), {
    PLAN_WEBHOOK_URL: getFunctionUrl('writePlanStatus'),
    PLAN_WEBHOOK_SECRET: readLocalSecrets().PLAN_WEBHOOK_SECRET,
  });
}

export function readLocalSecrets() {
  return parseEnv(readFileSync(SECRETS_FILE, 'utf8'));
}
