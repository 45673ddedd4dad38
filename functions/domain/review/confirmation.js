import {
  getFieldDefinition,
  getLines,
  getText,
  isEntityReturn,
  isLowConfidence,
} from '../documents/index.js';
import { formatCents } from '../money.js';
import { lowerFirst } from '../text.js';
import { findEarningsMismatch } from './earnings-mismatch.js';

// Each inner list names alternatives: a document counts when it has any one of them.
const ENTITY_RETURN_REQUIREMENTS = [['financialYear'], ['businessNet']];
const INDIVIDUAL_RETURN_REQUIREMENTS = [
  ['financialYear'],
  ['taxableIncome', 'salaryAndWages', 'businessNet'],
];
const REQUIRED_FIELDS_BY_TYPE = {
  payslip: [['periodEnd', 'payDate']],
  bankStatement: [['periodStart'], ['periodEnd']],
  taxReturn: INDIVIDUAL_RETURN_REQUIREMENTS,
  individualReturn: INDIVIDUAL_RETURN_REQUIREMENTS,
  companyReturn: ENTITY_RETURN_REQUIREMENTS,
  trustReturn: ENTITY_RETURN_REQUIREMENTS,
  partnershipReturn: ENTITY_RETURN_REQUIREMENTS,
  noticeOfAssessment: [['financialYear'], ['taxableIncome']],
  incomeStatement: [['financialYear'], ['grossPay']],
  profitAndLoss: [['financialYear', 'periodEnd'], ['businessNet']],
};

function hasValue(document, fieldName) {
  return getText(document, fieldName) !== null;
}

function listRequiredFields(document) {
  const requirements = [
    ...(REQUIRED_FIELDS_BY_TYPE[document.subtype ?? document.kind] ?? []),
  ];
  if (
    document.kind === 'payslip' &&
    getLines(document, 'earning').length === 0
  ) {
    requirements.push(['grossPay']);
  }
  const isBusinessNetRequired = requirements.some(
    ([name]) => name === 'businessNet',
  );
  if (hasValue(document, 'businessIncome') && !isBusinessNetRequired) {
    requirements.push(['businessNet']);
  }
  return requirements;
}

function listMissingValues(document) {
  return listRequiredFields(document)
    .filter(fieldNames => !fieldNames.some(name => hasValue(document, name)))
    .map(([fieldName]) => ({
      code: 'valueMissing',
      fieldName,
      message: `Enter the ${lowerFirst(getFieldDefinition(fieldName).label)} to confirm`,
    }));
}

function listUnknownFrequency(document) {
  if (document.kind !== 'payslip' || hasValue(document, 'payFrequency'))
    return [];
  return [
    {
      code: 'frequencyUnknown',
      fieldName: 'payFrequency',
      message: 'Choose the pay frequency to confirm',
    },
  ];
}

function listMissingOwnership(document) {
  if (!isEntityReturn(document) || hasValue(document, 'ownershipPct'))
    return [];
  return [
    {
      code: 'ownershipMissing',
      fieldName: 'ownershipPct',
      message: 'Enter the applicant’s share of this business to confirm',
    },
  ];
}

function listReversedPeriod(document) {
  const periodStart = getText(document, 'periodStart');
  const periodEnd = getText(document, 'periodEnd');
  if (!periodStart || !periodEnd || periodStart <= periodEnd) return [];
  return [
    {
      code: 'periodReversed',
      fieldName: 'periodEnd',
      message: 'The period can’t end before it starts',
    },
  ];
}

/** Printed figures that disagree do not block: the `totalsMismatch` check reports them. */
function listUnmatchedGross(document) {
  const mismatch = findEarningsMismatch(document);
  if (!mismatch || !document.fields.grossPay.corrected) return [];
  return [
    {
      code: 'earningsMismatch',
      fieldName: 'grossPay',
      message: `Gross pay is ${formatCents(mismatch.grossCents)} but the earnings add up to ${formatCents(mismatch.earningsCents)}. Correct the earnings line too`,
    },
  ];
}

const BLOCKER_RULES = [
  listUnknownFrequency,
  listMissingOwnership,
  listMissingValues,
  listReversedPeriod,
  listUnmatchedGross,
];

/** What the user must fix before `document` can be verified, as `{ code, fieldName, message }`. */
export function listConfirmBlockers(document) {
  return BLOCKER_RULES.flatMap(listBlockers => listBlockers(document));
}

/** Gives a field, line or transaction full confidence and keeps the engine's in `originalConfidence`. */
export function markChecked(value) {
  return {
    ...value,
    confidence: 1,
    originalConfidence: value.originalConfidence ?? value.confidence,
  };
}

/**
 * Records that the user has checked every uncertain value against the page, so
 * that the checks rely on it. Other values keep their identity.
 */
export function confirmValues(document) {
  const confirmValue = value =>
    isLowConfidence(value) ? markChecked(value) : value;
  const fieldEntries = Object.entries(document.fields).map(([name, field]) => [
    name,
    confirmValue(field),
  ]);
  return {
    ...document,
    fields: Object.fromEntries(fieldEntries),
    lines: document.lines.map(confirmValue),
    ...(document.transactions && {
      transactions: document.transactions.map(confirmValue),
    }),
  };
}
