// Amounts, dates, years and ABNs are canonical values, not text copied from the page.
const CANONICAL_VALUE = /^(-?\d+\.\d{2}|\d{4}-\d{2}-\d{2}|\d{11})$/;

/** Applies `maskText` to all free text of an extracted document, so that it stores no tax file number. */
export function maskDocument(document, maskText) {
  const maskField = field =>
    CANONICAL_VALUE.test(field.valueText)
      ? field
      : { ...field, valueText: maskText(field.valueText) };
  return {
    ...document,
    fields: Object.fromEntries(
      Object.entries(document.fields).map(([name, field]) => [
        name,
        maskField(field),
      ]),
    ),
    lines: document.lines.map(line => ({
      ...line,
      label: maskText(line.label),
    })),
    transactions: document.transactions.map(transaction => ({
      ...transaction,
      description: maskText(transaction.description),
    })),
    editSignals: document.editSignals.map(signal => ({
      ...signal,
      hiddenText: signal.hiddenText && maskText(signal.hiddenText),
      visibleText: signal.visibleText && maskText(signal.visibleText),
    })),
  };
}
