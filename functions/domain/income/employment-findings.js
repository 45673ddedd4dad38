import { countPeriodDays } from '../dates.js';
import {
  FREQUENCY_LABELS,
  LINE_CATEGORY_LABELS,
  PERIODS_PER_YEAR,
} from '../documents/index.js';
import {
  createEvidence,
  createFieldEvidence,
  createFinding,
} from '../findings.js';
import { formatCents } from '../money.js';
import { formatCount, lowerFirst } from '../text.js';
import {
  getCycleDayCount,
  getEarningLines,
  getPrintedPeriod,
  hasBase,
} from './payslip.js';

// Months and half-months vary in length by this much.
const PERIOD_TOLERANCE_DAYS = 2;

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

export function createBaseVariesFinding(employer, periods) {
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

export function createSinglePeriodFinding(employer, period, category) {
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

export function createNotItemisedFinding({ payslip, amounts }) {
  return createFinding({
    code: 'earningsNotItemised',
    severity: 'info',
    title: 'Gross pay is counted as base',
    message: `This payslip has no earnings lines, so all of its ${formatCents(amounts.base)} counts as base. Add the lines if it includes overtime, a bonus or other pay.`,
    document: payslip,
    fieldNames: ['grossPay'],
    values: [amounts.base],
    evidence: [createFieldEvidence(payslip, 'grossPay')],
  });
}

/** A finding when the printed period's length does not fit the frequency that multiplies its pay, else null. */
export function findFrequencyMismatch({ payslip, frequency }) {
  const period = getPrintedPeriod(payslip);
  if (!period || !hasBase(payslip)) return null;

  const dayCount = countPeriodDays(period);
  if (Math.abs(dayCount - getCycleDayCount(frequency)) <= PERIOD_TOLERANCE_DAYS)
    return null;

  const fieldNames = ['payFrequency', 'periodStart', 'periodEnd'];
  return createFinding({
    code: 'frequencyMismatch',
    severity: 'info',
    title: 'Pay frequency doesn’t fit the period',
    message: `The period is ${formatCount(dayCount, 'day')} long, but the pay counts as ${lowerFirst(FREQUENCY_LABELS[frequency])}, ${PERIODS_PER_YEAR[frequency]} times a year. A first or final pay, or leave paid in advance, usually explains this. Otherwise correct the frequency or the dates.`,
    document: payslip,
    fieldNames,
    values: [frequency, dayCount],
    evidence: fieldNames.map(name => createFieldEvidence(payslip, name)),
  });
}
