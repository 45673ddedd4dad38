/** Input for `renderTaxReturn`: a profit of $80,000 with $5,000 of depreciation. */
export const TAX_RETURN = {
  taxpayerName: 'Priya Raman',
  businessName: 'Raman Care',
  abn: '44 900 552 018',
  financialYear: 2026,
  incomeCents: 12_000_000,
  netCents: 8_000_000,
  depreciationCents: 500_000,
};
