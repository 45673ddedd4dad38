import '../../support/isolated-project.js';
import {
  purgeApplicant,
  startApplicantDeletion,
} from '../../../functions/applicants/deletion.js';
import { finishInterruptedWork } from '../../../functions/applicants/sweep.js';
import { readRecords } from '../../../functions/platform/database.js';
import { writeFile } from '../../../functions/storage/files.js';
import {
  ApplicantFixture,
  PAYSLIP,
  getTimeInMinutes,
} from '../../support/applicant-fixture.js';

let fixture;

beforeEach(async () => {
  fixture = await ApplicantFixture.create();
  await fixture.addVerifiedDocument();
});

/** Stores what an upload leaves when its process dies before the commit. */
function writeUncommittedFile() {
  const { applicantId } = fixture;
  return writeFile({
    applicantId,
    mimeType: 'application/pdf',
    content: PAYSLIP.bytes,
  });
}

describe('deleteApplicant', () => {
  test('removes the applicant with every record, file, report and export', async () => {
    await fixture.generateReport();
    await fixture.callAction('exportApplicant');

    await fixture.deleteApplicant();

    expect(await fixture.readApplicant()).toBeNull();
    expect(await fixture.listCollectionNames()).toEqual([]);
  });

  test('leaves one team event without client details, even when repeated', async () => {
    await fixture.deleteApplicant();
    await fixture.deleteApplicant();

    expect(
      await readRecords(fixture.teamRef.collection('auditEvents')),
    ).toEqual([
      {
        id: expect.any(String),
        at: expect.any(String),
        action: 'applicantDeleted',
        actorId: fixture.user.id,
        actorName: 'Hannah Whitlock',
        applicantId: null,
        detail: {},
      },
    ]);
  });

  test('requires the typed confirmation', async () => {
    await expect(
      fixture.callAction('deleteApplicant', { confirmation: 'yes' }),
    ).rejects.toThrow('Type DELETE to confirm');
  });

  test('needs no active plan', async () => {
    await fixture.expirePlan();

    await fixture.deleteApplicant();

    expect(await fixture.readApplicant()).toBeNull();
  });

  test('never purges an applicant that has no tombstone', async () => {
    await expect(purgeApplicant(fixture.applicantId)).rejects.toThrow(
      'has no tombstone',
    );
  });
});

test('deleting a document in mid-analysis removes the pages stored for its later periods', async () => {
  const documentId = await fixture.upload();
  await fixture.applicantRef
    .collection('transactionPages')
    .add({ documentId: 'later-period', pageNumber: 51, transactions: [] });

  await fixture.callAction('deleteDocument', { documentId });

  expect(await fixture.listRecords('transactionPages')).toEqual([]);
});

describe('the sweep', () => {
  test('finishes an interrupted deletion', async () => {
    await startApplicantDeletion(fixture);

    await finishInterruptedWork();

    expect(await fixture.listCollectionNames()).toEqual([]);
  });

  test('removes chunks that were written after a deletion', async () => {
    await fixture.deleteApplicant();
    await finishInterruptedWork();
    await writeUncommittedFile();

    await finishInterruptedWork(getTimeInMinutes(10));

    expect(await fixture.listCollectionNames()).toEqual([]);
  });

  test('keeps the file of an upload that may still be running', async () => {
    const { fileKey } = await writeUncommittedFile();

    await finishInterruptedWork(getTimeInMinutes(10));

    expect(await fixture.listFileKeys()).toContain(fileKey);
  });

  test('removes abandoned uploads and exports after an hour, and keeps originals', async () => {
    const [document] = await fixture.listRecords('documents');
    await writeUncommittedFile();
    await fixture.callAction('exportApplicant');

    await finishInterruptedWork(getTimeInMinutes(61));

    expect(await fixture.listFileKeys()).toEqual([document.fileKey]);
  });
});
