import { isLowConfidence, isReadByOcr } from '../documents/index.js';
import { formatCount } from '../text.js';

/**
 * A check examines subjects, such as payslips. The outcome for one subject is
 * `PASSED`, `skipSubject(reason)` or a Finding.
 */
export const PASSED = { isPassed: true };

export function skipSubject(skipReason) {
  return { skipReason };
}

export const AWAITING_CONFIRMATION = skipSubject(
  'An uncertain reading needs confirming first',
);
export const UNKNOWN_FREQUENCY = skipSubject('The pay frequency is not known');
export const NO_PAYSLIP_REASON = 'No payslip to check';
export const NO_STATEMENT_REASON = 'No bank statement to check';

/** True when any of the fields, lines or transactions in `values` is an unconfirmed low-confidence OCR reading. */
export function hasUncertainReading(document, values) {
  return values.some(
    value => isLowConfidence(value) && isReadByOcr(document, value),
  );
}

/**
 * Combines the outcomes of one check. It passes only when a subject passed and
 * none was flagged; the summary says how many could not be checked, and why.
 *
 * @param subjectNoun What one outcome counts, such as 'payslip'.
 * @param noSubjectReason The summary when there are no outcomes.
 */
export function summariseCheck({
  code,
  title,
  subjectNoun,
  noSubjectReason,
  outcomes,
}) {
  const findings = outcomes.filter(outcome => outcome.code);
  const skipped = outcomes.filter(outcome => outcome.skipReason);
  const passedCount = outcomes.length - findings.length - skipped.length;
  if (skipped.length === outcomes.length) {
    return {
      code,
      title,
      status: 'notRun',
      summary: skipped[0]?.skipReason ?? noSubjectReason,
      findings,
    };
  }

  const subjects = formatCount(outcomes.length, subjectNoun);
  const result =
    findings.length > 0
      ? `${findings.length} of ${subjects} flagged`
      : `${passedCount} of ${subjects} passed`;
  return {
    code,
    title,
    status: findings.length > 0 ? 'flagged' : 'passed',
    summary:
      skipped.length > 0
        ? `${result}; ${skipped.length} not checked. ${skipped[0].skipReason}`
        : result,
    findings,
  };
}
