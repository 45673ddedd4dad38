import '../../support/isolated-project.js';
import { WriteBatch } from 'firebase-admin/firestore';
import { renderReportPdf } from '../../../functions/reports/pdf/index.js';
import { ApplicantFixture, PAYSLIP } from '../../support/applicant-fixture.js';
import { runBeforeNextCall } from '../../support/interleaving.js';

vi.mock('../../../functions/reports/pdf/index.js', { spy: true });

let fixture;
let documentId;

beforeEach(async () => {
  // Any PDF serves as the report, except in the tests that read it.
  renderReportPdf.mockResolvedValue(PAYSLIP.bytes);
  fixture = await ApplicantFixture.create();
  documentId = await fixture.addVerifiedDocument();
});

async function halveIncome() {
  const [{ id: componentId }] = await fixture.listRecords('incomeComponents');
  await fixture.callAction('setInclusion', { componentId, includePct: 50 });
}

test('stores the assessment with a PDF whose audit trail includes the report', async () => {
  renderReportPdf.mockReset();

  await fixture.generateReport();

  const [report] = await fixture.listRecords('reports');
  expect(report).toMatchObject({
    version: 1,
    annualIncomeCents: 7_800_000,
    documentIds: [documentId],
    policy: { name: 'Standard' },
  });
  expect(await fixture.readPdfText(report.pdfKey)).toContain(
    'Report version 1 generated: $78,000',
  );
});

test('refuses a report with no verified document', async () => {
  await fixture.callAction('deleteDocument', { documentId });
  await fixture.addDocument();

  await expect(fixture.generateReport()).rejects.toMatchObject({
    details: { reason: 'reportBlocked' },
  });
});

test('gives simultaneous requests consecutive versions', async () => {
  const results = await Promise.all([
    fixture.generateReport(),
    fixture.generateReport(),
  ]);

  expect(results.map(({ version }) => version).sort()).toEqual([1, 2]);
  expect(await fixture.listFileKeys()).toHaveLength(3);
});

test('makes one report for a repeated request', async () => {
  const sendRequest = () => fixture.generateReport({ requestId: 'request-1' });

  const results = await Promise.all([sendRequest(), sendRequest()]);

  expect(results.map(({ version }) => version)).toEqual([1, 1]);
  expect(await fixture.listAuditEvents('reportGenerated')).toHaveLength(1);
});

test('leaves a report unchanged by later edits', async () => {
  await fixture.generateReport({ requestId: 'request-1' });
  const reports = await fixture.listRecords('reports');

  await halveIncome();
  await fixture.generateReport({
    requestId: 'request-1',
    expectedIncomeCents: 3_900_000,
  });

  expect(await fixture.listRecords('reports')).toEqual(reports);
});

test('keeps the PDF when its commit is applied but reports an error', async () => {
  renderReportPdf.mockReset();
  const { commit } = WriteBatch.prototype;
  const commitSpy = vi.spyOn(WriteBatch.prototype, 'commit');
  commitSpy.mockImplementation(async function commitAndLoseResponse() {
    const results = await commit.call(this);
    if ((await fixture.readApplicant()).reportCount === 0) {
      return results;
    }
    commitSpy.mockRestore();
    throw new Error('Deadline exceeded');
  });

  await fixture.generateReport();

  const [{ pdfKey }] = await fixture.listRecords('reports');
  expect(await fixture.readPdfText(pdfKey)).toContain('Version 1');
});

test.each([
  ['the income changes', halveIncome, 'The income has changed'],
  [
    'consent is withdrawn',
    () => fixture.callAction('withdrawConsent'),
    'Client consent required',
  ],
  ['the user is removed', () => fixture.reassignOwner(), 'Access denied'],
])(
  'stores no report when %s during rendering',
  async (_, interrupt, message) => {
    runBeforeNextCall(renderReportPdf, interrupt);

    await expect(fixture.generateReport()).rejects.toThrow(message);

    expect(await fixture.listRecords('reports')).toEqual([]);
    expect(await fixture.listFileKeys()).toHaveLength(1);
  },
);

test('restores nothing when the applicant is deleted during rendering', async () => {
  runBeforeNextCall(renderReportPdf, () => fixture.deleteApplicant());

  await expect(fixture.generateReport()).rejects.toThrow('Access denied');

  expect(await fixture.listCollectionNames()).toEqual([]);
});
