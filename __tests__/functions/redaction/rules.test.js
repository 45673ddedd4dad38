import {
  containsCentre,
  toRectangle,
} from '../../../functions/extraction/readers/geometry.js';
import { findTaxFileNumbers } from '../../../functions/redaction/tax-file-numbers.js';
import { readLines } from '../../support/pdf-files.js';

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
  ['that OCR read with commas', ['TFN 123,456,782'], ['123,456,782']],
  [
    'after a label and its status',
    ['TFN/ABN status: Quoted 123456782'],
    ['123456782'],
  ],
  [
    'labelled as a client identifier on a tax document',
    ['Income tax statement of account', 'Client ID\t123 456 782'],
    ['123 456 782'],
  ],
  [
    'that a payment reference in the file contains',
    ['PRN 001234567827701', 'Account\t123 456 782'],
    ['001234567827701', '123 456 782'],
  ],
  ['after a field name', ['tax_file_number: 123456782'], ['123456782']],
  [
    'in comma-separated values',
    ['Id,TFN,Gross', '1042,123456782,88000.00'],
    ['1042,123456782,88000.00'],
  ],
  [
    'inside a file name on a tax document',
    ['Tax return', 'LEE_123456782_2026.pdf'],
    ['LEE_123456782_2026.pdf'],
  ],
  [
    'with each digit in brackets',
    ['TFN [1][2][3] [4][5][6] [7][8][2]'],
    ['[1][2][3] [4][5][6] [7][8][2]'],
  ],
  [
    'that wraps inside its column',
    ['Name\tTFN\tGross', 'Ann\t123 456\t88,000', '\t782'],
    ['123 456', '782'],
  ],
  [
    'as the second value of a combined label',
    ['Employee no / TFN\t1042 / 123456782'],
    ['123456782'],
  ],
  [
    'directly after an ABN',
    ['Tax return', 'ABN 51 824 753 556   123 456 782'],
    ['123 456 782'],
  ],
  [
    'anywhere on a page with a tax label',
    ['Ann Lee 123456782', 'Name and TFN'],
    ['123456782'],
  ],
  [
    'under the letterhead of the tax office',
    ['Australian Taxation Office', '', '', '', 'Your reference 123456782'],
    ['123456782'],
  ],
  [
    'as the account number of a notice',
    ['Notice of assessment', 'Account number\t123 456 782'],
    ['123 456 782'],
  ],
  [
    'after a label that says who provided it',
    ['TFN provided by member\t123 456 782'],
    ['123 456 782'],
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
  [
    'a grouped refund account under its BSB',
    ['Tax return', 'BSB number\t062 000', 'Account number\t123 456 782'],
  ],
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
  [
    'an employee number with an abbreviated label',
    ['Emp No: 123456782\tTFN: Provided'],
  ],
  ['a client identifier outside a tax document', ['Client ID\t123 456 782']],
  ['a member number after a TFN status', ['TFN: Provided Member no 123456782']],
  [
    'a transaction on a page with a tax label',
    ['03 Dec\tTelstra 123456782\t80.00', '', '', 'No TFN withholding applies'],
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
