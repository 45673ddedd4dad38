import {
  packRecords,
  unpackRecords,
} from '../../../../src/lib/cache/record-table';

test.each([
  ['no records', []],
  ['records with different fields', [{ id: 'a', count: 0 }, { id: 'b' }]],
  [
    'the same fields in another order',
    [
      { givenName: 'Priya', familyName: 'Raman' },
      { familyName: 'Haddad', givenName: 'Sofia' },
    ],
  ],
  [
    'a field that is a record, an array or null',
    [
      { value: { count: 1 } },
      { value: {} },
      { value: [{ count: 1 }] },
      { value: null },
    ],
  ],
])('a table stored as JSON restores %s', (description, records) => {
  const json = JSON.stringify(packRecords(records));

  expect(unpackRecords(JSON.parse(json))).toEqual(records);
});

test('records with the same fields share one layout', () => {
  const { layouts } = packRecords([{ id: 'a' }, { id: null }]);

  expect(layouts).toHaveLength(1);
});
