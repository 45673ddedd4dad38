import {
  openApplicant,
  openDocument,
  pressControl,
  scrollDown,
  waitForText,
} from '../../browser/driver.js';
import { buildPays, renderPayslip } from '../../samples/payslip.js';
import { SAMPLE_APPLICANTS } from '../../seed/sample-applicants.js';
import { TEST_LOGINS } from '../../seed/test-logins.js';
import { disconnectNetwork } from '../network.js';
import {
  createAccountWithApplicant,
  createSampleAccount,
} from '../sample-account.js';

/** The sample payslips print no commitment, so each gets a study loan within its tax withheld. */
async function createStudyLoanAccount() {
  const account = await createSampleAccount(SAMPLE_APPLICANTS.salaried);
  const studyLoan = {
    id: 'study-loan',
    type: 'tax',
    category: 'studyLoan',
    label: 'STSL',
    amountCents: 6_400,
  };
  for (const { id, kind } of account.documents) {
    await account.confirmDocument(account.applicantId, id, {
      lines: kind === 'payslip' ? [studyLoan] : [],
    });
  }
  return account;
}

/** A sole trader with a profit and then a loss, and a wage that only the returns show. */
async function createLossYearAccount() {
  const { soleTrader } = SAMPLE_APPLICANTS;
  const [priorYear, latestYear] = soleTrader.taxYears;
  const account = await createSampleAccount({
    ...soleTrader,
    taxYears: [priorYear, { ...latestYear, netCents: -3_200_000 }],
  });
  for (const { id } of account.documents) {
    await account.confirmDocument(account.applicantId, id, {
      fields: { salaryAndWages: '64000' },
    });
  }
  return account;
}

/** Three payslips for alternate fortnights, whose year to date shows no pay between them. */
async function createRosterAccount() {
  const account = await createAccountWithApplicant();
  const payDates = ['2026-07-08', '2026-08-05', '2026-09-02'];
  const files = payDates.map((lastPayDate, index) => {
    const [pay] = buildPays({ lastPayDate });
    return renderPayslip({ ...pay, ytdCents: pay.grossCents * (index + 1) });
  });
  await account.uploadAndAnalyse(account.applicantId, await Promise.all(files));
  return account;
}

async function openIncome(page, fullName) {
  await openApplicant(page, fullName);
  await pressControl(page, 'Income', 'tab');
  await waitForText(page, /Lender policies|No income yet/);
}

export const scenes = [
  {
    name: 'income-payg',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await openIncome(page, 'Priya Raman');
      await capture('total');
      await scrollDown(page, 690);
      await capture('sources');
      await scrollDown(page, 3000);
      await capture('periods');
      await pressControl(page, /^Conservative/);
      await capture('policy');
      await pressControl(page, 'Cancel');
      await pressControl(page, /^Overtime \$/);
      await capture('steps');
      await pressControl(page, /^Overtime included at/);
      await pressControl(page, '80%', 'radio');
      await capture('inclusion');
      await pressControl(page, 'Close');
      await disconnectNetwork(page);
      await capture('offline');
    },
  },
  {
    name: 'income-other-types',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await openIncome(page, 'Tom Okafor');
      await capture('sole-trader');
      await pressControl(page, 'Back');
      await openIncome(page, 'Mei-Lin Carver');
      await capture('mixed');
      await pressControl(page, 'Back');
      await openIncome(page, 'Sofia Haddad');
      await capture('empty');
    },
  },
  {
    name: 'income-commitments',
    createAccount: createStudyLoanAccount,
    async run({ page, capture }) {
      await openIncome(page, 'Lachlan Brandt');
      await waitForText(page, 'Study loan repayment');
      await scrollDown(page, 3000);
      await capture('full');
    },
  },
  {
    name: 'income-loss-year',
    createAccount: createLossYearAccount,
    async run({ page, capture }) {
      await openIncome(page, 'Tom Okafor');
      await waitForText(page, 'Latest year is a loss');
      await capture('total');
      await scrollDown(page, 440);
      await capture('chart');
    },
  },
  {
    name: 'comparison',
    login: TEST_LOGINS.admin,
    async run({ page, capture }) {
      await openApplicant(page, 'Priya Raman');
      await pressControl(page, 'Compare');
      await waitForText(page, 'Gross pay rose');
      await capture('periods');
      await pressControl(page, 'Documents', 'radio');
      await pressControl(page, 'Add document');
      await page
        .getByRole('checkbox')
        .filter({ hasText: 'Bank statement' })
        .click();
      await capture('choose');
      await pressControl(page, 'Done');
      await capture('annualised');
      await pressControl(page, 'Back');
      await pressControl(page, 'Back');
      await openApplicant(page, 'Sofia Haddad');
      await pressControl(page, 'Compare');
      await waitForText(page, 'Nothing to compare yet');
      await capture('empty');
    },
  },
  {
    name: 'income-roster',
    createAccount: createRosterAccount,
    async run({ page, capture }) {
      await openIncome(page, 'Priya Raman');
      await pressControl(page, /^Base/);
      await capture('steps');
      await pressControl(page, 'Documents', 'tab');
      await openDocument(page, /^Payslip.*3 flags/);
      await pressControl(page, /^Flags/, 'radio');
      await capture('flags');
      await pressControl(page, /^Resolve: Not paid/);
      await capture('evidence');
    },
  },
];
