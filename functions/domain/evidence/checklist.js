import { buildApplicantFile } from '../checks/applicant-file.js';
import { isRecent } from '../checks/payslip-age.js';
import { listUnique } from '../collections.js';
import {
  formatDateRange,
  formatFinancialYear,
  getFinancialYear,
} from '../dates.js';
import {
  SUBTYPE_LABELS,
  getNumber,
  isEntityReturn,
  isIndividualReturn,
} from '../documents/index.js';
import { listBusinesses } from '../income/businesses.js';
import { VARIABLE_CATEGORIES } from '../income/variable-pay.js';
import { lowerFirst } from '../text.js';

const REQUIRED_PAYSLIP_COUNT = 2;

function createItem(key, label, missing) {
  return { key, label, isComplete: missing.length === 0, missing };
}

function hasYear(documents, financialYear) {
  return documents.some(
    document => getNumber(document, 'financialYear') === financialYear,
  );
}

function describeMissingPayslips(employerName, recentCount) {
  const count =
    recentCount === 0
      ? 'The two most recent payslips'
      : 'One more recent payslip';
  return employerName ? `${count} from ${employerName}` : count;
}

function listMissingPayslips({ applicant, employers }, assessedOn) {
  if (employers.length === 0)
    return [describeMissingPayslips(applicant.employerName, 0)];
  return employers
    .filter(employer => employer.isCurrent || employer.isRecorded)
    .flatMap(employer => {
      const recentCount = employer.periods.filter(period =>
        isRecent(period.payDate, assessedOn),
      ).length;
      return recentCount < REQUIRED_PAYSLIP_COUNT
        ? [
            describeMissingPayslips(
              employer.isUnnamed ? null : employer.name,
              recentCount,
            ),
          ]
        : [];
    });
}

function listMissingStatements({ statements, depositMatches }) {
  const formatPayDates = statuses => {
    const dates = depositMatches
      .filter(match => statuses.includes(match.status))
      .map(match => match.payDate);
    return dates.length > 0 ? formatDateRange(dates[0], dates.at(-1)) : null;
  };
  const uncoveredDates = formatPayDates(['noStatement', 'notCovered']);
  const partialDates = formatPayDates(['partial']);
  if (statements.length === 0 && !uncoveredDates)
    return ['A recent bank statement showing salary deposits'];
  return [
    uncoveredDates && `A statement covering ${uncoveredDates}`,
    partialDates &&
      `A statement covering ${partialDates} for the other account that receives pay`,
  ].filter(Boolean);
}

/** A few payslips cannot show that casual or variable pay lasts for a whole year. */
function needsYearlyEvidence(employer) {
  const hasVariablePay = employer.periods.some(period =>
    VARIABLE_CATEGORIES.some(category => period.amounts[category] !== 0),
  );
  return employer.isCurrent && (employer.isCasual || hasVariablePay);
}

function listEmploymentItems(file, assessedOn) {
  return [
    createItem(
      'payslips',
      'Two recent payslips',
      listMissingPayslips(file, assessedOn),
    ),
    createItem('bankStatement', 'Bank statement', listMissingStatements(file)),
  ];
}

function createYearlyIncomeItem(file, lastYear) {
  const yearlyDocuments = file.documents.filter(
    document =>
      document.subtype === 'incomeStatement' || isIndividualReturn(document),
  );
  const missing = hasYear(yearlyDocuments, lastYear)
    ? []
    : [`${formatFinancialYear(lastYear)} income statement or tax return`];
  return createItem('yearlyIncome', 'Last year’s income', missing);
}

/** The two latest years with a return due. One is due on 31 October; an earlier lodgement on file counts too. */
function listRequiredYears(businesses, assessedOn) {
  const lastYear = getFinancialYear(assessedOn) - 1;
  const isAvailable =
    assessedOn > `${lastYear}-10-31` ||
    businesses.some(business => business.latestYearOnFile >= lastYear);
  const latestYear = isAvailable ? lastYear : lastYear - 1;
  return [latestYear, latestYear - 1];
}

function listBusinessItems({ documents }, businesses, years) {
  const listMissingYears = (suppliedDocuments, description) =>
    years
      .filter(year => !hasYear(suppliedDocuments, year))
      .map(year => `${formatFinancialYear(year)} ${description}`);
  const missingEntityReturns = businesses.flatMap(business => {
    const returns = business.documents.filter(isEntityReturn);
    if (returns.length === 0) return [];
    return listMissingYears(
      returns,
      `${lowerFirst(SUBTYPE_LABELS.taxReturn[returns[0].subtype])} for ${business.name}`,
    );
  });
  const notices = documents.filter(
    document => document.subtype === 'noticeOfAssessment',
  );

  return [
    createItem('taxReturns', 'Two years’ tax returns', [
      ...missingEntityReturns,
      ...listMissingYears(documents.filter(isIndividualReturn), 'tax return'),
    ]),
    createItem(
      'notices',
      'Notices of assessment',
      listMissingYears(notices, 'notice of assessment'),
    ),
  ];
}

/**
 * What a lender usually asks for, given the applicant's type and sources. Each
 * item's `missing` names the exact documents to request; the top-level `missing` joins them.
 */
export function buildEvidenceChecklist({ applicant, documents, assessedOn }) {
  const file = buildApplicantFile(applicant, documents);
  const businesses = listBusinesses(file.documents).filter(
    business => business.isActive,
  );
  const isEmployed = applicant.type === 'payg' || file.payslips.length > 0;
  const hasBusiness = applicant.type !== 'payg' || businesses.length > 0;
  const returnYears = hasBusiness
    ? listRequiredYears(businesses, assessedOn)
    : [];
  const lastYear = getFinancialYear(assessedOn) - 1;
  // The tax return that a business needs shows the year's wages too.
  const needsYearlyIncome =
    file.employers.some(needsYearlyEvidence) && !returnYears.includes(lastYear);
  const items = [
    {
      key: 'consent',
      label: 'Client consent',
      isComplete: applicant.consentGiven,
      missing: [],
    },
    ...(isEmployed ? listEmploymentItems(file, assessedOn) : []),
    ...(needsYearlyIncome ? [createYearlyIncomeItem(file, lastYear)] : []),
    ...(hasBusiness ? listBusinessItems(file, businesses, returnYears) : []),
  ];
  return {
    items,
    completeCount: items.filter(item => item.isComplete).length,
    missing: listUnique(items.flatMap(item => item.missing)),
  };
}

/** A plain message to the client that asks for the checklist's missing documents. */
export function buildEvidenceRequest({ applicant, checklist, senderName }) {
  return [
    `Hi ${applicant.givenName},`,
    'To finish checking your income, could you please send me:',
    checklist.missing.map(description => `• ${description}`).join('\n'),
    'The original PDFs are best, and clear photos of every page work too.',
    senderName ? `Thanks,\n${senderName}` : 'Thanks',
  ].join('\n\n');
}
