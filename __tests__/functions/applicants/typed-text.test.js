import {
  maskChanges,
  maskTaxFileNumbers,
} from '../../../functions/applicants/typed-text.js';

test.each([
  ['NOA_2026_123456782.pdf', 'NOA_2026_*********.pdf'],
  ['Return 2025-26 123 456 782.pdf', 'Return 2025-26 *** *** ***.pdf'],
  ['Her TFN is 12 345 678', 'Her TFN is ** *** ***'],
])('masks the tax file number in "%s"', (text, expected) => {
  expect(maskTaxFileNumbers(text)).toBe(expected);
});

test.each([
  ['a date', 'IMG_20261124.jpg'],
  ['a number that fails the checksum', 'Paid into account 123456789'],
  ['an ABN that ends in a valid number', 'ABN 62 123 456 782 is active'],
])('keeps %s', (_, text) => {
  expect(maskTaxFileNumbers(text)).toBe(text);
});

test('masks the text of a correction and keeps its amounts', () => {
  const changes = maskChanges({
    fields: {
      taxpayerName: 'P Raman 123 456 782',
      businessIncome: '123456782',
    },
    lines: [{ label: 'ATO 123 456 782' }],
    transactions: [{ description: 'Refund 123456782' }],
  });

  expect(changes).toEqual({
    fields: {
      taxpayerName: 'P Raman *** *** ***',
      businessIncome: '123456782',
    },
    lines: [{ label: 'ATO *** *** ***' }],
    transactions: [{ description: 'Refund *********' }],
  });
});
