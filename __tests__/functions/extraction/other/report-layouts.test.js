import { extractText } from '../../../support/extract-text.js';

const HEADING = `
  Bluegum Cafe
  Profit and loss 2025–26
`;

// Each layout prints the same income, depreciation and result.
const LAYOUTS = {
  'unknown labels that the arithmetic identifies': `
    Fees earned       100,000
    Wages              55,000
    Depreciation        5,000
    Total costs        60,000
    Left for owner     40,000`,
  'bare totals under headings': `
    Income
      Coffee          100,000
      Total           100,000
    Expenses
      Depreciation      5,000
      Wages            55,000
      Total            60,000
    Net profit         40,000`,
  'a gross profit with no total of its costs': `
    Total income      100,000
    Purchases          30,000
    Gross profit       70,000
    Depreciation        5,000
    Total expenses     30,000
    Net profit         40,000`,
  'amounts in thousands': `
                        $'000
    Revenue               100
    Wages                (55)
    Depreciation          (5)
    Net profit             40`,
  'last year left of the labels': `
      2025                      2026
    90,000   Total income    100,000
     4,000   Depreciation      5,000
    54,000   Total expenses   60,000
    36,000   Net profit       40,000`,
  'month and year to date groups of columns': `
                         Month              Year to date
                     Actual   Budget      Actual    Budget
    Total income      9,000    8,000     100,000    96,000
    Depreciation        400      400       5,000     4,800
    Net profit        4,000    3,000      40,000    36,000`,
  'figures in sentences': `
    In the year ended 30 June 2026 the business had turnover of $100,000 and made a net
    profit of $40,000, after $5,000 in depreciation.`,
};

function extractOther(text) {
  return extractText('other', text)[0];
}

test.each(Object.keys(LAYOUTS))('reads a report with %s', layout => {
  expect(extractOther(HEADING + LAYOUTS[layout])).toMatchObject({
    uncertainNames: [],
    values: {
      businessIncome: '100000.00',
      depreciation: '5000.00',
      businessNet: '40000.00',
    },
  });
});

test.each([
  ['For the five months ended 30 November 2026', '2026-07-01', '2026-11-30'],
  ['For the six-month period ending 31 March 2026', '2025-10-01', '2026-03-31'],
  ['26 weeks ended 27 December 2026', '2026-06-29', '2026-12-27'],
  ['Year to date 31 March 2026', '2025-07-01', '2026-03-31'],
  ['Q4 FY26', '2026-04-01', '2026-06-30'],
])('gives the period of "%s"', (title, periodStart, periodEnd) => {
  const { values } = extractOther(`Profit and loss\n${title}`);
  expect(values).toMatchObject({ periodStart, periodEnd });
});

test('marks a period start that is assumed to be 1 July', () => {
  const { uncertainNames } = extractOther(
    'Profit and loss\nFor the period ended 31 March 2026',
  );
  expect(uncertainNames).toEqual(['periodStart']);
});

test('does not take a later date of printing for the period end', () => {
  const { values } = extractOther(
    'Profit and loss FY2026\nPrinted as at 15 August 2026',
  );
  expect(values).toEqual({ financialYear: '2026' });
});

test.each(['Management report', 'Stonemere Partners\nChartered Accountants'])(
  'does not take "%s" for the business name',
  letterhead => {
    expect(extractOther(letterhead + HEADING).values.businessName).toBe(
      'Bluegum Cafe',
    );
  },
);

test('marks the result of an untitled report that no arithmetic confirms', () => {
  const document = extractOther(`
    Turnover     $100,000
    Profit        $40,000`);
  expect(document).toMatchObject({
    subtype: 'profitAndLoss',
    values: { businessNet: '40000.00' },
  });
  expect(document.uncertainNames).toContain('businessNet');
});
