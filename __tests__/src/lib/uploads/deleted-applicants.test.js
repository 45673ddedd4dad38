import { setImmediate } from 'node:timers/promises';
import { watchDeletedApplicants } from '../../../../src/lib/uploads/deleted-applicants';
import { createSavedDrafts } from '../../../../src/lib/uploads/saved-drafts';
import { createUploadQueue } from '../../../../src/lib/uploads/upload-queue';
import {
  attachUploadServer,
  buildErrorResponse,
  SIGNED_IN_FIREBASE,
} from '../../../support/app/fake-upload-server';
import { TestDevice } from '../../../support/app/test-device';

const mockListenersByPath = new Map();

jest.mock('firebase/firestore', () => ({
  doc: (firestore, ...segments) => segments.join('/'),
  onSnapshot(path, onNext, onError) {
    mockListenersByPath.set(path, { onNext, onError });
    return () => mockListenersByPath.delete(path);
  },
}));

const TOMBSTONE = { exists: () => true };

let device;
let uploadQueue;
let stopWatching;

// Priya and Tom each have a refused upload, and Sofia has a draft.
beforeEach(async () => {
  device = new TestDevice();
  attachUploadServer(device.files).handleRequest.mockResolvedValue(
    buildErrorResponse(403, 'permission-denied', 'Access denied'),
  );
  const services = { ...device.createServices(), firebase: SIGNED_IN_FIREBASE };
  const drafts = [{ parts: [device.files.addTemporaryFile('page 1')] }];
  const savedDrafts = createSavedDrafts(services);
  await savedDrafts.setDrafts('sofia', drafts);
  uploadQueue = createUploadQueue(services, 'hannah');
  uploadQueue.setOnline(true);
  await uploadQueue.start();
  stopWatching = watchDeletedApplicants(services, { uploadQueue, savedDrafts });
  await uploadQueue.enqueue('priya', drafts);
  await uploadQueue.enqueue('tom', drafts);
  await setImmediate();
});

afterEach(() => stopWatching());

const getListener = applicantId =>
  mockListenersByPath.get(`deletedApplicants/${applicantId}`);

test('a tombstone deletes the queued files of that applicant only', async () => {
  getListener('priya').onNext(TOMBSTONE);
  await setImmediate();

  expect(uploadQueue.getEntries()).toMatchObject([{ applicantId: 'tom' }]);
  expect(device.files.queueFiles.size).toBe(1);
});

test('a tombstone deletes the files of a draft', async () => {
  getListener('sofia').onNext(TOMBSTONE);
  await setImmediate();

  expect(device.files.temporaryFiles.size).toBe(0);
});

test('a refused upload keeps its file while there is no tombstone', async () => {
  getListener('priya').onNext({ exists: () => false });
  await setImmediate();

  expect(device.files.queueFiles.size).toBe(2);
});

test('a refused upload keeps its file when the tombstone cannot be read', async () => {
  getListener('priya').onError({ code: 'permission-denied' });
  await setImmediate();

  expect(device.files.queueFiles.size).toBe(2);
});

test('a listener ends with the applicant’s last upload', async () => {
  await uploadQueue.cancelApplicantUploads('tom');

  expect(getListener('tom')).toBeUndefined();
});

test('no listener remains after stopping', () => {
  stopWatching();

  expect(mockListenersByPath.size).toBe(0);
});
