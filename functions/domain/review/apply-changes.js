import {
  SUBTYPE_LABELS,
  describeDocument,
  formatFieldValue,
  getDocumentPeriod,
  listFieldDefinitions,
  parseFieldInput,
} from '../documents/index.js';
import { markChecked } from './confirmation.js';
import { listLineTypes } from './line-types.js';
import { applyRowChanges } from './row-changes.js';

// Lines are stored inside the Document record, which Firestore limits to 1 MiB.
const MAX_LINE_COUNT = 300;

/** A change that the document cannot hold. The message is fit to show. */
export class InvalidChangeError extends Error {}

/** Values that the new subtype does not show are dropped, so that nothing hidden can count as income. */
function changeSubtype(document, { subtype }) {
  if (subtype === undefined || subtype === document.subtype) {
    return { document, corrections: [] };
  }
  if (!Object.keys(SUBTYPE_LABELS[document.kind] ?? {}).includes(subtype)) {
    throw new InvalidChangeError('This document can’t be of that type');
  }

  const type = { kind: document.kind, subtype };
  const fieldEntries = listFieldDefinitions(type)
    .filter(({ name }) => name in document.fields)
    .map(({ name }) => [name, document.fields[name]]);
  return {
    document: {
      ...document,
      subtype,
      fields: Object.fromEntries(fieldEntries),
      lines: document.lines.filter(line =>
        listLineTypes(type).includes(line.type),
      ),
    },
    corrections: [
      {
        target: 'subtype',
        name: 'subtype',
        label: 'Document type',
        from: describeDocument(document).title,
        to: SUBTYPE_LABELS[document.kind][subtype],
      },
    ],
  };
}

/** Returns the field with `value`, or null when it is blank and the engine never found it. */
function updateField(name, field, value) {
  const originalValue =
    (field?.corrected ? field.originalValue : field?.valueText) ?? null;
  if (originalValue === null && value.valueText === '') return null;

  const corrected = value.valueText !== originalValue;
  const source = field ?? {
    name,
    confidence: 1,
    pageNumber: null,
    boundingBox: null,
  };
  return {
    ...markChecked(source),
    ...value,
    corrected,
    originalValue: corrected ? originalValue : null,
  };
}

function changeFields(document, changes) {
  const definitions = listFieldDefinitions(document);
  const fields = { ...document.fields };
  const corrections = [];

  for (const [name, text] of Object.entries(changes.fields)) {
    const definition = definitions.find(candidate => candidate.name === name);
    if (!definition) {
      throw new InvalidChangeError('This type of document has no such value');
    }
    const { value, error } = parseFieldInput(name, text);
    if (error) throw new InvalidChangeError(`${definition.label}: ${error}`);

    const previousText = fields[name]?.valueText ?? '';
    if (value.valueText === previousText) continue;

    fields[name] = updateField(name, fields[name], value);
    if (fields[name] === null) delete fields[name];
    corrections.push({
      target: 'field',
      name,
      label: definition.label,
      from: formatFieldValue(name, previousText) || null,
      to: formatFieldValue(name, value.valueText) || null,
    });
  }
  return { document: { ...document, fields }, corrections };
}

function changeLines(document, changes) {
  const lineTypes = listLineTypes(document);
  if (
    changes.lines.some(line => !line.removed && !lineTypes.includes(line.type))
  ) {
    throw new InvalidChangeError('This type of document has no such line');
  }
  const { rows, corrections } = applyRowChanges('line', {
    storedRows: document.lines,
    changes: changes.lines,
    firstPage: document.firstPage,
  });
  if (rows.length > Math.max(MAX_LINE_COUNT, document.lines.length)) {
    throw new InvalidChangeError(
      `A document holds at most ${MAX_LINE_COUNT} lines`,
    );
  }
  return { document: { ...document, lines: rows }, corrections };
}

function changeTransactions(document, changes) {
  if (changes.transactions.length === 0) return { document, corrections: [] };
  if (document.kind !== 'bankStatement') {
    throw new InvalidChangeError('Only a bank statement has transactions');
  }
  const { rows, corrections } = applyRowChanges('transaction', {
    storedRows: document.transactions,
    changes: changes.transactions,
    firstPage: document.firstPage,
  });
  return { document: { ...document, transactions: rows }, corrections };
}

// The subtype comes first because it decides which fields and lines are valid.
const CHANGE_STEPS = [
  changeSubtype,
  changeFields,
  changeLines,
  changeTransactions,
];

/**
 * Applies a user's edits, parsed by `changesSchema`. The review screen previews
 * its draft with this function and the server stores its result.
 *
 * @returns {{ document: object, corrections: object[] }} Each correction is
 *   `{ target, name, label, from, to }`; `from` and `to` are display text, or null when absent.
 * @throws {InvalidChangeError}
 */
export function applyChanges(storedDocument, changes) {
  let document = storedDocument;
  const corrections = [];
  for (const applyStep of CHANGE_STEPS) {
    const result = applyStep(document, changes);
    document = result.document;
    corrections.push(...result.corrections);
  }
  return {
    document: { ...document, ...getDocumentPeriod(document) },
    corrections,
  };
}
