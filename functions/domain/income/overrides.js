import { hasOverlap } from '../collections.js';
import { assessIncome } from './assess-income.js';

const IDENTITY_FIELD_NAMES = [
  'employerName',
  'employerAbn',
  'taxpayerName',
  'businessName',
  'abn',
];

/** Finds a component by its current id or by one that it had before an upload. */
export function findComponentById(components, componentId) {
  return components.find(component => component.aliasIds.includes(componentId));
}

/** The applicant's new `inclusionOverrides`. An `includePct` of null restores the default. */
export function updateInclusionOverrides(overrides, component, includePct) {
  const otherEntries = Object.entries(overrides ?? {}).filter(
    ([id]) => !component.aliasIds.includes(id),
  );
  const newEntries =
    includePct === null ? [] : component.aliasIds.map(id => [id, includePct]);
  return Object.fromEntries([...otherEntries, ...newEntries]);
}

function hasCorrectedIdentity(document) {
  return IDENTITY_FIELD_NAMES.some(name => document.fields[name]?.corrected);
}

/**
 * True when `current` is `previous` under a corrected name or ABN. Documents are
 * corrected one at a time, so `current` may hold others that were corrected earlier.
 * Any further document means that `previous` was merged into another source.
 */
function isRenamed(previous, current, documents) {
  return (
    current.key === previous.key &&
    hasOverlap(current.documentIds, previous.documentIds) &&
    documents
      .filter(
        ({ id }) =>
          current.documentIds.includes(id) &&
          !previous.documentIds.includes(id),
      )
      .every(hasCorrectedIdentity)
  );
}

/**
 * The applicant's `inclusionOverrides` after a change to `documents`. Overrides are
 * stored under a source's name and ABN, so one has to move when those are corrected.
 *
 * @param previousComponents The assessment's components before the change.
 */
export function migrateInclusionOverrides(
  { applicant, documents, policy },
  previousComponents,
) {
  let overrides = applicant.inclusionOverrides ?? {};
  const overridden = previousComponents.filter(({ aliasIds }) =>
    aliasIds.some(id => id in overrides),
  );
  if (overridden.length === 0) return overrides;

  const { components } = assessIncome({ applicant, documents, policy });
  for (const previous of overridden) {
    const isStillApplied = components.some(
      current =>
        current.isOverridden && hasOverlap(current.aliasIds, previous.aliasIds),
    );
    const renamed = components.find(
      current =>
        !current.isOverridden && isRenamed(previous, current, documents),
    );
    if (renamed && !isStillApplied) {
      const otherOverrides = updateInclusionOverrides(
        overrides,
        previous,
        null,
      );
      overrides = updateInclusionOverrides(
        otherOverrides,
        renamed,
        previous.includePct,
      );
    }
  }
  return overrides;
}
