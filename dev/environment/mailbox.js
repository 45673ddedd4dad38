import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getInstance } from './instance.js';

/** The mail catcher refuses recipients at this domain, which lets a test see an SMTP failure. */
export const UNDELIVERABLE_DOMAIN = 'undeliverable.example';

function getMailboxFile(address) {
  return path.join(
    getInstance().mailDirectory,
    `${encodeURIComponent(address)}.jsonl`,
  );
}

export function saveEmail(email) {
  mkdirSync(getInstance().mailDirectory, { recursive: true });
  appendFileSync(getMailboxFile(email.to), `${JSON.stringify(email)}\n`);
}

/** Returns the caught `{ to, subject, text }` emails for `address`, oldest first. */
export function readEmails(address) {
  const file = getMailboxFile(address);
  return existsSync(file)
    ? readFileSync(file, 'utf8')
        .trim()
        .split('\n')
        .map(line => JSON.parse(line))
    : [];
}

export function parseSignInCode(email) {
  return email.text.match(/code is (\d+)/)?.[1] ?? null;
}

export function readLatestSignInCode(address) {
  return readEmails(address).map(parseSignInCode).findLast(Boolean) ?? null;
}
