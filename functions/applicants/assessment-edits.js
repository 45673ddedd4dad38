import { HttpsError } from 'firebase-functions/https';
import { isVerified } from '../domain/documents/index.js';
import {
  assessIncome,
  findComponentById,
  updateInclusionOverrides,
} from '../domain/income/index.js';
import { createConflictError } from './commit-change.js';
import { stageReassessment } from './reassessment.js';

// The report preview counts verified documents only, so it can show a component
// that the Income tab does not, such as a letter's salary before any payslip is verified.
function requireComponent(input, componentId) {
  const components = [
    input.documents,
    input.documents.filter(isVerified),
  ].flatMap(documents => assessIncome({ ...input, documents }).components);
  const component = findComponentById(components, componentId);
  if (!component) {
    throw createConflictError('This income is no longer in the assessment.');
  }
  return component;
}

function stageInclusion(change, component, includePct) {
  const overridePct = component.isOverridden ? component.includePct : null;
  if (includePct === overridePct) {
    return;
  }
  const { inclusionOverrides = {} } = change.applicant;
  change.updateApplicant({
    inclusionOverrides: updateInclusionOverrides(
      inclusionOverrides,
      component,
      includePct,
    ),
  });
  change.addAuditEvent('inclusionChanged', {
    componentId: component.id,
    label: component.label,
    sourceName: component.sourceName,
    fromPct: component.includePct,
    toPct: includePct ?? component.defaultPct,
    isDefault: includePct === null,
  });
}

/** Overrides the percentage of one income component. A null `includePct` restores the default. */
export async function setInclusion(change, payload) {
  const { componentId, includePct, assessedOn } = payload;
  const editRecords = ({ documents }, settings) => {
    const input = { ...settings, applicant: change.applicant, documents };
    stageInclusion(change, requireComponent(input, componentId), includePct);
  };
  await stageReassessment(change, { assessedOn, editRecords });
}

export async function choosePolicy(change, { policyId, assessedOn }) {
  change.updateApplicant({ policyId });
  const { policy } = await stageReassessment(change, { assessedOn });
  if (policy.id !== policyId) {
    throw new HttpsError('not-found', 'This policy no longer exists.');
  }
}

/** Brings the date-dependent flags up to the user's `assessedOn`. */
export async function refreshAssessment(change, { assessedOn }) {
  await stageReassessment(change, { assessedOn });
}
