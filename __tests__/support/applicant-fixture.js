import { taskQueue } from './isolated-project.js';
import { randomUUID } from 'node:crypto';
import {
  ORDINARY_EARNINGS,
  buildPays,
  renderPayslip,
} from '../../dev/samples/payslip.js';
import { handleApplicantAction } from '../../functions/applicants/actions.js';
import { readAuditEvents } from '../../functions/applicants/audit-events.js';
import { getApplicantRef } from '../../functions/applicants/references.js';
import { handleAnalysisTask } from '../../functions/documents/analysis.js';
import { receiveUpload } from '../../functions/documents/upload.js';
import { getFunctionName } from '../../functions/domain/actions.js';
import { detectMimeType } from '../../functions/domain/mime-type.js';
import { readPages } from '../../functions/extraction/readers/index.js';
import { getTeamRef, getUserRef } from '../../functions/platform/caller.js';
import { readRecord, readRecords } from '../../functions/platform/database.js';
import { handleReportAction } from '../../functions/reports/actions.js';
import { readFile } from '../../functions/storage/files.js';
import { handleTeamAction } from '../../functions/teams/actions.js';

const ACTION_HANDLERS = {
  runApplicantAction: handleApplicantAction,
  runReportAction: handleReportAction,
  runTeamAction: handleTeamAction,
};

/** Consecutive fortnightly pays of $3,000 gross and $2,400 net. */
export function buildOrdinaryPays(payCount) {
  return buildPays({
    earningsByPeriod: Array(payCount).fill([ORDINARY_EARNINGS]),
  });
}

export const PAYSLIP = await renderPayslip(buildOrdinaryPays(1)[0]);

export function getTimeInMinutes(minuteCount) {
  return new Date(Date.now() + minuteCount * 60_000);
}

/** Delivers every enqueued analysis task at once. */
export function runEnqueuedTasks() {
  return Promise.all(taskQueue.tasks.splice(0).map(handleAnalysisTask));
}

/** One applicant with its owner and an active plan. Its methods call the server's handlers in this process. */
export class ApplicantFixture {
  applicantId = randomUUID();
  applicantRef = getApplicantRef(this.applicantId);
  user = {
    id: randomUUID(),
    teamId: randomUUID(),
    role: 'admin',
    displayName: 'Hannah Whitlock',
    email: 'hannah@test.example',
  };
  teamRef = getTeamRef(this.user.teamId);

  static async create() {
    const fixture = new ApplicantFixture();
    const { user, teamRef, applicantRef } = fixture;
    await Promise.all([
      getUserRef(user.id).set(user),
      teamRef.set({
        name: 'Kestrel Lane Finance',
        planStatus: 'active',
        seatLimit: 5,
      }),
      applicantRef.set({
        teamId: user.teamId,
        ownerId: user.id,
        givenName: 'Priya',
        familyName: 'Raman',
        type: 'payg',
        employerName: 'Wattlebrook Health Pty Ltd',
        abn: null,
        consentGiven: true,
        consentDate: '2026-11-24',
        createdAt: new Date(),
        updatedAt: new Date(),
      }),
    ]);
    return fixture;
  }

  callAction(action, payload = {}) {
    return ACTION_HANDLERS[getFunctionName(action)]({
      auth: { uid: this.user.id },
      data: { action, payload: { applicantId: this.applicantId, ...payload } },
    });
  }

  /** Uploads `file` and leaves its task in the queue. Returns the document id. */
  async upload(file = PAYSLIP) {
    const upload = {
      applicantId: this.applicantId,
      documentId: randomUUID(),
      mimeType: detectMimeType(file.bytes),
      partIndex: 0,
      partCount: 1,
      ...file,
    };
    await receiveUpload(upload, this.user);
    return upload.documentId;
  }

  /** Uploads and analyses `file`. Returns the document id. */
  async addDocument(file) {
    const documentId = await this.upload(file);
    await runEnqueuedTasks();
    return documentId;
  }

  async addVerifiedDocument(file) {
    const documentId = await this.addDocument(file);
    await this.saveDocument(documentId, { confirm: true });
    return documentId;
  }

  async saveDocument(documentId, payload) {
    const { revision } = await this.readDocument(documentId);
    return this.callAction('saveDocument', {
      documentId,
      expectedRevision: revision,
      changes: {},
      confirm: false,
      ...payload,
    });
  }

  generateReport(payload) {
    return this.callAction('generateReport', {
      requestId: randomUUID(),
      expectedIncomeCents: 7_800_000,
      timeZone: 'Australia/Sydney',
      ...payload,
    });
  }

  deleteApplicant() {
    return this.callAction('deleteApplicant', { confirmation: 'DELETE' });
  }

  expirePlan() {
    return this.teamRef.update({ planStatus: 'expired' });
  }

  /** Has the effect on this applicant of removing its owner from the team. */
  reassignOwner() {
    return this.applicantRef.update({ ownerId: randomUUID() });
  }

  readApplicant() {
    return readRecord(this.applicantRef);
  }

  async readSummary() {
    return (await this.readApplicant()).summary;
  }

  readDocument(documentId) {
    return readRecord(
      this.applicantRef.collection('documents').doc(documentId),
    );
  }

  listRecords(collectionName) {
    return readRecords(this.applicantRef.collection(collectionName));
  }

  async listFlags(code) {
    return (await this.listRecords('flags')).filter(flag => flag.code === code);
  }

  /** Returns the audit trail, or only its events of `action`. */
  async listAuditEvents(action) {
    const events = await readAuditEvents(this.applicantId);
    return events.filter(event => !action || event.action === action);
  }

  readFile(fileKey) {
    return readFile({ applicantId: this.applicantId, fileKey });
  }

  async readPdfText(fileKey) {
    const { pages } = await readPages(await this.readFile(fileKey));
    return pages.flatMap(page => page.words.map(word => word.text)).join(' ');
  }

  /** Includes a file of which only chunks remain. */
  async listFileKeys() {
    const fileRefs = await this.applicantRef
      .collection('files')
      .listDocuments();
    return fileRefs.map(fileRef => fileRef.id);
  }

  /** Returns the names of the subcollections that hold any record, at any depth. */
  async listCollectionNames() {
    const collections = await this.applicantRef.listCollections();
    return collections.map(collection => collection.id);
  }
}
