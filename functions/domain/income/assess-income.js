import { listUnique, sortBy } from '../collections.js';
import {
  isAnalysed,
  isMisclassifiedPayslip,
  isVerified,
} from '../documents/index.js';
import { roundToCents, sumExact } from '../money.js';
import { STANDARD_POLICY } from '../policies/index.js';
import { assessBusinesses } from './business.js';
import { buildComponent } from './components.js';
import { listDistinctDocuments } from './distinct-documents.js';
import { listEmployers } from './employers.js';
import { assessEmployer } from './employment.js';
import {
  createKindMismatchFinding,
  listMissingValueFindings,
} from './missing-values.js';
import { assessOtherIncome } from './other-income.js';
import { limitOwnerWage } from './owner-wage.js';
import { assessSalaryWithoutPayslips } from './salary-without-payslips.js';
import { VARIABLE_CATEGORIES } from './variable-pay.js';

/** Salary counts once: with any payslip on file, other salary evidence only corroborates. */
function assessEmployment({ applicant, policy }, documents) {
  const employers = listEmployers(applicant, documents);
  if (!documents.some(document => document.kind === 'payslip')) {
    return assessSalaryWithoutPayslips(applicant, employers, documents);
  }
  return {
    results: employers
      .filter(employer => employer.countedPeriods.length > 0)
      .map(employer => assessEmployer(employer, policy)),
    findings: [],
  };
}

function describeSource({ source: { sourceKeys, ...source }, drafts }) {
  return {
    sourceKey: sourceKeys[0],
    abn: null,
    frequency: null,
    periods: [],
    years: [],
    documentIds: listUnique(drafts.flatMap(draft => draft.documentIds)),
    ...source,
  };
}

function calculateTotals(entries) {
  const sumCategories = categories =>
    roundToCents(
      sumExact(
        entries
          .filter(({ component }) => categories.includes(component.category))
          .map(entry => entry.included),
      ),
    );
  const annualised = sumExact(entries.map(entry => entry.annual));
  const included = sumExact(entries.map(entry => entry.included));
  return {
    annualIncomeCents: roundToCents(included),
    totals: {
      baseCents: sumCategories(['base']),
      variableCents: sumCategories(VARIABLE_CATEGORIES),
      businessNetCents: sumCategories(['businessNet']),
      addBackCents: sumCategories(['addBack']),
      otherCents: sumCategories(['other']),
      annualisedCents: roundToCents(annualised),
      notIncludedCents: roundToCents(annualised.minus(included)),
    },
  };
}

/**
 * Assesses annual income from the `needsReview` and `verified` documents, under
 * `policy` and `applicant.inclusionOverrides`. The result is plain JSON and does
 * not depend on the date, the time zone or the order of `documents`.
 * docs/income-rules.md gives the rules.
 */
export function assessIncome({
  applicant,
  documents: allDocuments,
  policy = STANDARD_POLICY,
}) {
  const context = { applicant, policy };
  const documents = listDistinctDocuments(allDocuments);
  const misclassifiedPayslips = sortBy(
    allDocuments.filter(isMisclassifiedPayslip),
    document => document.id,
  );
  const employment = assessEmployment(context, documents);
  const businessResults = assessBusinesses(context, documents);
  const profits = businessResults.map(result => result.profit);
  const employmentResults = employment.results.map(result =>
    limitOwnerWage(context, result, { profits, documents }),
  );
  const results = [
    ...(applicant.type === 'payg'
      ? [...employmentResults, ...businessResults]
      : [...businessResults, ...employmentResults]),
    ...assessOtherIncome(context, documents, profits),
  ];
  const entries = results.flatMap(({ source, drafts }) =>
    drafts.map(draft => buildComponent(context, source, draft)),
  );

  return {
    ...calculateTotals(entries),
    isProvisional: !allDocuments.filter(isAnalysed).every(isVerified),
    sources: results.map(describeSource),
    components: entries.map(entry => entry.component),
    findings: [
      ...employment.findings,
      ...results.flatMap(result => result.findings),
      ...documents.flatMap(listMissingValueFindings),
      ...misclassifiedPayslips.map(createKindMismatchFinding),
    ],
  };
}
