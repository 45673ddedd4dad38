import { CONFIDENCE } from '../../../../functions/extraction/layout/index.js';
import {
  extractPayslip,
  listLineAmounts,
} from '../../../support/extract-payslip.js';

describe('earnings categories', () => {
  function extractSecondLine(line) {
    return extractPayslip(`
      Earnings                               Hours     Rate     Amount
      Ordinary hours                         76.00    40.00   3,040.00
      ${line}`).lines[1];
  }

  test.each([
    ['Annual Leave', 'base'],
    ['Casual Loading 25%', 'base'],
    ['Public Holiday Not Worked', 'base'],
    ['OT Worked', 'overtime'],
    ['Sun Loading 75%', 'overtime'],
    ['Overtime (exempt from super)', 'overtime'],
    ['Overtime Meal Allowance', 'allowance'],
    ['Leading Hand', 'allowance'],
    ['Sales Commision', 'commission'],
    ['STI Payment', 'bonus'],
    ['Annual Leave Loading', 'other'],
    ['Overtime Back Pay', 'other'],
    ['Government Paid Parental Leave', 'other'],
    ['GPPL', 'other'],
    ['Paid Parental Leave', 'base'],
    ['Annual Leave Cashed Out', 'other'],
    ['Loading on Annual Leave', 'other'],
    ['Loading - Casual', 'base'],
    ['Sat Casual Loading', 'overtime'],
    ['In Charge of Shift Allowance', 'allowance'],
    ['FY26 Bonus', 'bonus'],
  ])('counts "%s" as %s', (label, expected) => {
    expect(extractSecondLine(`${label.padEnd(58)}120.00`).category).toBe(
      expected,
    );
  });

  test.each([
    ['base', '40.00     304.00'],
    ['overtime', '90.00     684.00'],
  ])('counts a public holiday as %s by its rate', (expected, figures) => {
    expect(
      extractSecondLine(`${'Public holiday'.padEnd(40)}7.60    ${figures}`)
        .category,
    ).toBe(expected);
  });

  test('marks only the line whose category is a guess', () => {
    const { lines } = extractPayslip(`
      Ordinary hours      3,040.00
      ZQ7 Special           120.00
      Gross pay           3,160.00`);

    expect(lines.map(line => line.confidence)).toEqual([
      CONFIDENCE.verified,
      CONFIDENCE.uncertain,
    ]);
  });

  test('takes gross with no earnings lines for base pay, marked for checking', () => {
    const { lines } = extractPayslip('Gross pay   $3,000.00');

    expect(lines).toMatchObject([
      {
        category: 'base',
        amountCents: 300_000,
        confidence: CONFIDENCE.uncertain,
      },
    ]);
  });
});

describe('earnings amounts', () => {
  test('keeps hours × rate when its rate plus the line above equals it by chance', () => {
    const payslip = extractPayslip(`
      Normal time     6.00    45.00    270.00
      Normal time     7.00    45.00    315.00`);

    expect(listLineAmounts(payslip, 'earning')).toEqual([
      ['base', 27_000],
      ['base', 31_500],
    ]);
  });

  test('come from the column that adds up to gross, whatever its heading', () => {
    const payslip = extractPayslip(`
      Item          Accrued     Balance
      Salary       3,000.00    9,000.00
      Overtime       400.00      900.00

      Gross pay: $3,400.00`);

    expect(listLineAmounts(payslip, 'earning')).toEqual([
      ['base', 300_000],
      ['overtime', 40_000],
    ]);
  });
});

describe('gross pay', () => {
  const SACRIFICE_IN_EARNINGS = `
    Earnings               Amount
    Salary               3,000.00
    Salary sacrifice      -200.00
    Gross pay            2,800.00
    Tax                    500.00
    Net pay              2,300.00`;

  test('is stated before salary sacrifice', () => {
    expect(
      extractPayslip(SACRIFICE_IN_EARNINGS).fields.grossPay.valueCents,
    ).toBe(300_000);
  });

  test('has a sacrifice among the earnings as a pre-tax deduction', () => {
    expect(extractPayslip(SACRIFICE_IN_EARNINGS).lines.at(-1)).toMatchObject({
      type: 'deduction',
      category: 'salarySacrifice',
      amountCents: 20_000,
      isPreTax: true,
    });
  });

  test('includes a sacrifice that only the super table prints', () => {
    const { fields } = extractPayslip(`
      Salary        3,000.00
      Gross pay     2,800.00
      Tax             500.00
      Net pay       2,300.00

      Superannuation      Amount
      Salary sacrifice    200.00`);

    expect(fields.grossPay.valueCents).toBe(300_000);
  });

  test('leaves out a reimbursement that the printed total includes', () => {
    const { fields } = extractPayslip(`
      Salary                   3,000.00
      Expense reimbursement       91.30
      Total payments           3,091.30
      Tax                        600.00
      Net pay                  2,491.30`);

    expect(fields.grossPay.valueCents).toBe(300_000);
  });

  test('is the smaller figure under unknown column headings', () => {
    const { fields } = extractPayslip(`
                   Aggregate      Latest
      Gross        30,000.00    3,000.00
      Tax           6,000.00      600.00
      Net          24,000.00    2,400.00`);

    expect(fields.grossPay.valueCents).toBe(300_000);
  });
});

describe('tax, deductions and payments', () => {
  function extractWithStudyLoan(netText) {
    return extractPayslip(`
      Gross      3,000.00
      Tax          600.00
      STSL          80.00
      Net        ${netText}`);
  }

  test('adds a study loan that is withheld beside tax', () => {
    expect(extractWithStudyLoan('2,320.00').fields.taxWithheld.valueCents).toBe(
      68_000,
    );
  });

  test('does not add a study loan that tax already includes', () => {
    expect(extractWithStudyLoan('2,400.00').fields.taxWithheld.valueCents).toBe(
      60_000,
    );
  });

  test('counts "Tax on bonus" as tax', () => {
    const { fields } = extractPayslip(`
      Gross          4,000.00
      PAYG             600.00
      Tax on bonus     320.00
      Net            3,080.00`);

    expect(fields.taxWithheld.valueCents).toBe(92_000);
  });

  test('does not read a member number as a member contribution', () => {
    const { fields } = extractPayslip(
      'Coastal Super, member 840825   Contribution   $255.67',
    );

    expect(fields.superannuation.valueCents).toBe(25_567);
  });

  test('does not take net pay from unlabelled figures of the panel beside it', () => {
    const { fields } = extractPayslip(`
      Gross   3,000.00      Gross YTD      Tax YTD
      Net     2,400.00      30,000.00     6,000.00`);

    expect(fields.netPay.valueCents).toBe(240_000);
  });

  test('categorises the deductions that are commitments', () => {
    const payslip = extractPayslip(`
      Deductions             Amount
      Nov Lease Post Tx      215.48
      Child Support          150.00
      Garnishee Order         40.00
      Uniform                  9.00`);

    expect(listLineAmounts(payslip, 'deduction')).toEqual([
      ['novatedLease', 21_548],
      ['childSupport', 15_000],
      ['garnishee', 4_000],
      ['other', 900],
    ]);
  });

  test('lists the parts of a net pay that is split over accounts', () => {
    const payslip = extractPayslip(`
      Gross      3,000.00
      Tax          600.00
      Net pay    2,400.00

      Paid into                 Amount
      997-941 ****7557        2,150.00
      993-905 ****5930          250.00`);

    expect(listLineAmounts(payslip, 'payment')).toEqual([
      [null, 215_000],
      [null, 25_000],
    ]);
  });

  test('leaves salary sacrifice out of employer super', () => {
    const { fields } = extractPayslip(`
      Gross pay    3,000.00

      Superannuation          Amount
      Salary sacrifice        200.00
      Coastal Fund            360.00
      Total                   560.00`);

    expect(fields.superannuation.valueCents).toBe(36_000);
  });

  test('does not take a package that includes super for the annual salary', () => {
    const { fields } = extractPayslip(
      'Total package including super: $102,312.00 per year',
    );

    expect(fields.annualSalary).toBeUndefined();
  });
});
