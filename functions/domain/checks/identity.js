import { formatAbn, isValidAbn } from '../abn.js';
import { getFullName } from '../applicants/index.js';
import { hasOverlap } from '../collections.js';
import {
  getText,
  isEntityReturn,
  isLowConfidence,
  listFieldDefinitions,
} from '../documents/index.js';
import { createFieldEvidence, createFinding } from '../findings.js';
import { listBusinessNames } from '../income/businesses.js';
import { isPartialName, isSamePerson, listOrganisationKeys } from '../names.js';
import {
  AWAITING_CONFIRMATION,
  PASSED,
  hasUncertainReading,
  skipSubject,
  summariseCheck,
} from './check-result.js';

const NAME_FIELDS = ['employeeName', 'accountName', 'taxpayerName'];
const ABN_FIELDS = ['employerAbn', 'abn'];

/** Each `{ document, fieldName }` that the document's type can hold, whether or not it was found. */
function listExpectedFields(documents, fieldNames) {
  return documents.flatMap(document =>
    listFieldDefinitions(document)
      .filter(({ name }) => fieldNames.includes(name))
      .map(({ name }) => ({ document, fieldName: name })),
  );
}

function compareName({ document, fieldName }, applicant, businessKeys) {
  const printedName = getText(document, fieldName);
  if (!printedName) return skipSubject('No name was found on a document');

  const isBusinessAccount =
    fieldName === 'accountName' &&
    hasOverlap(listOrganisationKeys(printedName), businessKeys);
  if (isSamePerson(printedName, applicant) || isBusinessAccount) return PASSED;
  if (isPartialName(printedName, applicant))
    return skipSubject('Only part of the name is printed');
  // On a text page too, the engine can take the wrong words for a name.
  if (isLowConfidence(document.fields[fieldName])) return AWAITING_CONFIRMATION;

  return createFinding({
    code: 'nameMismatch',
    severity: 'risk',
    title: 'Document is in another name',
    message: `This document names ${printedName}, and the applicant is ${getFullName(applicant)}. A former or preferred name, or a partner’s document, usually explains this.`,
    document,
    fieldNames: [fieldName],
    values: [printedName, getFullName(applicant)],
    evidence: [createFieldEvidence(document, fieldName)],
  });
}

/** Another person's document would credit the applicant with income that is not theirs. */
export function checkNames({ applicant, documents }) {
  const businessKeys = [
    ...documents.flatMap(listBusinessNames),
    applicant.type === 'payg' ? null : applicant.employerName,
  ].flatMap(listOrganisationKeys);
  const personalDocuments = documents.filter(
    document => !isEntityReturn(document),
  );
  return summariseCheck({
    code: 'nameMismatch',
    title: 'Documents name the applicant',
    subjectNoun: 'document',
    noSubjectReason: 'No document names a person',
    outcomes: listExpectedFields(personalDocuments, NAME_FIELDS).map(field =>
      compareName(field, applicant, businessKeys),
    ),
  });
}

function validateAbn({ document, fieldName }) {
  const abn = getText(document, fieldName);
  if (isValidAbn(abn)) return PASSED;
  if (hasUncertainReading(document, [document.fields[fieldName]]))
    return AWAITING_CONFIRMATION;

  return createFinding({
    code: 'abnInvalid',
    severity: 'warning',
    title: 'ABN isn’t valid',
    message: `The printed ABN ${formatAbn(abn)} fails the checksum that every issued ABN passes. A typing error in the template is the usual cause; ABN Lookup shows the right number.`,
    document,
    fieldNames: [fieldName],
    values: [abn],
    evidence: [createFieldEvidence(document, fieldName)],
  });
}

/** Only one made-up ABN in 89 passes the checksum. */
export function checkAbns({ documents }) {
  return summariseCheck({
    code: 'abnInvalid',
    title: 'Printed ABNs pass the checksum',
    subjectNoun: 'document',
    noSubjectReason: 'No document prints an ABN',
    outcomes: listExpectedFields(documents, ABN_FIELDS)
      .filter(({ document, fieldName }) => getText(document, fieldName))
      .map(validateAbn),
  });
}
