import { screen, waitFor } from '@testing-library/react-native';
import { getAuth } from 'firebase/auth';
import { createAdmin, createMember } from '../../dev/client/accounts';
import { writeRecord } from '../../dev/client/emulator-admin';
import { closeApp, launchApp } from '../support/app/launch-app';
import {
  openApplicant,
  pressControl,
  uploadFiles,
} from '../support/app/user-actions';

const PDF = { fileName: 'Raman payslip.pdf', bytes: Buffer.from('%PDF-1.7') };

let account;
let applicantId;

beforeEach(async () => {
  account = await createAdmin();
  applicantId = await account.createApplicant();
});

const readStoredCache = device =>
  device.createServices().storage.getItem('query-cache');

/** Launches the app and waits until the device has stored the applicant's lists. */
async function launchAndCache(options = { account }) {
  const device = await launchApp(options);
  await openApplicant();
  await waitFor(async () =>
    expect(await readStoredCache(device)).toContain('evidenceChecklist'),
  );
  return device;
}

async function launchWithWaitingUpload() {
  const device = await launchAndCache();
  device.setOnline(false);
  await uploadFiles(device, [PDF]);
  await screen.findByText('Queued');
  return device;
}

function waitForEviction(device) {
  return waitFor(async () =>
    expect(await readStoredCache(device)).not.toMatch(/Raman|Wattlebrook/),
  );
}

// When an update makes the rules refuse a document's listener, the emulator omits the
// end-of-snapshot message that Firestore guarantees, and the SDK withholds the other
// changes of that commit. This write changes no field, and makes the emulator send it.
function flushUserSnapshot(userId) {
  return writeRecord(`users/${userId}`, {});
}

describe('a restart', () => {
  test('keeps the session', async () => {
    const device = await launchAndCache();
    await closeApp();
    await account.createApplicant({ givenName: 'Tom', familyName: 'Okafor' });

    await launchApp({ device });

    expect(await screen.findByText('Tom Okafor')).toBeOnTheScreen();
  });

  test('with no network shows the cached lists and their time', async () => {
    const device = await launchAndCache();
    device.setOnline(false);

    await launchApp({ device });

    expect(await screen.findByText(/^Saved copy from/)).toBeOnTheScreen();
    await openApplicant();
    expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  });

  test('sends the uploads that were waiting', async () => {
    const device = await launchWithWaitingUpload();
    await closeApp();
    device.setOnline(true);

    await launchApp({ device });

    await waitFor(() => expect(device.files.queueFiles.size).toBe(0));
    expect(
      await account.listRecords(`applicants/${applicantId}/documents`),
    ).toMatchObject([{ fileName: 'Raman payslip.pdf' }]);
  });
});

test('a session that ends without sign-out drops the cache and keeps waiting uploads', async () => {
  const device = await launchWithWaitingUpload();

  await getAuth().signOut();

  await waitFor(async () => expect(await readStoredCache(device)).toBeNull());
  expect(device.files.queueFiles.size).toBe(1);
});

describe('cached data is dropped', () => {
  test('with "Access denied" when the server refuses an open applicant', async () => {
    const device = await launchAndCache();

    await writeRecord(`applicants/${applicantId}`, { teamId: 'another-team' });

    expect(await screen.findByText('Access denied')).toBeOnTheScreen();
    await waitForEviction(device);
  });

  test('when the applicant was deleted on another device', async () => {
    const device = await launchAndCache();
    await closeApp();
    await account.callAction('deleteApplicant', {
      applicantId,
      confirmation: 'DELETE',
    });

    await launchApp({ device });

    expect(await screen.findByText('No applicants yet')).toBeOnTheScreen();
    await waitForEviction(device);
  });

  test('when the user is removed from the team', async () => {
    const member = await createMember(account);
    await member.createApplicant();
    const device = await launchAndCache({ account: member });

    await account.callAction('removeMember', { userId: member.userId });
    await flushUserSnapshot(member.userId);

    expect(
      await screen.findByText('You don’t have a plan yet'),
    ).toBeOnTheScreen();
    await waitForEviction(device);
  });
});

test('the cache, queue records and session are encrypted at rest', async () => {
  const device = await launchWithWaitingUpload();

  const values = [...device.asyncStorage.items.values()];
  const decodedValues = values.map(value =>
    Buffer.from(value, 'base64').toString(),
  );

  expect(values).toHaveLength(5);
  expect([...values, ...decodedValues].join()).not.toMatch(
    /Raman |Wattlebrook|refreshToken/,
  );
});

test('sign-out asks about a waiting upload, then wipes the device', async () => {
  const device = await launchWithWaitingUpload();
  device.files.addTemporaryFile('a downloaded page');
  await pressControl('Back');
  await pressControl('Settings', 'tab');

  await pressControl('Sign out');
  await pressControl('Sign out anyway');

  await screen.findByLabelText('Work email');
  const { asyncStorage, secureStore, files } = device;
  expect([
    ...asyncStorage.items,
    ...secureStore.items,
    ...files.queueFiles,
    ...files.temporaryFiles,
  ]).toEqual([]);
});
