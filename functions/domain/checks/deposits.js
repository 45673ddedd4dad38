import { formatDate } from '../dates.js';
import { getCents, getText } from '../documents/index.js';
import { createEvidence, createFinding } from '../findings.js';
import {
  DAYS_AFTER_PERIOD_END,
  getPaidOn,
  hasEarnings,
} from '../income/payslip.js';
import { formatCents } from '../money.js';
import {
  NO_PAYSLIP_REASON,
  NO_STATEMENT_REASON,
  PASSED,
  skipSubject,
  summariseCheck,
} from './check-result.js';
import { isDateCovered } from './statements.js';
import { DEPOSIT_WINDOW_DAYS, sumCredits } from './deposit-matching.js';

const SKIP_REASON_BY_STATUS = {
  noStatement: NO_STATEMENT_REASON,
  uncertain: 'An uncertain or incomplete reading needs checking first',
  notCovered: 'No statement covers the pay date',
  partial: 'Part of the pay went to an account with no statement',
};

function createPayEvidence({ payslip, payDate, netCents }) {
  return createEvidence(payslip, {
    label: 'Payslip net pay',
    detail: `${getText(payslip, 'payDate') ? 'Paid' : 'Period ended'} ${formatDate(payDate)}`,
    valueCents: netCents,
    location: payslip.fields.netPay,
  });
}

export function createCreditEvidence({ statement, transaction }, label) {
  return createEvidence(statement, {
    label,
    detail: `${formatDate(transaction.date)} · page ${transaction.pageNumber}`,
    valueCents: transaction.amountCents,
    location: transaction,
  });
}

function describeClosestCredit({ closestCredit, isClosestSelfFunded }) {
  if (!closestCredit) return '';
  const { amountCents, date } = closestCredit.transaction;
  const exclusion = isClosestSelfFunded
    ? ', but cash or a transfer from the applicant’s own account does not count'
    : '';
  return ` The closest is ${formatCents(amountCents)} on ${formatDate(date)}${exclusion}.`;
}

function createMissingFinding(match, statements) {
  const { payslip, payDate, netCents, closestCredit } = match;
  const window = getText(payslip, 'payDate')
    ? `in the ${DEPOSIT_WINDOW_DAYS} days either side of`
    : `from ${DEPOSIT_WINDOW_DAYS} days before to ${DAYS_AFTER_PERIOD_END} days after`;
  const statement = statements.find(candidate =>
    isDateCovered(candidate, payDate),
  );
  return createFinding({
    code: 'depositMissing',
    severity: 'risk',
    title: 'No matching bank deposit',
    message: `No deposit within $1 of ${formatCents(netCents)} was found ${window} ${formatDate(payDate)}.${describeClosestCredit(match)} Pay may have gone to another account or arrived late.`,
    document: payslip,
    fieldNames: ['netPay'],
    values: [netCents, payDate],
    evidence: [
      createPayEvidence(match),
      closestCredit
        ? createCreditEvidence(closestCredit, 'Closest deposit')
        : createEvidence(statement, { label: 'No deposit near this date' }),
    ],
    differenceCents:
      closestCredit && closestCredit.transaction.amountCents - netCents,
  });
}

function createNotCoveredFinding(match) {
  const { payslip, payDate, netCents, credits } = match;
  const foundCents = sumCredits(credits);
  const isPartial = match.status === 'partial';
  return createFinding({
    code: 'depositNotCovered',
    severity: 'risk',
    title: isPartial
      ? 'Part of the pay not found'
      : 'No statement covers this pay',
    message: isPartial
      ? `Net pay of ${formatCents(netCents)} is split over accounts, and ${formatCents(foundCents)} of it was found. The rest usually goes to an account that is not on file. Ask for that account’s statement covering ${formatDate(payDate)}.`
      : `Net pay of ${formatCents(netCents)} could not be traced, as the statements on file are for other dates. Ask for a statement covering ${formatDate(payDate)}.`,
    document: payslip,
    fieldNames: ['netPay'],
    values: [netCents, payDate, foundCents],
    evidence: [
      createPayEvidence(match),
      ...credits.map(credit => createCreditEvidence(credit, 'Deposit found')),
    ],
    differenceCents: isPartial ? foundCents - netCents : null,
  });
}

/** One skipped outcome for each payslip that lacks a value needed to look for its deposit. */
function skipUntraceablePays(payslips) {
  return payslips
    .filter(
      payslip =>
        getCents(payslip, 'netPay') === null ||
        !getPaidOn(payslip) ||
        !hasEarnings(payslip),
    )
    .map(() => skipSubject('A payslip’s amounts or date were not found'));
}

function getNoPayReason(payslips) {
  return payslips.length > 0
    ? 'No payslip has pay to deposit'
    : NO_PAYSLIP_REASON;
}

function getDepositOutcome(match, statements) {
  if (match.status === 'matched') return PASSED;
  if (match.status === 'missing')
    return createMissingFinding(match, statements);
  return skipSubject(SKIP_REASON_BY_STATUS[match.status]);
}

function getCoverageOutcome(match) {
  if (['matched', 'missing'].includes(match.status)) return PASSED;
  if (['notCovered', 'partial'].includes(match.status))
    return createNotCoveredFinding(match);
  return skipSubject(SKIP_REASON_BY_STATUS[match.status]);
}

/** A payslip is easy to make up; the matching credit on a bank statement is independent evidence. */
export function checkDeposits({ depositMatches, payslips, statements }) {
  return summariseCheck({
    code: 'depositMissing',
    title: `Net pay deposited within ${DEPOSIT_WINDOW_DAYS} days and $1`,
    subjectNoun: 'pay',
    noSubjectReason: getNoPayReason(payslips),
    outcomes: [
      ...depositMatches.map(match => getDepositOutcome(match, statements)),
      ...skipUntraceablePays(payslips),
    ],
  });
}

/** Statements for other dates or accounts look like evidence of the pay, but show nothing about it. */
export function checkDepositCoverage({ depositMatches, payslips }) {
  return summariseCheck({
    code: 'depositNotCovered',
    title: 'Statements cover each pay',
    subjectNoun: 'pay',
    noSubjectReason: getNoPayReason(payslips),
    outcomes: [
      ...depositMatches.map(getCoverageOutcome),
      ...skipUntraceablePays(payslips),
    ],
  });
}
