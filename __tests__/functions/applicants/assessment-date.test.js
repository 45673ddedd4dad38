import { resolveAssessmentDate } from '../../../functions/applicants/assessment-date.js';

// 1 am on 9 December in Brisbane, and 11 pm on 8 December in Perth.
const NOW = new Date('2026-12-08T15:00:00Z');

test.each(['2026-12-08', '2026-12-09'])(
  'keeps %s, which is today in some time zone',
  localDate => {
    expect(resolveAssessmentDate(localDate, NOW)).toBe(localDate);
  },
);

test.each(['2026-12-07', '2026-12-10', undefined])(
  'replaces %s with today in eastern Australia',
  localDate => {
    expect(resolveAssessmentDate(localDate, NOW)).toBe('2026-12-09');
  },
);
