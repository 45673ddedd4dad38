import { sortBy } from '../collections.js';
import { formatFinancialYear } from '../dates.js';
import { getCents, getNumber, isIndividualReturn } from '../documents/index.js';
import {
  createEvidence,
  createFieldEvidence,
  createFinding,
} from '../findings.js';
import { calculateBase } from '../income/base-pay.js';
import { getEarningLines } from '../income/payslip.js';
import {
  applyPercent,
  formatDollars,
  isWithinOneDollar,
  roundToCents,
} from '../money.js';
import {
  AWAITING_CONFIRMATION,
  PASSED,
  hasUncertainReading,
  summariseCheck,
} from './check-result.js';

const SALARY_TOLERANCE_PCT = 5;

function compareSalary(employer) {
  const base = calculateBase(employer);
  // Letters carry no issue date here, and a later one usually records a rise.
  const letter = sortBy(
    employer.letters.filter(
      candidate => getCents(candidate, 'annualSalary') > 0,
    ),
    candidate => getCents(candidate, 'annualSalary'),
  ).at(-1);
  if (!base || !letter) return null;

  const { annual, summary } = base.calculation;
  const salaryCents = getCents(letter, 'annualSalary');
  if (annual.lte(applyPercent(salaryCents, 100 + SALARY_TOLERANCE_PCT)))
    return PASSED;

  const { payslip } = base.periods.at(-1);
  const baseLines = getEarningLines(payslip, 'base');
  if (
    hasUncertainReading(letter, [letter.fields.annualSalary]) ||
    hasUncertainReading(payslip, baseLines)
  ) {
    return AWAITING_CONFIRMATION;
  }

  const baseCents = roundToCents(annual);
  return createFinding({
    code: 'salaryMismatch',
    severity: 'warning',
    title: 'Base pay is above the letter’s salary',
    message: `Base pay annualises to ${formatDollars(baseCents)}, more than ${SALARY_TOLERANCE_PCT}% above the ${formatDollars(salaryCents)} in the employment letter. A pay rise since the letter usually explains this.`,
    document: letter,
    fieldNames: ['annualSalary'],
    values: [baseCents, salaryCents],
    evidence: [
      createFieldEvidence(letter, 'annualSalary'),
      createEvidence(payslip, {
        label: 'Annualised base',
        detail: summary,
        valueCents: baseCents,
        location: baseLines[0],
      }),
    ],
    differenceCents: baseCents - salaryCents,
  });
}

/** The employer's letter is a second statement of the salary that the payslips imply. */
export function checkLetterSalary({ employers }) {
  return summariseCheck({
    code: 'salaryMismatch',
    title: 'Base pay agrees with the employment letter',
    subjectNoun: 'employer',
    noSubjectReason: 'No employer has both payslips and a letter',
    outcomes: employers.map(compareSalary).filter(Boolean),
  });
}

function compareTaxableIncome(taxReturn, notice) {
  const pair = [taxReturn, notice];
  // A notice shows a loss as nil.
  const [returnCents, noticeCents] = pair.map(document =>
    Math.max(0, getCents(document, 'taxableIncome')),
  );
  if (isWithinOneDollar(returnCents, noticeCents)) return PASSED;
  if (
    pair.some(document =>
      hasUncertainReading(document, [
        document.fields.taxableIncome,
        document.fields.financialYear,
      ]),
    )
  ) {
    return AWAITING_CONFIRMATION;
  }

  return createFinding({
    code: 'taxableIncomeMismatch',
    severity: 'warning',
    title: 'Return and notice don’t agree',
    message: `Taxable income for ${formatFinancialYear(getNumber(taxReturn, 'financialYear'))} is ${formatDollars(returnCents)} on the return and ${formatDollars(noticeCents)} on the notice of assessment. An amendment, or a draft copy of the return, usually explains this.`,
    document: taxReturn,
    subjects: [`${taxReturn.id}_${notice.id}`],
    fieldNames: ['taxableIncome'],
    values: [returnCents, noticeCents],
    evidence: pair.map(document =>
      createFieldEvidence(document, 'taxableIncome'),
    ),
    differenceCents: noticeCents - returnCents,
  });
}

/** The applicant supplies the return, while the ATO issues the notice from what was really lodged. */
export function checkTaxableIncome({ documents }) {
  const taxDocuments = documents.filter(
    document =>
      getCents(document, 'taxableIncome') !== null &&
      getNumber(document, 'financialYear') !== null,
  );
  const notices = taxDocuments.filter(
    document => document.subtype === 'noticeOfAssessment',
  );
  return summariseCheck({
    code: 'taxableIncomeMismatch',
    title: 'Tax returns agree with notices of assessment',
    subjectNoun: 'return',
    noSubjectReason: 'No year has both a return and a notice',
    outcomes: taxDocuments
      .filter(isIndividualReturn)
      .flatMap(taxReturn =>
        notices
          .filter(
            notice =>
              getNumber(notice, 'financialYear') ===
              getNumber(taxReturn, 'financialYear'),
          )
          .map(notice => compareTaxableIncome(taxReturn, notice)),
      ),
  });
}
