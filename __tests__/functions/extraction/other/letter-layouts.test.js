import { extractText } from '../../../support/extract-text.js';

function extractLetter(body) {
  return extractText('other', `To whom it may concern\n${body}`)[0];
}

test('identifies the employee by a later use of the given name', () => {
  const letter = extractLetter(
    'At the request of Thandiwe Okafor, I confirm that Thandiwe joined us in March.',
  );
  expect(letter).toMatchObject({
    values: { employeeName: 'Thandiwe Okafor' },
    uncertainNames: [],
  });
});

test('does not take a suburb for the employee', () => {
  const letter = extractLetter('Write to us at 3 Smith St, Glenelg SA 5045.');
  expect(letter.values.employeeName).toBeUndefined();
});

test('keeps a job title in another cell out of the employer name', () => {
  const letter = extractLetter(
    'Regards\nPayroll Manager | Harbour Freight Pty Ltd',
  );
  expect(letter.values.employerName).toBe('Harbour Freight Pty Ltd');
});

test('prefers the date of joining to that of the present role', () => {
  const letter = extractLetter(
    'She joined us on 19 March 2021 and has held the post of Clerk since 13 May 2022.',
  );
  expect(letter).toMatchObject({
    values: { startDate: '2021-03-19' },
    uncertainNames: [],
  });
});

test('marks a casual basis when the letter also says permanent', () => {
  const letter = extractLetter(
    'She began as a casual and became permanent last year.',
  );
  expect(letter.uncertainNames).toEqual(['employmentBasis']);
});

test.each([
  [
    'the latest row of a salary history',
    `
    From          Position         Salary
    04-Mar-2019   Clerk            $70,000
    01-Jul-2023   Senior Clerk     $90,000`,
  ],
  [
    'the new column of a salary review',
    `
    Component         Previous        New
    Base salary        $85,000    $90,000
    Total package      $95,200   $100,800`,
  ],
  [
    'a sentence with an aside',
    'Her annual earnings, not counting overtime of $5,000, are $90,000.',
  ],
])('takes the salary from %s', (_, body) => {
  expect(extractLetter(body).values.annualSalary).toBe('90000.00');
});

test('does not give an amount the pay period of the one before', () => {
  const letter = extractLetter(
    'Bonus: $500 each fortnight, on top of a salary of $90,000.',
  );
  expect(letter.values.annualSalary).toBe('90000.00');
});

test.each([
  '4 November 2019    Commenced service\n13 October 2026    Salary review',
  'On 4 November 2019, Sarah Nguyen joined Harbour Freight Pty Ltd.',
  'Period of service: 4 November 2019 to present',
])('reads the start date from %j', text => {
  expect(extractLetter(text).values.startDate).toBe('2019-11-04');
});

test('does not take the start of a secondment for the start date', () => {
  const letter = extractLetter('On 4 November 2024, she started a secondment.');
  expect(letter.values.startDate).toBeUndefined();
});

test('does not take a labelled employee for the letterhead', () => {
  const letter = extractLetter('Employee name: Sarah Nguyen');
  expect(letter.values).toEqual({ employeeName: 'Sarah Nguyen' });
});
