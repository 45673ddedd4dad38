import {
  cleanName,
  findAbns,
  isAddressLine,
  scoreBusinessName,
  scorePersonName,
} from '../../../../functions/extraction/text/index.js';

describe('findAbns', () => {
  test('finds an unlabelled ABN by its checksum', () => {
    expect(findAbns('Unit 4 51824753556')).toMatchObject([
      { abn: '51824753556', isValid: true, isLabelled: false },
    ]);
  });

  test('returns a labelled ABN that fails its checksum', () => {
    expect(findAbns('A.B.N. 51824753557')).toMatchObject([
      { abn: '51824753557', isValid: false, isLabelled: true },
    ]);
  });

  test('ignores other numbers of eleven digits', () => {
    expect(findAbns('Receipt 51824753557')).toEqual([]);
  });
});

describe('scorePersonName', () => {
  test.each([
    ['MRS T OKAFOR', 1],
    ['NGUYEN, Sarah', 0.9],
    ['Thandiwe van der Merwe', 0.6],
    ['Closing Balance', 0],
    ['Harbour Freight Pty Ltd', 0],
    ['12 Wattle Street', 0],
  ])('scores "%s" as %s', (text, expected) => {
    expect(scorePersonName(text)).toBe(expected);
  });
});

describe('scoreBusinessName', () => {
  test.each([
    ['Harbour Freight Pty Ltd', 1],
    ['Department of Education', 0.7],
    ['Pay Advice', 0],
    ['Pty Ltd', 0],
  ])('scores "%s" as %s', (text, expected) => {
    expect(scoreBusinessName(text)).toBe(expected);
  });
});

test.each([
  ['Harbour Freight Pty Ltd (ABN 51 824 753 556)', 'Harbour Freight Pty Ltd'],
  [': Sarah Nguyen (E1042)', 'Sarah Nguyen'],
  ['Abney Packaging (Aust)', 'Abney Packaging (Aust)'],
])('cleanName turns "%s" into "%s"', (text, expected) => {
  expect(cleanName(text)).toBe(expected);
});

test.each([
  ['4/104 Wattle Rise', true],
  ['BELMONT VIC 3216', true],
  ['Dr Sarah Lane', false],
])('isAddressLine of "%s" is %s', (text, expected) => {
  expect(isAddressLine(text)).toBe(expected);
});
