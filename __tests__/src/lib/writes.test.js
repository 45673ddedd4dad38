import { runTransaction } from 'firebase/firestore';
import { updateApplicant } from '../../../src/lib/firebase/writes';

jest.mock('firebase/firestore', () => ({
  doc: (firestore, ...segments) => segments.join('/'),
  runTransaction: jest.fn(),
  serverTimestamp: () => 'server time',
}));

const APPLICANT = {
  id: 'priya',
  givenName: 'Priya',
  familyName: 'Raman',
  type: 'payg',
  employerName: null,
  abn: null,
  consentGiven: true,
  consentDate: '2026-11-24',
};

test('a name edit does not write consent, which another device may have withdrawn', async () => {
  const update = jest.fn();
  runTransaction.mockImplementation((firestore, write) => write({ update }));

  await updateApplicant({}, APPLICANT, { ...APPLICANT, familyName: 'Rao' });

  expect(update).toHaveBeenCalledWith('applicants/priya', {
    familyName: 'Rao',
    updatedAt: 'server time',
  });
});
