import { extractReturn, extractText } from '../../../support/extract-text.js';

test.each([
  {
    reason: 'an unknown row may be another kind of income',
    name: 'salaryAndWages',
    text: `
    Salary or wages
    Harbour Freight Pty Ltd      60,000
    Term deposit yield            1,000
    Total income                 61,000`,
  },
  {
    reason: 'only part of its label is known',
    name: 'taxableIncome',
    text: 'Taxable income threshold      $93,000',
  },
  {
    reason: 'income less deductions gives another amount',
    name: 'taxableIncome',
    text: `
    Total income         61,000
    Total deductions      2,000
    Taxable income       12,000`,
  },
  {
    reason: 'its label also has another amount',
    name: 'businessIncome',
    text: `
    Total business income     90,000
    Total business income     70,000`,
  },
  {
    reason: 'another label calls the result a loss',
    name: 'businessNet',
    text: `
    Business schedule
    Net loss                  6,900
    Net business income       6,900`,
  },
  {
    reason: 'total income is not explained',
    name: 'salaryAndWages',
    text: `
    Salary or wages    60,000
    Second job         20,000
    Total income       80,000`,
  },
  {
    reason: 'the addressee and the title name different people',
    name: 'taxpayerName',
    text: `

    Graham Oduya
    1 High Street
    Perth WA 6000

    Tax summary 2026 for Ann Lee`,
  },
])('marks $name when $reason', ({ name, text }) => {
  expect(extractReturn(text).uncertainNames).toEqual([name]);
});

test('does not mark a label for its neutral words', () => {
  expect(
    extractReturn('Your taxable income for the year was      $58,000'),
  ).toMatchObject({
    values: { taxableIncome: '58000.00' },
    uncertainNames: [],
  });
});

test.each(['Taxable income        Nil', 'Your taxable income is $NIL'])(
  'reads "%s" as zero',
  text => {
    expect(extractReturn(text).values.taxableIncome).toBe('0.00');
  },
);

test('reads the year from the title of a comparison', () => {
  const [{ values }] = extractText(
    'taxReturn',
    'Two-year tax return comparison, year ended 30 June 2025',
  );

  expect(values.financialYear).toBe('2025');
});

test('does not take the label of an entity for its name', () => {
  const [{ values }] = extractText(
    'taxReturn',
    `
    PARTNERSHIP RETURN 2026

    PARTNERSHIP : BLUEGUM PLUMBING PARTNERSHIP`,
  );

  expect(values.taxpayerName).toBe('BLUEGUM PLUMBING PARTNERSHIP');
});
