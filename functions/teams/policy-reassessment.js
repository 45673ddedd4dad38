// A policy's applicants cannot be reassessed in the transaction that changes it.
// That transaction stores a request, which the action runs at once and the sweep
// runs again. The second run covers an interrupted action, and an applicant that
// chose the policy while it was being changed.
import { reassessApplicant } from '../applicants/reassessment.js';
import { database, readRecords } from '../platform/database.js';
import { logFailure } from '../platform/log-failure.js';

const MAX_CONCURRENT_REASSESSMENTS = 10;

const requests = database.collection('policyReassessments');

/** Makes the sweep reassess the applicants that use `policyId`, if `transaction` commits. */
export function requestPolicyReassessment(transaction, policyId) {
  transaction.set(requests.doc(policyId), { requestedAt: new Date() });
}

/** Reassesses the applicants that use `policyId`. A failure is logged and counted, and does not stop the others. */
export async function reassessPolicyApplicants(policyId) {
  const applicants = await readRecords(
    database
      .collection('applicants')
      .where('policyId', '==', policyId)
      .select(),
  );
  let failureCount = 0;
  while (applicants.length > 0) {
    const group = applicants.splice(0, MAX_CONCURRENT_REASSESSMENTS);
    await Promise.all(
      group.map(({ id: applicantId }) =>
        reassessApplicant({ applicantId }).catch(error => {
          failureCount += 1;
          logFailure('Reassessment failed', error, { applicantId });
        }),
      ),
    );
  }
  return { failureCount };
}

/** Returns the snapshots of the stored requests. */
export async function listPolicyReassessments() {
  return (await requests.get()).docs;
}

/** Runs one request, and deletes it unless an applicant failed or the request was renewed meanwhile. */
export async function finishPolicyReassessment({ id, ref, updateTime }) {
  const { failureCount } = await reassessPolicyApplicants(id);
  if (failureCount === 0) {
    await ref.delete({ lastUpdateTime: updateTime });
  }
}
