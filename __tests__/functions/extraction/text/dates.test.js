import { addDays, format } from 'date-fns';
import * as fc from 'fast-check';
import {
  findDateRange,
  findDates,
  findFinancialYears,
  findMonthRange,
  inferDate,
  parseDate,
} from '../../../../functions/extraction/text/index.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };
const ISO_FORMAT = 'yyyy-MM-dd';
const calendarDate = fc
  .integer({ min: 0, max: 15_000 })
  .map(dayCount => addDays(new Date(2000, 0, 1), dayCount));
const dateFormat = fc.constantFrom(
  'dd/MM/yyyy',
  'd/M/yy',
  'dd.MM.yyyy',
  'dd-MM-yyyy',
  'yyyy-MM-dd',
  'd MMM yyyy',
  'd MMM yy',
  'dd-MMM-yy',
  'ddMMMyy',
  'do MMMM yyyy',
  "do 'of' MMMM, yyyy",
  'EEE d MMM yyyy',
  'MMMM d, yyyy',
);

describe('parseDate', () => {
  test('reads any date in any spelling', () => {
    const property = fc.property(calendarDate, dateFormat, (date, pattern) => {
      expect(parseDate(`Paid: ${format(date, pattern)} by EFT`)).toBe(
        format(date, ISO_FORMAT),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ['27 3an 2026', '2026-01-27'],
    ['O3/1l/2O26', '2026-11-03'],
    ['12 0ct 2026', '2026-10-12'],
    ['1 Novernber 2026', '2026-11-01'],
  ])('reads the OCR error in "%s"', (text, expected) => {
    expect(parseDate(text)).toBe(expected);
  });

  test.each(['31/02/2026', '12 Market 2026', '1,234.56', '063-000', '9 Dec'])(
    'finds no full date in "%s"',
    text => {
      expect(parseDate(text)).toBeNull();
    },
  );

  test.each([
    ['the first day of March 2021', '2021-03-01'],
    ['Twenty-Third of July, 2024', '2024-07-23'],
    ['thirtieth of June two thousand and twenty-six', '2026-06-30'],
    ['4th May twenty nineteen', '2019-05-04'],
  ])('reads the date in words "%s"', (text, expected) => {
    expect(parseDate(text)).toBe(expected);
  });
});

describe('findDates', () => {
  test('does not take the dollars of an amount as a year', () => {
    expect(findDates('12 Dec 52.21')).toMatchObject([
      { day: 12, month: 12, year: null },
    ]);
  });

  test('does not take the day of the next date as a year', () => {
    expect(findDates('3 Nov 17 Nov')).toMatchObject([
      { day: 3, year: null },
      { day: 17, year: null },
    ]);
  });
});

describe('inferDate', () => {
  test('recovers the year of any date inside a period', () => {
    const dayCount = fc.integer({ min: 0, max: 180 });
    const property = fc.property(
      calendarDate,
      dayCount,
      dayCount,
      (date, daysBefore, daysAfter) => {
        const period = {
          startDate: format(addDays(date, -daysBefore), ISO_FORMAT),
          endDate: format(addDays(date, daysAfter), ISO_FORMAT),
        };
        const [yearlessDate] = findDates(format(date, 'dd MMM'));
        expect(inferDate(yearlessDate, period)).toBe(format(date, ISO_FORMAT));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('dates a day just before a January period in the prior year', () => {
    const period = { startDate: '2027-01-01', endDate: '2027-01-31' };

    expect(inferDate({ day: 31, month: 12 }, period)).toBe('2026-12-31');
  });
});

describe('findDateRange', () => {
  test('reads any range in any spelling', () => {
    const property = fc.property(
      calendarDate,
      fc.integer({ min: 0, max: 366 }),
      dateFormat,
      fc.constantFrom(' - ', ' – ', '–', ' to ', ' TO '),
      (start, dayCount, pattern, connector) => {
        const end = addDays(start, dayCount);
        const text = format(start, pattern) + connector + format(end, pattern);
        expect(findDateRange(text)).toMatchObject({
          startDate: format(start, ISO_FORMAT),
          endDate: format(end, ISO_FORMAT),
        });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ['28 Dec - 10 Jan 2027', '2026-12-28', '2027-01-10'],
    ['1 to 14 November 2026', '2026-11-01', '2026-11-14'],
    ['01/11/2026-14/11/2026', '2026-11-01', '2026-11-14'],
    ['01-11-2026-12-11-2026', '2026-11-01', '2026-11-12'],
  ])('reads "%s"', (text, startDate, endDate) => {
    expect(findDateRange(text)).toMatchObject({ startDate, endDate });
  });

  test('rejects a range that ends before it starts', () => {
    expect(findDateRange('14/11/2026 to 01/11/2026')).toBeNull();
  });
});

describe('findMonthRange', () => {
  test.each([
    ['February 2028 statement', '2028-02-01', '2028-02-29'],
    ['July 2025 To June 2026', '2025-07-01', '2026-06-30'],
    ['Nov - Jan 2027', '2026-11-01', '2027-01-31'],
  ])('reads "%s"', (text, startDate, endDate) => {
    expect(findMonthRange(text)).toMatchObject({ startDate, endDate });
  });

  test('ignores the month of a full date', () => {
    expect(findMonthRange('Issued 3 November 2026')).toBeNull();
  });
});

describe('findFinancialYears', () => {
  test.each(['2025–26', '2025/2026', 'FY26', 'FY25/26', 'ended 30 June 2026'])(
    'reads "%s" as 2026',
    text => {
      expect(findFinancialYears(text)).toMatchObject([{ year: 2026 }]);
    },
  );

  test.each(['2011-12-05', '2020-2026', '2026'])('ignores "%s"', text => {
    expect(findFinancialYears(text)).toEqual([]);
  });
});
