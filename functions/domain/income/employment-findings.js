import { formatAbn } from '../abn.js';
import { listUnique } from '../collections.js';
import { countPeriodDays, formatDate } from '../dates.js';
import {
  FREQUENCY_LABELS,
  LINE_CATEGORY_LABELS,
  PERIODS_PER_YEAR,
  getText,
} from '../documents/index.js';
import {
  createEvidence,
  createFieldEvidence,
  createFinding,
} from '../findings.js';
import { formatCents } from '../money.js';
import { formatCount, lowerFirst } from '../text.js';
import { hasCycleLength } from './pay-periods.js';
import { getEarningLines, getPrintedPeriod, hasBase } from './payslip.js';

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

export function createAdvancePayFinding({ advancePay, calculation }) {
  const { period, fullBaseCents } = advancePay;
  return createFinding({
    code: 'paidInAdvance',
    severity: 'info',
    title: 'Payslip covers more than one period',
    message: `Base pay is ${formatCents(period.amounts.base)} on this payslip, and a full period pays ${formatCents(calculation.amount)}. Leave paid in advance usually explains this, so only a full period’s pay counts. Has the pay risen instead? If so, add the next payslip or an employment letter.`,
    document: period.payslip,
    values: [period.amounts.base, fullBaseCents],
    evidence: [createEarningEvidence(period, 'base')],
  });
}

export function createUnpaidPeriodsFinding({ sourceKeys, unpaidPeriods }) {
  const { paidCount, periodCount, latestGap } = unpaidPeriods;
  return createFinding({
    code: 'unpaidPeriods',
    severity: 'warning',
    title: 'Not paid every period',
    message: `Year to date shows no pay in ${periodCount - paidCount} of ${periodCount} periods between these payslips, so income is reduced to match. A roster or unpaid leave usually explains this.`,
    document: latestGap.later,
    subjects: sourceKeys,
    fieldNames: ['ytdGross'],
    values: [paidCount, periodCount],
    evidence: [
      createFieldEvidence(latestGap.earlier, 'ytdGross'),
      createFieldEvidence(latestGap.later, 'grossPay'),
      createFieldEvidence(latestGap.later, 'ytdGross'),
    ],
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
  if (!period || !hasBase(payslip) || hasCycleLength({ ...period, frequency }))
    return null;

  const dayCount = countPeriodDays(period);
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

export function createInactiveJobFinding({ name, sourceKeys, inactivity }) {
  const { lastPeriod, latestPeriodOnFile } = inactivity;
  return createFinding({
    code: 'jobInactive',
    severity: 'info',
    title: 'Job may have ended',
    message: `Pay from ${name} stops on ${formatDate(lastPeriod.periodEnd)}, and another job’s runs to ${formatDate(latestPeriodOnFile.periodEnd)}, so its default is 0%. Does this job continue? If so, add a recent payslip or include it on the Income tab.`,
    document: lastPeriod.payslip,
    subjects: sourceKeys,
    fieldNames: ['periodEnd'],
    values: [lastPeriod.periodEnd],
    evidence: [lastPeriod, latestPeriodOnFile].map(({ payslip }) =>
      createFieldEvidence(payslip, 'periodEnd'),
    ),
  });
}

export function createTerminationFinding({ name, sourceKeys, termination }) {
  const { payslip, line } = termination;
  return createFinding({
    code: 'jobTerminated',
    severity: 'info',
    title: 'This looks like a final pay',
    message: `This payslip pays ${formatCents(line.amountCents)} as “${line.label}”, and no later one from ${name} pays for work, so the job’s default is 0%. Does this job continue? If so, add a later payslip or include it on the Income tab.`,
    document: payslip,
    subjects: sourceKeys,
    values: [line.amountCents],
    evidence: [
      createEvidence(payslip, {
        label: line.label,
        valueCents: line.amountCents,
        location: line,
      }),
    ],
  });
}

/** A finding when payslips that name no employer were counted with `employer`, else null. */
export function findAssumedEmployer({ name, sourceKeys, assumedDocuments }) {
  const payslips = assumedDocuments.filter(({ kind }) => kind === 'payslip');
  if (payslips.length === 0) return null;

  const abns = payslips.map(payslip => getText(payslip, 'employerAbn'));
  return createFinding({
    code: 'employerAssumed',
    severity: 'info',
    title: 'Employer name not found',
    message: `This payslip shows ABN ${formatAbn(abns[0])} and no employer name, and is counted as one job with ${name}. Is it from another employer? If so, enter that employer’s name.`,
    document: payslips[0],
    subjects: sourceKeys,
    fieldNames: ['employerName'],
    values: listUnique(abns).sort(),
    evidence: [createFieldEvidence(payslips[0], 'employerAbn')],
  });
}
