import { extractText } from '../../../support/extract-text.js';

const SUMMARY_TITLE = 'PAYG payment summary 2025–26';
const REPORT_TITLE = 'Profit and loss for the year ended 30 June 2026';
const LETTER_TITLE = 'Confirmation of employment';

test.each([
  {
    reason: 'the tax is most of it',
    name: 'grossPay',
    text: `${SUMMARY_TITLE}
    Gross payments      $12,000
    Tax withheld        $11,000`,
  },
  {
    reason: 'only part of its label is known',
    name: 'taxWithheld',
    text: `${SUMMARY_TITLE}
    Gross payments        $60,000
    Tax free component     $1,000`,
  },
  {
    reason: 'a small amount has no period',
    name: 'annualSalary',
    text: `${LETTER_TITLE}\n\nSalary: $12,500`,
  },
  {
    reason: 'no word calls the amount pay',
    name: 'annualSalary',
    text: `${LETTER_TITLE}\n\nHousing subsidy: $18,000 per annum`,
  },
  {
    reason: 'it may be that of a later role',
    name: 'startDate',
    text: `${LETTER_TITLE}\n\nShe has held her current role since 3 May 2024.`,
  },
  {
    reason: 'another sentence makes it pro rata',
    name: 'annualSalary',
    text: `${LETTER_TITLE}\n\nThe salary is $90,000 a year. It is paid pro rata.`,
  },
  {
    reason: 'another sentence puts super in it',
    name: 'annualSalary',
    text: `${LETTER_TITLE}\n\nThe salary is $90,000 a year. This includes super.`,
  },
  {
    reason: 'it is in another currency',
    name: 'annualSalary',
    text: `${LETTER_TITLE}\n\nThe salary is US$90,000 a year.`,
  },
  {
    reason: 'an unknown label has a larger amount',
    name: 'grossPay',
    text: `${SUMMARY_TITLE}
    Ordinary earnings     $60,000
    Assessable pay        $65,000`,
  },
  {
    reason: 'later lines change an operating profit',
    name: 'businessNet',
    text: `${REPORT_TITLE}
    Total sales        100,000
    Total expenses      55,000
    Operating profit    45,000
    Finance charges      5,000
    Kept by the owner   40,000`,
  },
  {
    reason: 'its columns are quarters with no total',
    name: 'businessIncome',
    text: `${REPORT_TITLE}
                    Dec 2025    Mar 2026    Jun 2026
    Total sales       11,000      12,000      13,000
    Net profit         5,000       6,000       7,000`,
  },
  {
    reason: 'two businesses head the report',
    name: 'businessName',
    text: `Orrell Partners Pty Ltd\n\nBluegum Cafe\n${REPORT_TITLE}`,
  },
])('marks $name when $reason', ({ name, text }) => {
  expect(extractText('other', text)[0].uncertainNames).toContain(name);
});

function extractReport(text) {
  return extractText('other', `${REPORT_TITLE}${text}`)[0].values;
}

test('takes the result before income tax under an unknown label', () => {
  const { businessNet } = extractReport(`
    Total sales          100,000
    Total expenses        60,000
    Trading outcome       40,000
    Income tax expense    10,000
    Net profit            30,000`);

  expect(businessNet).toBe('40000.00');
});

test('does not take interest under other income for an expense', () => {
  const { interestExpense } = extractReport(`
    Total sales       100,000
    Total expenses     53,000
    Other income
    Interest              500
    Net profit         47,500`);

  expect(interestExpense).toBeUndefined();
});

test('adds two depreciation lines of equal amounts', () => {
  const { depreciation } = extractReport(`
    Total sales            100,000
    Depreciation - van       3,000
    Depreciation - plant     3,000
    Total expenses           6,000
    Net profit              94,000`);

  expect(depreciation).toBe('6000.00');
});
