import {
  formatDateRange,
  getFinancialYear,
  parseTypedDate,
  parseTypedFinancialYear,
} from '../../../functions/domain/dates.js';

test.each([
  '1/7/26',
  '01-07-2026',
  '1.7.2026',
  '1 july 2026',
  '1st of July, 2026',
  '1Jul26',
  'July 1 2026',
  '2026-07-01',
  '01072026',
])('parses the typed date %j day first', text => {
  expect(parseTypedDate(text)).toEqual({ value: '2026-07-01', error: null });
});

test.each([
  ['7/13/26', 'There is no month 13. Put the day first'],
  ['29/2/26', 'February 2026 has no day 29'],
  ['1/7', 'Include the day, month and year, such as 1/7/2026'],
  ['1/7/202', 'Enter a year from 1950 to 2099'],
  ['1 ju 2026', 'Enter a date such as 1/7/2026'],
  ['last week', 'Enter a date such as 1/7/2026'],
])('rejects the typed date %j with its cause', (text, error) => {
  expect(parseTypedDate(text)).toEqual({ value: null, error });
});

test.each([
  ['2025–26', 2026],
  ['2025/2026', 2026],
  ['FY26', 2026],
  ['2026', 2026],
  ['2024-26', null],
])('parses the typed financial year %j', (text, value) => {
  expect(parseTypedFinancialYear(text).value).toBe(value);
});

test('starts a financial year on 1 July', () => {
  expect(['2026-06-30', '2026-07-01'].map(getFinancialYear)).toEqual([
    2026, 2027,
  ]);
});

test.each([
  ['2026-11-16', '2026-11-29', '16–29 Nov 2026'],
  ['2026-10-19', '2026-11-01', '19 Oct – 1 Nov 2026'],
  ['2026-12-21', '2027-01-03', '21 Dec 2026 – 3 Jan 2027'],
  ['2026-12-02', '2026-12-02', '2 Dec 2026'],
])('formats the range from %s to %s', (startDate, endDate, text) => {
  expect(formatDateRange(startDate, endDate)).toBe(text);
});
