import { countDaysBetween, formatDate } from '../dates.js';
import { getText } from '../documents/index.js';
import { createFieldEvidence, createFinding } from '../findings.js';
import { getPaidOn } from '../income/payslip.js';
import { NO_PAYSLIP_REASON, PASSED, summariseCheck } from './check-result.js';

const MAX_PAYSLIP_AGE_DAYS = 60;
// Payroll issues a payslip a few days before the money moves.
const MAX_DAYS_BEFORE_PAY_DATE = 7;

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
  if (
    getText(payslip, 'payDate') &&
    countDaysBetween(assessedOn, paidOn) > MAX_DAYS_BEFORE_PAY_DATE
  ) {
    return createDateFinding(payslip, {
      code: 'payDateInFuture',
      severity: 'info',
      title: 'Pay date is in the future',
      message: `The pay date is ${formatDate(paidOn)}, after the assessment on ${formatDate(assessedOn)}. It may have been misread.`,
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
export function checkPayslipAge({ employers, assessedOn }) {
  return summariseCheck({
    code: 'payslipStale',
    title: `Payslips are no more than ${MAX_PAYSLIP_AGE_DAYS} days old`,
    subjectNoun: 'payslip',
    noSubjectReason: NO_PAYSLIP_REASON,
    outcomes: employers.flatMap(employer =>
      [
        ...employer.outdatedPayslips,
        ...employer.periods.map(period => period.payslip),
      ].map(payslip => compareAge(payslip, employer, assessedOn)),
    ),
  });
}
