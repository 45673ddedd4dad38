import {
  findComponentById,
  updateInclusionOverrides,
} from '../../../../functions/domain/income/index.js';
import { CONSERVATIVE_POLICY } from '../../../../functions/domain/policies/index.js';
import { assessFile, findComponent } from '../../../support/assessment.js';
import {
  OTHER_EMPLOYER,
  buildCompanyReturn,
  buildPayslip,
  buildProfitAndLoss,
  buildTaxReturn,
} from '../../../support/builders.js';

const FIRST_PAYSLIP = buildPayslip({
  periodEnd: '2026-11-15',
  overtimeCents: 20_000,
  fields: { employerAbn: null },
});
const PAYSLIP_WITH_ABN = buildPayslip({ overtimeCents: 20_000 });

function overrideComponent(documents, category, includePct) {
  return {
    inclusionOverrides: updateInclusionOverrides(
      {},
      findComponent(assessFile(documents), category),
      includePct,
    ),
  };
}

test('prefers the user’s percentage to the policy’s', () => {
  const documents = [FIRST_PAYSLIP, PAYSLIP_WITH_ABN];
  const applicant = overrideComponent(documents, 'overtime', 50);

  expect(
    assessFile(documents, { applicant, policy: CONSERVATIVE_POLICY })
      .annualIncomeCents,
  ).toBe(8_060_000);
});

test.each([
  ['an ABN', {}],
  [
    'a legal name',
    {
      employerAbn: null,
      employerName: 'Acacia Pty Ltd trading as Wattlebrook Health',
    },
  ],
])('keeps an override when a later payslip adds %s', (description, fields) => {
  const applicant = overrideComponent([FIRST_PAYSLIP], 'overtime', 50);

  const result = assessFile(
    [FIRST_PAYSLIP, buildPayslip({ overtimeCents: 20_000, fields })],
    { applicant },
  );

  expect(findComponent(result, 'overtime').includePct).toBe(50);
});

test('keeps an override when the only payslip with the ABN is deleted', () => {
  const applicant = overrideComponent(
    [FIRST_PAYSLIP, PAYSLIP_WITH_ABN],
    'overtime',
    50,
  );

  expect(
    findComponent(assessFile([FIRST_PAYSLIP], { applicant }), 'overtime')
      .includePct,
  ).toBe(50);
});

test('keeps an override when a return replaces a profit and loss statement', () => {
  const applicant = overrideComponent(
    [buildProfitAndLoss()],
    'businessNet',
    50,
  );

  const result = assessFile(
    [buildProfitAndLoss(), buildTaxReturn({ businessNetCents: 8_000_000 })],
    { applicant },
  );

  expect(result.annualIncomeCents).toBe(4_000_000);
});

test('clears an override that was stored under an earlier id', () => {
  const { inclusionOverrides } = overrideComponent(
    [FIRST_PAYSLIP],
    'overtime',
    50,
  );
  const overtime = findComponent(
    assessFile([FIRST_PAYSLIP, PAYSLIP_WITH_ABN]),
    'overtime',
  );

  expect(updateInclusionOverrides(inclusionOverrides, overtime, null)).toEqual(
    {},
  );
});

test('finds a component by an earlier id', () => {
  const { id } = findComponent(assessFile([FIRST_PAYSLIP]), 'overtime');
  const { components } = assessFile([FIRST_PAYSLIP, PAYSLIP_WITH_ABN]);

  expect(findComponentById(components, id).id).toBe(
    'employment-abn-51824753556_overtime',
  );
});

test('does not apply one employer’s override to another', () => {
  const applicant = overrideComponent([buildPayslip()], 'base', 0);

  const result = assessFile(
    [
      buildPayslip(),
      buildPayslip({ baseCents: 50_000, fields: OTHER_EMPLOYER }),
    ],
    { applicant },
  );

  expect(result.annualIncomeCents).toBe(1_300_000);
});

test('does not apply a sole trader’s override to a company of the same name', () => {
  const soleTrader = buildTaxReturn({
    businessNetCents: 1_000_000,
    fields: { businessName: 'Raman Joinery' },
  });
  const applicant = overrideComponent([soleTrader], 'businessNet', 0);

  expect(
    assessFile([soleTrader, buildCompanyReturn()], { applicant })
      .annualIncomeCents,
  ).toBe(9_500_000);
});

test('does not apply an employer’s override to an unnamed payslip that has left its source', () => {
  const documents = [
    buildPayslip(),
    buildPayslip({
      periodEnd: '2026-11-15',
      fields: { employerName: null, employerAbn: null },
    }),
  ];
  const applicant = overrideComponent(documents, 'base', 50);
  const secondJob = buildPayslip({ baseCents: 50_000, fields: OTHER_EMPLOYER });

  expect(
    assessFile([...documents, secondJob], { applicant }).annualIncomeCents,
  ).toBe(5_200_000);
});
