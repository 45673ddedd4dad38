import * as fc from 'fast-check';
import {
  parseAmount,
  parseNumber,
} from '../../../../functions/extraction/text/index.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };
const positiveCents = fc.integer({ min: 1, max: 999_999_999 });

function printAmount(cents, thousandsSeparator = ',', decimalSeparator = '.') {
  const dollars = Math.floor(cents / 100)
    .toLocaleString('en-AU')
    .replaceAll(',', thousandsSeparator);
  return `${dollars}${decimalSeparator}${String(cents % 100).padStart(2, '0')}`;
}

describe('parseAmount', () => {
  test('reads any amount whichever separators are printed or misread', () => {
    const property = fc.property(
      positiveCents,
      fc.constantFrom('', '$', '$ ', 'AUD ', 'A$', 'S'),
      fc.constantFrom(',', '.', ' ', ''),
      fc.constantFrom('.', ','),
      (cents, symbol, thousandsSeparator, decimalSeparator) => {
        const text =
          symbol + printAmount(cents, thousandsSeparator, decimalSeparator);
        expect(parseAmount(text).cents).toBe(cents);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('reads every negative notation', () => {
    const property = fc.property(
      positiveCents,
      fc.constantFrom('-#', '-$#', '$-#', '−#', '#-', '(#)', '($#)', '# DR'),
      (cents, notation) => {
        const text = notation.split('#').join(printAmount(cents));
        expect(parseAmount(text).cents).toBe(-cents);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('returns null or integer cents for arbitrary text', () => {
    const characters = fc.constantFrom(...'0123456789.,$-() OlSCRD');
    const property = fc.property(fc.string({ unit: characters }), text => {
      const amount = parseAmount(text);
      expect(amount === null || Number.isSafeInteger(amount.cents)).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('reports a credit marker', () => {
    expect(parseAmount('$586.38 CR')).toMatchObject({
      cents: 58_638,
      signMarker: 'credit',
    });
  });

  test('reads whole dollars', () => {
    expect(parseAmount('$1,463,947')).toMatchObject({
      cents: 146_394_700,
      hasDecimals: false,
    });
  });

  test('reports a letter that was read as a digit', () => {
    expect(parseAmount('1,2O4.5l')).toMatchObject({
      cents: 120_451,
      isRepaired: true,
    });
  });

  test.each([
    '',
    '$',
    '38.4615',
    '12/11/2026',
    '1.11.26',
    '063000',
    'S1',
    '5%',
  ])('rejects "%s"', text => {
    expect(parseAmount(text)).toBeNull();
  });
});

describe('parseNumber', () => {
  test.each([
    ['7.6', 7.6],
    ['$38.4615', 38.4615],
    ['76.000', 76],
    ['1,250', 1250],
    ['(2.50)', -2.5],
    ['hours', null],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });
});
