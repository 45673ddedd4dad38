import { taskQueue } from '../../support/isolated-project.js';
import * as logger from 'firebase-functions/logger';
import { renderPayslip } from '../../../dev/samples/payslip.js';
import { stageReassessment } from '../../../functions/applicants/reassessment.js';
import { finishInterruptedWork } from '../../../functions/applicants/sweep.js';
import { handleAnalysisTask } from '../../../functions/documents/analysis.js';
import { extractDocuments } from '../../../functions/extraction/index.js';
import {
  ApplicantFixture,
  PAYSLIP,
  buildOrdinaryPays,
  getTimeInMinutes,
  runEnqueuedTasks,
} from '../../support/applicant-fixture.js';
import { buildLine, buildTransaction } from '../../support/builders.js';
import { runBeforeNextCall } from '../../support/interleaving.js';
import { renderPayslipsAsOnePdf } from '../../support/merged-payslips.js';

vi.mock('../../../functions/applicants/reassessment.js', { spy: true });
vi.mock('../../../functions/extraction/index.js', { spy: true });

let fixture;

beforeEach(async () => {
  fixture = await ApplicantFixture.create();
});

async function analyseFile(overrides) {
  return fixture.readDocument(
    await fixture.addDocument({ ...PAYSLIP, ...overrides }),
  );
}

/** Makes the next extraction return its real result with `overrides` on the document. */
function overrideNextExtraction(overrides) {
  extractDocuments.mockImplementationOnce(async (...args) => {
    const result = await extractDocuments(...args);
    return { ...result, documents: [{ ...result.documents[0], ...overrides }] };
  });
}

describe('results', () => {
  test('stores the fields, income and counters of a payslip', async () => {
    const document = await analyseFile();

    expect(document).toMatchObject({
      status: 'needsReview',
      analysisDeadlineAt: null,
      fields: { netPay: { valueCents: 240_000 } },
    });
    expect(await fixture.listRecords('incomeComponents')).toMatchObject([
      { category: 'base', annualCents: 7_800_000 },
    ]);
    expect(await fixture.readSummary()).toMatchObject({
      needsReviewCount: 1,
      annualIncomeCents: 7_800_000,
    });
  });

  test('makes one document for each payslip in a file', async () => {
    const { fileKey } = await analyseFile({
      bytes: await renderPayslipsAsOnePdf(3),
    });

    const documents = await fixture.listRecords('documents');
    expect(documents.map(({ firstPage }) => firstPage).sort()).toEqual([
      1, 2, 3,
    ]);
    expect(documents).toMatchObject([{ fileKey }, { fileKey }, { fileKey }]);
  });

  test('deletes a shared file with the last of its documents', async () => {
    await analyseFile({ bytes: await renderPayslipsAsOnePdf(2) });
    const fileCounts = [];

    for (const { id } of await fixture.listRecords('documents')) {
      await fixture.callAction('deleteDocument', { documentId: id });
      fileCounts.push((await fixture.listFileKeys()).length);
    }

    expect(fileCounts).toEqual([1, 0]);
  });

  test('stores a statement that is larger than one commit', async () => {
    const transactions = Array.from({ length: 300 }, (_, index) =>
      buildTransaction({
        pageNumber: index + 1,
        amountCents: -100,
        description: 'x'.repeat(15_000),
      }),
    );
    overrideNextExtraction({ kind: 'bankStatement', transactions });

    const document = await analyseFile({ kind: 'bankStatement' });

    expect(document.status).toBe('needsReview');
    expect(await fixture.listRecords('transactionPages')).toHaveLength(300);
  });

  test('fails a document that is larger than one record', async () => {
    overrideNextExtraction({
      lines: Array.from({ length: 4000 }, () =>
        buildLine({ type: 'reimbursement' }),
      ),
    });

    expect((await analyseFile()).failureReason).toBe('Too much in one file');
  });

  test('shows page progress while a long file is read', async () => {
    const documentId = await fixture.upload();
    let progress;
    extractDocuments.mockImplementationOnce(async (bytes, options) => {
      vi.spyOn(Date, 'now').mockReturnValueOnce(getTimeInMinutes(1).getTime());
      await options.onProgress({ completedPageCount: 3, totalPageCount: 12 });
      ({ progress } = await fixture.readDocument(documentId));
      return extractDocuments(bytes, options);
    });

    await runEnqueuedTasks();

    expect(progress).toEqual({ completedPageCount: 3, totalPageCount: 12 });
  });
});

describe('preconditions', () => {
  test.each([
    ['Client consent required', () => fixture.callAction('withdrawConsent')],
    ['No active plan', () => fixture.expirePlan()],
  ])('fails with "%s" without reading the file', async (reason, revoke) => {
    const documentId = await fixture.upload();
    await revoke();

    await runEnqueuedTasks();

    expect((await fixture.readDocument(documentId)).failureReason).toBe(reason);
    expect(extractDocuments).not.toHaveBeenCalled();
  });

  test('stores no figure when consent is withdrawn during the analysis', async () => {
    runBeforeNextCall(extractDocuments, () =>
      fixture.callAction('withdrawConsent'),
    );

    const { status, fields } = await analyseFile();

    expect({ status, fields }).toEqual({ status: 'failed', fields: {} });
  });

  test('finishes for the new owner when the uploader is removed', async () => {
    runBeforeNextCall(extractDocuments, () => fixture.reassignOwner());

    expect((await analyseFile()).status).toBe('needsReview');
  });
});

describe('faults', () => {
  test('applies a task once when it is delivered twice at the same time', async () => {
    await fixture.upload({
      ...PAYSLIP,
      bytes: await renderPayslipsAsOnePdf(2),
    });
    const [task] = taskQueue.tasks;
    runBeforeNextCall(stageReassessment, () => handleAnalysisTask(task));

    await handleAnalysisTask(task);

    expect((await fixture.readSummary()).documentCount).toBe(2);
    expect(await fixture.listAuditEvents('documentAnalysed')).toHaveLength(2);
  });

  test('keeps a verification made before a second delivery finishes', async () => {
    const documentId = await fixture.upload();
    const [task] = taskQueue.tasks;
    runBeforeNextCall(extractDocuments, async () => {
      await handleAnalysisTask(task);
      await fixture.saveDocument(documentId, { confirm: true });
    });

    await handleAnalysisTask(task);

    expect((await fixture.readDocument(documentId)).status).toBe('verified');
  });

  test('counts ten documents that finish together', async () => {
    for (const pay of buildOrdinaryPays(10)) {
      await fixture.upload(
        await renderPayslip({ ...pay, employeeName: 'Oliver Stone' }),
      );
    }

    await runEnqueuedTasks();

    expect(await fixture.listFlags('nameMismatch')).toHaveLength(10);
    expect(await fixture.readSummary()).toEqual({
      documentCount: 10,
      needsReviewCount: 10,
      verifiedCount: 0,
      openFlagCount: (await fixture.listRecords('flags')).length,
      highestSeverity: 'risk',
      annualIncomeCents: 7_800_000,
    });
  });

  describe('after a worker dies', () => {
    let documentId;

    beforeEach(async () => {
      documentId = await fixture.upload();
      await new Promise(reportStart => {
        runBeforeNextCall(
          extractDocuments,
          () => new Promise(() => reportStart()),
        );
        runEnqueuedTasks();
      });
    });

    test.each([
      [2, 'analysing'],
      [4, 'failed'],
    ])(
      'the sweep %i minutes later leaves the document %s',
      async (minuteCount, status) => {
        await finishInterruptedWork(getTimeInMinutes(minuteCount));

        expect((await fixture.readDocument(documentId)).status).toBe(status);
      },
    );

    test('Retry analyses the document', async () => {
      await finishInterruptedWork(getTimeInMinutes(4));

      await fixture.callAction('retryDocument', { documentId });
      await runEnqueuedTasks();

      expect(await fixture.readDocument(documentId)).toMatchObject({
        status: 'needsReview',
        failureReason: null,
      });
    });
  });

  test('restores nothing when the applicant is deleted during the analysis', async () => {
    runBeforeNextCall(extractDocuments, () => fixture.deleteApplicant());

    await fixture.addDocument();

    expect(await fixture.readApplicant()).toBeNull();
    expect(await fixture.listCollectionNames()).toEqual([]);
  });

  test('restores nothing when the document is deleted during its analysis', async () => {
    const documentId = await fixture.upload();
    runBeforeNextCall(extractDocuments, () =>
      fixture.callAction('deleteDocument', { documentId }),
    );

    await runEnqueuedTasks();

    expect(await fixture.listCollectionNames()).toEqual([
      'auditEvents',
      'uploads',
    ]);
  });

  test('logs an engine error without the client data in its message', async () => {
    extractDocuments.mockRejectedValueOnce(
      new TypeError('Bad row "Priya Raman\n  at Wattlebrook 2,400.00"'),
    );

    const document = await analyseFile({ fileName: 'Raman payslip.pdf' });

    const logText = JSON.stringify(logger.error.mock.calls);
    expect(document.failureReason).toBe('Analysis did not finish');
    expect(logText).toContain('TypeError');
    expect(logText).not.toMatch(/Raman|Wattlebrook|2,400/);
  });
});
