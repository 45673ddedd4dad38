import { extractFromPages } from '../../../functions/extraction/index.js';
import { typesetPage } from '../../support/typeset-page.js';

function typesetPayslip(periodEnd, pageNumber) {
  return typesetPage(
    `Period ending ${periodEnd}\nGross pay   3,000.00\nNet pay   2,400.00`,
    { pageNumber },
  );
}

test.each(['payslip', 'bankStatement', 'taxReturn', 'other'])(
  'gives a blank %s one empty document',
  kind => {
    const { documents } = extractFromPages(
      { pages: [typesetPage('')] },
      { kind },
    );

    expect(
      documents.map(({ fields, lines, transactions }) => ({
        fields,
        lines,
        transactions,
      })),
    ).toEqual([{ fields: {}, lines: [], transactions: [] }]);
  },
);

test('gives each document the edit signals of its own pages and of the whole file', () => {
  const pages = [
    typesetPayslip('01/11/2026', 1),
    typesetPayslip('15/11/2026', 2),
  ];
  const editSignals = [
    { type: 'coveredText', pageNumber: 2 },
    { type: 'editorMetadata', pageNumber: null },
  ];

  const { documents } = extractFromPages(
    { pages, editSignals },
    { kind: 'payslip' },
  );

  expect(
    documents.map(document => document.editSignals.map(signal => signal.type)),
  ).toEqual([['editorMetadata'], ['coveredText', 'editorMetadata']]);
});

test('describes pages without their words', () => {
  const { documents } = extractFromPages(
    { pages: [typesetPayslip('01/11/2026', 1)] },
    { kind: 'payslip' },
  );

  expect(documents[0].pages).toEqual([
    { pageNumber: 1, width: 595, height: 842, rotation: 0, textSource: 'text' },
  ]);
});
