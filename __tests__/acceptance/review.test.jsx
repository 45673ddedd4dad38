import { fireEvent, screen } from '@testing-library/react-native';
import { createAdmin, createMember } from '../../dev/client/accounts';
import { writeRecord } from '../../dev/client/emulator-admin';
import {
  buildStatement,
  renderBankStatement,
} from '../../dev/samples/bank-statement';
import { buildPays, renderPayslip } from '../../dev/samples/payslip';
import { launchApp } from '../support/app/launch-app';
import {
  fillField,
  openApplicant,
  pressControl,
} from '../support/app/user-actions';

// $3,000 gross and $2,400 net.
const [PAY] = buildPays();

let account;
let applicantId;

beforeEach(async () => {
  account = await createAdmin();
  applicantId = await account.createApplicant();
});

async function analyseFiles(...pendingFiles) {
  return account.uploadAndAnalyse(applicantId, await Promise.all(pendingFiles));
}

function analysePayWithoutDeposit() {
  return analyseFiles(
    renderPayslip(PAY),
    renderBankStatement(buildStatement([PAY], [])),
  );
}

async function launchAtReview(documentTitle = 'Payslip') {
  const device = await launchApp({ account });
  await openApplicant();
  const [row] = await screen.findAllByRole('button', {
    name: new RegExp(`^${documentTitle}`),
  });
  fireEvent.press(row);
  await screen.findByText(/^Figures/);
  return device;
}

async function readSummary() {
  return (await account.readRecord(`applicants/${applicantId}`)).summary;
}

const getDocumentPath = ({ id }) => `applicants/${applicantId}/documents/${id}`;

describe('flags', () => {
  test('acceptance check 5: net pay of $2,400 with no matching deposit raises a risk flag', async () => {
    await analysePayWithoutDeposit();
    await launchAtReview();

    await pressControl(/^Flags/, 'radio');

    expect(await screen.findByText('Risk')).toBeOnTheScreen();
    expect(screen.getByText('No matching bank deposit')).toBeOnTheScreen();
    expect(screen.getByText(/\$2,400\.00/)).toBeOnTheScreen();
  });

  test('a flag is resolved only with a note', async () => {
    await analysePayWithoutDeposit();
    await launchAtReview();
    await pressControl(/^Flags/, 'radio');
    await pressControl('Resolve: No matching bank deposit');

    await pressControl('Resolve flag');
    await screen.findByText('Add a note that explains your decision');
    await fillField('Note (required)', 'Paid into her offset account.');
    await pressControl('Resolve flag');

    expect(
      await screen.findByText('“Paid into her offset account.”'),
    ).toBeOnTheScreen();
  });

  test('adding the missing deposit to the statement withdraws the flag', async () => {
    await analysePayWithoutDeposit();
    await launchAtReview('Bank statement');

    await pressControl('Add transaction');
    await fillField('Amount', '2,400');
    await fillField('Date', PAY.payDate.split('-').reverse().join('/'));
    await fillField('Description', 'Salary Wattlebrook Health');
    await pressControl('Apply');
    await pressControl('Save for later');
    await screen.findByText('Changes saved');

    const flags = await account.listRecords(`applicants/${applicantId}/flags`);
    expect(flags.map(flag => flag.code)).not.toContain('depositMissing');
  });
});

describe('corrections', () => {
  test('acceptance check 6: an edited gross pay is marked corrected, the document is verified and the audit trail records it', async () => {
    await analyseFiles(renderPayslip(PAY));
    await launchAtReview();

    await fillField('Gross pay', '3,100');
    await pressControl('Confirm');
    await pressControl('Change Ordinary hours to $3,100.00');
    await pressControl('Confirm');
    await screen.findByText('Payslip verified');

    await pressControl(/^Payslip/);
    expect(
      await screen.findAllByText('Corrected · was $3,000.00'),
    ).toHaveLength(2);
    expect(screen.getByText(/^Verified/)).toBeOnTheScreen();
    expect((await readSummary()).annualIncomeCents).toBe(8_060_000);
    await pressControl('Done');
    await pressControl('Reports', 'tab');
    await pressControl('View audit trail');
    expect(
      await screen.findByText(
        /gross pay corrected from \$3,000\.00 to \$3,100\.00/,
      ),
    ).toBeOnTheScreen();
  });

  test('Confirm opens the next document that awaits review', async () => {
    await analyseFiles(
      renderPayslip(PAY),
      renderBankStatement(buildStatement([PAY])),
    );
    await launchAtReview();

    await pressControl('Confirm');

    expect(await screen.findByLabelText('Opening balance')).toBeOnTheScreen();
  });

  test('Confirm asks about an uncertain value that was not looked at', async () => {
    const [payslip] = await analyseFiles(renderPayslip(PAY));
    const { fields } = payslip;
    await writeRecord(getDocumentPath(payslip), {
      fields: { ...fields, netPay: { ...fields.netPay, confidence: 0.62 } },
    });
    await launchAtReview();

    await pressControl('Confirm');
    await pressControl('Show me');

    expect(
      await screen.findByText('Check value · 62% confidence'),
    ).toBeOnTheScreen();
    expect((await readSummary()).verifiedCount).toBe(0);
  });

  test('leaving with an unsaved edit asks first', async () => {
    await analyseFiles(renderPayslip(PAY));
    await launchAtReview();
    await fillField('Net pay', '2500');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Net pay')).toHaveDisplayValue('2500');
  });

  test('a save over a newer change is refused and keeps the typed value', async () => {
    const [payslip] = await analyseFiles(renderPayslip(PAY));
    await launchAtReview();
    await fillField('Net pay', '2500');
    await account.callAction('saveDocument', {
      applicantId,
      documentId: payslip.id,
      expectedRevision: payslip.revision,
      changes: { fields: { netPay: '2450' } },
      confirm: false,
    });

    await pressControl('Save for later');
    await pressControl('Check the figures');

    expect(await screen.findByLabelText('Net pay')).toHaveDisplayValue('2500');
    const { fields } = await account.readRecord(getDocumentPath(payslip));
    expect(fields.netPay.valueCents).toBe(245_000);
  });
});

describe('the whole document', () => {
  test('a payslip uploaded as a tax return is re-analysed from the offer', async () => {
    await analyseFiles({ ...(await renderPayslip(PAY)), kind: 'taxReturn' });
    await launchAtReview('Tax return');

    await pressControl('Re-analyse as “Payslip”');
    await pressControl('Re-analyse');

    expect(await screen.findByLabelText('Gross pay')).toHaveDisplayValue(
      '$3,000.00',
    );
  });

  test('deleting a document returns to the list without it', async () => {
    await analyseFiles(renderPayslip(PAY));
    await launchAtReview();

    await pressControl('More actions');
    await pressControl('Delete document');
    await screen.findByText('Delete this payslip?');
    await pressControl('Delete document');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });

  test('an admin sees a colleague’s figures with the reason and no editing controls', async () => {
    const member = await createMember(account);
    const memberApplicantId = await member.createApplicant({
      givenName: 'Anika',
    });
    await member.uploadAndAnalyse(memberApplicantId, [
      await renderPayslip(PAY),
    ]);
    await launchApp({ account });
    await openApplicant('Anika Raman');

    await pressControl(/^Payslip/);

    expect(await screen.findByText('$2,400.00')).toBeOnTheScreen();
    expect(
      screen.getByText('Only Daniel Nguyen can change this file.'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Net pay')).toBeNull();
    expect(screen.queryByText('Confirm')).toBeNull();
  });
});
