import { scanTaxFileNumbers } from '../redaction/tax-file-numbers.js';
import { extractBankStatements } from './bank-statement/index.js';
import { detectKind } from './classification/index.js';
import { buildLayoutPages } from './layout/index.js';
import { maskDocument } from './mask-document.js';
import { extractOtherDocuments } from './other/index.js';
import { extractPayslips } from './payslip/index.js';
import { readPages } from './readers/index.js';
import { extractTaxReturns } from './tax-return/index.js';

const EXTRACTORS = {
  payslip: extractPayslips,
  bankStatement: extractBankStatements,
  taxReturn: extractTaxReturns,
  other: extractOtherDocuments,
};

/**
 * Reads a file and extracts every document of `kind` in it. `firstPage`, `lastPage` and
 * `onProgress` go to the reader.
 * @throws {UnreadableFileError} When the file is locked, corrupt, empty or over a limit.
 */
export async function extractDocuments(bytes, { kind, ...readOptions }) {
  return extractFromPages(await readPages(bytes, readOptions), { kind });
}

/**
 * Extracts from pages that are already read. Pages with no figures still give one document, with
 * empty fields, so that the user can type them in.
 * @returns {{ pageCount: number, detectedKind: string|null, documents: object[] }}
 */
export function extractFromPages(
  { pages, editSignals = [], pageCount = pages.length },
  { kind },
) {
  const layoutPages = buildLayoutPages(pages);
  const { boxes, maskText } = scanTaxFileNumbers(pages);
  const documents = EXTRACTORS[kind](layoutPages).map(document => {
    const isInDocument = ({ pageNumber }) =>
      pageNumber === null ||
      (pageNumber >= document.firstPage && pageNumber <= document.lastPage);
    const extracted = {
      kind,
      ...document,
      pages: pages.filter(isInDocument).map(describePage),
      editSignals: editSignals.filter(isInDocument),
      taxFileNumberBoxes: boxes.filter(isInDocument),
    };
    return maskDocument(extracted, maskText);
  });
  const plainKind = detectKind(layoutPages);
  const detectedKind = plainKind === kind ? null : plainKind;
  return { pageCount, detectedKind, documents };
}

function describePage({ pageNumber, width, height, rotation, textSource }) {
  return { pageNumber, width, height, rotation, textSource };
}
