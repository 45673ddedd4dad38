import { extractText } from '../../../support/extract-text.js';

function listValues(text) {
  return extractText('other', text).map(({ values }) => values);
}

test('reads each year in the columns of an income statement, latest first', () => {
  expect(
    listValues(`
    Employment income statement
    Employer   Harbour Freight Pty Ltd

                            2024–25         2025–26
    Gross payments       $55,000.00      $60,000.00
    Tax withheld          $9,000.00      $11,000.00`),
  ).toMatchObject([
    { financialYear: '2026', grossPay: '60000.00', taxWithheld: '11000.00' },
    { financialYear: '2025', grossPay: '55000.00', taxWithheld: '9000.00' },
  ]);
});

test.each([
  [
    'columns with a total',
    `
                      Harbour Freight Pty Ltd    Bluegum Cafe Pty Ltd         Total
    Gross payments                 $60,000.00              $20,000.00    $80,000.00
    Tax withheld                   $11,000.00               $3,000.00    $14,000.00`,
  ],
  [
    'panels',
    `
    Harbour Freight Pty Ltd            Bluegum Cafe Pty Ltd
    Gross payments    $60,000.00       Gross payments    $20,000.00
    Tax withheld      $11,000.00       Tax withheld       $3,000.00`,
  ],
])('reads employers with no ABN from side-by-side %s', (_, text) => {
  expect(
    listValues(`Employment income statement 2025–26\n${text}`),
  ).toMatchObject([
    { employerName: 'Harbour Freight Pty Ltd', grossPay: '60000.00' },
    { employerName: 'Bluegum Cafe Pty Ltd', grossPay: '20000.00' },
  ]);
});

test('reads a one-line heading between headings that wrap', () => {
  const [values] = listValues(`
    Employee income statement 2025–26

    Employee                 Total        PAYGW      Ordinary
                             gross                   earnings
    Thandiwe Okafor      60,000.00    11,000.00     60,000.00`);

  expect(values.taxWithheld).toBe('11000.00');
});

test('reads the parties that a contract defines', () => {
  const [values] = listValues(`
    Employment Agreement

    BETWEEN Harbour Freight Pty Ltd of 3 Wharf Road ("Employer")

    AND Thandiwe Okafor of 8 Banksia Road ("Employee")

    Reports to    Helen Marsh`);

  expect(values).toMatchObject({
    employerName: 'Harbour Freight Pty Ltd',
    employeeName: 'Thandiwe Okafor',
  });
});

test.each([
  {
    layout: 'beside a caption with a number',
    text: `
    Annual base income      Bonus in last 12 months
    $90,000                 $2,500`,
    expected: { annualSalary: '90000.00' },
  },
  {
    layout: 'under a caption with a note',
    text: `
    Employee name (as on the payslip)
    Thandiwe Okafor

    Reports to    Helen Marsh`,
    expected: { employeeName: 'Thandiwe Okafor' },
  },
  {
    layout: 'in a row of checkboxes',
    text: '☐ Full time ☒ Part time ☐ Casual',
    expected: { employmentBasis: 'partTime' },
  },
  {
    layout: 'as pay per fortnight',
    text: 'She earns $3,000 gross per fortnight.',
    expected: { annualSalary: '78000.00' },
  },
])('reads an answer $layout', ({ text, expected }) => {
  expect(listValues(`Confirmation of employment\n\n${text}`)[0]).toMatchObject(
    expected,
  );
});

test('prefers the year to date to the pay period', () => {
  const [values] = listValues(`
    Employee income statement 2025–26
                  This period          YTD
    Gross            2,000.00    60,000.00`);

  expect(values.grossPay).toBe('60000.00');
});
