import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { detectMimeType } from '../../../../functions/domain/mime-type.js';
import {
  mergeImagesIntoPdf,
  renderPageImage,
} from '../../../../functions/extraction/readers/index.js';

function createImage(width, height, background = 'white') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function renderFirstPage(bytes) {
  return sharp(await renderPageImage(bytes, { pageNumber: 1, rotation: 0 }));
}

test.each([
  ['%PDF-1.7', 'application/pdf'],
  ['Content-Type: x\r\n\r\n%PDF-1.4', 'application/pdf'],
  ['\xff\xd8\xff\xe0', 'image/jpeg'],
  ['\x89PNG\r\n\x1a\n', 'image/png'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['\0\0\0\x18ftypmp42', null],
])('detects the header %j as %s', (header, expected) => {
  expect(detectMimeType(Buffer.from(header, 'latin1'))).toBe(expected);
});

test('applies EXIF orientation', async () => {
  const image = await renderFirstPage(
    await createImage(300, 200)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer(),
  );

  expect(await image.metadata()).toMatchObject({ width: 200, height: 300 });
});

test('renders transparent pixels as white', async () => {
  const image = await renderFirstPage(
    await createImage(20, 20, '#0000').png().toBuffer(),
  );

  expect((await image.stats()).channels[0].min).toBe(255);
});

test('renders a HEIC photo as a JPEG', async () => {
  const image = await renderFirstPage(
    await readFile(
      new URL('../../../fixtures/readers/payslip.heic', import.meta.url),
    ),
  );

  expect(await image.metadata()).toMatchObject({
    format: 'jpeg',
    width: 1500,
    height: 2000,
  });
});

test('merges a camera page at its full resolution', async () => {
  const pdf = await mergeImagesIntoPdf([
    await createImage(1800, 2400).jpeg().toBuffer(),
  ]);

  expect(pdf.toString('latin1')).toMatch(/\/Width 1800\s+\/Height 2400/);
});

test('merges the same camera pages to the same bytes', async () => {
  const images = [await createImage(30, 40).png().toBuffer()];

  expect(await mergeImagesIntoPdf(images)).toEqual(
    await mergeImagesIntoPdf(images),
  );
});
