import { maskTypedText } from '../../../functions/redaction/typed-text.js';

test.each([
  ['NOA_2026_123456782.pdf', 'NOA_2026_*********.pdf'],
  ['Return 2025-26 123 456 782.pdf', 'Return 2025-26 *** *** ***.pdf'],
  ['Her TFN is 12 345 678', 'Her TFN is ** *** ***'],
  ['my_tax_file_no_12345678.pdf', 'my_tax_file_no_********.pdf'],
  ['ATO payment 551001234567820123', 'ATO payment ******************'],
])('masks the tax file number in "%s"', (text, expected) => {
  expect(maskTypedText(text)).toBe(expected);
});

test.each([
  ['a date and time', 'IMG_20261124_093015.jpg'],
  ['a number that fails the checksum', 'Paid into account 123456789'],
  ['an ABN that ends in a valid number', 'ABN 62 123 456 782 is active'],
])('keeps %s', (_, text) => {
  expect(maskTypedText(text)).toBe(text);
});
