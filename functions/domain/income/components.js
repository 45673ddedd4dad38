import {
  applyPercent,
  formatDollars,
  roundToCents,
  sumExact,
} from '../money.js';
import { POLICY_CATEGORY_LABELS } from '../policies/index.js';
import { getComponentId } from './source-keys.js';

// Policy keys are finer than the stored IncomeComponent categories.
const CATEGORY_BY_KEY = {
  depreciation: 'addBack',
  interest: 'addBack',
  otherAddBack: 'addBack',
  rent: 'other',
  pension: 'other',
  otherIncome: 'other',
};

function resolveDefault(
  policy,
  { key, exclusionReason, defaultLimit, isLoss },
) {
  if (exclusionReason) {
    return {
      defaultPct: 0,
      defaultReason: `${exclusionReason}, so the default is 0%`,
    };
  }
  // A policy's discount would otherwise shrink a loss and raise the income.
  if (isLoss) {
    return { defaultPct: 100, defaultReason: 'A loss counts in full' };
  }
  const defaultPct = policy.defaultPcts[key];
  if (defaultLimit && defaultPct > 0) {
    const limitedPct = Math.floor((defaultPct * defaultLimit.pct) / 100);
    return {
      defaultPct: limitedPct,
      defaultReason: `${defaultLimit.reason}, so the default is ${limitedPct}%`,
    };
  }
  return {
    defaultPct,
    defaultReason: `The ${policy.name} policy’s default is ${defaultPct}%`,
  };
}

/**
 * Decides the percentage of one component.
 *
 * A source has one key per ABN and name, and later uploads add keys. A
 * component therefore has one alias id per key, and an override stored under
 * any of them applies. If sources with different overrides merge, the lowest wins.
 *
 * @param exclusionReason Why the default is 0% whatever the policy says, or null.
 * @param defaultLimit `{ pct, reason }` that scales the policy's default, or null.
 */
export function resolveInclusion(
  { applicant, policy },
  {
    sourceKeys,
    key,
    exclusionReason = null,
    defaultLimit = null,
    isLoss = false,
  },
) {
  const aliasIds = sourceKeys.map(sourceKey => getComponentId(sourceKey, key));
  const overridePcts = aliasIds
    .map(id => applicant.inclusionOverrides?.[id])
    .filter(pct => pct != null);
  const { defaultPct, defaultReason } = resolveDefault(policy, {
    key,
    exclusionReason,
    defaultLimit,
    isLoss,
  });
  const isOverridden = overridePcts.length > 0;
  return {
    id: aliasIds[0],
    aliasIds,
    defaultPct,
    defaultReason,
    includePct: isOverridden ? Math.min(...overridePcts) : defaultPct,
    isOverridden,
  };
}

function listInclusionSteps(inclusion, annual, included) {
  const { includePct, defaultPct, defaultReason, isOverridden } = inclusion;
  const isPartial = includePct > 0 && includePct < 100;
  return [
    defaultPct !== 100 && defaultReason,
    isOverridden &&
      includePct !== defaultPct &&
      `Inclusion changed from ${defaultPct}% to ${includePct}% by the preparer`,
    isPartial &&
      `${formatDollars(annual)} × ${includePct}% = ${formatDollars(included)}`,
  ].filter(Boolean);
}

/**
 * Builds a component from a draft `{ key, calculation, periodEnd, documentIds, exclusionReason?, defaultLimit? }`.
 * The exact `annual` and `included` amounts are returned beside it, so that totals round once.
 */
export function buildComponent(context, source, draft) {
  const { key, calculation, exclusionReason, defaultLimit } = draft;
  const inclusion = resolveInclusion(context, {
    sourceKeys: source.sourceKeys,
    key,
    exclusionReason,
    defaultLimit,
    isLoss: key === 'businessNet' && calculation.annual.lt(0),
  });
  const included = applyPercent(calculation.annual, inclusion.includePct);
  const isExcluded = Boolean(exclusionReason) && inclusion.includePct === 0;

  return {
    annual: calculation.annual,
    included,
    component: {
      ...inclusion,
      sourceKey: source.sourceKeys[0],
      sourceName: source.name,
      key,
      category: CATEGORY_BY_KEY[key] ?? key,
      label: POLICY_CATEGORY_LABELS[key],
      amountCents: roundToCents(calculation.amount),
      frequency: calculation.frequency,
      periodEnd: draft.periodEnd,
      annualCents: roundToCents(calculation.annual),
      includedCents: roundToCents(included),
      summary: isExcluded ? exclusionReason : calculation.summary,
      calculationSteps: [
        ...calculation.steps,
        ...listInclusionSteps(inclusion, calculation.annual, included),
      ],
      documentId: draft.documentIds.at(-1),
      documentIds: draft.documentIds,
    },
  };
}

/** The exact cents that the `drafts` of one `source` add to the income. */
export function sumIncluded(context, { source, drafts }) {
  return sumExact(
    drafts.map(draft => buildComponent(context, source, draft).included),
  );
}
