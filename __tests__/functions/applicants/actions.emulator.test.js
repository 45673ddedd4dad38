import '../../support/isolated-project.js';
import { WriteBatch } from 'firebase-admin/firestore';
import { reassessApplicant } from '../../../functions/applicants/reassessment.js';
import { describeAuditEvent } from '../../../functions/domain/audit/index.js';
import { STANDARD_POLICY } from '../../../functions/domain/policies/index.js';
import { ApplicantFixture } from '../../support/applicant-fixture.js';

const CONFLICT = { details: { reason: 'conflict' } };

let fixture;
let documentId;

beforeEach(async () => {
  fixture = await ApplicantFixture.create();
  documentId = await fixture.addDocument();
});

async function readIncomeCents() {
  return (await fixture.readSummary()).annualIncomeCents;
}

async function describeEvents(action) {
  const events = await fixture.listAuditEvents(action);
  const documentNames = { [documentId]: 'E1' };
  return events.map(event => describeAuditEvent(event, { documentNames }));
}

function saveFields(fields, payload) {
  return fixture.saveDocument(documentId, { changes: { fields }, ...payload });
}

describe('saveDocument', () => {
  test('updates the income from a corrected earnings line', async () => {
    const { lines } = await fixture.readDocument(documentId);
    const baseLine = lines.find(line => line.category === 'base');

    await fixture.saveDocument(documentId, {
      changes: { lines: [{ ...baseLine, amountCents: 340_000 }] },
    });

    expect(await readIncomeCents()).toBe(8_840_000);
  });

  test('audits a correction with both values', async () => {
    await saveFields({ netPay: '2500' });

    expect(await describeEvents('documentCorrected')).toEqual([
      'E1: net pay corrected from $2,400.00 to $2,500.00',
    ]);
  });

  test('verifies a confirmed document', async () => {
    await fixture.saveDocument(documentId, { confirm: true });

    expect(await fixture.readSummary()).toMatchObject({
      needsReviewCount: 0,
      verifiedCount: 1,
    });
    expect(await describeEvents('documentVerified')).toEqual(['E1 verified']);
  });

  test('returns a verified document to review when it is corrected', async () => {
    await fixture.saveDocument(documentId, { confirm: true });

    await saveFields({ netPay: '2500' });

    expect(await fixture.readDocument(documentId)).toMatchObject({
      status: 'needsReview',
      verifiedAt: null,
    });
  });

  test('saves nothing when the document cannot be confirmed', async () => {
    await expect(
      saveFields({ payFrequency: '' }, { confirm: true }),
    ).rejects.toThrow('pay frequency');

    expect(await describeEvents('documentCorrected')).toEqual([]);
  });

  test('accepts one of two simultaneous saves of the same revision', async () => {
    const { revision: expectedRevision } =
      await fixture.readDocument(documentId);

    const results = await Promise.allSettled([
      saveFields({ netPay: '2500' }, { expectedRevision }),
      saveFields({ netPay: '2600' }, { expectedRevision }),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
      [{ reason: CONFLICT }],
    );
  });

  test('refuses a field that the kind does not have', async () => {
    await expect(saveFields({ closingBalance: '1' })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('writes only the document when nothing else changed', async () => {
    const setRecord = vi.spyOn(WriteBatch.prototype, 'set');

    await fixture.saveDocument(documentId, { confirm: true });

    expect(setRecord.mock.calls.map(([reference]) => reference.id)).toEqual([
      documentId,
    ]);
  });
});

describe('setInclusion', () => {
  async function includeBase(includePct) {
    const [{ id: componentId }] = await fixture.listRecords('incomeComponents');
    return fixture.callAction('setInclusion', { componentId, includePct });
  }

  test('keeps an override after a later upload', async () => {
    await includeBase(50);

    await fixture.addDocument();

    expect(await readIncomeCents()).toBe(3_900_000);
  });

  test('keeps an override when the only name of its source is corrected', async () => {
    await saveFields({ employerAbn: '', employerName: 'Misread Name' });
    await includeBase(50);

    await saveFields({ employerName: 'Wattlebrook Health Pty Ltd' });

    expect(await readIncomeCents()).toBe(3_900_000);
  });

  test('restores the default for null', async () => {
    await includeBase(0);

    await includeBase(null);

    expect(await readIncomeCents()).toBe(7_800_000);
  });

  test('audits both percentages', async () => {
    await includeBase(80);

    expect(await describeEvents('inclusionChanged')).toEqual([
      'Base inclusion changed from 100% to 80% (Wattlebrook Health Pty Ltd)',
    ]);
  });

  test.each([-1, 101, 50.5, '50'])('refuses %j percent', async includePct => {
    await expect(includeBase(includePct)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('refuses a component that is not in the assessment', async () => {
    await expect(
      fixture.callAction('setInclusion', {
        componentId: 'unknown',
        includePct: 50,
      }),
    ).rejects.toMatchObject(CONFLICT);
  });
});

describe('choosePolicy', () => {
  const getPolicyRef = () => fixture.teamRef.collection('policies').doc('bank');

  async function chooseTeamPolicy() {
    await getPolicyRef().set({
      ...STANDARD_POLICY,
      name: 'Banksia Mutual',
      defaultPcts: { ...STANDARD_POLICY.defaultPcts, base: 90 },
    });
    await fixture.callAction('choosePolicy', { policyId: 'bank' });
  }

  test('assesses under a team policy and audits the choice', async () => {
    await chooseTeamPolicy();

    expect(await readIncomeCents()).toBe(7_020_000);
    expect(await describeEvents('policyChosen')).toEqual([
      'Policy changed from Standard to Banksia Mutual',
    ]);
  });

  test('assesses under Standard once the chosen policy is deleted', async () => {
    await chooseTeamPolicy();
    await getPolicyRef().delete();

    await reassessApplicant(fixture);

    expect(await readIncomeCents()).toBe(7_800_000);
    expect(await describeEvents('policyRemoved')).toEqual([
      'Policy Banksia Mutual is no longer available, so Standard applies',
    ]);
  });

  test('audits a change to the settings of the chosen policy', async () => {
    await chooseTeamPolicy();
    await getPolicyRef().update({ 'defaultPcts.base': 80 });

    await reassessApplicant(fixture);

    expect(await describeEvents('policyUpdated')).toEqual([
      'Settings of the Banksia Mutual policy changed',
    ]);
  });

  test('refuses a policy that the team does not have', async () => {
    await expect(
      fixture.callAction('choosePolicy', { policyId: 'bank' }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('form edits and consent', () => {
  test('audits an edit once when its trigger is delivered twice', async () => {
    await fixture.applicantRef.update({ familyName: 'Singh' });

    await Promise.all([reassessApplicant(fixture), reassessApplicant(fixture)]);

    expect(await describeEvents('applicantUpdated')).toEqual([
      'Details changed: family name from Raman to Singh',
    ]);
  });

  test('audits consent that is withdrawn and then given again', async () => {
    await fixture.callAction('withdrawConsent');
    await fixture.applicantRef.update({ consentGiven: true });

    await reassessApplicant(fixture);

    expect((await describeEvents()).slice(-2)).toEqual([
      'Consent withdrawn',
      'Consent recorded again, dated 24 Nov 2026',
    ]);
  });
});

test('refreshAssessment writes nothing when the assessment is current', async () => {
  const applicant = await fixture.readApplicant();

  await fixture.callAction('refreshAssessment');

  expect(await fixture.readApplicant()).toEqual(applicant);
});

describe('with an expired plan', () => {
  beforeEach(() => fixture.expirePlan());

  test('refuses a correction', async () => {
    await expect(saveFields({ netPay: '2500' })).rejects.toMatchObject({
      details: { reason: 'planInactive' },
    });
  });

  test.each([
    ['deleteDocument', 'documentDeleted'],
    ['withdrawConsent', 'consentWithdrawn'],
    ['exportApplicant', 'applicantExported'],
  ])('allows %s', async (action, auditAction) => {
    await fixture.callAction(action, { documentId });

    expect(await describeEvents(auditAction)).toHaveLength(1);
  });
});
