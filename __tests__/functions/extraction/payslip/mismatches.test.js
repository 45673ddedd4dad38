import { CONFIDENCE } from '../../../../functions/extraction/layout/index.js';
import {
  extractPayslip,
  listLineAmounts,
} from '../../../support/extract-payslip.js';

function printPayslip({
  overtime = '400.00',
  gross = '3,400.00',
  tax = '700.00',
  net = '2,700.00',
  grossLabel = 'Gross pay',
} = {}) {
  return `
    Earnings        Amount
    Salary        3,000.00
    Overtime        ${overtime}
    ${grossLabel.padEnd(14)}${gross}

    Tax             Amount
    PAYG            620.00
    STSL             80.00
    Total           ${tax}

    Net pay       ${net}`;
}

test('verifies totals that add up', () => {
  const { grossPay, taxWithheld, netPay } = extractPayslip(printPayslip(), {
    textSource: 'ocr',
  }).fields;

  expect(
    [grossPay, taxWithheld, netPay].map(field => field.confidence),
  ).toEqual(Array(3).fill(CONFIDENCE.verified));
});

test.each([
  ['gross', 'grossPay', { gross: '3,900.00' }, 390_000],
  [
    'earnings total',
    'grossPay',
    { gross: '3,900.00', grossLabel: 'Total' },
    390_000,
  ],
  ['tax total', 'taxWithheld', { tax: '950.00' }, 95_000],
  ['net', 'netPay', { net: '3,050.00' }, 305_000],
])(
  'returns a digital %s that does not add up as printed, unmarked',
  (_, name, changes, expected) => {
    expect(extractPayslip(printPayslip(changes)).fields[name]).toMatchObject({
      valueCents: expected,
      confidence: CONFIDENCE.likely,
    });
  },
);

test('keeps an earnings line that gross does not include', () => {
  const payslip = extractPayslip(
    printPayslip({ gross: '3,000.00', net: '2,300.00' }),
  );

  expect(listLineAmounts(payslip, 'earning')).toEqual([
    ['base', 300_000],
    ['overtime', 40_000],
  ]);
});

test('marks an OCR total that does not add up for checking', () => {
  const { fields } = extractPayslip(printPayslip({ net: '2,100.00' }), {
    textSource: 'ocr',
  });

  expect(fields.netPay).toMatchObject({
    valueCents: 210_000,
    confidence: CONFIDENCE.uncertain,
  });
});

test('marks OCR earnings that do not add up for checking', () => {
  const { lines } = extractPayslip(printPayslip({ overtime: '460.00' }), {
    textSource: 'ocr',
  });

  expect(lines[1]).toMatchObject({
    amountCents: 46_000,
    confidence: CONFIDENCE.uncertain,
  });
});

test('marks gross for checking when it is printed with two different values', () => {
  const { fields } = extractPayslip(
    `Total earnings: $3,900.00\n${printPayslip()}`,
  );

  expect(fields.grossPay.confidence).toBe(CONFIDENCE.uncertain);
});

test('restores a minus sign that OCR lost, when gross proves it', () => {
  const payslip = extractPayslip(
    printPayslip({ gross: '2,600.00', net: '1,900.00' }),
    { textSource: 'ocr' },
  );

  expect(payslip.lines[1].amountCents).toBe(-40_000);
});

test('marks a year-to-date gross below this pay for checking', () => {
  const { fields } = extractPayslip(
    `${printPayslip()}\n    YTD gross     1,400.00`,
  );

  expect(fields.ytdGross.confidence).toBe(CONFIDENCE.uncertain);
});

test.each([
  ['text', CONFIDENCE.printed],
  ['ocr', CONFIDENCE.doubtful],
])(
  'gives an ABN that fails its checksum in %s a confidence of %s',
  (textSource, expected) => {
    const { fields } = extractPayslip('ABN 51 824 753 557', { textSource });

    expect(fields.employerAbn).toMatchObject({
      valueText: '51824753557',
      confidence: expected,
    });
  },
);
