import { groupBy, listUnique } from '../collections.js';
import { countDaysBetween } from '../dates.js';
import { createFinding } from '../findings.js';
import { formatCents, isWithinPercent } from '../money.js';
import { listWords } from '../names.js';
import { NO_STATEMENT_REASON, PASSED, summariseCheck } from './check-result.js';
import { sumCredits } from './deposit-matching.js';
import { createCreditEvidence } from './deposits.js';
import {
  SALARY_PATTERN,
  hasEmployerName,
  isSelfFunded,
  listEmployerNameKeys,
} from './payers.js';
import { listCredits } from './statements.js';

const MIN_SALARY_CENTS = 10_000;
const MIN_UNLABELLED_CREDIT_COUNT = 3;
const UNLABELLED_AMOUNT_TOLERANCE_PCT = 10;
const PAY_INTERVAL_DAYS = [7, 14, 15, 28, 31];
const INTERVAL_TOLERANCE_DAYS = 2;
const MAX_PAYER_KEY_LENGTH = 100;
const NON_SALARY_PATTERN =
  /\b(interest|refund|reversal|rebate|dividend|rent|rental|board|centrelink|pension|medicare|child support)\b/;

/** A description without its references, which change with each payment. */
function getPayerName({ transaction }) {
  return transaction.description
    .replace(/\S*\d\S*/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function getPayerKey(credit) {
  return listWords(getPayerName(credit))
    .join(' ')
    .slice(0, MAX_PAYER_KEY_LENGTH);
}

function isRegular(credits) {
  const dates = listUnique(credits.map(credit => credit.transaction.date));
  const intervals = dates
    .slice(1)
    .map((date, index) => countDaysBetween(dates[index], date));
  // A casual can miss a pay, so a majority of regular intervals is enough.
  return PAY_INTERVAL_DAYS.some(
    dayCount =>
      intervals.filter(
        interval => Math.abs(interval - dayCount) <= INTERVAL_TOLERANCE_DAYS,
      ).length >
      intervals.length / 2,
  );
}

function isSalaryLike(credits, applicant) {
  const payerKey = getPayerKey(credits[0]);
  if (
    payerKey === '' ||
    NON_SALARY_PATTERN.test(payerKey) ||
    !isRegular(credits)
  )
    return false;
  if (SALARY_PATTERN.test(payerKey)) return true;

  // A business has regular customers, so equal amounts suggest salary only for an employee.
  const firstCents = credits[0].transaction.amountCents;
  return (
    applicant.type === 'payg' &&
    credits.length >= MIN_UNLABELLED_CREDIT_COUNT &&
    credits.every(credit =>
      isWithinPercent(
        credit.transaction.amountCents,
        firstCents,
        UNLABELLED_AMOUNT_TOLERANCE_PCT,
      ),
    )
  );
}

/** Each payer of regular salary-like credits, as `{ name, credits, hasPayslip }`. */
function listSalaryPayers({
  applicant,
  employers,
  statements,
  depositMatches,
}) {
  const employerKeys = listEmployerNameKeys(
    employers.filter(employer => employer.periods.length > 0),
  );
  const matchedPayerKeys = depositMatches.flatMap(match =>
    match.credits.map(getPayerKey),
  );
  const credits = listCredits(statements).filter(
    credit => credit.transaction.amountCents >= MIN_SALARY_CENTS,
  );

  return groupBy(credits, getPayerKey)
    .filter(
      group =>
        isSalaryLike(group, applicant) &&
        !isSelfFunded(
          group[0].transaction.description,
          applicant,
          employerKeys,
        ),
    )
    .map(group => ({
      name: getPayerName(group[0]),
      credits: group,
      hasPayslip:
        matchedPayerKeys.includes(getPayerKey(group[0])) ||
        hasEmployerName(group[0].transaction.description, employerKeys),
    }));
}

function createPayerFinding({ name, credits }) {
  return createFinding({
    code: 'unexplainedCredits',
    severity: 'info',
    title: 'Regular credits with no payslip',
    message: `${credits.length} regular credits described as “${name}” total ${formatCents(sumCredits(credits))}, and no payslip from that payer is on file. They may be from another job, and are not counted.`,
    document: credits.at(-1).statement,
    subjects: [getPayerKey(credits[0]).replace(/ /g, '-')],
    evidence: credits
      .slice(-2)
      .map(credit => createCreditEvidence(credit, 'Credit')),
  });
}

/** Salary on a statement with no payslip behind it may be a job that the file leaves out. */
export function checkUnexplainedCredits(file) {
  return summariseCheck({
    code: 'unexplainedCredits',
    title: 'Regular salary credits have a payslip',
    subjectNoun: 'payer',
    noSubjectReason:
      file.statements.length > 0
        ? 'No regular salary credits were found'
        : NO_STATEMENT_REASON,
    outcomes: listSalaryPayers(file).map(payer =>
      payer.hasPayslip ? PASSED : createPayerFinding(payer),
    ),
  });
}
