import { sumBy } from '../collections.js';
import { WEEKS_PER_YEAR } from '../dates.js';
import { FREQUENCY_LABELS, getLines } from '../documents/index.js';
import { formatCount } from '../text.js';
import { appendStep, scaleCalculation } from './annualise.js';
import { calculateBase } from './base-pay.js';
import {
  createAdvancePayFinding,
  createBaseVariesFinding,
  createInactiveJobFinding,
  createNotItemisedFinding,
  createSinglePeriodFinding,
  createTerminationFinding,
  createUnpaidPeriodsFinding,
  findAssumedEmployer,
  findFrequencyMismatch,
} from './employment-findings.js';
import { describePayItems } from './pay-items.js';
import { listPayslipIds } from './pay-periods.js';
import { applyUnpaidPeriods } from './unpaid-periods.js';
import {
  NON_BASE_CATEGORIES,
  VARIABLE_CATEGORIES,
  calculateVariablePay,
} from './variable-pay.js';

/** A casual has no paid leave, so a policy may count fewer weeks of pay that was multiplied up. */
function applyCasualWeeks(calculation, employer, { casualWeeksPerYear }) {
  if (
    !employer.isCasual ||
    casualWeeksPerYear === WEEKS_PER_YEAR ||
    calculation.frequency === 'annual'
  ) {
    return calculation;
  }
  return scaleCalculation(calculation, {
    count: casualWeeksPerYear,
    totalCount: WEEKS_PER_YEAR,
    reason: `Casual work counts for ${casualWeeksPerYear} of ${WEEKS_PER_YEAR} weeks`,
  });
}

function assessBase(employer) {
  const base = calculateBase(employer);
  if (!base) return null;

  const calculation = applyUnpaidPeriods(base.calculation, employer);
  const unitemisedPeriods = base.periods.filter(
    period => getLines(period.payslip, 'earning').length === 0,
  );
  return {
    key: 'base',
    calculation:
      unitemisedPeriods.length === 0
        ? calculation
        : appendStep(
            calculation,
            'Gross pay is taken as base where no earnings are itemised',
          ),
    documentIds: listPayslipIds(base.periods),
    findings: [
      base.isVarying && createBaseVariesFinding(employer, base.periods),
      base.advancePay && createAdvancePayFinding(base),
      ...unitemisedPeriods.map(createNotItemisedFinding),
    ],
  };
}

function assessCategory(employer, category, policy) {
  const nonZeroPeriods = employer.countedPeriods.filter(
    period => period.amounts[category] !== 0,
  );
  if (nonZeroPeriods.length === 0) return null;

  const calculation = calculateVariablePay(employer, category, policy);
  const itemsStep = describePayItems(employer.countedPeriods, category);
  // A negative amount corrects an earlier pay, so it is no second period.
  const paidPeriods = nonZeroPeriods.filter(
    period => period.amounts[category] > 0,
  );
  const seenPeriods = paidPeriods.length > 0 ? paidPeriods : nonZeroPeriods;
  const isSinglePeriod =
    seenPeriods.length === 1 && VARIABLE_CATEGORIES.includes(category);
  return {
    key: category,
    calculation: itemsStep ? appendStep(calculation, itemsStep) : calculation,
    // An average also rests on the periods that paid nothing.
    documentIds: listPayslipIds(
      calculation.frequency === 'annual'
        ? nonZeroPeriods
        : employer.countedPeriods,
    ),
    exclusionReason: isSinglePeriod ? 'Seen in one period only' : null,
    findings: isSinglePeriod
      ? [createSinglePeriodFinding(employer, seenPeriods[0], category)]
      : [],
  };
}

function getExclusionReason(employer) {
  if (employer.isCurrent) return null;
  return employer.isUnnamed
    ? 'The employer is not named'
    : 'This job may have ended';
}

/** Assesses one employer that has counted pay periods. Returns `{ source, drafts, findings }`. */
export function assessEmployer(employer, policy) {
  const periods = employer.countedPeriods;
  const { frequency, periodEnd } = periods.at(-1);
  const results = [
    assessBase(employer),
    ...NON_BASE_CATEGORIES.map(category =>
      assessCategory(employer, category, policy),
    ),
  ].filter(Boolean);
  const payslipCount = sumBy(periods, period => period.payslips.length);

  return {
    source: {
      type: 'employment',
      sourceKeys: employer.sourceKeys,
      name: employer.name,
      abn: employer.abn,
      summary: [
        employer.isCasual && 'Casual',
        FREQUENCY_LABELS[frequency],
        formatCount(payslipCount, 'payslip'),
      ]
        .filter(Boolean)
        .join(' · '),
      frequency,
      periods: periods.map(({ payslip, payslips, duplicates, ...period }) => ({
        ...period,
        documentIds: payslips.map(({ id }) => id),
      })),
    },
    drafts: results.map(
      ({ key, calculation, documentIds, exclusionReason }) => ({
        key,
        calculation: applyCasualWeeks(calculation, employer, policy),
        periodEnd,
        documentIds,
        exclusionReason: getExclusionReason(employer) ?? exclusionReason,
      }),
    ),
    findings: [
      ...results.flatMap(result => result.findings),
      ...periods.map(findFrequencyMismatch),
      employer.isCurrent &&
        employer.unpaidPeriods &&
        createUnpaidPeriodsFinding(employer),
      employer.inactivity && createInactiveJobFinding(employer),
      employer.termination && createTerminationFinding(employer),
      findAssumedEmployer(employer),
    ].filter(Boolean),
  };
}
