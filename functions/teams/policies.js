import { randomUUID } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import { writeAuditEvent } from '../applicants/audit-events.js';
import { getTeamRef, requireActivePlan } from '../platform/caller.js';
import { readRecords } from '../platform/database.js';
import {
  reassessPolicyApplicants,
  requestPolicyReassessment,
} from './policy-reassessment.js';
import { runAdminTransaction } from './team-records.js';

/** The Income tab assesses the applicant once for each policy. */
const MAX_TEAM_POLICIES = 30;

const getPoliciesCollection = teamId =>
  getTeamRef(teamId).collection('policies');

function requirePolicy(policies, policyId) {
  const policy = policies.find(({ id }) => id === policyId);
  if (!policy) {
    throw new HttpsError('permission-denied', 'This policy no longer exists.');
  }
  return policy;
}

function requireAddable(policy, otherPolicies) {
  if (
    otherPolicies.some(
      ({ name }) => name.toLowerCase() === policy.name.toLowerCase(),
    )
  ) {
    throw new HttpsError(
      'already-exists',
      'Your team already has a policy with this name.',
      { field: 'policy.name' },
    );
  }
  if (otherPolicies.length >= MAX_TEAM_POLICIES) {
    throw new HttpsError(
      'resource-exhausted',
      `A team can have ${MAX_TEAM_POLICIES} policies. Delete one first.`,
    );
  }
}

/** Creates a policy, or replaces the one with `policyId` and reassesses the applicants that use it. */
export async function savePolicy({ policyId: existingId, policy }, { user }) {
  const policyId = existingId ?? randomUUID();
  await runAdminTransaction(user.id, async (transaction, admin) => {
    await requireActivePlan(admin.teamId, transaction);
    const policies = await readRecords(
      getPoliciesCollection(admin.teamId),
      transaction,
    );
    if (existingId) {
      requirePolicy(policies, existingId);
    }
    requireAddable(
      policy,
      policies.filter(({ id }) => id !== policyId),
    );
    transaction.set(getPoliciesCollection(admin.teamId).doc(policyId), policy);
    requestPolicyReassessment(transaction, policyId);
    writeAuditEvent(transaction, {
      teamId: admin.teamId,
      actor: admin,
      action: 'policySaved',
      detail: { policyId, ...policy },
    });
  });
  await reassessPolicyApplicants(policyId);
  return { policyId };
}

/** Deletes a policy. Its applicants return to Standard; their reports keep the frozen settings. */
export async function deletePolicy({ policyId }, { user }) {
  await runAdminTransaction(user.id, async (transaction, admin) => {
    const { name } = requirePolicy(
      await readRecords(getPoliciesCollection(admin.teamId), transaction),
      policyId,
    );
    transaction.delete(getPoliciesCollection(admin.teamId).doc(policyId));
    requestPolicyReassessment(transaction, policyId);
    writeAuditEvent(transaction, {
      teamId: admin.teamId,
      actor: admin,
      action: 'policyDeleted',
      detail: { policyId, name },
    });
  });
  await reassessPolicyApplicants(policyId);
}
