import { compilePhrases } from '../forms/phrases.js';

export const TITLES = compilePhrases({
  individualReturn: `individual tax return, tax return for individuals,
    individual income tax return, individual return, personal tax return,
    tax return individual`,
  companyReturn: `company tax return, company income tax return, company return,
    tax return company, company tax summary, company income tax`,
  trustReturn: `trust tax return, trust income tax return, trust return,
    tax return trust, trust tax summary`,
  partnershipReturn: `partnership tax return, partnership income tax return,
    partnership return, tax return partnership, partnership tax summary`,
  noticeOfAssessment: `notice of assessment, notice of amended assessment,
    assessment notice, income tax assessment`,
});

export const GENERIC_TITLES = compilePhrases({ anyReturn: 'tax return' });

export const SECTION_HEADINGS = compilePhrases({
  business: `business, sole trader, profit and loss, trading account,
    self employment, self employed, calculation of total profit or loss,
    net income or loss from business, your business, schedule of business`,
  rental: 'rental, rent schedule, investment property, net rent',
  spouse: 'spouse, your spouse, medicare and spouse, partner details',
  personal: `deductions, your estimate, estimate, tax calculation, tax estimate,
    calculation statement, summary, tax summary, assessable income, tax offsets,
    supplementary section, income tests, personal details, work related,
    taxable income, other income, income summary, result, tax position,
    employment, salary, personal income`,
});

export const RETURN_LABELS = compilePhrases({
  amendedTaxable: 'amended taxable income, revised taxable income',
  taxable: `taxable income, taxable income or loss, your taxable income is,
    taxable net income or loss, taxable or net income, taxable income loss,
    total taxable income, net taxable income,
    taxable loss, taxable amount, taxable profit,
    income subject to tax, income assessed, assessed income, income you are taxed on,
    tax on taxable income of, tax on a taxable income of,
    tax on your taxable income of`,
  entityNet: `total net income or loss, net australian income or loss,
    net income of the trust, net income of the partnership, total net income,
    net income for distribution, net income available for distribution,
    distributable income, net income for tax purposes, partnership net income,
    trust net income, net partnership income, net trust income`,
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
    gross salary, gross wages, salaries, employment earnings, payg income`,
  grossPayment:
    'gross payment, gross payments, gross amount, total gross amount',
  payerDetail: `tax withheld, total tax withheld, withholding, allowances,
    allowance, lump sum, reportable, fringe benefits, occupation, union fees,
    salary sacrifice, tax withheld from salary and wages, payg withheld,
    tax withheld from salary or wages`,
  otherIncome: `interest, dividends, dividend, franked, unfranked, franking, rent,
    rental, business, capital gain, capital gains, government, pension,
    pensions, distribution, distributions, partnerships, foreign, other income,
    supplementary, termination`,
  unrelated: `tax on taxable income, tax on your taxable income,
    tax on taxable or net income, tax on your taxable or net income,
    tax payable on taxable income, adjusted taxable income, of taxable income,
    salary and wage expenses, total salary and wage expenses, business number`,
});

/** Words that make a figure someone else's, another year's or a threshold. */
export const FOREIGN_FIGURE_WORDS = compilePhrases({
  foreign: `spouse, spouses, partners taxable, previous, previously, original,
    last year, prior year taxable, family income, combined, if your, is over,
    exceeds, more than, less than`,
});

export const NAME_LABELS = compilePhrases({
  familyName: 'surname, family name, surname or family name, last name',
  givenName: `first given name, given name, given names, first name,
    first names, first and other names, first and middle names, forenames`,
  middleName: 'other given names, middle name, middle names, other names',
  taxpayer: `name, full name, your name, your full name, taxpayer, client,
    taxpayer name, taxpayers name, name of taxpayer, client name, prepared for,
    issued to, individual name, legal name`,
  entity: `name of company, company name, name of trust, trust name,
    name of partnership, partnership name, entity name, name of entity, entity`,
  business: `business name, business name of main business, trading name,
    name of main business, name of business, trading as, main business name,
    business, business schedule, business income, sole trader`,
  unrelated: `account name, contact name, client reference, client code,
    business address, business activity, business number, entity type`,
});
