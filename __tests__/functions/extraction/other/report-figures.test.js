import { extractText } from '../../../support/extract-text.js';

function extractReport(body, title = 'Profit and loss') {
  return extractText('other', `Hart Plumbing\n${title}\n${body}`)[0];
}

test.each([
  [
    'beside a forecast',
    `
                  FY26 Actual     FY27 Forecast
    Net profit         84,000           120,000`,
  ],
  [
    'headed by ranges of months',
    `
                  Jul. 2024 - Jun. 2025     Jul. 2025 - Jun. 2026
    Net profit                   75,500                    84,000`,
  ],
  [
    'under two-line headings',
    `
                   Year ended      Year ended
                   30/06/2025      30/06/2026
    Net profit         75,500          84,000`,
  ],
  [
    'in a table with a row for each year',
    `
    Year       Revenue     Net profit
    FY2025     280,000         75,500
    FY2026     300,000         84,000`,
  ],
  [
    'beside its last month',
    `
                  Jun 2026        YTD
    Net profit       9,000     84,000`,
  ],
])('reads the latest actual year %s', (_, text) => {
  const { values, uncertainNames } = extractReport(text);
  expect(values).toMatchObject({
    financialYear: '2026',
    businessNet: '84000.00',
  });
  expect(uncertainNames).not.toContain('businessNet');
});

test('marks a month that is the only column of its year', () => {
  const { uncertainNames } = extractReport(`
                  Nov 2025     Dec 2025     Jan 2026
    Net profit       7,000        6,500        9,000`);
  expect(uncertainNames).toContain('businessNet');
});

test('marks the figures of a projection', () => {
  const { uncertainNames } = extractReport(
    'Net profit     84,000',
    'Projected profit and loss FY26',
  );
  expect(uncertainNames).toEqual(['businessNet']);
});

test('does not take account codes for years', () => {
  const { values } = extractReport(`
    2010    Sales           300,000
    2020    Depreciation      9,000
    2090    Net profit       84,000`);
  expect(values.depreciation).toBe('9000.00');
});

test('does not take a bare total under the title for the result', () => {
  const { values } = extractReport(
    'Labour    300,000\nTotal    300,000\nNet profit    84,000',
  );
  expect(values.businessNet).toBe('84000.00');
});

test.each([
  [
    'income tax',
    `
    Profit from ordinary activities before income tax    84,000
    Income tax relating to ordinary activities           21,000
    Net profit                                           63,000`,
  ],
  [
    'drawings',
    `
    Available to owner    84,000
    Drawings              60,000
    Net profit            24,000`,
  ],
])('reads the result before %s', (_, text) => {
  expect(extractReport(text).values.businessNet).toBe('84000.00');
});

test('marks a result that is printed only after income tax', () => {
  const { uncertainNames } = extractReport(
    'Income tax    21,000\nNet profit    63,000',
  );
  expect(uncertainNames).toEqual(['businessNet']);
});

test('reads income before the cost of sales', () => {
  const { values } = extractReport(`
    Sales             300,000
    Cost of sales     100,000
    Gross profit      200,000
    Rebates             1,000
    Total income      201,000
    Total expenses    117,000
    Net profit         84,000`);
  expect(values.businessIncome).toBe('300000.00');
});

test('reads depreciation that is printed only as an add-back', () => {
  const { values } = extractReport(
    'Net profit    84,000\nDepreciation add-back    9,000',
  );
  expect(values.depreciation).toBe('9000.00');
});

test('restores a decimal point that OCR lost', () => {
  const [{ values }] = extractText(
    'other',
    'Profit and loss\nDepreciation    57500\nNet profit    84,000.00',
    { textSource: 'ocr' },
  );
  expect(values.depreciation).toBe('575.00');
});

test('does not take capital before drawings for the result', () => {
  const { values } = extractReport(`
    Net profit          84,000
    Opening capital     16,000
    Available          100,000
    Drawings            60,000
    Closing capital     40,000`);
  expect(values.businessNet).toBe('84000.00');
});

test('does not take earnings before depreciation for depreciation', () => {
  const { values } = extractReport(`
    Earnings before interest, tax, depreciation and amortisation    93,000
    Depreciation                                                     9,000
    Net profit                                                      84,000`);
  expect(values.depreciation).toBe('9000.00');
});
