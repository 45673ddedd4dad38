import { addPlurals, compilePhrases } from './phrases.js';

/** Labels that have this meaning only when nothing else is in them. */
export const WHOLE_LABELS = compilePhrases({
  gross: `total pay, total payments, total income, total earned, you earned,
    pay before tax, earnings before tax, total before tax, income before tax, wages before tax,
    before tax pay, total remuneration paid`,
  taxableGross: 'taxable, total taxable, txbl, txble, subject to tax',
  net: `after tax pay, pay after tax, total after tax, total paid, you received, you receive, paid to you,
    payable, total payable, balance due, total due`,
  earning: `earnings, earned, payments, income, before tax, salary and wages, wages and earnings,
    earnings and allowances, total entitlements, total payment, total wages, total salary,
    total salary and wages`,
  deduction: 'deductions, deduction, dedns, deds, dedn, ded, taken out',
  tax: 'taxes, withholdings, employee taxes, statutory deductions',
  payment: 'paid, after tax, your pay',
  ignored: 'rate, units, qty, fte',
});

export const SCOPE_WORDS = compilePhrases({
  ytd: `ytd, fytd, year to date, yr to date, financial year to date, fy to date, financial year,
    this financial year, fin year, this year, tax year, this tax year, so far, so far this year,
    year so far, cumulative, cumul, since 1 july, since 1 jul, from 1 july, progressive,
    running total, running totals, accumulated, fy, year total, year totals, to date`,
  period: `this pay, this period, this pay period, this payslip, this pay run, this run, current,
    current pay, current period, t/pay, t/p, this week, this fortnight, this f/n,
    this month, this time,
    for the period, for this period, ptd`,
});

export const TIMING_WORDS = compilePhrases({
  preTax: 'pre tax, pre tx, before tax, bef tax, b/tax, b4 tax',
  postTax: `post tax, post tx, after tax, aft tax, a/tax, non taxable, non tax, not taxable,
    not taxed, non taxed, untaxed, tax free, no tax`,
});

/** Phrases of LABEL_RULES for pay items that employers count under more than one category. */
export const AMBIGUOUS_PHRASE =
  /^(?:shift al|(?:additional|extra|excess) hours|work(?:ers comp|cover)|loading|premium|travel time)/;

export const TOTAL_WORDS = compilePhrases({
  total: 'total, totals, tot, subtotal, sum',
});

/** The first rule with a phrase anywhere in a label decides, so the specific precede the general. */
export const LABEL_RULES = [
  [
    'ignored',
    null,
    `hourly rate, base rate, pay rate, rate of pay, ordinary rate, casual rate, award rate, daily rate,
    weekly rate, rate per hour, hours paid, total hours, standard hours per, contract hours,
    contracted hours, leave balance, holiday balance, loan balance, opening balance, closing balance,
    balance owing, accrual, leave accrued, leave owing, leave entitlement, hrs due, remaining,
    available, salary package value, total package, total remuneration, fixed remuneration,
    employment cost, superable, superannuable, super salary base, salary for super, fte fraction,
    reportable fringe, rfba, grossed up, charge rate, bill rate, previous net, last pay,
    brought forward, carried forward, b/fwd, c/fwd`,
  ],
  [
    'annualSalary',
    null,
    `annual salary, ann salary, ann sal, annual sal, annual rate, annual base, annual pay, annual wage,
    annual gross, annualised salary, yearly salary, per annum, per year, salary pa, base pa,
    full time salary, fte salary, full time equivalent, substantive salary`,
  ],
  [
    'taxableGross',
    null,
    `taxable gross, gross taxable, taxable income, taxable earnings, taxable pay, taxable wages,
    taxable payments, taxable amount, taxable salary, taxable remuneration,
    taxable total, txbl gross, txbl grs, tax gross`,
  ],
  ['ignored', null, 'net adjustment, safety net'],
  [
    'earning',
    'other',
    'adjustments from previous, prior period adjustment, previous period adjustment',
  ],
  [
    'net',
    null,
    `net, nett, take home, took home, amount paid, amount deposited, amount banked, amount credited,
    amount payable, amount transferred, amount received, amount due, total banked, total deposited,
    total to bank, you were paid, we paid you, you got paid, you have been paid, in hand,
    in the hand, in your pocket`,
  ],
  [
    'gross',
    null,
    'gross, grs, total earning, earnings total, total payments, tot earn, tot earnings',
  ],
  [
    'tax',
    'studyLoan',
    `stsl, hecs, help, sfss, tsl, vsl, ssl, study loan, student loan, study and training,
    training support, higher education, education loan, student debt, study debt, study assist`,
  ],
  [
    'deduction',
    'childSupport',
    'child support, child supp, child sup, csa, child maintenance',
  ],
  [
    'deduction',
    'garnishee',
    'garnishee, garnishment, garnish, court order, sper, debt recovery',
  ],
  [
    'deduction',
    'novatedLease',
    'novated, nov lease, nov ls, nov lse, n/lease, car lease, vehicle lease, lease, ecm',
  ],
  [
    'deduction',
    'salarySacrifice',
    `sacrifice, sacrificed, sal sac, s/sac, sac, sacr, ss super, super ss, resc, packaging, packaged,
    salary package, sal pkg, sal pack, pkg, meal entertainment, meal card, living expenses,
    fringe benefit, fbt`,
  ],
  [
    'reimbursement',
    null,
    `reimbursement, reimbursed, reimburse, reimb, reimbs, exp claim,
    out of pocket, petty cash`,
  ],
  ['earning', 'base', 'casual leave loading'],
  [
    'earning',
    'overtime',
    'public holiday loading, pub hol loading, break penalty, missed meal',
  ],
  [
    'earning',
    'other',
    `holiday loading, hol loading, vacation loading,
    leave loading, leave load, lve loading, lve load, lve ldg, lv load, a/l loading, a/l load,
    l/loading, l/load, annual loading,
    back pay, back payment, b/pay, backdated, arrears, retro, retrospective, cash out, cashed out,
    cashed in, cashed up, encashment, payout, paid out, unused leave, unused annual leave,
    termination, redundancy, lieu of notice, lump sum, ex gratia`,
  ],
  ['earning', 'commission', 'commission, comm, comms, commn, brokerage'],
  [
    'earning',
    'bonus',
    `bonus, incentive, sti, stip, lti, profit share, performance pay, performance payment,
    performance award, recognition award, reward, kpi, gratuity, sign on, referral,
    retention payment`,
  ],
  ['earning', 'allowance', 'broken shift, split shift'],
  [
    'earning',
    'overtime',
    'shift allowance, shift allow, shift allce, shift allw, shift alw, shift all',
  ],
  [
    'earning',
    'allowance',
    'allowance, allow, allce, allw, allwnce, allwce, alwnce, alw, alwc, allc',
  ],
  ['reimbursement', null, 'expense'],
  [
    'super',
    'voluntary',
    `voluntary, vol super, super vol, member contribution, member super, employee super, ee super,
    employee contribution, personal super, personal contribution, additional super, extra super,
    employer additional, additional employer, super top up`,
  ],
  [
    'super',
    'guarantee',
    `sg, sgc, sga, sgl, super guarantee, superannuation guarantee, employer guarantee, super guar,
    employer super, employer superannuation, employer contribution, employer contrib, employer cont,
    er super, er sup, co super, coy super, company super, company contribution, compulsory, statutory super`,
  ],
  [
    'super',
    null,
    `super, superannuation, supn, spr, s/ann, australiansuper, unisuper, qsuper, sunsuper, caresuper,
    hostplus, hesta, cbus, pssap, gesb, retirement, accumulation`,
  ],
  [
    'deduction',
    null,
    'tax and other deductions, tax and deductions, deductions and tax',
  ],
  [
    'tax',
    'payg',
    `tax, taxes, taxation, payg, paygw, paye, pay as you go, withholding, withheld, w/tax, wht, itw,
    medicare, ato`,
  ],
  [
    'deduction',
    'other',
    `deduction, dedn, dedns, deds, union, dues, association, assoc, membership, fee, fees, levy, club,
    social, parking, car park, loan, repayment, recovery, overpayment, advance, donation, giving,
    charity, health fund, health cover, private health, insurance, share plan, share purchase, shares,
    espp, gym, staff account, staff purchase, purchased leave, purchase leave, rent, board, canteen`,
  ],
  [
    'earning',
    'base',
    `casual loading, casual load, cas loading, cas load, cas ldg, not worked, unworked, not wkd,
    time in lieu, time off in lieu, toil, leave, lve, lwop, day shift, weekday ordinary,
    ordinary shift, standard shift, normal shift, rostered shift, weekday shift`,
  ],
  [
    'earning',
    'allowance',
    `meal, leading hand, l/hand, market loading, clinical loading, responsibility loading,
    site loading, district loading, remote loading, overnight`,
  ],
  [
    'earning',
    'overtime',
    `overtime, o/time, ot, ovt, time and a half, time and half, time and one half, time half, t/half,
     double time, dbl, d/time, double, triple time, penalty, penalties, pen, pens, shift,
    shft, saturday, sat, sunday, sun, weekend, w/end, wkend, wknd, night, nights, evening, eve,
    afternoon, aft, arvo, early morning, late, after hours, holiday worked, hol worked, ph worked,
    hol wkd, ph wkd, holiday work, holiday rate, worked public holiday, recall, call out, call back,
    additional hours, extra hours, excess hours`,
  ],
  ['earning', 'overtime', 'loading, premium'],
  [
    'earning',
    'allowance',
    `first aid, f/aid, laundry, uniform, tool, tools, travel, fares, vehicle, car, mileage, kilometres, km,
    phone, telephone, mobile, internet, crib, height, dirt, cold work, clothing, industry,
    on call, standby, availability, sleepover, higher duties, hda, in charge, site, district,
    locality, remote, living away, lafha, lafh, qualification, per diem, stipend, travel time`,
  ],
  [
    'earning',
    'base',
    `ordinary, ord, normal, norm, base, basic, regular, standard, salary, salaries, sal, wage, wages,
    hourly, hours worked, worked hours, rostered, retainer, casual, permanent, weekday, mon fri,
    monday to friday, day rate, single time, holiday, hol, ph, sick, carers, personal, annual, a/l,
    s/l, lsl, long service, compassionate, bereavement, parental, maternity, jury, rdo, ado,
    time off, training, workers comp, workers compensation, workcover, piece rate, piecework`,
  ],
  [
    'payment',
    null,
    `eft, direct credit, direct deposit, bank, banked, bsb, account, acct, a/c, deposit, deposited,
    credited, transfer, transferred, paid to, paid into, disbursement`,
  ],
].map(([role, category, phrases]) => ({
  role,
  category,
  vocabulary: compilePhrases({ [role]: addPlurals(phrases) }),
}));
