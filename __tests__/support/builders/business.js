import { APPLICANT_NAME, buildDocument } from './records.js';

const BUSINESS_ABN = '53004085616';

/** An individual return unless `subtype` says otherwise. */
export function buildTaxReturn({
  financialYear = 2026,
  businessNetCents = null,
  depreciationCents = null,
  interestCents = null,
  fields = {},
  ...overrides
} = {}) {
  return buildDocument({
    kind: 'taxReturn',
    subtype: 'individualReturn',
    fields: {
      taxpayerName: APPLICANT_NAME,
      financialYear,
      taxableIncome: businessNetCents,
      abn: businessNetCents === null ? null : BUSINESS_ABN,
      businessNet: businessNetCents,
      depreciation: depreciationCents,
      interestExpense: interestCents,
      ...fields,
    },
    ...overrides,
  });
}

/** Individual returns with these business nets for consecutive years, the last being 2025–26. */
export function buildBusinessYears(netAmounts) {
  return netAmounts.map((businessNetCents, index) =>
    buildTaxReturn({
      financialYear: 2027 + index - netAmounts.length,
      businessNetCents,
    }),
  );
}

export function buildCompanyReturn({ fields, ...options } = {}) {
  return buildTaxReturn({
    subtype: 'companyReturn',
    businessNetCents: 9_500_000,
    fields: {
      taxpayerName: 'Raman Joinery Pty Ltd',
      abn: '83914571673',
      ...fields,
    },
    ...options,
  });
}

export function buildProfitAndLoss(fields) {
  return buildDocument({
    subtype: 'profitAndLoss',
    fields: {
      businessName: 'Raman Joinery',
      financialYear: 2026,
      businessNet: 9_000_000,
      ...fields,
    },
  });
}
