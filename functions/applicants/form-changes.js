const FORM_FIELD_NAMES = [
  'givenName',
  'familyName',
  'type',
  'employerName',
  'abn',
  'consentGiven',
  'consentDate',
];

/** Returns the fields that the owner writes directly, under firestore.rules. */
export function pickFormFields(applicant) {
  return Object.fromEntries(
    FORM_FIELD_NAMES.map(name => [name, applicant[name] ?? null]),
  );
}

/**
 * Returns `{ action, detail }` for the form edits made since `auditedForm` was
 * stored. Comparing states, and not trigger events, makes the audit independent
 * of how often and in what order the trigger is delivered.
 */
export function listUnauditedFormEvents(applicant) {
  const { auditedForm } = applicant;
  const { consentGiven, ...form } = pickFormFields(applicant);
  const { consentDate } = form;
  if (!auditedForm) {
    return [{ action: 'applicantCreated', detail: { consentDate } }];
  }
  const events = [];
  const changes = Object.entries(form)
    .filter(([name, value]) => value !== auditedForm[name])
    .map(([name, value]) => ({ name, from: auditedForm[name], to: value }));
  if (changes.length > 0) {
    events.push({ action: 'applicantUpdated', detail: { changes } });
  }
  if (consentGiven && !auditedForm.consentGiven) {
    events.push({ action: 'consentGiven', detail: { consentDate } });
  }
  return events;
}

/** The one form field that only the server writes: firestore.rules refuses a form without consent. */
export function withdrawConsent(change) {
  if (!change.applicant.consentGiven) {
    return;
  }
  change.updateApplicant({ consentGiven: false });
  change.updateApplicant({ auditedForm: pickFormFields(change.applicant) });
  change.addAuditEvent('consentWithdrawn');
}
