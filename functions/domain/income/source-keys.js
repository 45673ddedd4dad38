import { listOrganisationKeys } from '../names.js';

export const UNNAMED_KEY = 'unnamed';

/** The keys that identify an employer or business. Documents that share any key have one source. */
export function listIdentityKeys(abn, names) {
  return [
    ...(abn ? [`abn-${abn}`] : []),
    ...names.flatMap(listOrganisationKeys).map(key => `name-${key}`),
  ];
}

export function getEmploymentSourceKey(identityKey) {
  return `employment-${identityKey}`;
}

/** The id under which the override of one component of a source is stored. */
export function getComponentId(sourceKey, componentKey) {
  return `${sourceKey}_${componentKey}`;
}
