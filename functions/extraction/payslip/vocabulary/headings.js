import { compilePayTerms } from './phrases.js';

export const COLUMN_HEADINGS = compilePayTerms({
  hours: `hours, hrs, units, unit, qty, quantity, days, hours/units, units/hours, hrs/units, hrs/qty,
    qty/hrs, hours/qty, no/hrs, hours worked, hours paid, total hours, total hrs, number, fte/hours, time, kms`,
  rate: `rate, pay rate, hourly rate, calc rate, unit rate, unit price, rate/hr, rate per hour,
    base rate, per hour, price, rate/unit, each`,
  period: `this pay, this period, this pay period, this payslip, this run, this pay run, current,
    current pay, current period, current amount, current value, current values, current pay totals,
    period, period amount, period total, t/pay, this week, this fortnight, this month,
    amount this pay, this pay amount, fortnight, month, now, current fortnight, current week,
    current month, this f/n, this time, this payment, pay period amount`,
  periodToDate: 'ptd, period to date, mtd, month to date',
  amount: `amount, amt, value, total, totals, line total, amount aud, aud, pay, paid, gross,
    gross amount, total amount, payment, contribution, extension, subtotal, subtotals, credited, earned, payable`,
  earning: 'payments, earnings, additions, credit',
  deduction: 'deductions, deduction, debit',
  ytd: `ytd, fytd, year to date, yr to date, to date, ytd amount, ytd amt, amount ytd, ytd value,
    ytd values, ytd total, ytd totals, total ytd, ytd pay totals, ytd earnings, ytd aud,
    year to date amount, year to date total, financial year, this financial year, fin year,
    financial year to date, financial ytd, fy to date, fy total, this fy, this year, tax year,
    tax year to date, year, year so far, cumulative, accumulated, progressive, running total,
    since 1 july, carried forward, fy so far, so far this year, new ytd, total to date, c/fwd`,
  type: 'type, category, class, pay type',
  description: `description, details, item, pay item, component, particulars, element, code, pay code`,
  ignored: `balance, bal, accrued, taken, used, opening, closing, entitlement, ytd hours, ytd hrs,
    hours ytd, ytd units, factor, multiplier, mult, loading, percent, base, annual, annualised,
    per annum, qtd, quarter to date, this quarter, last pay, previous,
    previous pay, prior period, last period, previous period, last month, change, variance,
    brought forward, b/fwd, previous ytd, prior ytd, opening ytd, previous pays, last year,
    previous year, prior year, life to date, last week, last fortnight, previous week,
    previous fortnight, previous month, difference, yearly, per year, annual equivalent`,
});

/** A heading belongs to the first of these with a phrase in it: "Leave payments" are earnings. */
export const SECTION_RULES = [
  [
    'history',
    'history, previous pays, recent pays, earlier pays, previous payslips, recent payslips',
  ],
  [
    'earning',
    'leave payments, leave paid, paid leave, taxable earnings, before tax earnings',
  ],
  [
    'leave',
    `leave, balances, accruals, quota, quotas, absence, time off, entitlement balance`,
  ],
  [
    'reimbursement',
    `reimbursement, expenses repaid, expense claims, after tax allowances, after tax additions,
    non taxable allowances, non taxable earnings, non taxable payments`,
  ],
  ['tax', 'tax deducted, statutory deductions'],
  [
    'deduction',
    'deduction, dedns, deds, salary packaging, salary sacrifice, taken out, came out, less, money out',
  ],
  [
    'super',
    'super, superannuation, contribution, benefits, employer paid, employer costs, subsidy',
  ],
  ['reimbursement', 'expenses'],
  ['tax', 'tax, taxes, taxation, withholding, withheld, payg'],
  [
    'payment',
    `bank, banking, disbursement, distribution, deposits, direct credit, paid to, paid into,
    payment method, payment information, lodgement, remittance details, eft, bsb, where it went`,
  ],
  ['summary', 'summary, totals, reconciliation, at a glance'],
  [
    'earning',
    `earning, earned, income, wages, salary and wages, payments, pay items, pay components,
    pay elements, elements, allowances, additions, gross pay, money in, overtime, penalties`,
  ],
  [
    'details',
    `employment details, employee details, personal details, job details, position details,
    remuneration structure, package, timesheet, roster, messages, notes`,
  ],
].map(([key, phrases]) => compilePayTerms({ [key]: phrases }));

/** Headings that give the lines under them their earnings category. */
export const CATEGORY_HEADINGS = compilePayTerms({
  allowance: 'allowances, taxable allowances, other allowances',
  overtime:
    'overtime, penalties, overtime and penalties, penalties and overtime, shift penalties',
});

/** The values of a "Type" column, which some systems print in place of section headings. */
export const LINE_TYPES = compilePayTerms({
  earning:
    'wages, income, earning, earnings, earn, payment, payments, addition, allowance',
  tax: 'tax, taxes',
  deduction: `deduction, deductions, ded, dedn, pre tax deduction, post tax deduction,
    before tax deduction, after tax deduction, superannuation deductions, super deduction,
    superannuation deductions before tax, superannuation deductions after tax`,
  super:
    'super, superannuation, superannuation expenses, super expense, employer expenses, employer, benefit, employer charges',
  leave: 'entitlements, accrual, leave accrual',
  reimbursement: 'reimbursement',
});
