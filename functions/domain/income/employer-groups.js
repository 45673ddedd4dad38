import { distance } from 'fastest-levenshtein';
import { isValidAbn } from '../abn.js';
import { groupBySharedKeys, listUnique } from '../collections.js';
import { getText, isReadByOcr } from '../documents/index.js';
import { listOrganisationKeys } from '../names.js';
import { mergeAbnOnlyGroups } from './abn-only-groups.js';
import { UNNAMED_KEY, listIdentityKeys } from './source-keys.js';

const CHARACTERS_PER_OCR_ERROR = 10;
// Differs from UNNAMED_KEY, under which the only employer's overrides are stored.
export const UNASSIGNED_KEY = 'unassigned';

export function listEmployerKeys(document) {
  return listIdentityKeys(getText(document, 'employerAbn'), [
    getText(document, 'employerName'),
  ]);
}

function hasAbnConflict(...documents) {
  const [left, right] = documents.map(
    document => getText(document, 'employerAbn') ?? '',
  );
  return left !== right && isValidAbn(left) && isValidAbn(right);
}

/**
 * The employer name of `document` and, if OCR read it, those in `documents` that
 * are a misread letter away. One wrong letter must not become a second job.
 */
export function listEmployerSpellings(document, documents) {
  const field = document.fields.employerName;
  const name = getText(document, 'employerName');
  if (!name || field.corrected || !isReadByOcr(document, field)) return [name];

  const keys = listOrganisationKeys(name);
  const isNearMatch = otherKey =>
    keys.some(
      key => distance(key, otherKey) <= key.length / CHARACTERS_PER_OCR_ERROR,
    );
  return listUnique(
    documents
      .filter(other => !hasAbnConflict(document, other))
      .map(other => getText(other, 'employerName')),
  ).filter(otherName => listOrganisationKeys(otherName).some(isNearMatch));
}

/**
 * Groups employment documents as `{ keys, items }`. A document that names no
 * employer joins the only employer: as a second source it could double the income.
 */
export function groupByEmployer(documents, applicant) {
  const unnamed = documents.filter(
    document => listEmployerKeys(document).length === 0,
  );
  const groups = mergeAbnOnlyGroups(
    groupBySharedKeys(
      documents.filter(document => !unnamed.includes(document)),
      document =>
        listIdentityKeys(
          getText(document, 'employerAbn'),
          listEmployerSpellings(document, documents),
        ),
    ),
    applicant,
  );
  if (unnamed.length === 0) return groups;
  if (groups.length > 1)
    return [...groups, { keys: [UNASSIGNED_KEY], items: unnamed }];
  const [group = { keys: [] }] = groups;
  return [{ ...group, keys: [...group.keys, UNNAMED_KEY], items: documents }];
}
