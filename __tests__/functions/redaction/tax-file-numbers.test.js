import { grayscale } from '@cantoo/pdf-lib';
import { extractDocuments } from '../../../functions/extraction/index.js';
import {
  containsCentre,
  toRectangle,
} from '../../../functions/extraction/readers/geometry.js';
import { readPages } from '../../../functions/extraction/readers/index.js';
import {
  findTaxFileNumbers,
  scanTaxFileNumbers,
} from '../../../functions/redaction/tax-file-numbers.js';
import { renderBankStatement } from '../../../dev/samples/bank-statement.js';
import { buildPdf, drawText } from '../../support/pdf-files.js';

/** Draws lines down a page; a tab starts a new column. */
function drawLines(lines) {
  return lines
    .flatMap((line, row) =>
      line
        .split('\t')
        .map((cell, column) =>
          drawText(cell, 40 + column * 190, 740 - row * 18),
        ),
    )
    .join('');
}

async function readLines(lines) {
  return (await readPages(await buildPdf(drawLines(lines)))).pages;
}

async function findRedactedTexts(lines) {
  const [page] = await readLines(lines);
  return findTaxFileNumbers([page]).map(({ boundingBox }) =>
    page.words
      .filter(word => containsCentre(toRectangle(boundingBox, page), word))
      .map(word => word.text)
      .join(' '),
  );
}

test.each([
  ['after its label', ['Tax file number\t123 456 782'], ['123 456 782']],
  ['under its label', ['Name\tTFN', 'Priya Raman\t123456782'], ['123456782']],
  ['with eight digits', ['TFN: 12 345 679'], ['12 345 679']],
  [
    'with one digit to a box',
    ['Your TFN\t1     2     3     4     5     6     7     8     2'],
    ['1 2 3 4 5 6 7 8 2'],
  ],
  [
    'that is labelled but fails the checksum',
    ['TFN 123 456 789'],
    ['123 456 789'],
  ],
  [
    'that OCR read with a letter and a speck',
    ['Tax flle number: I23.456 782'],
    ['I23.456 782'],
  ],
  ['that OCR joined to its label', ['TFN:123456782'], ['TFN:123456782']],
  [
    'with no label, in groups of three',
    ['Priya Raman\t123 456 782'],
    ['123 456 782'],
  ],
  [
    'with no label, on a tax document',
    ['Notice of assessment', '123456782'],
    ['123456782'],
  ],
  ['beside an ABN', ['ABN 51 824 753 556 TFN 123 456 782'], ['123 456 782']],
  [
    'repeated inside a reference',
    ['TFN 123 456 782', 'Invoice 0012345678291'],
    ['123 456 782', '0012345678291'],
  ],
  [
    'inside a payment reference number',
    ['PRN: 5510 0123 4567 8291 21'],
    ['5510 0123 4567 8291 21'],
  ],
  [
    'in a payment to the tax office',
    ['BPAY TAX OFFICE 551001234567829121\t\t450.00'],
    ['551001234567829121'],
  ],
  ['after the label "Tax ID"', ['Tax ID\t123456782'], ['123456782']],
  ['after the label "File number"', ['File number\t123456782'], ['123456782']],
  [
    'after a label that also names an ABN',
    ['TFN or ABN\t123456782'],
    ['123456782'],
  ],
  [
    'after a label that also names an account',
    ['TFN of account holder 123456782'],
    ['123456782'],
  ],
  [
    'after a long dot leader',
    [`TFN ${'.'.repeat(90)} 123456789`],
    ['123456789'],
  ],
  ['with en dashes', ['TFN 123\\226456\\226782'], ['123–456–782']],
  ['with full stops, under its label', ['TFN', '123.456.782'], ['123.456.782']],
  [
    'that wraps onto the next line',
    ['Her tax file number is 123 456', '782 and her returns are lodged.'],
    ['123 456', '782'],
  ],
  [
    'far down its column',
    [
      'Name\tTFN',
      'Ann\t111111111',
      'Bo\t222222222',
      'Cy\t333333333',
      'Di\t444444444',
    ],
    ['111111111', '222222222', '333333333', '444444444'],
  ],
  [
    'several lines below its label',
    [
      'Your tax file number',
      'See the note',
      'on privacy',
      'overleaf',
      '123456782',
    ],
    ['123456782'],
  ],
  [
    'beside a page number, on a tax document',
    ['Tax return', 'Raman 123456782 1 of 3'],
    ['123456782 1'],
  ],
  [
    'beside the name of an accounting firm',
    ['Lee Accounting 123 456 782'],
    ['123 456 782'],
  ],
  [
    'in a reference under the biller code of the tax office',
    ['Biller code 75556', 'Ref: 12345678265521'],
    ['12345678265521'],
  ],
])('finds a number %s', async (_, lines, expected) => {
  expect(await findRedactedTexts(lines)).toEqual(expected);
});

test.each([
  [
    'an ABN whose last nine digits pass the checksum',
    ['Tax return', '51 123 456 782'],
  ],
  ['an ABN after a label that names both', ['ABN or TFN\t51 824 753 556']],
  ['an ACN', ['Company tax return', 'ACN 123 456 782']],
  ['a labelled account number', ['Tax return', 'Account number\t123456782']],
  [
    'an account number under a heading',
    ['BSB\tAccount', '062 000\t123 456 782'],
  ],
  [
    'an account number after a BSB',
    ['Tax return', 'Refund to 062-000 123456782'],
  ],
  [
    'a reference on a bank statement',
    ['Direct debit Southern Energy 123456782'],
  ],
  [
    'an account number after "TFN supplied"',
    ['TFN supplied\tAccount 87654321'],
  ],
  ['an amount after a TFN label', ['TFN amounts withheld\t1,234,567.82']],
  [
    'a whole-dollar amount after a TFN label',
    ['TFN amounts withheld\t1,234,567'],
  ],
  ['a date after a TFN label', ['TFN declaration signed\t01/07/2026']],
  [
    'a member number under "TFN: Provided"',
    ['TFN: Provided', 'Member no 123456782'],
  ],
  [
    'an account number far down its column',
    [
      'Tax return',
      'Account',
      '111111111',
      '222222222',
      '333333333',
      '123456782',
    ],
  ],
  ['a financial year under a TFN label', ['TFN', '2025-2026']],
  [
    'the 13-digit reference of a notice of assessment',
    ['Notice of assessment', 'Our reference\t123 456 782 4461'],
  ],
  [
    'figures that end one row and begin the next',
    ['TFN amounts withheld\t123 456', '782\tInterest'],
  ],
])('spares %s', async (_, lines) => {
  expect(await findRedactedTexts(lines)).toEqual([]);
});

test('spares the transaction after a payment to the tax office', async () => {
  expect(
    await findRedactedTexts([
      '01 Dec\tRefund ATO 876543210',
      '02 Dec\tTransfer to 123456782',
    ]),
  ).toEqual(['876543210']);
});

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
