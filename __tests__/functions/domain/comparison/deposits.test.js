import {
  listDocumentItems,
  listPeriodItems,
} from '../../../../functions/domain/comparison/index.js';
import { assessFile } from '../../../support/assessment.js';
import { buildBankStatement, buildPayslip } from '../../../support/builders.js';

describe.each([
  ['a pay period', listPeriodItems],
  ['a payslip', listDocumentItems],
])('the bank deposits of %s', (itemName, listItems) => {
  function getDepositCents(transaction) {
    const documents = [
      buildPayslip(),
      buildBankStatement({ transactions: [transaction] }),
    ];
    const { depositMatches, ...assessment } = assessFile(documents);
    const [item] = listItems({ assessment, documents, depositMatches });
    return item.figures.deposits;
  }

  test('show a matched credit', () => {
    expect(getDepositCents({ amountCents: 210_000 })).toBe(210_000);
  });

  test.each([
    [
      'a self-transfer equal to net pay',
      { description: 'Transfer from savings' },
    ],
    ['a credit of another amount', { amountCents: 205_000 }],
  ])('omit %s', (description, transaction) => {
    expect(getDepositCents(transaction)).toBeNull();
  });
});
