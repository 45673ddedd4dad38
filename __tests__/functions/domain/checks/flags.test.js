import {
  reconcileFlags,
  summariseFlags,
} from '../../../../functions/domain/checks/index.js';
import { assessFile } from '../../../support/assessment.js';
import { buildPayslip } from '../../../support/builders.js';

const UNBALANCED = buildPayslip({ id: 'a', fields: { netPay: 250_000 } });
const BALANCED = buildPayslip({ id: 'a' });

function reassessFlags(storedFlags, documents, options) {
  return reconcileFlags(
    storedFlags,
    assessFile(documents, options).findings,
    documents.map(document => document.id),
  );
}

function resolveFlags(documents, options) {
  return reassessFlags([], documents, options).flags.map(flag => ({
    ...flag,
    state: 'resolved',
    note: 'Checked with payroll',
  }));
}

test('creates an open flag for a new finding', () => {
  expect(reassessFlags([], [UNBALANCED]).flags).toMatchObject([
    { id: 'totalsMismatch_a', state: 'open', note: null },
  ]);
});

test('keeps a decision when the checks run again', () => {
  expect(reassessFlags(resolveFlags([UNBALANCED]), [UNBALANCED])).toMatchObject(
    {
      flags: [{ state: 'resolved', note: 'Checked with payroll' }],
      reopened: [],
    },
  );
});

test('reopens a flag when its values change', () => {
  const corrected = buildPayslip({ id: 'a', fields: { netPay: 260_000 } });

  expect(
    reassessFlags(resolveFlags([UNBALANCED]), [corrected]).reopened,
  ).toMatchObject([{ state: 'open', note: null }]);
});

test('does not reopen a stale payslip’s flag as days pass', () => {
  const flags = resolveFlags([BALANCED], { assessedOn: '2027-03-01' });

  expect(
    reassessFlags(flags, [BALANCED], { assessedOn: '2027-03-02' }).flags,
  ).toMatchObject([{ code: 'payslipStale', state: 'resolved' }]);
});

test('keeps a decision when a later payslip adds an ABN to the source', () => {
  const first = buildPayslip({
    periodEnd: '2026-11-15',
    bonusCents: 50_000,
    fields: { employerAbn: null },
  });

  expect(
    reassessFlags(resolveFlags([first]), [first, BALANCED]).flags,
  ).toMatchObject([
    {
      id: 'singlePeriod_employment-name-wattlebrookhealth_bonus',
      state: 'resolved',
      isObsolete: false,
    },
  ]);
});

test('withdraws an open flag whose cause is gone', () => {
  expect(
    reassessFlags(reassessFlags([], [UNBALANCED]).flags, [BALANCED]),
  ).toMatchObject({
    flags: [],
    withdrawn: [{ code: 'totalsMismatch' }],
  });
});

test('keeps the note of a decided flag whose cause is gone', () => {
  expect(
    reassessFlags(resolveFlags([UNBALANCED]), [BALANCED]).flags,
  ).toMatchObject([{ note: 'Checked with payroll', isObsolete: true }]);
});

test('removes a decided flag with its document', () => {
  expect(reassessFlags(resolveFlags([UNBALANCED]), [])).toMatchObject({
    flags: [],
    removed: [{ code: 'totalsMismatch' }],
  });
});

test('summarises only open flags', () => {
  const flags = [
    { state: 'open', severity: 'info' },
    { state: 'open', severity: 'warning' },
    { state: 'dismissed', severity: 'risk' },
  ];

  expect(summariseFlags(flags)).toEqual({
    openFlagCount: 2,
    openRiskCount: 0,
    highestSeverity: 'warning',
  });
});
