import '../../support/isolated-project.js';
import { renderTaxReturn } from '../../../dev/samples/tax-return.js';
import { buildLenderPack } from '../../../functions/redaction/index.js';
import { ApplicantFixture, PAYSLIP } from '../../support/applicant-fixture.js';
import { runBeforeNextCall } from '../../support/interleaving.js';

vi.mock('../../../functions/redaction/index.js', { spy: true });
// Any PDF serves as the report here, and rendering one takes about a second.
vi.mock('../../../functions/reports/pdf/index.js', () => ({
  renderReportPdf: () => PAYSLIP.bytes,
}));

const TAX_RETURN = await renderTaxReturn({
  taxpayerName: 'Priya Raman',
  businessName: 'Raman Design',
  abn: '53 004 085 616',
  financialYear: 2026,
  incomeCents: 12_000_000,
  netCents: 8_000_000,
  depreciationCents: 1_000_000,
});
const BOUNDING_BOX = { x: 0.1, y: 0.1, width: 0.3, height: 0.05 };

let fixture;
let documentId;

beforeEach(async () => {
  fixture = await ApplicantFixture.create();
  documentId = await fixture.addVerifiedDocument(TAX_RETURN);
  await fixture.generateReport({
    requestId: 'report-1',
    expectedIncomeCents: 9_000_000,
  });
});

function createPack(extraBoxes = [], reportId = 'report-1') {
  return fixture.callAction('createLenderPack', {
    reportId,
    extraBoxes,
  });
}

const getPackedEvidence = () => buildLenderPack.mock.lastCall[0].evidence;

test('redacts the tax file number and a box that the user added', async () => {
  await createPack([{ documentId, pageNumber: 1, boundingBox: BOUNDING_BOX }]);

  expect(getPackedEvidence()[0].boxes).toMatchObject([
    { pageNumber: 1 },
    { pageNumber: 1, boundingBox: BOUNDING_BOX },
  ]);
});

test('applies an added box to a second copy of the same page', async () => {
  await fixture.addVerifiedDocument(TAX_RETURN);
  const { reportId } = await fixture.generateReport({
    expectedIncomeCents: 9_000_000,
  });

  await createPack(
    [{ documentId, pageNumber: 1, boundingBox: BOUNDING_BOX }],
    reportId,
  );

  expect(getPackedEvidence().map(({ boxes }) => boxes.length)).toEqual([2, 2]);
});

test('leaves out a document that was verified after the report', async () => {
  await fixture.addVerifiedDocument();

  await createPack();

  expect(getPackedEvidence()).toMatchObject([
    { title: 'E1 Tax return for 2025–26' },
  ]);
});

test('is audited', async () => {
  await createPack();

  expect(await fixture.listAuditEvents('lenderPackCreated')).toMatchObject([
    { actorName: 'Hannah Whitlock', detail: { version: 1, documentCount: 1 } },
  ]);
});

test('leaves the original unchanged', async () => {
  await createPack();

  const { fileKey } = await fixture.readDocument(documentId);
  expect((await fixture.readFile(fileKey)).equals(TAX_RETURN.bytes)).toBe(true);
});

test.each([
  ['deleted', 'deleteDocument'],
  ['re-analysed', 'reanalyseDocument'],
])('names a document that has since been %s', async (cause, action) => {
  await fixture.callAction(action, { documentId, kind: 'other' });

  await expect(createPack()).rejects.toThrow(
    `E1 Tax return for 2025–26 has been ${cause} since version 1`,
  );
});

test('refuses a box on a page that the pack does not hold', async () => {
  await expect(
    createPack([{ documentId, pageNumber: 2, boundingBox: BOUNDING_BOX }]),
  ).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('keeps no pack when consent is withdrawn while it is built', async () => {
  runBeforeNextCall(buildLenderPack, () =>
    fixture.callAction('withdrawConsent'),
  );

  await expect(createPack()).rejects.toThrow('Client consent required');

  expect(await fixture.listFileKeys()).toHaveLength(2);
});
