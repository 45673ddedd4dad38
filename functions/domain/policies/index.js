import { z } from 'zod';
import { WEEKS_PER_YEAR } from '../dates.js';
import { LINE_CATEGORY_LABELS } from '../documents/labels.js';
import { createNameSchema } from '../name-schema.js';

const MAX_NAME_LENGTH = 60;
const MIN_CASUAL_WEEKS = 26;

/** The categories for which a policy sets a default percentage. */
export const POLICY_CATEGORY_LABELS = {
  ...LINE_CATEGORY_LABELS.earning,
  businessNet: 'Business net',
  depreciation: 'Depreciation',
  interest: 'Interest',
  otherAddBack: 'Other add-backs',
  rent: 'Rent',
  pension: 'Pension',
  otherIncome: 'Other income',
};

export const VARIABLE_PAY_METHOD_LABELS = {
  payslips: 'Payslips',
  ytd: 'Year to date',
};

export const BUSINESS_METHOD_LABELS = {
  average: 'Two-year average',
  latest: 'Latest year',
  lower: 'Lower year',
};

export const STANDARD_POLICY = {
  id: 'standard',
  name: 'Standard',
  defaultPcts: {
    base: 100,
    overtime: 100,
    allowance: 100,
    commission: 100,
    bonus: 100,
    other: 0,
    businessNet: 100,
    depreciation: 100,
    interest: 0,
    otherAddBack: 100,
    rent: 100,
    pension: 100,
    otherIncome: 100,
  },
  variablePayMethod: 'payslips',
  casualWeeksPerYear: WEEKS_PER_YEAR,
  businessMethod: 'average',
  growthCapPct: null,
};

export const CONSERVATIVE_POLICY = {
  ...STANDARD_POLICY,
  id: 'conservative',
  name: 'Conservative',
  defaultPcts: {
    ...STANDARD_POLICY.defaultPcts,
    overtime: 80,
    allowance: 80,
    commission: 80,
    bonus: 80,
  },
  casualWeeksPerYear: 48,
  growthCapPct: 20,
};

export const BUILT_IN_POLICIES = [STANDARD_POLICY, CONSERVATIVE_POLICY];

/** Converts typed text such as "80" or "80%" to a number, and blank text to null. */
function convertTypedNumber(input) {
  if (typeof input !== 'string') return input;
  const text = input.replace('%', '').trim();
  if (text === '') return null;
  return /^\d+$/.test(text) ? Number(text) : input;
}

function createIntegerSchema(min, max) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

const percentSchema = createIntegerSchema(0, 100);

/** A team's own policy, without `id`. Numbers may arrive as typed text. */
export const policySchema = z.object({
  name: createNameSchema('Enter a policy name', MAX_NAME_LENGTH).refine(
    name =>
      BUILT_IN_POLICIES.every(
        policy => policy.name.toLowerCase() !== name.toLowerCase(),
      ),
    'A built-in policy already has this name',
  ),
  defaultPcts: z.record(
    z.enum(Object.keys(POLICY_CATEGORY_LABELS)),
    z.preprocess(convertTypedNumber, percentSchema),
  ),
  variablePayMethod: z.enum(Object.keys(VARIABLE_PAY_METHOD_LABELS)),
  casualWeeksPerYear: z.preprocess(
    convertTypedNumber,
    createIntegerSchema(MIN_CASUAL_WEEKS, WEEKS_PER_YEAR),
  ),
  businessMethod: z.enum(Object.keys(BUSINESS_METHOD_LABELS)),
  growthCapPct: z.preprocess(convertTypedNumber, percentSchema.nullable()),
});

/** The policy with `policyId`, or Standard when none was chosen or it has been deleted. */
export function resolvePolicy(policyId, teamPolicies = []) {
  return (
    [...BUILT_IN_POLICIES, ...teamPolicies].find(
      policy => policy.id === policyId,
    ) ?? STANDARD_POLICY
  );
}

/** The settings other than percentages, as `{ label, value }` text. */
export function describePolicyMethods(policy) {
  return [
    {
      label: 'Variable pay from',
      value: VARIABLE_PAY_METHOD_LABELS[policy.variablePayMethod],
    },
    { label: 'Casual weeks a year', value: `${policy.casualWeeksPerYear}` },
    {
      label: 'Business method',
      value: BUSINESS_METHOD_LABELS[policy.businessMethod],
    },
    {
      label: 'Growth cap',
      value: policy.growthCapPct === null ? 'None' : `${policy.growthCapPct}%`,
    },
  ];
}

/** Every setting as `{ label, value }` text: the methods, then each default percentage. */
export function describePolicy(policy) {
  return [
    ...describePolicyMethods(policy),
    ...Object.entries(POLICY_CATEGORY_LABELS).map(([category, label]) => ({
      label,
      value: `${policy.defaultPcts[category]}%`,
    })),
  ];
}
