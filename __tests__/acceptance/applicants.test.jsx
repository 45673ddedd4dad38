import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createAdmin, createMember } from '../../dev/client/accounts';
import { listRecords, readRecord } from '../../dev/client/emulator-admin';
import {
  buildPays,
  ORDINARY_EARNINGS,
  renderPayslip,
} from '../../dev/samples/payslip';
import { launchApp } from '../support/app/launch-app';
import {
  fillField,
  openApplicant,
  pressControl,
} from '../support/app/user-actions';

async function launchWithApplicant() {
  const account = await createAdmin();
  const applicantId = await account.createApplicant();
  const device = await launchApp({ account });
  return { account, device, applicantPath: `applicants/${applicantId}` };
}

async function startNewApplicant() {
  await launchApp({ account: await createAdmin() });
  await screen.findByText('No applicants yet');
  fireEvent.press(screen.getAllByRole('button', { name: 'New applicant' })[0]);
  await fillField('Given name', 'Sofia');
  await fillField('Family name', 'Haddad');
}

async function openEditForm() {
  await openApplicant();
  await pressControl('Edit applicant');
}

/** Creates an applicant with one document and one report, and returns the paths of its collections. */
async function createReportedApplicant(account) {
  const applicantId = await account.createApplicant();
  const applicantPath = `applicants/${applicantId}`;
  const [pay] = buildPays({ earningsByPeriod: [[ORDINARY_EARNINGS]] });
  const [document] = await account.uploadAndAnalyse(applicantId, [
    await renderPayslip(pay),
  ]);
  await account.confirmDocument(applicantId, document.id);
  await account.callAction('generateReport', {
    applicantId,
    requestId: randomUUID(),
    expectedIncomeCents: 7_800_000,
    timeZone: 'Australia/Sydney',
  });
  const [report] = await listRecords(`${applicantPath}/reports`);
  return [
    'documents',
    'reports',
    `files/${document.fileKey}/chunks`,
    `files/${report.pdfKey}/chunks`,
  ].map(name => `${applicantPath}/${name}`);
}

function countRecords(collectionPaths) {
  return Promise.all(
    collectionPaths.map(async path => (await listRecords(path)).length),
  );
}

describe('the Applicants list', () => {
  test('acceptance check 1: a new account with an active plan shows "No applicants yet"', async () => {
    await launchApp({ account: await createAdmin() });

    expect(await screen.findByText('No applicants yet')).toBeOnTheScreen();
  });

  test('acceptance check 10: a member’s applicant is listed for the admin and not for a colleague', async () => {
    const admin = await createAdmin();
    const owner = await createMember(admin, { displayName: 'Daniel Nguyen' });
    const colleague = await createMember(admin, {
      displayName: 'Amara Kostas',
    });
    await owner.createApplicant();

    await launchApp({ account: colleague });
    expect(await screen.findByText('No applicants yet')).toBeOnTheScreen();

    await launchApp({ account: admin });
    expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
    expect(await screen.findByText('Daniel Nguyen')).toBeOnTheScreen();
  });

  test('narrows the rows to the search text', async () => {
    const { account } = await launchWithApplicant();
    await account.createApplicant({ givenName: 'Linh', familyName: 'Nguyễn' });
    await screen.findByText('Linh Nguyễn');

    await fillField('Search name, employer or ABN', 'nguyen');

    await waitFor(() =>
      expect(screen.queryByText('Priya Raman')).not.toBeOnTheScreen(),
    );
    expect(screen.getByText('Linh Nguyễn')).toBeOnTheScreen();
  });
});

describe('the applicant form', () => {
  test('acceptance check 2: saving without consent is blocked with "Client consent required"', async () => {
    await startNewApplicant();

    await pressControl('Save applicant');

    expect(
      await screen.findByText('Client consent required'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Given name')).toHaveDisplayValue('Sofia');
  });

  test('refuses an ABN that fails the checksum', async () => {
    await startNewApplicant();

    await fillField('Employer ABN', '12900417264');
    await pressControl('Save applicant');

    expect(await screen.findByText(/ABN isn’t valid/)).toBeOnTheScreen();
  });

  test('opens a new applicant once it is saved', async () => {
    await startNewApplicant();

    await pressControl('Sole trader', 'radio');
    await fillField('Business name', 'Haddad Catering');
    await pressControl('Sofia has given consent', 'checkbox');
    await pressControl('Save applicant');

    expect(
      await screen.findByText('Sole trader · Haddad Catering'),
    ).toBeOnTheScreen();
  });

  test('asks before closing with typed text', async () => {
    await startNewApplicant();

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Given name')).toHaveDisplayValue(
      'Sofia',
    );
  });

  test('stores the picked consent date', async () => {
    const { applicantPath } = await launchWithApplicant();
    await openEditForm();

    await pressControl(/Consent date/);
    fireEvent(await screen.findByTestId('date-picker'), 'change', '2025-11-24');
    await pressControl('Save applicant');
    await screen.findByText('Applicant saved');

    expect((await readRecord(applicantPath)).consentDate).toBe('2025-11-24');
  });
});

describe('client data', () => {
  test('withdrawing consent takes the Upload button away', async () => {
    await launchWithApplicant();
    await openEditForm();

    await pressControl(/Withdraw consent/);
    await screen.findByText('Withdraw Priya’s consent?');
    await pressControl('Withdraw consent');
    await screen.findByText('Consent was withdrawn');
    await pressControl('Close');

    expect(
      await screen.findByText(/no uploads or new reports/),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Upload' }),
    ).not.toBeOnTheScreen();
  });

  test('offers an export before deletion', async () => {
    const { device } = await launchWithApplicant();
    await openEditForm();

    await pressControl('Delete applicant');
    await pressControl(/Export a copy first/);

    await waitFor(() =>
      expect(device.sharedFiles).toMatchObject([
        { mimeType: 'application/zip' },
      ]),
    );
  });

  test('cannot be deleted until DELETE is typed', async () => {
    await launchWithApplicant();
    await openEditForm();

    await pressControl('Delete applicant');
    await fillField('Type DELETE to confirm', 'DELET');

    expect(
      screen.getByRole('button', { name: 'Delete applicant' }),
    ).toBeDisabled();
  });

  test('acceptance check 12: a deleted applicant, its files and its reports are gone on a second device', async () => {
    const account = await createAdmin();
    const collectionPaths = await createReportedApplicant(account);
    expect(await countRecords(collectionPaths)).toEqual([1, 1, 1, 1]);
    const secondDevice = await launchApp({ account });
    await openApplicant();

    await launchApp({ account });
    await openEditForm();
    await pressControl('Delete applicant');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressControl('Delete applicant');
    await screen.findByText('No applicants yet');

    await launchApp({ device: secondDevice });
    expect(await screen.findByText('No applicants yet')).toBeOnTheScreen();
    expect(await countRecords(collectionPaths)).toEqual([0, 0, 0, 0]);
  });
});
