import { getCheckStatus } from '../../../support/assessment.js';
import { buildBankStatement, buildPayslip } from '../../../support/builders.js';

// The only credit is not the payslip's net pay.
function getDepositStatus(confidences) {
  const statement = buildBankStatement({
    confidences,
    transactions: [{ amountCents: 270_000 }],
  });
  return getCheckStatus('depositMissing', [buildPayslip(), statement]);
}

test('does not call a deposit missing from a partly read statement', () => {
  expect(getDepositStatus({ periodEnd: 0.6, closingBalance: 0.6 })).toBe(
    'notRun',
  );
});

test.each(['periodEnd', 'closingBalance'])(
  'flags a missing deposit when only %s is uncertain',
  name => {
    expect(getDepositStatus({ [name]: 0.6 })).toBe('flagged');
  },
);
