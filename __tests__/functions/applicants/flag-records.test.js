import { stageFlags } from '../../../functions/applicants/flag-records.js';

const RAISED_AT = '2026-12-10T01:00:00.000Z';

function getWithdrawalDetail({ raisedAt, queuedAt }) {
  const change = { replaceRecords: vi.fn(), addAuditEvent: vi.fn() };
  const flag = { id: 'depositMissing_a', raisedAt };
  stageFlags(change, {
    storedFlags: [flag],
    reconciled: { flags: [], reopened: [], withdrawn: [flag] },
    queuedAt,
  });
  const [, detail] = change.addAuditEvent.mock.lastCall;
  return detail;
}

test.each([
  ['before the flag was raised', true, '2026-12-10T00:55:00.000Z'],
  ['59 seconds after', true, '2026-12-10T01:00:59.000Z'],
  ['a minute after', false, '2026-12-10T01:01:00.000Z'],
])(
  'a withdrawal by an analysis queued %s has isTransient %s',
  (description, isTransient, queuedAt) => {
    expect(
      getWithdrawalDetail({ raisedAt: RAISED_AT, queuedAt }).isTransient,
    ).toBe(isTransient);
  },
);

test('a withdrawal by an edit is not transient', () => {
  expect(getWithdrawalDetail({ raisedAt: RAISED_AT }).isTransient).toBe(false);
});

test('the withdrawal of a flag that version 1.0.0 stored is not transient', () => {
  expect(getWithdrawalDetail({ queuedAt: RAISED_AT }).isTransient).toBe(false);
});
