import { CONFIDENCE } from '../../../../functions/extraction/layout/index.js';
import { extractPayslip } from '../../../support/extract-payslip.js';

const PAY = `
  Salary        3,000.00
  Overtime        400.00
  Gross pay     3,400.00
  Tax             700.00
  Net pay       2,700.00`;

function getConfidence(name, text) {
  return extractPayslip(text).fields[name].confidence;
}

describe('totals', () => {
  test('does not verify a column of zeros', () => {
    expect(
      getConfidence('grossPay', 'Gross   0.00\nTax     0.00\nNet     0.00'),
    ).toBe(CONFIDENCE.uncertain);
  });

  test('does not take a second printing of gross for net pay', () => {
    const { fields } = extractPayslip(`
      Salary      3,000.00
      Overtime      400.00
      Total       3,400.00`);

    expect(fields.netPay).toBeUndefined();
  });

  test('marks totals that balance but are far larger than the earnings', () => {
    const text = `
      Salary       3,000.00
      Gross       30,000.00
      Tax          6,000.00
      Net         24,000.00`;

    expect(getConfidence('grossPay', text)).toBe(CONFIDENCE.uncertain);
  });

  test('marks a labelled total that is far from balancing', () => {
    expect(
      getConfidence(
        'grossPay',
        'Gross   30,000.00\nTax        600.00\nNet      2,400.00',
      ),
    ).toBe(CONFIDENCE.uncertain);
  });

  test('marks a gross that leaves out an allowance paid after tax', () => {
    const text = `
      Salary           3,000.00
      Gross            3,000.00
      Tax                600.00
      Meal allowance      50.00
      Net              2,450.00`;

    expect(getConfidence('grossPay', text)).toBe(CONFIDENCE.uncertain);
  });

  test('marks digital earnings that do not add up', () => {
    const { lines } = extractPayslip(PAY.replace('  400.00', '  460.00'));

    expect(lines[1]).toMatchObject({
      amountCents: 46_000,
      confidence: CONFIDENCE.uncertain,
    });
  });
});

describe('unknown labels', () => {
  test('finds gross as the sum of the earnings', () => {
    const { fields } = extractPayslip(PAY.replace('Gross pay', 'All up   '));

    expect(fields.grossPay.valueCents).toBe(340_000);
  });

  test('takes the largest whole-dollar outgoing for tax, marked', () => {
    const { fields } = extractPayslip(PAY.replace('Tax', 'ZQ7'));

    expect(fields.taxWithheld).toMatchObject({
      valueCents: 70_000,
      confidence: CONFIDENCE.uncertain,
    });
  });

  test('marks tax when the line after it may be a study loan', () => {
    const text = `
      Gross     3,000.00
      Tax         600.00
      ZQ7          80.00
      Net       2,320.00`;

    expect(getConfidence('taxWithheld', text)).toBe(CONFIDENCE.uncertain);
  });
});

describe('year-to-date gross', () => {
  test('is the stated row and not a total of earlier pays', () => {
    const { fields } = extractPayslip(`
                         Gross        Tax         Net
      Until now      27,000.00   5,400.00   21,600.00
      This pay        3,000.00     600.00    2,400.00
      Year to date   30,000.00   6,000.00   24,000.00`);

    expect(fields.ytdGross.valueCents).toBe(3_000_000);
  });

  test('is marked when it is printed with two different values', () => {
    expect(
      getConfidence(
        'ytdGross',
        `${PAY}\n  Gross YTD    34,000.00\n  YTD gross    30,600.00`,
      ),
    ).toBe(CONFIDENCE.uncertain);
  });

  test('is marked when an unknown column is exactly a year of this pay', () => {
    const text = `
                  Latest    Projected
      Gross     3,000.00    78,000.00
      Tax         600.00    15,600.00
      Net       2,400.00    62,400.00`;

    expect(getConfidence('ytdGross', text)).toBe(CONFIDENCE.uncertain);
  });

  test('is not taken from the base of a percentage', () => {
    const { fields } = extractPayslip(
      'Commission (2% of $90,000.00)     $1,800.00',
    );

    expect(fields.ytdGross).toBeUndefined();
  });

  test('is summed from lines that have hours and a rate', () => {
    const { fields } = extractPayslip(
      'Year to date\nOrdinary   760.00   40.00   30,400.00',
    );

    expect(fields.ytdGross.valueCents).toBe(3_040_000);
  });
});
