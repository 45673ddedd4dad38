import { LEFT_EDGE, createPdfWriter } from './pdf-writer.js';

// The ATO's published test number, which belongs to nobody.
const SAMPLE_TAX_FILE_NUMBER = '123 456 782';

const formatWholeDollars = cents => `$${(cents / 100).toLocaleString('en-AU')}`;

/** Renders a sole trader's individual tax return as a file to upload. */
export async function renderTaxReturn({
  taxpayerName,
  businessName,
  abn,
  financialYear,
  incomeCents,
  netCents,
  depreciationCents,
}) {
  const writer = await createPdfWriter();
  const writeSection = title =>
    writer.writeHeader([{ left: LEFT_EDGE }], [title]);
  const writeAmount = (label, cents, style) =>
    writer.writePair([label, formatWholeDollars(cents)], style);

  writer.writeLine(`Individual tax return ${financialYear}`, {
    isBold: true,
    size: 15,
  });
  writer.writeLine(`1 July ${financialYear - 1} to 30 June ${financialYear}`);
  writeSection('Personal details');
  writer.writeLine(`Name: ${taxpayerName}`);
  writer.writeLine(`Tax file number: ${SAMPLE_TAX_FILE_NUMBER}`);
  writeSection('Business and professional items');
  writer.writeLine(`Business name: ${businessName}`);
  writer.writeLine(`ABN: ${abn}`);
  writeAmount('Total business income', incomeCents);
  writeAmount('Depreciation expenses', depreciationCents);
  writeAmount('All other expenses', incomeCents - netCents - depreciationCents);
  writeAmount('Total expenses', incomeCents - netCents);
  writeAmount('Net income or loss from business', netCents, { isBold: true });
  writeSection('Summary');
  writeAmount('Total income or loss', netCents);
  writeAmount('Taxable income or loss', netCents, { isBold: true });
  return {
    kind: 'taxReturn',
    fileName: `Tax return ${financialYear}.pdf`,
    bytes: await writer.saveBytes(),
  };
}
