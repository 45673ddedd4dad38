import '../../support/isolated-project.js';
import { reassessApplicant } from '../../../functions/applicants/reassessment.js';
import { finishInterruptedWork } from '../../../functions/applicants/sweep.js';
import { STANDARD_POLICY } from '../../../functions/domain/policies/index.js';
import { invitationsCollection } from '../../../functions/teams/team-records.js';
import {
  ApplicantFixture,
  getTimeInMinutes,
} from '../../support/applicant-fixture.js';

vi.mock('../../../functions/applicants/reassessment.js', { spy: true });

let fixture;

beforeEach(async () => {
  fixture = await ApplicantFixture.create();
});

function savePolicy({ policyId, name = 'Harbour Bank', basePct = 100 } = {}) {
  const defaultPcts = { ...STANDARD_POLICY.defaultPcts, base: basePct };
  return fixture.callAction('savePolicy', {
    policyId,
    policy: { ...STANDARD_POLICY, name, defaultPcts },
  });
}

describe('a base of $78,000 under a policy that includes half', () => {
  let policyId;

  beforeEach(async () => {
    await fixture.addDocument();
    ({ policyId } = await savePolicy({ basePct: 50 }));
    await fixture.callAction('choosePolicy', { policyId });
  });

  test('is reassessed when the policy is edited', async () => {
    await savePolicy({ policyId, basePct: 90 });

    expect((await fixture.readSummary()).annualIncomeCents).toBe(7_020_000);
  });

  test('is reassessed by the sweep when that fails during the edit', async () => {
    reassessApplicant.mockRejectedValueOnce(new Error('Deadline exceeded'));
    await savePolicy({ policyId, basePct: 90 });

    await finishInterruptedWork();

    expect((await fixture.readSummary()).annualIncomeCents).toBe(7_020_000);
  });

  test('returns to Standard when the policy is deleted', async () => {
    await fixture.callAction('deletePolicy', { policyId });

    expect(await fixture.readApplicant()).toMatchObject({
      policyId: 'standard',
      summary: { annualIncomeCents: 7_800_000 },
    });
  });

  test('returns to Standard when its owner joins another team', async () => {
    const { user: otherAdmin } = await ApplicantFixture.create();
    const { id: invitationId } = await invitationsCollection.add({
      teamId: otherAdmin.teamId,
      email: fixture.user.email,
      expiresAt: getTimeInMinutes(60),
    });

    await fixture.callAction('acceptInvitation', {
      invitationId,
      sharesApplicants: true,
    });

    expect((await fixture.readSummary()).annualIncomeCents).toBe(7_800_000);
  });
});

test('refuses a second policy with the same name in another case', async () => {
  await savePolicy();

  await expect(savePolicy({ name: 'HARBOUR BANK' })).rejects.toThrow(
    'already has a policy with this name',
  );
});

test('refuses a percentage over 100', async () => {
  await expect(savePolicy({ basePct: 101 })).rejects.toThrow('from 0 to 100');
});

test('saving a policy needs an active plan', async () => {
  await fixture.expirePlan();

  await expect(savePolicy()).rejects.toMatchObject({
    details: { reason: 'planInactive' },
  });
});
