import Papa from 'papaparse';
import { describeAuditEvent } from '../domain/audit/index.js';
import {
  describeDocument,
  getFieldDefinition,
  getLines,
  getTransactions,
} from '../domain/documents/index.js';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses text that has a second line. */
const FORMULA_START = /^[=+\-@\t\r]/;

const convertToDollars = cents => (cents === null ? null : cents / 100);

// `escapeFormulae` prefixes text such as "=1+1". Amounts are numbers, so a minus sign is kept.
function formatCsv(headings, rows) {
  const csv = Papa.unparse([headings, ...rows], {
    escapeFormulae: FORMULA_START,
  });
  return BYTE_ORDER_MARK + csv;
}

function listFigureRows(document) {
  const { name } = describeDocument(document);
  const fieldRows = Object.values(document.fields).map(field => [
    name,
    getFieldDefinition(field.name).label,
    convertToDollars(field.valueCents) ?? field.valueText,
    field.pageNumber,
    field.corrected,
  ]);
  const lineRows = getLines(document).map(line => [
    name,
    line.label,
    convertToDollars(line.amountCents),
    line.pageNumber,
    line.corrected,
  ]);
  return [...fieldRows, ...lineRows];
}

function listTransactionRows(document) {
  const { name } = describeDocument(document);
  return getTransactions(document).map(transaction => [
    name,
    transaction.date,
    transaction.description,
    convertToDollars(transaction.amountCents),
    convertToDollars(transaction.balanceCents),
    transaction.corrected,
  ]);
}

/** Returns the CSV text of an applicant's figures, flags and audit trail by file name. */
export function buildExportTables({
  documents,
  components,
  flags,
  auditEvents,
}) {
  return {
    'figures.csv': formatCsv(
      ['Document', 'Figure', 'Value', 'Page', 'Corrected'],
      documents.flatMap(listFigureRows),
    ),
    'transactions.csv': formatCsv(
      ['Document', 'Date', 'Description', 'Amount', 'Balance', 'Corrected'],
      documents.flatMap(listTransactionRows),
    ),
    'income.csv': formatCsv(
      [
        'Source',
        'Component',
        'Annualised',
        'Included %',
        'Assessed',
        'Working',
      ],
      components.map(component => [
        component.sourceName,
        component.label,
        convertToDollars(component.annualCents),
        component.includePct,
        convertToDollars(component.includedCents),
        component.calculationSteps.join('\n'),
      ]),
    ),
    'flags.csv': formatCsv(
      ['Severity', 'Flag', 'Message', 'State', 'Note', 'Decided by'],
      flags.map(flag => [
        flag.severity,
        flag.title,
        flag.message,
        flag.state,
        flag.note,
        flag.resolvedByName,
      ]),
    ),
    'audit-trail.csv': formatCsv(
      ['Time (UTC)', 'Action', 'By'],
      auditEvents.map(event => [
        event.at,
        describeAuditEvent(event),
        event.actorName,
      ]),
    ),
  };
}
