import { compileLabels } from '../forms/paraphrases.js';
import { compilePhrases } from '../text/index.js';

export const TITLES = compilePhrases({
  individualReturn: `individual tax return, tax return for individuals,
    individual income tax return, individual return, personal tax return,
    personal income tax return, tax return individual, iitr`,
  companyReturn: `company tax return, company income tax return, company return,
    tax return company, company tax summary, company income tax, form c`,
  trustReturn: `trust tax return, trust income tax return, trust return, tax return trust,
    trust tax summary, form t`,
  partnershipReturn: `partnership tax return, partnership income tax return,
    partnership return, tax return partnership, partnership tax summary, form p`,
  noticeOfAssessment: `notice of assessment, notice of amended assessment, assessment notice,
    income tax assessment, amended assessment`,
});

export const GENERIC_TITLES = compilePhrases({ anyReturn: 'tax return' });

export const SECTION_HEADINGS = compilePhrases({
  business: `business, sole trader, profit and loss, trading account,
    self employment, self employed, calculation of total profit or loss,
    net income or loss from business, your business, schedule of business`,
  investment: `rental, rent schedule, investment property, net rent, capital gain,
    capital gains, cgt, share sale, sale of shares, sale of property`,
  spouse: 'spouse, your spouse, medicare and spouse, partner details',
  personal: `deductions, your estimate, estimate, tax calculation, tax estimate,
    calculation statement, summary, tax summary, assessable income, tax offsets,
    supplementary section, income tests, personal details, work related, taxable income,
    other income, income summary, result, tax position, employment, salary, personal income,
    individual return, personal return, main return, taxpayer details, your details,
    your income, investments, investment income`,
});

const RETURN_PHRASES = {
  finalTaxable: `amended taxable income, revised taxable income, assessed taxable income,
    corrected taxable income, final taxable income, taxable income after losses`,
  taxable: `taxable income, taxable income or loss, your taxable income is,
    taxable net income or loss, taxable or net income, taxable income loss,
    total taxable income, net taxable income, taxable loss, taxable amount, taxable profit,
    income subject to tax, income assessed, assessed income, income you are taxed on,
    tax on taxable income of, tax on a taxable income of, tax on your taxable income of,
    income after deductions, income less deductions, taxable inc, income we tax you on,
    income you pay tax on, income on which tax is payable, income for tax purposes`,
  entityNet: `total net income or loss, net australian income or loss,
    net income of the trust, net income of the partnership, total net income,
    net income for distribution, net income available for distribution, distributable income,
    net income for tax purposes, partnership net income, trust net income,
    net partnership income, net trust income, section 95 net income,
    net income of the trust estate, net income to be distributed, net distributable income,
    income available for distribution`,
  totalIncome: `total income, total income or loss, total assessable income,
    assessable income, gross income`,
  totalDeductions: 'total deductions, deductions, allowable deductions',
  lossesClaimed: `tax losses of earlier income years, tax losses deducted,
    prior year losses`,
  totalSalary: `total salary and wages, total salary or wages, total salary,
    total wages, total gross payments, total employment income,
    total salaries and wages`,
  salary: `salary or wages, salary and wages, salaries and wages, salary wages,
    wages and salaries, salary, wages, employment income, income from employment,
    gross salary, gross wages, salaries, employment earnings, payg income, pay from employers,
    payg salary, payg employment income, salary income, employment salary, remuneration`,
  grossPayment: `gross payment, gross payments, gross amount, total gross amount,
    gross earnings, gross pay`,
  payerDetail: `tax withheld, total tax withheld, withholding, allowances,
    allowance, lump sum, reportable, fringe benefits, occupation, union fees,
    salary sacrifice, tax withheld from salary and wages, payg withheld,
    tax withheld from salary or wages`,
  otherIncome: `interest, dividends, dividend, franked, unfranked, franking, rent,
    rental, business, capital gain, capital gains, government, pension,
    pensions, distribution, distributions, partnerships, foreign, other income,
    supplementary, termination`,
  unrelated: `tax on taxable income, tax on your taxable income, tax on taxable or net income,
    tax on your taxable or net income, tax payable on taxable income, adjusted taxable income,
    of taxable income, salary and wage expenses, total salary and wage expenses,
    business number, wages paid to staff, wages paid to employees, staff wages,
    staff salaries, employee wages, wages expense, salaries expense, salary expense,
    salaries and wages expense, wages and salaries expense, wages and on costs,
    taxable income before`,
};

export const RETURN_LABELS = compileLabels(RETURN_PHRASES, {
  wholeTextByKey: {
    taxable: `taxable, net taxable, taxable result, amount subject to tax, income to be taxed,
      income used to calculate your tax, income used to work out your tax,
      company taxable income, trust taxable income, partnership taxable income`,
    salary: `employee income, employment payments, income from work, personal salary`,
    grossPayment: 'gross',
    employerList: `employer, employer name, payment summaries, payg payment summaries,
      income statements, income statements and payment summaries`,
  },
  optionalTerms: ['total', 'gross', 'received', 'estimated'],
});

/** Words that make a figure someone else's, another year's or a threshold. */
export const EXCLUDED_FIGURE_WORDS = compilePhrases({
  excluded: `spouse, spouses, partners taxable, previous, previously, original, last year,
    prior year taxable, family income, combined, if your, is over, exceeds, more than,
    less than, mls purposes, surcharge purposes, increase in, decrease in, change in,
    adjustment to`,
});

export const NAME_LABELS = compilePhrases({
  familyName: `surname, family name, surname or family name, last name,
    your surname, your family name, your last name, what is your surname,
    what is your family name, what is your last name`,
  givenName: `first given name, given name, given names, first name,
    first names, first and other names, first and middle names, forenames,
    your first name, your given name, your given names, what is your first name,
    what is your given name`,
  middleName: 'other given names, middle name, middle names, other names',
  taxpayer: `name, full name, your name, your full name, taxpayer, client, taxpayer name,
    taxpayers name, name of taxpayer, client name, prepared for, issued to, individual name,
    legal name, full legal name, customer, what is your name, what is your full name,
    name of client, name of individual, assessed person, applicant`,
  subject: 're, subject',
  entity: `name of company, company name, name of trust, trust name,
    name of partnership, partnership name, entity name, name of entity, entity`,
  entityType: 'company, trust, partnership',
  business: `business name, business name of main business, trading name,
    name of main business, name of business, trading as, main business name,
    business, business schedule, business income, sole trader,
    your business name, name of your business, what is your business name`,
  unrelated: `account name, contact name, client reference, client code,
    business address, business activity, business number, entity type`,
});

/** Words of a heading over figures that are superseded or not yet earned. */
export const EXCLUDED_HEADING_WORDS = compilePhrases({
  excluded: `last year, last years, prior year, previous year, previous years, comparatives,
    original assessment, previous assessment, original return, as originally,
    previously assessed, before amendment, next year`,
  unrelated: 'prior year losses, previous year losses',
});
