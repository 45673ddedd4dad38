import { groupBy, sortBy } from '../collections.js';
import { formatDate } from '../dates.js';
import {
  KIND_LABELS,
  describeDocument,
  formatFieldValue,
  getCents,
  getDocumentPeriod,
  getFieldDefinition,
  getText,
  isVerified,
} from '../documents/index.js';
import { formatCents } from '../money.js';
import { formatOriginalValues, getLineCategoryLabel } from '../review/index.js';
import { formatCount, formatRanges, lowerFirst } from '../text.js';

const KINDS = Object.keys(KIND_LABELS);
const GROSS_FIELDS = [
  'grossPay',
  'businessIncome',
  'salaryAndWages',
  'annualSalary',
];
const NET_FIELDS = ['netPay', 'businessNet'];
const EXCLUSION_REASONS = {
  needsReview: 'Not verified',
  failed: 'Could not be analysed',
};
const IRREGULAR_PLURALS = {
  'notice of assessment': 'notices of assessment',
  'other evidence': 'other evidence',
};

function findCents(document, fieldNames) {
  return (
    fieldNames
      .map(name => getCents(document, name))
      .find(cents => cents !== null) ?? null
  );
}

/** By kind, then by income source, so that a component's references form one range. */
function sortDocuments(documents, sources = []) {
  return sortBy(
    documents,
    document => KINDS.indexOf(document.kind),
    document => {
      const sourceIndex = sources.findIndex(source =>
        source.documentIds.includes(document.id),
      );
      return sourceIndex === -1 ? sources.length : sourceIndex;
    },
    document =>
      getDocumentPeriod(document).periodEnd ??
      getText(document, 'payDate') ??
      '',
    document => document.uploadedAt,
    document => document.id,
  );
}

function describeRow(target, row) {
  const amount = formatCents(row.amountCents);
  return target === 'line'
    ? { label: row.label, text: `${amount}, ${getLineCategoryLabel(row)}` }
    : {
        label: `Transaction on ${formatDate(row.date)}`,
        text: `${amount}, “${row.description}”${row.balanceCents === null ? '' : `, balance ${formatCents(row.balanceCents)}`}`,
      };
}

function listRowCorrections(target, rows) {
  // A row that the user added and then removed was never part of the document.
  return rows
    .filter(row => row.corrected && (row.original || !row.removed))
    .map(row => {
      const { label, text } = describeRow(
        target,
        row.removed ? row.original : row,
      );
      return row.removed
        ? { label, from: text, to: null }
        : { label, from: formatOriginalValues(target, row), to: text };
    });
}

/** Each `{ label, from, to }` between the engine's reading and the current value. `from` or `to` is null when absent. */
function listCorrections(document) {
  const fieldCorrections = sortBy(
    Object.values(document.fields),
    field => field.name,
  )
    .filter(field => field.corrected)
    .map(({ name, originalValue, valueText }) => ({
      label: getFieldDefinition(name).label,
      from: formatFieldValue(name, originalValue) || null,
      to: formatFieldValue(name, valueText) || null,
    }));
  return [
    ...fieldCorrections,
    ...listRowCorrections('line', document.lines),
    ...listRowCorrections('transaction', document.transactions ?? []),
  ];
}

/** The verified documents in register order, with references E1, E2 and so on. */
export function buildEvidenceRegister(documents, sources) {
  return sortDocuments(documents.filter(isVerified), sources).map(
    (document, index) => ({
      ...describeDocument(document),
      reference: `E${index + 1}`,
      documentId: document.id,
      kind: document.kind,
      fileName: document.fileName,
      sha256: document.sha256,
      firstPage: document.firstPage,
      lastPage: document.lastPage,
      grossCents: findCents(document, GROSS_FIELDS),
      netCents: findCents(document, NET_FIELDS),
      verifiedAt: document.verifiedAt,
      corrections: listCorrections(document),
    }),
  );
}

export function listExcludedDocuments(documents) {
  return sortDocuments(documents.filter(document => !isVerified(document))).map(
    document => ({
      documentId: document.id,
      name: describeDocument(document).name,
      fileName: document.fileName,
      reason: EXCLUSION_REASONS[document.status] ?? 'Not analysed yet',
    }),
  );
}

/** "4 payslips, 1 bank statement". */
export function summariseEvidence(register) {
  return groupBy(register, entry => entry.title)
    .map(entries => {
      const noun = lowerFirst(entries[0].title);
      return formatCount(entries.length, noun, IRREGULAR_PLURALS[noun]);
    })
    .join(', ');
}

/** "E1–E4, E6". Documents that are not in the register are skipped. */
export function formatReferences(register, documentIds) {
  const entryNumbers = register.flatMap((entry, index) =>
    documentIds.includes(entry.documentId) ? [index + 1] : [],
  );
  return formatRanges(entryNumbers, 'E');
}
