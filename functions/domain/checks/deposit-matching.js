import { sortBy, sumBy } from '../collections.js';
import { addCalendarDays, countDaysBetween } from '../dates.js';
import {
  getCents,
  getLines,
  getText,
  getTransactions,
  sumAmounts,
} from '../documents/index.js';
import { DAYS_AFTER_PERIOD_END, getPaidOn } from '../income/payslip.js';
import { isWithinOneDollar } from '../money.js';
import { listOrganisationKeys } from '../names.js';
import { hasUncertainReading } from './check-result.js';
import {
  hasEmployerName,
  isSelfFunded,
  listEmployerNameKeys,
} from './payers.js';
import {
  hasReadTransactions,
  isDateCovered,
  isPartlyRead,
  listCredits,
} from './statements.js';

export const DEPOSIT_WINDOW_DAYS = 3;

/** The parts of a split net pay. Parts that do not add up to net pay cannot stand in for it. */
function listSplitAmounts(payslip, netCents) {
  const payments = getLines(payslip, 'payment').filter(
    line => line.amountCents > 0,
  );
  const isSplit =
    payments.length > 1 && isWithinOneDollar(sumAmounts(payments), netCents);
  return isSplit ? payments.map(line => line.amountCents) : [];
}

function buildPay(employer, payslip, credits) {
  const payDate = getPaidOn(payslip);
  const netCents = getCents(payslip, 'netPay');
  const windowStart = addCalendarDays(payDate, -DEPOSIT_WINDOW_DAYS);
  const windowEnd = addCalendarDays(
    payDate,
    getText(payslip, 'payDate') ? DEPOSIT_WINDOW_DAYS : DAYS_AFTER_PERIOD_END,
  );
  const isInWindow = ({ date }) => date >= windowStart && date <= windowEnd;
  return {
    employer,
    payslip,
    payDate,
    netCents,
    employerKeys: listOrganisationKeys(employer.name),
    isInWindow,
    splitAmounts: listSplitAmounts(payslip, netCents),
    nearbyCredits: credits.filter(credit => isInWindow(credit.transaction)),
  };
}

/** Gives each expected `{ pay, cents }` at most one credit and each credit to at most one, nearest date first. */
function assignCredits(expectedPayments, isAvailable) {
  const candidates = expectedPayments.flatMap(expected =>
    expected.pay.nearbyCredits
      .filter(
        credit =>
          isWithinOneDollar(credit.transaction.amountCents, expected.cents) &&
          isAvailable(credit),
      )
      .map(credit => ({ expected, credit })),
  );
  const nearestFirst = sortBy(
    candidates,
    ({ expected, credit }) =>
      Math.abs(countDaysBetween(expected.pay.payDate, credit.transaction.date)),
    ({ expected, credit }) =>
      !hasEmployerName(
        credit.transaction.description,
        expected.pay.employerKeys,
      ),
    ({ expected, credit }) =>
      Math.abs(expected.cents - credit.transaction.amountCents),
  );

  const assignments = [];
  for (const candidate of nearestFirst) {
    const isTaken = assignments.some(
      ({ expected, credit }) =>
        expected === candidate.expected || credit === candidate.credit,
    );
    if (!isTaken) assignments.push(candidate);
  }
  return assignments;
}

/** True when a misreading of the payslip, or of a row that could be its deposit, may explain the failed match. */
function isUncertain(pay, statements) {
  const { fields } = pay.payslip;
  const couldBeDeposit = transaction =>
    pay.isInWindow(transaction) &&
    (transaction.amountCents > 0 ||
      isWithinOneDollar(-transaction.amountCents, pay.netCents));
  return (
    hasUncertainReading(pay.payslip, [
      fields.netPay,
      fields.payDate ?? fields.periodEnd,
      ...getLines(pay.payslip, 'payment'),
    ]) ||
    statements.some(statement =>
      hasUncertainReading(
        statement,
        getTransactions(statement).filter(couldBeDeposit),
      ),
    )
  );
}

function getUnmatchedStatus(pay, matchedCredits, statements) {
  const readStatements = statements.filter(hasReadTransactions);
  const isCoveredBy = statement => isDateCovered(statement, pay.payDate);
  if (statements.length === 0) return 'noStatement';
  if (readStatements.length === 0 || isUncertain(pay, statements))
    return 'uncertain';
  if (statements.filter(isCoveredBy).some(isPartlyRead)) return 'uncertain';
  if (matchedCredits.length > 0) return 'partial';
  if (readStatements.some(isCoveredBy)) return 'missing';
  return statements.some(isCoveredBy) || statements.some(isPartlyRead)
    ? 'uncertain'
    : 'notCovered';
}

/**
 * Matches the net pay of each counted payslip to bank credits. Returns
 * `{ employer, payslip, payDate, netCents, status, credits, closestCredit, isClosestSelfFunded }` by pay date;
 * `status` is matched, partial, missing, notCovered, uncertain or noStatement.
 */
export function matchDeposits({ applicant, employers, statements }) {
  const credits = listCredits(statements);
  const employerKeys = listEmployerNameKeys(employers);
  const isEligible = credit =>
    !isSelfFunded(credit.transaction.description, applicant, employerKeys);
  const pays = employers.flatMap(employer =>
    employer.periods
      .flatMap(period => period.payslips)
      .filter(payslip => getCents(payslip, 'netPay') > 0)
      .map(payslip => buildPay(employer, payslip, credits)),
  );

  const whole = assignCredits(
    pays.map(pay => ({ pay, cents: pay.netCents })),
    isEligible,
  );
  const isPaidWhole = pay => whole.some(({ expected }) => expected.pay === pay);
  const parts = assignCredits(
    pays
      .filter(pay => !isPaidWhole(pay))
      .flatMap(pay => pay.splitAmounts.map(cents => ({ pay, cents }))),
    credit =>
      isEligible(credit) &&
      !whole.some(assignment => assignment.credit === credit),
  );
  const assignments = [...whole, ...parts];
  const assignedCredits = new Set(assignments.map(({ credit }) => credit));

  return sortBy(pays, pay => pay.payDate).map(pay => {
    const { employer, payslip, payDate, netCents } = pay;
    const matchedCredits = assignments
      .filter(({ expected }) => expected.pay === pay)
      .map(({ credit }) => credit);
    const isMatched =
      isPaidWhole(pay) ||
      (matchedCredits.length > 0 &&
        matchedCredits.length === pay.splitAmounts.length);
    const [closestCredit = null] = sortBy(
      matchedCredits.length > 0
        ? []
        : pay.nearbyCredits.filter(credit => !assignedCredits.has(credit)),
      credit => Math.abs(credit.transaction.amountCents - netCents),
    );
    return {
      employer,
      payslip,
      payDate,
      netCents,
      status: isMatched
        ? 'matched'
        : getUnmatchedStatus(pay, matchedCredits, statements),
      credits: matchedCredits,
      closestCredit,
      isClosestSelfFunded: closestCredit !== null && !isEligible(closestCredit),
    };
  });
}

export function sumCredits(credits) {
  return sumBy(credits, credit => credit.transaction.amountCents);
}

/** A match as plain JSON. `deposits` are the matched credits, else the closest one. */
export function describeDepositMatch({
  employer,
  payslip,
  payDate,
  netCents,
  status,
  credits,
  closestCredit,
}) {
  const shownCredits = closestCredit ? [closestCredit] : credits;
  return {
    documentId: payslip.id,
    sourceKey: employer.sourceKeys[0],
    payDate,
    netCents,
    status,
    depositCents: shownCredits.length > 0 ? sumCredits(shownCredits) : null,
    deposits: shownCredits.map(({ statement, transaction }) => ({
      documentId: statement.id,
      date: transaction.date,
      amountCents: transaction.amountCents,
      pageNumber: transaction.pageNumber,
      boundingBox: transaction.boundingBox,
    })),
  };
}
