import '../../support/isolated-project.js';
import { randomUUID } from 'node:crypto';
import { getApplicantRef } from '../../../functions/applicants/references.js';
import { getUserRef } from '../../../functions/platform/caller.js';
import { database } from '../../../functions/platform/database.js';
import {
  APPLICANT_BATCH_SIZE,
  MAX_MOVABLE_APPLICANTS,
  buildOwnedApplicantsQuery,
  moveApplicantsToTeam,
} from '../../../functions/teams/applicant-transfer.js';
import { removeMember } from '../../../functions/teams/members.js';
import { copyNameToApplicants } from '../../../functions/teams/owner-name.js';

const APPLICANT_COUNT = APPLICANT_BATCH_SIZE + 1;

async function createUser(fields) {
  const user = { id: randomUUID(), displayName: 'Dan Nguyen', ...fields };
  await getUserRef(user.id).set(user);
  return user;
}

async function countRecords(query) {
  return (await query.count().get()).data().count;
}

describe('with more applicants than one batch', () => {
  let member;

  beforeEach(async () => {
    member = await createUser({ teamId: randomUUID(), role: 'member' });
    const batch = database.batch();
    for (let index = 0; index < APPLICANT_COUNT; index += 1) {
      batch.set(getApplicantRef(randomUUID()), {
        teamId: member.teamId,
        ownerId: member.id,
      });
    }
    await batch.commit();
  });

  test('removing the member passes all of them to the admin', async () => {
    const admin = await createUser({ teamId: member.teamId, role: 'admin' });

    await removeMember({ userId: member.id }, { user: admin });

    expect(await countRecords(buildOwnedApplicantsQuery(admin))).toBe(
      APPLICANT_COUNT,
    );
  });

  test('the owner’s name reaches all of them', async () => {
    await copyNameToApplicants(member.id);

    expect(
      await countRecords(
        buildOwnedApplicantsQuery(member).where(
          'ownerName',
          '==',
          'Dan Nguyen',
        ),
      ),
    ).toBe(APPLICANT_COUNT);
  });
});

test('refuses to move more applicants to a team than one commit holds', () => {
  const applicants = Array(MAX_MOVABLE_APPLICANTS + 1).fill({ id: 'a' });

  expect(() => moveApplicantsToTeam(database.batch(), applicants, {})).toThrow(
    'You can bring up to 2000 applicants',
  );
});
