import {
  attachTransactions,
  describeDocument,
  getEffectiveStatus,
  parseFieldInput,
} from '../../../functions/domain/documents/index.js';
import {
  buildEmploymentLetter,
  buildPayslip,
  buildTaxReturn,
} from '../../support/builders.js';

test.each([
  ['grossPay', '$3,450', { valueText: '3450.00', valueCents: 345_000 }],
  [
    'businessNet',
    '-10,000',
    { valueText: '-10000.00', valueCents: -1_000_000 },
  ],
  ['payDate', '2/12/26', { valueText: '2026-12-02', valueCents: null }],
  [
    'employerAbn',
    '51 824 753 557',
    { valueText: '51824753557', valueCents: null },
  ],
  ['ytdGross', ' ', { valueText: '', valueCents: null }],
])('parses %s typed as %j to its canonical value', (fieldName, text, value) => {
  expect(parseFieldInput(fieldName, text).value).toEqual(value);
});

test('rejects a negative amount in an unsigned field', () => {
  expect(parseFieldInput('taxWithheld', '-600').error).toBe(
    'Enter this amount without a minus sign',
  );
});

test.each([
  ['Payslip for 16–29 Nov 2026', buildPayslip()],
  ['Tax return for 2025–26', buildTaxReturn()],
  ['Employment letter', buildEmploymentLetter()],
  [
    'Bank statement for 1–30 Nov 2026',
    {
      kind: 'bankStatement',
      periodStart: '2026-11-01',
      periodEnd: '2026-11-30',
    },
  ],
])('names a document %j', (name, document) => {
  expect(describeDocument(document).name).toBe(name);
});

test.each([
  ['analysing', 'failed'],
  ['needsReview', 'needsReview'],
])(
  'treats a document that is %s past its deadline as %s',
  (status, expected) => {
    const document = { status, analysisDeadlineAt: '2026-12-10T00:00:00Z' };

    expect(getEffectiveStatus(document, '2026-12-10T00:00:01Z')).toBe(expected);
  },
);

test('joins transaction pages in page order', () => {
  const pages = [10, 2].map(pageNumber => ({
    documentId: 'a',
    pageNumber,
    transactions: [{ pageNumber }],
  }));

  const [statement] = attachTransactions(
    [{ id: 'a', kind: 'bankStatement' }],
    pages,
  );

  expect(statement.transactions).toEqual([
    { pageNumber: 2 },
    { pageNumber: 10 },
  ]);
});
