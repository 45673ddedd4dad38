import { taskQueue } from '../../support/isolated-project.js';
import sharp from 'sharp';
import { finishInterruptedWork } from '../../../functions/applicants/sweep.js';
import { readFile, writeFile } from '../../../functions/storage/files.js';
import {
  ApplicantFixture,
  PAYSLIP,
  getTimeInMinutes,
} from '../../support/applicant-fixture.js';
import { runBeforeNextCall } from '../../support/interleaving.js';
import { PDFDocument } from '@cantoo/pdf-lib';

vi.mock('../../../functions/storage/files.js', { spy: true });

const documentId = 'document-1';
let fixture;

beforeEach(async () => {
  fixture = await ApplicantFixture.create();
});

describe('a single file', () => {
  test('is stored with its counter and audit event', async () => {
    await fixture.upload({ ...PAYSLIP, documentId });

    const document = await fixture.readDocument(documentId);
    expect(document.status).toBe('analysing');
    expect((await readFile(document)).equals(PAYSLIP.bytes)).toBe(true);
    expect((await fixture.readSummary()).documentCount).toBe(1);
    expect(await fixture.listAuditEvents()).toMatchObject([
      { action: 'applicantCreated', actorName: 'Hannah Whitlock' },
      { action: 'documentUploaded', detail: { documentId } },
    ]);
  });

  test('is stored once when three attempts overlap', async () => {
    const attemptUpload = () => fixture.upload({ ...PAYSLIP, documentId });

    await Promise.all([attemptUpload(), attemptUpload(), attemptUpload()]);

    const { fileKey } = await fixture.readDocument(documentId);
    expect(await fixture.listFileKeys()).toEqual([fileKey]);
    expect(await fixture.listAuditEvents('documentUploaded')).toHaveLength(1);
  });

  test('is not reset by an upload repeated after verification', async () => {
    await fixture.addVerifiedDocument({ ...PAYSLIP, documentId });

    await fixture.upload({ ...PAYSLIP, documentId });

    expect((await fixture.readDocument(documentId)).status).toBe('verified');
    expect(taskQueue.tasks).toEqual([]);
  });

  test('is not restored by an upload repeated after its deletion', async () => {
    await fixture.upload({ ...PAYSLIP, documentId });
    await fixture.callAction('deleteDocument', { documentId });

    await fixture.upload({ ...PAYSLIP, documentId });

    expect(await fixture.listRecords('documents')).toEqual([]);
  });

  test('fails with its file kept when the task queue is unavailable', async () => {
    vi.spyOn(taskQueue, 'enqueue').mockRejectedValueOnce(new Error('503'));

    await fixture.upload({ ...PAYSLIP, documentId });

    expect((await fixture.readDocument(documentId)).status).toBe('failed');
    expect(await fixture.listFileKeys()).toHaveLength(1);
  });
});

describe('an upload in flight', () => {
  test.each([
    ['the plan expires', () => fixture.expirePlan(), 'active plan'],
    [
      'consent is withdrawn',
      () => fixture.callAction('withdrawConsent'),
      'Client consent required',
    ],
    ['its user is removed', () => fixture.reassignOwner(), 'Access denied'],
    [
      'the applicant is deleted',
      () => fixture.deleteApplicant(),
      'Access denied',
    ],
  ])('leaves nothing when %s', async (_, interrupt, message) => {
    runBeforeNextCall(writeFile, interrupt);

    await expect(fixture.upload()).rejects.toThrow(message);

    expect(await fixture.listFileKeys()).toEqual([]);
    expect(await fixture.listRecords('documents')).toEqual([]);
  });
});

describe('a capture of three pages', () => {
  const PAGE_HEIGHTS = [100, 200, 300];

  async function uploadPart(partIndex, overrides) {
    const create = {
      width: 100,
      height: PAGE_HEIGHTS[partIndex],
      channels: 3,
      background: 'white',
    };
    return fixture.upload({
      documentId,
      kind: 'payslip',
      fileName: 'Payslip.jpg',
      bytes: await sharp({ create }).jpeg().toBuffer(),
      partIndex,
      partCount: 3,
      ...overrides,
    });
  }

  async function uploadParts(partIndexes) {
    for (const partIndex of partIndexes) {
      await uploadPart(partIndex);
    }
  }

  test('becomes one PDF with its pages in order', async () => {
    await uploadParts([0, 1, 2]);

    const document = await fixture.readDocument(documentId);
    const pdf = await PDFDocument.load(await readFile(document));
    const aspectRatios = pdf
      .getPages()
      .map(page => Math.round(page.getHeight() / page.getWidth()));
    expect(document.fileName).toBe('Payslip.pdf');
    expect(aspectRatios).toEqual([1, 2, 3]);
  });

  test('keeps only the merged file after parts were sent again', async () => {
    await uploadParts([0, 1, 0, 1, 1, 2, 2]);

    const { fileKey } = await fixture.readDocument(documentId);
    expect(await fixture.listFileKeys()).toEqual([fileKey]);
  });

  test.each([[[1]], [[0, 2]]])(
    'reports a missing part for the sequence %j',
    async partIndexes => {
      await expect(uploadParts(partIndexes)).rejects.toMatchObject({
        details: { reason: 'partMissing' },
      });
    },
  );

  test('reports a missing part when the earlier ones have expired', async () => {
    await uploadParts([0, 1]);
    await finishInterruptedWork(getTimeInMinutes(61));

    await expect(uploadPart(2)).rejects.toMatchObject({
      details: { reason: 'partMissing' },
    });
  });

  test('is refused when a page is a damaged image', async () => {
    await uploadParts([0, 1]);
    const bytes = Buffer.from('ffd8ffe000104a464946', 'hex');

    await expect(uploadPart(2, { bytes })).rejects.toThrow('Cannot read file');
  });
});
