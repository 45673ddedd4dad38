import {
  isSamePerson,
  listOrganisationKeys,
} from '../../../functions/domain/names.js';

const APRIL = { givenName: 'April', familyName: 'Zhou' };

test.each([
  'ZHOU, April May',
  'Dr April M. Zhou',
  'A M ZHOU',
  'AM ZHOU',
  'MS AE ZHOU',
  'Zhou, Ms April May',
  'Mary April Zhou',
  'AprilZhou',
  'MR D & MRS A ZHOU',
  'April and Daniel Zhou',
  'April May & Daniel John Zhou',
  'ZHOU D + A',
  'Nikolai Szabo & April Zhou',
  'D J ZHOU A M ZHOU',
  'D SZABO A ZHOU',
])('recognises April Zhou in %j', printedName => {
  expect(isSamePerson(printedName, APRIL)).toBe(true);
});

test.each([
  'Daniel Zhou',
  'Adam Zhou',
  'Ann Zhou',
  'MR D A ZHOU',
  'April Szabo',
  'April Szabo & Daniel Zhou',
  'D ZHOU & A SZABO',
  'A SZABO D ZHOU',
  'April Zhoung',
  '',
])('does not recognise April Zhou in %j', printedName => {
  expect(isSamePerson(printedName, APRIL)).toBe(false);
});

test.each([
  ['NGUYEN VAN DUC', 'Đức', 'Nguyễn'],
  ['SIOBHAN M O HALLORAN', 'Siobhán', 'O’Halloran'],
  ['A M VANDERMEULEN', 'Anne-Marie', 'Van der Meulen'],
  ['DHALIWAL Meiling K', 'Mei Ling', 'Dhaliwal'],
  ['JUERGEN MUELLER', 'Jürgen', 'Müller'],
  ['王伟', '伟', '王'],
])('recognises %j as %s %s', (printedName, givenName, familyName) => {
  expect(isSamePerson(printedName, { givenName, familyName })).toBe(true);
});

test.each([
  'COBB & VARLEY PTY. LTD.',
  'Cobb and Varley Pty Limited',
  'cobb & varley',
  'The Cobb & Varley P/L',
])('ignores case, punctuation and legal form in %j', name => {
  expect(listOrganisationKeys(name)).toEqual(['cobbvarley']);
});

test('gives a legal name and its trading name one key each', () => {
  expect(listOrganisationKeys('Kestrel Pty Ltd t/a Bean Counter')).toEqual([
    'kestrel',
    'beancounter',
  ]);
});
