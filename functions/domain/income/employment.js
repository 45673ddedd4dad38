import { sumBy } from '../collections.js';
import {
  FREQUENCY_LABELS,
  LINE_CATEGORY_LABELS,
  PERIODS_PER_YEAR,
  getLines,
} from '../documents/index.js';
import { createEvidence, createFinding } from '../findings.js';
import { formatCents, formatDollars } from '../money.js';
import { formatCount } from '../text.js';
import { appendStep } from './annualise.js';
import { calculateBase } from './base-pay.js';
import { listPayslipIds } from './pay-periods.js';
import { getEarningLines } from './payslip.js';
import { VARIABLE_CATEGORIES, calculateVariablePay } from './variable-pay.js';

const WEEKS_PER_YEAR = PERIODS_PER_YEAR.weekly;

/** A casual has no paid leave, so a policy may count fewer weeks of pay that was multiplied up. */
function applyCasualWeeks(calculation, employer, { casualWeeksPerYear }) {
  if (
    !employer.isCasual ||
    casualWeeksPerYear === WEEKS_PER_YEAR ||
    calculation.frequency === 'annual'
  ) {
    return calculation;
  }
  const annual = calculation.annual
    .times(casualWeeksPerYear)
    .div(WEEKS_PER_YEAR);
  return {
    ...calculation,
    annual,
    summary: `${calculation.summary} × ${casualWeeksPerYear}/${WEEKS_PER_YEAR}`,
    steps: [
      ...calculation.steps,
      `Casual work counts for ${casualWeeksPerYear} of ${WEEKS_PER_YEAR} weeks = ${formatDollars(annual)}`,
    ],
  };
}

function findPayslipWith(period, category) {
  return (
    period.payslips.find(
      payslip => getEarningLines(payslip, category).length > 0,
    ) ?? period.payslip
  );
}

function createEarningEvidence(period, category) {
  const payslip = findPayslipWith(period, category);
  return createEvidence(payslip, {
    label: LINE_CATEGORY_LABELS.earning[category],
    valueCents: period.amounts[category],
    location: getEarningLines(payslip, category)[0],
  });
}

function createBaseVariesFinding(employer, periods) {
  const [previous, latest] = periods.slice(-2);
  return createFinding({
    code: 'baseVaries',
    severity: 'info',
    title: 'Base pay varies',
    message: `Base pay is ${formatCents(latest.amounts.base)} on the latest payslip and ${formatCents(previous.amounts.base)} on the one before. Varying hours or a recent pay change usually explain this.`,
    document: latest.payslip,
    subjects: employer.sourceKeys,
    values: periods.map(period => period.amounts.base),
    evidence: [previous, latest].map(period =>
      createEarningEvidence(period, 'base'),
    ),
    differenceCents: latest.amounts.base - previous.amounts.base,
  });
}

function createSinglePeriodFinding(employer, period, category) {
  const label = LINE_CATEGORY_LABELS.earning[category];
  return createFinding({
    code: 'singlePeriod',
    severity: 'info',
    title: `${label} seen in one period`,
    message: `${label} of ${formatCents(period.amounts[category])} appears in one pay period, and two are needed, so the default is 0%. It may be a one-off; another payslip that shows it would include it.`,
    document: findPayslipWith(period, category),
    subjects: employer.sourceKeys.map(sourceKey => `${sourceKey}_${category}`),
    values: [period.periodEnd, period.amounts[category]],
    evidence: [createEarningEvidence(period, category)],
  });
}

function assessBase(employer) {
  const base = calculateBase(employer);
  if (!base) return null;

  const isItemised = base.periods.every(
    period => getLines(period.payslip, 'earning').length > 0,
  );
  return {
    key: 'base',
    calculation: isItemised
      ? base.calculation
      : appendStep(
          base.calculation,
          'Gross pay is taken as base where no earnings are itemised',
        ),
    documentIds: listPayslipIds(base.periods),
    finding: base.isVarying
      ? createBaseVariesFinding(employer, base.periods)
      : null,
  };
}

function assessCategory(employer, category, policy) {
  const paidPeriods = employer.countedPeriods.filter(
    period => period.amounts[category] !== 0,
  );
  if (paidPeriods.length === 0) return null;

  const calculation = calculateVariablePay(employer, category, policy);
  const isSinglePeriod =
    paidPeriods.length === 1 && VARIABLE_CATEGORIES.includes(category);
  return {
    key: category,
    calculation,
    // An average also rests on the periods that paid nothing.
    documentIds: listPayslipIds(
      calculation.frequency === 'annual'
        ? paidPeriods
        : employer.countedPeriods,
    ),
    exclusionReason: isSinglePeriod ? 'Seen in one period only' : null,
    finding: isSinglePeriod
      ? createSinglePeriodFinding(employer, paidPeriods[0], category)
      : null,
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
    ...[...VARIABLE_CATEGORIES, 'other'].map(category =>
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
    findings: results.map(result => result.finding).filter(Boolean),
  };
}
