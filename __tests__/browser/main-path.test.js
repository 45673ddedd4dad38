import { readFile } from 'node:fs/promises';
import {
  chooseFiles,
  fillField,
  launchBrowser,
  openApp,
  pressControl,
  signIn,
  waitForText,
} from '../../dev/browser/driver.js';
import { createAdmin } from '../../dev/client/accounts.js';
import {
  buildStatement,
  renderBankStatement,
} from '../../dev/samples/bank-statement.js';
import {
  ORDINARY_EARNINGS,
  buildPays,
  renderPayslip,
} from '../../dev/samples/payslip.js';
import { readPages } from '../../functions/extraction/readers/index.js';

/** Two payslips of $3,000, and a statement that lacks the second one's deposit. */
function renderFiles() {
  const pays = buildPays({
    earningsByPeriod: [[ORDINARY_EARNINGS], [ORDINARY_EARNINGS]],
  });
  return Promise.all([
    ...pays.map(renderPayslip),
    renderBankStatement(buildStatement(pays, [pays[0]])),
  ]);
}

async function createApplicant(page) {
  await waitForText(page, 'No applicants yet');
  await pressControl(page, 'New applicant');
  await fillField(page, 'Given name', 'Priya');
  await fillField(page, 'Family name', 'Raman');
  await fillField(page, 'Employer', 'Wattlebrook Health');
  await pressControl(page, 'Priya has given consent', 'checkbox');
  await pressControl(page, 'Save applicant');
}

async function uploadFiles(page) {
  await pressControl(page, 'Upload');
  await chooseFiles(page, 'Choose files', await renderFiles());
  await pressControl(page, 'Upload 3 files');
  await page
    .getByRole('button', { name: /Needs review/ })
    .nth(2)
    .waitFor();
}

async function correctAndConfirmPayslip(page) {
  await pressControl(page, 'Documents', 'tab');
  await pressControl(page, /Payslip.*1 flag/);
  await waitForText(page, 'No matching bank deposit');
  await fillField(page, 'Employer super', '$361');
  await waitForText(page, 'Corrected');
  await pressControl(page, 'Confirm');
  await waitForText(page, /verified/);
  await pressControl(page, 'Back');
}

/** Generates a report, shares it and returns the text of the shared PDF. */
async function shareReport(page) {
  await pressControl(page, 'Reports', 'tab');
  await pressControl(page, 'Generate report');
  await waitForText(page, 'Report preview');
  await pressControl(page, 'Generate report');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, 'Share PDF'),
  ]);
  const { pages } = await readPages(await readFile(await download.path()));
  return pages.flatMap(({ words }) => words.map(({ text }) => text)).join(' ');
}

test(
  'a broker signs in, uploads payslips, reviews one and shares a lender report',
  { timeout: 480_000 },
  async () => {
    const { email } = await createAdmin();
    const browser = await launchBrowser();
    onTestFinished(() => browser.close());
    const problems = [];
    const page = await openApp(browser, {
      onProblem: problem => problems.push(problem),
    });

    await signIn(page, email);
    await createApplicant(page);
    await uploadFiles(page);
    await pressControl(page, 'Income', 'tab');
    await waitForText(page, '$78,000');
    await correctAndConfirmPayslip(page);
    const reportText = await shareReport(page);

    const expectedTexts = [
      '$78,000',
      'Income summary',
      'Verification notes',
      'Audit trail',
      'Disclaimer',
      'matching bank deposit',
      '$361.00',
    ];
    expect(expectedTexts.filter(text => !reportText.includes(text))).toEqual(
      [],
    );
    expect(problems).toEqual([]);
  },
);
