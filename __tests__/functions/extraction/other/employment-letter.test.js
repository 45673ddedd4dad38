import { CONFIDENCE } from '../../../../functions/extraction/layout/index.js';
import { extractText } from '../../../support/extract-text.js';

function extractLetter(body, options) {
  const text = `Harbour Freight Pty Ltd
ABN 51 824 753 556

2 December 2026

To whom it may concern

${body}

Yours sincerely,
Sarah Nguyen
Human Resources Manager`;
  return extractText('other', text, options)[0];
}

test.each([
  [
    'prose',
    `We confirm that Thandiwe Okafor has been employed by Harbour Freight
Pty Ltd since 4 March 2021 on a full-time basis. She completed probation
on 4 September 2021. Her salary is $80,000 per annum plus superannuation.`,
  ],
  [
    'a table',
    `Employee name                  Thandiwe Okafor
Date of birth                  9 May 1990
Commencement date              04/03/2021
Employment type                Permanent full time
Base salary (excl. super)      $80,000.00
Superannuation                 $9,600.00
Total package                  $89,600.00`,
  ],
  [
    'values under their labels',
    `Employee           Start date     Status       Annual salary
Thandiwe Okafor    4 Mar 2021     Full-time    $80,000`,
  ],
])('reads a letter written as %s', (_, body) => {
  expect(extractLetter(body)).toMatchObject({
    subtype: 'employmentLetter',
    uncertainNames: [],
    values: {
      employerName: 'Harbour Freight Pty Ltd',
      employerAbn: '51824753556',
      employeeName: 'Thandiwe Okafor',
      annualSalary: '80000.00',
      startDate: '2021-03-04',
      employmentBasis: 'fullTime',
    },
  });
});

test.each([
  'Her package is $87,360, made up of $78,000 base salary and $9,360 super.',
  'Her package of $87,360 including super comprises a salary of $78,000.',
  'She receives a $12,000 car allowance and earns $78,000 a year.',
  'Her salary rose from $72,000 to $78,000 on 1 July 2026.',
  'Her salary is $78,000. It will increase to $82,000 on 1 July 2027.',
  'She is paid $6,500 gross per month.',
  'Her gross fortnightly salary is $3,000.00.',
  'She is paid $39.47 per hour, which equates to $78,000 per annum.',
  'The full-time equivalent salary is $130,000. Her actual salary is $78,000.',
  'Her remuneration is AUD 78,000 p.a. and last year her bonus was $15,000.',
  'Her base salary is $78,000, and her year to date earnings are $41,000.',
])('finds the annual base salary in "%s"', body => {
  expect(extractLetter(body).fields.annualSalary).toMatchObject({
    valueCents: 7_800_000,
    confidence: CONFIDENCE.printed,
  });
});

test.each([
  ['Her salary is $89,600 inclusive of 12% superannuation.', 8_000_000],
  ['Her package is $89,600, including superannuation of $9,600.', 8_000_000],
  ['She works 38 hours per week at $40.00 per hour.', 7_904_000],
  ['Her salary is $80,000. Her salary is $90,000.', 8_000_000],
])('marks the salary that it works out from "%s"', (body, valueCents) => {
  expect(extractLetter(body).fields.annualSalary).toMatchObject({
    valueCents,
    confidence: CONFIDENCE.uncertain,
  });
});

test("does not annualise a casual's hourly rate", () => {
  const letter = extractLetter(
    'She is a casual, paid $40.00 per hour for about 30 hours a week.',
  );

  expect(letter.values.annualSalary).toBeUndefined();
});

test('reads zeros that OCR took for letters', () => {
  const letter = extractLetter('Her salary rose from $85,750 to $89,o00.o0.', {
    textSource: 'ocr',
  });

  expect(letter.values.annualSalary).toBe('89000.00');
});

test('takes the start of employment, not of the current role', () => {
  const letter = extractLetter(
    'She has held her current role since 1 July 2025. She joined us on 4 March 2021.',
  );

  expect(letter.values.startDate).toBe('2021-03-04');
});

test('does not take the broker to whom it is addressed as the employee', () => {
  const letter = extractLetter(`Mr David Brown
Ridge Home Loans Pty Ltd
4 Wattle Street

Dear Mr Brown,

Thandiwe Okafor is employed with us as a Forklift Driver.`);

  expect(letter.values).toMatchObject({
    employeeName: 'Thandiwe Okafor',
    employerName: 'Harbour Freight Pty Ltd',
  });
});
