// These tests go through the Functions emulator, as the app does.
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createAdmin } from '../../../dev/client/accounts.js';
import { listRecords } from '../../../dev/client/emulator-admin.js';
import { waitUntil } from '../../../dev/client/wait-until.js';
import { getInstance } from '../../../dev/environment/instance.js';
import { buildPays, renderPayslip } from '../../../dev/samples/payslip.js';
import { detectMimeType } from '../../../functions/domain/mime-type.js';

const MEBIBYTE = 1024 * 1024;
const PAYSLIP = await renderPayslip(
  buildPays({ employeeName: 'Priya Quillfeather' })[0],
);

let client;

beforeAll(async () => {
  client = await createAdmin();
});

afterAll(() => client.close());

function buildPdfBytes(sizeBytes) {
  return randomBytes(sizeBytes).fill('%PDF-1.7', 0, 8);
}

test('audits an applicant that the client created', async () => {
  const applicantId = await client.createApplicant();

  const event = await waitUntil(async () =>
    (await client.listRecords(`applicants/${applicantId}/auditEvents`)).at(0),
  );

  expect(event).toMatchObject({
    action: 'applicantCreated',
    actorName: 'Hannah Whitlock',
  });
});

describe('a refused upload', () => {
  let applicantId;

  beforeAll(async () => {
    applicantId = await client.createApplicant();
  });

  const listFiles = () => listRecords(`applicants/${applicantId}/files`);

  test.each([
    [
      'one byte over 20 MB',
      { bytes: buildPdfBytes(20 * MEBIBYTE + 1) },
      'Max 20 MB',
    ],
    [
      'text named as a PDF',
      { bytes: Buffer.from('Net pay') },
      'Use a PDF, JPEG, PNG or HEIC file.',
    ],
    ['an unknown kind', { kind: 'invoice' }, 'Choose a document type'],
    ['an id with a slash', { documentId: 'a/b/c' }, 'Invalid id'],
    ['a capture of 21 pages', { partCount: 21 }, 'Max 20 pages'],
    ['a PDF as a camera page', { partCount: 2 }, 'Each page must be'],
  ])('stores nothing for %s', async (_, overrides, message) => {
    await expect(
      client.uploadDocument(applicantId, { ...PAYSLIP, ...overrides }),
    ).rejects.toThrow(message);

    expect(await listFiles()).toEqual([]);
  });
});

test('stores one whole file when an upload is cut halfway and sent again', async () => {
  const applicantId = await client.createApplicant();
  const documentId = randomUUID();
  async function* generateHalfBody() {
    yield buildPdfBytes(MEBIBYTE);
    throw new Error('Connection lost');
  }
  const cutUpload = client.fetchFunction(
    'uploadDocument',
    { applicantId, documentId, kind: 'payslip' },
    {
      method: 'POST',
      duplex: 'half',
      body: generateHalfBody(),
      headers: {
        'Content-Type': 'application/octet-stream',
        'Content-Length': 2 * MEBIBYTE,
      },
    },
  );
  await expect(cutUpload).rejects.toThrow('fetch failed');

  const documents = await client.uploadAndAnalyse(applicantId, [
    { ...PAYSLIP, documentId },
  ]);

  expect(documents).toMatchObject([{ status: 'needsReview' }]);
  expect(await listRecords(`applicants/${applicantId}/files`)).toHaveLength(1);
});

describe('an analysed payslip', () => {
  let applicantId;
  let document;

  beforeAll(async () => {
    applicantId = await client.createApplicant({ familyName: 'Quillfeather' });
    [document] = await client.uploadAndAnalyse(applicantId, [
      { ...PAYSLIP, fileName: 'Quillfeather 王 100%\r\n 123456782.pdf' },
    ]);
  });

  function fetchPageImage(pageNumber) {
    return client.fetchFunction('downloadPageImage', {
      applicantId,
      documentId: document.id,
      pageNumber,
    });
  }

  test('keeps its file name without control characters', () => {
    expect(document.fileName).toMatch(/^Quillfeather 王 100% .{9}\.pdf$/);
  });

  test('masks a tax file number in its file name', () => {
    expect(document.fileName).toContain(' *********.pdf');
  });

  test('serves its page as a JPEG that may not be cached', async () => {
    const response = await fetchPageImage(1);

    const bytes = new Uint8Array(await response.arrayBuffer());
    expect(detectMimeType(bytes)).toBe('image/jpeg');
    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  test('has no image of a page that it lacks', async () => {
    expect((await fetchPageImage(2)).status).toBe(404);
  });

  test('leaves no client data in the logs', () => {
    const logText = readFileSync(getInstance().emulatorLogFile, 'utf8');

    expect(logText).toContain('analyseDocument');
    expect(logText).not.toMatch(/Quillfeather|Wattlebrook|2,400/);
  });
});

describe('a 20 MB file', () => {
  const bytes = buildPdfBytes(20 * MEBIBYTE);
  let applicantId;
  let fileKey;

  beforeAll(async () => {
    applicantId = await client.createApplicant();
    [{ fileKey }] = await client.uploadAndAnalyse(applicantId, [
      { ...PAYSLIP, bytes },
    ]);
  });

  function fetchFile(headers) {
    return client.fetchFunction(
      'downloadFile',
      { applicantId, fileKey },
      { headers },
    );
  }

  test('downloads unchanged in ranges', async () => {
    const downloaded = await client.downloadFile(applicantId, fileKey);

    expect(downloaded.equals(bytes)).toBe(true);
  });

  test('returns 8 MB for an open range', async () => {
    const response = await fetchFile({ Range: 'bytes=10-' });

    expect(response.headers.get('content-range')).toBe(
      'bytes 10-8388617/20971520',
    );
    expect((await response.arrayBuffer()).byteLength).toBe(8_388_608);
  });

  test.each([
    ['no range', {}],
    ['a range past its end', { Range: 'bytes=20971520-' }],
  ])('refuses a request with %s', async (_, headers) => {
    const { error } = await (await fetchFile(headers)).json();

    expect(error.status).toBe('out-of-range');
  });
});
