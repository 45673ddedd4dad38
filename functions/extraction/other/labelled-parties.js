import { isNamePart, joinNameParts } from '../forms/name-choice.js';
import { findLabelledNames } from '../forms/parties.js';
import {
  hasLegalSuffix,
  scoreBusinessName,
  scorePersonName,
} from '../text/index.js';
import { EMPLOYMENT_NAME_LABELS } from './vocabulary.js';

const LABEL_SCORE = 1.6;
const BARE_LABEL_SCORE = 1.2;
const SHAPE_WEIGHT = 0.25;

function isLabelledName(text, key) {
  if (key === 'givenName' || key === 'familyName') {
    return isNamePart(text);
  }
  const isPerson = scorePersonName(text) > 0;
  return isPerson || (key !== 'employee' && scoreBusinessName(text) > 0);
}

// A bare "Name" is about whomever the heading above it names.
function findRole({ key, party, text }) {
  if (key !== 'name') {
    return key;
  }
  if (party === 'employer' || hasLegalSuffix(text)) {
    return 'employer';
  }
  return scorePersonName(text) > 0 ? 'employee' : null;
}

// Between equal labels, the text that has the higher name score is preferred.
function scoreLabelledName({ key, text }) {
  const labelScore = key === 'name' ? BARE_LABEL_SCORE : LABEL_SCORE;
  return (
    labelScore +
    SHAPE_WEIGHT * Math.max(scorePersonName(text), scoreBusinessName(text))
  );
}

/** Lists the labelled candidates for the employer's and the employee's name. */
export function listLabelledParties(pages) {
  const names = findLabelledNames(
    pages,
    EMPLOYMENT_NAME_LABELS,
    isLabelledName,
  ).map(name => ({
    ...name,
    score: scoreLabelledName(name),
  }));
  return {
    employers: names.filter(name => findRole(name) === 'employer'),
    employees: [
      ...joinNameParts(names),
      ...names.filter(name => findRole(name) === 'employee'),
    ],
  };
}
