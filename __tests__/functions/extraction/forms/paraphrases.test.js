import { compileLabels } from '../../../../functions/extraction/forms/paraphrases.js';

const LABELS = compileLabels(
  {
    net: 'net business income',
    paid: 'paid you',
    withheld: 'tax withheld from salary',
    fees: 'total fee income',
    total: 'net income total',
  },
  { wholeTextByKey: { sales: 'sales' }, optionalTerms: ['gross'] },
);

test.each([
  ['in another order', 'Business income (net)'],
  ['with filler words', 'What was your net business income for the year?'],
  ['in synonyms', 'Sole trader earnings after expenses'],
  ['in abbreviations', 'NET BUS INC'],
])('matches a phrase %s', (_, label) => {
  expect(LABELS.matchWhole(label).key).toBe('net');
});

test('matches a phrase with an optional term', () => {
  expect(LABELS.matchWhole('Gross turnover').key).toBe('sales');
});

test('prefers a paraphrase to a near spelling', () => {
  expect(LABELS.matchWhole('Total net income').key).toBe('total');
});

test.each([
  ['an unknown term', 'Net rental business income'],
  ['only one word of a phrase', 'Amount paid'],
  ['terms from a note about another amount', 'Salary (tax withheld 13,660)'],
])('rejects a label with %s', (_, label) => {
  expect(LABELS.matchWhole(label)).toBeNull();
});

test('does not match a whole-label phrase inside another label', () => {
  expect(LABELS.matchWithin('Sales commission')).toBeNull();
});
