import {
  chooseFiles,
  openApplicant,
  pressControl,
  scrollDown,
  waitForText,
} from '../../browser/driver.js';
import { createAdmin } from '../../client/accounts.js';
import { writeRecord } from '../../client/emulator-admin.js';
import {
  buildStatement,
  renderBankStatement,
} from '../../samples/bank-statement.js';
import {
  buildPays,
  ORDINARY_EARNINGS,
  renderPayslip,
} from '../../samples/payslip.js';
import { TEST_LOGINS } from '../../seed/test-logins.js';
import {
  disconnectNetwork,
  isBackendUrl,
  stallRequest,
  waitForCacheWrite,
} from '../network.js';
import { createAccountWithApplicant } from '../sample-account.js';

const PAYS = buildPays({
  earningsByPeriod: [[ORDINARY_EARNINGS], [ORDINARY_EARNINGS]],
});

function buildCorruptPdf(fileName, sizeBytes) {
  return {
    kind: 'taxReturn',
    fileName,
    bytes: Buffer.alloc(sizeBytes, '%PDF-'),
  };
}

async function renderPhoto(pay) {
  const { renderPageImage } =
    await import('../../../functions/extraction/readers/index.js');
  const { bytes } = await renderPayslip(pay);
  return {
    fileName: 'Employment letter.jpg',
    mimeType: 'image/jpeg',
    bytes: await renderPageImage(bytes, { pageNumber: 1, rotation: 0 }),
  };
}

async function createAccountWithDocuments() {
  const account = await createAccountWithApplicant();
  const { applicantId } = account;
  const documents = await account.uploadAndAnalyse(applicantId, [
    ...(await Promise.all(PAYS.map(renderPayslip))),
    await renderBankStatement(buildStatement(PAYS, PAYS.slice(0, 1))),
    buildCorruptPdf('Tax return 2026.pdf', 880_000),
  ]);
  for (const { id, status, periodEnd } of documents) {
    if (status === 'needsReview' && periodEnd !== PAYS[1].periodEnd) {
      await account.confirmDocument(applicantId, id);
    }
  }
  // A real analysis ends too soon to capture.
  await writeRecord(`applicants/${applicantId}/documents/long-statement`, {
    ...documents.find(({ status }) => status === 'failed'),
    kind: 'bankStatement',
    fileName: 'Savings Oct–Dec.pdf',
    status: 'analysing',
    progress: { completedPageCount: 4, totalPageCount: 12 },
  });
  return account;
}

export const scenes = [
  {
    name: 'documents',
    createAccount: createAccountWithDocuments,
    async run({ page, capture }) {
      await openApplicant(page, 'Priya Raman');
      await waitForText(page, 'Evidence checklist');
      await capture('full');
      await pressControl(page, /Cannot read file/);
      await capture('failed');
      await pressControl(page, 'Keep it');

      await page.route('**/uploadDocument*', stallRequest);
      await pressControl(page, 'Upload');
      await chooseFiles(page, 'Choose files', [await renderPhoto(PAYS[0])]);
      await pressControl(page, 'Upload 1 file');
      await waitForText(page, 'Uploading');
      await scrollDown(page, 200);
      await capture('uploading');
      await disconnectNetwork(page);
      await waitForText(page, 'Queued');
      await capture('offline');
      await pressControl(page, /Queued/);
      await capture('cancel');
      await pressControl(page, 'Keep it');
      await pressControl(page, 'Back');
      await pressControl(page, '1 file waiting to upload');
      await capture('waiting');
    },
  },
  {
    name: 'documents-seeded',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await openApplicant(page, 'Mei-Lin Carver');
      await waitForText(page, 'Evidence checklist');
      await capture('unreviewed');
    },
  },
  {
    name: 'upload',
    createAccount: createAccountWithApplicant,
    async run({ page, capture }) {
      const photos = await Promise.all(PAYS.map(renderPhoto));
      await openApplicant(page, 'Priya Raman');
      await waitForText(page, 'Still needed');
      await capture('no-documents');
      await pressControl(page, 'Upload');
      await capture('empty');

      await chooseFiles(page, 'Take a photo', [photos[0]]);
      await chooseFiles(page, 'Add page', [photos[1]]);
      await waitForText(page, '2 photos');
      await capture('camera-pages');
      await pressControl(page, 'Remove Photo 1');
      await capture('remove-pages');
      await pressControl(page, 'Keep pages');
      await pressControl(page, 'Page 2');
      await capture('camera-page');
      await pressControl(page, 'Remove page');
      await pressControl(page, 'Remove Photo 1');

      await chooseFiles(page, 'Choose files', [
        buildCorruptPdf('Tax return 2026.pdf', 880_000),
        buildCorruptPdf('Savings Oct–Dec.pdf', 2_500_000),
        photos[0],
        buildCorruptPdf('Full year scan.pdf', 25 * 1024 * 1024),
      ]);
      await waitForText(page, 'Max 20 MB');
      await capture('files');
      await disconnectNetwork(page);
      await capture('offline');
    },
  },
  {
    name: 'upload-camera',
    createAccount: createAccountWithApplicant,
    search: '?camera=denied',
    async run({ page, capture }) {
      await openApplicant(page, 'Priya Raman');
      await pressControl(page, 'Upload');
      await pressControl(page, 'Take a photo');
      await capture('denied');
    },
  },
  {
    name: 'slow-network',
    createAccount: createAccountWithApplicant,
    async run({ page, capture }) {
      await openApplicant(page, 'Priya Raman');
      await waitForText(page, 'Still needed');
      await waitForCacheWrite(page);

      // After the reload, no request to the backend gets an answer.
      await page.route(isBackendUrl, stallRequest);
      await page.reload();
      await waitForText(page, 'Priya Raman');
      await capture('applicants');
      await openApplicant(page, 'Priya Raman');
      await capture('documents');
    },
  },
  {
    name: 'lock',
    createAccount: createAdmin,
    async run({ page, capture }) {
      await pressControl(page, 'Settings', 'tab');
      page.once('dialog', dialog => dialog.accept());
      await pressControl(page, /Biometric lock/, 'switch');
      await capture('setting');
      await page.reload();
      await waitForText(page, 'Attesta is locked');
      await page.getByText('No applicants yet').waitFor({ state: 'attached' });
      await capture('locked');
    },
  },
];
