import { STANDARD_POLICY } from '../../../../functions/domain/policies/index.js';
import { assessFile, findComponent } from '../../../support/assessment.js';
import { buildFortnights, buildLine } from '../../../support/builders.js';

const YTD_POLICY = { ...STANDARD_POLICY, variablePayMethod: 'ytd' };

function buildOvertime(label, ytdCents) {
  return buildLine({
    category: 'overtime',
    label,
    amountCents: 20_000,
    ytdCents,
  });
}

/** The last period is the 12th pay of the financial year. */
function assessOvertime(linesByPeriod) {
  const payslips = buildFortnights(linesByPeriod.map(lines => ({ lines })));
  return findComponent(
    assessFile(payslips, { policy: YTD_POLICY }),
    'overtime',
  );
}

test('year to date includes an item that the latest payslip does not print', () => {
  const overtime = assessOvertime([
    [
      buildOvertime('Overtime x1.5', 100_000),
      buildOvertime('Overtime x2.0', 480_000),
    ],
    [buildOvertime('Overtime x1.5', 120_000)],
  ]);

  expect(overtime.summary).toBe('$6,000.00 YTD ÷ 12 × 26');
});

test('year to date counts an item once when its label is misread', () => {
  const overtime = assessOvertime([
    [buildOvertime('Sunday penalty', 80_000)],
    [buildOvertime('Sundav penaltv', 100_000)],
    [buildOvertime('Sunday penalty', 120_000)],
  ]);

  expect(overtime.summary).toBe('$1,200.00 YTD ÷ 12 × 26');
});

test('the calculation names the items in a category', () => {
  const overtime = assessOvertime([
    [buildOvertime('Sunday penalty', 100_000)],
    [
      buildOvertime('SUNDAY PENALTY', 120_000),
      buildOvertime('Night shift', 20_000),
    ],
  ]);

  expect(overtime.calculationSteps).toContain(
    'Made up of Sunday penalty and Night shift',
  );
});
