import { degrees, PDFName, rgb } from '@cantoo/pdf-lib';
import { readPages } from '../../../../functions/extraction/readers/index.js';
import {
  addTextField,
  buildPdf,
  drawBox,
  drawText,
  readWordTexts,
} from '../../../support/pdf-files.js';

const AMOUNT = drawText('2,400.00', 60, 700);

describe('words', () => {
  test('splits three cells that one operator draws', async () => {
    const bytes = await buildPdf(
      'BT /F1 12 Tf 60 700 Td [(76.00) -3000 (35.10) -300 (2,667.60)] TJ ET',
    );

    expect(await readWordTexts(bytes)).toEqual(['76.00', '35.10', '2,667.60']);
  });

  test('joins characters that are drawn separately and out of order', async () => {
    const bytes = await buildPdf(
      drawText('5', 73.3, 700) +
        drawText('Tax', 60, 600) +
        drawText('1', 60, 700) +
        drawText('2', 66.7, 700),
    );

    expect(await readWordTexts(bytes)).toEqual(['125', 'Tax']);
  });

  test('reads a letter-spaced heading as words', async () => {
    const bytes = await buildPdf(`3 Tc ${drawText('NET PAY', 60, 700)}`);

    expect(await readWordTexts(bytes)).toEqual(['NET', 'PAY']);
  });

  test('gives a bounding box in page fractions from the top left', async () => {
    const { pages } = await readPages(await buildPdf(AMOUNT));

    expect(pages[0].words[0].boundingBox).toEqual({
      x: 0.1,
      y: 0.113,
      width: 0.0778,
      height: 0.015,
    });
  });

  test('leaves a diagonal watermark out of the words', async () => {
    const bytes = await buildPdf(
      `${AMOUNT} 0.8 0.6 -0.6 0.8 200 300 cm ${drawText('COPY', 0, 0)}`,
    );

    expect(await readWordTexts(bytes)).toEqual(['2,400.00']);
  });

  test('reads the value of a filled form field', async () => {
    const bytes = await buildPdf('', pdf =>
      addTextField(pdf, '90200', 200, 700),
    );

    expect(await readWordTexts(bytes)).toEqual(['90200']);
  });

  test('opens a PDF that has only an owner password', async () => {
    const bytes = await buildPdf(AMOUNT, pdf =>
      pdf.encrypt({ ownerPassword: 'bank' }),
    );

    expect(await readWordTexts(bytes)).toEqual(['2,400.00']);
  });
});

describe('pages', () => {
  test.each([
    [90, 270],
    [180, 180],
    [270, 90],
  ])(
    'turns a page with /Rotate %i upright by %i degrees',
    async (angle, rotation) => {
      const bytes = await buildPdf(AMOUNT, pdf =>
        pdf.getPage(0).setRotation(degrees(angle)),
      );

      const { pages } = await readPages(bytes);

      expect(pages[0]).toMatchObject({
        rotation,
        width: 600,
        words: [{ boundingBox: { x: 0.1, y: 0.113 } }],
      });
    },
  );

  test('measures positions from the crop box', async () => {
    const bytes = await buildPdf(AMOUNT, pdf =>
      pdf.getPage(0).setCropBox(50, 600, 100, 200),
    );

    const { pages } = await readPages(bytes);

    expect(pages[0].words[0].boundingBox).toMatchObject({ x: 0.1, y: 0.452 });
  });

  test('reads a page range and counts the whole file', async () => {
    const bytes = await buildPdf([AMOUNT, AMOUNT, AMOUNT, AMOUNT]);

    const result = await readPages(bytes, { firstPage: 2, lastPage: 3 });

    expect(result).toMatchObject({
      pageCount: 4,
      pages: [{ pageNumber: 2 }, { pageNumber: 3 }],
    });
  });
});

describe('visibility', () => {
  const HIDDEN = drawText('9,900.00', 60, 600);

  test.each([
    ['under a white box', HIDDEN + drawBox(1, 55, 595, 80, 18)],
    ['under a wide white stroke', `${HIDDEN} 1 G 18 w 55 604 m 135 604 l S`],
    ['in white on white', `1 g ${HIDDEN}`],
    ['in black on black', drawBox(0, 55, 595, 80, 18) + HIDDEN],
    [
      'in white inside a black frame',
      `20 20 560 760 re 24 24 552 752 re f* 1 g ${HIDDEN}`,
    ],
    ['in the invisible render mode', `3 Tr ${HIDDEN}`],
    ['outside its clipping path', `0 0 10 10 re W n ${HIDDEN}`],
    ['off the page', drawText('9,900.00', 700, 600)],
  ])('excludes text %s', async (_, content) => {
    const bytes = await buildPdf(AMOUNT + content);

    expect(await readWordTexts(bytes)).toEqual(['2,400.00']);
  });

  test('excludes text on a layer that is switched off', async () => {
    const bytes = await buildPdf(
      `${AMOUNT} /OC /Layer BDC ${HIDDEN} EMC`,
      pdf => {
        const layer = pdf.context.register(pdf.context.obj({ Type: 'OCG' }));
        pdf.catalog.set(
          PDFName.of('OCProperties'),
          pdf.context.obj({ OCGs: [layer], D: { OFF: [layer] } }),
        );
        pdf
          .getPage(0)
          .node.Resources()
          .set(PDFName.of('Properties'), pdf.context.obj({ Layer: layer }));
      },
    );

    expect(await readWordTexts(bytes)).toEqual(['2,400.00']);
  });

  test('keeps white text on a dark band', async () => {
    const bytes = await buildPdf(
      `${drawBox(0.2, 50, 690, 200, 30)} 1 g ${AMOUNT}`,
    );

    expect(await readWordTexts(bytes)).toEqual(['2,400.00']);
  });

  test('keeps text under a translucent highlight', async () => {
    const highlight = {
      x: 50,
      y: 690,
      width: 200,
      height: 30,
      color: rgb(1, 1, 0),
      opacity: 0.4,
    };
    const bytes = await buildPdf(AMOUNT, pdf =>
      pdf.getPage(0).drawRectangle(highlight),
    );

    expect(await readWordTexts(bytes)).toEqual(['2,400.00']);
  });

  test('keeps the digits that a replacement shares with the figure it covers', async () => {
    const bytes = await buildPdf(
      drawText('400.00', 60, 700) +
        drawBox(1, 55, 695, 80, 18) +
        drawText('900.00', 60, 700),
    );

    expect(await readWordTexts(bytes)).toEqual(['900.00']);
  });

  test('reads a figure with one replaced digit as it appears', async () => {
    const bytes = await buildPdf(
      AMOUNT + drawBox(1, 58, 695, 8.7, 18) + drawText('9', 60, 700),
    );

    expect(await readWordTexts(bytes)).toEqual(['9,400.00']);
  });
});
