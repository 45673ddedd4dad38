import { normaliseAbn } from '../../../functions/domain/abn';
import { foldText } from '../../../functions/domain/names';

function normaliseSearchText(text) {
  return foldText(text).replace(/[.,-]/g, '');
}

/** Normalises each applicant's searchable text once, so that a keystroke only compares strings. */
export function buildSearchIndex(applicants) {
  return applicants.map(applicant => {
    const { givenName, familyName, employerName, abn } = applicant;
    const text = [givenName, familyName, employerName, abn].join(' ');
    return { applicant, text: normaliseSearchText(text) };
  });
}

/** Returns the applicants that match every word of `searchText`, in any order. */
export function searchApplicants(searchIndex, searchText) {
  const abnDigits = normaliseAbn(searchText);
  const terms = /^\d+$/.test(abnDigits)
    ? [abnDigits]
    : normaliseSearchText(searchText).split(/\s+/);
  return searchIndex
    .filter(({ text }) => terms.every(term => text.includes(term)))
    .map(({ applicant }) => applicant);
}
