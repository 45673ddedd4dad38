import { extractReturn, extractText } from '../../../support/extract-text.js';

describe('business figures', () => {
  test('are found by arithmetic when neither total has a known label', () => {
    const { values } = extractReturn(`
      Work done         90,000
      Depreciation       4,000
      Sundry            26,000
      What you made     60,000`);
    expect(values).toMatchObject({
      businessIncome: '90000.00',
      businessNet: '60000.00',
    });
  });

  test('sum the primary and non-primary production parts of the result', () => {
    const { values } = extractReturn(`
      15 Net income or loss from business
      Primary production         50,000
      Non-primary production     20,000`);
    expect(values.businessNet).toBe('70000.00');
  });

  test('take the printed total of several results', () => {
    expect(
      extractReturn(`
      Net business income - cafe      50,000
      Net business income - farm      20,000
      Net business income             70,000`),
    ).toMatchObject({
      values: { businessNet: '70000.00' },
      uncertainNames: [],
    });
  });

  test('include net personal services income', () => {
    expect(extractReturn('Net PSI     121,000').values.businessNet).toBe(
      '121000.00',
    );
  });

  test("exclude the person's total income under a business heading", () => {
    const { values } = extractReturn(`
      Business schedule
      Turnover              240,000
      Net profit             80,000
      Employment income      60,000
      Total income          140,000`);
    expect(values.businessIncome).toBe('240000.00');
  });

  test('exclude a capital gain', () => {
    const { values } = extractReturn(`
      Capital gains
      Sales      40,000
      Costs      22,000
      Profit     18,000`);
    expect(values.businessNet).toBeUndefined();
  });

  test('exclude rent less its expenses', () => {
    const { values } = extractReturn(`
      Rent received     26,000
      Agent fees         2,000
      Net income        24,000`);
    expect(values.businessNet).toBeUndefined();
  });

  test('include depreciation outside any schedule, marked', () => {
    expect(
      extractReturn('Net business income   35,000\nDepreciation   4,000'),
    ).toMatchObject({
      values: { depreciation: '4000.00' },
      uncertainNames: ['depreciation'],
    });
  });

  test('exclude work-related depreciation', () => {
    const { values } = extractReturn(
      'Net business income   35,000\nWork-related depreciation   900',
    );
    expect(values.depreciation).toBeUndefined();
  });
});

describe('taxable income', () => {
  test.each([
    ['after a colon, with no separator', 'Taxable income: 58000'],
    [
      'on the line of a hint under its label',
      'Taxable income\nSee the instructions      58,000',
    ],
    [
      'under a loosely worded label',
      'Income on which you were assessed     58,000',
    ],
    [
      'under an unknown label, after the deductions',
      `
      Total income     60,000
      Deductions        2,000
      Balance          58,000`,
    ],
    [
      'in a tile under other tiles',
      `
      Total expenses       Business profit
      $10,000              $60,000

      Gifts                Taxable income
      $2,000               $58,000`,
    ],
  ])('is read %s', (_, text) => {
    expect(extractReturn(text).values.taxableIncome).toBe('58000.00');
  });

  test("is a trust's net income", () => {
    const [{ values }] = extractText(
      'taxReturn',
      'Trust tax return 2026\nNet profit    57,000\nNet income    58,000',
    );
    expect(values.taxableIncome).toBe('58000.00');
  });
});

describe('salary', () => {
  test.each([
    [
      'under their total',
      `
      Salary and wages           88,000
      Harbour Freight Pty Ltd    50,000
      Quay Dental Pty Ltd        38,000`,
    ],
    [
      'over their total',
      `
      Salary and wages
      Harbour Freight Pty Ltd    50,000
      Quay Dental Pty Ltd        38,000
      Both payers                88,000`,
    ],
    [
      'in a table of employers',
      `
      Employer                    Gross     Tax withheld
      Harbour Freight Pty Ltd    50,000            8,000
      Quay Dental Pty Ltd        38,000            6,000`,
    ],
  ])('counts each payer once %s', (_, text) => {
    expect(extractReturn(text).values.salaryAndWages).toBe('88000.00');
  });

  test('does not add an occupation code', () => {
    const { values } = extractReturn(`
      Salary and wages
      Occupation code            254411
      Harbour Freight Pty Ltd    60,000`);
    expect(values.salaryAndWages).toBe('60000.00');
  });

  test('is absent when its value is a dash', () => {
    const { values } = extractReturn(
      'Salary or wages      -\nTerm deposit      $300',
    );
    expect(values.salaryAndWages).toBeUndefined();
  });
});
