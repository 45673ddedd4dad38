import { z } from 'zod';
import {
  reanalyseDocument,
  retryDocument,
} from '../documents/analysis-requests.js';
import { deleteDocument, saveDocument } from '../documents/document-edits.js';
import { kindSchema } from '../documents/document-record.js';
import { changesSchema, flagNoteSchema } from '../domain/review/index.js';
import { dispatchUserAction } from '../platform/action-router.js';
import { deleteConfirmationSchema, idSchema } from '../platform/input.js';
import { maskTypedText } from '../redaction/typed-text.js';
import { requirePlan } from './access.js';
import {
  choosePolicy,
  refreshAssessment,
  setInclusion,
} from './assessment-edits.js';
import { commitChange } from './commit-change.js';
import { purgeApplicant, startApplicantDeletion } from './deletion.js';
import { decideFlag } from './flag-decisions.js';
import { withdrawConsent } from './form-changes.js';
import { maskChanges } from './mask-changes.js';
import { applicantRequestSchema } from './request-schema.js';

const documentRequestSchema = applicantRequestSchema.extend({
  documentId: idSchema,
});

/** Makes an action of `stageChange(change, payload)`, which runs for the applicant's owner only. */
function createChangeAction(stageChange, precondition) {
  return (payload, { user }) =>
    commitChange(
      { applicantId: payload.applicantId, user, precondition },
      change => stageChange(change, payload),
    );
}

async function deleteApplicant({ applicantId }, { user }) {
  await startApplicantDeletion({ user, applicantId });
  await purgeApplicant(applicantId);
}

const ACTIONS = {
  saveDocument: {
    schema: documentRequestSchema.extend({
      expectedRevision: z.int(),
      changes: changesSchema.transform(maskChanges),
      confirm: z.boolean(),
    }),
    run: createChangeAction(saveDocument, requirePlan),
  },
  retryDocument: { schema: documentRequestSchema, run: retryDocument },
  reanalyseDocument: {
    schema: documentRequestSchema.extend({ kind: kindSchema }),
    run: reanalyseDocument,
  },
  deleteDocument: {
    schema: documentRequestSchema,
    run: createChangeAction(deleteDocument),
  },
  decideFlag: {
    schema: applicantRequestSchema.extend({
      flagId: z.string(),
      state: z.enum(['resolved', 'dismissed']),
      note: flagNoteSchema.transform(maskTypedText),
      fingerprint: z.string(),
    }),
    run: createChangeAction(decideFlag, requirePlan),
  },
  setInclusion: {
    schema: applicantRequestSchema.extend({
      componentId: z.string(),
      includePct: z.int().min(0).max(100).nullable(),
    }),
    run: createChangeAction(setInclusion, requirePlan),
  },
  choosePolicy: {
    schema: applicantRequestSchema.extend({ policyId: idSchema }),
    run: createChangeAction(choosePolicy, requirePlan),
  },
  refreshAssessment: {
    schema: applicantRequestSchema,
    run: createChangeAction(refreshAssessment, requirePlan),
  },
  withdrawConsent: {
    schema: applicantRequestSchema,
    run: createChangeAction(withdrawConsent),
  },
  deleteApplicant: {
    schema: applicantRequestSchema.extend({
      confirmation: deleteConfirmationSchema,
    }),
    run: deleteApplicant,
  },
};

export function handleApplicantAction(request) {
  return dispatchUserAction(ACTIONS, request);
}
