import { extractPayslip } from '../../../support/extract-payslip.js';

test('takes the second date of a combined label, and marks it', () => {
  const { fields } = extractPayslip(
    'Run / Pay Date    16.11.2026 / 18.11.2026',
  );
  expect(fields.payDate).toMatchObject({
    valueText: '2026-11-18',
    confidence: 0.6,
  });
});

test('marks the category of penalties that are paid on leave', () => {
  const { lines } = extractPayslip(`
    Ordinary hours            3,000.00
    Penalty Rates on Leave      200.00
    Gross pay                 3,200.00
    Tax                         700.00
    Net pay                   2,500.00`);
  expect(lines[1]).toMatchObject({ category: 'overtime', confidence: 0.6 });
});

test('prefers the greeted person to the sender of an email', () => {
  const { fields } = extractPayslip(
    'Peter Voss\n\nLeilani Nakamura\n\nHi Leilani,\n\nRegards,\nPeter Voss',
  );
  expect(fields.employeeName.valueText).toBe('Leilani Nakamura');
});

test('marks the only ABN when it is alone under a table of super funds', () => {
  const { fields } = extractPayslip(
    'Meridale Super Fund    1,640.96\nABN 51 824 753 556',
  );
  expect(fields.employerAbn).toMatchObject({
    valueText: '51824753556',
    confidence: 0.6,
  });
});
