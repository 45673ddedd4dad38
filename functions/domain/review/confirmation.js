import {
  getFieldDefinition,
  getText,
  isEntityReturn,
  isLowConfidence,
} from '../documents/index.js';
import { listMissingValues } from '../income/index.js';
import { formatCents } from '../money.js';
import { lowerFirst } from '../text.js';
import { findEarningsMismatch } from './earnings-mismatch.js';

// Values that a document needs to corroborate others, beyond those that it needs to count.
// Each inner list names alternatives, of which one is enough.
const REQUIRED_FIELDS_BY_TYPE = {
  bankStatement: [['periodStart'], ['periodEnd']],
  individualReturn: [['taxableIncome', 'salaryAndWages', 'businessNet']],
  noticeOfAssessment: [['taxableIncome']],
  incomeStatement: [['financialYear'], ['grossPay']],
};

function listMissingRequiredValues(document) {
  const requirements =
    REQUIRED_FIELDS_BY_TYPE[document.subtype ?? document.kind] ?? [];
  const unmetRequirements = requirements
    .filter(fieldNames =>
      fieldNames.every(name => getText(document, name) === null),
    )
    .map(([fieldName]) => ({
      fieldName,
      message: `Enter the ${lowerFirst(getFieldDefinition(fieldName).label)}`,
    }));
  return [...listMissingValues(document), ...unmetRequirements].map(
    ({ fieldName, message }) => ({
      code: 'valueMissing',
      fieldName,
      message: `${message} to confirm`,
    }),
  );
}

function listMissingOwnership(document) {
  if (!isEntityReturn(document) || getText(document, 'ownershipPct') !== null)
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
  listMissingOwnership,
  listMissingRequiredValues,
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
