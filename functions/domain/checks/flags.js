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

/** The state and note of `flag`, and who decided it when. */
export function pickDecision(flag) {
  return Object.fromEntries(
    Object.keys(UNDECIDED).map(key => [key, flag[key]]),
  );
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
      outcome: 'kept',
      flag: { ...finding, ...UNDECIDED, isObsolete: false },
    };

  const flag = { ...stored, ...finding, id: stored.id, isObsolete: false };
  if (!isOpen(stored) && stored.fingerprint !== finding.fingerprint) {
    return { outcome: 'reopened', flag: { ...flag, ...UNDECIDED } };
  }
  return { outcome: 'kept', flag };
}

function reconcileUnmatchedFlag(flag, documentIds) {
  if (isOpen(flag)) return { outcome: 'withdrawn', flag };
  if (!documentIds.includes(flag.documentId))
    return { outcome: 'removed', flag };
  return { outcome: 'kept', flag: { ...flag, isObsolete: true } };
}

/**
 * Merges fresh findings into the stored flags. A flag keeps its id, decision
 * and note, and reopens when its fingerprint changes. With its cause gone, an
 * open flag is withdrawn, while a decided one stays as a verification note until
 * its document is deleted.
 *
 * @param documentIds The ids of all documents that still exist.
 * @returns `flags` is the new state. It includes `reopened`, and excludes `withdrawn` and `removed`.
 */
export function reconcileFlags(storedFlags, findings, documentIds) {
  const { pairs, unpaired } = pairWithStoredFlags(storedFlags, findings);
  const results = [
    ...pairs.map(mergeFinding),
    ...unpaired.map(flag => reconcileUnmatchedFlag(flag, documentIds)),
  ];
  const listFlags = (...outcomes) =>
    results
      .filter(({ outcome }) => outcomes.includes(outcome))
      .map(({ flag }) => flag);
  return {
    flags: listFlags('kept', 'reopened'),
    reopened: listFlags('reopened'),
    withdrawn: listFlags('withdrawn'),
    removed: listFlags('removed'),
  };
}
