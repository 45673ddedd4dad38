import { CONFIDENCE } from '../../../../functions/extraction/layout/index.js';
import { extractText } from '../../../support/extract-text.js';

test('takes the gross that the other earnings sum to', () => {
  const [{ values }] = extractText(
    'other',
    `
    Statement of earnings 2025/26
    Salary and wages               $80,000.00
    Overtime                        $5,000.00
    Gross earnings for the year    $85,000.00
    Income tax deducted            $18,000.00`,
  );
  expect(values.grossPay).toBe('85000.00');
});

test('prefers the full name to a greeting with two given names', () => {
  const [{ values }] = extractText(
    'other',
    `
    Mei Ling Sandhu
    18 Banksia Road
    Bayswater WA 6053

    Statement of earnings 2025/26
    Dear Mei Ling,
    Gross payments    $85,000.00`,
  );
  expect(values.employeeName).toBe('Mei Ling Sandhu');
});

test('confirms a profit that balances a two-sided account', () => {
  const [{ fields }] = extractText(
    'other',
    `
    Income and expenditure account for the year ended 30 June 2026

    Expenditure                  Income
    Materials     70,000.00      Work done       190,000.00
    Rent          40,000.00      Call-out fees    10,000.00
    Net profit    90,000.00      Total income    200,000.00
    Total        200,000.00`,
  );
  expect(fields.businessNet).toMatchObject({
    valueCents: 9_000_000,
    confidence: CONFIDENCE.verified,
  });
});
