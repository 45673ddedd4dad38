import { CONFIDENCE } from '../../../../functions/extraction/layout/index.js';
import { extractPayslip } from '../../../support/extract-payslip.js';

describe('employer', () => {
  test.each([
    [
      'Thank you for working with Wattle Freight Pty Ltd',
      'Wattle Freight Pty Ltd',
    ],
    ['Your employer is Wattle Freight Pty Ltd', 'Wattle Freight Pty Ltd'],
    ['Primary Employer Wattle Freight Pty Ltd', 'Wattle Freight Pty Ltd'],
    ['Wattle Freight - North Pty Ltd', 'Wattle Freight - North Pty Ltd'],
    ['Super Fresh Grocers Pty Ltd', 'Super Fresh Grocers Pty Ltd'],
    ['J & M Kowalski\nABN 51 824 753 556\nPaid by EFT', 'J & M Kowalski'],
    [
      'Employer\nName: Peter Harlow\nEmployee\nName: Tarni Okafor',
      'Peter Harlow',
    ],
  ])('is read from %j', (text, expected) => {
    expect(extractPayslip(text).fields.employerName.valueText).toBe(expected);
  });

  test('is the labelled employer, not the labelled organisation', () => {
    const { fields } = extractPayslip(`
      Organisation      Pathology Services
      Legal employer    Darling Plains Health Network`);

    expect(fields.employerName.valueText).toBe('Darling Plains Health Network');
  });

  test('joins a wrapped name, marked', () => {
    const { fields } = extractPayslip('Company\nWattle Mutual\nInsurance Ltd');

    expect(fields.employerName).toMatchObject({
      valueText: 'Wattle Mutual Insurance Ltd',
      confidence: CONFIDENCE.uncertain,
    });
  });

  test('does not join the brand over the legal name', () => {
    const { fields } = extractPayslip(
      'Wattle Freight Group\nWattle Freight Pty Ltd',
    );

    expect(fields.employerName.valueText).toBe('Wattle Freight Pty Ltd');
  });

  test('joins the line over a legal name, marked', () => {
    const { fields } = extractPayslip(
      'Southern Cross Transport\nHoldings Pty Ltd',
    );

    expect(fields.employerName).toMatchObject({
      valueText: 'Southern Cross Transport Holdings Pty Ltd',
      confidence: CONFIDENCE.uncertain,
    });
  });
});

describe('employee', () => {
  test('is the "Name" that follows a captioned company name', () => {
    const { fields } = extractPayslip(
      'COMPANY\nWattle Freight Pty Ltd\nNAME\nTarni Okafor',
    );

    expect(fields.employeeName.valueText).toBe('Tarni Okafor');
  });

  test.each([
    'Tarni Okafor, Senior Associate',
    "Tarni Okafor's payslip",
    'T Okafor\n8 Hill Rd\n\nTarni Okafor',
    'Name  Tarni Okafor\n\nEmployee Share Plan     13.40',
    'Employee\nTarni\nOkafor',
    'Open daily at 12 King St Newtown\nPayslip - Tarni Okafor',
  ])('is read from %j', text => {
    expect(extractPayslip(text).fields.employeeName.valueText).toBe(
      'Tarni Okafor',
    );
  });

  test('has a surname that is also a payroll word', () => {
    expect(extractPayslip('Tarni Banks').fields.employeeName.valueText).toBe(
      'Tarni Banks',
    );
  });

  test('joins a wrapped surname, marked', () => {
    const { fields } = extractPayslip('Employee\nTarni Frances\nOkafor');

    expect(fields.employeeName).toMatchObject({
      valueText: 'Tarni Frances Okafor',
      confidence: CONFIDENCE.uncertain,
    });
  });

  test('ends where the column of the next label begins', () => {
    const { fields } = extractPayslip(
      'Employee     Position\nTarni Okafor Stylist',
    );

    expect(fields.employeeName.valueText).toBe('Tarni Okafor');
  });

  test('is the greeted person, not the sender of an email', () => {
    const { fields } = extractPayslip(
      'Peter Voss\n\nLeilani Nakamura\n\nHi Leilani,\n\nRegards,\nPeter Voss',
    );
    expect(fields.employeeName.valueText).toBe('Leilani Nakamura');
  });

  test('is marked when printed in lower case', () => {
    const { fields } = extractPayslip('Employee: tarni okafor');

    expect(fields.employeeName).toMatchObject({
      valueText: 'tarni okafor',
      confidence: CONFIDENCE.doubtful,
    });
  });
});
