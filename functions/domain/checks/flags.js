import { hasOverlap, sortBy } from '../collections.js';

export const SEVERITY_LABELS = {
  risk: 'Risk',
  warning: 'Warning',
  info: 'Info',
};
export const FLAG_STATE_LABELS = {
  open: 'Open',
  resolved: 'Resolved',
  dismissed: 'Dismissed',
};
export const CHECK_STATUS_LABELS = {
  passed: 'Passed',
  flagged: 'Flagged',
  notRun: 'Not run',
};

const SEVERITIES = Object.keys(SEVERITY_LABELS);
const UNDECIDED = {
  state: 'open',
  note: null,
  resolvedBy: null,
  resolvedByName: null,
  resolvedAt: null,
};

export function isOpen(flag) {
  return flag.state === 'open';
}

/** Open flags first, then the most severe, then by code. */
export function sortFlags(flags) {
  return sortBy(
    flags,
    flag => !isOpen(flag),
    flag => SEVERITIES.indexOf(flag.severity),
    flag => flag.code,
  );
}

export function summariseFlags(flags) {
  const openFlags = sortFlags(flags.filter(isOpen));
  return {
    openFlagCount: openFlags.length,
    openRiskCount: openFlags.filter(flag => flag.severity === 'risk').length,
    highestSeverity: openFlags[0]?.severity ?? null,
  };
}

/** Compares plain JSON without regard to key order, which Firestore does not keep. */
function isDeepEqual(left, right) {
  if (!left || !right || typeof left !== 'object') return left === right;
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every(key => isDeepEqual(left[key], right[key]))
  );
}

/** Pairs each finding with its stored flag: by id, else by an alias that no other finding has as its id. */
function pairWithStoredFlags(storedFlags, findings) {
  const storedById = new Map(storedFlags.map(flag => [flag.id, flag]));
  const findingIds = new Set(findings.map(finding => finding.id));
  const unpaired = new Set(
    storedFlags.filter(flag => !findingIds.has(flag.id)),
  );
  const pairs = findings.map(finding => {
    const stored =
      storedById.get(finding.id) ??
      [...unpaired].find(flag => hasOverlap(flag.aliasIds, finding.aliasIds));
    unpaired.delete(stored);
    return { finding, stored };
  });
  return { pairs, unpaired: [...unpaired] };
}

function mergeFinding({ finding, stored }) {
  if (!stored)
    return {
      change: 'created',
      flag: { ...finding, ...UNDECIDED, isCauseGone: false },
    };

  const flag = { ...stored, ...finding, id: stored.id, isCauseGone: false };
  if (!isOpen(stored) && stored.fingerprint !== finding.fingerprint) {
    return { change: 'reopened', flag: { ...flag, ...UNDECIDED } };
  }
  return { change: isDeepEqual(flag, stored) ? null : 'updated', flag };
}

function retireFlag(flag, documentIds) {
  if (isOpen(flag)) return { change: 'withdrawn', flag };
  if (!documentIds.includes(flag.documentId))
    return { change: 'removed', flag };
  return {
    change: flag.isCauseGone ? null : 'updated',
    flag: { ...flag, isCauseGone: true },
  };
}

/**
 * Merges fresh findings into the stored flags. A flag keeps its id, decision
 * and note, and reopens when its fingerprint changes. With its cause gone, an
 * open flag is withdrawn, while a decided one stays as a verification note until
 * its document is deleted.
 *
 * @param documentIds The ids of all documents that still exist.
 * @returns `flags` is the new state. Write `created`, `reopened` and `updated`; delete `withdrawn` and `removed`.
 */
export function reconcileFlags(storedFlags, findings, documentIds) {
  const { pairs, unpaired } = pairWithStoredFlags(storedFlags, findings);
  const results = [
    ...pairs.map(mergeFinding),
    ...unpaired.map(flag => retireFlag(flag, documentIds)),
  ];
  const listFlags = (...changes) =>
    results
      .filter(({ change }) => changes.includes(change))
      .map(({ flag }) => flag);
  return {
    flags: listFlags('created', 'reopened', 'updated', null),
    created: listFlags('created'),
    reopened: listFlags('reopened'),
    updated: listFlags('updated'),
    withdrawn: listFlags('withdrawn'),
    removed: listFlags('removed'),
  };
}
