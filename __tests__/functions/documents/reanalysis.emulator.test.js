import '../../support/isolated-project.js';
import { PDFDocument } from '@cantoo/pdf-lib';
import {
  ApplicantFixture,
  PAYSLIP,
  runEnqueuedTasks,
} from '../../support/applicant-fixture.js';
import {
  renderPayslipsAsOnePdf,
  renderTwoPayslipsOnOnePage,
} from '../../support/merged-payslips.js';

let fixture;

beforeEach(async () => {
  fixture = await ApplicantFixture.create();
});

async function addPayslips(bytes) {
  await fixture.addDocument({ ...PAYSLIP, bytes });
  return fixture.listRecords('documents');
}

async function reanalyseDocument(documentId, kind = 'payslip') {
  await fixture.callAction('reanalyseDocument', { documentId, kind });
  await runEnqueuedTasks();
}

const listPeriods = documents =>
  documents.map(({ id, periodEnd }) => ({ id, periodEnd }));

test('reads a document again as another kind', async () => {
  const documentId = await fixture.addDocument({
    ...PAYSLIP,
    kind: 'bankStatement',
  });

  await reanalyseDocument(documentId);

  expect((await fixture.readSummary()).annualIncomeCents).toBe(7_800_000);
});

test('does not duplicate the other periods of a shared file', async () => {
  const [document] = await addPayslips(await renderPayslipsAsOnePdf(2));

  await reanalyseDocument(document.id);

  expect((await fixture.readSummary()).needsReviewCount).toBe(2);
});

test.each([[['payslip']], [['other', 'payslip']]])(
  'keeps two payslips on one page apart when each is read again as %j',
  async kinds => {
    const documents = await addPayslips(await renderTwoPayslipsOnOnePage());

    for (const kind of kinds) {
      await reanalyseDocument(documents[0].id, kind);
      await reanalyseDocument(documents[1].id, kind);
    }

    expect(listPeriods(await fixture.listRecords('documents'))).toEqual(
      listPeriods(documents),
    );
  },
);

test('keeps the box of a tax file number that is labelled on another page', async () => {
  const pdf = await PDFDocument.load(await renderPayslipsAsOnePdf(2));
  const position = { x: 48, y: 60, size: 10 };
  pdf.getPage(0).drawText('TFN 123456782', position);
  pdf.getPage(1).drawText('Reference 123456782', position);
  const documents = await addPayslips(await pdf.save());
  const { id } = documents.find(document => document.firstPage === 2);

  await reanalyseDocument(id);

  expect((await fixture.readDocument(id)).taxFileNumberBoxes).toHaveLength(1);
});

test('refuses Retry on an analysed document, which would discard its corrections', async () => {
  const documentId = await fixture.addDocument();

  await expect(
    fixture.callAction('retryDocument', { documentId }),
  ).rejects.toThrow('already been analysed');
});
