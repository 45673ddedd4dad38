import { compilePayTerms } from './phrases.js';

/** Labels of the values that are not amounts. The `other…` keys keep similar labels from matching. */
export const DETAIL_LABELS = compilePayTerms({
  period: `period, pay period, payment period, payroll period, period of payment, period covered,
    period dates, pay dates, covering, covers, for the period, pay week, pay fortnight, dates worked,
    work period, earnings period, for the month of, month of, pay month, for the fortnight,
    for the week`,
  periodStart: `period start, period starting, period starts, period start date, period from,
    period begin, period beginning, period begin date, period commencing, pay period start,
    pay period from, pay period begin, pay period beginning, pay period starting,
    pay period start date, pay period begin date, begin date, beginning date, cycle start, paid from,
    pay from, pay start, week starting, week commencing, week beginning, fortnight starting,
    fortnight commencing, fortnight beginning, w/c, first day, first day of period, starts, begins, began`,
  periodEnd: `period end, period ending, period ended, period ends, period end date, period to,
    pay period end, pay period ending, pay period ended, pay period to, pay period end date,
    ending date, cycle end, pay end, pay ending, pay end date, paid up to, paid to, paid to date, pp ending,
    pp end, ppe, p/e, p/e date, p/end, per end, w/e, w/ending, f/e, f/n ending, week ending, week ended,
    wk ending, fortnight ending, fortnight ended, month ending, month ended, ending, ended, last day,
    last day of period, days to, week to, weeks to, fortnight to, month to, ends, pay to, week finishing`,
  from: 'from, date from, from date, start, start date',
  to: 'to, date to, to date, end, end date, until',
  payDate: `pay date, payment date, date paid, paid on, paid on date, paid date, date of payment,
    date of pay, pay day, day paid, date payable, in your bank, in your account,
    pay dt, check date, cheque date, deposit date, deposited on, date deposited,
    credit date, credited on, date credited, bank date, banking date, banked on, date banked,
    transfer date, transferred on, transaction date, value date, eft date, eft processed, payment processed,
    funds released, funds available, settlement date, settled on,
    payment sent, sent to bank, payment made,
    payment made on, was made on, payable on, disbursement date, remittance date, account on, landed`,
  possiblePayDate: `paid, pd, payable, credited, deposited, banked, transferred, payment, date, dated, on, pay run date,
    advice date, payslip date, processed, process date, issued, issue date, date of issue`,
  startDate: `hire date, date hired, hired, commencement date, commenced, date commenced, date joined,
    joined, date of joining, employment start, employment start date, employed since, started,
    employee since, service date, employee start date`,
  otherDate: `print date, printed, printed on, date printed, run date, generated, generated on, created,
    created on, produced, as at, as of, date of birth, birth date, dob, next pay, next pay date,
    next pay day, next payment, previous pay date, last pay date, year to date, year ending,
    year ended, financial year, due date, due by, anniversary date, increment date, super paid on,
    super payment date, contribution date, contribution period, leave period, period no`,
  frequency: `frequency, pay frequency, payment frequency, pay freq, freq, pay cycle, cycle,
    pay schedule, pay calendar, pay group, pay basis, pay run, payroll area, period type, pay interval`,
  employee: `employee, employee name, employee's name, employee's full name, emp name, emp, name, full name, name of employee,
    employee details, staff member, staff name, team member, worker, worker name, candidate,
    candidate name, contractor, associate, colleague, crew member, payee, payee name, payslip for,
    pay advice for, statement for, prepared for, issued to, dear, hi, hello, signed in as, logged in as, recipient, temp,
    slip for, advice for, record for, attention, attn, pay to the order of`,
  givenName: 'first name, given name, given names, forename',
  familyName: 'surname, last name, family name',
  employer: `employer, employer name, employer's name, name of employer, employer details, company,
    company name, business, business name, entity, legal entity, legal name, pay entity,
    paying entity, employing entity, organisation, organization, paid by, payer, payer name,
    remitted by, issued by, employed by, employer of record, on behalf of, agency,
    paying authority, employing authority, employing agency, employing company, employing department,
    paying company, payroll company, legal employer, registered name, entity name, your employer,
    firm, firm name, registered employer`,
  tradingName: 'trading name',
  otherParty: `client, client name, host, host employer, host company, customer, site, worksite, placement,
    assignment, fund, fund name, super fund, superannuation fund, trustee, bank name, institution,
    prepared by, prepared with, processed by, powered by, generated by, produced by, payroll provider,
    payroll bureau, provider, administered by, authorised by, approved by, manager, line manager, supervisor,
    reports to, consultant, contact, payroll officer, proprietor, prop, owner, working at, placed with,
    super paid to, superannuation paid to`,
  basis: `employment basis, employment type, employment status, employee type, employee status,
    emp type, emp status, status, basis, tenure, engagement, contract type, work type, condition`,
  otherDetail: `position, position title, job title, title, role, occupation, occ, classification, class,
    job, designation, department, dept, division, location, branch, cost centre, business unit,
    org unit, pay point, award, agreement, grade, level, team, store, roster, address`,
  identifier: `employee no, employee number, employee id, employee code, emp no, emp id, staff no, staff id,
    staff number, person id, personnel number, payroll no, payroll number, payroll id, worker id,
    card id, member no, member number, abn, employer abn, company abn, company code, account name,
    employer's abn, employee self service`,
});

/** Labels of settings that no field holds. Their words and values resemble those of pay items. */
export const SETTING_LABELS = compilePayTerms({
  setting: `tax scale, tax code, tax status, tax table, tax treatment, tax free threshold, tfn,
    tax file number, pay method, payment method, bank, bsb, account, account no, account number`,
});

export const PARTY_HEADINGS = compilePayTerms({
  employer:
    'employer, employer details, payer, payer details, company, company details, business details',
  employee:
    'employee, employee details, payee, payee details, personal details, your details',
  otherParty:
    'super fund, superannuation fund, fund details, host, client, client details, bank details',
});

export const FREQUENCY_WORDS = compilePayTerms({
  weekly:
    'weekly, wkly, every week, week ending, week ended, wk ending, pay week, for the week, w/e, w/ending',
  fortnightly: `fortnightly, fortnight, f/nightly, f/night, f/n, fnightly, biweekly, two weekly, 2 weekly,
    every two weeks, every 2 weeks, two weeks ending, two weeks ended, 2 weeks ending, 2 weeks ended,
    two weeks to, 14 days to, 14 days ending, f/e`,
  fourWeekly:
    'four weekly, 4 weekly, every four weeks, every 4 weeks, four weeks ending, 4 weeks ending',
  halfMonthly:
    'half monthly, semi monthly, twice monthly, twice a month, bimonthly',
  monthly:
    'monthly, mthly, every month, calendar month, month ending, month ended, for the month',
});

export const BASIS_WORDS = compilePayTerms({
  fullTime:
    'full time, full time employment, permanent full time, ongoing full time, f/t, pft',
  partTime:
    'part time, part time employment, permanent part time, ongoing part time, ppt',
  casual: 'casual, casual employment, casual employee',
  contract: 'contract, contractor, fixed term, fixed term contract',
});

/** Words of job titles and departments, which are capitalised like names and printed beside them. */
export const OCCUPATIONS = compilePayTerms({
  occupation: `accountant, admin, aide, apprentice, architect, attendant, barista, bartender, bookkeeper,
    carer, cashier, chef, cleaner, clerk, controller, crew, designer, developer, driver, educator,
    electrician, executive, fitter, foreman, hand, kitchen, labourer, lead, leader, lecturer, machinist,
    mechanic, member, midwife, nurse, packer, paramedic, pharmacist, physiotherapist, picker, planner,
    plumber, production, receptionist, representative, sales, scientist, specialist, staff, storeperson,
    support, teacher, team, therapist, trainee, tutor, waiter, warehouse, welder, worker, pro rata`,
});
