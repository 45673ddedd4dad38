import { APPLICANT_TYPE_LABELS } from '../applicants/index.js';
import { formatDate } from '../dates.js';
import { KIND_LABELS } from '../documents/index.js';
import { formatDollars } from '../money.js';
import { formatCount, lowerFirst } from '../text.js';

/** The `actorName` of an event that no user caused. */
export const SYSTEM_ACTOR_NAME = 'Attesta';

const FORM_FIELDS = {
  givenName: { label: 'given name' },
  familyName: { label: 'family name' },
  type: { label: 'type', format: type => APPLICANT_TYPE_LABELS[type] },
  employerName: { label: 'employer' },
  abn: { label: 'ABN' },
  consentDate: { label: 'consent date', format: date => formatDate(date) },
};

function describeFormChange({ name, from, to }) {
  const { label, format = String } = FORM_FIELDS[name];
  const formatValue = value => (value === null ? 'none' : format(value));
  return `${label} from ${formatValue(from)} to ${formatValue(to)}`;
}

function describeCorrection({ documentName, label, from, to }) {
  const subject = `${documentName}: ${lowerFirst(label)}`;
  if (from === null) return `${subject} added as ${to}`;
  if (to === null) return `${subject} removed (was ${from})`;
  return `${subject} corrected from ${from} to ${to}`;
}

function describeInclusion({ label, sourceName, fromPct, toPct, isDefault }) {
  const text = isDefault
    ? `${label} inclusion reset from ${fromPct}% to the default ${toPct}%`
    : `${label} inclusion changed from ${fromPct}% to ${toPct}%`;
  return sourceName ? `${text} (${sourceName})` : text;
}

/** The text of every action on an applicant, as a function of the event's `detail`. */
const DESCRIPTIONS = {
  applicantCreated: () => 'Applicant created and consent recorded',
  applicantUpdated: ({ changes }) =>
    `Details changed: ${changes.map(describeFormChange).join('; ')}`,
  applicantExported: () => 'Whole file exported',
  ownerChanged: ({ fromName, toName }) =>
    `File passed from ${fromName} to ${toName}`,
  teamChanged: ({ teamName }) => `File moved to ${teamName}`,
  consentGiven: ({ consentDate }) =>
    `Consent recorded again, dated ${formatDate(consentDate)}`,
  consentWithdrawn: () => 'Consent withdrawn',
  documentUploaded: ({ documentName }) => `${documentName} uploaded`,
  documentAnalysed: ({ documentName }) => `${documentName} analysed`,
  analysisFailed: ({ documentName, reason }) =>
    `${documentName} not analysed: ${lowerFirst(reason)}`,
  analysisRetried: ({ documentName }) =>
    `${documentName} sent for analysis again`,
  reanalysisRequested: ({ documentName, kind }) =>
    `${documentName} sent for analysis again as “${KIND_LABELS[kind]}”`,
  documentVerified: ({ documentName }) => `${documentName} verified`,
  documentDeleted: ({ documentName }) => `${documentName} deleted`,
  documentCorrected: describeCorrection,
  flagResolved: ({ title, note }) => `Flag “${title}” resolved: ${note}`,
  flagDismissed: ({ title, note }) => `Flag “${title}” dismissed: ${note}`,
  flagReopened: ({ title }) =>
    `Flag “${title}” reopened: the values behind it changed`,
  flagWithdrawn: ({ title }) =>
    `Flag “${title}” withdrawn: it no longer applies`,
  inclusionChanged: describeInclusion,
  policyChosen: ({ fromName, toName }) =>
    `Policy changed from ${fromName} to ${toName}`,
  policyUpdated: ({ toName }) => `Settings of the ${toName} policy changed`,
  policyRemoved: ({ fromName, toName }) =>
    `Policy ${fromName} is no longer available, so ${toName} applies`,
  reportGenerated: ({ version, annualIncomeCents }) =>
    `Report version ${version} generated: ${formatDollars(annualIncomeCents)}`,
  lenderPackCreated: ({ version, documentCount }) =>
    `Lender pack created for report version ${version}, with ${formatCount(documentCount, 'document')}`,
};

/**
 * One line of text for an audit event. `documentNames` maps document ids to
 * names, such as a report's "E4", that replace those stored with the event. An
 * action from a newer server than this code is shown by its name.
 */
export function describeAuditEvent(event, { documentNames = {} } = {}) {
  const { action, detail } = event;
  const describe = DESCRIPTIONS[action];
  const documentName = documentNames[detail.documentId] ?? detail.documentName;
  return describe ? describe({ ...detail, documentName }) : action;
}
