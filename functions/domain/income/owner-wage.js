// A business's profit is after the wage of its own year. A later rise in the owner's wage is paid from that profit.
import { hasOverlap, sortBy } from '../collections.js';
import { formatFinancialYear } from '../dates.js';
import { getCents, getNumber, isIndividualReturn } from '../documents/index.js';
import { createFieldEvidence, createFinding } from '../findings.js';
import { applyPercent, formatDollars, roundToCents } from '../money.js';
import { listBusinessKeys } from './businesses.js';
import { sumIncluded } from './components.js';
import { UNNAMED_KEY, getEmploymentSourceKey } from './source-keys.js';

const MAX_ORDINARY_RISE_PCT = 20;

function isPaidBy(source, { documents }) {
  const businessKeys = documents
    .flatMap(listBusinessKeys)
    .filter(key => key !== UNNAMED_KEY);
  return hasOverlap(
    source.sourceKeys,
    businessKeys.map(getEmploymentSourceKey),
  );
}

function getSalaryCents(taxReturn) {
  return getCents(taxReturn, 'salaryAndWages') ?? 0;
}

/** The applicant's return for `financialYear` with the lowest salary, or undefined. */
function findOwnReturn(documents, financialYear) {
  return sortBy(documents.filter(isIndividualReturn), getSalaryCents).find(
    taxReturn => getNumber(taxReturn, 'financialYear') === financialYear,
  );
}

function createWageRiseFinding({ source, wage, repeated, profit, taxReturn }) {
  const salaryCents = getSalaryCents(taxReturn);
  return createFinding({
    code: 'ownerWageIncreased',
    severity: 'info',
    title: 'Wage from own business has risen',
    message: `${profit.name} now pays the applicant ${formatDollars(wage)} a year, and their ${formatFinancialYear(profit.year.financialYear)} return shows wages of ${formatDollars(salaryCents)}. An owner’s rise usually comes out of the profit that is already counted, so the wage’s default leaves out about ${formatDollars(repeated)}. Has the business grown enough to pay both? If so, include all of the wage on the Income tab.`,
    document: taxReturn,
    subjects: source.sourceKeys,
    fieldNames: ['salaryAndWages'],
    values: [roundToCents(wage), salaryCents],
    evidence: [
      createFieldEvidence(taxReturn, 'salaryAndWages'),
      createFieldEvidence(profit.year.document, 'businessNet'),
    ],
  });
}

/**
 * Returns the employment `result`, with lower defaults when the employer is a counted business
 * of `profits` and pays over 20% more than the applicant's return for its latest year shows.
 */
export function limitOwnerWage(context, result, { profits, documents }) {
  const { source } = result;
  const profit = profits.find(
    candidate => candidate.included.gt(0) && isPaidBy(source, candidate),
  );
  const taxReturn =
    profit && findOwnReturn(documents, profit.year.financialYear);
  if (!taxReturn) return result;

  // The user's percentages are left out, so that setting one does not move the default.
  const wage = sumIncluded({ ...context, applicant: {} }, result);
  const salaryCents = getSalaryCents(taxReturn);
  if (wage.lte(applyPercent(salaryCents, 100 + MAX_ORDINARY_RISE_PCT)))
    return result;

  const riseShare = applyPercent(wage.minus(salaryCents), profit.year.sharePct);
  const repeated = riseShare.lt(profit.included) ? riseShare : profit.included;
  const defaultLimit = {
    pct: Math.floor(wage.minus(repeated).times(100).div(wage).toNumber()),
    reason: `${formatDollars(repeated)} of this wage is already counted as business profit`,
  };
  return {
    source,
    drafts: result.drafts.map(draft => ({ ...draft, defaultLimit })),
    findings: [
      ...result.findings,
      createWageRiseFinding({ source, wage, repeated, profit, taxReturn }),
    ],
  };
}
