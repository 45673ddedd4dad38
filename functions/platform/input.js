import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { DELETE_CONFIRMATION } from '../domain/actions.js';

/** A record id from a client. It cannot hold a slash, so it cannot address another path. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w:.-]{0,299}$/, 'Invalid id');

export const deleteConfirmationSchema = z.literal(
  DELETE_CONFIRMATION,
  `Type ${DELETE_CONFIRMATION} to confirm`,
);

/** Returns `input` parsed by the zod `schema`, or throws `invalid-argument` with the first issue. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new HttpsError('invalid-argument', issue.message, {
      field: issue.path.join('.'),
    });
  }
  return result.data;
}
