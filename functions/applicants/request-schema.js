import { z } from 'zod';
import { idSchema } from '../platform/input.js';

/** The parameters of every request that changes an applicant. `assessedOn` is the user's local date. */
export const applicantRequestSchema = z.object({
  applicantId: idSchema,
  assessedOn: z.iso.date().optional(),
});
