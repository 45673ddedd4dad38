import { error as logError } from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';

/** Comma-separated `keyId:base64Key` pairs of 32-byte keys. The first wraps new file keys. */
export const FILE_MASTER_KEYS = defineSecret('FILE_MASTER_KEYS');
/** HMAC key for stored sign-in codes and rate-limit ids. */
export const SIGN_IN_SECRET = defineSecret('SIGN_IN_SECRET');
/** HMAC key shared with the web portal. */
export const PLAN_WEBHOOK_SECRET = defineSecret('PLAN_WEBHOOK_SECRET');
export const SMTP_PASSWORD = defineSecret('SMTP_PASSWORD');

export const SMTP_URL = defineString('SMTP_URL', {
  description:
    'SMTP server and user without the password, such as smtps://user@mail.example.com:465',
});
export const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'Sender address of sign-in codes and invitations',
});

/** Returns the value of a parameter. Firebase yields '' for a missing one, which must not become a key. */
export function readSetting(parameter) {
  const value = parameter.value();
  if (!value) {
    const message = `Missing required setting ${parameter.name}`;
    // Logged here because `logFailure` omits error messages.
    logError(message);
    throw new Error(message);
  }
  return value;
}
