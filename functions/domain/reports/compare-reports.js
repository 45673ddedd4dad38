import { hasOverlap, listUnique } from '../collections.js';
import {
  applyPercent,
  roundToCents,
  subtractDisplayedDollars,
} from '../money.js';
import { describePolicy } from '../policies/index.js';
import { formatCount } from '../text.js';

/** Splits a component's change into the part from its amount and the part from its percentage. */
function compareComponent(previous, current, { label, isRecalculated }) {
  if (!previous)
    return [
      { label: `${label} added`, differenceCents: current.includedCents },
    ];

  const totalCents = current.includedCents - previous.includedCents;
  const annualChangeCents = current.annualCents - previous.annualCents;
  const isSamePct = current.includePct === previous.includePct;
  const amountCents = isSamePct
    ? totalCents
    : roundToCents(applyPercent(annualChangeCents, previous.includePct));
  const direction = annualChangeCents > 0 ? 'rose' : 'fell';
  return [
    annualChangeCents !== 0 && {
      label: `${label} ${isRecalculated ? 'recalculated' : direction}`,
      differenceCents: amountCents,
    },
    !isSamePct && {
      label: `${label} included at ${current.includePct}%`,
      differenceCents: totalCents - amountCents,
    },
  ].filter(Boolean);
}

function compareComponents(
  previousComponents,
  currentComponents,
  { isRecalculated },
) {
  const hasSeveralSources =
    listUnique(
      [...previousComponents, ...currentComponents].map(
        component => component.sourceName,
      ),
    ).length > 1;
  const getLabel = ({ label, sourceName }) =>
    hasSeveralSources ? `${label} (${sourceName})` : label;
  const unpaired = new Set(previousComponents);
  const changes = currentComponents.flatMap(current => {
    const previous = [...unpaired].find(candidate =>
      hasOverlap(candidate.aliasIds, current.aliasIds),
    );
    unpaired.delete(previous);
    return compareComponent(previous, current, {
      label: getLabel(current),
      isRecalculated,
    });
  });
  return [
    ...changes,
    ...[...unpaired].map(previous => ({
      label: `${getLabel(previous)} removed`,
      differenceCents: 0 - previous.includedCents,
    })),
  ];
}

function describePolicyChange(previous, current) {
  if (previous.name !== current.name)
    return `Policy changed to ${current.name}`;
  const [before, after] = [previous, current].map(policy =>
    JSON.stringify(describePolicy(policy)),
  );
  return before === after ? null : 'Policy settings changed';
}

function listOtherChanges(previous, current) {
  const countMissing = (from, to) =>
    from.documentIds.filter(id => !to.documentIds.includes(id)).length;
  const addedCount = countMissing(current, previous);
  const removedCount = countMissing(previous, current);
  return [
    describePolicyChange(previous.policy, current.policy),
    addedCount > 0 && `${formatCount(addedCount, 'document')} added`,
    removedCount > 0 &&
      `${formatCount(removedCount, 'document')} no longer counted`,
    previous.openFlagCount !== current.openFlagCount &&
      `Open flags went from ${previous.openFlagCount} to ${current.openFlagCount}`,
  ]
    .filter(Boolean)
    .map(label => ({ label, differenceCents: null }));
}

/** What changed between two stored reports. A change with no amount of its own has `differenceCents` null. */
export function compareReports(previous, current) {
  // Another policy can annualise the same pay differently, which is no rise or fall.
  const isRecalculated =
    describePolicyChange(previous.policy, current.policy) !== null &&
    previous.documentIds.join() === current.documentIds.join();
  return {
    differenceCents: subtractDisplayedDollars(
      current.annualIncomeCents,
      previous.annualIncomeCents,
    ),
    changes: [
      ...compareComponents(previous.components, current.components, {
        isRecalculated,
      }),
      ...listOtherChanges(previous, current),
    ],
  };
}
