import { execFileSync } from 'node:child_process';
import { screen, waitFor } from '@testing-library/react-native';
import { createAdmin } from '../../dev/client/accounts';
import { writeRecord } from '../../dev/client/emulator-admin';
import {
  buildPays,
  ORDINARY_EARNINGS,
  renderPayslip,
} from '../../dev/samples/payslip';
import { getDateDaysAgo } from '../../dev/samples/sample-dates';
import { renderTaxReturn } from '../../dev/samples/tax-return';
import { launchApp } from '../support/app/launch-app';
import {
  fillField,
  openApplicant,
  pressControl,
} from '../support/app/user-actions';
import { TAX_RETURN } from '../support/sample-tax-return';

let account;
let applicantId;

beforeEach(async () => {
  account = await createAdmin();
  applicantId = await account.createApplicant();
});

async function analysePays(options) {
  return account.uploadAndAnalyse(
    applicantId,
    await Promise.all(buildPays(options).map(renderPayslip)),
  );
}

/** Base $3,000 a fortnight, with overtime of $400 and then $200: $78,000 plus $7,800 a year. */
function analyseOvertimePays() {
  return analysePays({
    earningsByPeriod: [40_000, 20_000].map(amountCents => [
      ORDINARY_EARNINGS,
      { label: 'Overtime', amountCents },
    ]),
  });
}

async function verifyStalePayslip() {
  const [payslip] = await analysePays({ lastPayDate: getDateDaysAgo(70) });
  await account.confirmDocument(applicantId, payslip.id);
}

async function launchAtTab(tabName) {
  const device = await launchApp({ account });
  await openApplicant();
  await pressControl(tabName, 'tab');
  return device;
}

async function waitForSharedFile(device) {
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  return device.sharedFiles[0];
}

function readPdfText(bytes) {
  return execFileSync(
    process.execPath,
    ['__tests__/support/print-pdf-text.mjs'],
    { input: bytes, encoding: 'utf8' },
  );
}

describe('Income tab', () => {
  test('the inclusion sheet shows the new total before it is saved', async () => {
    await analyseOvertimePays();
    await launchAtTab('Income');

    await pressControl('Overtime included at 100%');
    await pressControl('50%', 'radio');
    expect(await screen.findByText('$85,800 → $81,900')).toBeOnTheScreen();
    await pressControl('Save');

    await screen.findByLabelText('Overtime included at 50%');
    const { summary } = await account.readRecord(`applicants/${applicantId}`);
    expect(summary.annualIncomeCents).toBe(8_190_000);
  });

  test('choosing the Conservative policy counts 80% of overtime', async () => {
    await analyseOvertimePays();
    await launchAtTab('Income');

    await pressControl('Conservative');
    await screen.findByText('$85,800 → $84,240');
    await pressControl('Use this policy');

    expect(
      await screen.findByLabelText('Overtime included at 80%'),
    ).toBeOnTheScreen();
  });

  test('a wage in a tax return that is not counted can be included from its notice', async () => {
    await writeRecord(`applicants/${applicantId}`, { type: 'selfEmployed' });
    const [taxReturn] = await account.uploadAndAnalyse(applicantId, [
      await renderTaxReturn(TAX_RETURN),
    ]);
    await account.confirmDocument(applicantId, taxReturn.id, {
      fields: { salaryAndWages: '90000' },
    });
    await launchAtTab('Income');

    await pressControl(/^Salary and wages: \$90,000 not counted/);
    await pressControl('100%', 'radio');
    await screen.findByText('$85,000 → $175,000');
    await pressControl('Save');

    await screen.findByLabelText('Base included at 100%');
    expect(screen.queryByText(/not counted/)).toBeNull();
  });

  test('once every document is verified, a notice leads to the open flag', async () => {
    await verifyStalePayslip();
    await launchAtTab('Income');

    await pressControl(/^1 flag still to explain/);

    expect(
      await screen.findByLabelText('Resolve: Payslip is over 60 days old'),
    ).toBeOnTheScreen();
  });

  test('an offline restart shows the stored total as provisional', async () => {
    await analysePays();
    const device = await launchAtTab('Income');
    await screen.findByText('Lender policies');
    const { storage } = device.createServices();
    await waitFor(async () =>
      expect(await storage.getItem('query-cache')).toContain(
        'calculationSteps',
      ),
    );

    device.setOnline(false);
    await launchApp({ device });
    await pressControl(/^Priya Raman/);
    await pressControl('Income', 'tab');

    expect(await screen.findByText('$3,000.00 × 26')).toBeOnTheScreen();
    expect(screen.getByText('Provisional annual income')).toBeOnTheScreen();
  });

  test('Compare explains the change between the two latest periods', async () => {
    await analyseOvertimePays();
    await launchAtTab('Income');

    await pressControl('Compare');

    expect(
      await screen.findByText(
        'Overtime fell by $200.00. Base pay did not change.',
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Overtime\..*down 50\.0%, highlighted$/),
    ).toBeOnTheScreen();
  });
});

describe('reports', () => {
  test('acceptance check 7: with no verified document, Generate is disabled with the reason', async () => {
    await analysePays();

    await launchAtTab('Reports');

    expect(
      await screen.findByText('Verify at least one document first'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Generate report' }),
    ).toBeDisabled();
  });

  test('an open note in the preview leads to its flag', async () => {
    await verifyStalePayslip();
    await launchAtTab('Reports');
    await pressControl('Generate report');

    await pressControl(/^Payslip is over 60 days old/);

    expect(
      await screen.findByLabelText('Resolve: Payslip is over 60 days old'),
    ).toBeOnTheScreen();
  });

  test('a flag that only the report raises is decided in the preview', async () => {
    const [payslip] = await analyseOvertimePays();
    await account.confirmDocument(applicantId, payslip.id);
    await launchAtTab('Reports');
    await pressControl('Generate report');

    await pressControl(/^Overtime seen in one period/);
    await fillField('Note (required)', 'Not relied on');
    await pressControl('Resolve flag');

    await screen.findByText('Flag resolved');
    expect(await screen.findByText('Not relied on')).toBeOnTheScreen();
  });

  test('an admin names a new team from the preview', async () => {
    await writeRecord(`teams/${account.teamId}`, { name: 'My brokerage' });
    await verifyStalePayslip();
    await launchAtTab('Reports');
    await pressControl('Generate report');

    await pressControl(/^Add your brokerage’s name/);
    await fillField('Team name', 'Finch Loans');
    await pressControl('Save');

    await screen.findByText('Name saved');
    const team = await account.readRecord(`teams/${account.teamId}`);
    expect(team.name).toBe('Finch Loans');
  });

  test('acceptance check 8: generating twice makes versions 1 and 2, with summary, notes, audit trail and disclaimer in the PDF', async () => {
    const [payslip] = await analysePays();
    await account.confirmDocument(applicantId, payslip.id);
    const device = await launchAtTab('Reports');

    await pressControl('Generate report');
    await screen.findByText(/will be version 1$/);
    await pressControl('Generate report');
    await pressControl('Generate a new version');
    await screen.findByText(/will be version 2$/);
    await pressControl('Generate report');

    expect(await screen.findByText('Version 2')).toBeOnTheScreen();
    expect(screen.getByText('Version 1')).toBeOnTheScreen();
    await pressControl('Share PDF');
    const text = readPdfText((await waitForSharedFile(device)).bytes);
    expect(text).toMatch(/Income summary.*\$78,000/i);
    expect(text).toMatch(/Verification notes/i);
    expect(text).toMatch(/Audit trail/i);
    expect(text).toContain('not financial, legal or credit advice');
  });
});
