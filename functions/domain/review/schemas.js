import { Big } from 'big.js';
import { z } from 'zod';
import { parseTypedDate } from '../dates.js';
import {
  FREQUENCY_LABELS,
  LINE_CATEGORY_LABELS,
  LINE_TYPE_LABELS,
} from '../documents/index.js';
import { formatAmountText, parseTypedAmount } from '../money.js';
import { acceptValue, rejectInput } from '../parse-result.js';

const MAX_TEXT_LENGTH = 500;
const MAX_CENTS = 100_000_000_000;
const MAX_CHANGED_ROW_COUNT = 200;
const MAX_NOTE_LENGTH = 2000;
const NOTE_REQUIRED_MESSAGE = 'Add a note that explains your decision';

// A row's id becomes part of component and flag ids, which cannot hold a slash.
const rowIdSchema = z
  .string()
  .regex(/^[^/]+$/)
  .max(MAX_TEXT_LENGTH);
const centsSchema = z.int().min(-MAX_CENTS).max(MAX_CENTS);

function createOptionalSchema(schema) {
  return schema.nullable().default(null);
}

const descriptionSchema = z
  .string()
  .trim()
  .min(1, 'Enter a description')
  .max(MAX_TEXT_LENGTH, `Use ${MAX_TEXT_LENGTH} characters or fewer`);

const lineShape = {
  id: rowIdSchema,
  type: z.enum(Object.keys(LINE_TYPE_LABELS)),
  label: z.string().trim().max(MAX_TEXT_LENGTH),
  category: createOptionalSchema(z.string()),
  amountCents: centsSchema,
  ytdCents: createOptionalSchema(centsSchema),
  hours: createOptionalSchema(z.number()),
  // An hourly rate is printed with up to four decimals, so it is not whole cents.
  rateCents: createOptionalSchema(z.number()),
  frequency: createOptionalSchema(z.enum(Object.keys(FREQUENCY_LABELS))),
  isPreTax: createOptionalSchema(z.boolean()),
  removed: z.boolean().default(false),
};

const transactionShape = {
  id: rowIdSchema,
  date: z.iso.date(),
  description: z.string().trim().max(MAX_TEXT_LENGTH),
  amountCents: centsSchema,
  balanceCents: createOptionalSchema(centsSchema),
  removed: z.boolean().default(false),
};

function validateLine(line, context) {
  if (line.removed) return;
  const addIssue = (property, message) =>
    context.addIssue({ code: 'custom', path: [property], message });

  const categories = Object.keys(LINE_CATEGORY_LABELS[line.type] ?? {});
  if (categories.length > 0 && !categories.includes(line.category)) {
    addIssue('category', 'Choose a category');
  }
  if (line.type !== 'earning' && line.amountCents < 0) {
    addIssue('amountCents', 'Enter this amount without a minus sign');
  }
  if (line.type === 'otherIncome' && line.frequency === null) {
    addIssue('frequency', 'Choose how often it is paid');
  }
}

function createRowsSchema(rowSchema) {
  return z
    .array(rowSchema)
    .max(
      MAX_CHANGED_ROW_COUNT,
      `Save at most ${MAX_CHANGED_ROW_COUNT} changed rows at a time`,
    )
    .default([]);
}

/**
 * The edits of one save. `fields` maps a field name to its text, where '' clears
 * it. Lines and transactions are whole rows; a row with an unknown id is added.
 */
export const changesSchema = z.object({
  subtype: z.string().optional(),
  fields: z.record(z.string(), z.string().max(MAX_TEXT_LENGTH)).default({}),
  lines: createRowsSchema(z.object(lineShape).superRefine(validateLine)),
  transactions: createRowsSchema(z.object(transactionShape)),
});

/** A schema for typed text, from a parser that returns a ParseResult. */
function createTypedSchema(parseText, { isOptional = false } = {}) {
  return z.string().transform((text, context) => {
    if (isOptional && text.trim() === '') return null;
    const { value, error } = parseText(text);
    if (error) context.addIssue({ code: 'custom', message: error });
    return value;
  });
}

function parseTypedDecimal(text) {
  const digits = text.replace('$', '').replace('−', '-').trim();
  return /^-?\d{1,7}(\.\d{1,6})?$/.test(digits)
    ? acceptValue(Number(digits))
    : rejectInput('Enter a number such as 38.5');
}

/** An hourly rate as `lineFormSchema` reads it back, with all of its decimals: "39.4737". */
export function formatRateText(rateCents) {
  return Number.isInteger(rateCents)
    ? formatAmountText(rateCents)
    : Big(rateCents).div(100).round(6).toString();
}

function parseTypedRate(text) {
  const { value, error } = parseTypedDecimal(text);
  return error
    ? parseTypedAmount(text)
    : acceptValue(Big(value).times(100).toNumber());
}

const typedAmountSchema = createTypedSchema(parseTypedAmount);
const optionalAmountSchema = createTypedSchema(parseTypedAmount, {
  isOptional: true,
});

/** Parses the line form, whose numbers are typed text, to a row of `changesSchema`. */
export const lineFormSchema = z
  .object({
    ...lineShape,
    label: descriptionSchema,
    amountCents: typedAmountSchema,
    ytdCents: optionalAmountSchema,
    hours: createTypedSchema(parseTypedDecimal, { isOptional: true }),
    rateCents: createTypedSchema(parseTypedRate, { isOptional: true }),
  })
  // `when` reports these issues together with those of the typed text.
  .superRefine(validateLine, { when: () => true });

/** Parses the transaction form, whose amount is unsigned and has a `direction`, to a row of `changesSchema`. */
export const transactionFormSchema = z
  .object({
    ...transactionShape,
    direction: z.enum(['credit', 'debit']),
    date: createTypedSchema(parseTypedDate),
    description: descriptionSchema,
    amountCents: typedAmountSchema.refine(
      cents => cents >= 0,
      'Leave out the minus sign and choose Withdrawal',
    ),
    balanceCents: optionalAmountSchema,
  })
  .transform(({ direction, amountCents, ...transaction }) => ({
    ...transaction,
    amountCents: direction === 'debit' ? 0 - amountCents : amountCents,
  }));

/** The note that resolving or dismissing a flag requires. */
export const flagNoteSchema = z
  .string(NOTE_REQUIRED_MESSAGE)
  .trim()
  .min(1, NOTE_REQUIRED_MESSAGE)
  .max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer`);
