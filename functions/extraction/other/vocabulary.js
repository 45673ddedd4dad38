import { compileLabels } from '../forms/paraphrases.js';
import { compilePhrases } from '../text/index.js';

export const TITLES = compilePhrases({
  incomeStatement: `payment summary, payg payment summary, payg summary,
    employment income statement, group certificate, statement of earnings,
    annual earnings summary, year end summary, end of year summary, stp finalisation,
    employee income statement, single touch payroll finalisation, earnings certificate,
    year earnings summary, annual payroll summary, annual pay summary,
    annual earnings statement, annual wage summary, eofy summary, eofy statement,
    certificate of earnings`,
  profitAndLoss: `profit and loss, profit or loss statement, trading statement,
    statement of profit or loss, statement of financial performance,
    income and expenditure, statement of comprehensive income,
    income and expenses, profit loss, p and l, trading account`,
  employmentLetter: `to whom it may concern, confirmation of employment,
    employment confirmation, employment verification, verification of employment,
    offer of employment, letter of offer, letter of employment, salary review,
    certificate of employment, statement of service, employment contract,
    contract of employment, employment agreement, letter of appointment, income confirmation,
    confirmation of income, salary confirmation, proof of employment, employment reference,
    employment certificate, employment letter, letter of engagement, remuneration review`,
});

/** Phrases of the body, which tell an employee's "Income statement" from a business's. */
export const SUBTYPE_CUES = compilePhrases({
  incomeStatement: `tax ready, not tax ready, tax withheld, payg withholding,
    gross payments, gross amount, lump sum, reportable, payee, payer,
    single touch payroll, income statement, paid leave, total gross`,
  profitAndLoss: `net profit, net loss, gross profit, total expenses,
    operating expenses, cost of sales, depreciation, total revenue, total income,
    trading income, before income tax`,
  employmentLetter: `dear, sincerely, faithfully, regards, employed, per annum, position,
    probation, commenced, commencement, start date, base salary, annual salary, this letter,
    human resources, remuneration, occupation, full time, part time`,
  unrelated: 'employee, employer',
});

const INCOME_STATEMENT_PHRASES = {
  totalGross: `total gross, total gross amount, total gross payments, total gross income,
    total gross earnings, total earnings, total income, gross total, total payments,
    total remuneration, total gross pay, total pay, total wages, total gross wages,
    total paid before tax, total income before tax`,
  gross: `gross, gross payments, gross payment, gross amount, gross income, gross earnings,
    gross pay, gross wages, gross salary, salary and wages, gross salary and wages,
    ordinary earnings, you earned, paid you, paid to you, earnings for the year,
    annual earnings, pay before tax, earnings before tax, salary before tax,
    gross remuneration, before tax`,
  totalTax: `total tax withheld, total tax, total payg withholding, total payg, total paygw,
    total payg withheld, total withheld, total withholding, total payg tax,
    total income tax withheld`,
  tax: `payg tax withheld, tax instalments deducted, tax withheld, payg withholding,
    payg withheld, payg tax, paygw, payg, tax deducted, tax taken out, income tax deducted,
    income tax withheld, income tax, withholding, withheld, tax`,
  studyLoan: 'stsl, hecs, study loan, help repayment',
  base: 'ordinary, paid leave, other paid leave, leave',
  overtime: 'overtime',
  bonus: 'bonus, bonuses, bonuses and commissions',
  commission: 'commission, commissions',
  allowance: 'allowance, allowances, total allowances',
  other: 'directors fees, cash out of leave, back pay',
  unrelated: `tax file number, payg payment summary, tax year, tax ready, foreign tax,
    fringe benefits, lump sum, tax offset, termination, tax agent, gross profit, gross margin,
    before tax profit, profit before tax, after tax, paid to your, before tax deductions,
    before tax super`,
};

export const INCOME_STATEMENT_LABELS = compileLabels(INCOME_STATEMENT_PHRASES, {
  wholeTextByKey: { gross: 'income' },
  optionalTerms: ['paid', 'to', 'ato', 'ytd', 'employment'],
});

export const EMPLOYMENT_NAME_LABELS = compilePhrases({
  employer: `employer, employer name, employers name, name of employer, payer, payer name,
    payers name, company, company name, organisation, business name, employing entity,
    legal employer, legal entity, employed by, reported by, employers legal name,
    registered name, employer details, payer details, paid by`,
  employee: `employee, employee name, employees name, name of employee, payee, payee name,
    payees name, staff member, team member, worker, name of worker, name of applicant,
    employee full name, employees full name, applicant, applicants name, applicants full name,
    applicant name, employee details, payee details, prepared for, issued to, reported for`,
  name: 'name, full name, legal name',
  familyName: `surname, family name, last name, surname or family name,
    payees surname or family name, payees surname`,
  givenName: `given name, given names, first name, payees given name,
    payees given names`,
  unrelated: `employee number, employee id, employer abn, payers abn,
    employer reported, employer superannuation`,
});

export const SALARY_CUES = compilePhrases({
  base: `base, base salary, base pay, base rate, base remuneration, cash salary, gross salary,
    annual salary, actual salary, pro rata salary, pro rated to, cash component,
    salary component, annualised rate`,
  pay: `salary, remuneration, compensation, paid, pay, earns, earning, earnings, income, rate,
    wage, wages, receives, equates to, equivalent to, being, which is, is on, brings you to,
    takes you to`,
  package: `package, salary package, remuneration package, total remuneration,
    total fixed remuneration, fixed remuneration, total employment cost, trp, tfr,
    tec, total cost, total reward`,
  fullTimeEquivalent: `full time equivalent, full time equivalent salary, fte,
    full time equivalent base salary, fte salary, full time salary`,
  unrelated: `superannuation, super, bonus, bonuses, allowance, allowances, commission,
    commissions, overtime, incentive, year to date, ytd, relocation, on target earnings, ote,
    salary sacrifice, salary packaging, net, loan, shares, reimbursement, vehicle,
    last financial year, eligible for, up to, take home, after tax, increase of, rise of,
    salary range, pay range, salary band, higher duties, higher duties rate`,
});

export const PAY_PERIOD_CUES = compilePhrases(
  {
    year: 'per annum, pa, a year, per year, annual, annually, yearly, annualised',
    month: 'per month, a month, monthly, per calendar month, each month',
    fortnight: 'per fortnight, a fortnight, fortnightly, each fortnight',
    week: 'per week, a week, weekly, each week',
    hour: 'per hour, an hour, hourly, hr, ph',
    day: 'per day, a day, daily',
  },
  { isExact: true },
);

export const START_DATE_CUES = compilePhrases({
  start: `since, commenced, commence, commences, commencing, commencement, start, starts,
    started, starting, joined, join, joining, began, begin, begins, hired, date of hire,
    hire date, employed from, employed on, first day, date employed, engaged on, appointed on,
    service from, dates from, service date, date of appointment, appointment date,
    date of engagement, engagement date, employment date, date of employment, came on board,
    took up, employment takes effect, date of entry, period of service, employment period,
    period of employment, with us from, original hire, entered our employ, entered service,
    report for duty`,
  weak: 'from, effective, with effect',
  unrelated: `probation, probationary, accept, return, birth, dob, review,
    promoted, promotion, until, ends, end date, expires, dated, signed, increase,
    increased, as at, salary, leave`,
});

/** Entries of a service history whose row has the start date. */
export const HIRE_EVENTS = compilePhrases({
  hire: `commenced, commenced service, commenced employment, commencement,
    commencement of service, commencement of employment, employment commenced,
    service commenced, started, started employment, hired, hire, new hire,
    original hire, new starter, joined, joined company, initial appointment`,
});

export const EMPLOYMENT_BASES = compilePhrases({
  fullTime: 'full time',
  partTime: 'part time',
  casual: 'casual',
  contract: 'fixed term, maximum term, contract basis',
  unrelated: 'full time equivalent, full time salary',
});

export const REPORT_SECTIONS = compilePhrases({
  result: `profit and loss, income, revenue, trading income, expenses,
    operating expenses, statement of profit or loss, detailed profit and loss`,
  position: 'balance sheet, statement of financial position, current assets',
});

export const REPORT_NAME_LABELS = compilePhrases({
  business: `business, business name, trading name, entity, entity name, client,
    company, company name, prepared for, name`,
});
