import { extractText } from '../../../support/extract-text.js';

function extractStatements(body) {
  return extractText('other', `Income statement 2025-26\n${body}`);
}

test('itemises the allowances that are listed by type', () => {
  const [{ lines }] = extractStatements(`
    Gross amount          82,000.00
    Allowances
    Tools                    700.00
    Laundry                  500.00
    Total gross amount    83,200.00
    PAYG withholding      17,000.00`);
  expect(lines.map(line => line.category)).toEqual([
    'base',
    'allowance',
    'allowance',
  ]);
});

test('does not take the labels of the parties for the wording of a letter', () => {
  const [{ subtype }] = extractStatements(`
    Employee: Ivy Tan
    Employer: Quay Dental Pty Ltd
    Gross pay           88,840
    Total tax           19,217
    Employer super      10,100`);
  expect(subtype).toBe('incomeStatement');
});

test.each([
  'Given name: Mei\nSurname: Lin',
  'This is to certify that Mei Lin received these amounts.',
])('reads the employee from %j', text => {
  const [{ values }] = extractStatements(
    `${text}\nGross payments    88,000\nTax withheld    18,500`,
  );
  expect(values.employeeName).toBe('Mei Lin');
});

test('gives one document for an employer that is listed twice', () => {
  const documents = extractStatements(`
    Employer: Quay Dental Pty Ltd
    Gross payments     50,000
    Tax withheld        8,000
    Employer: Harbour Freight Pty Ltd
    Gross payments     38,000
    Tax withheld        6,000
    Employer: Quay Dental Pty Ltd
    Gross payments     50,000`);
  expect(documents.map(({ values }) => values.grossPay)).toEqual([
    '50000.00',
    '38000.00',
  ]);
});
