import { isDeepStrictEqual } from 'node:util';
import { HttpsError } from 'firebase-functions/https';
import { database } from '../platform/database.js';
import {
  deleteTemporaryFile,
  releaseFile,
  retainFile,
  writeFile,
} from '../storage/files.js';
import { writeAuditEvent } from './audit-events.js';
import { getApplicantRef, getSubcollection } from './references.js';

/** Below Firestore's 1 MiB per record, since Firestore counts 8 bytes for a number that JSON writes in fewer. */
const MAX_RECORD_JSON_BYTES = 800_000;

/** Reverses `convertSnapshot`: drops `id` and undefined values, and turns the `…At` fields into timestamps. */
function serializeRecord({ id, ...fields }) {
  const json = JSON.stringify(fields);
  if (Buffer.byteLength(json) > MAX_RECORD_JSON_BYTES) {
    throw new HttpsError(
      'failed-precondition',
      'This document holds more than can be saved. Split it into smaller files.',
      { reason: 'recordTooLarge' },
    );
  }
  const entries = Object.entries(JSON.parse(json)).map(([name, value]) => [
    name,
    name.endsWith('At') && value !== null ? new Date(value) : value,
  ]);
  return Object.fromEntries(entries);
}

function isSameRecord(storedRecord, record) {
  return (
    isDeepStrictEqual(storedRecord, record) ||
    isDeepStrictEqual(storedRecord, JSON.parse(JSON.stringify(record)))
  );
}

/** Collects the writes of one attempt to change an applicant. See `commitChange`. */
export class ApplicantChange {
  #batch = database.batch();
  #hasWrites = false;
  #applicantUpdates = {};
  #isCommitted = false;
  #createdFileKeys = [];
  #releasedFileKeys = [];

  /** The events staged so far, as plain records. */
  auditEvents = [];

  constructor({ applicant, user }) {
    /** The applicant with the updates staged so far. */
    this.applicant = applicant;
    this.user = user;
  }

  #useBatch() {
    this.#hasWrites = true;
    return this.#batch;
  }

  #getFileAddress(fileKey) {
    return { applicantId: this.applicant.id, fileKey };
  }

  /** Stages those of `fields` that differ from the applicant's. */
  updateApplicant(fields) {
    for (const [name, value] of Object.entries(fields)) {
      if (!isDeepStrictEqual(this.applicant[name], value)) {
        this.#applicantUpdates[name] = value;
        this.#hasWrites = true;
      }
    }
    this.applicant = { ...this.applicant, ...fields };
  }

  setRecord(collectionName, record) {
    const collection = getSubcollection(this.applicant.id, collectionName);
    this.#useBatch().set(collection.doc(record.id), serializeRecord(record));
  }

  /** Stages only the writes and deletions that turn `storedRecords` into `records`. */
  replaceRecords(collectionName, storedRecords, records) {
    const unmatched = new Map(storedRecords.map(record => [record.id, record]));
    for (const record of records) {
      if (!isSameRecord(unmatched.get(record.id), record)) {
        this.setRecord(collectionName, record);
      }
      unmatched.delete(record.id);
    }
    const collection = getSubcollection(this.applicant.id, collectionName);
    for (const id of unmatched.keys()) {
      this.#useBatch().delete(collection.doc(id));
    }
  }

  /** Stages an audit event. Its actor defaults to the user who makes the change. */
  addAuditEvent(action, detail, { actor = this.user, at } = {}) {
    const event = { applicantId: this.applicant.id, actor, action, detail, at };
    this.auditEvents.push(writeAuditEvent(this.#useBatch(), event));
  }

  /** Writes a file that is kept only if this attempt commits. */
  async createFile({ mimeType, content }) {
    const applicantId = this.applicant.id;
    const file = await writeFile({ applicantId, mimeType, content });
    this.retainFile(file.fileKey);
    this.#createdFileKeys.push(file.fileKey);
    return file;
  }

  retainFile(fileKey) {
    retainFile(this.#useBatch(), this.#getFileAddress(fileKey));
  }

  /** Deletes a file if this attempt commits. */
  deleteFile(fileKey) {
    releaseFile(this.#useBatch(), this.#getFileAddress(fileKey));
    this.#releasedFileKeys.push(fileKey);
  }

  /** Commits atomically. Throws if the applicant record was written or deleted after `lastUpdateTime`. */
  async commit(lastUpdateTime) {
    const applicantRef = getApplicantRef(this.applicant.id);
    if (!this.#hasWrites) {
      const { updateTime } = await applicantRef.get();
      if (!updateTime?.isEqual(lastUpdateTime)) {
        throw new Error(`${applicantRef.path} changed while it was being read`);
      }
      return;
    }
    const updates = {
      ...this.#applicantUpdates,
      ...(this.auditEvents.length > 0 && { updatedAt: new Date() }),
      revision: (this.applicant.revision ?? 0) + 1,
    };
    await this.#batch
      .update(applicantRef, updates, { lastUpdateTime })
      .commit();
    this.#isCommitted = true;
  }

  /** Deletes the files that the attempt left unreferenced, whether or not it committed. */
  async cleanUpFiles() {
    const fileKeys = this.#isCommitted
      ? this.#releasedFileKeys
      : this.#createdFileKeys;
    await Promise.all(
      fileKeys.map(fileKey =>
        deleteTemporaryFile(this.#getFileAddress(fileKey)),
      ),
    );
  }
}
