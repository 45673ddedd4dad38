import { readdirSync, readFileSync } from 'node:fs';
import { extractPayslip } from '../../../support/extract-payslip.js';

// Every fixture prints the same pay in a different layout.
const FIXTURE_DIRECTORY = new URL(
  '../../../fixtures/payslip-layouts/',
  import.meta.url,
);

function sumLines(lines) {
  const sums = {};
  for (const { type, category, amountCents } of lines.filter(
    line => line.type !== 'tax',
  )) {
    const key = type === 'earning' ? category : type;
    sums[key] = (sums[key] ?? 0) + amountCents;
  }
  return sums;
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', fileName => {
  const text = readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8');

  test('reads every field', () => {
    const { fields } = extractPayslip(text);

    expect(
      Object.fromEntries(
        Object.values(fields).map(field => [field.name, field.valueText]),
      ),
    ).toMatchObject({
      employerName: expect.stringMatching(/^Wattle Freight Pty Ltd$/i),
      employerAbn: '51824753556',
      employeeName: expect.stringMatching(
        /^(?:(?:M[rs] )?Tarni Okafor|Okafor,? Tarni)$/i,
      ),
      periodStart: '2026-11-02',
      periodEnd: '2026-11-15',
      payDate: '2026-11-18',
      payFrequency: 'fortnightly',
      grossPay: '3450.00',
      taxWithheld: '700.00',
      netPay: '2725.00',
      ytdGross: '34100.00',
      superannuation: '370.80',
    });
  });

  test('reads the earnings and deductions', () => {
    expect(sumLines(extractPayslip(text).lines)).toEqual({
      base: 304_000,
      overtime: 36_000,
      allowance: 5_000,
      deduction: 2_500,
    });
  });
});
