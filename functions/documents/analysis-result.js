import { isDeepStrictEqual } from 'node:util';
import { getDocumentPeriod } from '../domain/documents/index.js';
import { IDLE_FIELDS } from './analysis-state.js';

const hasCommonPage = (left, right) =>
  left.firstPage <= right.lastPage && right.firstPage <= left.lastPage;

/**
 * A page range does not identify one of two payslips or accounts that share a
 * page. Returns `{ kind, index, count }` of `extracted` among the results on its
 * pages, or null when it has them to itself.
 */
function findSharedPagePosition(extracted, results) {
  const neighbours = results.filter(other => hasCommonPage(other, extracted));
  return neighbours.length > 1
    ? {
        kind: extracted.kind,
        index: neighbours.indexOf(extracted),
        count: neighbours.length,
      }
    : null;
}

/** Leaves out the results that an earlier analysis stored as other documents. */
function selectOwnResults({ kind, sharedPagePosition }, results) {
  if (!sharedPagePosition) return results;

  const hasSameSplit =
    sharedPagePosition.kind === kind ||
    sharedPagePosition.count === results.length;
  const ownResult = hasSameSplit && results[sharedPagePosition.index];
  return ownResult ? [ownResult] : results;
}

// An unlabelled number is recognised by its label on another page, which a
// re-analysis of part of the file does not read.
function mergeTaxFileNumberBoxes(document, extracted) {
  const { firstPage, lastPage, taxFileNumberBoxes: newBoxes } = extracted;
  const earlierBoxes = document.taxFileNumberBoxes.filter(
    box =>
      box.pageNumber >= firstPage &&
      box.pageNumber <= lastPage &&
      !newBoxes.some(newBox => isDeepStrictEqual(newBox, box)),
  );
  return [...newBoxes, ...earlierBoxes];
}

/**
 * Returns the records that replace the pending `document`, one for each period
 * that `extractDocuments` found. The first keeps the id that the app knows.
 */
export function buildAnalysedDocuments(
  document,
  { pageCount, detectedKind, documents },
) {
  const results = selectOwnResults(document, documents);
  return results.map((extracted, index) => ({
    ...document,
    ...extracted,
    ...getDocumentPeriod(extracted),
    ...IDLE_FIELDS,
    id: index === 0 ? document.id : `${document.analysisId}-${index}`,
    status: 'needsReview',
    pageCount,
    detectedKind,
    sharedPagePosition:
      results.length > 1
        ? findSharedPagePosition(extracted, results)
        : document.sharedPagePosition,
    taxFileNumberBoxes: mergeTaxFileNumberBoxes(document, extracted),
    revision: document.revision + 1,
  }));
}
