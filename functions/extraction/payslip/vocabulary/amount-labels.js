import { ALLOWANCE } from './label-rules.js';
import { compilePayTerms } from './phrases.js';

/** Labels that have this meaning only when nothing else is in them. */
export const WHOLE_LABELS = compilePayTerms({
  gross: `total pay, total payments, total income, total earned, you earned,
    pay before tax, earnings before tax, total before tax, income before tax, wages before tax,
    before tax pay, total remuneration paid`,
  taxableGross: 'taxable, total taxable, txbl, txble, subject to tax',
  net: `after tax pay, pay after tax, total after tax, total paid, you received, you receive, paid to you,
    payable, total payable, balance due, total due, after tax and deductions, after deductions,
    balance paid, what you get`,
  earning: `earnings, earned, payments, income, before tax, salary and wages, wages and earnings,
    earnings and allowances, total entitlements, total payment, total wages, total salary,
    total salary and wages, credits`,
  deduction: 'deductions, deduction, dedns, deds, dedn, ded, taken out, debits',
  tax: 'taxes, withholdings, employee taxes, statutory deductions',
  payment: 'paid, after tax, your pay',
  ignored: 'rate, units, qty, fte',
});

export const SCOPE_WORDS = compilePayTerms({
  ytd: `ytd, fytd, year to date, yr to date, financial year to date, fy to date, financial year,
    this financial year, fin year, this year, tax year, this tax year, so far, so far this year,
    year so far, cumulative, cumul, since 1 july, since 1 jul, from 1 july, progressive,
    running total, running totals, accumulated, fy, year total, year totals, to date, for the year`,
  period: `this pay, this period, this pay period, this payslip, this pay run, this run, current,
    current pay, current period, t/pay, t/p, this week, this fortnight, this f/n,
    this month, this time,
    for the period, for this period, ptd`,
});

export const TIMING_WORDS = compilePayTerms({
  preTax: 'pre tax, pre tx, before tax, bef tax, b/tax, b4 tax',
  postTax: `post tax, post tx, after tax, aft tax, a/tax, non taxable, non tax, not taxable,
    not taxed, non taxed, untaxed, tax free, no tax`,
});

/** Phrases of LABEL_RULES for pay items that employers count under more than one category. */
export const AMBIGUOUS_PHRASE =
  /^(?:shift al|(?:additional|extra|excess) hours|work(?:ers comp|cover)|loading|premium|travel time)/;

export const TOTAL_WORDS = compilePayTerms({
  total: 'total, totals, tot, subtotal, sum',
});

/** Words that name an earnings category outright, where those of LABEL_RULES may only suggest it. */
export const CATEGORY_NAMES = Object.entries({
  base: 'ordinary, ord, normal, base, basic, salary, wages, retainer, leave',
  overtime: 'overtime, o/time, ot, penalty, penalties',
  allowance: ALLOWANCE,
  bonus: 'bonus',
  commission: 'commission',
}).map(([category, phrases]) => compilePayTerms({ [category]: phrases }));

/** Phrases of LABEL_RULES that can also describe a vehicle, a workplace, a team or a unit of work. */
export const WEAK_PHRASE =
  /^(?:dble?|double|late|km|kilometres|car|vehicle|mobile|site|district|remote|camp|comms?|retro|arrears|termination)$/;

/** Phrases of LABEL_RULES for base pay that also prefix the pay items of every other category. */
export const BASIS_PHRASE = /^(?:casual|permanent|part time|full time)$/;
