import { extractReturn } from '../../../support/extract-text.js';

test('labels an amount by its caption, not by the value in the column beside it', () => {
  const { values } = extractReturn(`
    What is your full name?       Total business income
    Sarah Nguyen                  $200,000

    Business name                 Business interest expense
    Harbour Catering              $5,000

    Your ABN                      Net business profit or loss
    51 824 753 556                $90,000`);
  expect(values).toMatchObject({
    abn: '51824753556',
    businessIncome: '200000.00',
    interestExpense: '5000.00',
    businessNet: '90000.00',
  });
});

test.each([
  'What is your full name?   Sarah Nguyen',
  'Taxpayer name(s): Sarah Nguyen',
  'Client: Sarah Nguyen TFN 123 456 782',
  'Client: Sarah Nguyen DOB 01/02/1990',
  'Your first name\nSarah\n\nYour last name\nNguyen',
])('reads the name from %j', text => {
  expect(extractReturn(text).values.taxpayerName).toBe('Sarah Nguyen');
});

test('reads taxable income from an inner column with a wrapped heading', () => {
  const { values } = extractReturn(`
    Status     Taxable       Outcome
               income
    Issued     $88,000.00    $217.24 CR`);
  expect(values.taxableIncome).toBe('88000.00');
});

test('does not read a box code after an amount as a second amount', () => {
  const document = extractReturn(`
    Total business income    200,000 6S
    Depreciation expenses      8,000 6X`);
  expect(document).toMatchObject({
    values: { depreciation: '8000.00' },
    uncertainNames: [],
  });
});

test('does not add a tax file number to the salary', () => {
  const { values } = extractReturn(`
    Salary and wages
    Tax file number            123 456 782
    Harbour Freight Pty Ltd         60,000`);
  expect(values.salaryAndWages).toBe('60000.00');
});

test('does not take the first label of a schedule for the business name', () => {
  const { values } = extractReturn('Business schedule\nSales      200,000');
  expect(values.businessName).toBeUndefined();
});

test.each([
  'Business schedule\nWages      40,000',
  'Net business income   90,000\nExpenses included\nWages     40,000',
])('marks wages that may be a business expense in %j', text => {
  expect(extractReturn(text).uncertainNames).toContain('salaryAndWages');
});

test('does not take staff wages for salary', () => {
  const { values } = extractReturn('Wages paid to staff    40,000');
  expect(values.salaryAndWages).toBeUndefined();
});
