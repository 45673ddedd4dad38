import { runChecks } from '../../functions/domain/checks/index.js';
import { addCalendarDays } from '../../functions/domain/dates.js';
import { assessIncome } from '../../functions/domain/income/index.js';
import {
  ASSESSED_ON,
  buildApplicant,
  buildDocument,
  buildPayslip,
  buildTaxReturn,
} from './builders.js';

export const OTHER_EMPLOYER = {
  employerName: 'Quillby Hotels Pty Ltd',
  employerAbn: '83914571673',
};
export const SOLE_TRADER = { type: 'soleTrader', employerName: null };
export const OCR_PAGES = [
  { pageNumber: 1, width: 595, height: 842, rotation: 0, textSource: 'ocr' },
];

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

/** Consecutive fortnightly payslips, oldest first, the last ending on 29 Nov 2026. */
export function buildFortnights(optionsList, sharedOptions = {}) {
  return optionsList.map((options, index) =>
    buildPayslip({
      periodEnd: addCalendarDays(
        '2026-11-29',
        14 * (index + 1 - optionsList.length),
      ),
      ...sharedOptions,
      ...options,
    }),
  );
}

/** Individual returns with these business nets for consecutive years, the last being 2025–26. */
export function buildBusinessYears(netAmounts) {
  return netAmounts.map((businessNetCents, index) =>
    buildTaxReturn({
      financialYear: 2027 + index - netAmounts.length,
      businessNetCents,
    }),
  );
}

export function buildCompanyReturn({ fields, ...options } = {}) {
  return buildTaxReturn({
    subtype: 'companyReturn',
    businessNetCents: 9_500_000,
    fields: {
      taxpayerName: 'Raman Joinery Pty Ltd',
      abn: '83914571673',
      ...fields,
    },
    ...options,
  });
}

export function buildProfitAndLoss(fields) {
  return buildDocument({
    subtype: 'profitAndLoss',
    fields: {
      businessName: 'Raman Joinery',
      financialYear: 2026,
      businessNet: 9_000_000,
      ...fields,
    },
  });
}
