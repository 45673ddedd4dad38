import { createHash } from 'node:crypto';
import {
  BUILT_IN_POLICIES,
  STANDARD_POLICY,
  describePolicy,
  resolvePolicy,
} from '../domain/policies/index.js';
import { getTeamRef } from '../platform/caller.js';
import { readRecord } from '../platform/database.js';

export function isTeamPolicyId(policyId) {
  return (
    Boolean(policyId) && BUILT_IN_POLICIES.every(({ id }) => id !== policyId)
  );
}

/** Returns the built-in or team policy with `policyId`, or Standard when there is none. */
export async function readPolicy({ teamId, policyId }) {
  if (!isTeamPolicyId(policyId)) {
    return resolvePolicy(policyId);
  }
  const policyRef = getTeamRef(teamId).collection('policies').doc(policyId);
  return (await readRecord(policyRef)) ?? STANDARD_POLICY;
}

function identifyPolicy(policy) {
  const settings = describePolicy(policy).map(setting => setting.value);
  const settingsHash = createHash('sha256')
    .update(JSON.stringify(settings))
    .digest('base64url');
  return { id: policy.id, name: policy.name, settingsHash };
}

/**
 * Stages `policy` as the one that applies, and audits how it differs from the
 * one applied last. An admin's edit or deletion of a policy therefore never
 * changes an applicant's total without an event.
 */
export function stagePolicy(change, policy) {
  const { policyId, auditedPolicy } = change.applicant;
  const previous = auditedPolicy ?? identifyPolicy(STANDARD_POLICY);
  const current = identifyPolicy(policy);
  const detail = { fromName: previous.name, toName: current.name };
  if (current.id !== previous.id && current.id === policyId) {
    change.addAuditEvent('policyChosen', detail);
  } else if (current.id !== previous.id) {
    change.addAuditEvent('policyRemoved', detail, { actor: null });
  } else if (current.settingsHash !== previous.settingsHash) {
    change.addAuditEvent('policyUpdated', detail, { actor: null });
  }
  change.updateApplicant({ policyId: policy.id, auditedPolicy: current });
}
