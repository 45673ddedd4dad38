import { extractText } from '../../../support/extract-text.js';

const HEADING = `
  Income statements 2025–26
  Employee   Thandiwe Okafor
`;

// Each layout prints the same two employers.
const LAYOUTS = {
  'rows of a table with a total': `
    Employer                  Gross payments    Tax withheld
    Harbour Freight Pty Ltd       $60,000.00      $11,000.00
    Bluegum Cafe                  $20,000.00       $3,000.00
    Total                         $80,000.00      $14,000.00`,
  'stacked panels above combined totals': `
    Harbour Freight Pty Ltd          Tax ready
    Gross payments      $60,000.00
    Tax withheld        $11,000.00
    Super fund   Sunrise Nominees Pty Ltd

    Bluegum Cafe                     Tax ready
    Gross payments      $20,000.00
    Tax withheld         $3,000.00

    Total gross payments   $80,000.00
    Total tax withheld     $14,000.00`,
  'columns side by side': `
    Employer           Harbour Freight Pty Ltd      Bluegum Cafe
    ABN                51 824 753 556               53 004 085 616
    Gross payments     $60,000.00                   $20,000.00
    Tax withheld       $11,000.00                   $3,000.00`,
};
const EMPLOYER_ROWS = [
  ['Harbour Freight Pty Ltd', '2026', '60000.00', '11000.00'],
  ['Bluegum Cafe', '2026', '20000.00', '3000.00'],
];

function listEmployerRows(pageTexts) {
  return extractText('other', pageTexts).map(({ values }) => [
    values.employerName,
    values.financialYear,
    values.grossPay,
    values.taxWithheld,
  ]);
}

test.each(Object.keys(LAYOUTS))('reads each employer from %s', layout => {
  expect(listEmployerRows(HEADING + LAYOUTS[layout])).toEqual(EMPLOYER_ROWS);
});

test('reads each payment summary that names its payer under the amounts', () => {
  const rows = listEmployerRows([
    `PAYG payment summary 2025–26
     Total tax withheld   $11,000
     Gross payments       $60,000
     Payer's name         Harbour Freight Pty Ltd`,
    `PAYG payment summary 2025–26
     Total tax withheld    $3,000
     Gross payments       $20,000
     Payer's name         Bluegum Cafe`,
  ]);
  expect(rows).toEqual(EMPLOYER_ROWS);
});

test('reads each year of one employer', () => {
  const rows = listEmployerRows(`
    Payment summary
    Employer   Harbour Freight Pty Ltd
    Year         Gross     Tax withheld
    2025–26    $60,000          $11,000
    2024–25    $55,000           $9,000`);
  expect(rows).toEqual([
    ['Harbour Freight Pty Ltd', '2026', '60000.00', '11000.00'],
    ['Harbour Freight Pty Ltd', '2025', '55000.00', '9000.00'],
  ]);
});

test('takes the total of a table of months', () => {
  const rows = listEmployerRows(`
    Harbour Freight Pty Ltd
    Payment summary 2025–26
    Month           Gross         Tax
    Jul 2025     5,000.00      900.00
    Aug 2025     5,500.00    1,000.00
    Total       10,500.00    1,900.00`);
  expect(rows).toEqual([
    ['Harbour Freight Pty Ltd', '2026', '10500.00', '1900.00'],
  ]);
});

test('reads headings that wrap onto two lines', () => {
  const [{ values }] = extractText(
    'other',
    `
    Payment summary 2025–26

     Ordinary               Total gross         PAYG
     earnings    Overtime      payments     withheld
    55,000.00    5,000.00     60,000.00    11,000.00`,
  );
  expect(values).toMatchObject({
    grossPay: '60000.00',
    taxWithheld: '11000.00',
  });
});

test('adds a study loan to the tax and marks the sum', () => {
  const [document] = extractText(
    'other',
    `
    Payment summary 2025–26
    Gross payments   $60,000
    PAYG             $10,000
    STSL              $1,000`,
  );
  expect(document).toMatchObject({
    values: { taxWithheld: '11000.00' },
    uncertainNames: ['taxWithheld'],
  });
});
