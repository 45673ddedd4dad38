import { normaliseAbn } from '../../../functions/domain/abn';
import { foldText } from '../../../functions/domain/names';

// Records are immutable, so each one is normalised once, by the first search that reads it.
const searchableTextByApplicant = new WeakMap();

function normaliseSearchText(text) {
  return foldText(text).replace(/[.,-]/g, '');
}

function getSearchableText(applicant) {
  if (!searchableTextByApplicant.has(applicant)) {
    const { givenName, familyName, employerName, abn } = applicant;
    const text = [givenName, familyName, employerName, abn].join(' ');
    searchableTextByApplicant.set(applicant, normaliseSearchText(text));
  }
  return searchableTextByApplicant.get(applicant);
}

/** Returns the applicants that match every word of `searchText`, in any order. */
export function searchApplicants(applicants, searchText) {
  if (searchText === '') return applicants;

  const abnDigits = normaliseAbn(searchText);
  const terms = /^\d+$/.test(abnDigits)
    ? [abnDigits]
    : normaliseSearchText(searchText).split(/\s+/);
  return applicants.filter(applicant => {
    const text = getSearchableText(applicant);
    return terms.every(term => text.includes(term));
  });
}
