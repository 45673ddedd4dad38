import { CONFIDENCE } from '../../../../functions/extraction/layout/index.js';
import { extractPayslip } from '../../../support/extract-payslip.js';

function readField(name, text, options) {
  return extractPayslip(text, options).fields[name]?.valueText;
}

describe('period and frequency', () => {
  test.each([
    ['09/11/2026 - 15/11/2026', 'weekly'],
    ['28 Dec – 10 Jan 2027', 'fortnightly'],
    ['19/10/2026 to 15/11/2026', 'fourWeekly'],
    ['16/11/2026 - 30/11/2026', 'halfMonthly'],
    ['01/02/2027 - 28/02/2027', 'monthly'],
    ['November 2026', 'monthly'],
  ])('reads the period %s as %s', (period, expected) => {
    expect(readField('payFrequency', `Pay period: ${period}`)).toBe(expected);
  });

  test('does not guess the frequency from hours', () => {
    expect(
      readField(
        'payFrequency',
        'Period ending 15/11/2026\nNormal   76.00   40.00   3040.00',
      ),
    ).toBeUndefined();
  });

  test('does not take "weekly hours" for the frequency', () => {
    expect(
      readField('payFrequency', 'Period ending 15/11/2026\nWeekly hours: 38'),
    ).toBeUndefined();
  });

  test('marks a frequency that disagrees with the period for checking', () => {
    const { fields } = extractPayslip(
      'Pay frequency: Weekly\nPay period: 02/11/2026 - 15/11/2026',
    );

    expect(fields.payFrequency.confidence).toBe(CONFIDENCE.uncertain);
  });

  test('marks a weekly pay with the hours of a fortnight for checking', () => {
    const { fields } = extractPayslip(
      'Week ending 15/11/2026\nNormal   76.00   40.00   3040.00',
    );

    expect(fields.payFrequency.confidence).toBe(CONFIDENCE.uncertain);
  });

  test('derives the first day from the last and the frequency', () => {
    expect(
      readField('periodStart', 'Pay advice for fortnight ended 15-NOV-2026'),
    ).toBe('2026-11-02');
  });

  test('derives the last day from the first and the frequency', () => {
    expect(readField('periodEnd', 'Fortnight starting 2 November 2026')).toBe(
      '2026-11-15',
    );
  });

  test('ends a fortnight with the later of its two weeks', () => {
    expect(
      readField(
        'periodEnd',
        'Week 1 ending 08/11/2026\nWeek 2 ending 15/11/2026',
      ),
    ).toBe('2026-11-15');
  });

  test('does not take the date of the super payment for the pay date', () => {
    expect(
      readField(
        'payDate',
        'Period: 02/11/2026 - 15/11/2026\nSuper will be paid to your fund on 25/11/2026',
      ),
    ).toBeUndefined();
  });

  test.each([
    ['From', 'periodStart'],
    ['Cut-off', 'periodEnd'],
  ])('reads a lone date after "%s" as %s, marked', (label, name) => {
    const { fields } = extractPayslip(
      `${label}: 09/11/2026\nPay date: 18/11/2026`,
    );

    expect(fields[name]).toMatchObject({
      valueText: '2026-11-09',
      confidence: CONFIDENCE.uncertain,
    });
  });

  test('does not take the print date for the pay date', () => {
    expect(
      readField(
        'payDate',
        'Period: 02/11/2026 - 15/11/2026\nPrinted: 17/11/2026',
      ),
    ).toBeUndefined();
  });

  test('reads a "Start date" beside the period as the start of employment', () => {
    expect(
      readField(
        'startDate',
        'Period: 02/11/2026 - 15/11/2026\nStart date: 02/11/2026',
      ),
    ).toBe('2026-11-02');
  });

  test('does not read the "Start date" of the period as the start of employment', () => {
    expect(
      readField('startDate', 'Start date: 02/11/2026\nEnd date: 15/11/2026'),
    ).toBeUndefined();
  });

  test('derives the end of a monthly period from its start', () => {
    const { fields } = extractPayslip(
      'Period start: 01/11/2026\nPay frequency: Monthly',
    );

    expect(fields.periodEnd.valueText).toBe('2026-11-30');
  });

  test('takes the second date of a combined label, and marks it', () => {
    const { fields } = extractPayslip(
      'Run / Pay Date    16.11.2026 / 18.11.2026',
    );
    expect(fields.payDate).toMatchObject({
      valueText: '2026-11-18',
      confidence: CONFIDENCE.uncertain,
    });
  });
});

describe('employer and employee', () => {
  test('does not take the ABN of a super fund', () => {
    expect(
      readField(
        'employerAbn',
        'Wattle Freight Pty Ltd\nFund: Coastal Super, ABN 65 714 394 898',
      ),
    ).toBeUndefined();
  });

  test('joins the legal name and a labelled trading name', () => {
    expect(
      readField(
        'employerName',
        'Employer: Wattle Holdings Pty Ltd\nTrading name: Quay Cafe',
      ),
    ).toBe('Wattle Holdings Pty Ltd trading as Quay Cafe');
  });

  test('reads an employer whose name begins with a label word', () => {
    expect(
      readField(
        'employerName',
        'Department of Coastal Affairs\nABN 51 824 753 556',
      ),
    ).toBe('Department of Coastal Affairs');
  });

  test('does not take the manager for the employee', () => {
    expect(
      readField(
        'employeeName',
        'Manager     Helen Marsh\n\nTarni Okafor\n8 Hill Rd',
      ),
    ).toBe('Tarni Okafor');
  });

  test('corrects a homoglyph in a name from OCR', () => {
    expect(
      readField('employeeName', "Employee: Declan 0'Halloran", {
        textSource: 'ocr',
      }),
    ).toBe("Declan O'Halloran");
  });

  test.each([
    ['Employment status: Permanent part-time', 'partTime'],
    ['Casual ordinary hours   20.00   40.00   800.00', 'casual'],
  ])('reads the employment basis from "%s"', (text, expected) => {
    expect(readField('employmentBasis', text)).toBe(expected);
  });

  test('marks the only ABN when it is alone under a table of super funds', () => {
    const { fields } = extractPayslip(
      'Meridale Super Fund    1,640.96\nABN 51 824 753 556',
    );
    expect(fields.employerAbn).toMatchObject({
      valueText: '51824753556',
      confidence: CONFIDENCE.uncertain,
    });
  });
});
