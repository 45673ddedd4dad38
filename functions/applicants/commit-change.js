import { setTimeout as sleep } from 'node:timers/promises';
import { HttpsError } from 'firebase-functions/https';
import { getUserRef } from '../platform/caller.js';
import { convertSnapshot, readRecord } from '../platform/database.js';
import { requireOwner } from './access.js';
import { ApplicantChange } from './applicant-change.js';
import { getUserName } from './audit-events.js';
import { listUnauditedFormEvents, pickFormFields } from './form-changes.js';
import { getApplicantRef } from './references.js';

const MAX_ATTEMPTS = 40;
const MAX_BACKOFF_MS = 2000;

/** The refusal of an edit that was made on values which have since changed. */
export function createConflictError(message) {
  return new HttpsError('aborted', message, { reason: 'conflict' });
}

// Runs before every change, so that a form edit precedes later events in the
// trail even when its trigger is delayed.
async function stageFormAudit(change) {
  const { applicant, user } = change;
  const events = listUnauditedFormEvents(applicant);
  if (events.length === 0) {
    return;
  }
  const owner = user ?? (await readRecord(getUserRef(applicant.ownerId)));
  const at = new Date(applicant.updatedAt);
  for (const { action, detail } of events) {
    change.addAuditEvent(action, detail, { actor: owner, at });
  }
  change.updateApplicant({
    auditedForm: pickFormFields(applicant),
    ownerName: owner && getUserName(owner),
  });
}

async function attemptChange(snapshot, { user, precondition }, stageChange) {
  const applicant = convertSnapshot(snapshot);
  if (user !== null) {
    requireOwner(user, applicant);
  }
  if (!applicant) {
    return null;
  }
  await precondition?.(applicant);
  const change = new ApplicantChange({ applicant, user });
  try {
    await stageFormAudit(change);
    const result = await stageChange(change);
    await change.commit(snapshot.updateTime);
    return result;
  } finally {
    await change.cleanUpFiles();
  }
}

async function isOutdated(snapshot) {
  if (!snapshot.exists) {
    return false;
  }
  const { updateTime } = await snapshot.ref.get();
  return !updateTime?.isEqual(snapshot.updateTime);
}

/**
 * The one way to change records under an applicant. `stageChange(change)` reads
 * what it needs and stages writes on an `ApplicantChange`; its result is
 * returned. Every commit writes the applicant record and requires it to be
 * unchanged since the attempt began, so changes are serializable without locks
 * and none commits after a deletion. On a conflict, `stageChange` runs again.
 *
 * `request.user` must own the applicant. It is null for automatic processing,
 * which returns null when the applicant no longer exists.
 * `request.precondition(applicant)` may throw to refuse the change.
 */
export async function commitChange(request, stageChange) {
  for (let attemptCount = 1; attemptCount <= MAX_ATTEMPTS; attemptCount += 1) {
    const startTime = Date.now();
    const snapshot = await getApplicantRef(request.applicantId).get();
    try {
      return await attemptChange(snapshot, request, stageChange);
    } catch (error) {
      if (!(await isOutdated(snapshot))) {
        throw error;
      }
    }
    const backoffMs = (Date.now() - startTime) * attemptCount;
    await sleep(Math.random() * Math.min(backoffMs, MAX_BACKOFF_MS));
  }
  throw new HttpsError(
    'unavailable',
    'This applicant is busy with other changes. Try again in a moment.',
  );
}
