import { extractReturn, extractText } from '../../../support/extract-text.js';

test.each([
  ['As lodged', 'As amended'],
  ['Previously assessed', 'Now assessed'],
  ['Estimate', 'ATO assessed'],
  ['PY', 'CY'],
  ['Jun-25', 'Jun-26'],
])('reads the second of the columns %j and %j', (first, second) => {
  expect(
    extractReturn(`
    Item          ${first.padStart(22)}${second.padStart(22)}
    Taxable income${'87,450'.padStart(22)}${'91,200'.padStart(22)}`),
  ).toMatchObject({
    values: { taxableIncome: '91200.00' },
    uncertainNames: [],
  });
});

test.each([
  [
    'under the heading of the original assessment',
    `
    Original assessment
    Total income        90,000
    Total deductions     2,550
    Taxable income      87,450
    Amended figures
    Taxable income      91,200`,
  ],
  [
    'under a heading of the next year',
    `
    Taxable income      91,200
    PAYG instalments for 2026-27
    Taxable income      95,000`,
  ],
  [
    'whose label names another year',
    `
    Taxable income 2024-25     87,450
    Taxable income 2025-26     91,200`,
  ],
  [
    'in the row of an earlier year',
    `
    Year     Status     Taxable income     Outcome
    2025     Issued            $87,450     $120.00
    2026     Issued            $91,200     $512.00`,
  ],
  [
    'that is an estimate of the assessed one',
    `
    Estimated taxable income    87,450
    Assessed taxable income     91,200`,
  ],
  [
    'before losses',
    `
    Taxable income before losses    99,000
    Taxable income after losses     91,200`,
  ],
  [
    'that a sentence says was changed',
    'We have reviewed your return and changed your taxable income from $87,450 to $91,200.',
  ],
])('skips a taxable income %s', (_, text) => {
  expect(extractReturn(text)).toMatchObject({
    values: { financialYear: '2026', taxableIncome: '91200.00' },
    uncertainNames: [],
  });
});

test("skips a salary under the heading of last year's figures", () => {
  const { values } = extractReturn(`
    Last year's figures
    Salary and wages     92,000
    This year
    Salary and wages    101,000`);
  expect(values.salaryAndWages).toBe('101000.00');
});

test('marks a taxable income that adds up when another differs from it', () => {
  const { uncertainNames } = extractReturn(`
    Total income        90,000
    Total deductions     2,550
    Taxable income      87,450
    Second version
    Taxable income      91,200`);
  expect(uncertainNames).toEqual(['taxableIncome']);
});

test("marks the total of a couple's columns", () => {
  expect(
    extractReturn(`
                        Noah      Emma      Total
    Taxable income    95,000    61,000    156,000`),
  ).toMatchObject({
    uncertainNames: ['taxableIncome'],
  });
});

test('reads the year from column headings when the title has none', () => {
  const [{ values }] = extractText(
    'taxReturn',
    `
                        2025      2026
    Taxable income    72,200    78,900`,
  );
  expect(values.financialYear).toBe('2026');
});

test('marks the year when the titles name two', () => {
  expect(extractReturn('Income year 2025').uncertainNames).toEqual([
    'financialYear',
  ]);
});

test('reads an original assessment that nothing supersedes', () => {
  expect(
    extractReturn('Original assessment\nTaxable income    58,000'),
  ).toMatchObject({
    values: { taxableIncome: '58000.00' },
    uncertainNames: [],
  });
});

test("marks a figure that is printed only under last year's heading", () => {
  const { uncertainNames } = extractReturn(`
    Last year
    Salary and wages     92,000
    This year
    Taxable income       58,000`);
  expect(uncertainNames).toEqual(['salaryAndWages']);
});
