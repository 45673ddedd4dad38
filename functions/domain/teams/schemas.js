import { z } from 'zod';
import { createNameSchema } from '../name-schema.js';

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter a valid email address';

export const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

/** Accepts a code as it is pasted from an email, with spaces or a hyphen. */
export const signInCodeSchema = z
  .string()
  .transform(text => text.replace(/[\s-]/g, ''))
  .pipe(
    z
      .string()
      .regex(
        new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
        `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`,
      ),
  );

export const displayNameSchema = createNameSchema('Enter your name');
export const teamNameSchema = createNameSchema('Enter a team name');
