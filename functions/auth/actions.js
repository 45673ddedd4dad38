import { getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { emailSchema, signInCodeSchema } from '../domain/teams/schemas.js';
import { dispatchAction } from '../platform/action-router.js';
import { firebaseApp } from '../platform/database.js';
import { getClientAddress } from '../platform/http.js';
import { sendEmail } from '../platform/mailer.js';
import { consumeRateLimit, refundRateLimit } from '../platform/rate-limit.js';
import { ensureAccount } from './accounts.js';
import {
  CODE_LIFETIME_MINUTES,
  computeKeyedHash,
  generateCode,
  redeemCode,
  storeCode,
} from './sign-in-codes.js';

const RESEND_AFTER_SECONDS = 30;

// The address limits allow for a whole office behind one IP address.
const HOURLY_LIMITS = {
  codesPerEmail: 6,
  codesPerAddress: 100,
  attemptsPerAddress: 200,
};

const REFUSALS = {
  incorrect: {
    reason: 'codeIncorrect',
    message: 'That code isn’t right. Check it and try again.',
  },
  expired: {
    reason: 'codeExpired',
    message: 'That code has expired. Send a new code.',
  },
};

function buildHourlyLimit(limitName, subject) {
  return {
    key: computeKeyedHash(`${limitName}:${subject}`),
    maxCount: HOURLY_LIMITS[limitName],
    windowMinutes: 60,
  };
}

function sendCodeEmail(email, code) {
  return sendEmail({
    to: email,
    subject: 'Your Attesta sign-in code',
    text: [
      `Your Attesta sign-in code is ${code}`,
      `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you didn’t ask for it, you can ignore this email.',
    ].join('\n\n'),
  });
}

// No User record is read here, so neither the reply nor its timing reveals whether an account exists.
async function requestSignInCode({ email }, { clientAddress }) {
  const limits = [
    buildHourlyLimit('codesPerAddress', clientAddress),
    buildHourlyLimit('codesPerEmail', email),
  ];
  for (const limit of limits) {
    await consumeRateLimit(limit);
  }
  const code = generateCode();
  try {
    await sendCodeEmail(email, code);
  } catch (error) {
    await Promise.all(limits.map(refundRateLimit));
    throw error;
  }
  // Stored after sending, so that a refunded request grants no new attempts.
  await storeCode(email, code);
  return { resendAfterSeconds: RESEND_AFTER_SECONDS };
}

async function verifySignInCode({ email, code }, { clientAddress }) {
  await consumeRateLimit(buildHourlyLimit('attemptsPerAddress', clientAddress));
  const outcome = await redeemCode(email, code);
  if (outcome !== 'accepted') {
    const { message, reason } = REFUSALS[outcome];
    throw new HttpsError('invalid-argument', message, { reason });
  }
  const userId = await ensureAccount(email);
  return { token: await getAuth(firebaseApp).createCustomToken(userId) };
}

const ACTIONS = {
  requestSignInCode: {
    schema: z.object({ email: emailSchema }),
    run: requestSignInCode,
  },
  verifySignInCode: {
    schema: z.object({ email: emailSchema, code: signInCodeSchema }),
    run: verifySignInCode,
  },
};

export function handleSignInAction(request) {
  return dispatchAction(ACTIONS, request, {
    clientAddress: getClientAddress(request.rawRequest),
  });
}
