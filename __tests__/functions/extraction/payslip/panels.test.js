import {
  extractPayslip,
  listLineAmounts,
} from '../../../support/extract-payslip.js';

describe('a sidebar of labels over their values', () => {
  const SIDEBAR_PAYSLIP = `
    EMPLOYER                  Ordinary Hours         $2,000.00
    The Trustee for Banksia   Gross pay              $2,000.00
    Lane Veterinary Clinic    Tax                      $300.00
    Trust                     Net pay                $1,700.00

    EMPLOYEE
    Tarni Okafor

    PAY DATE
    18/11/2026                Superannuation          This pay

    HOURLY RATE               SG - Coastal             $231.15
    $26.32`;

  test("does not give its hourly rate to the table's super", () => {
    const { fields } = extractPayslip(SIDEBAR_PAYSLIP);
    expect(fields.superannuation.valueCents).toBe(23_115);
  });

  test('gives the employer that wraps under its label, not the row beside it', () => {
    const { fields } = extractPayslip(SIDEBAR_PAYSLIP);
    expect(fields.employerName.valueText).toBe(
      'The Trustee for Banksia Lane Veterinary Clinic Trust',
    );
  });

  test('is recognised when its lines are evenly spaced', () => {
    const payslip = extractPayslip(`
      Period start
      02/11/2026
      Position
      Night Porter      Wages          $2,000.00
      Period end        Gross pay      $2,000.00
      15/11/2026
      Pay date
      18/11/2026`);
    expect(listLineAmounts(payslip, 'earning')).toEqual([['base', 200_000]]);
  });
});

describe('details to the left of an amount', () => {
  test('do not make its row a dated earlier pay', () => {
    const { fields } = extractPayslip(`
      Payment history
      Date paid     18/11/2026      Net pay      $1,700.00`);
    expect(fields.netPay.valueCents).toBe(170_000);
  });

  test.each([
    ['in two cells', 'Position      Night Porter      Wages      $2,000.00'],
    ['in one cell', 'Tax code: Resident      Wages      $2,000.00'],
  ])('stay out of its label when printed %s', (_, text) => {
    expect(listLineAmounts(extractPayslip(text), 'earning')).toEqual([
      ['base', 200_000],
    ]);
  });

  test('include an unknown label that lines up with known ones', () => {
    const payslip = extractPayslip(`
      Crew          Weekend Relief    Wages          $2,000.00
      Employee      Tarni Okafor      Gross pay      $2,000.00
      Pay date      18/11/2026`);
    expect(listLineAmounts(payslip, 'earning')).toEqual([['base', 200_000]]);
  });

  test('exclude the payer and type of a contribution', () => {
    const payslip = extractPayslip(
      'Employee      Salary sacrifice      Hostplus      $100.00',
    );
    expect(listLineAmounts(payslip, 'deduction')).toEqual([
      ['salarySacrifice', 10_000],
    ]);
  });
});

describe('super', () => {
  test('is not the leave balance beside the name of its fund', () => {
    const { fields } = extractPayslip(`
      Year to date            Employer super               Balances
      Gross   $20,000.00      Fund      Coastal Super      Recreation   88.40
      Tax      $3,000.00      This pay        $231.15`);
    expect(fields.superannuation.valueCents).toBe(23_115);
  });

  test('is not a figure of the third panel when its title is a row lower', () => {
    const { fields } = extractPayslip(`
      Year to date                                         Balances
      Gross   $20,000.00      Employer super               Recreation   88.40
      Tax      $3,000.00      This pay        $231.15      Sick         30.00`);
    expect(fields.superannuation.valueCents).toBe(23_115);
  });

  test('does not take its label from a note in the panel on its left', () => {
    const { fields } = extractPayslip(`
      Year to date            Notes                Super
      Gross   $20,000.00      HELP debt declared   This pay     $231.15`);
    expect(fields.superannuation.valueCents).toBe(23_115);
  });

  test('is never a figure printed in hours', () => {
    const { fields } = extractPayslip(`
      Coastal Super      88.40 hrs
      Super             $231.15`);
    expect(fields.superannuation.valueCents).toBe(23_115);
  });
});
