import { Big } from 'big.js';
import { assert, integer, property } from 'fast-check';
import {
  formatCents,
  formatDollars,
  parseTypedAmount,
  parseTypedPercent,
  roundToCents,
  subtractDisplayedDollars,
} from '../../../functions/domain/money.js';

test.each([
  ['3,000', 300_000],
  ['$3000.00', 300_000],
  [' AUD 3 000.5 ', 300_050],
  ['3000.', 300_000],
  ['.07', 7],
  ['-$500', -50_000],
  ['−$500.00', -50_000],
  ['(1,250.10)', -125_010],
  ['80.00 DR', -8000],
  ['-0', 0],
])('parses the typed amount %j', (text, cents) => {
  expect(parseTypedAmount(text)).toEqual({ value: cents, error: null });
});

test.each([
  ['', 'Enter an amount'],
  ['3k', 'Enter an amount such as 3,000.00'],
  ['1e5', 'Enter an amount such as 3,000.00'],
  ['30 00', 'Enter an amount such as 3,000.00'],
  ['3000,50', 'Use a full stop for cents, such as 3,000.50'],
  ['3.000', 'Use two digits for cents, and a comma for thousands'],
  ['3,0000', 'Check the commas: each needs three digits after it'],
  ['1000000000', 'Enter an amount under $1 billion'],
])('rejects the typed amount %j with its cause', (text, error) => {
  expect(parseTypedAmount(text)).toEqual({ value: null, error });
});

test('parses every formatted amount back to the same cents', () => {
  assert(
    property(integer({ min: -2e9, max: 2e9 }), cents => {
      expect(parseTypedAmount(formatCents(cents)).value).toBe(cents);
    }),
    { seed: 1 },
  );
});

test.each([
  [7_800_049, '$78,000'],
  [7_800_050, '$78,001'],
  [-1_000_000, '−$10,000'],
  [-49, '$0'],
])('formats %i cents as whole dollars', (cents, text) => {
  expect(formatDollars(cents)).toBe(text);
});

test('adds a plus sign to a positive difference', () => {
  expect(formatCents(40_500, { isSigned: true })).toBe('+$405.00');
});

test('does not round 49.6 cents up to a dollar in two steps', () => {
  expect(formatDollars(roundToCents(Big('10049.6')))).toBe('$100');
});

test.each([
  ['50%', 50],
  ['33.33', 33.33],
  ['0', 0],
  ['101', null],
  ['half', null],
])('parses the typed percentage %j', (text, value) => {
  expect(parseTypedPercent(text).value).toBe(value);
});

test('$87,289.28 less $91,327.60 is the difference of the displayed dollars', () => {
  expect(subtractDisplayedDollars(8_728_928, 9_132_760)).toBe(-403_900);
});
