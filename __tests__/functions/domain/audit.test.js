import { describeAuditEvent } from '../../../functions/domain/audit/index.js';

const DOCUMENT = {
  documentId: 'document-1',
  documentName: 'Payslip for 16–29 Nov 2026',
};

test.each([
  [
    'documentCorrected',
    { ...DOCUMENT, label: 'Overtime', from: null, to: '$400.00' },
    'Payslip for 16–29 Nov 2026: overtime added as $400.00',
  ],
  [
    'documentCorrected',
    { ...DOCUMENT, label: 'YTD gross', from: '$9,000.00', to: null },
    'Payslip for 16–29 Nov 2026: YTD gross removed (was $9,000.00)',
  ],
  [
    'analysisFailed',
    { documentName: 'Payslip', reason: 'Cannot read file' },
    'Payslip not analysed: cannot read file',
  ],
  [
    'applicantUpdated',
    {
      changes: [
        { name: 'type', from: 'payg', to: 'soleTrader' },
        { name: 'abn', from: null, to: '53004085616' },
      ],
    },
    'Details changed: type from PAYG to Sole trader; ABN from none to 53004085616',
  ],
  [
    'inclusionChanged',
    { label: 'Overtime', fromPct: 80, toPct: 100, isDefault: true },
    'Overtime inclusion reset from 80% to the default 100%',
  ],
  [
    'flagDismissed',
    { title: 'Check value', note: 'Matches the page' },
    'Flag “Check value” dismissed: Matches the page',
  ],
  [
    'reportGenerated',
    { version: 2, annualIncomeCents: 10_046_350 },
    'Report version 2 generated: $100,464',
  ],
  [
    'lenderPackCreated',
    { version: 2, documentCount: 1 },
    'Lender pack created for report version 2, with 1 document',
  ],
])('describes %s with %j', (action, detail, expectedText) => {
  expect(describeAuditEvent({ action, detail })).toBe(expectedText);
});

test('names a document by its register reference when one is given', () => {
  const event = { action: 'documentVerified', detail: DOCUMENT };

  const text = describeAuditEvent(event, {
    documentNames: { 'document-1': 'E4' },
  });

  expect(text).toBe('E4 verified');
});

test('shows an unknown action by its name', () => {
  expect(describeAuditEvent({ action: 'fileArchived', detail: {} })).toBe(
    'fileArchived',
  );
});
