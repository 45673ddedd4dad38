import { createAdmin } from '../../../dev/client/accounts.js';
import { buildPays, renderPayslip } from '../../../dev/samples/payslip.js';
import { STANDARD_POLICY } from '../../../functions/domain/policies/index.js';

function buildPolicy({ name = 'Harbour Bank', basePct = 100 } = {}) {
  return {
    ...STANDARD_POLICY,
    name,
    defaultPcts: { ...STANDARD_POLICY.defaultPcts, base: basePct },
  };
}

/** Creates an applicant with a base of $78,000 under a team policy that includes half of it. */
async function createApplicantWithPolicy() {
  const admin = await createAdmin();
  const applicantId = await admin.createApplicant();
  await admin.uploadAndAnalyse(applicantId, [
    await renderPayslip(buildPays()[0]),
  ]);
  const { policyId } = await admin.callAction('savePolicy', {
    policy: buildPolicy({ basePct: 50 }),
  });
  await admin.callAction('choosePolicy', { applicantId, policyId });
  return {
    admin,
    policyId,
    readApplicant: () => admin.readRecord(`applicants/${applicantId}`),
  };
}

test('editing a policy reassesses the applicants that use it', async () => {
  const { admin, policyId, readApplicant } = await createApplicantWithPolicy();

  await admin.callAction('savePolicy', {
    policyId,
    policy: buildPolicy({ basePct: 90 }),
  });

  expect(await readApplicant()).toMatchObject({
    summary: { annualIncomeCents: 7_020_000 },
  });
});

test('deleting a policy returns its applicants to Standard', async () => {
  const { admin, policyId, readApplicant } = await createApplicantWithPolicy();

  await admin.callAction('deletePolicy', { policyId });

  expect(await readApplicant()).toMatchObject({
    policyId: 'standard',
    summary: { annualIncomeCents: 7_800_000 },
  });
});

test('refuses a second policy with the same name in another case', async () => {
  const admin = await createAdmin();
  await admin.callAction('savePolicy', { policy: buildPolicy() });

  const request = admin.callAction('savePolicy', {
    policy: buildPolicy({ name: 'HARBOUR BANK' }),
  });

  await expect(request).rejects.toThrow('already has a policy with this name');
});

test('refuses a percentage over 100', async () => {
  const admin = await createAdmin();

  await expect(
    admin.callAction('savePolicy', { policy: buildPolicy({ basePct: 101 }) }),
  ).rejects.toThrow('from 0 to 100');
});

test('saving a policy needs an active plan', async () => {
  const admin = await createAdmin({ planStatus: 'expired' });

  await expect(
    admin.callAction('savePolicy', { policy: buildPolicy() }),
  ).rejects.toMatchObject({ details: { reason: 'planInactive' } });
});
