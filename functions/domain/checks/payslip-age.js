import { countDaysBetween, formatDate } from '../dates.js';
import { getText } from '../documents/index.js';
import { createFieldEvidence, createFinding } from '../findings.js';
import { getPaidOn } from '../income/payslip.js';
import {
  NO_PAYSLIP_REASON,
  PASSED,
  skipSubject,
  summariseCheck,
} from './check-result.js';

const MAX_PAYSLIP_AGE_DAYS = 60;
// Payroll issues a payslip a few days before the money moves.
const MAX_DAYS_BEFORE_PAY_DATE = 7;
// A monthly salary can be paid in advance.
const MAX_DAYS_BEFORE_PERIOD_END = 31;

export function isRecent(paidOn, assessedOn) {
  return countDaysBetween(paidOn, assessedOn) <= MAX_PAYSLIP_AGE_DAYS;
}

function createDateFinding(payslip, content) {
  const fieldName = getText(payslip, 'payDate') ? 'payDate' : 'periodEnd';
  return createFinding({
    document: payslip,
    fieldNames: [fieldName],
    values: [getPaidOn(payslip)],
    evidence: [createFieldEvidence(payslip, fieldName)],
    ...content,
  });
}

function compareAge(payslip, employer, assessedOn) {
  const paidOn = getPaidOn(payslip);
  const maxDaysAhead = getText(payslip, 'payDate')
    ? MAX_DAYS_BEFORE_PAY_DATE
    : MAX_DAYS_BEFORE_PERIOD_END;
  if (countDaysBetween(assessedOn, paidOn) > maxDaysAhead) {
    return createDateFinding(payslip, {
      code: 'payDateInFuture',
      severity: 'info',
      title: 'Payslip is dated in the future',
      message: `This payslip is dated ${formatDate(paidOn)}, after the assessment on ${formatDate(assessedOn)}. It may have been misread.`,
    });
  }
  if (isRecent(paidOn, assessedOn)) return PASSED;

  const advice = employer.outdatedPayslips.includes(payslip)
    ? 'It is over 12 months older than the latest payslip, so it is not counted.'
    : 'Files often age while an application is prepared; a lender may ask for a newer one.';
  return createDateFinding(payslip, {
    code: 'payslipStale',
    severity: 'warning',
    title: `Payslip is over ${MAX_PAYSLIP_AGE_DAYS} days old`,
    message: `This payslip is dated ${formatDate(paidOn)}, more than ${MAX_PAYSLIP_AGE_DAYS} days before the assessment on ${formatDate(assessedOn)}. ${advice}`,
  });
}

/** An old payslip does not show that the applicant still has the job or the pay. */
export function checkPayslipAge({ employers, payslips, assessedOn }) {
  const ageOutcomes = employers.flatMap(employer =>
    [
      ...employer.outdatedPayslips,
      ...employer.periods.map(period => period.payslip),
    ].map(payslip => compareAge(payslip, employer, assessedOn)),
  );
  const undatedOutcomes = payslips
    .filter(payslip => !getPaidOn(payslip))
    .map(() => skipSubject('No date was found on a payslip'));
  return summariseCheck({
    code: 'payslipStale',
    title: `Payslips are no more than ${MAX_PAYSLIP_AGE_DAYS} days old`,
    subjectNoun: 'payslip',
    noSubjectReason: NO_PAYSLIP_REASON,
    outcomes: [...ageOutcomes, ...undatedOutcomes],
  });
}
