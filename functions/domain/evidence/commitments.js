import {
  LINE_CATEGORY_LABELS,
  getLines,
  sumAmounts,
} from '../documents/index.js';
import { annualiseAmount, annualiseAverage } from '../income/annualise.js';
import { listDistinctDocuments } from '../income/distinct-documents.js';
import { listEmployers } from '../income/employers.js';
import { listPayslipIds } from '../income/pay-periods.js';
import { roundToCents } from '../money.js';

const COMMITMENT_LINES = [
  { type: 'tax', category: 'studyLoan' },
  { type: 'deduction', category: 'novatedLease' },
  { type: 'deduction', category: 'salarySacrifice' },
  { type: 'deduction', category: 'childSupport' },
  { type: 'deduction', category: 'garnishee' },
];

function buildCommitment(employer, { type, category }) {
  const periods = employer.countedPeriods;
  const getCents = period =>
    sumAmounts(
      period.payslips
        .flatMap(payslip => getLines(payslip, type))
        .filter(line => line.category === category),
    );
  const firstIndex = periods.findIndex(period => getCents(period) !== 0);
  if (firstIndex === -1) return null;

  // Periods from before a commitment began would understate it, and a repeated latest amount is its current rate.
  const activePeriods = periods.slice(firstIndex);
  const [latestCents, previousCents] = activePeriods.map(getCents).reverse();
  const calculation =
    latestCents !== 0 && latestCents === previousCents
      ? annualiseAmount(latestCents, periods.at(-1).frequency)
      : annualiseAverage(activePeriods, getCents);
  return {
    id: `${employer.sourceKeys[0]}_${category}`,
    category,
    label: LINE_CATEGORY_LABELS[type][category],
    sourceName: employer.name,
    summary: calculation.summary,
    annualCents: roundToCents(calculation.annual),
    documentIds: listPayslipIds(
      activePeriods.filter(period => getCents(period) !== 0),
    ),
  };
}

function listEmployerCommitments(employer) {
  return COMMITMENT_LINES.map(line => buildCommitment(employer, line)).filter(
    Boolean,
  );
}

/**
 * The ongoing commitments that payslips reveal, per employer. They never change the
 * assessed income. One that moved from an ended job to a current one is listed once.
 */
export function listCommitments({ applicant, documents }) {
  const employers = listEmployers(applicant, listDistinctDocuments(documents));
  const current = employers
    .filter(employer => employer.isCurrent)
    .flatMap(listEmployerCommitments);
  const currentCategories = current.map(({ category }) => category);
  const former = employers
    .filter(employer => !employer.isCurrent)
    .flatMap(listEmployerCommitments)
    .filter(({ category }) => !currentCategories.includes(category));
  return [...current, ...former];
}
