import {
  describeDocument,
  formatFieldValue,
  getCents,
  getFieldDefinition,
  getText,
} from './documents/index.js';

/**
 * Builds a Finding.
 *
 * `subjects` name what the finding is about and make its id; the default is the
 * document. A source passes all its keys, so that `aliasIds` still match the
 * stored flag after an upload adds a key. `values` are the inputs behind the
 * finding: a decided flag reopens when they change, so they never hold `assessedOn`.
 */
export function createFinding({
  code,
  severity,
  title,
  message,
  document,
  subjects = [document.id],
  fieldNames = [],
  values = [],
  evidence = [],
  differenceCents = null,
}) {
  const aliasIds = subjects.map(subject => `${code}_${subject}`);
  return {
    id: aliasIds[0],
    aliasIds,
    code,
    severity,
    title,
    message,
    documentId: document.id,
    fieldNames,
    fingerprint: JSON.stringify([severity, ...values]),
    evidence,
    differenceCents,
  };
}

/** An evidence entry. `location` is a field, line, transaction or edit signal of `document`. */
export function createEvidence(
  document,
  { label, detail, valueCents = null, location },
) {
  return {
    documentId: document.id,
    label,
    detail: detail ?? describeDocument(document).name,
    valueCents,
    pageNumber: location?.pageNumber ?? null,
    boundingBox: location?.boundingBox ?? null,
  };
}

/** The evidence entry of one field. A value that is not money goes in `detail`. */
export function createFieldEvidence(document, fieldName) {
  const { label, valueType } = getFieldDefinition(fieldName);
  const valueText =
    valueType === 'money'
      ? ''
      : formatFieldValue(fieldName, getText(document, fieldName));
  return createEvidence(document, {
    label,
    detail: [valueText, describeDocument(document).name]
      .filter(Boolean)
      .join(' · '),
    valueCents: getCents(document, fieldName),
    location: document.fields[fieldName],
  });
}
