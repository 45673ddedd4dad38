import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAdmin, createMember } from '../../dev/client/accounts';
import { writeRecord } from '../../dev/client/emulator-admin';
import {
  buildPays,
  ORDINARY_EARNINGS,
  renderPayslip,
} from '../../dev/samples/payslip';
import { getLocalDate } from '../../functions/domain/dates';
import { AppError } from '../../src/lib/app-error';
import { launchApp } from '../support/app/launch-app';
import {
  fillField,
  openApplicant,
  pressControl,
  uploadFiles,
} from '../support/app/user-actions';

const PHOTO = { bytes: readFileSync('__tests__/fixtures/camera-payslip.jpg') };
const CORRUPT_PDF = {
  fileName: 'Tax return.pdf',
  bytes: Buffer.from('%PDF-1.7 truncated'),
};

let account;
let applicantId;

beforeEach(async () => {
  account = await createAdmin();
  applicantId = await account.createApplicant();
});

async function launchAtDocuments() {
  const device = await launchApp({ account });
  await openApplicant();
  return device;
}

// An analysis could otherwise finish before the Documents list has reconnected.
function delayUploadsUntilListIsLive({ files }) {
  const { uploadQueueFile } = files;
  jest.spyOn(files, 'uploadQueueFile').mockImplementation(async (...args) => {
    await screen.findByText(/^\d+ of \d+ verified$/);
    return uploadQueueFile(...args);
  });
}

test('acceptance check 3: a 25 MB PDF is rejected before upload with "Max 20 MB"', async () => {
  const device = await launchAtDocuments();
  await pressControl('Upload');

  device.selectFiles([
    {
      fileName: 'Full year scan.pdf',
      bytes: Buffer.alloc(25 * 1024 * 1024, '%PDF-'),
    },
  ]);
  await pressControl('Choose files');

  expect(await screen.findByText('Max 20 MB')).toBeOnTheScreen();
  expect(screen.getByText('Full year scan.pdf')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Add a file to upload' }),
  ).toBeDisabled();
});

test('acceptance check 4: two fortnightly $3,000 payslips need review and annualise to $78,000', async () => {
  const pays = buildPays({
    earningsByPeriod: [[ORDINARY_EARNINGS], [ORDINARY_EARNINGS]],
  });
  const device = await launchAtDocuments();

  await uploadFiles(device, await Promise.all(pays.map(renderPayslip)));

  await waitFor(() =>
    expect(screen.queryAllByText('Needs review').length).toBe(2),
  );
  await pressControl('Income', 'tab');
  const baseRow = await screen.findByRole('button', { name: '$3,000.00 × 26' });
  expect(baseRow).toHaveTextContent(/^Base/);
  fireEvent.press(baseRow);
  expect(await screen.findByText(/× 26.*\$78,000/)).toBeOnTheScreen();
});

test('acceptance check 9: a photo queued offline moves to analysing on reconnect', async () => {
  const device = await launchAtDocuments();
  delayUploadsUntilListIsLive(device);
  device.setOnline(false);

  await uploadFiles(device, [PHOTO], 'Take a photo');

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(
    screen.getByText('Offline – will upload when connected'),
  ).toBeOnTheScreen();

  device.setOnline(true);

  expect(await screen.findByText('Analysing')).toBeOnTheScreen();
});

test('denied camera access leads to Settings', async () => {
  const device = await launchAtDocuments();
  device.capture.takePhoto.mockRejectedValue(
    new AppError('Camera access is off', { reason: 'cameraDenied' }),
  );
  await pressControl('Upload');

  await pressControl('Take a photo');
  await pressControl('Open Settings');

  expect(device.capture.openSettings).toHaveBeenCalledTimes(1);
});

describe('a photo that is not uploaded yet', () => {
  let device;

  beforeEach(async () => {
    device = await launchAtDocuments();
    await pressControl('Upload');
    device.selectFiles([PHOTO]);
    await pressControl('Take a photo');
    await screen.findByText('Photo 1');
  });

  test('is on the Upload screen again after a restart', async () => {
    await launchApp({ device });
    await openApplicant();

    await pressControl('Upload');

    expect(await screen.findByText('Photo 1')).toBeOnTheScreen();
  });

  test('is deleted when the user discards it', async () => {
    await pressControl('Close');
    await pressControl('Discard changes');

    await waitFor(() => expect(device.files.temporaryFiles.size).toBe(0));
  });

  test('is removed with a second page only after a question', async () => {
    device.selectFiles([PHOTO]);
    await pressControl('Add page');
    await screen.findByLabelText('Page 2');

    await pressControl('Remove Photo 1');

    expect(await screen.findByText('Remove 2 pages?')).toBeOnTheScreen();
    expect(device.files.temporaryFiles.size).toBe(2);
  });

  test('leaves no temporary copy once it is queued', async () => {
    device.setOnline(false);

    await pressControl('Upload 1 file');

    await waitFor(() => expect(device.files.temporaryFiles.size).toBe(0));
  });
});

describe('an unreadable PDF', () => {
  beforeEach(async () => {
    await uploadFiles(await launchAtDocuments(), [CORRUPT_PDF]);
    await screen.findByText('Failed · Cannot read file');
  });

  test('is listed under its file name', () => {
    expect(screen.getByText('Tax return.pdf')).toBeOnTheScreen();
  });

  test('is analysed again on Retry', async () => {
    await pressControl('Retry Tax return.pdf');

    await waitFor(async () =>
      expect(
        await account.listRecords(`applicants/${applicantId}/auditEvents`),
      ).toContainEqual(expect.objectContaining({ action: 'analysisRetried' })),
    );
  });

  test('can be deleted', async () => {
    fireEvent.press(screen.getByText('Failed · Cannot read file'));
    await pressControl('Delete document');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });
});

test('an upload that the server refuses stays on the phone with Retry', async () => {
  const device = await launchAtDocuments();
  device.setOnline(false);
  await uploadFiles(device, [CORRUPT_PDF]);
  await account.callAction('withdrawConsent', { applicantId });

  device.setOnline(true);

  expect(await screen.findByText(/^Failed · .*consent/i)).toBeOnTheScreen();
  expect(device.files.queueFiles.size).toBe(1);
});

test('deleting an applicant deletes its waiting upload from the phone', async () => {
  const device = await launchAtDocuments();
  jest
    .spyOn(device.files, 'uploadQueueFile')
    .mockRejectedValue(new Error('No response'));
  await uploadFiles(device, [CORRUPT_PDF]);
  await screen.findByText('Trying again soon');

  await pressControl('Edit applicant');
  await pressControl('Delete applicant');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete applicant');

  await waitFor(() => expect(device.files.queueFiles.size).toBe(0));
});

test('one tap shares a request for the missing evidence', async () => {
  const device = await launchAtDocuments();

  await pressControl('Request from client');

  await waitFor(() =>
    expect(device.sharedTexts).toEqual([
      expect.stringContaining(
        '• The two most recent payslips from Wattlebrook Health Pty Ltd',
      ),
    ]),
  );
});

test('an admin cannot upload to a colleague’s applicant', async () => {
  const member = await createMember(account);
  await member.createApplicant({ givenName: 'Tom', familyName: 'Okafor' });
  await launchApp({ account });

  await openApplicant('Tom Okafor');
  await screen.findByText('No documents yet');

  expect(
    screen.queryByRole('button', { name: /Upload/ }),
  ).not.toBeOnTheScreen();
});

test('opening an applicant renews an assessment from an earlier day', async () => {
  const path = `applicants/${applicantId}`;
  await waitFor(async () =>
    expect(await account.readRecord(path)).toHaveProperty('assessedOn'),
  );
  await writeRecord(path, { assessedOn: '2026-01-01' });

  await launchAtDocuments();

  await waitFor(async () =>
    expect(await account.readRecord(path)).toMatchObject({
      assessedOn: getLocalDate(),
    }),
  );
});
