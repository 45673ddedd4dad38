import sharp from 'sharp';
import {
  mergeImagesIntoPdf,
  readPages,
  renderPageImage,
} from '../../../../functions/extraction/readers/index.js';
import { needsOcr } from '../../../../functions/extraction/readers/pdf/ocr-need.js';
import {
  appendRevision,
  buildPhoto,
  buildScan,
  drawText,
  readWordTexts,
} from '../../../support/pdf-files.js';

const PAYSLIP =
  drawText('Ordinary hours worked this period', 60, 700) +
  drawText('3,000.00', 480, 700) +
  drawText('Salary sacrifice to superannuation', 60, 682) +
  drawText('-150.00', 480, 682);

const findWord = (page, text) => page.words.find(word => word.text === text);

describe('a sideways, skewed photo', () => {
  let photo;
  let page;

  beforeAll(async () => {
    photo = await sharp(await buildPhoto(PAYSLIP))
      .rotate(94, { background: 'white' })
      .png()
      .toBuffer();
    [page] = (await readPages(photo)).pages;
  });

  test('is turned upright', () => {
    expect(page.rotation).toBe(270);
  });

  test('has an amount on the row of its label', () => {
    const label = findWord(page, 'Ordinary');
    const amount = findWord(page, '3,000.00');

    expect(Math.abs(amount.top - label.top)).toBeLessThan(4);
  });

  test('keeps a minus sign', () => {
    expect(page.words.map(word => word.text)).toContain('-150.00');
  });

  test('has bounding boxes that enclose ink on the rendered page image', async () => {
    const image = sharp(await renderPageImage(photo, page));
    const { width, height } = await image.metadata();
    const box = findWord(page, '3,000.00').boundingBox;
    const pixels = await image
      .extract({
        left: Math.round(box.x * width),
        top: Math.round(box.y * height),
        width: Math.round(box.width * width),
        height: Math.round(box.height * height),
      })
      .raw()
      .toBuffer();

    expect(Math.min(...pixels)).toBeLessThan(50);
  });
});

test('reads a picture beneath a text header, and the header once', async () => {
  const bytes = await buildScan(
    drawText('3,000.00', 60, 600),
    drawText('Forwarded', 60, 760),
  );

  expect(await readWordTexts(bytes)).toEqual(['Forwarded', '3,000.00']);
});

describe('a camera page followed by a digital page', () => {
  const progressEvents = [];
  let pages;

  beforeAll(async () => {
    const scan = await mergeImagesIntoPdf([
      await buildPhoto(drawText('3,000.00', 60, 600)),
    ]);
    const bytes = await appendRevision(scan, pdf =>
      pdf.addPage().drawText('2,400.00', { x: 60, y: 600 }),
    );
    ({ pages } = await readPages(bytes, {
      onProgress: event => progressEvents.push(event),
    }));
  });

  test('uses OCR on the camera page only', () => {
    expect(pages).toMatchObject([
      { textSource: 'ocr', words: [{ text: '3,000.00' }] },
      { textSource: 'text', words: [{ text: '2,400.00' }] },
    ]);
  });

  test('reports progress by page', () => {
    expect(progressEvents).toEqual([
      { completedPageCount: 1, totalPageCount: 2 },
      { completedPageCount: 2, totalPageCount: 2 },
    ]);
  });
});

describe('needsOcr', () => {
  const buildWords = (text, count) =>
    Array(count).fill({ text, left: 10, top: 10, right: 40, bottom: 20 });
  const buildImage = (top, bottom) => ({
    type: 'image',
    bounds: { left: 0, top, right: 600, bottom },
    pixelCount: 2e6,
    segmentCount: 0,
  });
  const outlines = Array(200).fill({ type: 'path', segmentCount: 25 });

  test.each([
    ['unmapped glyphs', true, buildWords('\ufffd\ufffd\ufffd', 50), []],
    ['shifted character codes', true, buildWords('3D\\VOLS', 50), []],
    ['text drawn as outlines', true, buildWords('Page', 3), outlines],
    [
      'a scan with a text footer',
      true,
      buildWords('Scanned', 3),
      [buildImage(0, 800)],
    ],
    [
      'text on a full-page background image',
      false,
      buildWords('Gross', 120),
      [buildImage(0, 800)],
    ],
    [
      'text with a banner image',
      false,
      buildWords('Gross', 120),
      [buildImage(720, 800)],
    ],
    [
      'one word in a barcode font',
      false,
      [...buildWords('Gross', 50), ...buildWords('\ufffd\ufffd\ufffd', 1)],
      [],
    ],
    ['a blank page', false, [], []],
  ])('for %s is %s', (_, expected, words, graphics) => {
    expect(
      needsOcr({ viewport: { width: 600, height: 800 }, words, graphics }),
    ).toBe(expected);
  });
});
