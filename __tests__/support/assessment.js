import { runChecks } from '../../functions/domain/checks/index.js';
import { assessIncome } from '../../functions/domain/income/index.js';
import { ASSESSED_ON, buildApplicant } from './builders.js';

/** Assesses and checks `documents`. `applicant` overrides the default one; `codes` lists the findings' codes, sorted. */
export function assessFile(
  documents,
  { applicant, policy, assessedOn = ASSESSED_ON } = {},
) {
  const input = {
    applicant: buildApplicant(applicant),
    documents,
    policy,
    assessedOn,
  };
  const assessment = assessIncome(input);
  const result = runChecks({ ...input, assessment });
  return {
    ...assessment,
    ...result,
    codes: result.findings.map(finding => finding.code).sort(),
  };
}

/** The component with this `category`, or with this `key` (such as 'depreciation' or 'rent'). */
export function findComponent(assessment, categoryOrKey) {
  return assessment.components.find(({ category, key }) =>
    [category, key].includes(categoryOrKey),
  );
}

export function findFinding(result, code) {
  return result.findings.find(finding => finding.code === code);
}

export function findCheck(result, code) {
  return result.checks.find(check => check.code === code);
}

export function getIncomeCents(documents, options) {
  return assessFile(documents, options).annualIncomeCents;
}

export function getCheckStatus(code, documents, options) {
  return findCheck(assessFile(documents, options), code).status;
}
