import { listUnique } from '../collections.js';
import { buildApplicantFile } from './applicant-file.js';
import { checkBalances } from './balances.js';
import { checkConfidence } from './confidence.js';
import { checkLetterSalary, checkTaxableIncome } from './corroboration.js';
import { describeDepositMatch } from './deposit-matching.js';
import { checkDepositCoverage, checkDeposits } from './deposits.js';
import { checkEmployer } from './employer.js';
import { checkDuplicates, checkFileEdits } from './file-integrity.js';
import { checkAbns, checkNames } from './identity.js';
import {
  checkBusinessTrend,
  checkVariablePayHistory,
} from './income-history.js';
import { checkPayslipAge } from './payslip-age.js';
import { checkPayslipTotals } from './payslip-totals.js';
import { checkSuper, checkWithholding } from './tax-and-super.js';
import { checkUnexplainedCredits } from './unexplained-credits.js';
import { checkYtdAgreement, checkYtdContinuity } from './year-to-date.js';

/** Each takes the applicant file and returns `{ code, title, status, summary, findings }`. Reports keep this order within each status. */
const CHECKS = [
  checkDeposits,
  checkDepositCoverage,
  checkYtdAgreement,
  checkYtdContinuity,
  checkPayslipTotals,
  checkWithholding,
  checkSuper,
  checkPayslipAge,
  checkVariablePayHistory,
  checkEmployer,
  checkLetterSalary,
  checkNames,
  checkAbns,
  checkBalances,
  checkUnexplainedCredits,
  checkTaxableIncome,
  checkBusinessTrend,
  checkFileEdits,
  checkDuplicates,
  checkConfidence,
];

/**
 * Cross-checks the `needsReview` and `verified` documents.
 *
 * @param assessment The result of `assessIncome` for the same documents. Its findings are included.
 * @param assessedOn The user's local date.
 */
export function runChecks({ applicant, documents, assessment, assessedOn }) {
  const file = {
    ...buildApplicantFile(applicant, documents),
    assessment,
    assessedOn,
  };
  const results = CHECKS.map(check => check(file));
  return {
    checks: results.map(({ findings, ...check }) => ({
      ...check,
      findingIds: findings.map(finding => finding.id),
    })),
    findings: listUnique([
      ...results.flatMap(result => result.findings),
      ...assessment.findings,
    ]),
    depositMatches: file.depositMatches.map(describeDepositMatch),
  };
}
