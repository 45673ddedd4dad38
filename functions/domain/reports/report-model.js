import { APPLICANT_TYPE_LABELS, getFullName } from '../applicants/index.js';
import { describeAuditEvent } from '../audit/index.js';
import {
  CHECK_STATUS_LABELS,
  isOpen,
  sortFlags,
  summariseFlags,
} from '../checks/index.js';
import { sortBy, sumBy } from '../collections.js';
import { describeDocument, isVerified } from '../documents/index.js';
import { listCommitments } from '../evidence/index.js';
import { STANDARD_POLICY } from '../policies/index.js';
import { DEFAULT_TEAM_NAME } from '../teams/default-name.js';
import {
  buildEvidenceRegister,
  formatReferences,
  listExcludedDocuments,
  summariseEvidence,
} from './evidence-register.js';
import { assessForReport } from './report-assessment.js';

const DISCLAIMER =
  'Figures in this report were extracted by an automated AI engine and reviewed by the preparer. AI output is for reference only and may be wrong; every result must be checked against the source documents. This report is not financial, legal or credit advice, and Attesta makes no lending decisions. Annual amounts are rounded to whole Australian dollars.';

const CHECK_STATUS_ORDER = ['flagged', 'passed', 'notRun'];

/** Why a report cannot be generated, fit to show beside the button, or null. */
export function getReportBlocker({ applicant, documents }) {
  if (!applicant.consentGiven) return 'The client has withdrawn consent';
  return documents.some(isVerified)
    ? null
    : 'Verify at least one document first';
}

function buildNote(flag, index, { documents, register }) {
  const reference = formatReferences(register, [flag.documentId]) || null;
  const { name } = describeDocument(
    documents.find(document => document.id === flag.documentId),
  );
  return {
    ...flag,
    message: flag.isReportOnly
      ? `${flag.message} Raised because unverified documents are left out.`
      : flag.message,
    noteNumber: index + 1,
    reference,
    documentName: reference ? name : `${name} (not verified)`,
  };
}

/** An open risk from an unverified document must not stand beside a check that reads as passed. */
function attachNotes({ findingIds, ...check }, notes, register) {
  const checkNotes = notes.filter(
    note =>
      note.aliasIds.some(id => findingIds.includes(id)) ||
      (note.code === check.code && isOpen(note)),
  );
  const isFlaggedElsewhere =
    check.status !== 'flagged' && checkNotes.length > 0;
  return {
    ...check,
    ...(isFlaggedElsewhere && {
      status: 'flagged',
      summary: 'Flagged on evidence that is not verified',
    }),
    references: formatReferences(
      register,
      checkNotes.map(note => note.documentId),
    ),
    noteNumbers: checkNotes.map(note => note.noteNumber),
    hasOpenFlag: checkNotes.some(isOpen),
  };
}

/** A flag that lasted only until the rest of its upload was analysed tells a lender nothing, so its withdrawal is left out. */
function buildAuditTrail(auditEvents, register) {
  const documentNames = Object.fromEntries(
    register.map(entry => [
      entry.documentId,
      `${entry.name} (${entry.reference})`,
    ]),
  );
  const printedEvents = auditEvents.filter(({ detail }) => !detail.isTransient);
  return sortBy(printedEvents, event => event.at).map(event => ({
    id: event.id,
    at: event.at,
    actorName: event.actorName,
    text: describeAuditEvent(event, { documentNames }),
  }));
}

function omitDefaultTeamName(preparer) {
  return preparer?.teamName === DEFAULT_TEAM_NAME
    ? { ...preparer, teamName: null }
    : preparer;
}

/** Only the settings: a stored team policy also carries bookkeeping fields. */
function freezePolicy(policy) {
  return Object.fromEntries(
    Object.keys(STANDARD_POLICY).map(key => [key, policy[key]]),
  );
}

/**
 * Everything that a report says, as plain JSON. The preview and the PDF both
 * render this, so their totals are equal. Pass all of the applicant's
 * `documents`: only verified ones count, and the others are named as left out.
 */
export function buildReportModel({
  applicant,
  documents,
  flags = [],
  auditEvents = [],
  policy = STANDARD_POLICY,
  assessedOn,
  version = (applicant.reportCount ?? 0) + 1,
  preparer = null,
  timeZone = null,
}) {
  const report = assessForReport({
    applicant,
    documents,
    flags,
    policy,
    assessedOn,
  });
  const { assessment } = report;
  const register = buildEvidenceRegister(documents, assessment.sources);
  const addReferences = item => ({
    ...item,
    references: formatReferences(register, item.documentIds),
  });
  const documentIds = register.map(entry => entry.documentId);
  const notes = sortFlags(
    sortBy(report.flags, flag => documentIds.indexOf(flag.documentId)),
  ).map((flag, index) => buildNote(flag, index, { documents, register }));
  const checks = sortBy(
    report.checks.map(check => attachNotes(check, notes, register)),
    check => CHECK_STATUS_ORDER.indexOf(check.status),
  );

  return {
    version,
    assessedOn,
    timeZone,
    preparer: omitDefaultTeamName(preparer),
    applicant: {
      name: getFullName(applicant),
      typeLabel: APPLICANT_TYPE_LABELS[applicant.type],
      consentDate: applicant.consentDate,
    },
    annualIncomeCents: assessment.annualIncomeCents,
    provisionalIncomeCents: report.provisionalIncomeCents,
    assessment,
    components: assessment.components.map(addReferences),
    policy: freezePolicy(policy),
    commitments: listCommitments({
      applicant,
      documents: documents.filter(isVerified),
    }).map(addReferences),
    checks,
    checkCounts: Object.fromEntries(
      Object.keys(CHECK_STATUS_LABELS).map(status => [
        status,
        checks.filter(check => check.status === status).length,
      ]),
    ),
    notes,
    openRisks: notes.filter(note => isOpen(note) && note.severity === 'risk'),
    ...summariseFlags(notes),
    evidence: register,
    evidenceSummary: summariseEvidence(register),
    documentIds,
    excludedDocuments: listExcludedDocuments(documents),
    counts: {
      documentCount: register.length,
      payPeriodCount: sumBy(
        assessment.sources,
        source => source.periods.length,
      ),
      correctionCount: sumBy(register, entry => entry.corrections.length),
    },
    auditTrail: buildAuditTrail(auditEvents, register),
    disclaimer: DISCLAIMER,
  };
}
