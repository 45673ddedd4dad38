import '../../support/isolated-project.js';
import { PDFDocument } from '@cantoo/pdf-lib';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { ApplicantFixture, PAYSLIP } from '../../support/applicant-fixture.js';

let fixture;

beforeEach(async () => {
  fixture = await ApplicantFixture.create();
});

async function analyseFile(overrides) {
  return fixture.readDocument(
    await fixture.addDocument({ ...PAYSLIP, ...overrides }),
  );
}

test('fails a truncated PDF with "Cannot read file"', async () => {
  const document = await analyseFile({
    bytes: PAYSLIP.bytes.subarray(0, 200),
  });

  expect(document.failureReason).toBe('Cannot read file');
});

test('fails a PDF of 301 pages with "Too many pages"', async () => {
  const pdf = await PDFDocument.create();
  Array.from({ length: 301 }, () => pdf.addPage());

  const document = await analyseFile({ bytes: await pdf.save() });

  expect(document.failureReason).toBe('Too many pages');
});

test('fails an image of 65 megapixels with "Image too large"', async () => {
  const raw = { width: 8100, height: 8100, channels: 1 };
  const bytes = await sharp(Buffer.alloc(8100 ** 2), { raw })
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();

  expect((await analyseFile({ bytes })).failureReason).toBe('Image too large');
});

test('gives a result or a clear refusal for mutated PDFs, then reads the next file', async () => {
  const headerBytes = 8;
  const byteEdit = fc.tuple(
    fc.integer({ min: headerBytes, max: PAYSLIP.bytes.length - 1 }),
    fc.nat(255),
  );
  const mutations = fc.sample(
    fc.array(byteEdit, { minLength: 1, maxLength: 3 }),
    { seed: 1, numRuns: 8, unbiased: true },
  );

  for (const byteEdits of mutations) {
    const bytes = Object.assign(
      Buffer.from(PAYSLIP.bytes),
      Object.fromEntries(byteEdits),
    );
    const { status, failureReason } = await analyseFile({ bytes });
    expect(failureReason ?? status).toBeOneOf([
      'needsReview',
      'Cannot read file',
    ]);
  }

  expect((await analyseFile()).fields.netPay.valueCents).toBe(240_000);
});
