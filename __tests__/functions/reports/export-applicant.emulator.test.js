import '../../support/isolated-project.js';
import { strFromU8, unzipSync } from 'fflate';
import {
  buildStatement,
  renderBankStatement,
} from '../../../dev/samples/bank-statement.js';
import {
  ApplicantFixture,
  PAYSLIP,
  buildOrdinaryPays,
} from '../../support/applicant-fixture.js';

let fixture;

beforeEach(async () => {
  fixture = await ApplicantFixture.create();
});

async function exportEntries() {
  const { fileKey } = await fixture.callAction('exportApplicant');
  return unzipSync(await fixture.readFile(fileKey));
}

/** Returns transactions.csv after a transaction with `overrides` is added to a statement. */
async function exportAddedTransaction(overrides) {
  const statement = buildStatement(buildOrdinaryPays(1));
  const documentId = await fixture.addDocument(
    await renderBankStatement(statement),
  );
  const transaction = {
    id: 'added-1',
    date: statement.periodEnd,
    description: 'Account fee',
    amountCents: -500,
    ...overrides,
  };
  await fixture.saveDocument(documentId, {
    changes: { transactions: [transaction] },
  });
  const entries = await exportEntries();
  return strFromU8(entries['transactions.csv']);
}

test('holds the originals, figures, reports and audit trail', async () => {
  await fixture.addVerifiedDocument({ ...PAYSLIP, fileName: 'Payslip.pdf' });
  await fixture.generateReport();

  const entries = await exportEntries();

  expect(Object.keys(entries)).toEqual([
    'figures.csv',
    'transactions.csv',
    'income.csv',
    'flags.csv',
    'audit-trail.csv',
    'records.json',
    'originals/1 Payslip.pdf',
    'reports/Report version 1.pdf',
  ]);
  expect(strFromU8(entries['figures.csv'])).toContain('Net pay,2400,1,false');
  expect(strFromU8(entries['audit-trail.csv'])).toContain(
    'Applicant created and consent recorded,Hannah Whitlock',
  );
});

test('keeps an original inside its directory whatever its name', async () => {
  await fixture.upload({ ...PAYSLIP, fileName: '../../Nguyễn 王.exe' });

  const paths = Object.keys(await exportEntries());

  expect(paths.at(-1)).toBe('originals/1 Nguyễn 王.pdf');
});

test('gives distinct paths to originals whose sanitised names are equal', async () => {
  await fixture.upload({ ...PAYSLIP, fileName: '../../Nguyễn 王.exe' });
  await fixture.upload({ ...PAYSLIP, fileName: '\\Nguyễn 王?.pdf' });

  const paths = Object.keys(await exportEntries());

  expect(paths.slice(-2)).toEqual([
    'originals/1 Nguyễn 王.pdf',
    'originals/2 Nguyễn 王.pdf',
  ]);
});

test('writes a formula as text', async () => {
  const csv = await exportAddedTransaction({ description: '=1+1\n+1' });

  expect(csv).toContain(`,"'=1+1\n+1",`);
});

test('writes a negative amount as a number', async () => {
  const csv = await exportAddedTransaction({ amountCents: -1250 });

  expect(csv).toContain(',-12.5,');
});

test('exports 100 MB of originals unchanged', async () => {
  const originals = [1, 2, 3, 4, 5].map(number =>
    Buffer.alloc(20 * 1024 * 1024, `%PDF-1.7 scan ${number}`),
  );
  for (const bytes of originals) {
    await fixture.upload({ kind: 'other', fileName: 'Scan.pdf', bytes });
  }

  const entries = await exportEntries();
  // The emulator holds its data in memory.
  await fixture.deleteApplicant();

  const matches = originals.map((bytes, index) =>
    bytes.equals(entries[`originals/${index + 1} Scan.pdf`]),
  );
  expect(matches).toEqual([true, true, true, true, true]);
});
