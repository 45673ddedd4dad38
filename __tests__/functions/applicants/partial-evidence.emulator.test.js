import '../../support/isolated-project.js';
import {
  ORDINARY_EARNINGS,
  buildPays,
  renderPayslip,
} from '../../../dev/samples/payslip.js';
import {
  ApplicantFixture,
  runEnqueuedTasks,
} from '../../support/applicant-fixture.js';
import { assessFile, findFinding } from '../../support/assessment.js';

// Either payslip alone raises `singlePeriod`, and the two together do not.
const EARNINGS = [
  ORDINARY_EARNINGS,
  { label: 'Overtime', hours: 4, amountCents: 24_000 },
];

let fixture;
const documentIds = [];

beforeAll(async () => {
  fixture = await ApplicantFixture.create();
  for (const pay of buildPays({ earningsByPeriod: [EARNINGS, EARNINGS] })) {
    documentIds.push(await fixture.upload(await renderPayslip(pay)));
  }
  await runEnqueuedTasks();
});

test('marks a flag that only the order of the analyses raised as transient', async () => {
  expect(await fixture.listAuditEvents('flagWithdrawn')).toMatchObject([
    { detail: { code: 'singlePeriod', isTransient: true } },
  ]);
});

test('stores a decision on a flag that only the verified payslip raises', async () => {
  await fixture.saveDocument(documentIds[0], { confirm: true });
  const verified = await fixture.readDocument(documentIds[0]);
  const flag = findFinding(assessFile([verified]), 'singlePeriod');

  await fixture.callAction('decideFlag', {
    flagId: flag.id,
    fingerprint: flag.fingerprint,
    state: 'resolved',
    note: 'Overtime is not relied on',
  });

  expect(await fixture.listFlags('singlePeriod')).toMatchObject([
    { state: 'resolved', note: 'Overtime is not relied on' },
  ]);
});
