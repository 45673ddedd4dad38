import { extractReturn } from '../../../support/extract-text.js';

test.each(['- $ 8,000', '$ - 8,000', '-A$8,000', '<8,000>', '8,000 DR'])(
  'reads %j as a loss',
  amount => {
    expect(
      extractReturn(`Net business income     ${amount}`).values.businessNet,
    ).toBe('-8000.00');
  },
);

test.each([
  'Net business income - $8,000',
  '- $8,000 net business income',
  'Net business income     $8,000 >',
  'Net business income     $8,000     DR SMITH',
])('reads %j as a profit', text => {
  expect(extractReturn(text).values.businessNet).toBe('8000.00');
});

test('takes an unsigned result for a loss, marked, when total income subtracts it', () => {
  const { values, uncertainNames } = extractReturn(`
    Salary and wages        60,000
    Net business income      8,000
    Total income or loss    52,000`);
  expect(values.businessNet).toBe('-8000.00');
  expect(uncertainNames).toContain('businessNet');
});

test('marks a profit when taxable income is below the salary', () => {
  const { uncertainNames } = extractReturn(`
    Salary and wages       60,000
    Net business income     8,000
    Taxable income         51,000`);
  expect(uncertainNames).toEqual(['businessNet']);
});

test('reads a tax loss as a negative taxable income', () => {
  expect(
    extractReturn('Tax loss for the year     5,000').values.taxableIncome,
  ).toBe('-5000.00');
});
