import { PDFName } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import {
  mergeImagesIntoPdf,
  readPages,
  renderPageImage,
} from '../../../../functions/extraction/readers/index.js';
import {
  buildPdf,
  buildPhoto,
  drawBox,
  drawText,
} from '../../../support/pdf-files.js';

const CONTENT = drawText('Gross pay', 60, 700);

const buildLockedPdf = () =>
  buildPdf(CONTENT, pdf => pdf.encrypt({ userPassword: 'secret' }));

test.each([
  ['an empty file', () => Buffer.alloc(0), /is empty/],
  ['a text file', () => Buffer.from('Gross pay 3,000.00'), /not a PDF/],
  [
    'a truncated PDF',
    async () => (await buildPdf(CONTENT)).subarray(0, 60),
    /damaged/,
  ],
  [
    'a truncated JPEG',
    async () => (await buildPhoto(CONTENT)).subarray(0, 4000),
    /damaged/,
  ],
  ['a PDF with a user password', buildLockedPdf, /needs a password/],
])('refuses %s with a hint', async (_, buildFile, hint) => {
  await expect(readPages(await buildFile())).rejects.toMatchObject({
    reason: 'Cannot read file',
    hint: expect.stringMatching(hint),
  });
});

test('refuses to render a locked PDF', async () => {
  await expect(
    renderPageImage(await buildLockedPdf(), { pageNumber: 1 }),
  ).rejects.toMatchObject({ reason: 'Cannot read file' });
});

test('refuses to merge a camera page that is not an image', async () => {
  await expect(
    mergeImagesIntoPdf([Buffer.from('<svg/>')]),
  ).rejects.toMatchObject({ reason: 'Cannot read file' });
});

test('reads 300 digital pages', async () => {
  const { pages } = await readPages(await buildPdf(Array(300).fill(CONTENT)));

  expect(pages).toHaveLength(300);
});

test('refuses 301 digital pages', async () => {
  const bytes = await buildPdf(Array(301).fill(CONTENT));

  await expect(readPages(bytes)).rejects.toMatchObject({
    reason: 'Too many pages',
    hint: expect.stringContaining('300 pages'),
  });
});

test('refuses 51 pages that need OCR', async () => {
  const bytes = await buildPdf(Array(51).fill(drawBox(0, 60, 60, 90, 90)));

  await expect(readPages(bytes)).rejects.toMatchObject({
    reason: 'Too many pages',
    hint: expect.stringContaining('50 scanned pages'),
  });
});

test('refuses a PDF that holds an image over 64 megapixels', async () => {
  const bytes = await buildPdf('600 0 0 800 0 0 cm /Scan Do', pdf => {
    const image = pdf.context.stream('0', {
      Subtype: 'Image',
      Width: 30_000,
      Height: 30_000,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8,
    });
    pdf
      .getPage(0)
      .node.setXObject(PDFName.of('Scan'), pdf.context.register(image));
  });

  await expect(readPages(bytes)).rejects.toMatchObject({
    reason: 'Image too large',
  });
});

test('refuses an image over 64 megapixels', async () => {
  const bytes = await sharp({
    create: { width: 8001, height: 8000, channels: 3, background: 'white' },
  })
    .jpeg({ optimiseCoding: false })
    .toBuffer();

  await expect(readPages(bytes)).rejects.toMatchObject({
    reason: 'Image too large',
  });
});
