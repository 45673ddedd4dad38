import { randomUUID } from 'node:crypto';
import { SYSTEM_ACTOR_NAME } from '../domain/audit/index.js';
import { getTeamRef } from '../platform/caller.js';
import { readRecords } from '../platform/database.js';
import { getApplicantRef, getSubcollection } from './references.js';

// Firestore orders events with equal times by id, so ids ascend within a process.
function createEventId() {
  const clockText = process.hrtime.bigint().toString().padStart(20, '0');
  return `${clockText}-${randomUUID().slice(0, 8)}`;
}

/** Returns the name that records show for `user`, whose display name is empty until they enter one. */
export const getUserName = user => user.displayName || user.email;

/**
 * Adds an audit event to `writer`, a transaction or batch, and returns it as a
 * plain record. The event belongs to `applicantId`, or else to `teamId`.
 * `actor` is a User record, or null for automatic processing.
 */
export function writeAuditEvent(
  writer,
  { applicantId = null, teamId, actor, action, detail = {}, at = new Date() },
) {
  const parentRef = applicantId
    ? getApplicantRef(applicantId)
    : getTeamRef(teamId);
  const id = createEventId();
  const event = {
    applicantId,
    actorId: actor?.id ?? null,
    actorName: actor ? getUserName(actor) : SYSTEM_ACTOR_NAME,
    action,
    detail,
    at,
  };
  writer.create(parentRef.collection('auditEvents').doc(id), event);
  return { ...event, id, at: at.toISOString() };
}

/** Returns an applicant's whole audit trail, oldest first. */
export function readAuditEvents(applicantId) {
  return readRecords(
    getSubcollection(applicantId, 'auditEvents').orderBy('at'),
  );
}
