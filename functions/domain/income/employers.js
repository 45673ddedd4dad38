import { distance } from 'fastest-levenshtein';
import { isValidAbn } from '../abn.js';
import {
  groupBySharedKeys,
  hasOverlap,
  listUnique,
  sortBy,
} from '../collections.js';
import { addCalendarMonths, countSharedDays } from '../dates.js';
import { getText, isReadByOcr } from '../documents/index.js';
import { listOrganisationKeys } from '../names.js';
import { isRegularPeriod, listPayPeriods } from './pay-periods.js';
import { getPaidOn, hasEarnings } from './payslip.js';
import { UNNAMED_KEY, listIdentityKeys } from './source-keys.js';

const MAX_PAYSLIP_AGE_MONTHS = 12;
const CHARACTERS_PER_OCR_ERROR = 10;
// Differs from UNNAMED_KEY, under which the only employer's overrides are stored.
const UNASSIGNED_KEY = 'unassigned';
export const MIN_CONCURRENT_DAYS = 14;

function isEmploymentDocument({ kind, subtype }) {
  return (
    kind === 'payslip' ||
    subtype === 'employmentLetter' ||
    subtype === 'incomeStatement'
  );
}

export function listEmployerKeys(document) {
  return listIdentityKeys(getText(document, 'employerAbn'), [
    getText(document, 'employerName'),
  ]);
}

function hasAbnConflict(...documents) {
  const [left, right] = documents.map(
    document => getText(document, 'employerAbn') ?? '',
  );
  return left !== right && isValidAbn(left) && isValidAbn(right);
}

/**
 * The employer name of `document` and, if OCR read it, those in `documents` that
 * are a misread letter away. One wrong letter must not become a second job.
 */
export function listEmployerSpellings(document, documents) {
  const field = document.fields.employerName;
  const name = getText(document, 'employerName');
  if (!name || field.corrected || !isReadByOcr(document, field)) return [name];

  const keys = listOrganisationKeys(name);
  const isNearMatch = otherKey =>
    keys.some(
      key => distance(key, otherKey) <= key.length / CHARACTERS_PER_OCR_ERROR,
    );
  return listUnique(
    documents
      .filter(other => !hasAbnConflict(document, other))
      .map(other => getText(other, 'employerName')),
  ).filter(otherName => listOrganisationKeys(otherName).some(isNearMatch));
}

/** A document that names no employer joins the only employer: as a second source it could double the income. */
function groupByEmployer(documents) {
  const unnamed = documents.filter(
    document => listEmployerKeys(document).length === 0,
  );
  const groups = groupBySharedKeys(
    documents.filter(document => !unnamed.includes(document)),
    document =>
      listIdentityKeys(
        getText(document, 'employerAbn'),
        listEmployerSpellings(document, documents),
      ),
  );
  if (unnamed.length === 0) return groups;
  if (groups.length > 1)
    return [...groups, { keys: [UNASSIGNED_KEY], items: unnamed }];
  const namedKeys = groups.flatMap(group => group.keys);
  return [{ keys: [...namedKeys, UNNAMED_KEY], items: documents }];
}

function listValues(documents, fieldName) {
  return documents
    .map(document => getText(document, fieldName))
    .filter(Boolean);
}

function isCasual(document) {
  return getText(document, 'employmentBasis') === 'casual';
}

function buildEmployer({ keys, items: documents }, applicant) {
  const payslips = sortBy(
    documents.filter(
      document =>
        document.kind === 'payslip' &&
        getPaidOn(document) &&
        hasEarnings(document),
    ),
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
  const periods = listPayPeriods(
    payslips.filter(payslip => getPaidOn(payslip) >= cutoffDate),
  );
  // The last value wins, so the latest payslip takes precedence over a letter.
  // Of two with one date, the casual one is last, so that upload order never decides.
  const byPrecedence = [...documents, ...letters, ...payslips];

  return {
    sourceKeys: keys.map(key => `employment-${key}`),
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
    letters,
    periods,
    countedPeriods: periods.filter(period => period.frequency),
    outdatedPayslips: payslips.filter(
      payslip => getPaidOn(payslip) < cutoffDate,
    ),
  };
}

function getDateSpan(periods) {
  return {
    periodStart: periods[0].periodStart,
    periodEnd: periods.at(-1).periodEnd,
  };
}

/** A leave payout or bonus can be dated long after the last day worked, or cover time before the first. */
function listWorkedPeriods({ periods }) {
  const regularPeriods = periods.filter(isRegularPeriod);
  return regularPeriods.length > 0 ? regularPeriods : periods;
}

function isConcurrent(employer, primary, listPeriods) {
  return (
    employer.periods.length > 0 &&
    !employer.isUnnamed &&
    countSharedDays(
      getDateSpan(listPeriods(employer)),
      getDateSpan(listPeriods(primary)),
    ) >= MIN_CONCURRENT_DAYS
  );
}

/**
 * Groups payslips, letters and income statements by employer, primary first.
 * `countedPeriods` are the `periods` whose frequency is known. `isCurrent` is
 * true for the primary employer and for a job held at the same time.
 *
 * @param documents The output of `listDistinctDocuments`.
 */
export function listEmployers(applicant, documents) {
  const employers = sortBy(
    groupByEmployer(documents.filter(isEmploymentDocument)).map(group =>
      buildEmployer(group, applicant),
    ),
    employer => employer.periods.length > 0,
    employer => employer.isRecorded,
    employer => !employer.isUnnamed,
    employer => employer.periods.at(-1)?.payDate ?? '',
    employer => employer.periods.at(-1)?.grossCents ?? 0,
    employer => employer.sourceKeys[0],
  ).reverse();

  const [primary] = employers;
  return employers.map(employer => ({
    ...employer,
    isCurrent:
      employer === primary ||
      isConcurrent(employer, primary, listWorkedPeriods),
    hasOverlappingPayslips: isConcurrent(
      employer,
      primary,
      ({ periods }) => periods,
    ),
  }));
}
