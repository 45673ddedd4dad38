import { applicantSchema } from '../../../functions/domain/applicants/schema.js';

const FORM = {
  givenName: 'Priya',
  familyName: 'Raman',
  type: 'payg',
  employerName: '',
  abn: '',
  consentGiven: true,
  consentDate: '2024-11-24',
};

test('stores blank optional fields as null', () => {
  expect(applicantSchema.parse(FORM)).toMatchObject({
    employerName: null,
    abn: null,
  });
});

test('accepts an ABN typed with spaces', () => {
  expect(applicantSchema.parse({ ...FORM, abn: '51 824 753 556' }).abn).toBe(
    '51824753556',
  );
});

test.each([
  [{ consentGiven: false }, 'Client consent required'],
  [{ givenName: '  ' }, 'Enter a given name'],
  [{ familyName: 'x'.repeat(81) }, 'Use 80 characters or fewer'],
  [{ abn: '51824753557' }, 'This ABN isn’t valid. Check the digits'],
  [{ abn: '5182475355' }, 'An ABN has 11 digits'],
  [{ consentDate: '2099-01-01' }, 'The consent date can’t be in the future'],
])('rejects %j with one message', (change, message) => {
  const { error } = applicantSchema.safeParse({ ...FORM, ...change });

  expect(error.issues.map(issue => issue.message)).toEqual([message]);
});
