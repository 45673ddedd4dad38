import { stageFlags } from '../../../functions/applicants/flag-records.js';

const RAISED_AT = '2026-12-10T01:00:00.000Z';

function countWithdrawalEvents({ raisedAt, queuedAt }) {
  const change = { replaceRecords: vi.fn(), addAuditEvent: vi.fn() };
  const flag = { id: 'depositMissing_a', raisedAt };
  stageFlags(change, {
    storedFlags: [flag],
    reconciled: { flags: [], reopened: [], withdrawn: [flag] },
    queuedAt,
  });
  return change.addAuditEvent.mock.calls.length;
}

test.each([
  ['before the flag was raised', 0, '2026-12-10T00:55:00.000Z'],
  ['59 seconds after', 0, '2026-12-10T01:00:59.000Z'],
  ['a minute after', 1, '2026-12-10T01:01:00.000Z'],
])(
  'a withdrawal by an analysis queued %s adds %i events',
  (description, eventCount, queuedAt) => {
    expect(countWithdrawalEvents({ raisedAt: RAISED_AT, queuedAt })).toBe(
      eventCount,
    );
  },
);

test('audits a withdrawal by an edit', () => {
  expect(countWithdrawalEvents({ raisedAt: RAISED_AT })).toBe(1);
});

test('audits the withdrawal of a flag that version 1.0.0 stored', () => {
  expect(countWithdrawalEvents({ queuedAt: RAISED_AT })).toBe(1);
});
