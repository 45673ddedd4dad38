import {
  APPLICANT_FILTERS,
  summariseWorkload,
} from '../../../../src/components/applicants/applicant-list';
import { searchApplicants } from '../../../../src/components/applicants/applicant-search';

function buildRow({
  id = 'applicant',
  ownerId = 'me',
  consentGiven = true,
  ...counters
}) {
  return {
    id,
    ownerId,
    consentGiven,
    summary: {
      needsReviewCount: 0,
      verifiedCount: 0,
      openFlagCount: 0,
      ...counters,
    },
  };
}

describe('searchApplicants', () => {
  const applicants = [
    {
      givenName: 'Priya',
      familyName: 'Raman',
      employerName: 'Wattlebrook Health',
      abn: '12900417263',
    },
    { givenName: 'Đức', familyName: 'Nguyễn', employerName: null, abn: null },
    {
      givenName: 'Mei-Lin',
      familyName: 'O’Brien',
      employerName: null,
      abn: null,
    },
    { givenName: '芳', familyName: '王', employerName: null, abn: null },
  ];

  test.each([
    ['ignores case', 'PRIYA', ['Priya']],
    ['ignores word order and extra spaces', ' raman  pri ', ['Priya']],
    ['matches the employer', 'wattle', ['Priya']],
    ['ignores the spacing of an ABN', 'ABN 12 900 417', ['Priya']],
    ['keeps the digits of an ABN in order', '417 900', []],
    ['ignores accents in the name', 'duc nguyen', ['Đức']],
    ['ignores accents in the search', 'Rámán', ['Priya']],
    ['ignores hyphens and apostrophes', "mei lin o'brien", ['Mei-Lin']],
    ['matches Chinese characters', '王', ['芳']],
    ['does not match an absent field', 'null', []],
    ['returns everyone for blank text', ' ', ['Priya', 'Đức', 'Mei-Lin', '芳']],
  ])('%s', (behaviour, searchText, expectedNames) => {
    const results = searchApplicants(applicants, searchText);

    expect(results.map(({ givenName }) => givenName)).toEqual(expectedNames);
  });
});

describe('the Ready filter', () => {
  test.each([
    ['includes a verified file', { verifiedCount: 1 }, true],
    ['excludes a file with nothing verified', {}, false],
    [
      'excludes a file awaiting review',
      { verifiedCount: 1, needsReviewCount: 1 },
      false,
    ],
    [
      'excludes a file with an open flag',
      { verifiedCount: 1, openFlagCount: 1 },
      false,
    ],
    [
      'excludes a file without consent',
      { verifiedCount: 1, consentGiven: false },
      false,
    ],
  ])('%s', (behaviour, fields, expected) => {
    expect(APPLICANT_FILTERS.ready.matches(buildRow(fields))).toBe(expected);
  });
});

describe('summariseWorkload', () => {
  test('leaves a colleague’s documents out of the review count', () => {
    const applicants = [
      buildRow({ id: 'theirs', ownerId: 'colleague', needsReviewCount: 5 }),
      buildRow({ id: 'mine', needsReviewCount: 2 }),
    ];

    expect(summariseWorkload(applicants, 'me')).toMatchObject({
      reviewCount: 2,
      nextApplicantId: 'mine',
    });
  });

  test('counts nothing for an applicant that has no summary yet', () => {
    const applicants = [{ id: 'new', ownerId: 'me', consentGiven: true }];

    expect(summariseWorkload(applicants, 'me')).toEqual({
      reviewCount: 0,
      nextApplicantId: null,
      openFlagCount: 0,
      readyCount: 0,
    });
  });
});
