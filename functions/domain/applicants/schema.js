import { z } from 'zod';
import { hasAbnFormat, isValidAbn, normaliseAbn } from '../abn.js';
import { getLocalDate } from '../dates.js';
import { createNameSchema } from '../name-schema.js';
import { APPLICANT_TYPE_LABELS } from './index.js';

// firestore.rules enforces the same length.
const MAX_EMPLOYER_NAME_LENGTH = 200;

const employerNameSchema = z
  .string()
  .trim()
  .max(
    MAX_EMPLOYER_NAME_LENGTH,
    `Use ${MAX_EMPLOYER_NAME_LENGTH} characters or fewer`,
  )
  .nullish()
  .transform(name => name || null);

const abnSchema = z
  .string()
  .nullish()
  .transform(text => normaliseAbn(text ?? '') || null)
  .refine(abn => abn === null || isValidAbn(abn), {
    error: ({ input }) =>
      hasAbnFormat(input)
        ? 'This ABN isn’t valid. Check the digits'
        : 'An ABN has 11 digits',
  });

/** The New/Edit applicant form. Its output is exactly the form fields that firestore.rules accepts. */
export const applicantSchema = z.object({
  givenName: createNameSchema('Enter a given name'),
  familyName: createNameSchema('Enter a family name'),
  type: z.enum(Object.keys(APPLICANT_TYPE_LABELS), 'Choose an applicant type'),
  employerName: employerNameSchema,
  abn: abnSchema,
  consentGiven: z.literal(true, 'Client consent required'),
  consentDate: z.iso
    .date({ error: 'Choose the date of consent', abort: true })
    .refine(
      date => date <= getLocalDate(),
      'The consent date can’t be in the future',
    ),
});
