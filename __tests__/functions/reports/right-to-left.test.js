import { reorderRightToLeft } from '../../../functions/reports/pdf/right-to-left.js';

const FIRST = 'شركة';
const SECOND = 'النور';

test.each([
  ['a number', `${FIRST} 24 ${SECOND}`, `${SECOND} 24 ${FIRST}`],
  ['a final number', `${FIRST} 24`, `24 ${FIRST}`],
  ['a hyphen', `${FIRST}-${SECOND}`, `${SECOND}-${FIRST}`],
  ['brackets', `${FIRST} (${SECOND})`, `(${SECOND}) ${FIRST}`],
  [
    'Latin text around it',
    `From ${FIRST} ${SECOND}, $300.`,
    `From ${SECOND} ${FIRST}, $300.`,
  ],
])('reorders a phrase with %s', (description, text, expected) => {
  expect(reorderRightToLeft(text).replaceAll('\u00a0', ' ')).toBe(expected);
});

test('puts the end of a long phrase on its last line', () => {
  const text = `${FIRST} `.repeat(6) + SECOND;

  expect(reorderRightToLeft(text).split('\n').at(-1)).toBe(SECOND);
});
