import { CONSERVATIVE_POLICY } from '../../../functions/domain/policies/index.js';
import { buildReportModel } from '../../../functions/domain/reports/index.js';
import { readPages } from '../../../functions/extraction/readers/index.js';
import { renderReportPdf } from '../../../functions/reports/pdf/index.js';
import {
  ASSESSED_ON,
  buildApplicant,
  buildBankStatement,
  buildEmploymentLetter,
  buildField,
  buildFortnights,
  buildLine,
  buildPayslip,
} from '../../support/builders.js';

const SHA256 =
  '9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08';

function buildModel(options) {
  return buildReportModel({
    applicant: buildApplicant(),
    documents: [buildPayslip()],
    assessedOn: ASSESSED_ON,
    preparer: { name: 'Hannah Whitlock', teamName: 'Kestrel Lane Finance' },
    timeZone: 'Australia/Sydney',
    ...options,
  });
}

function buildUploadEvents(eventCount) {
  return Array.from({ length: eventCount }, (value, index) => ({
    id: `event-${index}`,
    at: '2026-12-07T22:41:00.000Z',
    actorName: 'Hannah Whitlock',
    action: 'documentUploaded',
    detail: { documentName: `Scan${index}` },
  }));
}

async function renderPageTexts(options) {
  const { pages } = await readPages(await renderReportPdf(buildModel(options)));
  return pages.map(page => page.words.map(word => word.text).join(' '));
}

describe('an ordinary report', () => {
  let pageTexts;

  beforeAll(async () => {
    const payslip = buildPayslip({
      sha256: SHA256,
      lines: [
        buildLine({ type: 'tax', category: 'studyLoan', amountCents: 12_000 }),
      ],
    });
    payslip.fields.grossPay = buildField('grossPay', 300_000, {
      corrected: true,
      originalValue: '8000.00',
    });
    pageTexts = await renderPageTexts({
      documents: [
        payslip,
        buildBankStatement({ transactions: [] }),
        buildEmploymentLetter({ status: 'needsReview', fileName: 'offer.pdf' }),
      ],
      policy: CONSERVATIVE_POLICY,
      auditEvents: buildUploadEvents(1),
    });
  });

  test.each([
    ['the version', 'Priya Raman · Version 1'],
    ['the open risk', 'Open risk: no matching bank deposit'],
    ['the calculation', '$3,000.00 a fortnight × 26 = $78,000'],
  ])('prints %s on page 1', (description, text) => {
    expect(pageTexts[0]).toContain(text);
  });

  test.each([
    ['a flagged check', 'Flagged, open'],
    ['a passed check', 'Passed'],
    ['a check that did not run', 'Not run'],
    ['the notes', 'Verification notes'],
    ['the file’s digest', SHA256],
    ['the correction', 'first read as $8,000.00'],
    ['the document left out', 'offer.pdf'],
    ['the commitment', 'Study loan repayment'],
    ['the policy’s settings', 'Default of 80%'],
    ['the audit event in the preparer’s time zone', '8 Dec 2026 9:41 am AEDT'],
    ['the disclaimer', 'Attesta makes no lending decisions'],
  ])('prints %s', (description, text) => {
    expect(pageTexts.join(' ')).toContain(text);
  });
});

test('prints how many documents a passed check did not examine', async () => {
  const pageTexts = await renderPageTexts({
    documents: buildFortnights([{ fields: { netPay: null } }, {}]),
  });

  expect(pageTexts.join(' ')).toContain(
    '1 of 2 payslips passed; 1 not checked',
  );
});

describe('names in other scripts', () => {
  let firstPage;

  beforeAll(async () => {
    [firstPage] = await renderPageTexts({
      applicant: buildApplicant({ givenName: 'Nguyễn', familyName: '王' }),
      preparer: {
        name: '김민준 कमल กมล ਕਮਲ கமல',
        teamName: 'وداد مراد 🏠 שרה כהן',
      },
    });
  });

  test.each([
    ['Vietnamese', 'Nguyễn'],
    ['Chinese', '王'],
    ['Korean', '김민준'],
    ['Devanagari', 'कमल'],
    ['Gurmukhi', 'ਕਮਲ'],
    ['Tamil', 'கமல'],
    ['Thai', 'กมล'],
  ])('prints %s', (description, text) => {
    expect(firstPage).toContain(text);
  });

  test.each([
    ['Arabic', 'ودادمراد'],
    ['Hebrew', 'שרהכהן'],
  ])('prints %s words from right to left', (description, letters) => {
    const lettersFromLeft = [...letters].reverse().join('');

    expect(firstPage.replaceAll(' ', '')).toContain(lettersFromLeft);
  });

  test('prints an emoji as a glyph', () => {
    expect(firstPage).not.toContain('[U+1F3E0]');
  });
});

test('prints and explains the code point of a character that no font has', async () => {
  const pageTexts = await renderPageTexts({
    preparer: { name: 'ක', teamName: 'Kestrel' },
  });

  expect(pageTexts[0]).toContain('[U+0D9A]');
  expect(pageTexts.at(-1)).toContain('shown by its Unicode number');
});

test('prints every line of a note that is longer than a page', async () => {
  const documents = [buildPayslip({ bonusCents: 50_000 })];
  const note = Array.from(
    { length: 150 },
    (value, index) => `Remark${index}`,
  ).join('\n');
  const flags = buildModel({ documents }).notes.map(flag => ({
    ...flag,
    state: 'resolved',
    note,
  }));

  const pageTexts = await renderPageTexts({ documents, flags });

  expect(pageTexts.join(' ').match(/Remark\d+/g)).toHaveLength(150);
});

test('prints all of 500 audit events', async () => {
  const pageTexts = await renderPageTexts({
    auditEvents: buildUploadEvents(500),
  });

  expect(pageTexts.join(' ').match(/Scan\d+/g)).toHaveLength(500);
});

test('keeps the policy with a disclaimer that starts a new page', async () => {
  const pageTexts = await renderPageTexts({
    auditEvents: buildUploadEvents(10),
  });

  expect(pageTexts.at(-1)).toMatch(/Policy.*Disclaimer/);
  expect(pageTexts.at(-1)).not.toContain('Audit trail');
});

test('keeps every kind of open risk on page 1 when there are many', async () => {
  const payslips = buildFortnights(Array(20).fill({}), {
    fields: { netPay: 250_000, employeeName: 'Arjun Raman' },
  });

  const [firstPage] = await renderPageTexts({ documents: payslips });

  expect(firstPage).toContain('20 open risks: document is in another name');
  expect(firstPage).toContain('20 open risks: payslip totals');
});
