import { HttpsError } from 'firebase-functions/https';
import { createTransport } from 'nodemailer';
import { logFailure } from './log-failure.js';
import { MAIL_FROM, SMTP_PASSWORD, SMTP_URL, readSetting } from './settings.js';

const SMTP_TIMEOUT_MS = 10_000;

/** Sends a plain-text email, so that no name a user typed is read as markup. */
export async function sendEmail({ to, subject, text }) {
  const smtpUrl = new URL(readSetting(SMTP_URL));
  smtpUrl.password = encodeURIComponent(readSetting(SMTP_PASSWORD));
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    smtpUrl.searchParams.set(option, SMTP_TIMEOUT_MS);
  }
  const from = readSetting(MAIL_FROM);
  try {
    await createTransport(smtpUrl.href).sendMail({ from, to, subject, text });
  } catch (error) {
    logFailure('SMTP delivery failed', error, {
      responseCode: error.responseCode,
    });
    throw new HttpsError(
      'unavailable',
      'We couldn’t send the email. Check the address and try again shortly.',
      {
        reason: 'emailFailed',
      },
    );
  }
}
