import { CONFIDENCE } from '../../../../functions/extraction/layout/index.js';
import { extractReturn } from '../../../support/extract-text.js';

const TWO_SCHEDULES = `
  Business 1: Bluegum Cafe
  Total business income      100,000
  Depreciation expenses        5,000
  Total expenses              50,000
  Net income from business    50,000
  Business 2: Okafor Design
  Total business income       20,000
  Depreciation expenses        1,000
  Total expenses              25,000
  Net loss from business       5,000`;

test('sums two businesses whose total result is printed', () => {
  expect(
    extractReturn(`Net income or loss from business   45,000${TWO_SCHEDULES}`),
  ).toMatchObject({
    uncertainNames: ['businessName'],
    values: {
      businessIncome: '120000.00',
      businessNet: '45000.00',
      depreciation: '6000.00',
    },
  });
});

test('marks the sums of two businesses when no total is printed', () => {
  expect(extractReturn(TWO_SCHEDULES).uncertainNames).toEqual([
    'businessName',
    'businessIncome',
    'businessNet',
    'depreciation',
  ]);
});

test.each([
  [
    'a list of results',
    `
    Net business income - Bluegum Cafe    50,000
    Net business income - Okafor Design    5,000`,
  ],
  [
    'a table',
    `
    Business schedule

    Name              Income     Expenses   Net profit
    Bluegum Cafe     100,000       50,000       50,000
    Okafor Design     20,000       15,000        5,000`,
  ],
])('sums and marks the businesses in %s', (_, body) => {
  const { fields } = extractReturn(body);
  expect(fields.businessNet).toMatchObject({
    valueText: '55000.00',
    confidence: CONFIDENCE.uncertain,
  });
});

test('finds a schedule with no heading by its arithmetic', () => {
  const { values } = extractReturn(`
    Fees billed            46,000
    Depreciation            3,000
    Subcontractors         22,000
    Net business income    21,000`);
  expect(values).toMatchObject({
    businessIncome: '46000.00',
    depreciation: '3000.00',
  });
});

test.each([
  ['Salary   60,000\nWork costs   2,000\nNet income   58,000'],
  [
    'Salary   60,000\nTotal income   60,000\nTotal expenses   2,000\nNet income   58,000',
  ],
])('does not take salary less deductions for a business in %j', body => {
  expect(extractReturn(body).values).toEqual({
    financialYear: '2026',
    salaryAndWages: '60000.00',
  });
});
