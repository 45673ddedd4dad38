import { z } from 'zod';

// firestore.rules enforces the same length.
const MAX_NAME_LENGTH = 80;

/** The schema of a person's or team's name. `requiredMessage` is the error for a blank one. */
export function createNameSchema(requiredMessage) {
  return z
    .string(requiredMessage)
    .trim()
    .min(1, requiredMessage)
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);
}
