import { extractFromPages } from '../../functions/extraction/index.js';
import { typesetPage } from './typeset-page.js';

const CHECK_VALUE_THRESHOLD = 0.7;

/**
 * Extracts documents of `kind` from monospaced `pageTexts`. Each result adds
 * `values` (each field's text), `uncertainNames` (the fields marked "check
 * value") and `ledger` (each transaction as "date cents", with "?" if so marked).
 */
export function extractText(kind, pageTexts, { textSource = 'text' } = {}) {
  const pages = [pageTexts]
    .flat()
    .map((text, index) =>
      typesetPage(text, { pageNumber: index + 1, textSource }),
    );
  const { documents, detectedKind } = extractFromPages({ pages }, { kind });
  const isUncertain = value => value.confidence < CHECK_VALUE_THRESHOLD;
  return documents.map(document => {
    const fields = Object.values(document.fields);
    return {
      ...document,
      detectedKind,
      values: Object.fromEntries(
        fields.map(field => [field.name, field.valueText]),
      ),
      uncertainNames: fields.filter(isUncertain).map(field => field.name),
      ledger: document.transactions.map(
        row => `${row.date} ${row.amountCents}${isUncertain(row) ? '?' : ''}`,
      ),
    };
  });
}

/** Extracts an individual's return for 2026 that has `body` under its title. */
export function extractReturn(body) {
  return extractText('taxReturn', `Individual tax return 2026\n\n${body}`)[0];
}
