import {
  decodePDFRawStream,
  PDFDocument,
  PDFName,
  PDFRawStream,
} from '@cantoo/pdf-lib';
import sharp from 'sharp';
import {
  readPages,
  renderPageImage,
} from '../../../functions/extraction/readers/index.js';
import {
  buildLenderPack,
  redactFile,
} from '../../../functions/redaction/index.js';
import {
  addTextField,
  buildPdf,
  buildPhoto,
  drawBox,
  drawText,
  readWordTexts,
} from '../../support/pdf-files.js';

const INCOME = drawText('Income', 60, 700) + drawText('84,210.00', 200, 700);
const LABEL = drawText('TFN', 60, 684);
const TAX_RETURN = INCOME + LABEL + drawText('123456782', 200, 684);
const DRAW_PICTURE = 'q 120 0 0 20 60 600 cm /Picture Do Q';
// As a literal string and as a hexadecimal one.
const TAX_FILE_NUMBER_BYTES = /123456782|313233343536373832/;

/** Returns every object of a PDF as text, with content streams decompressed. */
async function dumpObjects(bytes) {
  const pdf = await PDFDocument.load(bytes);
  const texts = pdf.context.enumerateIndirectObjects().map(([, object]) => {
    if (!(object instanceof PDFRawStream)) return object.toString();
    if (object.dict.has(PDFName.of('Width'))) return object.dict.toString();
    return Buffer.from(decodePDFRawStream(object).decode()).toString('latin1');
  });
  return texts.join('\n');
}

async function buildPack(...items) {
  return buildLenderPack({
    reportPdf: await buildPdf(drawText('Report', 60, 700)),
    evidence: items.map(
      ({ bytes, title = 'Evidence', pageNumbers = [1], boxes = [] }) => ({
        title,
        boxes,
        loadBytes: async () => bytes,
        pages: pageNumbers.map(pageNumber => ({
          pageNumber,
          rotation: 0,
          textSource: 'text',
        })),
      }),
    ),
  });
}

async function readPageTexts(bytes) {
  const { pages } = await readPages(bytes);
  return pages.map(page => page.words.map(word => word.text).join(' '));
}

/** Builds a digital page that draws, with `drawOperators`, a picture of "TFN 123456782". */
async function buildPdfWithPicture(drawOperators) {
  const jpeg = await sharp(await buildPhoto(drawText('TFN 123456782', 6, 786)))
    .extract({ left: 0, top: 0, width: 300, height: 50 })
    .toBuffer();
  const bytes = await buildPdf(INCOME + drawOperators, async pdf => {
    const { ref } = await pdf.embedJpg(jpeg);
    pdf.getPage(0).node.setXObject(PDFName.of('Picture'), ref);
  });
  return { bytes, jpeg };
}

describe('redactFile', () => {
  test.each([
    ['a digital page', buildPdf],
    ['a photo', buildPhoto],
  ])(
    'leaves OCR everything on %s but the tax file number',
    async (_, buildFile) => {
      const { pdfBytes } = await redactFile(await buildFile(TAX_RETURN));

      const wordTexts = await readWordTexts(
        await renderPageImage(pdfBytes, { pageNumber: 1 }),
      );

      expect(wordTexts.sort()).toEqual(['84,210.00', 'Income', 'TFN']);
    },
  );

  test.each([
    ['page text', () => buildPdf(TAX_RETURN)],
    [
      'a form field',
      () => buildPdf(LABEL, pdf => addTextField(pdf, '123456782', 200, 680)),
    ],
    [
      'text under a black box',
      () => buildPdf(TAX_RETURN + drawBox(0, 195, 680, 90, 16)),
    ],
  ])(
    'removes a number in %s from every object of the file',
    async (_, buildFile) => {
      const bytes = await buildFile();
      expect(await dumpObjects(bytes)).toMatch(TAX_FILE_NUMBER_BYTES);

      const { pdfBytes } = await redactFile(bytes);

      expect(await dumpObjects(pdfBytes)).not.toMatch(TAX_FILE_NUMBER_BYTES);
    },
  );

  test('keeps the other words of a digital page searchable', async () => {
    const { pdfBytes } = await redactFile(await buildPdf(TAX_RETURN));

    expect(await dumpObjects(pdfBytes)).toContain(
      Buffer.from('84,210.00').toString('hex').toUpperCase(),
    );
  });
});

describe('buildLenderPack', () => {
  test('puts the report first, then the evidence in order', async () => {
    const pack = await buildPack(
      { bytes: await buildPdf(drawText('Payslip', 60, 700)) },
      { bytes: await buildPdf(drawText('Statement', 60, 700)) },
    );

    expect(await readPageTexts(pack)).toEqual([
      'Report',
      'Payslip',
      'Statement',
    ]);
  });

  test('bookmarks a document at its first page', async () => {
    const pack = await buildPack(
      { bytes: await buildPdf([INCOME, INCOME]), pageNumbers: [1, 2] },
      { bytes: await buildPdf(INCOME), title: '2025–26 tax return' },
    );

    const pdf = await PDFDocument.load(pack);
    const bookmark = pdf.catalog
      .lookup(PDFName.of('Outlines'))
      .lookup(PDFName.of('Last'));

    expect(bookmark.lookup(PDFName.of('Title')).decodeText()).toBe(
      '2025–26 tax return',
    );
    expect(bookmark.lookup(PDFName.of('Dest')).get(0)).toBe(pdf.getPage(3).ref);
  });

  test('copies a file with nothing to remove without rasterising it', async () => {
    const pack = await buildPack({ bytes: await buildPdf(INCOME) });

    expect(await dumpObjects(pack)).not.toContain('/Subtype /Image');
  });

  test('copies a file that has an owner password', async () => {
    const pack = await buildPack({
      bytes: await buildPdf(INCOME, pdf =>
        pdf.encrypt({ ownerPassword: 'bank' }),
      ),
    });

    expect(await readPageTexts(pack)).toEqual(['Report', 'Income 84,210.00']);
  });

  test('leaves out the pages of a file that are not evidence', async () => {
    const pack = await buildPack({
      bytes: await buildPdf([TAX_RETURN, INCOME]),
      pageNumbers: [2],
    });

    expect((await PDFDocument.load(pack)).getPageCount()).toBe(2);
    expect(await dumpObjects(pack)).not.toMatch(TAX_FILE_NUMBER_BYTES);
  });

  test('removes a number from a small picture on a digital page', async () => {
    const { bytes } = await buildPdfWithPicture(DRAW_PICTURE);

    const pack = await buildPack({ bytes });

    const wordTexts = await readWordTexts(
      await renderPageImage(pack, { pageNumber: 2 }),
    );
    expect(wordTexts.sort()).toEqual(['84,210.00', 'Income', 'TFN']);
  });

  test.each([
    ['is cropped to hide its number', `60 600 20 20 re W n ${DRAW_PICTURE}`],
    ['no page draws', ''],
  ])('leaves out the data of a picture that %s', async (_, drawOperators) => {
    const { bytes, jpeg } = await buildPdfWithPicture(drawOperators);
    expect(bytes.includes(jpeg)).toBe(true);

    const pack = await buildPack({ bytes });

    expect(pack.includes(jpeg)).toBe(false);
  });

  test('keeps the value of a form field in a copied file', async () => {
    const bytes = await buildPdf(drawText('Salary', 60, 700), pdf =>
      addTextField(pdf, '62,400.00', 200, 600),
    );

    const pack = await buildPack({ bytes });

    expect(await readPageTexts(pack)).toEqual(['Report', 'Salary 62,400.00']);
  });

  test('removes the text of a word that a box only partly covers', async () => {
    const boxes = [
      {
        pageNumber: 1,
        boundingBox: { x: 0.36, y: 0.135, width: 0.02, height: 0.01 },
      },
    ];

    // With no label, only the box can remove the number.
    const bytes = await buildPdf(INCOME + drawText('123456782', 200, 684));
    expect(await dumpObjects(await buildPack({ bytes }))).toMatch(
      TAX_FILE_NUMBER_BYTES,
    );

    const pack = await buildPack({ bytes, boxes });

    expect(await dumpObjects(pack)).not.toMatch(TAX_FILE_NUMBER_BYTES);
  });
});
