import { extractReturn, extractText } from '../../../support/extract-text.js';

// Each layout prints the same salary and taxable income.
const LAYOUTS = {
  'an amount in a bracketed note': `
    Salary or wages (tax withheld 13,660)    60,000
    Taxable income                           58,000`,
  'a label that lists kinds of income': `
    Salary, wages or other income    $60,000
    Taxable income                   $58,000`,
  'amounts left of their labels': `
    $60,000    Salary and wages
    $58,000    Taxable income`,
  'captions under their amounts': `


    $60,000             $58,000
    Salary and wages    Taxable income`,
  'labels that wrap above and below the amount': `
    Income from        60,000
    employment

    Total Taxable
    Income             58,000`,
  'a caption over a row of mixed values': `
    Year ending     Taxable income
    30 JUN 2026            $58,000

    Salary and wages       $60,000`,
  'one row for each year': `
    Year       Salary and wages   Business profit   Depreciation   Taxable income
    2024–25              55,000             1,000            200           54,000
    2025–26              60,000             2,000            300           58,000`,
  'sentences beside a panel': `
    We have processed your return, which shows salary and wages of $60,000. We        Payable
    worked out your tax on a taxable income of $58,000.                               $2,039.44`,
};

test.each(Object.keys(LAYOUTS))('reads a return with %s', layout => {
  expect(extractReturn(LAYOUTS[layout]).values).toMatchObject({
    salaryAndWages: '60000.00',
    taxableIncome: '58000.00',
  });
});

test('reads two panels under their own headings', () => {
  const { values } = extractReturn(`
    Income                            Business schedule
    Salary or wages      71,000       Total business income    66,000
    Gross interest        1,000       Depreciation expenses     4,000
    Taxable income       65,000       Other expenses           69,000
    Spouse details                    Total expenses           73,000
    Spouse's income      90,000       Net income                7,000   L`);
  expect(values).toMatchObject({
    businessIncome: '66000.00',
    businessNet: '-7000.00',
  });
});

test('does not take the next caption for a labelled name', () => {
  const { values } = extractReturn(`
    Business name       Australian business number
    Redgate Tiling      51 824 753 556
    Net business income    5,000`);
  expect(values.businessName).toBe('Redgate Tiling');
});

test('joins a company name that wraps', () => {
  const [{ values }] = extractText(
    'taxReturn',
    `
    Company tax return 2026
    Name of company    Harbour Freight and Storage
                       Pty Ltd`,
  );
  expect(values.taxpayerName).toBe('Harbour Freight and Storage Pty Ltd');
});

test('takes the taxpayer from a greeting', () => {
  expect(extractReturn('Hello Thandiwe Okafor,').values.taxpayerName).toBe(
    'Thandiwe Okafor',
  );
});

test('recognises a title that starts with "Your"', () => {
  const [{ subtype }] = extractText('taxReturn', 'Your notice of assessment');
  expect(subtype).toBe('noticeOfAssessment');
});

test('does not present given names as the whole name', () => {
  const { values } = extractReturn('Given names   Priya Yasmin');
  expect(values.taxpayerName).toBeUndefined();
});

test('marks a sum of payers that total income contradicts', () => {
  const { uncertainNames } = extractReturn(`
    Salary or wages
    Harbour Freight Pty Ltd    60,000
    Coastal Bank Limited        1,000
    Total income               65,000`);
  expect(uncertainNames).toContain('salaryAndWages');
});
