import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createAdmin } from '../../dev/client/accounts';
import { writeRecord } from '../../dev/client/emulator-admin';
import { renderTaxReturn } from '../../dev/samples/tax-return';
import { launchApp } from '../support/app/launch-app';
import { openApplicant, pressControl } from '../support/app/user-actions';
import { TAX_RETURN } from '../support/sample-tax-return';

let account;
let applicantId;

beforeEach(async () => {
  account = await createAdmin();
  applicantId = await account.createApplicant();
});

async function launchAtReports() {
  const device = await launchApp({ account });
  await openApplicant();
  await pressControl('Reports', 'tab');
  return device;
}

async function generateTaxReturnReport() {
  const [taxReturn] = await account.uploadAndAnalyse(applicantId, [
    await renderTaxReturn(TAX_RETURN),
  ]);
  await account.confirmDocument(applicantId, taxReturn.id);
  await account.callAction('generateReport', {
    applicantId,
    requestId: randomUUID(),
    expectedIncomeCents: 8_500_000,
    timeZone: 'Australia/Sydney',
  });
  return taxReturn;
}

async function placeBox() {
  // Jest computes no layout, so the page's viewport is given a size.
  fireEvent(await screen.findByLabelText(/^Page 1 of/), 'layout', {
    nativeEvent: { layout: { width: 390, height: 300 } },
  });
  await pressControl('Add a box to this page');
  await screen.findByLabelText('Page to draw a box on');
  act(() =>
    fireGestureHandler(getByGestureTestId('place-box'), [{ x: 100, y: 100 }]),
  );
}

test('shares a pack with the boxes that the user added and did not remove', async () => {
  await generateTaxReturnReport();
  const device = await launchAtReports();
  await pressControl('Lender pack');
  await screen.findByText('1 tax file number removed');

  await placeBox();
  await placeBox();
  await pressControl('Remove Box 2');
  await pressControl('Share pack');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(device.sharedFiles[0].fileName).toBe('Lender pack v1 Priya Raman.pdf');
  const events = await account.listRecords(
    `applicants/${applicantId}/auditEvents`,
  );
  expect(
    events.find(({ action }) => action === 'lenderPackCreated').detail
      .extraBoxCount,
  ).toBe(1);
});

test('leaving after only opening the pack asks before dropping the boxes', async () => {
  await generateTaxReturnReport();
  await launchAtReports();
  await pressControl('Lender pack');
  await placeBox();
  await pressControl('Open lender pack');
  await screen.findByText('Lender pack v1 Priya Raman.pdf');
  await pressControl('Back');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('offers a new version when a document no longer has the report’s pages', async () => {
  const { id } = await generateTaxReturnReport();
  await writeRecord(`applicants/${applicantId}/documents/${id}`, {
    lastPage: 2,
  });
  await launchAtReports();

  await pressControl('Lender pack');

  expect(
    await screen.findByText('This report’s evidence has changed'),
  ).toBeOnTheScreen();
});

test('says when no tax file number was found in a tax document', async () => {
  const { id } = await generateTaxReturnReport();
  await writeRecord(`applicants/${applicantId}/documents/${id}`, {
    taxFileNumberBoxes: [],
  });
  await launchAtReports();

  await pressControl('Lender pack');

  expect(
    await screen.findByText('No tax file number found in 1 tax document'),
  ).toBeOnTheScreen();
});
