import { isValidAbn } from '../abn.js';
import { hasOverlap, sortBy } from '../collections.js';
import { addCalendarMonths } from '../dates.js';
import { getText } from '../documents/index.js';
import {
  findTermination,
  markCurrentJobs,
  sortPrimaryFirst,
} from './current-jobs.js';
import { UNASSIGNED_KEY, groupByEmployer } from './employer-groups.js';
import { listPayAdjustments } from './pay-adjustments.js';
import { listPayPeriods } from './pay-periods.js';
import { getPaidOn, isUsablePayslip } from './payslip.js';
import {
  UNNAMED_KEY,
  getEmploymentSourceKey,
  listIdentityKeys,
} from './source-keys.js';
import { markUnpaidPeriods } from './unpaid-periods.js';

const MAX_PAYSLIP_AGE_MONTHS = 12;

function isEmploymentDocument({ kind, subtype }) {
  return (
    kind === 'payslip' ||
    subtype === 'employmentLetter' ||
    subtype === 'incomeStatement'
  );
}

function listValues(documents, fieldName) {
  return documents
    .map(document => getText(document, fieldName))
    .filter(Boolean);
}

function isCasual(document) {
  return getText(document, 'employmentBasis') === 'casual';
}

function buildEmployer(
  { keys, items: documents, assumedDocuments = [] },
  applicant,
) {
  const payslips = sortBy(
    documents.filter(isUsablePayslip),
    getPaidOn,
    isCasual,
  );
  const letters = sortBy(
    documents.filter(document => document.subtype === 'employmentLetter'),
    letter => getText(letter, 'startDate') ?? '',
    isCasual,
  );
  const cutoffDate =
    payslips.length > 0
      ? addCalendarMonths(getPaidOn(payslips.at(-1)), -MAX_PAYSLIP_AGE_MONTHS)
      : null;
  const recentPayslips = payslips.filter(
    payslip => getPaidOn(payslip) >= cutoffDate,
  );
  const adjustments = listPayAdjustments(recentPayslips);
  const periods = listPayPeriods(recentPayslips, adjustments);
  // The last value wins, so the latest payslip takes precedence over a letter.
  // Of two with one date, the casual one is last, so that upload order never decides.
  const byPrecedence = [...documents, ...letters, ...payslips];

  return {
    sourceKeys: keys.map(getEmploymentSourceKey),
    name: listValues(byPrecedence, 'employerName').at(-1) ?? 'Unnamed employer',
    abn:
      sortBy(listValues(byPrecedence, 'employerAbn'), isValidAbn).at(-1) ??
      null,
    isUnnamed: [UNNAMED_KEY, UNASSIGNED_KEY].includes(keys[0]),
    isRecorded: hasOverlap(
      keys,
      listIdentityKeys(applicant.abn, [applicant.employerName]),
    ),
    isCasual: listValues(byPrecedence, 'employmentBasis').at(-1) === 'casual',
    documents,
    assumedDocuments,
    letters,
    adjustments,
    periods,
    countedPeriods: periods.filter(period => period.frequency),
    termination: findTermination(periods),
    outdatedPayslips: payslips.filter(
      payslip => getPaidOn(payslip) < cutoffDate,
    ),
  };
}

/**
 * Groups payslips, letters and income statements by employer, primary first.
 * `countedPeriods` are the `periods` whose frequency is known. `isCurrent` is
 * true for a job that counts by default.
 *
 * @param documents The output of `listDistinctDocuments`.
 */
export function listEmployers(applicant, documents) {
  const employers = groupByEmployer(
    documents.filter(isEmploymentDocument),
    applicant,
  ).map(group => buildEmployer(group, applicant));
  return markUnpaidPeriods(markCurrentJobs(sortPrimaryFirst(employers)));
}
