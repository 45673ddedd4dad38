import { sortBy, sumBy } from '../collections.js';
import {
  LINE_CATEGORY_LABELS,
  describeDocument,
  getCents,
  getDocumentPeriod,
  getNumber,
  getText,
  isIndividualReturn,
  isPeriodUnfinished,
  sumAmounts,
} from '../documents/index.js';
import { createFieldEvidence, createFinding } from '../findings.js';
import { formatCents, formatDollars } from '../money.js';
import { lowerFirst } from '../text.js';
import { createAnnualCalculation } from './annualise.js';
import { getEarningLines } from './payslip.js';
import { NON_BASE_CATEGORIES } from './variable-pay.js';

const SALARY_FIELD_BY_SUBTYPE = {
  employmentLetter: 'annualSalary',
  incomeStatement: 'grossPay',
};
const TAX_RETURN_EMPLOYER = {
  sourceKeys: ['employment-tax-return'],
  name: 'Salary and wages',
  abn: null,
};

function listItemisedPay(document) {
  return NON_BASE_CATEGORIES.map(category => ({
    category,
    cents: sumAmounts(getEarningLines(document, category)),
  })).filter(({ cents }) => cents !== 0);
}

function readSalary(employer, document) {
  const fieldName =
    SALARY_FIELD_BY_SUBTYPE[document.subtype] ?? 'salaryAndWages';
  return {
    employer,
    document,
    fieldName,
    cents: getCents(document, fieldName) ?? 0,
    isLetter: document.subtype === 'employmentLetter',
    financialYear: getNumber(document, 'financialYear') ?? 0,
    startDate: getText(document, 'startDate') ?? '',
  };
}

/** Best evidence first: a letter, then the latest completed year, the recorded employer and the latest start. */
function sortByPrecedence(salaries, getTieBreaker) {
  return sortBy(
    salaries,
    salary => salary.isLetter,
    salary => !isPeriodUnfinished(salary.document),
    salary => salary.financialYear,
    salary => salary.employer.isRecorded,
    salary => salary.startDate,
    getTieBreaker,
  ).reverse();
}

/** Of equally good documents from one employer, the lower salary counts. */
function findBestSalary(salaries) {
  return sortByPrecedence(salaries, salary => -salary.cents)[0];
}

/** One salary per employer, the one that counts first. A tax return is used only when there is nothing else. */
function listSalaries(employers, documents) {
  const employerSalaries = employers
    .map(employer =>
      findBestSalary(
        employer.documents
          .map(document => readSalary(employer, document))
          .filter(salary => salary.cents > 0),
      ),
    )
    .filter(Boolean);
  if (employerSalaries.length > 0)
    return sortByPrecedence(employerSalaries, salary => salary.cents);

  const returnSalary = findBestSalary(
    documents
      .filter(isIndividualReturn)
      .map(document => readSalary(TAX_RETURN_EMPLOYER, document)),
  );
  return returnSalary?.cents > 0 ? [returnSalary] : [];
}

function assessSalary({ employer, document, cents }, exclusionReason) {
  const { name: documentName } = describeDocument(document);
  const origin = `in the ${lowerFirst(documentName)}`;
  const itemisedPay = listItemisedPay(document);
  const baseCents = cents - sumBy(itemisedPay, pay => pay.cents);
  const subtraction = itemisedPay
    .map(
      pay =>
        ` − ${formatCents(pay.cents)} ${lowerFirst(LINE_CATEGORY_LABELS.earning[pay.category])}`,
    )
    .join('');
  const baseStep = subtraction
    ? `${formatCents(cents)} ${origin}${subtraction} = ${formatDollars(baseCents)}`
    : `${formatCents(cents)} a year ${origin}`;
  const provenance = {
    periodEnd: getDocumentPeriod(document).periodEnd,
    documentIds: [document.id],
  };

  return {
    source: {
      type: 'employment',
      sourceKeys: employer.sourceKeys,
      name: employer.name,
      abn: employer.abn,
      summary: `${documentName} · no payslip`,
    },
    drafts: [
      {
        ...provenance,
        key: 'base',
        calculation: createAnnualCalculation(baseCents, documentName, [
          baseStep,
        ]),
        exclusionReason,
      },
      ...itemisedPay.map(pay => ({
        ...provenance,
        key: pay.category,
        calculation: createAnnualCalculation(pay.cents, documentName, [
          `${formatCents(pay.cents)} ${origin}`,
        ]),
        exclusionReason: 'Not seen on a payslip',
      })),
    ],
    findings: [],
  };
}

function describeBasis(salary) {
  if (!salary) return 'no salary is counted';
  const basis = `salary rests on the ${formatDollars(salary.cents)} in the ${lowerFirst(describeDocument(salary.document).name)}`;
  return isPeriodUnfinished(salary.document)
    ? `${basis}, which covers only part of a year`
    : basis;
}

function createPayslipMissingFinding(salary, documents) {
  return createFinding({
    code: 'payslipMissing',
    severity: 'warning',
    title: 'No payslip',
    message: `There is no payslip for this PAYG applicant, so ${describeBasis(salary)}. A new starter may not have one yet. Ask for the two most recent.`,
    document: salary?.document ?? documents[0],
    subjects: ['applicant'],
    fieldNames: salary ? [salary.fieldName] : [],
    values: [salary?.cents ?? null],
    evidence: salary
      ? [createFieldEvidence(salary.document, salary.fieldName)]
      : [],
  });
}

function getExclusionReason(applicant, index) {
  if (applicant.type !== 'payg') return 'Not seen on a payslip';
  return index === 0 ? null : 'This job may have ended';
}

/** Assesses salary for a file that holds no payslip. Returns `{ results, findings }`. */
export function assessSalaryWithoutPayslips(applicant, employers, documents) {
  const salaries = listSalaries(employers, documents);
  const isPayslipExpected = applicant.type === 'payg' && documents.length > 0;
  return {
    results: salaries.map((salary, index) =>
      assessSalary(salary, getExclusionReason(applicant, index)),
    ),
    findings: isPayslipExpected
      ? [createPayslipMissingFinding(salaries[0], documents)]
      : [],
  };
}
