import { formatDate } from '../dates.js';
import {
  formatFieldValue,
  getFieldDefinition,
  getLines,
  getTransactions,
  isLowConfidence,
} from '../documents/index.js';
import {
  createEvidence,
  createFieldEvidence,
  createFinding,
} from '../findings.js';
import { formatCents } from '../money.js';
import { formatCount, lowerFirst } from '../text.js';
import { PASSED, summariseCheck } from './check-result.js';

const MAX_TRANSACTIONS_SHOWN = 5;
const LOW_CONFIDENCE = { code: 'lowConfidence', severity: 'info' };

function describeReading(valueText, confidence) {
  return `Check value: ${valueText} was read with ${Math.round(confidence * 100)}% confidence. Faint print or an unusual layout is the usual cause. Compare it with the page.`;
}

function createFieldFinding(document, { name, valueText, confidence }) {
  return createFinding({
    ...LOW_CONFIDENCE,
    title: `Check ${lowerFirst(getFieldDefinition(name).label)}`,
    message: describeReading(formatFieldValue(name, valueText), confidence),
    document,
    subjects: [`${document.id}_${name}`],
    fieldNames: [name],
    values: [valueText],
    evidence: [createFieldEvidence(document, name)],
  });
}

function createLineFinding(document, line) {
  return createFinding({
    ...LOW_CONFIDENCE,
    title: `Check “${line.label}”`,
    message: describeReading(formatCents(line.amountCents), line.confidence),
    document,
    subjects: [`${document.id}_${line.id}`],
    values: [line.amountCents],
    evidence: [
      createEvidence(document, {
        label: line.label,
        valueCents: line.amountCents,
        location: line,
      }),
    ],
  });
}

/** A statement's transactions are one subject, so that a poor scan raises one flag and not hundreds. */
function inspectTransactions(document) {
  const uncertain = getTransactions(document).filter(isLowConfidence);
  if (uncertain.length === 0) return PASSED;
  return createFinding({
    ...LOW_CONFIDENCE,
    title: `Check ${formatCount(uncertain.length, 'transaction')}`,
    message: `Check value: confidence is under 70% for ${formatCount(uncertain.length, 'transaction')}. Faint print or an unusual layout is the usual cause. Compare with the page.`,
    document,
    subjects: [`${document.id}_transactions`],
    evidence: uncertain.slice(0, MAX_TRANSACTIONS_SHOWN).map(transaction =>
      createEvidence(document, {
        label: transaction.description,
        detail: transaction.date && formatDate(transaction.date),
        valueCents: transaction.amountCents,
        location: transaction,
      }),
    ),
  });
}

function inspectValues(document) {
  const fields = Object.values(document.fields).filter(
    field => field.valueText !== '',
  );
  return [
    ...fields.map(field =>
      isLowConfidence(field) ? createFieldFinding(document, field) : PASSED,
    ),
    ...getLines(document).map(line =>
      isLowConfidence(line) ? createLineFinding(document, line) : PASSED,
    ),
    ...(getTransactions(document).length > 0
      ? [inspectTransactions(document)]
      : []),
  ];
}

/** A misread figure looks like any other, so the user must be told which ones to compare with the page. */
export function checkConfidence({ documents }) {
  return summariseCheck({
    code: 'lowConfidence',
    title: 'Values read with 70% confidence or confirmed',
    subjectNoun: 'value',
    noSubjectReason: 'No values were read',
    outcomes: documents.flatMap(inspectValues),
  });
}
