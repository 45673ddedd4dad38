import '../../support/isolated-project.js';
import {
  buildStatement,
  renderBankStatement,
} from '../../../dev/samples/bank-statement.js';
import {
  ApplicantFixture,
  buildOrdinaryPays,
} from '../../support/applicant-fixture.js';

let fixture;
let documentId;
let statementId;
let flag;

beforeEach(async () => {
  fixture = await ApplicantFixture.create();
  documentId = await fixture.addDocument();
  const statement = buildStatement(buildOrdinaryPays(1), []);
  statementId = await fixture.addDocument(await renderBankStatement(statement));
  [flag] = await fixture.listFlags('depositMissing');
});

function correctNetPay() {
  return fixture.saveDocument(documentId, {
    changes: { fields: { netPay: '2500' } },
  });
}

function resolveFlag(payload) {
  return fixture.callAction('decideFlag', {
    flagId: flag.id,
    fingerprint: flag.fingerprint,
    state: 'resolved',
    note: 'Paid into a second account',
    ...payload,
  });
}

test('keeps a decision when the checks run again', async () => {
  await resolveFlag();

  await fixture.saveDocument(documentId, { confirm: true });

  expect(await fixture.listFlags('depositMissing')).toMatchObject([
    {
      state: 'resolved',
      note: 'Paid into a second account',
      resolvedByName: 'Hannah Whitlock',
    },
  ]);
});

test('audits a repeated decision once', async () => {
  await resolveFlag();
  await resolveFlag();

  expect(await fixture.listAuditEvents('flagResolved')).toHaveLength(1);
});

test('masks a tax file number in a note', async () => {
  await resolveFlag({ note: 'ATO refund 123 456 782' });

  expect(await fixture.listAuditEvents('flagResolved')).toMatchObject([
    { detail: { note: 'ATO refund *** *** ***' } },
  ]);
});

test('requires a note', async () => {
  await expect(resolveFlag({ note: '  ' })).rejects.toThrow('Add a note');
});

test('refuses a decision on values that have since changed', async () => {
  await correctNetPay();

  await expect(resolveFlag()).rejects.toMatchObject({
    details: { reason: 'conflict' },
  });
});

test('reopens a decided flag when its values change', async () => {
  await resolveFlag();

  await correctNetPay();

  expect(await fixture.listFlags('depositMissing')).toMatchObject([
    { state: 'open' },
  ]);
  expect(await fixture.listAuditEvents('flagReopened')).toHaveLength(1);
});

test('withdraws an open flag when the missing deposit is added', async () => {
  const [{ payDate }] = buildOrdinaryPays(1);
  const deposit = {
    id: 'added-1',
    date: payDate,
    description: 'Salary',
    amountCents: 240_000,
  };

  await fixture.saveDocument(statementId, {
    changes: { transactions: [deposit] },
  });

  expect(await fixture.listFlags('depositMissing')).toEqual([]);
  expect(await fixture.listAuditEvents('flagWithdrawn')).toMatchObject([
    { actorName: 'Attesta', detail: { code: 'depositMissing' } },
  ]);
});

test('deletes the transactions and flags of a deleted statement', async () => {
  await fixture.callAction('deleteDocument', { documentId: statementId });

  expect(await fixture.listRecords('transactionPages')).toEqual([]);
  expect(await fixture.listFlags('depositMissing')).toEqual([]);
});
