import { z } from 'zod';

// firestore.rules enforces the same length.
const MAX_NAME_LENGTH = 80;

/** The schema of a person's, team's or policy's name. `requiredMessage` is the error for a blank one. */
export function createNameSchema(requiredMessage, maxLength = MAX_NAME_LENGTH) {
  return z
    .string(requiredMessage)
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer`);
}
