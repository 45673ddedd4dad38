import { sumBy } from '../collections.js';
import { formatFinancialYear, getFinancialYear } from '../dates.js';
import { getCents } from '../documents/index.js';
import {
  createEvidence,
  createFieldEvidence,
  createFinding,
} from '../findings.js';
import { getAnnualBaseCents } from '../income/pay-periods.js';
import {
  getEarningLines,
  getPreTaxDeductionCents,
  getTaxCents,
  getTotalEarningCents,
} from '../income/payslip.js';
import { applyPercent, formatCents, roundToCents } from '../money.js';
import {
  SUPER_GUARANTEE_BY_YEAR,
  calculateWithholdingCents,
} from './ato-rates.js';
import {
  AWAITING_CONFIRMATION,
  NO_PAYSLIP_REASON,
  PASSED,
  UNKNOWN_FREQUENCY,
  hasUncertainReading,
  skipSubject,
  summariseCheck,
} from './check-result.js';

const MIN_PCT_OF_EXPECTED = 80;
const MIN_TAX_SHORTFALL_CENTS = 2000;

function isBelowMinimum(cents, expectedCents) {
  return applyPercent(expectedCents, MIN_PCT_OF_EXPECTED).gt(cents);
}

function getTaxableCents(payslip) {
  return (
    getCents(payslip, 'taxableGross') ??
    getTotalEarningCents(payslip) - getPreTaxDeductionCents(payslip)
  );
}

function compareWithholding({
  payslip,
  payslips,
  amounts,
  frequency,
  payDate,
}) {
  if (amounts.bonus !== 0 || amounts.other !== 0)
    return skipSubject('A bonus or other pay is taxed by another method');
  if (payslips.some(counted => getTaxCents(counted) === null))
    return skipSubject('No tax withheld is printed');
  if (!frequency) return UNKNOWN_FREQUENCY;

  const taxableCents = sumBy(payslips, getTaxableCents);
  if (taxableCents <= 0) return skipSubject('The period has no taxable pay');

  const financialYear = getFinancialYear(payDate);
  const taxCents = sumBy(payslips, getTaxCents);
  const expectedCents = calculateWithholdingCents({
    taxableCents,
    frequency,
    financialYear,
  });
  if (expectedCents === null)
    return skipSubject(
      `There is no tax table for ${formatFinancialYear(financialYear)}`,
    );
  if (
    !isBelowMinimum(taxCents, expectedCents) ||
    expectedCents - taxCents < MIN_TAX_SHORTFALL_CENTS
  )
    return PASSED;

  const { taxWithheld, taxableGross, grossPay } = payslip.fields;
  if (hasUncertainReading(payslip, [taxWithheld, taxableGross ?? grossPay]))
    return AWAITING_CONFIRMATION;

  return createFinding({
    code: 'withholdingLow',
    severity: 'warning',
    title: 'Tax withheld looks low',
    message: `Tax withheld is ${formatCents(taxCents)}, and the ATO’s scale gives ${formatCents(expectedCents)} on taxable pay of ${formatCents(taxableCents)}. A withholding variation or salary packaging usually explains this.`,
    document: payslip,
    fieldNames: ['taxWithheld'],
    values: [taxCents, expectedCents],
    evidence: [
      createEvidence(payslip, {
        label: 'Expected tax',
        detail: `ATO scale 2 on ${formatCents(taxableCents)}`,
        valueCents: expectedCents,
        location: taxableGross ?? grossPay,
      }),
      createEvidence(payslip, {
        label: 'Tax withheld',
        valueCents: taxCents,
        location: taxWithheld,
      }),
    ],
    differenceCents: taxCents - expectedCents,
  });
}

/** When gross pay is raised by hand, the tax often stays at the amount for the real pay. */
export function checkWithholding({ periods }) {
  return summariseCheck({
    code: 'withholdingLow',
    title: 'Tax withheld fits the ATO scale',
    subjectNoun: 'pay period',
    noSubjectReason: NO_PAYSLIP_REASON,
    outcomes: periods.map(compareWithholding),
  });
}

function compareSuper(period) {
  const { payslip, amounts, frequency, payDate } = period;
  const superCents = getCents(payslip, 'superannuation');
  const financialYear = getFinancialYear(payDate);
  const guarantee = SUPER_GUARANTEE_BY_YEAR[financialYear];
  if (superCents === null) return skipSubject('No employer super is printed');
  if (!guarantee)
    return skipSubject(
      `There is no super rate for ${formatFinancialYear(financialYear)}`,
    );
  if (!frequency) return UNKNOWN_FREQUENCY;
  if (amounts.base <= 0) return skipSubject('The period has no base pay');

  const expected = applyPercent(amounts.base, guarantee.ratePct);
  if (!isBelowMinimum(superCents, expected)) return PASSED;

  const earningsCents = Math.max(
    getAnnualBaseCents(period),
    getCents(payslip, 'ytdGross') ?? 0,
  );
  if (earningsCents >= guarantee.annualCapCents)
    return skipSubject('Pay is above the super contribution cap');

  const baseLines = getEarningLines(payslip, 'base');
  if (
    hasUncertainReading(payslip, [payslip.fields.superannuation, ...baseLines])
  )
    return AWAITING_CONFIRMATION;

  const expectedCents = roundToCents(expected);
  return createFinding({
    code: 'superLow',
    severity: 'warning',
    title: 'Employer super looks low',
    message: `Employer super is ${formatCents(superCents)}, and ${guarantee.ratePct}% of base pay is ${formatCents(expectedCents)}. Super split between funds, or a defined benefit scheme, usually explains this.`,
    document: payslip,
    fieldNames: ['superannuation'],
    values: [superCents, expectedCents],
    evidence: [
      createEvidence(payslip, {
        label: 'Expected super',
        detail: `${guarantee.ratePct}% of ${formatCents(amounts.base)}`,
        valueCents: expectedCents,
        location: baseLines[0],
      }),
      createFieldEvidence(payslip, 'superannuation'),
    ],
    differenceCents: superCents - expectedCents,
  });
}

/** Super is a fixed share of base pay, so it shows the pay that payroll really processed. */
export function checkSuper({ periods }) {
  return summariseCheck({
    code: 'superLow',
    title: 'Employer super fits the guarantee rate',
    subjectNoun: 'pay period',
    noSubjectReason: NO_PAYSLIP_REASON,
    outcomes: periods.map(compareSuper),
  });
}
