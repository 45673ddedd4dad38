import { readFile } from 'node:fs/promises';
import { PDFName } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { readPages } from '../../../../functions/extraction/readers/index.js';
import {
  addTextField,
  appendRevision,
  buildPdf,
  buildPhoto,
  buildScan,
  drawBox,
  drawText,
} from '../../../support/pdf-files.js';

const LABEL = drawText('Annual salary', 60, 700);
const WHITE_BOX = drawBox(1, 195, 695, 90, 18);
const drawValue = text => drawText(text, 200, 700);
const ORIGINAL = LABEL + drawValue('$73,112.00');
const RAISED_SALARY = {
  pageNumber: 1,
  hiddenText: '$73,112.00',
  visibleText: '$93,112.00',
};

async function readEditSignals(bytes) {
  return (await readPages(bytes)).editSignals;
}

function replaceContent(bytes, content) {
  return appendRevision(bytes, pdf =>
    pdf
      .getPage(0)
      .node.set(
        PDFName.of('Contents'),
        pdf.context.register(pdf.context.stream(content)),
      ),
  );
}

describe('covered figures', () => {
  test('reports a figure drawn over a covered one', async () => {
    const bytes = await buildPdf(
      ORIGINAL + WHITE_BOX + drawValue('$93,112.00'),
    );

    expect(await readEditSignals(bytes)).toMatchObject([
      { type: 'coveredText', ...RAISED_SALARY },
    ]);
  });

  test('reports a figure typed over a scanned one', async () => {
    const bytes = await buildScan(
      ORIGINAL,
      WHITE_BOX + drawValue('$93,112.00'),
    );

    expect(await readEditSignals(bytes)).toMatchObject([
      { type: 'coveredText', ...RAISED_SALARY },
    ]);
  });

  test('reports an image of a figure pasted over a digital one', async () => {
    const patch = await sharp(await buildPhoto(drawValue('$93,112.00')))
      .extract({ left: 490, top: 215, width: 200, height: 50 })
      .toBuffer();
    const bytes = await buildPdf(ORIGINAL, async pdf =>
      pdf.getPage(0).drawImage(await pdf.embedJpg(patch), {
        x: 196,
        y: 694,
        width: 80,
        height: 20,
      }),
    );

    expect(await readEditSignals(bytes)).toMatchObject([
      { type: 'coveredText', ...RAISED_SALARY },
    ]);
  });

  test('ignores a covered figure that nothing replaces', async () => {
    expect(await readEditSignals(await buildPdf(ORIGINAL + WHITE_BOX))).toEqual(
      [],
    );
  });

  test('ignores a figure that is redrawn unchanged', async () => {
    const bytes = await buildPdf(
      ORIGINAL + WHITE_BOX + drawValue('$73,112.00'),
    );

    expect(await readEditSignals(bytes)).toEqual([]);
  });

  test.each([
    ['$______.00', '62,400.00'],
    ['__/__/20__', '14/12/2026'],
  ])(
    'ignores a form field filled over the printed blank %s',
    async (blank, value) => {
      const bytes = await buildPdf(LABEL + drawValue(blank), pdf =>
        addTextField(pdf, value, 198, 696),
      );

      expect(await readEditSignals(bytes)).toEqual([]);
    },
  );

  test('ignores a tax file number overtyped with zeros', async () => {
    const bytes = await buildPdf(
      drawValue('123 456 782') + WHITE_BOX + drawValue('000 000 000'),
    );

    expect(await readEditSignals(bytes)).toEqual([]);
  });

  test('does not quote a changed number that could be a tax file number', async () => {
    const bytes = await buildPdf(
      drawValue('123456782') + WHITE_BOX + drawValue('876543210'),
    );

    expect(await readEditSignals(bytes)).toMatchObject([
      { hiddenText: null, visibleText: null },
    ]);
  });
});

describe('later revisions', () => {
  test('reports a figure changed by an incremental update', async () => {
    const bytes = await replaceContent(
      await buildPdf(ORIGINAL),
      LABEL + drawValue('$93,112.00'),
    );

    expect(await readEditSignals(bytes)).toMatchObject([
      { type: 'laterRevision', ...RAISED_SALARY },
    ]);
  });

  test('reports the removal of an amount', async () => {
    const bytes = await replaceContent(await buildPdf(ORIGINAL), LABEL);

    expect(await readEditSignals(bytes)).toMatchObject([
      { type: 'laterRevision', hiddenText: '$73,112.00', visibleText: null },
    ]);
  });

  test('ignores the removal of a tax file number', async () => {
    const bytes = await replaceContent(
      await buildPdf(ORIGINAL + drawText('123 456 782', 60, 600)),
      ORIGINAL,
    );

    expect(await readEditSignals(bytes)).toEqual([]);
  });

  test('ignores a filled form field', async () => {
    const blankForm = await buildPdf(LABEL, pdf =>
      addTextField(pdf, '', 200, 695),
    );
    const bytes = await appendRevision(blankForm, pdf =>
      pdf.getForm().getTextField('field').setText('$93,112.00'),
    );

    expect(await readEditSignals(bytes)).toEqual([]);
  });

  test('ignores a signature stamp', async () => {
    const bytes = await appendRevision(await buildPdf(ORIGINAL), pdf =>
      pdf
        .getPage(0)
        .drawText('Signed by P Raman 18.11.2026', { x: 60, y: 100 }),
    );

    expect(await readEditSignals(bytes)).toEqual([]);
  });

  test('ignores a page merged in before the original', async () => {
    const bytes = await appendRevision(await buildPdf(ORIGINAL), pdf =>
      pdf.insertPage(0).drawText('Annual salary $93,112.00', { x: 60, y: 700 }),
    );

    expect(await readEditSignals(bytes)).toEqual([]);
  });

  test('ignores the first-page trailer of a linearized file', async () => {
    const bytes = await readFile(
      new URL('../../../fixtures/readers/linearized.pdf', import.meta.url),
    );

    expect(await readEditSignals(bytes)).toEqual([]);
  });
});

test('reports a producer that is a PDF editor', async () => {
  const bytes = await buildPdf(ORIGINAL, pdf => pdf.setProducer('Sejda 7.5'));

  expect(await readEditSignals(bytes)).toMatchObject([
    { type: 'editorMetadata', visibleText: 'Sejda 7.5' },
  ]);
});
