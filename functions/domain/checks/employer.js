import { formatAbn } from '../abn.js';
import { groupBySharedKeys } from '../collections.js';
import { formatFieldValue, getText } from '../documents/index.js';
import { createFieldEvidence, createFinding } from '../findings.js';
import { MIN_CONCURRENT_DAYS } from '../income/current-jobs.js';
import { listEmployerSpellings } from '../income/employer-groups.js';
import { listOrganisationKeys } from '../names.js';
import { PASSED, hasUncertainReading, summariseCheck } from './check-result.js';

const IDENTITY_FIELDS = [
  {
    fieldName: 'employerName',
    noun: 'name',
    listKeys: (document, documents) =>
      listEmployerSpellings(document, documents).flatMap(listOrganisationKeys),
    usualCause: 'One is usually a trading name or a former name.',
  },
  {
    fieldName: 'employerAbn',
    noun: 'ABN',
    listKeys: document => [getText(document, 'employerAbn')],
    usualCause:
      'A restructure or a related payroll company usually explains this.',
  },
];

function findNamingDocument(employer) {
  return (
    employer.documents.find(document => getText(document, 'employerName')) ??
    employer.documents[0]
  );
}

function createMismatchFinding(employer, aspect, content) {
  return createFinding({
    code: 'employerMismatch',
    severity: 'warning',
    document: findNamingDocument(employer),
    subjects: employer.sourceKeys.map(sourceKey => `${sourceKey}_${aspect}`),
    fieldNames: ['employerName'],
    ...content,
  });
}

/** Documents of one employer agree on the ABN or the name, but may still differ in the other. */
function compareIdentityField(
  employer,
  { fieldName, noun, listKeys, usualCause },
) {
  const documents = employer.documents.filter(
    document =>
      getText(document, fieldName) &&
      !hasUncertainReading(document, [document.fields[fieldName]]),
  );
  if (documents.length < 2) return null;

  const groups = groupBySharedKeys(documents, document =>
    listKeys(document, documents),
  );
  if (groups.length === 1) return PASSED;

  const differing = groups.slice(0, 2).map(group => group.items[0]);
  const [firstValue, secondValue] = differing.map(document =>
    formatFieldValue(fieldName, getText(document, fieldName)),
  );
  return createMismatchFinding(employer, fieldName, {
    title: `Employer ${noun} differs`,
    message: `The employer’s ${noun} is ${firstValue} on one document and ${secondValue} on another. ${usualCause} They are counted as one job.`,
    document: differing[1],
    fieldNames: [fieldName],
    values: groups.map(group => group.keys[0]).sort(),
    evidence: differing.map(document =>
      createFieldEvidence(document, fieldName),
    ),
  });
}

function explainOtherEmployer(employer, primary) {
  if (employer.periods.length === 0)
    return 'A change of job or a trading name usually explains this.';

  if (employer.termination)
    return `The last pay from ${employer.name} includes a termination payment, as after a change of job, so its default is 0%.`;

  const inactive = [employer, primary].find(job => job.inactivity);
  if (inactive && (employer.isCurrent || employer.inactivity))
    return `Their payslips overlap, but those from ${inactive.name} stop months earlier, so its default is 0%.`;
  return employer.isCurrent
    ? 'Their payslips overlap, so this looks like a second job and both are counted. If one has ended, set it to 0% on the Income tab.'
    : `Their regular pay periods overlap by less than ${MIN_CONCURRENT_DAYS} days, as after a change of job, so its default is 0%. Does the job with ${employer.name} continue? If so, include it on the Income tab.`;
}

function createOtherEmployerFinding(employer, primary) {
  return createMismatchFinding(employer, 'other', {
    title: 'More than one employer',
    message: `This document names ${employer.name}, and the main employer is ${primary.name}. ${explainOtherEmployer(employer, primary)}`,
    // Stored decisions hold this value, so `isCurrent` in its place would reopen some.
    values: [employer.hasOverlappingPayslips],
    evidence: [primary, employer].map(named =>
      createFieldEvidence(findNamingDocument(named), 'employerName'),
    ),
  });
}

function compareRecordedEmployer(applicant, employers, documents) {
  const [primary] = employers;
  // An employee with a side business may have recorded their own ABN.
  const isOwnAbn = documents.some(
    document => getText(document, 'abn') === applicant.abn,
  );
  const canCompare =
    applicant.employerName ||
    (applicant.abn && !isOwnAbn && employers.some(employer => employer.abn));
  if (applicant.type !== 'payg' || !primary || !canCompare) return null;
  if (employers.some(employer => employer.isRecorded)) return PASSED;

  const recorded = applicant.employerName || `ABN ${formatAbn(applicant.abn)}`;
  return createMismatchFinding(primary, 'recorded', {
    title: 'Employer differs from the application',
    message: `The applicant’s recorded employer is ${recorded}, but the documents name ${primary.name}. A trading name, a shortened name or a labour hire firm usually explains this.`,
    values: [recorded],
    evidence: [
      createFieldEvidence(findNamingDocument(primary), 'employerName'),
    ],
  });
}

/** Income from different employers is added together or left out, so the user must confirm who pays the applicant. */
export function checkEmployer({
  applicant,
  documents,
  employers: allEmployers,
}) {
  const employers = allEmployers.filter(employer => !employer.isUnnamed);
  return summariseCheck({
    code: 'employerMismatch',
    title: 'Employer name and ABN are consistent',
    subjectNoun: 'comparison',
    noSubjectReason:
      employers.length > 0
        ? 'Only one document names the employer'
        : 'No document names an employer',
    outcomes: [
      compareRecordedEmployer(applicant, employers, documents),
      ...employers
        .slice(1)
        .map(employer => createOtherEmployerFinding(employer, employers[0])),
      ...employers.flatMap(employer =>
        IDENTITY_FIELDS.map(field => compareIdentityField(employer, field)),
      ),
    ].filter(Boolean),
  });
}
