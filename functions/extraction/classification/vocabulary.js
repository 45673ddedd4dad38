import { compilePhrases } from '../forms/phrases.js';

/** Phrases that are typical of one kind of document and rare in the others. */
export const KIND_CUES = compilePhrases(
  {
    payslip: `payslip, pay advice, pay period, pay date, payment date, date paid,
      net pay, gross pay, this pay, ytd, year to date, pay frequency, pay run,
      ordinary hours, hourly rate, annual leave, personal leave, leave balance,
      leave balances, total earnings, take home, period ending, hours, units,
      entitlements, net payment, pay point`,
    bankStatement: `opening balance, closing balance, statement period,
      statement number, account statement, statement of account, account number,
      transaction history, transaction details, brought forward, debit, credit,
      withdrawals, deposits, money in, money out, total debits, total credits,
      account holder, available balance, available funds, direct debit, bpay,
      direct credit, eftpos, atm, osko, card purchase, value date, transfer to`,
    taxReturn: `tax return, individual tax return, company tax return,
      trust tax return, partnership tax return, notice of assessment,
      taxable income, tax on taxable income, your taxable income, medicare levy,
      tax offsets, tax agent, income year, work related, gross interest,
      managing tax affairs, payg instalments, business income, salary or wages,
      total profit or loss, income or loss, main business, assessed tax,
      result of this notice, outcome of this notice, tax payable, spouse`,
    other: `income statement, tax ready, payment summary, lump sum payment,
      reportable fringe benefits, reportable employer, payer details,
      payee details, total gross amount, period of payment, profit and loss,
      gross profit, net profit, operating expenses, trading income,
      operating profit, bank fees, advertising, to whom it may concern,
      confirmation of employment, offer of employment, yours sincerely,
      yours faithfully, kind regards, this letter, has been employed,
      is employed, probation, human resources, pleased to offer`,
  },
  { isExact: true },
);
