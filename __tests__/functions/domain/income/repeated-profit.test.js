import {
  assessFile,
  findFinding,
  getIncomeCents,
} from '../../../support/assessment.js';
import {
  buildCompanyReturn,
  buildLine,
  buildTaxReturn,
} from '../../../support/builders.js';

describe('with half of a partnership that made $150,000', () => {
  const partnership = buildCompanyReturn({
    subtype: 'partnershipReturn',
    businessNetCents: 15_000_000,
    fields: { ownershipPct: 50 },
  });
  const documents = [
    partnership,
    buildTaxReturn({ businessNetCents: 7_500_000 }),
  ];

  test('counts the share once when the applicant’s return repeats it', () => {
    expect(getIncomeCents(documents)).toBe(7_500_000);
  });

  test('counts the share once when the applicant’s return prints the partnership’s ABN', () => {
    const ownReturn = buildTaxReturn({
      businessNetCents: 7_200_000,
      fields: { abn: '83914571673' },
    });

    expect(getIncomeCents([partnership, ownReturn])).toBe(7_500_000);
  });

  test('asks whether the repeated share is separate income', () => {
    expect(
      findFinding(assessFile(documents), 'profitRepeated').message,
    ).toContain('Is it separate income?');
  });

  test('counts the applicant’s return when the user has excluded the partnership', () => {
    const applicant = {
      inclusionOverrides: { 'business-abn-83914571673_businessNet': 0 },
    };

    expect(getIncomeCents(documents, { applicant })).toBe(7_500_000);
  });

  test('adds a sole trader business with another figure', () => {
    const ownReturn = buildTaxReturn({ businessNetCents: 2_000_000 });

    expect(getIncomeCents([partnership, ownReturn])).toBe(9_500_000);
  });
});

describe('with other income of $10,000', () => {
  function buildEntry(category, label) {
    return buildTaxReturn({
      lines: [
        buildLine({
          type: 'otherIncome',
          category,
          label,
          amountCents: 1_000_000,
          frequency: 'annual',
        }),
      ],
    });
  }

  test.each([
    ['other', 'Franked dividends', 9_500_000],
    ['other', 'Paid by Raman Joinery', 9_500_000],
    ['other', 'Child support', 10_500_000],
    ['rent', 'Workshop let to Raman Joinery', 10_500_000],
  ])(
    'assesses %s income labelled "%s" beside company profit',
    (category, label, expectedCents) => {
      expect(
        getIncomeCents([buildCompanyReturn(), buildEntry(category, label)]),
      ).toBe(expectedCents);
    },
  );

  test('counts dividends when no entity’s profit is counted', () => {
    expect(getIncomeCents([buildEntry('other', 'Franked dividends')])).toBe(
      1_000_000,
    );
  });
});
