import { extractText } from '../../../support/extract-text.js';

function extractLetter(body) {
  return extractText('other', `To whom it may concern\n\n${body}`)[0];
}

test.each([
  ['She is on $88.5k plus super.', '88500.00'],
  ['Annual pay (super not included): $93,600', '93600.00'],
  [
    'You receive an increase of $14,000 a year. This brings you to $134,000 a year.',
    '134000.00',
  ],
  [
    'The salary range is $92,000 to $104,000. Your salary is $98,200.',
    '98200.00',
  ],
  ['Hourly rate: $40.00\nHours per week: 30', '62400.00'],
])('reads the salary from %j', (text, expected) => {
  expect(extractLetter(text).values.annualSalary).toBe(expected);
});

test('does not annualise take-home pay', () => {
  const { values } = extractLetter('His take-home pay is $1,196 per week.');
  expect(values.annualSalary).toBeUndefined();
});

test('marks the salary of employment that has ended', () => {
  const { uncertainNames } = extractLetter(
    'Salary: $78,000 per annum. He resigned on 30 June 2026.',
  );
  expect(uncertainNames).toContain('annualSalary');
});
