import { compilePhrases } from '../text/index.js';

export const COLUMN_HEADINGS = compilePhrases({
  date: `date, transaction date, trans date, txn date, tran date, posted, posted date,
    post date, posting date, date posted, processed, process date, processed date,
    date processed, value date, effective, effective date, eff date, entry date, booking date,
    settled, settlement date, date and time, date time, date of transaction, when, day,
    booked, cleared`,
  description: `description, details, transaction, transactions, particulars,
    transaction details, transaction description, description of transaction,
    details of transaction, narration, narrative, memo, payee, merchant, activity, item, what,
    remarks, counterparty, desc`,
  reference: `reference, ref, ref no, type, transaction type, code, cheque no,
    chq no, serial, receipt, card, time, status, currency, foreign amount,
    original amount, foreign currency, rate, method, channel, account,
    notes, no, seq, id, local amount`,
  category: 'category, categories, tags',
  fee: 'fee, fees, fee amount, bank fee, transaction fee, fees and charges',
  debit: `debit, debits, debit amount, amount debited, debited, dr, withdrawal, withdrawals,
    withdrawal amount, withdrawn, money out, paid out, out, funds out, cash out, amount out,
    payments, payments out, outgoing, outgoings, outflow, outflows, spent, spend, spending,
    charges, purchases, decrease, taken out, subtracted`,
  credit: `credit, credits, credit amount, amount credited, credited, cr, deposit, deposits,
    deposit amount, deposited, money in, paid in, in, funds in, cash in, amount in,
    payments in, receipts, incoming, incomings, inflow, inflows, received, lodgements,
    increase, added`,
  amount: `amount, amt, transaction amount, net amount, value, movement, change, total,
    debit credit, credit debit, debits credits, credits debits, dr cr, cr dr,
    in out, money in out, withdrawals deposits, deposits withdrawals`,
  balance: `balance, bal, running balance, running bal, running total,
    account balance, ledger balance, closing balance, daily balance,
    new balance, balance after, available balance, end of day balance, end of day`,
});

const OPENING_PHRASES = `opening balance, opening bal, open balance,
  statement opening balance, previous balance, previous closing balance,
  previous statement balance, last statement balance, starting balance,
  start balance, beginning balance, balance at start, balance at the start,
  balance at beginning, balance from last statement, prior balance,
  balance from previous statement, you started with, started with,
    balance last statement, funds at start,
    opening funds, opening position`;
const CLOSING_PHRASES = `closing balance, closing bal, close balance,
  statement closing balance, ending balance, end balance, final balance,
  balance at end, balance at the end, balance at close, statement balance,
  you ended with, ended with, you finished with, finished with,
    balance this statement, funds at end,
    closing funds, closing position`;
const BROUGHT_FORWARD_PHRASES = `brought forward, balance brought forward,
  balance forward, balance bf, balance bfwd, bal bf, bal bfwd, brought fwd,
  balance brought fwd, carried forward from previous page`;
const CARRIED_FORWARD_PHRASES = `carried forward, balance carried forward,
  balance cf, balance cfwd, bal cf, bal cfwd, carried fwd, balance carried fwd,
  sub total carried forward`;
const TOTAL_DEBIT_PHRASES = `total debits, total withdrawals, total money out,
  total paid out, total out, total payments, total spent, debit turnover`;
const TOTAL_CREDIT_PHRASES = `total credits, total deposits, total money in,
  total paid in, total in, total receipts, total received, credit turnover`;

/** Rows of the table that are not transactions. */
export const ROW_LABELS = compilePhrases({
  opening: OPENING_PHRASES,
  closing: `${CLOSING_PHRASES}, transaction totals closing balance,
    totals at end of period`,
  broughtForward: BROUGHT_FORWARD_PHRASES,
  carriedForward: CARRIED_FORWARD_PHRASES,
  interim: `end of day balance, daily balance, balance as at, balance at,
    balance on, balance at end of day`,
  total: `${TOTAL_DEBIT_PHRASES}, ${TOTAL_CREDIT_PHRASES}, totals, total for,
    total at, total of, total this, total fees, total interest, total amount,
    total transactions, transaction totals, transaction total, page total,
    page totals, sub total, sub totals, period totals, statement totals,
    daily total, day total, monthly total, net movement, net change, net for,
    week total, weekly total, month total,
    available balance, available funds, current balance`,
});

/** Labels that a merchant's name can begin with, so they must fill the row. */
export const WHOLE_ROW_LABELS = compilePhrases({
  opening: 'opening',
  closing: 'closing, new balance',
  broughtForward: 'bf, bfwd',
  carriedForward: 'cf, cfwd',
  interim: 'balance',
  total: 'total, turnover',
});

export const SECTION_HEADINGS = compilePhrases({
  excluded: `pending, pending transactions, pending authorisations, uncleared,
    authorisations, outstanding authorisations, not yet processed, upcoming,
    scheduled payments, scheduled transfers, future payments, regular payments,
    coming up, fee summary, fees summary, summary of fees, interest rates,
    transaction fee summary, fees and charges summary, interest summary,
    interest rate summary, daily balances, daily balance summary, daily ending balance,
    daily closing balances, end of day balances,
    spending summary, spending by category, other accounts, your other accounts`,
  posted: `transactions, posted, cleared, completed, processed transactions,
    transaction history, transaction details, account activity`,
  credit: `deposits, credits, money in, payments in, paid in, incoming,
    receipts`,
  debit: `withdrawals, debits, money out, payments out, paid out, outgoing,
    purchases, card purchases, payments and withdrawals, fees and charges`,
});

/** Words that give the direction of a section that they head, or of a row whose cell they fill. */
export const DIRECTION_WORDS = compilePhrases(
  {
    credit: `deposit, deposits, credits, money in, paid in, transfers in, incoming,
    received, payments received, income`,
    debit: `withdrawal, withdrawals, debits, money out, paid out, transfers out,
    outgoing, sent, spent, spending, payments, purchase, purchases, fees, charges,
    card transactions, bills`,
  },
  { isExact: true },
);

/** Words of a description that imply its direction when no sign is printed. */
export const CREDIT_HINTS = compilePhrases(
  {
    credit: `salary, wages, payroll, net pay, deposit, direct credit, refund,
      reversal, return, rebate, from, received, credit interest, dividend,
      interest paid, interest earned, merchant credit, cashback, income`,
  },
  { isExact: true },
);
export const DEBIT_HINTS = compilePhrases(
  {
    debit: `pos, eftpos, purchase, debit, ddr, bpay, withdrawal, wdl, atm, fee,
      charge, to`,
  },
  { isExact: true },
);

/** Labels that only a credit card or a loan prints. */
export const LIABILITY_LABELS = compilePhrases({
  liability: `minimum payment, minimum repayment, minimum amount due, payment due,
    balance owing, amount owing, credit card statement, loan statement,
    loan account, loan balance`,
});

export const SUMMARY_LABELS = compilePhrases({
  opening: `${OPENING_PHRASES}, opening`,
  closing: `${CLOSING_PHRASES}, closing, new balance`,
  broughtForward: BROUGHT_FORWARD_PHRASES,
  carriedForward: CARRIED_FORWARD_PHRASES,
  interim: 'balance as at, balance as of, balance at, balance on',
  totalDebits: TOTAL_DEBIT_PHRASES,
  totalCredits: TOTAL_CREDIT_PHRASES,
});

export const PERIOD_LABELS = compilePhrases({
  period: `period, statement period, statement dates, statement for,
    statement covers, period covered, covering, date range, dates, showing,
    transactions for, transactions between, statement`,
  start: `from, from date, date from, start date, period start, period from,
    period start date, period beginning, statement from, statement starts,
    statement start, statement start date, statement begins, opening date,
    starts, begins, first day, first date, commencing, beginning`,
  end: `to, to date, date to, end date, period end, period to, period end date,
    period ending, period ended, statement to, statement ends, statement end,
    statement end date, closing date, ends, last day, last date, ending, until`,
  issued: `statement date, date of issue, issue date, issued, as at, printed,
    generated`,
  unrelated: `next statement, previous statement, last statement, offer,
    interest period, financial year, next statement period`,
});

export const HOLDER_LABELS = compilePhrases({
  holder: `account name, account names, account holder, account holders, account holder name,
    account title, account owner, account owners, name of account, name on account,
    in the name of, customer, customer name, customer names, client, client name, member,
    members, member name, holder, holders, owner, prepared for, statement for, issued to,
    held by, name, names, account details, hi, hello, dear, borrower, borrowers, cardholder,
    cardholder name, primary cardholder, ac name, acct name, applicant, in account with,
    for the account of, account held by, depositor, member names, acct holder`,
  unrelated: `product name, branch name, bank name, customer number, customer id,
    customer service, customer care, client number, member number, member no`,
});
