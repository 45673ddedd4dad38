import {
  extractPayslip,
  listLineAmounts,
} from '../../../support/extract-payslip.js';

test('keeps a multiplier inside its label', () => {
  const payslip = extractPayslip('Overtime 1.50 weekday      $120.00');
  expect(listLineAmounts(payslip, 'earning')).toEqual([['overtime', 12_000]]);
});

test('takes the only figure after "2x" for the amount', () => {
  const payslip = extractPayslip('Overtime 2x $300.00');
  expect(listLineAmounts(payslip, 'earning')).toEqual([['overtime', 30_000]]);
});

test('reads hours and rate from the line under their amount', () => {
  const { lines } = extractPayslip(`
    Ordinary hours      $1,520.00
    38 x $40.00`);
  expect(lines).toMatchObject([{ hours: 38, rateCents: 4_000 }]);
});

test('leaves out an item whose only figure is in the unheaded year-to-date column', () => {
  const payslip = extractPayslip(`
    Salary        $3,000.00      $30,000.00
    Overtime        $200.00       $1,000.00
    Bonus                         $5,000.00`);
  expect(listLineAmounts(payslip, 'earning')).toEqual([
    ['base', 300_000],
    ['overtime', 20_000],
  ]);
});

test("does not take a subtotal in a line's row for its year to date", () => {
  const { lines } = extractPayslip(`
    Salary        $3,000.00
    Overtime        $200.00       $3,200.00`);
  expect(lines[1]).toMatchObject({ amountCents: 20_000, ytdCents: null });
});

test('does not count the timesheet days over columns of pay items', () => {
  const payslip = extractPayslip(`
               Ordinary     Overtime
    Mon            7.50         2.00
    Amount      $300.00      $120.00`);
  expect(listLineAmounts(payslip, 'earning')).toEqual([
    ['base', 30_000],
    ['overtime', 12_000],
  ]);
});

test('does not count the earnings that a sentence names as the base of super', () => {
  const { fields } = extractPayslip(
    'We paid super of $360.00 to your fund on gross earnings of $3,000.00.',
  );
  expect(fields.grossPay).toBeUndefined();
});

test('reads an annual salary by the words after it', () => {
  const { fields } = extractPayslip('Level 4    $78,000.00 per annum');
  expect(fields.annualSalary.valueCents).toBe(7_800_000);
});

test('ignores a minus sign that OCR added to a year to date', () => {
  const { fields } = extractPayslip(
    `
    Earnings       This pay            YTD
    Salary         3,000.00      30,000.00
    Overtime         200.00      -1,000.00`,
    { textSource: 'ocr' },
  );
  expect(fields.ytdGross.valueCents).toBe(3_100_000);
});
