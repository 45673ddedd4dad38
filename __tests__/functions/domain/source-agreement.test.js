import { compareSources } from '../../../functions/domain/evidence/index.js';
import { assessFile } from '../../support/assessment.js';
import {
  buildApplicant,
  buildBankStatement,
  buildFortnights,
  buildLine,
  buildPayslip,
} from '../../support/builders.js';

function listRows(documents) {
  const { depositMatches } = assessFile(documents);
  const [{ rows }] = compareSources({
    applicant: buildApplicant(),
    documents,
    depositMatches,
  });
  return rows.map(({ valueCents, status, differenceText }) => [
    valueCents,
    status,
    differenceText,
  ]);
}

test('compares year to date and deposits with the payslips', () => {
  const documents = [
    buildPayslip({ fields: { ytdGross: 3_546_000 } }),
    buildBankStatement({ transactions: [{ amountCents: 160_000 }] }),
  ];

  expect(listRows(documents)).toEqual([
    [7_800_000, 'baseline', null],
    [7_683_000, 'agrees', '−1.5%'],
    [160_000, 'differs', '−$500'],
  ]);
});

test.each([
  ['a bonus once', [{}, { bonusCents: 500_000 }], 8_300_000],
  ['back pay once', [{}, { otherCents: 500_000 }], 8_300_000],
  [
    'a bonus in a period of its own once',
    [{}, { baseCents: 0, bonusCents: 500_000 }],
    8_300_000,
  ],
  [
    'a lone bonus payslip once',
    [{ baseCents: 0, bonusCents: 500_000 }],
    500_000,
  ],
  [
    'a bonus in every period as regular pay',
    [{ bonusCents: 50_000 }, { bonusCents: 50_000 }],
    9_100_000,
  ],
  [
    'monthly commission on top of fortnightly base',
    [
      {
        payFrequency: 'monthly',
        periodEnd: '2026-10-31',
        baseCents: 0,
        commissionCents: 300_000,
      },
      {},
    ],
    11_400_000,
  ],
])('counts %s in the payslips row', (description, optionsList, expected) => {
  const [payslipsRow] = listRows(buildFortnights(optionsList));

  expect(payslipsRow).toEqual([expected, 'baseline', null]);
});

test('counts a bonus once in the year-to-date row', () => {
  const documents = buildFortnights([
    { bonusCents: 500_000 },
    { fields: { ytdGross: 4_100_000 } },
  ]);

  expect(listRows(documents)[1]).toEqual([8_300_000, 'agrees', 'Same']);
});

test('counts a bonus once when only a year-to-date column shows it', () => {
  const payslip = buildPayslip({
    fields: { ytdGross: 4_100_000 },
    lines: [buildLine({ category: 'bonus', ytdCents: 500_000 })],
  });

  expect(listRows([payslip])[1]).toEqual([8_300_000, 'differs', '+6.4%']);
});

test('does not subtract last financial year’s bonus from year to date', () => {
  const documents = [
    buildPayslip({ periodEnd: '2026-06-14', bonusCents: 100_000 }),
    buildPayslip({ fields: { ytdGross: 3_600_000 } }),
  ];

  expect(listRows(documents)[1]).toEqual([7_800_000, 'agrees', '−1.3%']);
});

test('reports missing evidence as not run', () => {
  expect(listRows([buildPayslip()]).slice(1)).toEqual([
    [null, 'notRun', null],
    [null, 'notRun', null],
  ]);
});

test('matching deposits say so when only some pays could be checked', () => {
  const documents = [
    ...buildFortnights([{}, {}]),
    buildBankStatement({
      periodEnd: '2026-11-20',
      transactions: [{ date: '2026-11-18' }],
    }),
  ];
  const { depositMatches } = assessFile(documents);

  const [{ rows }] = compareSources({
    applicant: buildApplicant(),
    documents,
    depositMatches,
  });

  expect(rows.at(-1).detail).toBe('1 of 2 pays checked');
});
