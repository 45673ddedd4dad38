import { getCents, getLines, sumAmounts } from '../documents/index.js';
import {
  createEvidence,
  createFieldEvidence,
  createFinding,
} from '../findings.js';
import {
  getGrossCents,
  getTaxCents,
  hasEarnings,
  isGrossExplainedByLines,
} from '../income/payslip.js';
import { formatCents, isWithinOneDollar } from '../money.js';
import {
  AWAITING_CONFIRMATION,
  NO_PAYSLIP_REASON,
  PASSED,
  hasUncertainReading,
  skipSubject,
  summariseCheck,
} from './check-result.js';

function compareGross(payslip) {
  const lines = getLines(payslip, 'earning');
  const printedCents = getCents(payslip, 'grossPay');
  if (lines.length === 0 || printedCents === null) return null;

  const expectedCents = sumAmounts(lines);
  return {
    fieldName: 'grossPay',
    expectedLabel: 'Sum of earnings lines',
    expectedCents,
    printedCents,
    isEqual: isGrossExplainedByLines(payslip),
    readings: [...lines, payslip.fields.grossPay],
    sentence: `The earnings lines add up to ${formatCents(expectedCents)}, but gross pay is ${formatCents(printedCents)}.`,
  };
}

function compareNet(payslip, grossComparison) {
  const printedCents = getCents(payslip, 'netPay');
  if (!hasEarnings(payslip) || printedCents === null) return null;

  const taxCents = getTaxCents(payslip);
  const grossCents = grossComparison?.isEqual
    ? grossComparison.expectedCents
    : getGrossCents(payslip);
  const expectedCents =
    grossCents -
    (taxCents ?? 0) -
    sumAmounts(getLines(payslip, 'deduction')) +
    sumAmounts(getLines(payslip, 'reimbursement'));
  const isEqual = isWithinOneDollar(expectedCents, printedCents);
  // Without a tax figure, a lower net pay proves nothing.
  if (taxCents === null && !isEqual && printedCents < expectedCents)
    return null;

  const { grossPay, taxWithheld, netPay } = payslip.fields;
  return {
    fieldName: 'netPay',
    expectedLabel: 'Gross less tax and deductions',
    expectedCents,
    printedCents,
    isEqual,
    readings: [
      ...(grossPay ? [grossPay] : getLines(payslip, 'earning')),
      ...(taxWithheld ? [taxWithheld] : getLines(payslip, 'tax')),
      netPay,
      ...getLines(payslip, 'deduction'),
      ...getLines(payslip, 'reimbursement'),
    ],
    sentence: `Gross less tax and deductions, plus any reimbursements, is ${formatCents(expectedCents)}, but net pay is ${formatCents(printedCents)}.`,
  };
}

function compareTotals(payslip) {
  const grossComparison = compareGross(payslip);
  const netComparison = compareNet(payslip, grossComparison);
  const failures = [grossComparison, netComparison].filter(
    comparison => comparison && !comparison.isEqual,
  );
  if (failures.length === 0) {
    if (!netComparison)
      return skipSubject('Gross, tax or net pay was not found');
    return getLines(payslip, 'earning').length > 0
      ? PASSED
      : skipSubject('No earnings lines were found');
  }

  const mismatches = failures.filter(
    failure => !hasUncertainReading(payslip, failure.readings),
  );
  if (mismatches.length === 0) return AWAITING_CONFIRMATION;

  return createFinding({
    code: 'totalsMismatch',
    severity: 'risk',
    title: 'Payslip totals don’t add up',
    message: `${mismatches.map(mismatch => mismatch.sentence).join(' ')} A line that was missed or misread is the usual cause, so compare the lines with the page.`,
    document: payslip,
    fieldNames: mismatches.map(mismatch => mismatch.fieldName),
    values: mismatches.map(mismatch => [
      mismatch.expectedCents,
      mismatch.printedCents,
    ]),
    evidence: mismatches.flatMap(
      ({ expectedLabel, expectedCents, readings, fieldName }) => [
        createEvidence(payslip, {
          label: expectedLabel,
          valueCents: expectedCents,
          location: readings[0],
        }),
        createFieldEvidence(payslip, fieldName),
      ],
    ),
    differenceCents:
      mismatches.length === 1
        ? mismatches[0].printedCents - mismatches[0].expectedCents
        : null,
  });
}

/** Payroll software always adds up, so a total that does not points to an edited or misread figure. */
export function checkPayslipTotals({ payslips }) {
  return summariseCheck({
    code: 'totalsMismatch',
    title: 'Payslip lines, gross and net add up',
    subjectNoun: 'payslip',
    noSubjectReason: NO_PAYSLIP_REASON,
    outcomes: payslips.map(compareTotals),
  });
}
