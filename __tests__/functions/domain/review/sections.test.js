import {
  SUBTYPE_LABELS,
  listFieldDefinitions,
} from '../../../../functions/domain/documents/index.js';
import {
  filterTransactions,
  listReviewSections,
} from '../../../../functions/domain/review/index.js';
import {
  buildDocument,
  buildTaxReturn,
  buildTransaction,
} from '../../../support/builders.js';

const DOCUMENT_TYPES = [
  { kind: 'payslip', subtype: null },
  { kind: 'bankStatement', subtype: null },
  ...Object.entries(SUBTYPE_LABELS).flatMap(([kind, labels]) =>
    Object.keys(labels).map(subtype => ({ kind, subtype })),
  ),
];

test.each(DOCUMENT_TYPES)(
  'review lists every field of $kind $subtype once',
  type => {
    const items = listReviewSections(buildDocument(type)).flatMap(
      section => section.items,
    );

    expect(items.map(item => item.definition.name).sort()).toEqual(
      listFieldDefinitions(type)
        .map(({ name }) => name)
        .sort(),
    );
  },
);

test.each([
  ['salaryAndWages', null],
  ['businessNet', 8_000_000],
])(
  'review of a tax return starts at %s when its business net is %s',
  (fieldName, businessNetCents) => {
    const [totals] = listReviewSections(
      buildTaxReturn({
        businessNetCents,
        fields: { salaryAndWages: 9_000_000 },
      }),
    );

    expect(totals.items[0].definition.name).toBe(fieldName);
  },
);

describe('filterTransactions', () => {
  const salary = buildTransaction({
    description: 'Salary',
    amountCents: 240_000,
  });
  const rent = buildTransaction({ description: 'Rent', amountCents: -116_000 });

  test('leaves withdrawals out of the deposits view', () => {
    expect(
      filterTransactions([salary, rent], { view: 'deposits', query: '' }),
    ).toEqual([salary]);
  });

  test('finds an amount typed with a dollar sign and a comma', () => {
    expect(
      filterTransactions([salary, rent], { view: 'all', query: '$1,160' }),
    ).toEqual([rent]);
  });
});
