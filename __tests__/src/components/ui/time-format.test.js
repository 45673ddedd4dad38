import {
  formatDayAndTime,
  formatTimeAgo,
} from '../../../../src/components/ui/time-format';

// Times with no offset are local, so these tests pass in any time zone.
const NOW = new Date('2026-12-10T09:41');
const toInstant = localTime => new Date(localTime).toISOString();

test.each([
  ['2026-12-10T09:43', 'Just now'],
  ['2026-12-10T09:39', '2 min ago'],
  ['2026-12-10T08:41', '1 hr ago'],
  ['2026-12-09T23:00', 'Yesterday'],
  ['2026-12-07T12:00', 'Mon'],
  ['2026-12-03T12:00', '3 Dec'],
  ['2025-12-03T12:00', '3 Dec 2025'],
])('formatTimeAgo shows %s as "%s"', (localTime, expected) => {
  expect(formatTimeAgo(toInstant(localTime), NOW)).toBe(expected);
});

test.each([
  ['2026-12-10T09:20', 'today at 9:20 am'],
  ['2026-12-09T16:05', 'yesterday at 4:05 pm'],
  ['2026-12-04T00:10', '4 Dec at 12:10 am'],
])('formatDayAndTime shows %s as "%s"', (localTime, expected) => {
  expect(formatDayAndTime(toInstant(localTime), NOW)).toBe(expected);
});
