import { getCents, getText, isEntityReturn } from '../documents/index.js';
import { createFinding } from '../findings.js';
import { getBusinessYear, isFullYear, isProfitAndLoss } from './businesses.js';
import { listEmployerKeys } from './employer-groups.js';
import { getPaidOn, hasEarnings } from './payslip.js';

const isPayslip = document => document.kind === 'payslip';

const REQUIRED_VALUES = [
  {
    fieldName: 'payFrequency',
    message: 'Set the pay frequency',
    isMissing: document =>
      isPayslip(document) && !getText(document, 'payFrequency'),
  },
  {
    fieldName: 'periodEnd',
    message: 'Enter the period end or the pay date',
    isMissing: document => isPayslip(document) && !getPaidOn(document),
  },
  {
    fieldName: 'grossPay',
    message: 'Enter the gross pay or an earnings line',
    isMissing: document => isPayslip(document) && !hasEarnings(document),
  },
  {
    fieldName: 'financialYear',
    message: 'Enter the financial year',
    isMissing: document =>
      document.kind === 'taxReturn' && !getBusinessYear(document),
  },
  {
    // A financial year alone would make a part-year statement count as twelve months.
    fieldName: 'periodEnd',
    message: 'Enter the period start and end',
    isMissing: document =>
      isProfitAndLoss(document) && !getBusinessYear(document),
  },
  {
    fieldName: 'businessNet',
    message: 'Enter the business net',
    isMissing: document =>
      getCents(document, 'businessNet') === null &&
      (isEntityReturn(document) ||
        isProfitAndLoss(document) ||
        getCents(document, 'businessIncome') > 0),
  },
];

/** The `{ fieldName, message }` of each value without which `document` cannot be counted. Nothing is guessed. */
export function listMissingValues(document) {
  return REQUIRED_VALUES.filter(({ isMissing }) => isMissing(document)).map(
    ({ fieldName, message }) => ({
      fieldName,
      message,
    }),
  );
}

function describeGap(document) {
  const missingValues = listMissingValues(document);
  if (missingValues.length > 0) {
    return {
      title: 'Not counted yet',
      message: `A value needed for the income was not found. ${missingValues.map(({ message }) => `${message}.`).join(' ')}`,
      fieldNames: missingValues.map(({ fieldName }) => fieldName),
    };
  }
  if (isProfitAndLoss(document) && !isFullYear(document)) {
    return {
      title: 'Part-year figures not counted',
      message:
        'This statement does not cover twelve completed months, so it is not counted. Only a full year stands in for a tax return.',
      fieldNames: ['periodStart', 'periodEnd'],
    };
  }
  if (isPayslip(document) && listEmployerKeys(document).length === 0) {
    return {
      title: 'Employer not found',
      message:
        'No employer name or ABN was found on this payslip. Enter one so that it is counted with the right job.',
      fieldNames: ['employerName'],
    };
  }
  return null;
}

/** An info finding for a document that the assessment cannot fully use, so that none is dropped silently. */
export function listMissingValueFindings(document) {
  const gap = describeGap(document);
  return gap
    ? [
        createFinding({
          code: 'valueMissing',
          severity: 'info',
          document,
          values: gap.fieldNames,
          ...gap,
        }),
      ]
    : [];
}

/** The finding that explains why a misclassified payslip is not counted. */
export function createKindMismatchFinding(document) {
  return createFinding({
    code: 'kindMismatch',
    severity: 'info',
    title: 'Not counted yet',
    message:
      'This file was uploaded as a payslip but looks like another type of document. Re-analyse it as the right type, or confirm it if it is a payslip.',
    document,
  });
}
