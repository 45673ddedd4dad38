import { groupBy, sortBy } from '../collections.js';
import { isAssessable, isVerified } from '../documents/index.js';

function countCorrections(document) {
  return [
    ...Object.values(document.fields ?? {}),
    ...(document.lines ?? []),
    ...(document.transactions ?? []),
  ].filter(value => value.corrected).length;
}

/**
 * The assessable documents, with one copy of any file that was uploaded twice:
 * the copy that the user has worked on. The result is sorted, so nothing
 * derived from it depends on the order of `documents`.
 */
export function listDistinctDocuments(documents) {
  const copyGroups = groupBy(
    documents.filter(isAssessable),
    ({ id, kind, sha256, firstPage }) => `${kind}/${sha256 ?? id}/${firstPage}`,
  );
  const distinctDocuments = copyGroups.flatMap(copies => {
    const [preferred] = sortBy(
      copies,
      copy => !isVerified(copy),
      copy => -countCorrections(copy),
      copy => copy.uploadedAt,
      copy => copy.id,
    );
    // One page of one upload can hold two documents; those are not copies.
    return copies.filter(copy => copy.fileKey === preferred.fileKey);
  });
  return sortBy(
    distinctDocuments,
    document => document.uploadedAt,
    document => document.id,
  );
}
