import { indexFields } from '../layout/index.js';

/**
 * Groups `pages` into documents. `identifyPage(page)` returns what a page says
 * of itself, such as `{ subtype, year }`, with null for what it does not say.
 * A page that contradicts the document so far starts another.
 * @returns {{ identity: object, pages: object[] }[]}
 */
export function splitDocuments(pages, identifyPage) {
  const documents = [];
  for (const page of pages) {
    const identityEntries = Object.entries(identifyPage(page)).filter(
      ([, value]) => value,
    );
    const identity = documents.at(-1)?.identity;
    const isContinuation =
      identity &&
      identityEntries.every(
        ([name, value]) => (identity[name] ?? value) === value,
      );
    if (!isContinuation) {
      documents.push({ identity: {}, pages: [] });
    }
    Object.assign(
      documents.at(-1).identity,
      Object.fromEntries(identityEntries),
    );
    documents.at(-1).pages.push(page);
  }
  return documents;
}

/** Builds an extractor's result for `pages`. Null `fields` were not found. */
export function buildDocument(pages, { subtype, fields, lines = [] }) {
  return {
    subtype,
    firstPage: pages[0].pageNumber,
    lastPage: pages.at(-1).pageNumber,
    fields: indexFields(fields),
    lines,
    transactions: [],
  };
}
