import { grayscale } from '@cantoo/pdf-lib';
import { extractDocuments } from '../../../functions/extraction/index.js';
import { toRectangle } from '../../../functions/extraction/readers/geometry.js';
import { readPages } from '../../../functions/extraction/readers/index.js';
import {
  findTaxFileNumbers,
  scanTaxFileNumbers,
} from '../../../functions/redaction/tax-file-numbers.js';
import { renderBankStatement } from '../../../dev/samples/bank-statement.js';
import {
  buildPdf,
  drawLines,
  drawText,
  readLines,
} from '../../support/pdf-files.js';

test('finds a number under a nearly opaque box', async () => {
  const bytes = await buildPdf(drawLines(['TFN\t123 456 782']), pdf =>
    pdf.getPage(0).drawRectangle({
      x: 225,
      y: 736,
      width: 90,
      height: 16,
      color: grayscale(0),
      opacity: 0.96,
    }),
  );
  const { pages } = await readPages(bytes);

  expect(pages[0].words.map(word => word.text)).toEqual(['TFN']);
  expect(findTaxFileNumbers(pages)).toHaveLength(1);
});

test('covers a barcode that is wider than the reference beneath it', async () => {
  const content =
    drawText('Notice of assessment', 40, 740) +
    drawText('*171 001234567824821', 200, 100);
  const { pages } = await readPages(await buildPdf(content));

  const [{ boundingBox }] = findTaxFileNumbers(pages);

  expect(toRectangle(boundingBox, pages[0])).toEqual({
    left: expect.closeTo(88, -1),
    top: expect.closeTo(605, -1),
    right: expect.closeTo(440, -1),
    bottom: expect.closeTo(704, -1),
  });
});

test('finds a number printed sideways in the margin', async () => {
  const content = `${drawLines(['Individual tax return for the year ended 30 June 2026'])} 0 1 -1 0 30 100 cm ${drawText('TFN 123 456 782', 0, 0)}`;
  const { pages } = await readPages(await buildPdf(content));

  expect(findTaxFileNumbers(pages)).toMatchObject([
    {
      boundingBox: {
        y: expect.closeTo(0.75, 1),
        height: expect.closeTo(0.12, 1),
      },
    },
  ]);
});

test('masks a known number in text that has no label', async () => {
  const { maskText } = scanTaxFileNumbers(await readLines(['TFN 123 456 782']));

  expect(maskText('Refund 123456782 of 2026')).toBe('Refund ********* of 2026');
});

test('extraction stores no tax file number in a transaction description', async () => {
  const { bytes } = await renderBankStatement({
    accountName: 'Priya Raman',
    periodStart: '2026-11-01',
    periodEnd: '2026-11-30',
    transactions: [
      {
        date: '2026-11-03',
        description: 'BPAY ATO 551001234567829121',
        amountCents: -45_000,
      },
    ],
  });

  const { documents } = await extractDocuments(bytes, {
    kind: 'bankStatement',
  });

  expect(documents[0].transactions[0].description).toBe(
    'BPAY ATO ******************',
  );
});
