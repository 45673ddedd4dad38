/** The phone sends the files of one selection in turn, so the first can be analysed before the last arrives. */
const UPLOAD_BATCH_WINDOW_MS = 60_000;

/** Returns the `detail` that identifies `flag` in an audit event. */
export function buildFlagDetail({ id, code, title, documentId }) {
  return { flagId: id, code, title, documentId };
}

/**
 * True when `flag` was raised only because the analysis that clears it, queued
 * at `queuedAt`, finished after others of its batch. False without either time:
 * a flag stored by version 1.0.0 has no `raisedAt`.
 */
function isTransient({ raisedAt }, queuedAt) {
  return Date.parse(queuedAt) < Date.parse(raisedAt) + UPLOAD_BATCH_WINDOW_MS;
}

/** Stages `reconciled`, the result of `reconcileFlags`, and audits the flags that it reopened or withdrew. */
export function stageFlags(change, { storedFlags, reconciled, queuedAt }) {
  const { flags, reopened, withdrawn } = reconciled;
  const storedIds = new Set(storedFlags.map(flag => flag.id));
  const raisedAt = new Date().toISOString();
  change.replaceRecords(
    'flags',
    storedFlags,
    flags.map(flag => (storedIds.has(flag.id) ? flag : { ...flag, raisedAt })),
  );

  const auditFlag = (action, detail) =>
    change.addAuditEvent(action, detail, { actor: null });
  for (const flag of reopened) {
    auditFlag('flagReopened', buildFlagDetail(flag));
  }
  for (const flag of withdrawn) {
    auditFlag('flagWithdrawn', {
      ...buildFlagDetail(flag),
      isTransient: isTransient(flag, queuedAt),
    });
  }
}
