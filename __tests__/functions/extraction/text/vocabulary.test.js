import { createVocabulary } from '../../../../functions/extraction/text/vocabulary.js';

const PHRASES = {
  gross: ['gross', 'total earnings'],
  ytdGross: ['gross year to date'],
  tax: ['tax'],
  employer: ['employer name'],
  employee: ['employee name'],
};
const vocabulary = createVocabulary(PHRASES);

test('ignores case, spaces and punctuation', () => {
  expect(vocabulary.matchWhole('TOTALEARNINGS:').key).toBe('gross');
});

test('counts no edit for characters that OCR confuses', () => {
  expect(vocabulary.matchWhole('T0ta1 Eamings').distance).toBe(0);
});

test('allows an edit in a long phrase', () => {
  expect(vocabulary.matchWhole('Total earnngs').key).toBe('gross');
});

test('allows no edit in a short phrase', () => {
  expect(vocabulary.matchWhole('Fax')).toBeNull();
});

test('allows no edit when isExact is set', () => {
  const exactVocabulary = createVocabulary(PHRASES, { isExact: true });

  expect(exactVocabulary.matchWhole('Total earnngs')).toBeNull();
});

test('prefers an exact phrase to one an edit away', () => {
  expect(vocabulary.matchWhole('Employee name').key).toBe('employee');
});

test('prefers the longest phrase', () => {
  expect(vocabulary.matchStart('Gross year to date $9').key).toBe('ytdGross');
});

test('matches whole words only', () => {
  expect(vocabulary.matchWithin('Taxi fare')).toBeNull();
});

test('returns the offsets of a phrase within a text', () => {
  expect(vocabulary.matchWithin('Less tax paid')).toMatchObject({
    start: 5,
    end: 8,
  });
});
